// The days on which a repeat falls. rrule sees plain days only, so clock changes never reach it.
import * as rrule from 'rrule';
import {addDays, WEEKDAYS} from '../calendar/calendar.js';
import {addMonths, isService, yearAfter} from './repeats.js';

// Node finds the package's exports under `default`, and bundlers at the top.
const exported = {...rrule};
const {RRule, Weekday} = exported.default ?? exported;

// Monday is 0, as in rrule.
export const weekdayIndexOf = day => (new Date(day).getUTCDay() + 6) % 7;

// The last of these that a month has is `monthDay`, or a short month's last day.
const datesUpTo = monthDay => [
  ...[28, 29, 30].filter(date => date < monthDay),
  monthDay,
];

// `weekStartsOn` decides which of several weekdays share a week, when weeks are skipped.
const patternOf = ({
  unit,
  day,
  monthDay,
  nth,
  weekdays,
  weekStartsOn = 'monday',
}) => {
  if (unit === 'week') {
    return {
      freq: RRule.WEEKLY,
      byweekday: weekdays ?? weekdayIndexOf(day),
      wkst: (WEEKDAYS.indexOf(weekStartsOn) + 6) % 7,
    };
  }
  return nth
    ? {freq: RRule.MONTHLY, byweekday: new Weekday(weekdayIndexOf(day), nth)}
    : {freq: RRule.MONTHLY, bymonthday: datesUpTo(monthDay), bysetpos: -1};
};

const daysOf = (repeat, from, end) =>
  new RRule({
    ...patternOf(repeat),
    interval: repeat.every,
    dtstart: new Date(from),
    ...end,
  })
    .all()
    .map(date => date.toISOString().slice(0, 10));

// The first day of each of a rule's `weekdays`, from `day` on.
export const firstDaysOf = (rule, day) =>
  rule.weekdays?.length
    ? daysOf(rule, day, {count: rule.weekdays.length})
    : [day];

// `turns` may be negative.
export const repeatAfter = (repeat, turns) => {
  const {unit, every, turn, day} = repeat;
  const from =
    unit === 'week'
      ? addDays(day, 7 * every * turns)
      : addMonths(day, every * turns, 1);
  const [next] = daysOf(repeat, from, {count: 1});
  return {...repeat, turn: turn + turns, day: next};
};

// `first` and those after it, up to a day or a count, and never past a year.
export const repeatsFrom = (first, {until, count} = {}) => {
  const limit = yearAfter(first.day);
  const last = until && until < limit ? until : limit;
  return daysOf(first, first.day, {until: new Date(last)})
    .slice(0, count)
    .map((day, index) => ({...first, turn: first.turn + index, day}));
};

// The turn after a series' last visit. Those that have passed are left out, but a service is still owed.
export const nextRepeat = (last, today) => {
  let next = repeatAfter(last.repeat, 1);
  while (next.day < today && !isService(next)) {
    next = repeatAfter(next, 1);
  }
  return next;
};
