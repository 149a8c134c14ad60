// Times as the business's wall clock shows them. A "minute" counts from a day's
// midnight on that clock, and runs past 1440 into the days that follow.
import {
  addDays,
  addMs,
  dayOf,
  daysBetween,
  HOUR_MS,
  instantAt,
  MINUTE_MS,
  msBetween,
  timeOf,
} from '../calendar/calendar.js';

export const DAY_MINUTES = 24 * 60;
export const STEP_MINUTES = 15;
export const USUAL_MINUTES = 60;

export const minuteOfTime = time =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const withinDay = minute =>
  ((minute % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

export const timeOfMinute = minute =>
  [Math.floor(withinDay(minute) / 60), withinDay(minute) % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

// The length that a chosen end gives a visit that was `before` minutes long. An end
// before the start means the next day if that makes a night's work, and is a slip otherwise.
export const minutesUntil = (start, end, before) => {
  if (before >= DAY_MINUTES) {
    return before + end - withinDay(start + before);
  }
  const overnight = withinDay(end - start);
  return overnight <= DAY_MINUTES / 2 ? overnight : end - start;
};

export const minuteOn = (day, instant, zone) =>
  daysBetween(day, dayOf(instant, zone)) * DAY_MINUTES +
  minuteOfTime(timeOf(instant, zone));

export const instantOn = (day, minute, zone) =>
  instantAt(
    addDays(day, Math.floor(minute / DAY_MINUTES)),
    timeOfMinute(minute),
    zone,
  );

export const daysFrom = (first, count) =>
  Array.from({length: count}, (_, index) => addDays(first, index));

export const isWeekend = day => new Date(day).getUTCDay() % 6 === 0;

// Where a visit sits on the wall clock: the opposite of `spanAt`.
export const placeOf = ({startAt, endAt}, zone) => {
  const day = dayOf(startAt, zone);
  const time = timeOf(startAt, zone);
  const shown = minuteOn(day, endAt, zone) - minuteOfTime(time);
  // In the hour that repeats in autumn, the end can read earlier than the start.
  const elapsed = Math.ceil(msBetween(startAt, endAt) / MINUTE_MS);
  return {day, time, minutes: shown > 0 ? shown : elapsed};
};

// Both ends keep their wall-clock time, unless the spring gap swallows the visit.
export const spanAt = ({day, time, minutes}, zone) => {
  const startAt = instantAt(day, time, zone);
  const endAt = instantOn(day, minuteOfTime(time) + minutes, zone);
  return {
    startAt,
    endAt: endAt > startAt ? endAt : addMs(startAt, minutes * MINUTE_MS),
  };
};

export const hoursOf = spans =>
  spans.reduce((sum, span) => sum + msBetween(span.startAt, span.endAt), 0) /
  HOUR_MS;

export const byStart = (a, b) =>
  a.startAt === b.startAt
    ? Number(a.id > b.id) - Number(a.id < b.id)
    : Number(a.startAt > b.startAt) * 2 - 1;
