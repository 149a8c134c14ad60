// Bookings held in memory, for the schedule's rules.
import {randomUUID} from 'node:crypto';
import {WEEKDAYS} from '../domain/calendar/calendar.js';
import {daysInARow, planVisits} from '../domain/schedule/booking.js';
import {byStart} from '../domain/schedule/wallTime.js';
import {workingDaysOf} from '../domain/schedule/workingWeek.js';
import {NEW_YORK, wallClockOf} from './visits.js';

export const planContext = (zone = NEW_YORK, timeOff = []) => {
  const workDays = WEEKDAYS.filter(name => !name.startsWith('s'));
  return {
    zone,
    workDays,
    isWorkingDay: workingDaysOf({workDays}, timeOff),
    newId: () => randomUUID(),
  };
};

export const afterPlan = (visits, {add = [], change = [], remove = []}) => {
  const changed = new Map(change.map(([{id}, after]) => [id, after]));
  return [
    ...visits
      .filter(visit => !remove.some(({id}) => id === visit.id))
      .map(visit => changed.get(visit.id) ?? visit),
    ...add.map(visit => ({id: randomUUID(), ...visit})),
  ].sort(byStart);
};

export const booked = (
  {day, dayCount = 1, ...more},
  context = planContext(),
) => {
  const wanted = {
    jobId: 'job',
    assigneeIds: ['ann'],
    notes: '',
    time: '09:00',
    minutes: 60,
    days: daysInARow(day, dayCount, context.isWorkingDay),
    ...more,
  };
  const bookingKey = randomUUID();
  const add = planVisits(wanted, context).map(each => ({...each, bookingKey}));
  return afterPlan([], {add});
};

// "03-03 09:00-10:00 ann", in order.
export const linesOf = visits =>
  visits.map(visit => `${wallClockOf(visit)} ${visit.assigneeId}`).sort();

export const datesOf = visits => [
  ...new Set(linesOf(visits).map(line => line.slice(0, 5))),
];
