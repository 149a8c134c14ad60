// A random change to a booking, as the schedule's form and sheets would plan it.
import {addDays} from '../domain/calendar/calendar.js';
import {daysInARow, planVisits} from '../domain/schedule/booking.js';
import {
  planEdit,
  planHandOver,
  planRemoval,
} from '../domain/schedule/bookingEdits.js';
import {
  planExtension,
  planMoreDays,
  seriesGoingOn,
} from '../domain/schedule/extending.js';
import {isRepeating, nthsOf} from '../domain/schedule/repeats.js';
import {isRun, planPush} from '../domain/schedule/runs.js';
import {placeOf} from '../domain/schedule/wallTime.js';
import {crewAt, inScope} from '../domain/schedule/wholeBooking.js';

// The first two fall in the hours that the clocks skip and repeat.
const TIMES = ['01:30', '02:15', '08:00', '13:00', '22:30'];
const LENGTHS = [45, 120, 480];

const someOf = (random, people) => [
  ...new Set([random.pick(people), random.pick(people)]),
];

export const randomBooking = (random, {jobId, people, day}, context) => {
  const [dayCount, rule] = random.pick([
    [5, null],
    [3, null],
    [1, {unit: 'week', every: random.between(1, 2), count: 4}],
    [1, {unit: 'week', every: 1, weekdays: [2, 6], count: 3}],
    [2, {unit: 'week', every: 1, count: 2}],
    [1, {unit: 'month', every: 1, nth: nthsOf(day)[0], count: 3}],
  ]);
  const wanted = {
    jobId,
    assigneeIds: someOf(random, people),
    notes: '',
    days: daysInARow(day, dayCount, context.isWorkingDay),
    time: random.pick(TIMES),
    minutes: random.pick(LENGTHS),
    rule,
  };
  return {add: planVisits(wanted, context)};
};

// Gives the `plan`, the visits in its `scope`, and the `form` if it came from one.
export const randomChange = (random, {visit, booking, people}, context) => {
  const {zone} = context;
  const scope = {
    reach: random.pick(['this', 'following', 'all']),
    crew: random.chance(0.5),
  };
  const visits = inScope(visit, booking, scope, zone);
  const place = placeOf(visit, zone);
  const day = addDays(place.day, random.between(-9, 16));
  const assigneeIds = someOf(random, people);

  const edit = () => {
    const form = {
      ...visit,
      ...place,
      ...scope,
      assigneeIds: crewAt(visit, booking, scope, zone),
      ...random.pick([
        {day},
        {day, time: random.pick(TIMES)},
        {minutes: random.pick(LENGTHS)},
        {assigneeIds},
        {notes: `Gate ${random.between(1, 9)}`},
      ]),
    };
    return {form, plan: planEdit(visit, booking, form, context)};
  };
  const extend = () =>
    booking.some(isRepeating)
      ? planExtension(
          seriesGoingOn(booking, place.day),
          {assigneeIds, count: 1},
          context,
        )
      : planMoreDays(booking, {assigneeIds, dayCount: 2}, context);
  const handOver = {reach: scope.reach, assigneeId: assigneeIds[0]};

  const change = random.pick([
    edit,
    edit,
    edit,
    () =>
      isRun(booking, zone)
        ? {plan: planPush(visits, booking, day, context)}
        : edit(),
    () => ({plan: planHandOver(visit, booking, handOver, context)}),
    () => ({plan: planRemoval(visit, booking, scope, context)}),
    () => ({plan: extend(), scope: []}),
  ]);
  return {scope: visits, ...change()};
};
