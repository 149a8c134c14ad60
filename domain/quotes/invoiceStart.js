// What an invoice starts with when its job has accepted quotes.
import {billsOnlyWork, extraWorkOf} from '../billing/extraWork.js';
import {deductionFor, wholeOf} from '../billing/invoicedBefore.js';
import {
  billsTheQuote,
  isBilled,
  quoteBilledOf,
  takerOf,
} from '../billing/invoicing.js';
import {isTaxable, netOf, taxedOf, totalsOf} from '../billing/pricing.js';
import {LIMITS} from '../limits.js';
import {
  compareAmounts,
  isPositive,
  subtract,
  sumAmounts,
  sumField,
} from '../money/money.js';
import {depositPartsOf, partsOf} from './deposits.js';
import {agreedOf, isAccepted, oldestFirst} from './standing.js';

const nameOf = ({number}) => number ?? 'the quote';

// One that was cut down and sent as a deposit is a part bill, though it began as the whole.
const billsInFull = (invoice, quotes) => {
  const listed = quotes.filter(({id}) => invoice.quoteIds.includes(id));
  const covered = subtract(
    netOf(wholeOf(invoice)),
    netOf(extraWorkOf(invoice)),
  );
  const isShort = compareAmounts(covered, agreedOf(listed)) < 0;
  return (
    isBilled(invoice) && listed.length > 0 && !(invoice.isDeposit && isShort)
  );
};

// The accepted quotes that no invoice bills in full. An invoice has one tax rate, so a
// quote at another waits for the next. Here and below, both lists are the job's.
export const quotesToBill = (quotes, invoices) => {
  const billed = invoices
    .filter(invoice => billsInFull(invoice, quotes))
    .flatMap(({quoteIds}) => quoteIds);
  const left = oldestFirst(quotes).filter(
    quote => isAccepted(quote) && !billed.includes(quote.id),
  );
  return left.filter(({taxRatePct}) => taxRatePct === left[0].taxRatePct);
};

// The sent invoices that are neither a final one nor taken off by one.
export const openToDeduct = (quotes, invoices) => {
  const finals = invoices.filter(invoice => billsInFull(invoice, quotes));
  return invoices.filter(
    invoice =>
      billsTheQuote(invoice) &&
      !finals.includes(invoice) &&
      !takerOf(invoice, finals),
  );
};

// Such as the call-out that led to the quote.
const cameBeforeAnyPrice = ({isDeposit, sentAt}, quotes) => {
  const offered = quotes.filter(quote => quote.sentAt);
  return (
    !isDeposit &&
    offered.length > 0 &&
    offered.every(quote => sentAt < quote.sentAt)
  );
};

// One for nothing but hours, expenses or parts is on top of the quote.
export const partBillsAmong = (quotes, invoices) =>
  openToDeduct(quotes, invoices).filter(
    invoice => !billsOnlyWork(invoice) && !cameBeforeAnyPrice(invoice, quotes),
  );

// With tax.
export const partBilledOf = (quotes, invoices) =>
  sumField(partBillsAmong(quotes, invoices).map(deductionFor), 'total');

// An accepted quote whose deposit has not been invoiced, if there is one.
export const quoteOwedDeposit = (quotes, invoices) => {
  const asking = quotesToBill(quotes, invoices).filter(({deposit}) =>
    isPositive(deposit),
  );
  const invoiced = partBilledOf(quotes, invoices);
  const isAnswered = ({answer}) =>
    invoices.some(
      ({status, createdAt, onTopOfQuote}) =>
        status !== 'void' && !onTopOfQuote && createdAt >= answer.at,
    );
  return compareAmounts(invoiced, sumField(asking, 'deposit')) < 0
    ? asking.find(quote => !isAnswered(quote))
    : undefined;
};

const linesOfParts = ({taxed, untaxed}, describe) =>
  [
    {description: describe(true), qty: '1', unitPrice: taxed},
    {
      description: describe(false),
      qty: '1',
      unitPrice: untaxed,
      taxable: false,
    },
  ].filter(({unitPrice}) => isPositive(unitPrice));

export const copiedLinesOf = ({lines}) =>
  lines.map(({description, qty, unitPrice, taxable}) => ({
    description,
    qty,
    unitPrice,
    ...(!taxable && {taxable}),
  }));

