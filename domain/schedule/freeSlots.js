// The next gaps in people's working days.
import {dayOf} from '../calendar/calendar.js';
import {sharesTime} from './overlaps.js';
import {
  daysFrom,
  isWeekend,
  minuteOn,
  spanAt,
  STEP_MINUTES,
  timeOfMinute,
} from './wallTime.js';

export const WORKING_DAY = {from: 8 * 60, to: 17 * 60};
const DAYS_SEARCHED = 90;

const stepUp = minute => Math.ceil(minute / STEP_MINUTES) * STEP_MINUTES;

// The start of each gap that fits `minutes` around the `busy` visits, from `day`
// on and never before `now`. A weekend counts only when it is `day` itself.
export const freeSlots = ({busy, day, minutes, now, zone, count = 3}) => {
  const today = dayOf(now, zone);
  const coming = busy.filter(visit => visit.endAt > now);
  // A visit longer than the working day is offered at the start of one.
  const latest = Math.max(WORKING_DAY.from, WORKING_DAY.to - minutes);
  const slots = [];

  for (const each of daysFrom(day > today ? day : today, DAYS_SEARCHED)) {
    let minute = Math.max(WORKING_DAY.from, stepUp(minuteOn(each, now, zone)));
    while ((each === day || !isWeekend(each)) && minute <= latest) {
      const slot = {day: each, time: timeOfMinute(minute), minutes};
      const span = spanAt(slot, zone);
      if (!coming.some(visit => sharesTime(visit, span))) {
        slots.push(slot);
      }
      if (slots.length === count) {
        return slots;
      }
      const [nextEnd] = coming
        .filter(visit => visit.endAt > span.startAt)
        .map(visit => visit.endAt)
        .sort();
      minute = nextEnd
        ? Math.max(minute + STEP_MINUTES, stepUp(minuteOn(each, nextEnd, zone)))
        : Infinity;
    }
  }
  return slots;
};
