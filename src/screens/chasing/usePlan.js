// What the rules will do next, worked out on this device as the server will.
import {useMemo} from 'react';
import {planOf} from '~domain/reminders/plan';
import {useNow} from '~hooks/useNow';
import {useTable} from '~hooks/useRecords';

export const usePlan = business => {
  const customers = useTable('customers').all;
  const invoices = useTable('invoices').all;
  const jobs = useTable('jobs').all;
  const visits = useTable('visits').all;
  const repeatingInvoices = useTable('repeatingInvoices').all;
  const now = useNow();
  return useMemo(
    () =>
      planOf(
        {business, customers, invoices, jobs, visits, repeatingInvoices},
        now,
      ),
    [business, customers, invoices, jobs, visits, repeatingInvoices, now],
  );
};
