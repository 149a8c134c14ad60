// A customer's own payment terms and tax exemption: on their form, and in words.
import {SwitchField, TextField} from '~components/kit';
import {useBusiness} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';

export const termsValuesOf = ({paymentTermsDays, taxExempt = false}) => ({
  paymentTermsDays: String(paymentTermsDays ?? ''),
  taxExempt,
});

// A new customer with the usual terms names neither, so that an older server takes them.
export const withoutUsualTerms = ({
  paymentTermsDays,
  taxExempt,
  ...values
}) => ({
  ...values,
  ...(paymentTermsDays && {paymentTermsDays}),
  ...(taxExempt && {taxExempt}),
});

const dueWords = days => (days ? `in ${countOf(days, 'day')}` : 'on receipt');

export const termsWordsOf = ({paymentTermsDays: days, taxExempt}) =>
  [
    Number.isInteger(days) && `Invoices are due ${dueWords(days)}`,
    taxExempt && 'Tax exempt',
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
  </>
);
