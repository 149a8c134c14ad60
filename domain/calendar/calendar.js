// Days (`YYYY-MM-DD`) and instants (ISO 8601 in UTC). Both sort as text.
import moment from 'moment-timezone';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
// Elapsed time. A calendar day is not always this long: use addDays for days.
export const DAY_MS = 24 * HOUR_MS;

const MOST_REMEMBERED = 2000;

// Building a moment is slow, and screens ask about the same few days again and again.
const remembering = work => {
  const known = new Map();
  return (...given) => {
    const key = given.join('|');
    if (!known.has(key)) {
      if (known.size === MOST_REMEMBERED) {
        known.clear();
      }
      known.set(key, work(...given));
    }
    return known.get(key);
  };
};

export const toInstant = time => new Date(time).toISOString();

export const addMs = (instant, ms) => toInstant(Date.parse(instant) + ms);

export const toWholeSecond = instant => `${instant.slice(0, 19)}.000Z`;

export const msBetween = (start, end) => Date.parse(end) - Date.parse(start);

// The zone's name as the time zone database spells it, or undefined.
export const zoneNamed = name =>
  moment.tz.names().find(known => known.toLowerCase() === name.toLowerCase());

// `YYYY-MM-DDTHH:mm` on the zone's wall clock, without building a moment.
const wallClock = (instant, zone) => {
  const time = Date.parse(instant);
  return toInstant(time - moment.tz.zone(zone).utcOffset(time) * MINUTE_MS);
};

export const dayOf = (instant, zone) => wallClock(instant, zone).slice(0, 10);

export const timeOf = (instant, zone) => wallClock(instant, zone).slice(11, 16);

export const instantAt = remembering((day, time, zone) =>
  moment.tz(`${day} ${time}`, 'YYYY-MM-DD HH:mm', zone).toISOString(),
);

export const startOfDay = (day, zone) => instantAt(day, '00:00', zone);

export const addDays = (day, count) => addMs(day, count * DAY_MS).slice(0, 10);

export const daysBetween = (from, to) => msBetween(from, to) / DAY_MS;

export const WEEKDAY_NAMES = {
  sunday: 'Sunday',
  monday: 'Monday',
  tuesday: 'Tuesday',
  wednesday: 'Wednesday',
  thursday: 'Thursday',
  friday: 'Friday',
  saturday: 'Saturday',
};

export const WEEKDAYS = Object.keys(WEEKDAY_NAMES);

export const weekdaysFrom = first =>
  WEEKDAYS.map((_, index) => WEEKDAYS[(WEEKDAYS.indexOf(first) + index) % 7]);

export const weekdayOf = day => WEEKDAYS[new Date(day).getUTCDay()];

export const firstOfMonth = day => `${day.slice(0, 7)}-01`;

// `weekStartsOn` is the business's.
export const startOfWeek = (day, weekStartsOn) =>
  addDays(
    day,
    -((new Date(day).getUTCDay() + 7 - WEEKDAYS.indexOf(weekStartsOn)) % 7),
  );

// The instants that bound two days, both included. `end` is exclusive.
export const spanOfDays = (from, to, zone) => ({
  start: startOfDay(from, zone),
  end: startOfDay(addDays(to, 1), zone),
});

export const formatDay = remembering((day, pattern = 'MMM D, YYYY') =>
  moment.utc(day).format(pattern),
);

export const formatInstant = remembering((instant, zone, pattern = 'h:mm A') =>
  moment.tz(instant, zone).format(pattern),
);
