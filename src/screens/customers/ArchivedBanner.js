// Archiving stops no billing, which would otherwise go on out of sight.
import Archive from 'lucide-react-native/icons/archive';
import {Banner} from '~components/kit';
import {isRunning} from '~domain/reminders/turns';
import {useRelated, useTable} from '~hooks/useRecords';

export const ArchivedBanner = ({customer, action}) => {
  const repeats = useTable('repeatingInvoices');
  const isStillBilled = useRelated('jobs', 'customerId', customer.id).some(
    job => repeats.by('jobId', job.id).some(each => isRunning(each, job)),
  );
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
