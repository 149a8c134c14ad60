// The form that spreads one payment over invoices. `parts` holds each invoice's share, in their order.
import {
  compareAmounts,
  isPositive,
  subtract,
  sumAmounts,
  sumField,
  ZERO,
} from '~domain/money/money';
import {spreadOver} from '~domain/payments/spread';
import {schemaOf} from '~domain/records/operations';
import {amountField, listField} from '~domain/schemas/fields';
import {createStep} from '~utils/steps';

const AMOUNT = amountField();

// Null while it is not an amount.
const readAmount = typed =>
  AMOUNT.isValidSync(typed) ? (AMOUNT.cast(typed) ?? '0') : null;

// An invoice that gets nothing shows an empty field.
export const partsFor = (invoices, typed) =>
  spreadOver(invoices, readAmount(typed) ?? 0).map(part =>
    isPositive(part) ? part : '',
  );

export const placedOf = parts =>
  sumAmounts(parts.map(part => readAmount(part) ?? 0));

// The amount and the parts follow each other, but never over what was typed.
export const withAmount = (values, amount, invoices) => ({
  ...values,
  amount,
  isAmountTyped: true,
  parts: values.arePartsTyped ? values.parts : partsFor(invoices, amount),
});

export const withPart = (values, index, part) => {
  const parts = values.parts.map((each, at) => (at === index ? part : each));
  const amount = values.isAmountTyped ? values.amount : placedOf(parts);
  return {...values, amount, parts, arePartsTyped: true};
};

// How far the parts are from the amount, in words, or false.
export const mismatchOf = ({amount, parts}, money) => {
  const left = subtract(readAmount(amount) ?? 0, placedOf(parts));
  return (
    left !== ZERO &&
    (isPositive(left)
      ? `${money(left)} not placed`
      : `${money(subtract(0, left))} too much`)
  );
};

const sumFault = (values, invoices, money) => {
  const owed = sumField(invoices, 'balance');
  if (compareAmounts(values.amount, owed) > 0) {
    return `That is more than the ${money(owed)} that they owe.`;
  }
  const mismatch = mismatchOf(values, money);
  return (
    mismatch &&
    `The invoices below take ${money(placedOf(values.parts))}: ${mismatch}.`
  );
};

// The first thing wrong with how it is spread, as `{path, message}`.
const spreadFault = (values, invoices, money) => {
  const at = invoices.findIndex(
    ({balance}, index) =>
      compareAmounts(readAmount(values.parts[index]) ?? 0, balance) > 0,
  );
  if (at >= 0) {
    return {
      path: `parts[${at}]`,
      message: `Only ${money(invoices[at].balance)} is due.`,
    };
  }
  const message =
    readAmount(values.amount) &&
    sumFault({...values, amount: readAmount(values.amount)}, invoices, money);
  return message && {path: 'amount', message};
};

export const receivingSchema = (invoices, money) =>
  schemaOf('payments.create')
    .omit(['invoiceId'])
    .shape({parts: listField(AMOUNT, invoices.length)})
    .test((values, {createError}) => {
      const fault = values.amount && spreadFault(values, invoices, money);
      return !fault || createError(fault);
    });

// One write, so that it is saved whole or not at all.
export const receivingSteps = ({parts, date, method, reference}, invoices) =>
  invoices.flatMap(({id: invoiceId}, index) =>
    isPositive(readAmount(parts[index]))
      ? createStep('payments', {
          invoiceId,
          amount: parts[index],
          date,
          method,
          reference,
        })
      : [],
  );
