// The visit form's values and rules, and the booking that they stand for.
import {newJobSchema} from '~components/jobs/newJob';
import {formatDay} from '~domain/calendar/calendar';
import {LIMITS} from '~domain/limits';
import {schemaOf} from '~domain/records/operations';
import {firstDaysOf, repeatsFrom} from '~domain/schedule/recurrence';
import {
  firstRepeat,
  isService,
  repeatOn,
  yearAfter,
} from '~domain/schedule/repeats';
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
  weekdays: [],
  nth: 0,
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

export const CREW = listField(idField(), LIMITS.assignees).min(
  1,
  'Choose who goes.',
);
export const DAY_COUNT = integerField(1, 60).required('Say how many days.');

// 'weeks' takes its `every` from the form.
export const PACES = {
  week: {unit: 'week', every: 1},
  weeks: {unit: 'week'},
  month: {unit: 'month', every: 1},
  quarter: {unit: 'month', every: 3},
  half: {unit: 'month', every: 6},
  year: {unit: 'month', every: 12},
};

// Six times, or as many as a year holds.
export const usualCountOf = pace => {
  const inAYear = isService(pace) ? 12 / pace.every : 52 / (pace?.every ?? 1);
  return String(Math.max(1, Math.min(6, Math.floor(inAYear))));
};

// Days in a row each repeat by their own date or weekday.
export const patternOf = ({repeats, day, dayCount, weekdays, nth}) => {
  if (dayCount > 1) {
    return {};
  }
  return PACES[repeats].unit === 'week'
    ? {weekdays: weekdays.length ? weekdays : undefined}
    : {nth: repeatOn({nth}, day).nth};
};

const paceOf = values => ({
  ...PACES[values.repeats],
  ...(values.repeats === 'weeks' && {
    every: EVERY.cast(values.every),
    weekStartsOn: values.weekStartsOn,
  }),
  ...patternOf(values),
});

const firstRepeatOf = values => {
  const pace = paceOf(values);
  return firstRepeat(pace, {day: firstDaysOf(pace, values.day)[0]});
};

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
      seriesEndShape(values, firstRepeatOf(values))),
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
    dayCount: DAY_COUNT,
    ...(values.repeats !== 'never' && repeatShape(values)),
  });

export const visitFormSchema = values =>
  recordOf({
    ...(values.forNewJob
      ? newJobSchema(values).fields
      : {jobId: schemaOf('visits.create').fields.jobId}),
    assigneeIds: CREW,
    ...whenSchema(values).fields,
    notes: schemaOf('visits.create').fields.notes,
  });

// What the form asks for, or null while the times are unfinished.
export const wantedOf = values => {
  const schema = whenSchema(values);
  if (!schema.isValidSync(values)) {
    return null;
  }
  const {day, time, dayCount, count, until} = schema.cast(values);
  return {
    jobId: values.jobId,
    assigneeIds: values.assigneeIds,
    notes: values.notes,
    reach: values.reach,
    crew: values.crew,
    day,
    dayCount,
    weekends: values.weekends,
    time,
    minutes: values.minutes,
    rule: values.repeats !== 'never' && {...paceOf(values), count, until},
  };
};
