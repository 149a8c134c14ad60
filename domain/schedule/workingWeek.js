// The days and hours that a business works.
import {addDays, weekdayOf} from '../calendar/calendar.js';
import {isWholeDayOff, keepsAway} from './timeOff.js';
import {minuteOfTime} from './wallTime.js';

// A long absence must not make a search for a working day endless.
const FURTHEST_DAYS = 731;

// As minutes on the wall clock.
export const workingHoursOf = ({workStartsAt, workEndsAt}) => ({
  from: minuteOfTime(workStartsAt),
  to: minuteOfTime(workEndsAt),
});

// Gives `isWorkingDay(day)`: the business works on that weekday and is not closed,
// and none of `memberIds` has the whole day off.
export const workingDaysOf = ({workDays}, timeOff = [], memberIds = []) => {
  const counted = timeOff.filter(off => keepsAway(off, ...memberIds));
  return day =>
    workDays.includes(weekdayOf(day)) &&
    !counted.some(off => isWholeDayOff(off, day));
};

// The first working day after `day`, or before it when `way` is -1.
export const nextWorkingDay = (day, isWorkingDay, way = 1) => {
  for (let count = 1; count <= FURTHEST_DAYS; count += 1) {
    if (isWorkingDay(addDays(day, count * way))) {
      return addDays(day, count * way);
    }
  }
  return addDays(day, way);
};
