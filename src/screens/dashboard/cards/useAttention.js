// What needs attention, as `{key, title, detail, opens, fix}`, the most urgent first.
import {useMemo} from 'react';
import {totalOf} from '~domain/financials/rows';
import {LONG_SHIFT_HOURS} from '~domain/labor';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useTable} from '~hooks/useRecords';
import {useStuckCounts} from '~hooks/useSyncStatus';
import {countOf} from '~utils/countOf';
import {FIGURE_LISTS} from '../figures/lists';
import {useFigureContext} from '../figures/useFigureContext';

const STALLED = [
  {
    name: 'toInvoice',
    one: 'finished job',
    after: 'not invoiced',
    total: 'quoted',
  },
  {name: 'overdue', one: 'overdue invoice', total: 'owed'},
  {name: 'missed', one: 'visit', after: 'not started'},
  {name: 'leads', one: 'lead', after: 'not booked'},
  {name: 'longShifts', one: 'shift', after: `over ${LONG_SHIFT_HOURS} hours`},
];

// With one row, the button goes straight to its fix. With more, to their list.
const itemOf = ({name, one, after = '', total}, tables, context) => {
  const list = FIGURE_LISTS[name];
  const rows = list.rows(tables, context);
  if (!rows.length) {
    return [];
  }
  const first = list.look(rows[0], {...context, tables});
  const opens = ['Figure', {name}];
  const single = rows.length === 1;
  return {
    key: name,
    title: `${countOf(rows.length, one)} ${after}`.trim(),
    detail: total
      ? [`${context.money(totalOf(rows))} ${total}`, single && first.title]
          .filter(Boolean)
          .join(' · ')
      : `${first.title}${single ? '' : ` and ${rows.length - 1} more`}`,
    opens,
    fix: {
      label: first.fix.short ?? first.fix.label,
      place: single ? first.fix.place : opens,
    },
  };
};

const useStalledWork = () => {
  const {can} = useAccount();
  const context = useFigureContext();
  const jobs = useTable('jobs');
  const visits = useTable('visits');
  const invoices = useTable('invoices');
  const timeEntries = useTable('timeEntries');
  const customers = useTable('customers');
  const members = useTable('members');
  return useMemo(() => {
    const tables = {jobs, visits, invoices, timeEntries, customers, members};
    return STALLED.filter(({name}) =>
      can(FIGURE_LISTS[name].needs ?? 'reports'),
    ).flatMap(kind => itemOf(kind, tables, context));
  }, [can, context, jobs, visits, invoices, timeEntries, customers, members]);
};

export const useAttention = () => {
  const {uploads} = useDevice();
  const {refused, failed} = useStuckCounts();
  return [
    refused > 0 && {
      key: 'refused',
      title: `${countOf(refused, 'change')} refused`,
      detail: 'Kept on this phone',
      opens: ['Unsent'],
      fix: {label: 'Fix', place: ['Unsent']},
    },
    failed > 0 && {
      key: 'failed',
      title: `${countOf(failed, 'upload')} failed`,
      detail: 'Kept on this phone',
      opens: ['Uploads'],
      fix: {label: 'Retry', run: uploads.retryAll},
    },
    ...useStalledWork(),
  ].filter(Boolean);
};
