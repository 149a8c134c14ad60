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
import {NoInvoiceNeeded} from '~screens/billing/NoInvoiceNeeded';
import {useJobActions} from './useJobActions';

const NEXT_MOVES = {
  lead: {label: 'Mark scheduled', variant: 'outline'},
  scheduled: {label: 'Start job', icon: Play},
  in_progress: {label: 'Complete job', icon: Check},
};

const UNBILLED = {
  bill: 'Invoice',
  waived: 'This job needs no invoice.',
};
const PART_BILLED = {
  bill: 'Invoice the rest',
  waived: 'This job needs no further invoice.',
};

// Collecting what is owed, or else finishing a draft.
const MoneySteps = ({job, variant}) => {
  const {navigate, setParams} = useNavigation();
  const invoices = useRelated('invoices', 'jobId', job.id);
  const unpaid = invoices.filter(isUnpaid);
  const draft = invoices.find(({status}) => status === 'draft');
  const step = [
    unpaid.length > 1 && {
      label: 'See the unpaid invoices',
      onPress: () => setParams({tab: 'billing'}),
    },
    unpaid.length === 1 && {
      label: 'Record payment',
      onPress: () => navigate('PaymentForm', {invoiceId: unpaid[0].id}),
    },
    draft && {
      label: 'Finish the draft invoice',
      onPress: () => navigate('InvoiceEditor', {id: draft.id}),
    },
  ].find(Boolean);
  return step && <Button variant={variant} {...step} />;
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
      <MoneySteps job={job} variant="outline" />
    </>
  );
};

const BillingSteps = ({job}) => {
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
        <NoInvoiceNeeded variant="outline" jobId={job.id} />
      </>
    );
  }
  return (
    <>
      {isToBeInvoiced({...job, noInvoiceNeeded: false}, invoices) && (
        <Banner
          tone="neutral"
          message={words.waived}
          action={{label: 'It does', onPress: actions.needInvoice}}
        />
      )}
      <MoneySteps job={job} variant="main" />
    </>
  );
};

export const NextSteps = ({job}) =>
  isOpenJob(job) ? <WorkSteps job={job} /> : <BillingSteps job={job} />;
