// Time off: one person's, or with no `memberId`, days on which the business is closed.
// It runs from `firstDay` to `lastDay`. `fromTime` cuts the first short, and `toTime` the last.
import {
  addDays,
  dayOf,
  formatDay,
  instantAt,
  startOfDay,
} from '../calendar/calendar.js';
import {sharesTime} from './overlaps.js';
import {DAY_MINUTES, minuteOfTime} from './wallTime.js';
import {dayText, shortClockText} from './wording.js';

export const spanOfTimeOff = ({firstDay, lastDay, fromTime, toTime}, zone) => ({
  startAt: instantAt(firstDay, fromTime ?? '00:00', zone),
  endAt: toTime
    ? instantAt(lastDay, toTime, zone)
    : startOfDay(addDays(lastDay, 1), zone),
});

const touches = (off, day) => off.firstDay <= day && day <= off.lastDay;

export const keepsAway = (off, ...memberIds) =>
  !off.memberId || memberIds.includes(off.memberId);

const minutesOn = ({firstDay, lastDay, fromTime, toTime}, day) => ({
  from: fromTime && day === firstDay ? minuteOfTime(fromTime) : 0,
  to: toTime && day === lastDay ? minuteOfTime(toTime) : DAY_MINUTES,
});

const isWhole = ({from, to}) => to - from === DAY_MINUTES;

export const isWholeDayOff = (off, day) =>
  touches(off, day) && isWhole(minutesOn(off, day));

// What falls on a day, closures first, each as `{off, from, to, whole}` in wall-clock minutes.
export const absencesOn = (timeOff, day) =>
  timeOff
    .filter(off => touches(off, day))
    .sort((a, b) => !!a.memberId - !!b.memberId)
    .map(off => {
      const minutes = minutesOn(off, day);
      return {off, ...minutes, whole: isWhole(minutes)};
    });

// Each `{visit, off}` where a visit falls in its person's time off, or in a closure.
export const timeOffClashes = (visits, timeOff, zone) => {
  // Years of past time off are passed over without asking the zone's rules.
  const earliest = visits.reduce(
    (first, {startAt}) => (startAt < first ? startAt : first),
    visits[0]?.startAt,
  );
  const since = earliest && dayOf(earliest, zone);
  const spans = timeOff
    .filter(off => off.lastDay >= since)
    .map(off => ({off, ...spanOfTimeOff(off, zone)}));
  return visits.flatMap(visit =>
    spans
      .filter(
        span =>
          keepsAway(span.off, visit.assigneeId) && sharesTime(visit, span),
      )
      .map(({off}) => ({visit, off})),
  );
};

export const timeOffFault = ({firstDay, lastDay, fromTime, toTime}) => {
  if (lastDay < firstDay) {
    return ['lastDay', 'The last day cannot be before the first.'];
  }
  return firstDay === lastDay && toTime && toTime <= (fromTime ?? '00:00')
    ? ['toTime', 'Time off must end after it starts.']
    : null;
};

export const clashWord = ({overlaps, inTimeOff}) =>
  overlaps && (inTimeOff ? 'Time off' : 'Overlaps');

const wordFor = off => (off.memberId ? 'Off' : 'Closed');

// "Closed" or "Off", when one of a day's absences takes all of it.
export const awayWord = absences => {
  const absence = absences.find(({whole}) => whole);
  return absence && wordFor(absence.off);
};

const clockOf = time => shortClockText(minuteOfTime(time));

// "Tue, Mar 9", "Tue, Mar 9, 1 PM – 3 PM" or "Tue, Mar 9 – Fri, Mar 12".
export const timeOffDatesText = (off, today) => {
  const {firstDay, lastDay, fromTime, toTime} = off;
  const end = (day, time) =>
    [dayText(day, today), time && clockOf(time)].filter(Boolean).join(', ');
  if (firstDay !== lastDay) {
    return `${end(firstDay, fromTime)} – ${end(lastDay, toTime)}`;
  }
  const hours = hoursOffText(minutesOn(off, firstDay));
  return [dayText(firstDay, today), hours].filter(Boolean).join(', ');
};

const hoursOffText = ({from, to}) => {
  if (to === DAY_MINUTES) {
    return from ? `from ${shortClockText(from)}` : '';
  }
  return from
    ? `${shortClockText(from)} – ${shortClockText(to)}`
    : `until ${shortClockText(to)}`;
};

// For one of `absencesOn`: "Closed", "Off from 1 PM", or with a name, "Ann off".
export const absenceText = (absence, name) =>
  [
    name && absence.off.memberId ? `${name} off` : wordFor(absence.off),
    hoursOffText(absence),
  ]
    .filter(Boolean)
    .join(' ');

// For a clash: "Off Tue, Mar 9 (Dentist)" or "Closed Dec 24 – Dec 26".
export const timeOffText = off => {
  const {firstDay, lastDay, note} = off;
  const when =
    firstDay === lastDay
      ? timeOffDatesText(off)
      : [firstDay, lastDay].map(day => formatDay(day, 'MMM D')).join(' – ');
  return `${wordFor(off)} ${when}${note ? ` (${note})` : ''}`;
};
