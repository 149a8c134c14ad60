// Several days in a row, and repeats.
import {
  Chip,
  Chips,
  ChoiceField,
  DateField,
  Field,
  Row,
  SwitchField,
  Text,
  TextField,
  useForm,
} from '~components/kit';
import {formatDay, startOfWeek} from '~domain/calendar/calendar';
import {weekdayIndexOf} from '~domain/schedule/recurrence';
import {isService, nthsOf} from '~domain/schedule/repeats';
import {daysFrom} from '~domain/schedule/wallTime';
import {nthText} from '~domain/schedule/wording';
import {useBusiness} from '~hooks/useRecords';
import {DAY, PACES, patternOf, usualCountOf} from './visitValues';

const REPEATS = [
  {value: 'never', label: 'No'},
  {value: 'week', label: 'Weekly'},
  {value: 'weeks', label: 'Every few weeks'},
  {value: 'month', label: 'Monthly'},
  {value: 'quarter', label: 'Quarterly'},
  {value: 'half', label: 'Twice a year'},
  {value: 'year', label: 'Yearly'},
];
const ENDS = [
  {value: 'count', label: 'After a number'},
  {value: 'until', label: 'On a date'},
];

export const RunFields = () => (
  <>
    <TextField
      name="dayCount"
      label="Days in a row"
      kind="integer"
      selectTextOnFocus
    />
    {useForm().values.dayCount > 1 && (
      <SwitchField name="weekends" label="Work through weekends" />
    )}
  </>
);

// `isPerDay` is true when each time has visits on several days.
export const SeriesEndFields = ({isPerDay}) => (
  <>
    <ChoiceField name="ends" label="Stop repeating" options={ENDS} />
    {useForm().values.ends === 'count' ? (
      <TextField
        name="count"
        label="Number of times"
        hint={isPerDay && 'For each of the days.'}
        kind="integer"
        selectTextOnFocus
      />
    ) : (
      <DateField
        name="until"
        label="Last day"
        hint="Up to a year. You can extend it later."
      />
    )}
  </>
);

// Until others are chosen, it is the weekday of the form's day.
const WeekdayChips = () => {
  const {values, setFieldValue} = useForm();
  const {weekStartsOn} = useBusiness();
  const {day, weekdays} = values;
  const chosen = weekdays.length ? weekdays : [weekdayIndexOf(day)];
  const toggle = index =>
    setFieldValue(
      'weekdays',
      chosen.includes(index)
        ? chosen.filter(other => other !== index)
        : [...chosen, index],
    );
  return (
    <Field label="On">
      <Row wrap gap={2} role="group" aria-label="Days of the week">
        {daysFrom(startOfWeek(day, weekStartsOn), 7).map(each => {
          const index = weekdayIndexOf(each);
          return (
            <Chip
              key={index}
              role="checkbox"
              aria-checked={chosen.includes(index)}
              selected={chosen.includes(index)}
              label={formatDay(each, 'dd')}
              aria-label={formatDay(each, 'dddd')}
              onPress={() => toggle(index)}
            />
          );
        })}
      </Row>
    </Field>
  );
};

const MonthDayChips = () => {
  const {values, setFieldValue} = useForm();
  const {day} = values;
  return (
    <Field label="On">
      <Chips
        wrap
        label="Day of the month"
        options={[
          {value: 0, label: `The ${formatDay(day, 'Do')}`},
          ...nthsOf(day).map(nth => ({
            value: nth,
            label: `The ${nthText({nth, day})}`,
          })),
        ]}
        value={patternOf(values).nth ?? 0}
        onChange={nth => setFieldValue('nth', nth)}
      />
    </Field>
  );
};

export const RepeatFields = () => {
  const {values, setFieldValue} = useForm();
  const {repeats, day, dayCount} = values;
  const pace = PACES[repeats];
  const DayChips = pace?.unit === 'week' ? WeekdayChips : MonthDayChips;
  // A number that the user has typed stays.
  const suggestCount = next =>
    values.count === usualCountOf(pace) &&
    setFieldValue('count', usualCountOf(PACES[next]));
  return (
    <>
      <ChoiceField
        name="repeats"
        label="Repeat"
        options={REPEATS}
        onChange={suggestCount}
      />
      {repeats === 'weeks' && (
        <TextField
          name="every"
          label="Weeks apart"
          kind="integer"
          selectTextOnFocus
        />
      )}
      {pace && !(dayCount > 1) && DAY.isValidSync(day) && <DayChips />}
      {pace && (
        <SeriesEndFields
          isPerDay={
            dayCount > 1 || (pace.unit === 'week' && values.weekdays.length > 1)
          }
        />
      )}
      {isService(pace) && (
        <Text variant="small" color="muted">
          After the last one, it comes back to To book a month before it is due.
        </Text>
      )}
    </>
  );
};
