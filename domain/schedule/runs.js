// A job of several days keeps its shape when it moves: its days stay as many working days apart.
import {addDays, daysBetween, weekdayOf} from '../calendar/calendar.js';
import {onAnotherDay} from './moves.js';
import {isRepeating} from './repeats.js';
import {daysFrom} from './wallTime.js';
import {bookingWith, daysIn, inScope, startDayOf} from './wholeBooking.js';
import {nextWorkingDay} from './workingWeek.js';

export const isRun = (booking, zone) =>
  !booking.some(isRepeating) && daysIn(booking, zone).length > 1;

// The business's working days, and the weekdays off that this booking works through.
// Its first day may be any, and says nothing.
export const workedDaysOf = (booking, {zone, isWorkingDay, workDays}) => {
  const through = daysIn(booking, zone)
    .slice(1)
    .map(weekdayOf)
    .filter(weekday => !workDays.includes(weekday));
  return day => isWorkingDay(day) || through.includes(weekdayOf(day));
};

export const workingDaysOn = (day, count, isWorked) => {
  let reached = day;
  for (let step = 0; step < Math.abs(count); step += 1) {
    reached = nextWorkingDay(reached, isWorked, Math.sign(count));
  }
  return reached;
};

// Maps each of `days` to where it goes when the one called `from` goes to `to`.
export const daysLaidOut = (days, from, to, isWorked) => {
  const apart = (earlier, later) =>
    daysFrom(addDays(earlier, 1), daysBetween(earlier, later) - 1).filter(
      isWorked,
    ).length + 1;
  const laid = new Map([[from, to]]);
  const at = days.indexOf(from);
  for (const way of [1, -1]) {
    for (let index = at + way; days[index]; index += way) {
      const [near, day] = [days[index - way], days[index]];
      const count = way * apart(...[near, day].sort());
      laid.set(day, workingDaysOn(laid.get(near), count, isWorked));
    }
  }
  return laid;
};

// Moves some visits of a booking so that the first of them falls on `day`.
export const planPush = (visits, booking, day, context) => {
  const {zone} = context;
  const days = daysIn(visits, zone);
  const laid = daysLaidOut(days, days[0], day, workedDaysOf(booking, context));
  const moved = visit =>
    onAnotherDay(visit, laid.get(startDayOf(visit, zone)), zone);
  return {
    change: day === days[0] ? [] : visits.map(visit => [visit, moved(visit)]),
  };
};

// When a day's visits move to a later `day`, the changes that push back the rest of each person's run.
export const restPushedBack = (moving, visitsOf, day, context) => {
  const {zone} = context;
  const pushed = moving.flatMap(visit => {
    const booking = bookingWith(visit, visitsOf(visit.jobId));
    const from = startDayOf(visit, zone);
    if (!isRun(booking, zone) || day <= from) {
      return [];
    }
    const rest = inScope(visit, booking, {reach: 'following'}, zone);
    return planPush(rest, booking, day, context).change.filter(
      ([before]) => startDayOf(before, zone) > from,
    );
  });
  return [...new Map(pushed.map(pair => [pair[0].id, pair])).values()];
};
