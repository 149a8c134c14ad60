// What the PDF of a payment's receipt says. One payment may be spread over several invoices.
import {partiesOf, PAYMENT_METHOD_NAMES} from '../billing/invoicing.js';
import {isPositive, sumField} from '../money/money.js';
import {invoiceNameOf, siteOf} from '../payments/statementWording.js';
import {localWordsOf} from './localWords.js';
import {addressees, facts, note, paperOf, sums, table} from './sections.js';

export const refundedNoteOf = (payments, {money}) => {
  const refunded = sumField(payments, 'refunded');
  return (
    isPositive(refunded) &&
    `${money(refunded)} of this has since been refunded or returned.`
  );
};

// Each is `{payment, invoice}`, the oldest invoice first.
export const receiptLinesOf = ({payments, invoices}) =>
  payments
    .map(payment => ({
      payment,
      invoice: invoices.find(({id}) => id === payment.invoiceId),
    }))
    .sort(({invoice: a}, {invoice: b}) =>
      `${a.issueDate}${a.number}` < `${b.issueDate}${b.number}` ? -1 : 1,
    );

// `records` is `{business, customer, payments, invoices}`.
export const receiptPaper = records => {
  const {business, customer, payments} = records;
  const parties = partiesOf({business, customer});
  const words = localWordsOf(parties, business.currency);
  const fact = (label, textOf) => {
    const text = [...new Set(payments.map(textOf))].filter(Boolean).join(', ');
    return text && [label, text];
  };
  return paperOf(
    {parties, heading: 'Receipt', title: `Receipt ${payments[0].date}`},
    [
      facts([
        fact('Date', ({date}) => words.day(date)),
        fact('Paid by', ({method}) => PAYMENT_METHOD_NAMES[method]),
        fact('Reference', ({reference}) => reference),
      ]),
      addressees(parties, 'Received from'),
      table(
        ['For', 'Still due', 'Paid'],
        receiptLinesOf(records).map(({payment, invoice}) => [
          [`Payment on ${invoiceNameOf(invoice)}`, siteOf(invoice)],
          words.money(invoice.balance),
          words.money(payment.amount),
        ]),
      ),
      sums([['Received', words.money(sumField(payments, 'amount'))]]),
      note('Refund', refundedNoteOf(payments, words)),
    ],
  );
};
