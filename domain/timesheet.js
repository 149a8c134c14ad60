// Clocked time as a list of days. Each line is whole minutes, so that lines sum to totals.
import {addDays, dayOf, MINUTE_MS, msBetween, spanOfDays} from './calendar.js';
import {partWithin} from './labor.js';
import {byStart, daysFrom} from './schedule/wallTime.js';

export const minutesIn = lines =>
  lines.reduce((total, line) => total + line.minutes, 0);

// A running entry counts up to now.
const closedAt = (entry, now) =>
  entry.endAt
    ? entry
    : {...entry, endAt: now > entry.startAt ? now : entry.startAt};

const lineOf = (entry, ms) => ({entry, minutes: Math.round(ms / MINUTE_MS)});

const dayFrom = (id, lines) => ({id, lines, minutes: minutesIn(lines)});

// The days that have time, in the week from Monday `first`. An entry that crosses
// midnight has a line on both days.
export const weekSheetOf = (entries, first, zone, now) => {
  const {start, end} = spanOfDays(first, addDays(first, 6), zone);
  const inWeek = entries
    .filter(entry => entry.startAt < end && (entry.endAt ?? end) >= start)
    .sort(byStart);
  return daysFrom(first, 7)
    .map(day => {
      const span = spanOfDays(day, day, zone);
      const lines = inWeek.flatMap(entry => {
        const part = partWithin(closedAt(entry, now), span);
        return part ? lineOf(entry, part.ms) : [];
      });
      return dayFrom(day, lines);
    })
    .filter(day => day.lines.length);
};

// Whole entries under the day on which they began, the latest day first.
export const jobSheetOf = (entries, zone, now) => {
  const days = new Map();
  for (const entry of [...entries].sort(byStart)) {
    const day = dayOf(entry.startAt, zone);
    const ms = msBetween(entry.startAt, closedAt(entry, now).endAt);
    days.set(day, [...(days.get(day) ?? []), lineOf(entry, ms)]);
  }
  return [...days].map(([day, lines]) => dayFrom(day, lines)).reverse();
};

export const durationText = minutes =>
  `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;

export const stopwatchText = ms => {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  const twoDigits = value => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
};
