// Work in which people meet on one value, or in which later work changes what a mail says.
// It has the form of that in work.js.
import {addMs, DAY_MS, HOUR_MS} from '~domain/calendar/calendar';
import {visitSteps} from '~screens/schedule/visitSteps';
import {closeNoticeStep, putBackSteps} from '~utils/replacedValues';
import {actionStep, createStep, ifUnchanged, updateStep} from '~utils/steps';
import {freshEmail} from '../api';
import {linesFor, withStatus, words} from './typing';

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
    ({some, me, now}) => {
      const running = some(
        'timeEntries',
        entry => entry.memberId === me.id && !entry.endAt,
      );
      return ifUnchanged(updateStep('timeEntries', running.id, {endAt: now}));
    },
  ],
  [
    2,
    ({some, random, me}) => {
      const notice = some('replacedValues', ({memberId}) => memberId === me.id);
      return random.chance(0.5)
        ? putBackSteps(notice)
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
        givesWay: true,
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
  ...FIELD_MEETINGS,
];
