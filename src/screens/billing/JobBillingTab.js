// A job's quote, invoices and payments.
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {
  BlankState,
  Button,
  Card,
  Divider,
  SwitchRow,
  ValueLine,
  showingFailure,
} from '~components/kit';
import {
  billedOf,
  isBilled,
  leftToBill,
  outstandingOf,
} from '~domain/billing/invoicing';
import {isPositive, sumField} from '~domain/money/money';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {useRelated} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {JobQuotes} from '~screens/quotes/JobQuotes';
import {updateStep} from '~utils/steps';
import {InvoiceCards} from './InvoiceCards';
import {PaymentsCard} from './PaymentsCard';
import {useWaive} from './useInvoiceActions';

export const JobBillingTab = ({job}) => {
  const navigation = useNavigation();
  const save = useSave();
  const waive = useWaive();
  const money = useMoney();
  const editable = useAccount().canChange('billing');
  const invoices = useRelated('invoices', 'jobId', job.id);
  const payments = useRelated('payments', 'jobId', job.id);
  const quoted = isPositive(job.quotedAmount ?? 0);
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
      {invoices.length ? (
        <Card label="Billing summary" gap={6}>
          {quoted && (
            <ValueLine label="Quoted" value={money(job.quotedAmount)} />
          )}
          <ValueLine
            label="Invoiced, before tax"
            value={money(billedOf(invoices))}
          />
          {quoted && (
            <ValueLine
              label="Left to invoice"
              value={money(leftToBill(job, invoices))}
            />
          )}
          <Divider />
          <ValueLine
            label="Received"
            value={money(sumField(payments, 'amount'))}
          />
          <ValueLine
            strong
            label="Unpaid"
            value={money(outstandingOf(invoices))}
          />
        </Card>
      ) : (
        <BlankState
          icon={Receipt}
          title="No invoices yet"
          message={
            quoted &&
            `A new invoice starts from the ${money(job.quotedAmount)} quote.`
          }
        />
      )}
      <JobQuotes job={job} />
      <InvoiceCards invoices={invoices} />
      <PaymentsCard showInvoice payments={payments} />
      {editable && job.status === 'completed' && !invoices.some(isBilled) && (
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
