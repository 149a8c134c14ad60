// Plans an import of unpaid invoices, and of any customers that they need.
import {termsDaysOf} from '../billing/pricing.js';
import {addDays, formatDay} from '../calendar/calendar.js';
import {LIMITS} from '../limits.js';
import {isCurrency} from '../money/currencies.js';
import {
  compareAmounts,
  formatMoney,
  isPositive,
  payable,
  subtract,
  ZERO,
} from '../money/money.js';
import {
  amountReader,
  dateReader,
  oneLine,
  plainDigits,
  yesOrNoIn,
} from './cells.js';
import {contactIn} from './contactCells.js';
import {Directory, nameKeyOf} from './directory.js';
import {fillEmptyDetails} from './emptyDetails.js';
import {oldInvoiceOf} from './oldInvoices.js';
import {Leftovers, outcomesOf, quoted, SHIFTED, skipped} from './plan.js';

const AMOUNTS = ['total', 'paid', 'balance'];
const NOT_OWED =
  /^(?:(?:fully )?paid(?: in full)?|closed|deposited|void(?:ed)?|draft|cancell?ed|deleted|bad.debt|written.off)$/i;
const NOT_AN_INVOICE =
  /payment|credit|estimate|quote|journal|refund|deposit$|receipt/i;

// Why a row is no unpaid invoice of this business, before its amounts are read.
const faultOf = (row, {currency}) => {
  const [status, type, code] = ['status', 'type', 'currency'].map(
    field => row.one(field)?.text ?? '',
  );
  const other = code.toUpperCase();
  return (
    (row.isShifted && SHIFTED) ||
    (NOT_AN_INVOICE.test(type) && `It is ${quoted(type)}, not an invoice.`) ||
    (NOT_OWED.test(status) && `Its status is ${quoted(status)}.`) ||
    (isCurrency(other) &&
      other !== currency &&
      `It is in ${other}, and your books are in ${currency}.`) ||
    (!row.one('number') && 'It has no invoice number.') ||
    (row.one('number').text.length > LIMITS.name &&
      'Its number is too long.') ||
    (!row.one('name') && 'It names no customer.')
  );
};

const LIKE_DATE =
  /^\d+([-/.])\w+\1\d+|^[a-z]{3,9}\.? \d\d?,? \d{4}$|^\d\d? [a-z]{3,9} \d{2,4}$/i;

// A Paid column may hold a yes, a no or a day in place of an amount. Null for an amount.
const isMarkedPaid = ({text}) =>
  /\d/.test(text)
    ? LIKE_DATE.test(text) || null
    : NOT_OWED.test(text) ||
      (/^(?:un|not )paid$/i.test(text) ? false : yesOrNoIn(text));

// Gives `{total, balance}`, or a `fault`.
const owedOn = (row, amountOf, {hasBalances, currency}) => {
  const marked =
    !hasBalances && row.one('paid') ? isMarkedPaid(row.one('paid')) : null;
  if (marked) {
    return {fault: 'It is marked as paid.'};
  }
  const [total, paid, stated] = AMOUNTS.map(field => {
    const amount = row.one(field) && amountOf(row.one(field));
    return amount && payable(amount, currency);
  });
  const needed = hasBalances
    ? ['balance']
    : ['total', ...(marked === null ? ['paid'] : [])];
  const unread = needed.map(row.one).find(value => value && !amountOf(value));
  if (unread) {
    return {fault: `${quoted(unread.text)} is not an amount.`};
  }
  const balance = hasBalances ? stated : total && subtract(total, paid ?? ZERO);
  const fault =
    (!balance && 'It has no balance.') ||
    (balance === ZERO && 'It is paid in full.') ||
    (!isPositive(balance) && 'It is a credit, so nothing is owed.') ||
    (compareAmounts(balance, LIMITS.amount) > 0 &&
      `Its balance is more than ${LIMITS.amount}.`);
  return {total, balance, fault};
};

const datesOn = (row, dayOf, {today, termsDays}, leftovers) => {
  const [issued, due] = ['issueDate', 'dueDate'].map(field =>
    leftovers.read(row.one(field), dayOf, 'is not a date'),
  );
  const issueDate = issued ?? (due && due < today ? due : today);
  if (!issued) {
    leftovers.warnings.push(
      `It is dated ${formatDay(issueDate)}, for want of its own date.`,
    );
  }
  return {issueDate, dueDate: due ?? addDays(issueDate, termsDays)};
};

