// Moves a job of several days, or what is left of it, over working days.
import {useCallback} from 'react';
import {Chips, DateField, Field, useForm} from '~components/kit';
import {addDays} from '~domain/calendar/calendar';
import {planPush, workedDaysOf, workingDaysOn} from '~domain/schedule/runs';
import {inScope, startDayOf} from '~domain/schedule/wholeBooking';
import {pastDayHint} from '~domain/schedule/wording';
import {recordOf} from '~domain/schemas/fields';
import {useToday} from '~hooks/useNow';
import {ScopeFields} from '../form/ScopeFields';
import {DAY} from '../form/visitValues';
import {useNoteCalls} from '../useCalls';
import {usePlanContext} from '../usePlanning';
import {PlanSheet} from './PlanSheet';

const DELAYS = [
  {label: '1 day', days: 1},
  {label: '2 days', days: 2},
  {label: '1 week', weeks: 1},
  {label: '2 weeks', weeks: 2},
];

const schema = () => recordOf({day: DAY});

// A week on may be a closed day, and then the work starts after it.
const dayAfter = (from, {days, weeks}, isWorked) => {
  if (days) {
    return workingDaysOn(from, days, isWorked);
  }
  const day = addDays(from, 7 * weeks);
  return isWorked(day) || !isWorked(from)
    ? day
    : workingDaysOn(day, 1, isWorked);
};

const DelayFields = ({startFor}) => {
  const {values, setValues} = useForm();
  const today = useToday();
  const chosen = DELAYS[values.delay];
  return (
    <>
      <Field label="Put back by">
        <Chips
          wrap
          label="Put back by"
          options={DELAYS.map(({label}, value) => ({label, value}))}
          value={chosen && startFor(values) === values.day && values.delay}
          onChange={delay =>
            setValues({...values, delay, day: startFor({...values, delay})})
          }
        />
      </Field>
      <DateField
        name="day"
        label="Or start on"
        hint={pastDayHint(values.day, today)}
      />
    </>
  );
};

export const PutBackSheet = ({visit, booking, ...sheet}) => {
  const context = usePlanContext(visit.id);
  const {zone} = context;
  const noteCalls = useNoteCalls();
  const today = useToday();
  const plan = useCallback(
    ({day, ...scope}) =>
      planPush(inScope(visit, booking, scope, zone), booking, day, context),
    [visit, booking, zone, context],
  );
  const startFor = ({delay, ...scope}) =>
    dayAfter(
      startDayOf(inScope(visit, booking, scope, zone)[0], zone),
      DELAYS[delay],
      workedDaysOf(booking, context),
    );

  // Work that has not begun moves whole. Otherwise the days before this one stay.
  const firstDay = startDayOf(booking[0], zone);
  const isWhole = firstDay > today && firstDay < startDayOf(visit, zone);
  const opening = {reach: isWhole ? 'all' : 'following', crew: true, delay: 0};

  return (
    <PlanSheet
      {...sheet}
      title="Put back"
      initialValues={{...opening, day: startFor(opening)}}
      {...{schema, plan}}
      submitLabel="Move"
      onSaved={({change}) => noteCalls(change)}
      done="moved">
      <DelayFields startFor={startFor} />
      <ScopeFields
        {...{visit, booking}}
        label="Move"
        onChange={(scope, values) =>
          startFor(values) === values.day && {
            day: startFor({...values, ...scope}),
          }
        }
      />
    </PlanSheet>
  );
};
