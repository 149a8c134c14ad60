// Says what changing or deleting a payment, refund or expense does to months that are over.
import {alterationsOf} from '~domain/financials/alterations';
import {confirmAction} from '~utils/notices';
import {useMoney} from './useMoney';
import {useToday} from './useNow';
import {useReadTables} from './useRecords';

// Each takes the `kind`, its records as they are, and those that would take their place.
export const useAlterations = () => {
  const readTables = useReadTables();
  const money = useMoney();
  const today = useToday();

  // Empty when no earlier month changes.
  const describe = (kind, old, fresh) => {
    const {invoices, payments, refunds} = readTables();
    const ids =
      kind === 'expenses'
        ? []
        : [...new Set([...old, ...fresh].map(({invoiceId}) => invoiceId))];
    const before = {
      invoices: ids.map(id => invoices.get(id)).filter(Boolean),
      payments: ids.flatMap(id => payments.by('invoiceId', id)),
      refunds: ids.flatMap(id => refunds.by('invoiceId', id)),
      expenses: kind === 'expenses' ? old : [],
    };
    const kept = before[kind].filter(
      ({id}) => !old.some(each => each.id === id),
    );
    const after = {...before, [kind]: [...kept, ...fresh]};
    return alterationsOf(before, after, {today, money}).join(' ');
  };

  const agreesTo = async (...change) => {
    const message = describe(...change);
    return (
      !message ||
      confirmAction({
        title: 'Change an earlier month?',
        tone: 'warning',
        message,
        action: 'Change it',
      })
    );
  };

  return {describe, agreesTo};
};
