// An unpaid invoice from before the business moved in. It is a sent invoice with no job,
// whose one untaxed line is the balance brought over, so every rule for money owed fits it.
import {partiesOf, standingOf} from '../billing/invoicing.js';
import {totalsOf} from '../billing/pricing.js';
import {startOfDay} from '../calendar/calendar.js';
import {compareAmounts, subtract} from '../money/money.js';
import {localWordsOf} from '../paper/localWords.js';
import {derivedId} from '../records/sharedRules.js';

// It was a sale in the books that it came from, so it is none in ours.
export const isImported = invoice => !!invoice.frozen?.imported;

const descriptionOf = ({number, total, balance}, {money}) =>
  total && compareAmounts(total, balance) > 0
    ? `Balance of invoice ${number}: ${money(total)}, less ${money(subtract(total, balance))} paid before`
    : `Balance of invoice ${number}`;

// `old` is `{id, number, issueDate, dueDate, balance}`, and may have a `total`, `title` and `notes`.
export const oldInvoiceOf = (old, {business, customer}) => {
  const {id, number, issueDate, dueDate, balance, notes = ''} = old;
  const {currency, timeZone} = business;
  // Every release reads a sent invoice's job from here.
  const job = {title: old.title || 'Earlier work', address: null};
  const parties = partiesOf({business, customer, job});
  const line = {
    id: derivedId(id, 0),
    invoiceId: id,
    description: descriptionOf(old, localWordsOf(parties, currency)),
    qty: '1',
    unitPrice: balance,
    taxable: false,
  };
  const totals = totalsOf({lines: [line], taxRatePct: '0', currency});
  return {
    id,
    jobId: null,
    customerId: customer.id,
    number,
    issueDate,
    dueDate,
    dueDateChosen: true,
    notes,
    currency,
    taxRatePct: '0',
    ...totals,
    ...standingOf(totals, []),
    sentAt: startOfDay(issueDate, timeZone),
    frozen: {...parties, imported: true},
  };
};
