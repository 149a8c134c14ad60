// Stands in for a customer who has been deleted.
import Users from 'lucide-react-native/icons/users';
import {BlankState, Page} from '~components/kit';

export const MissingCustomer = () => (
  <Page title="Customer">
    <BlankState
      icon={Users}
      title="This customer is not here"
      message="They may have been deleted."
    />
  </Page>
);
