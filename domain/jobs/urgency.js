// Puts what needs attention in order, by money and age.
// A row has the `day` (or instant) since which it has waited, and its `amount`. One that
// shows no amount may have a `stake`: the money that waits on it.
import {dayOf, daysBetween} from '../calendar/calendar.js';

// What came up today still counts, and weighs double after this long.
const DOUBLING_DAYS = 7;

// Within a tier money and age decide. Work that is not yet won never pushes out money that is earned.
const TIERS = ['now', 'earned', 'hoped'];

// `{days, weight}`: the longest wait, and each row's money grown by its own wait.
export const urgencyOf = (rows, {today, zone}) =>
  rows.reduce(
    (sum, {day = today, amount, stake = amount}) => {
      const since = day.includes('T') ? dayOf(day, zone) : day;
      const days = Math.max(0, daysBetween(since, today));
      return {
        days: Math.max(sum.days, days),
        weight: sum.weight + Number(stake ?? 0) * (1 + days / DOUBLING_DAYS),
      };
    },
    {days: 0, weight: 0},
  );

const tierOf = ({tier = 'earned'}) => TIERS.indexOf(tier);

export const mostUrgentFirst = items =>
  [...items].sort(
    (a, b) => tierOf(a) - tierOf(b) || b.weight - a.weight || b.days - a.days,
  );