export const summaryLinesOf = quote =>
  linesOfParts(partsOf(quote), taxable =>
    [
      `As in ${nameOf(quote)}${isPositive(quote.discount) ? ', after its discount' : ''}:`,
      ...quote.lines
        .filter(line => isTaxable(line) === taxable)
        .map(({description}) => description.split('\n')[0]),
    ]
      .join('\n')
      .slice(0, LIMITS.lineDescription),
  );

// A quote's lines, for an invoice that does not take its discount.
const linesToAddFor = quote =>
  isPositive(quote.discount) ? summaryLinesOf(quote) : copiedLinesOf(quote);

const wholePartsOf = quotes => {
  const parts = quotes.map(partsOf);
  return {taxed: sumField(parts, 'taxed'), untaxed: sumField(parts, 'untaxed')};
};

// An invoice spreads its one discount over every line. Where that would move the tax that was
// agreed, the discounted quotes come as sums. All do where there are too many lines.
const workIn = quotes => {
  const [{currency}] = quotes;
  const discount = sumAmounts(quotes.map(quote => quote.discount));
  const work = {
    lines: quotes.flatMap(copiedLinesOf),
    ...(isPositive(discount) && {discountAmount: discount}),
  };
  if (work.lines.length > LIMITS.invoiceLines) {
    return {lines: quotes.flatMap(summaryLinesOf)};
  }
  const priced = {...totalsOf({...work, currency, taxRatePct: '0'}), currency};
  return taxedOf(priced) === wholePartsOf(quotes).taxed
    ? work
    : {lines: quotes.flatMap(linesToAddFor)};
};

// The fields of an invoice for the whole work, or null.
// Earlier invoices that come to more than the quotes were for other work.
export const invoiceFromQuotes = (quotes, invoices) => {
  const billed = quotesToBill(quotes, invoices);
  if (!billed.length) {
    return null;
  }
  const earlier = partBillsAmong(quotes, invoices);
  const areParts =
    compareAmounts(quoteBilledOf(earlier), agreedOf(billed)) <= 0;
  return {
    ...workIn(billed),
    taxRatePct: billed[0].taxRatePct,
    quoteIds: billed.map(({id}) => id),
    deductedIds: areParts ? earlier.map(({id}) => id) : [],
  };
};

const gistOf = ({lines, discount}) =>
  JSON.stringify([
    discount,
    lines.map(line => [line.description, line.lineTotal, line.taxable]),
  ]);

// The lines and discount of a priced draft that bills `listed`, once it bills `quote` too.
// Lines that were worked on are kept, and their discount never reaches the new ones' price.
export const withQuoteAdded = (draft, listed, quote) => {
  const {discount, currency, taxRatePct} = draft;
  const isAsQuoted =
    listed.length > 0 &&
    gistOf(draft) ===
      gistOf(totalsOf({...workIn(listed), currency, taxRatePct}));
  return isAsQuoted
    ? workIn([...listed, quote])
    : {
        lines: [...draft.lines, ...linesToAddFor(quote)],
        ...(isPositive(discount) && {discountAmount: discount}),
      };
};

// The quotes that a draft bills, and that have since been declined.
export const withdrawnQuotesOn = ({quoteIds}, quotes) =>
  quotes.filter(quote => quoteIds.includes(quote.id) && !isAccepted(quote));

// The fields of an invoice for a share of these quotes: a `depositPct`, or a `depositAmount` with tax.
export const depositInvoiceFor = (quotes, share) => {
  const [{taxRatePct, currency}] = quotes;
  const whole = wholePartsOf(quotes);
  const parts = depositPartsOf(whole, {taxRatePct, currency}, share);
  const size = share.depositAmount ? 'on' : `of ${share.depositPct}% on`;
  const words = `Deposit ${size} ${quotes.map(nameOf).join(' and ')}`;
  const rest = isPositive(whole.untaxed) ? 'untaxed part' : 'rounding';
  return {
    taxRatePct,
    lines: linesOfParts(parts, taxable =>
      taxable || !isPositive(parts.taxed) ? words : `${words} (${rest})`,
    ),
  };
};
