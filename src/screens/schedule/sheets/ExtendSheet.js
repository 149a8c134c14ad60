// Adds to the end of a booking: more repeats, the next service, or more days.
import {useCallback, useMemo} from 'react';
import {Button, DateField, PickerField, Text, TextField} from '~components/kit';
import {derivedId} from '~domain/records/sharedRules';
import {
  lastDayOf,
  planEnding,
  planExtension,
  planMoreDays,
  seriesGoingOn,
} from '~domain/schedule/extending';
import {isService, repeatOn} from '~domain/schedule/repeats';
import {peopleIn} from '~domain/schedule/wholeBooking';
import {dayText, repeatText} from '~domain/schedule/wording';
import {nextWorkingDay} from '~domain/schedule/workingWeek';
import {recordOf} from '~domain/schemas/fields';
import {useToday} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useRecord} from '~hooks/useRecords';
import {createStep} from '~utils/steps';
import {SeriesEndFields} from '../form/RepeatFields';
import {
  CREW,
  DAY,
  DAY_COUNT,
  seriesEndShape,
  usualCountOf,
} from '../form/visitValues';
import {personOption} from '../personOption';
import {usePlanContext} from '../usePlanning';
import {useVisitWrites} from '../useVisitWrites';
import {PlanSheet} from './PlanSheet';

// Gives `[the field, its first value]`. Anyone who has left the team is not offered.
const useCrewField = visits => {
  const {bookable} = usePeople();
  return [
    <PickerField
      multiple
      name="assigneeIds"
      label="Who goes"
      options={bookable.map(personOption)}
    />,
    peopleIn(visits).filter(id => bookable.some(person => person.id === id)),
  ];
};

const COPIED = [
  'customerId',
  'siteId',
  'title',
  'address',
  'latitude',
  'longitude',
  'description',
  'quotedAmount',
];

// A completed job has been billed, so its next service is a job of its own.
const nextJobStep = (job, {last}) =>
  createStep('jobs', {
    id: derivedId(job.id, `after/${last.id}`),
    ...Object.fromEntries(
      COPIED.map(name => [name, job[name]]).filter(
        ([, value]) => value !== null,
      ),
    ),
  });

export const ExtendSheet = ({booking, onClose}) => {
  const today = useToday();
  const going = useMemo(() => seriesGoingOn(booking, today), [booking, today]);
  const [{last, next}] = going;
  const context = usePlanContext(last.id);
  const job = useRecord('jobs', last.jobId);
  const write = useVisitWrites();
  const [crewField, assigneeIds] = useCrewField(going);
  const service = isService(next);
  const renews = service && job.status === 'completed';

  const plan = useCallback(
    ({day, ends, count, until, assigneeIds: chosen}) => {
      const step = renews ? nextJobStep(job, going[0]) : undefined;
      const wanted = {
        ...(ends === 'count' ? {count} : {until}),
        ...(service && {day}),
        assigneeIds: chosen,
        jobId: step?.id,
      };
      return {
        first: [step],
        madeJobId: step?.id,
        ...planExtension(going, wanted, context),
      };
    },
    [going, job, service, renews, context],
  );
  const schema = values =>
    recordOf({
      assigneeIds: CREW,
      day: DAY,
      ...(DAY.isValidSync(values.day) &&
        seriesEndShape(values, service ? repeatOn(next, values.day) : next)),
    });
  const letEnd = async () => {
    await write(planEnding(going), 'The series will not be offered again');
    onClose();
  };

  return (
    <PlanSheet
      title={service ? 'Book the next service' : 'Extend the series'}
      subtitle={`${repeatText(next)}, ${service ? 'due' : 'going on from'} ${dayText(next.day, today)}`}
      initialValues={{
        assigneeIds,
        day:
          next.day < today
            ? nextWorkingDay(today, context.isWorkingDay)
            : next.day,
        ends: 'count',
        count: usualCountOf(next),
        until: '',
      }}
      {...{schema, plan, onClose}}
      submitLabel={service ? 'Book' : 'Extend'}
      done="added">
      {renews && (
        <Text variant="small" color="muted">
          The last job is completed, so this makes a new one like it.
        </Text>
      )}
      {crewField}
      {service && <DateField name="day" label="Day" />}
      <SeriesEndFields isPerDay={going.length > peopleIn(going).length} />
      {!last.endsSeries && (
        <Button variant="link" label="Let the series end" onPress={letEnd} />
      )}
    </PlanSheet>
  );
};

const moreDaysSchema = () => recordOf({assigneeIds: CREW, dayCount: DAY_COUNT});

export const MoreDaysSheet = ({visit, booking, ...sheet}) => {
  const context = usePlanContext(visit.id);
  const [crewField, assigneeIds] = useCrewField(
    lastDayOf(booking, context.zone),
  );
  const plan = useCallback(
    wanted => planMoreDays(booking, wanted, context),
    [booking, context],
  );
  return (
    <PlanSheet
      {...sheet}
      title="Add days"
      initialValues={{assigneeIds, dayCount: '1'}}
      schema={moreDaysSchema}
      plan={plan}
      submitLabel="Add"
      done="added">
      <TextField
        name="dayCount"
        label="More days"
        kind="integer"
        selectTextOnFocus
      />
      {crewField}
    </PlanSheet>
  );
};
