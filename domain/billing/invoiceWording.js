// An invoice's words, the same on the screen, in the PDF and in the email.
import {formatDay} from '../calendar/calendar.js';
import {addressesIn} from '../contacts/emailLists.js';
import {formatPhone, phoneOf} from '../contacts/phoneNumbers.js';
import {compareAmounts, isPositive, subtract, ZERO} from '../money/money.js';
import {localWordsOf} from '../paper/localWords.js';
import {wholeOf} from './invoicedBefore.js';
import {isUnpaid, PAYMENT_METHOD_NAMES} from './invoicing.js';
import {isTaxable, netOf, termsDaysOf} from './pricing.js';

export const invoiceTitle = invoice =>
  invoice.number ? `Invoice ${invoice.number}` : 'Draft invoice';

export const invoiceHeading = (invoice, words) =>
  compareAmounts(invoice.tax, ZERO) !== 0 ? words.taxedInvoice : 'Invoice';

export const amountWordsOf = (invoice, money) =>
  isUnpaid(invoice) ? `${money(invoice.balance)} due` : money(invoice.total);

export const replacementNoteOf = ({frozen}) =>
  frozen?.replaces && `This replaces ${frozen.replaces}, which is void.`;

const PLAIN_WORDS = {day: formatDay, tax: 'Tax'};

// A draft's dates are not known until it is sent, unless they were chosen.
export const dateWordsOf = (
  {invoice, business, customer},
  {day} = PLAIN_WORDS,
) => {
  const {issueDate, dueDate, dueDateChosen} = invoice;
  if (issueDate) {
    return {issued: day(issueDate), due: day(dueDate)};
  }
  const issued = 'When sent';
  const days = termsDaysOf(business, customer);
  const byTerms = days
    ? `${days} ${days === 1 ? 'day' : 'days'} later`
    : issued;
  return {issued, due: dueDateChosen ? day(dueDate) : byTerms};
};

export const businessDetailsOf = ({business, edition}) =>
  [
    business.address,
    business.phone && formatPhone(business.phone, business.country),
    business.taxNumber &&
      `${localWordsOf({business, edition}).taxNumber} ${business.taxNumber}`,
  ]
    .filter(Boolean)
    .join('\n');

export const customerDetailsOf = ({customer, business}) =>
  [
    customer.address,
    customer.phoneE164 && formatPhone(phoneOf(customer), business.country),
    ...addressesIn(customer.email),
  ]
    .filter(Boolean)
    .join('\n');

// A settled invoice must not invite a second payment.
export const howToPay = ({status}, {business}) =>
  status === 'paid' || status === 'void' ? null : business.paymentInstructions;

export const taxLabelOf = ({taxRatePct}, {tax} = PLAIN_WORDS) =>
  `${tax} (${taxRatePct}%)`;

const discountLabelOf = ({discountPct}) =>
  discountPct ? `Discount (${discountPct}%)` : 'Discount';

// What a final invoice takes off, with the tax that each earlier one carried.
const invoicedBeforeRows = bill =>
  bill.invoicedBefore?.length
    ? [
        {label: 'Whole price', amount: wholeOf(bill).total},
        ...bill.invoicedBefore.map(({number, total, isPart}) => ({
          label: [
            'Invoiced before',
            number && `${isPart ? 'part of ' : ''}${number}`,
          ]
            .filter(Boolean)
            .join(', '),
          amount: subtract(0, total),
        })),
      ]
    : [];

// A final invoice's sums show the whole job's tax, so this says its own. That is negative
// where a deposit was taxed and the work turns out not to be.
export const ownTaxNoteOf = (bill, {tax, money}) =>
  bill.invoicedBefore?.length > 0 &&
  (bill.tax !== ZERO || isPositive(wholeOf(bill).tax)) &&
  `Work ${money(netOf(bill))} · ${tax} ${money(bill.tax)}${compareAmounts(bill.tax, ZERO) < 0 ? ', a credit for what was overcharged before' : ''}`;

// The sums between the lines and the total, as `{label, amount}`. What is taken off is negative.
export const sumRowsOf = (bill, words) =>
  [
    {label: 'Subtotal', amount: bill.subtotal},
    isPositive(bill.discount ?? 0) && {
      label: discountLabelOf(bill),
      amount: `-${bill.discount}`,
    },
    {label: taxLabelOf(bill, words), amount: wholeOf(bill).tax},
    ...invoicedBeforeRows(bill),
  ].filter(Boolean);

// Said beside a line, unless there is no tax on any.
export const untaxedNoteOf = (line, {taxRatePct}) =>
  !isTaxable(line) && isPositive(taxRatePct) && 'Not taxed';

export const describePayment = (
  {date, method, reference},
  {day} = PLAIN_WORDS,
) =>
  [day(date), PAYMENT_METHOD_NAMES[method], reference]
    .filter(Boolean)
    .join(' · ');
