// What a customer owes. Every unpaid invoice is on the device, however old.
import {isOverdue, outstandingOf} from '~domain/billing/invoicing';
import {isPositive} from '~domain/money/money';
import {useMoney} from '~hooks/useMoney';
import {useToday} from '~hooks/useNow';
import {useRelated} from '~hooks/useRecords';

export const useBalanceOwed = customerId => {
  const invoices = useRelated('invoices', 'customerId', customerId);
  const today = useToday();
  const money = useMoney();
  const balance = outstandingOf(invoices);
  const late = outstandingOf(invoices.filter(each => isOverdue(each, today)));
  return {
    owes: isPositive(balance),
    balance: money(balance),
    overdue: isPositive(late) ? money(late) : null,
  };
};
