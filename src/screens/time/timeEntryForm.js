// A time entry as its form holds it: days and times on the business's wall clock.
import {object} from 'yup';
import {dayOf, instantAt, timeOf} from '~domain/calendar';
import {checkEntryOrder} from '~domain/labor';
import {fieldRefusal} from '~domain/refusals';
import {clockTimeField, dayField} from '~domain/schemas/fields';
import {timeEntrySchema} from '~domain/schemas/work';

export const finishSchema = object({
  endDay: dayField().required('Choose the day it ended.'),
  endTime: clockTimeField().required('Enter the time it ended.'),
});

// Only a clock that is running may be saved with no end.
export const entryFormSchema = mayRunOn => values =>
  object({
    memberId: timeEntrySchema.fields.memberId,
    note: timeEntrySchema.fields.note,
    startDay: dayField().required('Choose the day it started.'),
    startTime: clockTimeField().required('Enter the time it started.'),
    ...((!mayRunOn || values.endTime) && finishSchema.fields),
  });

export const endValues = (endAt, zone) => ({
  endDay: dayOf(endAt, zone),
  endTime: timeOf(endAt, zone),
});

export const entryValues = (entry, zone, today) => {
  const {
    memberId,
    jobId = null,
    note = '',
    reviewed = false,
    startAt,
    endAt,
  } = entry;
  const startDay = startAt ? dayOf(startAt, zone) : today;
  return {
    memberId,
    jobId,
    note,
    reviewed,
    startDay,
    startTime: startAt ? timeOf(startAt, zone) : '',
    ...(endAt ? endValues(endAt, zone) : {endDay: startDay, endTime: ''}),
  };
};

// An untouched time keeps its seconds, and its side of a clock change.
export const instantOf = (day, time, zone, original) =>
  original && dayOf(original, zone) === day && timeOf(original, zone) === time
    ? original
    : instantAt(day, time, zone);

export const entryFrom = (
  {startDay, startTime, endDay, endTime, ...rest},
  zone,
  original,
) => ({
  ...rest,
  startAt: instantOf(startDay, startTime, zone, original.startAt),
  endAt: endTime ? instantOf(endDay, endTime, zone, original.endAt) : null,
});

// The entry that the form holds so far, once it has a start and an end after it.
export const finishedEntryFrom = (values, zone, original) => {
  const {startDay, startTime, endDay} = values;
  const entry =
    startDay && startTime && endDay && entryFrom(values, zone, original);
  return entry && entry.endAt >= entry.startAt ? entry : null;
};

export const refuseImpossible = ({startAt, endAt}, now) => {
  checkEntryOrder({startAt, endAt}, 'endTime');
  if ((endAt ?? startAt) > now) {
    throw fieldRefusal(
      endAt ? 'endTime' : 'startTime',
      'That time has not come yet.',
    );
  }
};
