// What a job has been quoted, invoiced and paid, what it has cost, and what that leaves.
import {useMemo} from 'react';
import {Card, Divider, Text, TitledCard, ValueLine} from '~components/kit';
import {quoteBilledOf} from '~domain/billing/invoicing';
import {MINUTE_MS} from '~domain/calendar/calendar';
import {jobProfitOf} from '~domain/financials/jobProfit';
import {compareAmounts, isPositive, subtract, ZERO} from '~domain/money/money';
import {durationText} from '~domain/time/timesheet';
import {useMoney} from '~hooks/useMoney';
import {useRelated} from '~hooks/useRecords';

export const useJobFigures = job => {
  const invoices = useRelated('invoices', 'jobId', job.id);
  const payments = useRelated('payments', 'jobId', job.id);
  const refunds = useRelated('refunds', 'jobId', job.id);
  const expenses = useRelated('expenses', 'jobId', job.id);
  const timeEntries = useRelated('timeEntries', 'jobId', job.id);
  return useMemo(
    () =>
      jobProfitOf(job, {invoices, payments, refunds, expenses, timeEntries}),
    [job, invoices, payments, refunds, expenses, timeEntries],
  );
};

export const BillingSummary = ({job, figures}) => {
  const money = useMoney();
  const {invoiced, toInvoice, writtenOff, unpaid} = figures;
  const isQuoted = isPositive(job.quotedAmount ?? 0);
  const invoices = useRelated('invoices', 'jobId', job.id);
  const extra = subtract(invoiced, quoteBilledOf(invoices));
  return (
    <Card label="Billing summary" gap={6}>
      {isQuoted && <ValueLine label="Quoted" value={money(job.quotedAmount)} />}
      <ValueLine label="Invoiced, before tax" value={money(invoiced)} />
      {isQuoted && isPositive(extra) && (
        <ValueLine label="Of which on top of the quote" value={money(extra)} />
      )}
      {isPositive(toInvoice) && (
        <ValueLine label="Left to invoice" value={money(toInvoice)} />
      )}
      {isPositive(writtenOff) && (
        <ValueLine label="Written off" value={money(writtenOff)} />
      )}
      <Divider />
      <ValueLine strong label="Unpaid" value={money(unpaid)} />
    </Card>
  );
};

// Gone until the job has a payment or a cost.
export const JobProfit = ({figures}) => {
  const money = useMoney();
  const {received, receivedTax, workedMs, labor, expenses} = figures;
  const {toInvoice, unpaid, profit, expectedProfit} = figures;
  if (!workedMs && expenses === ZERO && received === ZERO) {
    return null;
  }
  const less = amount => money(subtract(ZERO, amount));
  const isMoreToCome = isPositive(toInvoice) || isPositive(unpaid);
  return (
    <TitledCard title="This job's profit" gap={6}>
      <ValueLine label="Received" value={money(received)} />
      <ValueLine
        label={`Labor, ${durationText(Math.round(workedMs / MINUTE_MS))}`}
        value={less(labor)}
      />
      <ValueLine label="Expenses" value={less(expenses)} />
      <Divider />
      <ValueLine
        strong
        label="Profit so far"
        value={money(profit)}
        color={compareAmounts(profit, ZERO) < 0 ? 'danger' : 'success'}
      />
      {isPositive(receivedTax) && (
        <ValueLine label="Of which tax" value={money(receivedTax)} />
      )}
      {isMoreToCome && (
        <Text variant="small" color="muted">
          {`Once ${isPositive(toInvoice) ? 'the quote is invoiced and paid' : 'it is paid'}, it makes ${money(expectedProfit)} without tax, if it costs no more.`}
        </Text>
      )}
    </TitledCard>
  );
};
