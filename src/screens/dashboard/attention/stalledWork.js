// What has stalled among the records, as items of Needs attention, the most urgent first.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {mostUrgentFirst, urgencyOf} from '~domain/jobs/urgency';
import {isPositive} from '~domain/money/money';
import {callsToMake} from '~domain/schedule/calls';
import {countOf} from '~utils/countOf';
import {abilityToSee, FIGURE_LISTS} from '../figures/lists';
import {CONCERNS} from './concerns';

const CALL_LIST = ['Schedule', {sheet: 'calls'}];

const callItem = (tables, {now}) => {
  const calls = callsToMake(tables.calls.by('done', false), tables, now);
  return calls.length
    ? {
        key: 'calls',
        tier: 'now',
        title: `${countOf(calls.length, 'customer')} to tell of a move`,
        detail: calls[0].job.title,
        opens: CALL_LIST,
        fix: {label: 'Call', place: CALL_LIST},
      }
    : [];
};

const detailOf = ({title, facts, said}, count, amount, days) => {
  if (count === 1) {
    return `${title} · ${amount || said || facts[0]}`;
  }
  const oldest = days > 1 ? ` · oldest ${days} days` : '';
  return amount ? amount + oldest : `${title} and ${count - 1} more`;
};

// A save leaves most lists as they were.
const keptUrgency = weakMapMemoize((rows, today, zone) =>
  urgencyOf(rows, {today, zone}),
);

// With one row, the button goes straight to its fix. With more, to their list.
const listItem = (name, tables, context) => {
  const {one, after = '', sum, tier} = CONCERNS[name];
  const list = FIGURE_LISTS[name];
  const {rows, total} = list.select(tables, context);
  if (!rows.length) {
    return [];
  }
  const urgency = keptUrgency(rows, context.today, context.zone);
  const first = list.look(rows[0], {...context, tables});
  const opens = ['Figure', {name}];
  const label = first.fix.short ?? first.fix.label;
  const amount = sum && isPositive(total) && `${context.money(total)} ${sum}`;
  return {
    key: name,
    tier,
    ...urgency,
    title: `${countOf(rows.length, one)} ${after}`.trim(),
    detail: detailOf(first, rows.length, amount, urgency.days),
    opens,
    fix:
      rows.length === 1
        ? {...first.fix, label}
        : {label: first.fix.forMany ?? label, place: opens},
  };
};

export const stalledWork = (tables, context, can) =>
  mostUrgentFirst(
    Object.keys(CONCERNS)
      .filter(name => can(abilityToSee(name)))
      .flatMap(name => listItem(name, tables, context))
      .concat(callItem(tables, context)),
  );
