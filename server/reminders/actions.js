// Carries out one item of the plan. Each runs under its business's lock, decides afresh
// from the records, and marks them in the transaction that queues its mail. That is the claim.
import {copiedFieldsOf} from '../../domain/billing/corrections.js';
import {partiesOf} from '../../domain/billing/invoicing.js';
import {netOf} from '../../domain/billing/pricing.js';
import {addDays, dayOf} from '../../domain/calendar/calendar.js';
import {compareAmounts} from '../../domain/money/money.js';
import {localWordsOf} from '../../domain/paper/localWords.js';
import {
  remind,
  unpaidInvoicesOf,
} from '../../domain/records/customers/reminding.js';
import {readStep, runStep} from '../../domain/records/operations.js';
import {derivedId} from '../../domain/records/sharedRules.js';
import {nextOverdueReminder} from '../../domain/reminders/overdue.js';
import {nextTurn} from '../../domain/reminders/plan.js';
import {EVERY_NAMES, turnFrom} from '../../domain/reminders/turns.js';
import {nextVisitReminder} from '../../domain/reminders/visits.js';

const ifDue = ({business, now}, nextOf, records) => {
  const next = nextOf({business, ...records}, now);
  return next?.day === dayOf(now, business.timeZone) && next;
};

function* jobAndCustomer(books, jobId) {
  const job = yield* books.find('jobs', jobId);
  const customer = job && (yield* books.find('customers', job.customerId));
  return {job, customer};
}

function* overdue(books, customerId) {
  const customer = yield* books.find('customers', customerId);
  const invoices = yield* unpaidInvoicesOf(books, customerId);
  if (ifDue(books, nextOverdueReminder, {customer, invoices})) {
    yield* remind(books, customerId, {});
  }
}

function* visit(books, jobId) {
  const {job, customer} = yield* jobAndCustomer(books, jobId);
  const visits = yield* books.where('visits', {jobId});
  const next = ifDue(books, nextVisitReminder, {job, customer, visits});
  if (next) {
    const note = {to: customer.email, at: books.at, about: next.about};
    books.change('jobs', jobId, {reminder: {...note, state: 'queued'}});
    books.effects.push({type: 'remindOfVisit', jobId, ...note});
  }
}

// Only a first turn that bills exactly what was quoted is the quoted work.
function* isTheQuotedWork(books, repeat, job) {
  return (
    !repeat.lastOn &&
    compareAmounts(netOf(repeat), job.quotedAmount) === 0 &&
    (yield* books.where('invoices', {jobId: job.id})).every(
      ({status}) => status === 'void',
    )
  );
}

function* turn(books, repeatingInvoiceId) {
  const repeat = yield* books.find('repeatingInvoices', repeatingInvoiceId);
  const about = repeat && (yield* jobAndCustomer(books, repeat.jobId));
  const next = repeat && ifDue(books, nextTurn, {...about, repeat});
  if (!next) {
    return;
  }
  const day = repeat.nextOn;
  // After a restore it gets the same id, so that what devices send again finds it.
  const id = derivedId(repeatingInvoiceId, `turn ${day}`);
  const step = (op, body) =>
    runStep(books, readStep(books.member, {op, id, body}));
  const words = localWordsOf(partiesOf({business: books.business, ...about}));
  const heading = `${EVERY_NAMES[repeat.every]} invoice of ${words.day(day)}.`;
  const onTopOfQuote = !(yield* isTheQuotedWork(books, repeat, about.job));
  yield* step('invoices.create', {
    ...copiedFieldsOf(repeat),
    notes: `${heading}\n${repeat.notes}`,
  });
  books.change('invoices', id, {
    turn: {repeatingInvoiceId, day, heldBecause: next.heldBecause},
    onTopOfQuote,
  });
  books.change('repeatingInvoices', repeatingInvoiceId, {
    lastOn: day,
    nextOn: turnFrom(repeat, addDays(day, 1)),
  });
  if (!next.isDraft) {
    yield* step('invoices.send', {email: true});
  }
}

export const ACTIONS = {overdue, visit, turn};
