// A statement's words, the same on the screen, in the PDF and in the email.
// Reasons are the office's own, so the customer is shown none.
import {PAYMENT_METHOD_NAMES} from '../billing/invoicing.js';
import {isPositive, sumField, ZERO} from '../money/money.js';

const joined = parts => parts.filter(Boolean).join(' · ');

export const invoiceNameOf = ({number}) =>
  number ?? 'an invoice not yet numbered';

export const siteOf = ({frozen: {job}}) => joined([job?.title, job?.address]);

const ENTRY_WORDS = {
  invoice: ({invoice}, {day}) => [
    `Invoice ${invoice.number ?? '(number to follow)'}`,
    joined([siteOf(invoice), `Due ${day(invoice.dueDate)}`]),
  ],
  payment: ({invoice, record, change}, {money}) => [
    `Payment${change === ZERO ? ` of ${money(record.amount)}` : ''} on ${invoiceNameOf(invoice)}`,
    joined([PAYMENT_METHOD_NAMES[record.method], record.reference]),
  ],
  refund: ({invoice, record, change}, {money}) =>
    change === ZERO
      ? [
          `Refund of ${money(record.amount)} on ${invoiceNameOf(invoice)}`,
          'Not owed, so the balance stays the same',
        ]
      : [`Payment returned on ${invoiceNameOf(invoice)}`, 'Owed again'],
  writeOff: ({invoice}) => [`Written off on ${invoiceNameOf(invoice)}`],
  void: ({invoice}) => [`Voided ${invoiceNameOf(invoice)}`],
};

// Gives `[title, remark]`.
export const entryWordsOf = (entry, words) =>
  ENTRY_WORDS[entry.type](entry, words);

const SUM_LABELS = {
  invoice: 'Invoiced',
  payment: 'Paid',
  refund: 'Returned, and owed again',
  writeOff: 'Written off',
  void: 'Voided',
};

// From the opening balance to the closing one, as `{label, amount}`.
export const statementSumsOf = ({opening, entries, later}) => [
  {label: 'Opening balance', amount: opening},
  ...[
    ...Object.entries(SUM_LABELS).map(([type, label]) => ({
      label,
      amount: sumField(
        entries.filter(entry => entry.type === type),
        'change',
      ),
    })),
    {label: 'Dated later', amount: later},
  ].filter(({amount}) => amount !== ZERO),
];

export const balanceLabelOf = ({isCurrent, to}, {day}) =>
  isCurrent ? 'Balance due' : `Balance on ${day(to)}`;

export const periodWordsOf = ({from, to}, {day}) =>
  `${day(from)} to ${day(to)}`;

export const heldNoteOf = ({heldOnVoids}, {money}) =>
  isPositive(heldOnVoids) &&
  `${money(heldOnVoids)} was paid on a void invoice. It is not in this balance, and will be refunded or put toward another invoice.`;

// Only a statement of what is owed now invites a payment.
export const howToSettle = ({isCurrent, balance}, business) =>
  isCurrent && isPositive(balance) && business.paymentInstructions;
