// The buttons under a job's summary: its next status, booking it and billing it.
import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Receipt from 'lucide-react-native/icons/receipt';
import {Banner, Button} from '~components/kit';
import {isOpenJob, isToBeInvoiced} from '~domain/jobStatus';
import {useRelated} from '~hooks/useRecords';
import {useJobActions} from './useJobActions';

const NEXT_MOVES = {
  lead: {label: 'Mark scheduled', variant: 'outline'},
  scheduled: {label: 'Start job', icon: Play},
  in_progress: {label: 'Complete job', icon: Check},
};

export const NextSteps = ({job}) => {
  const {navigate} = useNavigation();
  const actions = useJobActions(job);
  const invoices = useRelated('invoices', 'jobId', job.id);

  if (isOpenJob(job)) {
    const isLead = job.status === 'lead';
    const move = (
      <Button {...NEXT_MOVES[job.status]} onPress={actions.advance} />
    );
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
  }
  if (isToBeInvoiced(job, invoices)) {
    return (
      <>
        <Button
          variant="main"
          icon={Receipt}
          label="Invoice"
          onPress={actions.invoice}
        />
        <Button
          variant="outline"
          label="No invoice needed"
          onPress={actions.needNoInvoice}
        />
      </>
    );
  }
  return (
    isToBeInvoiced({...job, noInvoiceNeeded: false}, invoices) && (
      <Banner
        tone="neutral"
        message="This job needs no invoice."
        action={{label: 'It does', onPress: actions.needInvoice}}
      />
    )
  );
};
