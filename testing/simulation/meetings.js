// Work in which people meet on one value, or in which later work changes what a mail says.
// It has the form of that in work.js.
import {addMs, DAY_MS, HOUR_MS} from '~domain/calendar/calendar';
import {isOffice} from '~domain/records/permissions';
import {overlapsOf} from '~domain/time/doubledTime';
import {SCHEMA_VERSION} from '~domain/records/versions';
import {
  correctionStep,
  moveSteps,
  sendingOf,
  sendStep,
  waiveStep,
} from '~screens/billing/billingSteps';
import {visitSteps} from '~screens/schedule/visitSteps';
import {suggestedFinishStep} from '~screens/time/clockSteps';
import {closeNoticeStep, putBackSteps} from '~utils/replacedValues';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {freshEmail} from '../api';
import {linesFor, money, runningFor, withStatus, words} from './typing';

const isUnsent = ({uploadState}) => uploadState === 'pending';
const isNote = ({kind}) => kind === 'note';

const shifted = (visit, ms) => [
  visit,
  {...visit, startAt: addMs(visit.startAt, ms), endAt: addMs(visit.endAt, ms)},
];

export const FIELD_MEETINGS = [
  [
    2,
    ({some, random}) => {
      const {id, body} = some('documents', isNote);
      const kept = random.chance(0.6) ? `${body}\n` : '';
      return updateStep('documents', id, {body: kept + words(random)});
    },
  ],
  [
    1,
    ({some, me, now}) =>
      suggestedFinishStep(some('timeEntries', runningFor(me)), now),
  ],
  [
    4,
    ({some, random, me}) => {
      const {id, kind} = some(
        'documents',
        each => isUnsent(each) && each.createdBy === me.id,
      );
      if (kind === 'receipt') {
        const expense = some('expenses', ({documentId}) => documentId === id);
        return updateStep('expenses', expense.id, {amount: money(random)});
      }
      const hidden = isOffice(me) && {officeOnly: random.chance(0.7)};
      return updateStep('documents', id, {caption: words(random), ...hidden});
    },
  ],
  [
    2,
    ({some, random, me, tables}) => {
      const notice = some('replacedValues', ({memberId}) => memberId === me.id);
      return random.chance(0.5)
        ? putBackSteps(notice, tables)
        : closeNoticeStep(notice);
    },
  ],
];

export const OFFICE_MEETINGS = [
  [
    3,
    ({some, random}) => {
      const {id, lines} = some('invoices', withStatus('draft'));
      const mended = random.pick(lines);
      return updateStep('invoices', id, {
        lines: random.chance(0.5)
          ? [...lines, ...linesFor(random)]
          : lines.map(line =>
              line === mended ? {...line, description: words(random)} : line,
            ),
      });
    },
  ],
  [
    2,
    ({some}) => {
      const {id, assigneeIds} = some('jobs');
      return updateStep('jobs', id, {
        assigneeIds: [...assigneeIds, some('members').id],
      });
    },
  ],
  [
    1,
    ({some}) => {
      const visit = some('visits');
      return visitSteps({
        change: [[visit, {...visit, endAt: addMs(visit.endAt, HOUR_MS)}]],
      });
    },
  ],
  [
    2,
    ({some}) =>
      visitSteps({
        change: [
          ...new Set([some('visits'), some('visits'), some('visits')]),
        ].map(visit => shifted(visit, DAY_MS)),
        givesWay: () => true,
      }),
  ],
  [
    2,
    ({some, random, today}) => {
      const {id, balance} = some(
        'invoices',
        withStatus('sent', 'partially_paid'),
      );
      const email = actionStep('invoices.send', id, {
        email: freshEmail('customer'),
      });
      const payment = createStep('payments', {
        invoiceId: id,
        amount: balance,
        date: today,
        method: 'cash',
      });
      return random.pick([
        email,
        {inTurn: [email, payment]},
        {inTurn: [email, actionStep('invoices.void', id)]},
      ]);
    },
  ],
  [
    2,
    ({some}) =>
      deleteStep(
        'jobs',
        some('documents', each => isUnsent(each) && each.jobId).jobId,
      ),
  ],
  [
    1,
    ({some, today}) =>
      correctionStep(some('invoices', withStatus('void')), today),
  ],
  [
    1,
    ({some}) => {
      const payment = some('payments', ({flagged}) => flagged);
      const {id} = some(
        'invoices',
        each => each.correctsInvoiceId === payment.invoiceId,
      );
      return moveSteps([{payment, amount: '0.01'}], id);
    },
  ],
  [
    1,
    ({some}) =>
      actionStep('invoices.send', some('invoices', withStatus('draft')).id, {
        isDeposit: true,
      }),
  ],
  [
    2,
    ({some, tables}) =>
      sendStep(
        sendingOf(
          some('invoices', withStatus('draft')),
          tables,
          SCHEMA_VERSION,
        ),
      ),
  ],
  [1, ({some}) => waiveStep(some('jobs'), SCHEMA_VERSION)],
  [
    1,
    ({some, random}) =>
      updateStep('jobs', some('jobs').id, {quotedAmount: money(random)}),
  ],
  [
    1,
    ({some, tables}) => {
      const entry = some('timeEntries', ({endAt}) => endAt);
      const others = tables.timeEntries.by('memberId', entry.memberId);
      return updateStep('timeEntries', entry.id, {
        acceptedOverlaps: overlapsOf(entry, others),
      });
    },
  ],
  ...FIELD_MEETINGS,
];
