// What needs attention, as `{key, title, detail, opens, fix}`, the most urgent first.
// An `unsent` item is work that only this phone holds.
import {isPositive} from '~domain/money/money';
import {useAccount} from '~hooks/useAccount';
import {useCallsToMake} from '~hooks/useCalls';
import {useTables} from '~hooks/useRecords';
import {useStuckCounts} from '~hooks/useSyncStatus';
import {useUploadActions, useUploads} from '~hooks/useUploads';
import {countOf} from '~utils/countOf';
import {abilityToSee, FIGURE_LISTS} from '../figures/lists';
import {useFigureContext} from '../figures/useFigures';

const STALLED = [
  {name: 'workDone', one: 'job', after: 'with the work done'},
  {name: 'anotherVisit', one: 'job', after: 'to go back to'},
  {
    name: 'toInvoice',
    one: 'finished job',
    after: 'to be invoiced',
    sum: 'to bill',
  },
  {
    name: 'onVoids',
    one: 'payment',
    after: 'left on a void invoice',
    sum: 'to move or refund',
  },
  {name: 'overdue', one: 'overdue invoice', sum: 'owed'},
  {
    name: 'quotesToInvoice',
    one: 'change order',
    after: 'to be invoiced',
    sum: 'to bill',
  },
  {name: 'quotesToBook', one: 'accepted quote', after: 'to book'},
  {name: 'missed', one: 'visit', after: 'not started'},
  {name: 'leftOpen', one: 'started job', after: 'left open'},
  {name: 'leads', one: 'lead', after: 'not booked'},
  {
    name: 'quotesWaiting',
    one: 'quote',
    after: 'waiting for an answer',
    sum: 'quoted',
  },
  {name: 'longShifts', one: 'shift', after: 'to review'},
];

const CALL_LIST = ['Schedule', {sheet: 'calls'}];

const detailOf = ({title, facts, said}, count, amount) =>
  count === 1
    ? `${title} · ${amount || said || facts[0]}`
    : amount || `${title} and ${count - 1} more`;

// With one row, the button goes straight to its fix. With more, to their list.
const itemOf = ({name, one, after = '', sum}, tables, context) => {
  const list = FIGURE_LISTS[name];
  const {rows, total} = list.select(tables, context);
  if (!rows.length) {
    return [];
  }
  const first = list.look(rows[0], {...context, tables});
  const opens = ['Figure', {name}];
  const single = rows.length === 1;
  const label = first.fix.short ?? first.fix.label;
  return {
    key: name,
    title: `${countOf(rows.length, one)} ${after}`.trim(),
    detail: detailOf(
      first,
      rows.length,
      sum && isPositive(total) && `${context.money(total)} ${sum}`,
    ),
    opens,
    fix: single
      ? {...first.fix, label}
      : {label: first.fix.forMany ?? label, place: opens},
  };
};

const useStalledWork = () => {
  const {can} = useAccount();
  const context = useFigureContext();
  const tables = useTables();
  return STALLED.filter(({name}) => can(abilityToSee(name))).flatMap(kind =>
    itemOf(kind, tables, context),
  );
};

export const useAttention = () => {
  const uploads = useUploadActions();
  const calls = useCallsToMake();
  const {refused, failed} = useStuckCounts();
  // Trying again does nothing for a file that has no job or amount yet, or whose document has gone.
  const unfiled = useUploads().items.some(
    item => item.unfiled || item.failure?.code === 'not_found',
  );
  return [
    refused > 0 && {
      key: 'refused',
      unsent: true,
      title: `${countOf(refused, 'change')} refused`,
      detail: 'Kept on this phone',
      opens: ['Unsent'],
      fix: {label: 'Fix', place: ['Unsent']},
    },
    failed > 0 && {
      key: 'failed',
      unsent: true,
      title: unfiled
        ? `${countOf(failed, 'file')} to sort out`
        : `${countOf(failed, 'upload')} failed`,
      detail: 'Kept on this phone',
      opens: ['Uploads'],
      fix: unfiled
        ? {label: 'Fix', place: ['Uploads']}
        : {label: 'Retry', run: uploads.retryAll},
    },
    calls.length > 0 && {
      key: 'calls',
      title: `${countOf(calls.length, 'customer')} to tell of a move`,
      detail: calls[0].job.title,
      opens: CALL_LIST,
      fix: {label: 'Call', place: CALL_LIST},
    },
    ...useStalledWork(),
  ].filter(Boolean);
};
