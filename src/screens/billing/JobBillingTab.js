// A job's quotes, invoices, payments and profit.
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {Button, Card, SwitchRow, showingFailure} from '~components/kit';
import {billsTheQuote} from '~domain/billing/invoicing';
import {useAccount} from '~hooks/useAccount';
import {useRelated} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {JobQuotes} from '~screens/quotes/JobQuotes';
import {JobRepeats} from '~screens/repeats/JobRepeats';
import {updateStep} from '~utils/steps';
import {InvoiceCards} from './InvoiceCards';
import {BillingSummary, JobProfit, useJobFigures} from './JobFigures';
import {PaymentsCard} from './PaymentsCard';
import {useWaive} from './useInvoiceActions';
import {UnbilledNote} from './work/UnbilledNote';

export const JobBillingTab = ({job}) => {
  const navigation = useNavigation();
  const save = useSave();
  const waive = useWaive();
  const editable = useAccount().canChange('billing');
  const invoices = useRelated('invoices', 'jobId', job.id);
  const payments = useRelated('payments', 'jobId', job.id);
  const figures = useJobFigures(job);
  const write = () =>
    navigation.navigate('InvoiceEditor', {jobId: job.id, another: 'yes'});
  const mark = noInvoiceNeeded =>
    showingFailure(() =>
      noInvoiceNeeded
        ? waive(job)
        : save(updateStep('jobs', job.id, {noInvoiceNeeded})),
    );

  return (
    <JobTabBody
      footer={
        editable && (
          <Button
            variant="main"
            icon={Plus}
            label="New invoice"
            onPress={write}
          />
        )
      }>
      <UnbilledNote {...{job, invoices}} />
      <BillingSummary {...{job, figures}} />
      <InvoiceCards invoices={invoices} />
      <JobQuotes job={job} />
      <JobRepeats job={job} />
      <JobProfit figures={figures} />
      <PaymentsCard showInvoice payments={payments} />
      {editable &&
        job.status === 'completed' &&
        !invoices.some(billsTheQuote) && (
          <Card>
            <SwitchRow
              label="No invoice needed"
              hint="For warranty work or a favor."
              value={job.noInvoiceNeeded}
              onChange={mark}
            />
          </Card>
        )}
    </JobTabBody>
  );
};
