// This month's figures, from this device's records. A term is worked out again
// only when its own tables change.
import {useMemo} from 'react';
import {datedRows, laborRows} from '~domain/financials/actuals';
import {bookedRows, unpaidRows} from '~domain/financials/forward';
import {monthAround} from '~domain/financials/periods';
import {figuresOf} from '~domain/financials/report';
import {useNow, useToday} from '~hooks/useNow';
import {useBusiness, useTable} from '~hooks/useRecords';

export const useProjection = () => {
  const business = useBusiness();
  const payments = useTable('payments').all;
  const spent = useTable('expenses').all;
  const entries = useTable('timeEntries').all;
  const invoices = useTable('invoices').all;
  const jobs = useTable('jobs').all;
  const visits = useTable('visits').all;
  const today = useToday();
  const now = useNow();

  const month = useMemo(() => monthAround(today), [today]);
  const revenue = useMemo(() => datedRows(payments, month), [payments, month]);
  const expenses = useMemo(() => datedRows(spent, month), [spent, month]);
  const labor = useMemo(
    () => laborRows(entries, month, business.timeZone),
    [entries, month, business.timeZone],
  );
  const unpaid = useMemo(() => unpaidRows(invoices), [invoices]);
  const booked = useMemo(
    () => bookedRows({business, jobs, invoices, visits}, now),
    [business, jobs, invoices, visits, now],
  );
  return useMemo(
    () => ({
      month,
      ...figuresOf({revenue, expenses, labor, unpaid, ...booked}),
    }),
    [month, revenue, expenses, labor, unpaid, booked],
  );
};
