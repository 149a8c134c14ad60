// The invoices that a filter and a search leave, with older ones fetched behind them.
import {useMemo} from 'react';
import {outstandingOf} from '~domain/billing/invoicing';
import {useToday} from '~hooks/useNow';
import {useOlderMatches} from '~hooks/useOlderMatches';
import {useTable} from '~hooks/useRecords';
import {
  INVOICE_FILTERS,
  newestFirst,
  searchInvoices,
} from '~utils/invoiceLists';

export const useInvoiceList = (filter, query) => {
  const {all} = useTable('invoices');
  const customers = useTable('customers');
  const jobs = useTable('jobs');
  const today = useToday();
  const {keeps, order, older: olderFilters} = INVOICE_FILTERS[filter];
  const {older} = useOlderMatches('invoices', olderFilters, query);

  const outstanding = useMemo(() => outstandingOf(all), [all]);
  const sorted = useMemo(() => newestFirst(all), [all]);
  const found = useMemo(
    () => searchInvoices(sorted, {customers, jobs}, query),
    [sorted, customers, jobs, query],
  );
  // A count is shown only where this device holds them all.
  const chips = useMemo(
    () =>
      Object.entries(INVOICE_FILTERS).map(([value, each]) => ({
        value,
        label: each.label,
        count: each.older
          ? undefined
          : found.filter(invoice => each.keeps(invoice, today)).length,
      })),
    [found, today],
  );
  const invoices = useMemo(() => {
    const kept = found.filter(invoice => keeps(invoice, today));
    return order?.(kept) ?? kept;
  }, [found, keeps, order, today]);

  return {invoices, chips, outstanding, older};
};
