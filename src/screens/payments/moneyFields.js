// The fields that payments and refunds share.
import {ChoiceField, DateField, TextField, useForm} from '~components/kit';
import {paymentDateFault} from '~domain/billing/dates';
import {PAYMENT_METHOD_NAMES} from '~domain/billing/invoicing';
import {formatDay} from '~domain/calendar/calendar';
import {monthAround} from '~domain/financials/periods';
import {useToday} from '~hooks/useNow';

const METHODS = Object.entries(PAYMENT_METHOD_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export const MethodField = ({label}) => (
  <ChoiceField name="method" label={label} options={METHODS} />
);

const dateHintOf = (date, today) => {
  if (date > today) {
    return (
      !paymentDateFault(date, today) &&
      'This is still to come, so it counts as revenue on that day.'
    );
  }
  return (
    !!date &&
    date < monthAround(today).from &&
    `This counts in the revenue of ${formatDay(date, 'MMMM YYYY')}.`
  );
};

export const MoneyDate = () => (
  <DateField
    name="date"
    label="Date"
    hint={dateHintOf(useForm().values.date, useToday())}
  />
);

export const PaymentDetails = () => (
  <>
    <MethodField label="Paid by" />
    <MoneyDate />
    <TextField
      name="reference"
      label="Reference"
      hint="A check or transfer number, if there is one."
    />
  </>
);
