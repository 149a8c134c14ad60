// The day, the start and the end. The form holds a length, so a new start keeps it.
import {Platform} from 'react-native';
import {
  Chips,
  DateField,
  Field,
  Row,
  Stack,
  SwitchRow,
  TimeField,
  useForm,
  useFormField,
  WhenInput,
} from '~components/kit';
import {
  DAY_MINUTES,
  minuteOfTime,
  minutesUntil,
  timeOfMinute,
} from '~domain/schedule/wallTime';
import {lengthText, pastDayHint} from '~domain/schedule/wording';
import {useToday} from '~hooks/useNow';

const LENGTHS = [30, 60, 120, 240, 480].map(value => ({
  value,
  label: lengthText(value),
}));

// iOS opens its wheels in place, and they need the whole width.
const Pair = Platform.OS === 'ios' ? Stack : Row;

export const WhenFields = () => {
  const {day, time} = useForm().values;
  const today = useToday();
  const start = minuteOfTime(time);
  const {
    ref,
    value: minutes,
    error,
    setValue,
  } = useFormField('minutes', null, {label: 'Length', textOf: lengthText});
  const known = minutes !== '';
  const nights = known ? Math.floor((start + minutes) / DAY_MINUTES) : 0;
  const grow = Pair === Row;

  return (
    <>
      <DateField name="day" label="Day" hint={pastDayHint(day, today)} />
      <Pair gap={12} align="stretch">
        <TimeField grow={grow} name="time" label="Starts" />
        <Field grow={grow} label="Ends" error={error}>
          <WhenInput
            {...{ref, error}}
            mode="time"
            label="Ends"
            value={known ? timeOfMinute(start + minutes) : ''}
            onChange={end =>
              setValue(end && minutesUntil(start, minuteOfTime(end), minutes))
            }
          />
        </Field>
      </Pair>
      <Chips
        wrap
        label="Length"
        options={LENGTHS}
        value={minutes}
        onChange={setValue}
      />
      {known && (nights > 0 || minutes <= 0) && (
        <SwitchRow
          label={
            nights > 1 ? `Runs over ${nights} nights` : 'Runs into the next day'
          }
          value={nights > 0}
          onChange={on => setValue(minutes + (on ? 1 : -nights) * DAY_MINUTES)}
        />
      )}
    </>
  );
};
