// A customer's own payment terms, tax exemption and reminders: on their form, and in words.
import {SwitchField, TextField} from '~components/kit';
import {useBusiness} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';

export const termsValuesOf = ({
  paymentTermsDays,
  taxExempt = false,
  noReminders = false,
}) => ({
  paymentTermsDays: String(paymentTermsDays ?? ''),
  taxExempt,
  noReminders,
});

// A new customer with the usual terms names none, so that an older server takes them.
export const withoutUsualTerms = ({
  paymentTermsDays,
  taxExempt,
  noReminders,
  ...values
}) => ({
  ...values,
  ...(paymentTermsDays && {paymentTermsDays}),
  ...(taxExempt && {taxExempt}),
  ...(noReminders && {noReminders}),
});

const dueWords = days => (days ? `in ${countOf(days, 'day')}` : 'on receipt');

export const termsWordsOf = ({
  paymentTermsDays: days,
  taxExempt,
  noReminders,
}) =>
  [
    Number.isInteger(days) && `Invoices are due ${dueWords(days)}`,
    taxExempt && 'Tax exempt',
    noReminders && 'No automatic reminders',
  ]
    .filter(Boolean)
    .join(' · ');

export const BillingTerms = () => (
  <>
    <TextField
      name="paymentTermsDays"
      label="Payment terms, in days"
      kind="integer"
      hint={`Left empty, their invoices are due ${dueWords(useBusiness().paymentTermsDays)}.`}
    />
    <SwitchField
      name="taxExempt"
      label="Tax exempt"
      hint="Their new quotes and invoices start with no tax."
    />
    <SwitchField
      name="noReminders"
      label="No automatic reminders"
      hint="Of overdue invoices, or of visits."
    />
  </>
);
