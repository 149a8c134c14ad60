// What a job's deposit invoice starts with.
import {leftToBill} from '~domain/billing/invoicing';
import {totalsOf} from '~domain/billing/pricing';
import {isPositive, subtract, sumField} from '~domain/money/money';
import {
  depositInvoiceFor,
  partBilledOf,
  quotesToBill,
} from '~domain/quotes/invoiceStart';
import {isAccepted} from '~domain/quotes/standing';
import {taxRateFor} from './quoteForm';

// A price that was typed on the job counts as a quote of one taxed line.
const typedQuoteOn = (job, tables) => {
  const bill = {
    number: job.title,
    currency: tables.business.all[0].currency,
    taxRatePct: taxRateFor(job, tables),
    lines: [{qty: '1', unitPrice: job.quotedAmount ?? '0'}],
  };
  return {...bill, ...totalsOf(bill)};
};

// The `quotes` that a deposit is a share of, their `total`, and how much is `left` of that. Null if none is.
export const depositRoomOn = (job, tables) => {
  const all = tables.quotes.by('jobId', job.id);
  const invoices = tables.invoices.by('jobId', job.id);
  const quotes = all.some(isAccepted)
    ? quotesToBill(all, invoices)
    : [typedQuoteOn(job, tables)];
  const total = sumField(quotes, 'total');
  const left = subtract(total, partBilledOf(all, invoices));
  const hasRoom = isPositive(left) && isPositive(leftToBill(job, invoices));
  return hasRoom ? {quotes, total, left} : null;
};

const isDecimal = text => /^\d+(\.\d+)?$/.test(text ?? '');

// `asked` is from the editor's link: the quote that asks for it, or a percentage, or an amount.
export const depositStartOn = (job, tables, asked) => {
  const quote = tables.quotes.get(asked.depositFor);
  if (quote?.jobId === job.id) {
    return isPositive(quote.deposit) && depositInvoiceFor([quote], quote);
  }
  const form = ['depositAmount', 'depositPct'].find(
    name => isDecimal(asked[name]) && isPositive(asked[name]),
  );
  const room = form && depositRoomOn(job, tables);
  return room && depositInvoiceFor(room.quotes, {[form]: asked[form]});
};
