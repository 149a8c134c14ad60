// One payment from a customer, spread over their unpaid invoices.
import {isUnpaid} from '../billing/invoicing.js';
import {compareAmounts, subtract, toAmount} from '../money/money.js';

const ageOf = ({issueDate, sentAt, number}) =>
  `${issueDate} ${sentAt} ${number}`;

export const unpaidOldestFirst = invoices =>
  invoices.filter(isUnpaid).sort((a, b) => (ageOf(a) < ageOf(b) ? -1 : 1));

// Each invoice's part, filling them in turn. What they cannot take is left over.
export const spreadOver = (invoices, amount) => {
  let left = toAmount(amount);
  return invoices.map(({balance}) => {
    const part = compareAmounts(balance, left) > 0 ? left : balance;
    left = subtract(left, part);
    return part;
  });
};

// The parts of one payment were saved in one write. `payments` are the customer's.
export const partsOfPayment = (payment, payments) =>
  payments.filter(other =>
    ['createdAt', 'recordedBy', 'date', 'method', 'reference'].every(
      field => other[field] === payment[field],
    ),
  );
