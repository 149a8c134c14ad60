// What an invoice's PDF says.
import {
  dateWordsOf,
  describePayment,
  howToPay,
  invoiceHeading,
  invoiceTitle,
  ownTaxNoteOf,
  replacementNoteOf,
} from '../billing/invoiceWording.js';
import {
  adjustmentRowsOf,
  givenBackOf,
  inDateOrder,
  isWrittenOff,
  partiesOn,
} from '../billing/invoicing.js';
import {isPositive} from '../money/money.js';
import {localWordsOf} from './localWords.js';
import {
  addressees,
  facts,
  lineTable,
  note,
  paperOf,
  priceRows,
  sums,
} from './sections.js';

const stampOf = invoice =>
  (invoice.status === 'void' && 'VOID') ||
  (!invoice.number && 'DRAFT') ||
  (isWrittenOff(invoice) && 'WRITTEN OFF') ||
  (invoice.status === 'paid' && 'PAID');

const deductionRows = ({invoice, payments}, words) =>
  [
    ...inDateOrder(payments).map(payment => ({
      label: `Paid ${describePayment(payment, words)}`,
      amount: `-${payment.amount}`,
    })),
    ...adjustmentRowsOf(invoice, payments),
  ].map(({label, amount}) => [label, words.money(amount)]);

const refundNoteOf = ({payments}, {money}) => {
  const amount = givenBackOf(payments);
  return (
    isPositive(amount) && `${money(amount)} was refunded, and is not owed.`
  );
};

// `records` is `{invoice, payments, business, customer, job}`; the last three matter only for a draft.
export const invoicePaper = records => {
  const {invoice} = records;
  const parties = partiesOn(records);
  const words = localWordsOf(parties, invoice.currency);
  const {issued, due} = dateWordsOf(records, words);
  return paperOf(
    {
      parties,
      heading: invoiceHeading(invoice, words),
      title: invoiceTitle(invoice),
      number: invoice.number,
      stamp: stampOf(invoice),
    },
    [
      facts([
        ['Number', invoice.number ?? 'To follow'],
        ['Issued', issued],
        ['Due', due],
      ]),
      addressees(parties, 'Bill to'),
      lineTable(invoice, words),
      sums([
        ...priceRows(invoice, words),
        ['Total', words.money(invoice.total), true],
        ...deductionRows(records, words),
        ['Balance due', words.money(invoice.balance)],
      ]),
      note('This invoice', ownTaxNoteOf(invoice, words)),
      note('Refund', refundNoteOf(records, words)),
      note('Correction', replacementNoteOf(invoice)),
      note('How to pay', howToPay(invoice, parties)),
      note('Notes', invoice.notes),
    ],
  );
};
