// Chooses the days that a statement covers.
import {Chips, Field, Row, Stack, WhenInput} from '~components/kit';
import {addDays} from '~domain/calendar/calendar';
import {monthAround, yearAround} from '~domain/financials/periods';
import {periodSchema} from '~domain/schemas/reports';
import {useTextRoom} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';

// Within what a device holds, so that it opens with no signal.
export const recentPeriod = today => ({from: addDays(today, -89), to: today});

const USUAL_PERIODS = {
  '90 days': recentPeriod,
  'Last month': today => monthAround(addDays(monthAround(today).from, -1)),
  'This year': today => ({...yearAround(today), to: today}),
  'Last year': today => yearAround(addDays(yearAround(today).from, -1)),
};
const OPTIONS = Object.keys(USUAL_PERIODS).map(label => ({
  value: label,
  label,
}));

// The error of a period that cannot be shown, with its `path` and `message`.
export const periodFault = period => {
  try {
    periodSchema.validateSync(period);
    return null;
  } catch (error) {
    return error;
  }
};

export const StatementPeriod = ({period, onChange}) => {
  const today = useToday();
  const room = useTextRoom(140);
  const fault = periodFault(period);
  const chosen = OPTIONS.find(({value}) => {
    const {from, to} = USUAL_PERIODS[value](today);
    return from === period.from && to === period.to;
  });
  return (
    <>
      <Chips
        label="Period"
        options={OPTIONS}
        value={chosen?.value}
        onChange={name => onChange(USUAL_PERIODS[name](today))}
      />
      <Row wrap gap={12} align="flex-start">
        {[
          ['from', 'From'],
          ['to', 'To'],
        ].map(([end, label]) => {
          const error = fault?.path === end && fault.message;
          return (
            <Stack key={end} style={room}>
              <Field {...{label, error}}>
                <WhenInput
                  {...{label, error}}
                  value={period[end]}
                  onChange={day => onChange({...period, [end]: day})}
                />
              </Field>
            </Stack>
          );
        })}
      </Row>
    </>
  );
};
