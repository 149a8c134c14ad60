// Several days in a row, and repeats.
import {
  ChoiceField,
  DateField,
  SwitchField,
  TextField,
  useForm,
} from '~components/kit';

const REPEATS = [
  {value: 'never', label: 'No'},
  {value: 'week', label: 'Weekly'},
  {value: 'month', label: 'Monthly'},
  {value: 'weeks', label: 'Every few weeks'},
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

export const SeriesEndFields = () => (
  <>
    <ChoiceField name="ends" label="Stop repeating" options={ENDS} />
    {useForm().values.ends === 'count' ? (
      <TextField
        name="count"
        label="Number of times"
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

export const RepeatFields = () => {
  const {repeats} = useForm().values;
  return (
    <>
      <ChoiceField name="repeats" label="Repeat" options={REPEATS} />
      {repeats === 'weeks' && (
        <TextField
          name="every"
          label="Weeks apart"
          kind="integer"
          selectTextOnFocus
        />
      )}
      {repeats !== 'never' && <SeriesEndFields />}
    </>
  );
};
