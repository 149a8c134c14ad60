// Keeps a sent invoice's balance and history in step with the money on it.
import {leftOfPayment, standingOf} from '../../billing/invoicing.js';
import {isPayable, isPositive} from '../../money/money.js';
import {fieldRefusal} from '../../refusals.js';

const loggingIn = field => (books, invoiceId, entry) => {
  const {member, at} = books;
  books.change('invoices', invoiceId, {
    [field]: [
      ...books.peek('invoices', invoiceId)[field],
      {...entry, memberId: member.id, memberName: member.name, at},
    ],
  });
};

export const logOnInvoice = loggingIn('log');

// Apart from `log`, where an event that it does not know would stop the first release's app.
export const logAdjustment = loggingIn('adjustmentLog');

// Money on a void invoice is flagged until it is moved or refunded. Gives the invoice.
export function* recalculate(books, invoiceId) {
  const invoice = yield* books.need('invoices', invoiceId);
  const payments = yield* books.where('payments', {invoiceId});
  for (const payment of payments) {
    books.change('payments', payment.id, {
      flagged: invoice.status === 'void' && isPositive(leftOfPayment(payment)),
    });
  }
  return books.change('invoices', invoiceId, standingOf(invoice, payments));
}

// An invoice from before whole units may have a fraction among its `sums`, which must stay payable.
export const demandPayable = (amount, currency, sums) => {
  if (
    !isPayable(amount, currency) &&
    sums.every(sum => isPayable(sum, currency))
  ) {
    throw fieldRefusal(
      'amount',
      `${currency} has no cents. Enter a whole amount.`,
    );
  }
};
