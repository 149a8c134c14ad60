// Chooses a month, a quarter, a year or any two days.
import {useState} from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  Chips,
  DateField,
  FormSheet,
  IconButton,
  Row,
  Stack,
  Text,
} from '~components/kit';
import {addDays} from '~domain/calendar/calendar';
import {heldWithin} from '~domain/financials/periods';
import {periodSchema} from '~domain/schemas/reports';
import {useLayout, useTextRoom} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';
import {nameOfPeriod, periodAround, UNITS} from './periodChoice';

const ABREAST = {wrap: true, style: {columnGap: 24}};

const OPTIONS = Object.entries(UNITS).map(([value, {label}]) => ({
  value,
  label,
}));

export const PeriodPicker = ({
  period,
  onChange,
  submitLabel = 'Show report',
}) => {
  const {unit, from, to} = period;
  const today = useToday();
  const abreast = useLayout().columns > 1;
  const room = useTextRoom(190);
  const [editing, setEditing] = useState(false);
  const Frame = abreast ? Row : Stack;

  const choose = next =>
    next === 'custom'
      ? setEditing(true)
      : onChange(periodAround(next, heldWithin(today, period)));

  const stepButton = (icon, word, day) => (
    <IconButton
      variant="outline"
      icon={icon}
      label={`${word} ${unit}`}
      onPress={() => onChange(periodAround(unit, day))}
    />
  );

  return (
    <Frame gap={6} {...(abreast && ABREAST)}>
      <Chips
        wrap
        label="Period"
        options={OPTIONS}
        value={unit}
        onChange={choose}
      />
      <Row style={abreast && room}>
        {unit !== 'custom' &&
          stepButton(ChevronLeft, 'Previous', addDays(from, -1))}
        <Text grow variant="subheading" align="center">
          {nameOfPeriod(period)}
        </Text>
        {unit === 'custom' ? (
          <IconButton
            variant="outline"
            icon={Pencil}
            label="Change the days"
            onPress={() => setEditing(true)}
          />
        ) : (
          stepButton(ChevronRight, 'Next', addDays(to, 1))
        )}
      </Row>
      <FormSheet
        open={editing}
        title="Custom period"
        initialValues={{from, to}}
        schema={periodSchema}
        submitLabel={submitLabel}
        onClose={() => setEditing(false)}
        onSubmit={days => {
          onChange({unit: 'custom', ...days});
          setEditing(false);
        }}>
        <DateField name="from" label="First day" />
        <DateField name="to" label="Last day" />
      </FormSheet>
    </Frame>
  );
};