export const planInvoices = ({columns, rows}, known) => {
  const {plan, business, invoices, answers, today} = known;
  const {currency, country} = business;
  const amountOf = amountReader(rows, AMOUNTS, {places: 2});
  const dayOf = dateReader(rows, ['issueDate', 'dueDate'], answers);
  const hasBalances = columns.some(({field}) => field === 'balance');
  const directory = new Directory(known);
  const numbered = new Map(
    invoices.map(each => [each.number.toLowerCase(), each]),
  );

  // An invoice goes by its name first: a bookkeeper's address may serve several customers.
  const customersFor = person => {
    const namesakes = directory.named(person.name);
    const found = directory.find(person);
    const isSure = found && (found.by !== 'name' || person.address);
    if (isSure && (!namesakes.length || namesakes.includes(found.customer))) {
      return [found.customer];
    }
    const active = namesakes.filter(({archived}) => !archived);
    return active.length ? active : namesakes;
  };

  const repeatOf = (earlier, label, person, customers) => {
    if (earlier.row) {
      return skipped(label, `Row ${earlier.row} has the same number.`);
    }
    const isSame =
      earlier.imported &&
      (customers.some(({id}) => id === earlier.customerId) ||
        nameKeyOf(earlier.billedTo) === nameKeyOf(person.name));
    return isSame
      ? {outcome: 'matched', name: label, reason: 'Already imported.'}
      : skipped(
          label,
          `Your invoice to ${earlier.billedTo} has this number. Give this one another in the file.`,
        );
  };

  return outcomesOf(rows, row => {
    const number = plainDigits(
      oneLine(row.one('number')?.text ?? '').replace(/^#\s*(?=.)/, ''),
    );
    const named = oneLine(row.one('name')?.text ?? '');
    const label = [number, named].filter(Boolean).join(' · ');
    const {fault, ...owed} = faultOf(row, business)
      ? {fault: faultOf(row, business)}
      : owedOn(row, amountOf, {hasBalances, currency});
    if (fault) {
      return skipped(label, fault);
    }
    const aboutCustomer = new Leftovers("customer's notes");
    const person = {
      name: aboutCustomer.fit({column: 'Name', text: named}),
      ...contactIn(row, country, aboutCustomer),
    };
    const customers = customersFor(person);
    const earlier = numbered.get(number.toLowerCase());
    if (earlier) {
      return repeatOf(earlier, label, person, customers);
    }
    if (customers.length > 1) {
      return skipped(
        label,
        `Several customers are called ${person.name}. Add a column with this one's email or phone.`,
      );
    }
    let [customer] = customers;
    const leftovers = new Leftovers();
    const termsDays = termsDaysOf(business, customer);
    const dates = datesOn(row, dayOf, {today, termsDays}, leftovers);
    const title = leftovers.fit(row.one('title'));
    const notes = [
      ...row.all('notes').map(({text}) => text),
      ...leftovers.lines,
    ].join('\n');
    const customerNotes = aboutCustomer.lines.join('\n');
    if (Math.max(notes.length, customerNotes.length) > LIMITS.longText) {
      return skipped(
        label,
        `Its notes come to more than ${LIMITS.longText} characters.`,
      );
    }
    const whose = customer
      ? customer.name !== person.name && `Billed to ${customer.name}.`
      : 'Adds the customer too.';
    const filled =
      customer && fillEmptyDetails({plan, directory}, customer, person);
    if (!customer) {
      customer = plan.add('customers', {...person, notes: customerNotes});
      directory.enter(customer);
      leftovers.warnings.push(...aboutCustomer.warnings);
    }
    const old = {id: plan.newId(), number, title, notes, ...dates, ...owed};
    plan.add('invoices', oldInvoiceOf(old, {business, customer}));
    numbered.set(number.toLowerCase(), {row: row.number});
    const owing = `${formatMoney(owed.balance, currency)} owed, due ${formatDay(dates.dueDate)}.`;
    return {
      outcome: 'added',
      name: label,
      reason: [owing, whose, filled].filter(Boolean).join(' '),
      warnings: leftovers.warnings,
    };
  });
};
