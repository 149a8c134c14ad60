// The discount and the tax rate, over the sums that they change.
import {memo, useState} from 'react';
import {
  Card,
  Chips,
  DecimalField,
  FormPart,
  Row,
  Stack,
  useForm,
  useSharedField,
} from '~components/kit';
import {hasCents} from '~domain/money/money';
import {useBusiness} from '~hooks/useRecords';
import {TotalBand} from '../TotalBand';

const NAMES = ['discountPct', 'discountAmount', 'taxRatePct'];
const [PERCENT, AMOUNT] = NAMES;

const Rates = memo(({customer}) => {
  const {values, setFieldValue} = useForm();
  const {currency} = useBusiness();
  const [chosen, setChosen] = useState(PERCENT);
  const name = [PERCENT, AMOUNT].find(each => values[each]) ?? chosen;
  const isPercent = name === PERCENT;
  useSharedField(isPercent ? AMOUNT : PERCENT, {
    label: 'Discount',
    textOf: String,
  });
  const switchTo = other => {
    setChosen(other);
    setFieldValue(name, '');
    setFieldValue(other, values[name]);
  };
  return (
    <Row wrap gap={12} align="flex-start">
      <Row align="flex-start" style={DISCOUNT}>
        <DecimalField
          grow
          name={name}
          label="Discount"
          percent={isPercent}
          places={!isPercent && hasCents(currency) ? 2 : 0}
          onChange={() => setChosen(name)}
        />
        <Stack style={UNITS}>
          <Chips
            wrap
            label="Discount in"
            options={[
              {value: PERCENT, label: '%'},
              {value: AMOUNT, label: currency},
            ]}
            value={name}
            onChange={switchTo}
          />
        </Stack>
      </Row>
      <Stack style={TAX}>
        <DecimalField
          percent
          name="taxRatePct"
          label="Tax rate (%)"
          hint={customer?.taxExempt && 'This customer is tax exempt.'}
        />
      </Stack>
    </Row>
  );
});

// `bill` is from billOf.
export const SumsFields = ({bill, customer}) => (
  <Card gap={12}>
    <FormPart names={NAMES}>
      <Rates customer={customer} />
    </FormPart>
    <TotalBand invoice={bill} />
  </Card>
);

const DISCOUNT = {flexGrow: 2, flexBasis: 196};
const UNITS = {marginTop: 25};
const TAX = {flexGrow: 1, flexBasis: 88};
