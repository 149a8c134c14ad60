// The emails that carry a statement or a receipt.
import {partiesOf} from '../../domain/billing/invoicing.js';
import {isPositive, sumField} from '../../domain/money/money.js';
import {localWordsOf} from '../../domain/paper/localWords.js';
import {receiptPaper, refundedNoteOf} from '../../domain/paper/receiptPaper.js';
import {
  balanceLabelOf,
  howToSettle,
  periodWordsOf,
} from '../../domain/payments/statementWording.js';
import {businessById, recordById, recordsAmong} from '../db/records.js';
import {isReplaced, reportDeliveryOn} from '../paper/delivery.js';
import {customerLetter} from '../paper/letter.js';
import {storedStatement} from './statement.js';

const customerOf = ({db}, {businessId, details}) =>
  recordById(db, businessId, 'customers', details.customerId);

const composeStatement = async (server, mail) => {
  const customer = await customerOf(server, mail);
  if (!customer || isReplaced({delivery: customer.statementDelivery}, mail)) {
    return null;
  }
  const {period} = mail.details;
  const {business, summary, paper} = await storedStatement(
    server,
    customer,
    period,
  );
  const parties = partiesOf({business, customer});
  const words = localWordsOf(parties, business.currency);
  const {balance, overdue} = summary;
  const late = isPositive(overdue)
    ? `, of which ${words.money(overdue)} overdue`
    : '';
  const instructions = howToSettle(summary, business);
  return customerLetter(server, mail, {
    parties,
    title: 'Statement',
    paragraphs: [
      `Your statement for ${periodWordsOf(period, words)} is attached.`,
      `${balanceLabelOf(summary, words)}: ${words.money(balance)}${late}`,
      instructions && `How to pay:\n${instructions}`,
    ],
    papers: [paper],
  });
};

// A payment that has since been deleted, or has gone to someone else's invoice, is left out.
const composeReceipt = async (server, mail) => {
  const {db} = server;
  const {businessId, details} = mail;
  const found = await recordsAmong(
    db,
    businessId,
    'payments',
    'id',
    details.paymentIds,
  );
  const invoices = await recordsAmong(
    db,
    businessId,
    'invoices',
    'id',
    found.map(({invoiceId}) => invoiceId),
  );
  const payments = found.filter(({invoiceId}) =>
    invoices.some(
      ({id, customerId}) =>
        id === invoiceId && customerId === details.customerId,
    ),
  );
  const first = payments.find(({id}) => id === details.paymentId);
  if (!payments.length || (first && isReplaced(first, mail))) {
    return null;
  }
  const business = await businessById(db, businessId);
  const customer = await customerOf(server, mail);
  const parties = partiesOf({business, customer});
  const words = localWordsOf(parties, business.currency);
  return customerLetter(server, mail, {
    parties,
    title: 'Receipt',
    paragraphs: [
      `Thank you for your payment of ${words.money(sumField(payments, 'amount'))}. Your receipt is attached.`,
      refundedNoteOf(payments, words),
    ],
    papers: [receiptPaper({business, customer, payments, invoices})],
  });
};

export const STATEMENT_LETTERS = {
  emailStatement: {
    compose: composeStatement,
    report: reportDeliveryOn('customers', 'customerId', 'statementDelivery'),
  },
  emailReceipt: {
    compose: composeReceipt,
    report: reportDeliveryOn('payments', 'paymentId'),
  },
};
