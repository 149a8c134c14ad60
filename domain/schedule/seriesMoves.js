// Where a booking's series go when one of their visits takes the rule to another day.
import {addDays, daysBetween} from '../calendar/calendar.js';
import {repeatAfter} from './recurrence.js';
import {repeatOn, seriesIn} from './repeats.js';
import {byStart} from './wallTime.js';

const DAYS_IN = {week: 7, month: 30.4};

// At least one, and more where turns were skipped or the series paused.
const turnsBetween = (earlier, later) => {
  const period = DAYS_IN[later.unit] * later.every;
  const passed = Math.floor(daysBetween(earlier.day, later.day) / period + 0.1);
  return Math.max(1, later.turn - earlier.turn, passed);
};

// Visits take the rule's turns in the order of their dates, so one that was postponed
// past the next has swapped with it. `position` counts turns from the first.
const slotsOf = series => {
  let position = 0;
  return [...series].sort(byStart).map(({id}, index) => {
    const {repeat} = series[index];
    position += index && turnsBetween(series[index - 1].repeat, repeat);
    return {id, repeat, position};
  });
};

// Maps each repeating visit's id to its new `repeat`, when `visit` goes from the day `from` to `to`.
export const repeatsMovedWith = (visit, booking, from, to) => {
  const all = seriesIn(booking).map(slotsOf);
  const pivot = all.flat().find(({id}) => id === visit.id)?.repeat.day ?? from;
  const distance = slot => Math.abs(daysBetween(pivot, slot.repeat.day));
  return new Map(
    all.flatMap(slots => {
      const nearest =
        slots.find(({id}) => id === visit.id) ??
        [...slots].sort((a, b) => distance(a) - distance(b))[0];
      const day = addDays(nearest.repeat.day, daysBetween(pivot, to));
      const anchor = repeatOn(nearest.repeat, day);
      return slots.map(({id, repeat, position}) => {
        const next = repeatAfter(anchor, position - nearest.position);
        const {monthDay, nth} = next;
        const placing = {day: next.day, monthDay, ...(nth && {nth})};
        return [id, {...placing, turn: repeat.turn}];
      });
    }),
  );
};
