// What a job still has to bill or to collect. A technician sees nothing.
import {memo} from 'react';
import Receipt from 'lucide-react-native/icons/receipt';
import {Fact} from '~components/kit';
import {
  isBilled,
  isOverdue,
  leftToBill,
  outstandingOf,
} from '~domain/billing/invoicing';
import {isToBeInvoiced} from '~domain/jobs/jobStatus';
import {isPositive} from '~domain/money/money';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useRelated} from '~hooks/useRecords';

export const useBillingWords = job => {
  const {can} = useAccount();
  const invoices = useRelated('invoices', 'jobId', job.id);
  const money = useMoney();
  const today = useToday();
  if (!can('billing')) {
    return {};
  }
  const owed = outstandingOf(invoices);
  const isLate = invoices.some(invoice => isOverdue(invoice, today));
  const words = [
    isToBeInvoiced(job, invoices) &&
      (invoices.some(isBilled)
        ? `${money(leftToBill(job, invoices))} left to invoice`
        : 'Not invoiced yet'),
    isPositive(owed) && `${money(owed)} unpaid`,
    isLate && 'overdue',
  ];
  return {words: words.filter(Boolean).join(' · '), isLate};
};

export const BillingFact = memo(({words, isLate}) => (
  <Fact icon={Receipt} color={isLate ? 'danger' : 'warning'}>
    {words}
  </Fact>
));
