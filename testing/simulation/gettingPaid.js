// Simulated refunds, write-offs, spread payments, receipts and statements, in the form of work.js.
import {isUnpaid, isWrittenOff, leftOfPayment} from '~domain/billing/invoicing';
import {addDays} from '~domain/calendar/calendar';
import {unpaidOldestFirst} from '~domain/payments/spread';
import {receivingSteps} from '~screens/payments/receivingRules';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {freshEmail} from '../api';
import {money, words} from './typing';

const receive = ({some, tables, today}) => {
  const {customerId} = some('invoices', isUnpaid);
  const invoices = unpaidOldestFirst(
    tables.invoices.by('customerId', customerId),
  ).slice(0, 3);
  const parts = invoices.map(({balance}) => balance);
  return receivingSteps({parts, date: today, method: 'check'}, invoices);
};

const refund = ({some, random, today}) => {
  const payment = some('payments');
  return createStep('refunds', {
    paymentId: payment.id,
    amount: random.pick([leftOfPayment(payment), money(random), '0.50']),
    date: today,
    stillOwed: random.chance(0.5),
  });
};

const correctRefund = ({some, random}) => {
  const {id, stillOwed} = some('refunds');
  return random.pick([
    updateStep('refunds', id, {amount: money(random)}),
    updateStep('refunds', id, {stillOwed: !stillOwed}),
    deleteStep('refunds', id),
  ]);
};

const writeOff = ({some, random}) => {
  const {
    id,
    issueDate: date,
    balance: expectedBalance,
  } = some('invoices', isUnpaid);
  return actionStep('invoices.writeOff', id, {
    date,
    expectedBalance,
    reason: words(random),
  });
};

const emailReceipt = ({some, random}) => {
  const {id} = some('payments');
  const receipt = actionStep('payments.emailReceipt', id, {
    email: freshEmail('payer'),
  });
  const correction = updateStep('payments', id, {amount: '0.75'});
  return random.pick([receipt, {inTurn: [receipt, correction]}]);
};

export const GETTING_PAID = [
  [1, receive],
  [2, refund],
  [1, correctRefund],
  [1, writeOff],
  [
    1,
    ({some}) =>
      actionStep('invoices.undoWriteOff', some('invoices', isWrittenOff).id),
  ],
  [1, emailReceipt],
  [
    1,
    ({some, today}) =>
      actionStep('customers.emailStatement', some('customers').id, {
        email: 'accounts@example.test',
        from: addDays(today, -30),
        to: today,
      }),
  ],
];
