// The next gaps in people's working days.
import {dayOf} from '../calendar/calendar.js';
import {sharesTime} from './overlaps.js';
import {keepsAway, spanOfTimeOff} from './timeOff.js';
import {
  daysFrom,
  minuteOn,
  spanAt,
  STEP_MINUTES,
  timeOfMinute,
} from './wallTime.js';
import {workingDaysOf, workingHoursOf} from './workingWeek.js';

const DAYS_SEARCHED = 90;

const stepUp = minute => Math.ceil(minute / STEP_MINUTES) * STEP_MINUTES;

// The start of each gap that fits `minutes` around the `busy` visits and time off of `memberIds`,
// from `day` on and never before `now`. A weekday that is not worked counts only when it is `day` itself.
export const freeSlots = ({
  business,
  timeOff = [],
  memberIds = [],
  busy,
  day,
  minutes,
  now,
  count = 3,
}) => {
  const zone = business.timeZone;
  const hours = workingHoursOf(business);
  const isWorkingDay = workingDaysOf(business);
  const today = dayOf(now, zone);
  const away = timeOff
    .filter(off => off.lastDay >= today && keepsAway(off, ...memberIds))
    .map(off => spanOfTimeOff(off, zone));
  const coming = [...busy, ...away].filter(visit => visit.endAt > now);
  // A visit longer than the working day is offered at the start of one.
  const latest = Math.max(hours.from, hours.to - minutes);
  const slots = [];

  for (const each of daysFrom(day > today ? day : today, DAYS_SEARCHED)) {
    let minute = Math.max(hours.from, stepUp(minuteOn(each, now, zone)));
    while ((each === day || isWorkingDay(each)) && minute <= latest) {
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
