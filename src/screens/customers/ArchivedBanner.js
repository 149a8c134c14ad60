// Archiving stops no billing, which would otherwise go on out of sight.
import Archive from 'lucide-react-native/icons/archive';
import {Banner} from '~components/kit';
import {useRelated} from '~hooks/useRecords';

export const ArchivedBanner = ({customer, action}) => {
  const isStillBilled = useRelated(
    'repeatingInvoices',
    'customerId',
    customer.id,
  ).some(({nextOn}) => nextOn);
  return (
    <Banner
      tone={isStillBilled ? 'warning' : 'neutral'}
      icon={Archive}
      message={
        isStillBilled
          ? 'This customer is archived, but a repeating invoice still bills them. End it on its job.'
          : 'This customer is archived.'
      }
      action={action}
    />
  );
};
