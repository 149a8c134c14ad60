// The invoices that a filter and a search leave, with older ones fetched behind them.
import {useEffect, useMemo, useState} from 'react';
import {outstandingOf} from '~domain/invoicing';
import {matchesQuery, readQuery, searchTextOf} from '~domain/search';
import {recentSince} from '~domain/workingSet';
import {INVOICE_FILTERS} from '~utils/invoiceLists';
import {useToday} from './useNow';
import {useOlderRecords} from './useOlderRecords';
import {useTable} from './useRecords';

const TYPING_PAUSE_MS = 300;

const useSettled = value => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
};

const textOf = (kind, record) => (record ? searchTextOf(kind, record) : '');

export const useInvoiceList = (filter, query) => {
  const {all} = useTable('invoices');
  const customers = useTable('customers');
  const jobs = useTable('jobs');
  const today = useToday();
  const q = useSettled(query.trim());
  const {keeps, order, older: olderFilters} = INVOICE_FILTERS[filter];
  const older = useOlderRecords(
    'invoices',
    {...olderFilters, ...(q ? {q} : {to: recentSince(today)})},
    {enabled: !!olderFilters},
  );

  const summary = useMemo(
    () => ({
      outstanding: outstandingOf(all),
      // A count is shown only where this device holds them all.
      chips: Object.entries(INVOICE_FILTERS).map(([value, each]) => ({
        value,
        label: each.label,
        count: each.older
          ? undefined
          : all.filter(invoice => each.keeps(invoice, today)).length,
      })),
    }),
    [all, today],
  );

  const kept = useMemo(
    () => order(all.filter(invoice => keeps(invoice, today))),
    [all, keeps, order, today],
  );

  const invoices = useMemo(() => {
    const readings = readQuery(query);
    const wordsOf = invoice =>
      [
        textOf('invoices', invoice),
        textOf('customers', customers.get(invoice.customerId)),
        textOf('jobs', jobs.get(invoice.jobId)),
      ].join('\n');
    return query.trim()
      ? kept.filter(invoice => matchesQuery(readings, wordsOf(invoice)))
      : kept;
  }, [kept, query, customers, jobs]);

  return {...summary, invoices, older: olderFilters && older};
};
