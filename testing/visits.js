// Visits, written and read as a wall clock shows them.
import {randomUUID} from 'node:crypto';
import {formatInstant} from '../domain/calendar/calendar.js';
import {spanAt} from '../domain/schedule/wallTime.js';

export const NEW_YORK = 'America/New_York';

// `when` is "2026-03-03 09:00".
export const visitAt = (when, minutes = 60, fields = {}) => {
  const [day, time] = when.split(' ');
  return {
    id: randomUUID(),
    jobId: 'job',
    assigneeId: 'ann',
    notes: '',
    ...spanAt({day, time, minutes}, NEW_YORK),
    ...fields,
  };
};

// "03-03 09:00-10:00".
export const wallClockOf = ({startAt, endAt}) =>
  `${formatInstant(startAt, NEW_YORK, 'MM-DD HH:mm')}-${formatInstant(endAt, NEW_YORK, 'HH:mm')}`;
