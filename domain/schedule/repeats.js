// A series is one person's ordinary visits that share a `seriesId`. Each carries `repeat`:
//   unit, every          its pace, in weeks or months
//   monthDay, nth        by the month: on that date, or on the nth (-1: last) weekday
//   turn                 its place in the series
//   day, time, minutes   where the rule puts it. Moving one visit leaves these alone
//   usualFrom            the turn at which the series last changed its person or notes
// A crew, or several days a week, is several series in one booking.
import moment from 'moment-timezone';
import {addDays} from '../calendar/calendar.js';
import {spanAt} from './wallTime.js';

const monthDayOf = day => Number(day.slice(8));

// A short month gets its last day, and the next month goes back to `monthDay`.
export const addMonths = (day, count, monthDay = monthDayOf(day)) => {
  const month = moment.utc(day).add(count, 'months');
  return month
    .date(Math.min(monthDay, month.daysInMonth()))
    .format('YYYY-MM-DD');
};

export const yearAfter = day => addMonths(day, 12);

// Which of its weekday in the month a day is. The fourth may be the last too.
export const nthsOf = day => [
  ...(monthDayOf(day) <= 28 ? [Math.ceil(monthDayOf(day) / 7)] : []),
  ...(monthDayOf(addDays(day, 7)) <= 7 ? [-1] : []),
];

// The same kind of rule, going on from another day.
export const repeatOn = (repeat, day) => ({
  ...repeat,
  day,
  monthDay: monthDayOf(day),
  ...(repeat.nth && {
    nth: nthsOf(day).includes(repeat.nth) ? repeat.nth : nthsOf(day)[0],
  }),
});

export const firstRepeat = ({unit, every, nth}, place) =>
  repeatOn({unit, every, turn: 0, ...(nth && {nth}), ...place}, place.day);

export const isRepeating = visit => Boolean(visit.seriesId && visit.repeat);

// Quarterly or rarer. It is booked as it falls due, often long after its job was completed.
export const isService = repeat =>
  repeat?.unit === 'month' && repeat.every >= 3;

// To within a week, for one that goes by its weekday.
export const dueDayOf = ({day, every}) => addMonths(day, every);

export const byPlan = ({repeat: a}, {repeat: b}) =>
  Date.parse(a.day) - Date.parse(b.day) || a.turn - b.turn;

// The series among these visits, each in the order of its rule.
export const seriesIn = visits => {
  const series = new Map();
  for (const visit of visits.filter(isRepeating)) {
    if (!series.has(visit.seriesId)) {
      series.set(visit.seriesId, []);
    }
    series.get(visit.seriesId).push(visit);
  }
  return [...series.values()].map(own => own.sort(byPlan));
};

export const goesOn = series => !series.at(-1).endsSeries;

const commonest = values => {
  const countOf = value => values.filter(each => each === value).length;
  return [...new Set(values)].sort((a, b) => countOf(b) - countOf(a))[0];
};

// The series' own person and notes, whatever was done to one visit.
export const usualOf = series => {
  const from = series.at(-1).repeat.usualFrom ?? 0;
  const since = series.filter(({repeat}) => repeat.turn >= from);
  const counted = since.length ? since : series;
  return {
    assigneeId: commonest(counted.map(visit => visit.assigneeId)),
    notes: commonest(counted.map(visit => visit.notes)),
  };
};

export const visitsOfSeries = (model, repeats, zone) =>
  repeats.map(repeat => ({
    jobId: model.jobId,
    assigneeId: model.assigneeId,
    notes: model.notes,
    bookingKey: model.bookingKey,
    seriesId: model.seriesId,
    repeat,
    ...spanAt(repeat, zone),
  }));
