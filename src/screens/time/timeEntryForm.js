// A time entry as its form holds it: days and times on the business's wall clock.
import {object} from 'yup';
import {dayOf, instantAt, timeOf} from '~domain/calendar/calendar';
import {schemaOf} from '~domain/records/operations';
import {clockTimeField, dayField} from '~domain/schemas/fields';
import {overlapsOf} from '~domain/time/doubledTime';
import {ENDS_TOO_SOON} from '~domain/time/labor';
import {createStep, editStep, ifUnchanged} from '~utils/steps';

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

export const isRetimed = (entry, original) =>
  entry.startAt !== original.startAt || entry.endAt !== original.endAt;

// Turning the review on accepts the overlaps that the entry has.
export const acceptedByReview = ({reviewed}, original, entries) => {
  const overlaps =
    reviewed && !original.reviewed ? overlapsOf(original, entries) : [];
  return overlaps.length ? {acceptedOverlaps: overlaps} : {};
};

// New times undo a review, so one that is given with them is sent even if the old times had it.
export const entryStep = (entry, original) => {
  const reviewed = original.reviewed && !isRetimed(entry, original);
  if (!original.id) {
    return createStep('timeEntries', entry);
  }
  const step = editStep(
    'timeEntries',
    original.id,
    {...original, reviewed},
    entry,
  );
  if (!step?.body.reviewed) {
    return step;
  }
  // A review is of these times, and not of any that someone has entered unseen.
  const {startAt, endAt} = entry;
  const review = {...step, body: {...step.body, startAt, endAt}};
  return isRetimed(entry, original) ? review : ifUnchanged(review);
};

const END_FIELDS = {
  endDay: dayField().required('Choose the day it ended.'),
  endTime: clockTimeField().required('Enter the time it ended.'),
};

const faultIn = ({startAt, endAt}, now) => {
  if (endAt && endAt < startAt) {
    return ENDS_TOO_SOON;
  }
  return (endAt ?? startAt) > now && 'That time has not come yet.';
};

// Part of the schema, so that the message goes whichever day or time puts it right.
const withPossibleTimes = (fields, entry, now) =>
  object(fields).test((_values, {createError}) => {
    const message = entry && faultIn(entry, now);
    return (
      !message ||
      createError({path: entry.endAt ? 'endTime' : 'startTime', message})
    );
  });

// `endOf(values)` gives the instant that the form holds.
export const finishSchema = (startAt, endOf, now) => values =>
  withPossibleTimes(
    END_FIELDS,
    values.endDay && values.endTime && {startAt, endAt: endOf(values)},
    now(),
  );

// Only a clock that is running may be saved with no end.
export const entryFormSchema = (original, zone, now) => values => {
  const {startDay, startTime, endDay, endTime} = values;
  const mayRunOn = original.id && !original.endAt;
  const entry =
    startDay &&
    startTime &&
    (endDay || !endTime) &&
    entryFrom(values, zone, original);
  return withPossibleTimes(
    {
      memberId: schemaOf('timeEntries.create').fields.memberId,
      note: schemaOf('timeEntries.create').fields.note,
      startDay: dayField().required('Choose the day it started.'),
      startTime: clockTimeField().required('Enter the time it started.'),
      ...((!mayRunOn || endTime) && END_FIELDS),
    },
    entry && isRetimed(entry, original) && entry,
    now(),
  );
};
