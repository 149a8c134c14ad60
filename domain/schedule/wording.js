// How times, lengths and repeats are written.
import {
  addDays,
  dayOf,
  daysBetween,
  formatDay,
  timeOf,
} from '../calendar/calendar.js';
import {DAY_MINUTES, minuteOfTime, timeOfMinute} from './wallTime.js';

// Built by hand, because a busy day writes hundreds of these at once.
export const clockText = minute => {
  const [hour, rest] = timeOfMinute(minute).split(':');
  return `${Number(hour) % 12 || 12}:${rest} ${hour < 12 ? 'AM' : 'PM'}`;
};

export const shortClockText = minute => clockText(minute).replace(':00', '');

export const startText = (instant, zone) =>
  clockText(minuteOfTime(timeOf(instant, zone)));

// Given `today`, a day in another year says which.
export const dayText = (day, today = day) =>
  formatDay(
    day,
    day.slice(0, 4) === today.slice(0, 4) ? 'ddd, MMM D' : 'ddd, MMM D, YYYY',
  );

// "Today", "Thu" within the week ahead, and "Mar 18" beyond it.
export const nearDayText = (day, today) => {
  const ahead = daysBetween(today, day);
  return ahead
    ? formatDay(day, ahead > 0 && ahead < 7 ? 'ddd' : 'MMM D')
    : 'Today';
};

const rangeText = (start, end) =>
  `${start.slice(-2) === end.slice(-2) ? start.slice(0, -3) : start} – ${end}`;

// "9:00 – 11:00 AM", "11:00 AM – 1:00 PM" or "11:00 PM – Wed 1:00 AM".
export const timesText = ({startAt, endAt}, zone) => {
  const [start, end] = [startAt, endAt].map(each => startText(each, zone));
  const lastDay = dayOf(endAt, zone);
  return lastDay === dayOf(startAt, zone)
    ? rangeText(start, end)
    : `${start} – ${formatDay(lastDay, 'ddd')} ${end}`;
};

// The same for a piece's visit, from the minutes that the piece already has.
export const pieceTimesText = ({visit, continues, from, to}, zone) =>
  continues || to === DAY_MINUTES
    ? timesText(visit, zone)
    : rangeText(clockText(from), clockText(to));

export const whenText = (span, zone, today) =>
  `${dayText(dayOf(span.startAt, zone), today)}, ${timesText(span, zone)}`;

const BRIEF_LETTERS = 28;

// A job's title, cut so that the time after it stays in sight.
export const briefTitle = title => {
  const letters = [...title];
  return letters.length > BRIEF_LETTERS
    ? `${letters
        .slice(0, BRIEF_LETTERS - 1)
        .join('')
        .trimEnd()}…`
    : title;
};

const tagsOf = ({initials, shortName, name}) => [
  initials,
  shortName,
  name.split(' ').pop(),
];

// The shortest way to tell a person from the rest of the `team`: families share initials.
export const personTag = (person, team) => {
  const taken = team
    .filter(({id}) => id !== person.id)
    .flatMap(tagsOf)
    .map(tag => tag.toLowerCase());
  return (
    tagsOf(person).find(tag => !taken.includes(tag.toLowerCase())) ??
    person.name
  );
};

// A past day is allowed, but a slip of the month would hide the visit.
export const pastDayHint = (day, today) =>
  !!day && day < today && 'This day has passed.';

export const hoursText = hours => `${Number(hours.toFixed(2))} h`;

const MONTHLY = {3: 'Quarterly', 6: 'Twice a year', 12: 'Yearly'};
const NTH = {1: 'first', 2: 'second', 3: 'third', 4: 'fourth', [-1]: 'last'};

// "second Tuesday"
export const nthText = ({nth, day}) => `${NTH[nth]} ${formatDay(day, 'dddd')}`;

export const repeatText = repeat => {
  const {unit, every, nth} = repeat;
  const pace =
    (unit === 'month' && MONTHLY[every]) ||
    (every === 1 ? `Every ${unit}` : `Every ${every} ${unit}s`);
  return nth ? `${pace}, ${nthText(repeat)}` : pace;
};

// "Mon, Mar 9 – Fri, Mar 20", for visits in order.
export const daysText = (visits, zone) =>
  [
    ...new Set(
      [visits[0], visits.at(-1)].map(each => dayOf(each.startAt, zone)),
    ),
  ]
    .map(day => dayText(day))
    .join(' – ');

export const lengthText = minutes =>
  minutes < 60 ? `${minutes} min` : hoursText(minutes / 60);

// A technician holds only their own days, and the job may have more.
export const runText = ({number, total}, seesAll) =>
  `${seesAll ? 'Day' : 'Your day'} ${number} of ${total}`;

// For a small tile: "9 AM", "9:30 AM", or "to 1 AM" for the end of a night.
export const shortTimeText = ({continues, runsOn, from, to}) => {
  if (continues) {
    return runsOn ? 'All day' : `to ${shortClockText(to)}`;
  }
  return shortClockText(from);
};

export const weekText = (monday, today) => {
  const sunday = addDays(monday, 6);
  const month = monday.slice(0, 7) === sunday.slice(0, 7) ? '' : 'MMM ';
  const year = sunday.slice(0, 4) === today.slice(0, 4) ? '' : ', YYYY';
  return `${formatDay(monday, 'MMM D')} – ${formatDay(sunday, `${month}D${year}`)}`;
};

// What a drop did. `name` is whose the visit now is.
export const moveText = (before, after, name, zone) => {
  const day = dayOf(after.startAt, zone);
  const sameDay = before && dayOf(before.startAt, zone) === day;
  const when = `${sameDay ? '' : `${dayText(day)}, `}${startText(after.startAt, zone)}`;
  if (before?.assigneeId !== after.assigneeId) {
    return `${before ? 'Handed to' : 'Booked for'} ${name}, ${when}`;
  }
  return before.startAt === after.startAt
    ? `Now ends at ${startText(after.endAt, zone)}`
    : `Moved to ${when}`;
};
