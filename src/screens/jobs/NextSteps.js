// The buttons under a job's summary: its next status, booking it, billing it and getting paid.
import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Receipt from 'lucide-react-native/icons/receipt';
import {Banner, Button} from '~components/kit';
import {isBilled, isUnpaid} from '~domain/billing/invoicing';
import {isOpenJob, isToBeInvoiced} from '~domain/jobs/jobStatus';
import {useRelated} from '~hooks/useRecords';
import {useJobActions} from './useJobActions';

const NEXT_MOVES = {
  lead: {label: 'Mark scheduled', variant: 'outline'},
  scheduled: {label: 'Start job', icon: Play},
  in_progress: {label: 'Complete job', icon: Check},
};

const UNBILLED = {
  bill: 'Invoice',
  waive: 'No invoice needed',
  waived: 'This job needs no invoice.',
};
const PART_BILLED = {
  bill: 'Invoice the rest',
  waive: 'Nothing more to invoice',
  waived: 'This job needs no further invoice.',
};

const WorkSteps = ({job}) => {
  const {navigate} = useNavigation();
  const {advance} = useJobActions(job);
  const isLead = job.status === 'lead';
  const move = <Button {...NEXT_MOVES[job.status]} onPress={advance} />;
  // A lead's move sits lower, so that a double tap on it cannot start the job too.
  return (
    <>
      {!isLead && move}
      <Button
        variant={isLead ? 'main' : 'outline'}
        icon={CalendarPlus}
        label="Book a visit"
        onPress={() => navigate('VisitForm', {jobId: job.id})}
      />
      {isLead && move}
    </>
  );
};

const BillingSteps = ({job}) => {
  const {navigate, setParams} = useNavigation();
  const actions = useJobActions(job);
  const invoices = useRelated('invoices', 'jobId', job.id);
  const words = invoices.some(isBilled) ? PART_BILLED : UNBILLED;
  if (isToBeInvoiced(job, invoices)) {
    return (
      <>
        <Button
          variant="main"
          icon={Receipt}
          label={words.bill}
          onPress={actions.invoice}
        />
        <Button
          variant="outline"
          label={words.waive}
          onPress={actions.needNoInvoice}
        />
      </>
    );
  }
  const unpaid = invoices.filter(isUnpaid);
  const collect = () =>
    unpaid.length > 1
      ? setParams({tab: 'billing'})
      : navigate('PaymentForm', {invoiceId: unpaid[0].id});
  return (
    <>
      {isToBeInvoiced({...job, noInvoiceNeeded: false}, invoices) && (
        <Banner
          tone="neutral"
          message={words.waived}
          action={{label: 'It does', onPress: actions.needInvoice}}
        />
      )}
      {unpaid.length > 0 && (
        <Button
          variant="main"
          label={
            unpaid.length > 1 ? 'See the unpaid invoices' : 'Record payment'
          }
          onPress={collect}
        />
      )}
    </>
  );
};

export const NextSteps = ({job}) =>
  isOpenJob(job) ? <WorkSteps job={job} /> : <BillingSteps job={job} />;
