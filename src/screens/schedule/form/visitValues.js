// The visit form's values and rules, and the booking that they stand for.
import {newJobSchema} from '~components/jobs/newJob';
import {formatDay} from '~domain/calendar/calendar';
import {LIMITS} from '~domain/limits';
import {schemaOf} from '~domain/records/operations';
import {daysInARow} from '~domain/schedule/booking';
import {firstRepeat, repeatsFrom, yearAfter} from '~domain/schedule/repeats';
import {placeOf} from '~domain/schedule/wallTime';
import {
  clockTimeField,
  dayField,
  field,
  idField,
  integerField,
  listField,
  recordOf,
} from '~domain/schemas/fields';

export const ONCE = {
  dayCount: '1',
  weekends: false,
  repeats: 'never',
  every: '2',
  ends: 'count',
  count: '6',
  until: '',
};

export const valuesOfVisit = (visit, zone) => ({
  jobId: visit.jobId,
  assigneeIds: [visit.assigneeId],
  notes: visit.notes,
  ...placeOf(visit, zone),
});

export const DAY = dayField().required('Choose the day.');
export const TIME = clockTimeField().required('Choose when it starts.');
const EVERY = integerField(1, 52).required('Say how many weeks apart.');

const paceOf = ({repeats, every}) => ({
  unit: repeats === 'month' ? 'month' : 'week',
  every: repeats === 'weeks' ? EVERY.cast(every) : 1,
});

// The rules of SeriesEndFields, for a series that goes on from the repeat `first`.
export const seriesEndShape = ({ends}, first) => {
  const limit = yearAfter(first.day);
  const most = repeatsFrom(first).length;
  return ends === 'count'
    ? {
        count: integerField(1, Number.MAX_SAFE_INTEGER)
          .required('Say how many times.')
          .test(
            'year',
            `Book a year at a time: ${most} or fewer.`,
            count => !(count > most),
          ),
      }
    : {
        until: DAY.test(
          'year',
          `Choose a day from ${formatDay(first.day)} to ${formatDay(limit)}.`,
          until => !until || (until >= first.day && until <= limit),
        ),
      };
};

const repeatShape = values => {
  const paced = values.repeats !== 'weeks' || EVERY.isValidSync(values.every);
  return {
    ...(!paced && {every: EVERY}),
    ...(paced &&
      DAY.isValidSync(values.day) &&
      seriesEndShape(values, firstRepeat(paceOf(values), {day: values.day}))),
  };
};

const whenSchema = values =>
  recordOf({
    day: DAY,
    time: TIME,
    minutes: field(
      {},
      {fault: minutes => minutes <= 0 && 'A visit must end after it starts.'},
    ).required('Choose when it ends.'),
    dayCount: integerField(1, 60).required('Say how many days.'),
    ...(values.repeats !== 'never' && repeatShape(values)),
  });

export const visitFormSchema = values =>
  recordOf({
    ...(values.forNewJob
      ? newJobSchema(values).fields
      : {jobId: schemaOf('visits.create').fields.jobId}),
    assigneeIds: listField(idField(), LIMITS.assignees).min(
      1,
      'Choose who goes.',
    ),
    ...whenSchema(values).fields,
    notes: schemaOf('visits.create').fields.notes,
  });

// What domain/schedule/booking.js takes, or null while the times are unfinished.
export const bookingOf = values => {
  const schema = whenSchema(values);
  if (!schema.isValidSync(values)) {
    return null;
  }
  const {day, time, dayCount, count, until} = schema.cast(values);
  return {
    jobId: values.jobId,
    assigneeIds: values.assigneeIds,
    notes: values.notes,
    andFollowing: values.andFollowing,
    days: daysInARow(day, dayCount, values.weekends),
    time,
    minutes: values.minutes,
    rule: values.repeats !== 'never' && {...paceOf(values), count, until},
  };
};
