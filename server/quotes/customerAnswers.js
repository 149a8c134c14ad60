// What a customer may see of a quote, and their own answer to it.
import {dayOf} from '../../domain/calendar/calendar.js';
import {localWordsOf} from '../../domain/paper/localWords.js';
import {stateOf} from '../../domain/quotes/standing.js';
import {pick} from '../../domain/records/pick.js';
import {recordAnswer} from '../../domain/records/quotes/answers.js';
import {ANSWER_INPUTS} from '../../domain/records/quotes/operations.js';
import {Refusal} from '../../domain/refusals.js';
import {recordOf} from '../../domain/schemas/fields.js';
import {isReadOnly} from '../../domain/subscription/subscription.js';
import {businessById, recordById} from '../db/records.js';
import {queueMail} from '../mail/queue.js';
import {ownerOf} from '../paper/letter.js';
import {commit} from '../records/commit.js';
import {linkGone} from './links.js';

export const ANSWER_SCHEMAS = {
  accepted: recordOf({
    name: ANSWER_INPUTS.name.schema.required('Type your name to accept.'),
  }),
  declined: recordOf({reason: ANSWER_INPUTS.reason.schema}),
};

// As stateOf, or `withdrawn` when the job is off, or `paused` while the business is read-only.
const stateForCustomer = ({quote, job, business}, now) => {
  const state = stateOf(quote, dayOf(now, business.timeZone));
  if (state !== 'sent') {
    return state;
  }
  if (job?.status === 'cancelled' || job?.customerId !== quote.customerId) {
    return 'withdrawn';
  }
  return isReadOnly(business, now) ? 'paused' : state;
};

export const storedStateForCustomer = async ({db, clock}, quote) => {
  const {businessId, jobId} = quote;
  const business = await businessById(db, businessId);
  const job = await recordById(db, businessId, 'jobs', jobId);
  return stateForCustomer({quote, job, business}, clock.now());
};

// Why the customer cannot answer a quote in this state.
export const whyClosed = ({frozen, currency, validUntil}, state) => {
  const {name} = frozen.business;
  const {day} = localWordsOf(frozen, currency);
  return {
    accepted: `This quote has been accepted. To change that, contact ${name}.`,
    declined: `This quote has been declined. To change that, contact ${name}.`,
    expired: `This quote was valid until ${day(validUntil)}. Ask ${name} whether it still stands.`,
    replaced: `A newer quote has replaced this one. If you do not have it, ask ${name}.`,
    withdrawn: `This quote is no longer on offer. Ask ${name} for a new one.`,
    paused: `This quote cannot be answered online just now. Please contact ${name}.`,
  }[state];
};

// Not effects of the write, so that an answer is never refused for the business's mail allowance.
const queueNotices = async (tx, {books, owner, quote, recipient}) => {
  const mail = {businessId: quote.businessId, details: {quoteId: quote.id}};
  const tell = (type, to) => queueMail(tx, books.now, {...mail, type, to});
  await tell('quoteAnswered', owner.email);
  if (books.peek('quotes', quote.id).status === 'accepted') {
    await tell('quoteCopy', recipient);
  }
};

// Gives the quote. The same answer again changes nothing.
export const answerAsCustomer = async (server, link, status, given) => {
  const {id, businessId} = link.quote;
  if (link.quote.status === status && !link.quote.replacedAt) {
    return link.quote;
  }
  const owner = await ownerOf(server.db, businessId);
  const write = {member: owner, request: 'customer answer'};
  await commit(server, write, async ({books, tx, run}) => {
    const quote = await run(books.find('quotes', id));
    if (!quote) {
      throw linkGone();
    }
    const job = await run(books.find('jobs', quote.jobId));
    const {business, now} = books;
    const state = stateForCustomer({quote, job, business}, now);
    if (state === status) {
      return;
    }
    if (state !== 'sent') {
      const code = state === 'paused' ? 'read_only' : 'bad_status_move';
      throw new Refusal(code, whyClosed(quote, state));
    }
    await run(recordAnswer(books, quote, status, given));
    await queueNotices(tx, {...link, books, owner});
  });
  server.mailer.wake();
  return recordById(server.db, businessId, 'quotes', id);
};

// What its PDF says, and no more.
export const customerViewOf = (quote, state) => ({
  ...pick(quote, [
    'number',
    'status',
    'issueDate',
    'validUntil',
    'currency',
    'subtotal',
    'discountPct',
    'discount',
    'taxRatePct',
    'tax',
    'total',
    'depositPct',
    'deposit',
    'notes',
    'answeredOn',
  ]),
  state,
  business: pick(quote.frozen.business, ['name', 'phone', 'address']),
  customer: pick(quote.frozen.customer, ['name']),
  job: quote.frozen.job,
  lines: quote.lines.map(line =>
    pick(line, ['description', 'qty', 'unitPrice', 'taxable', 'lineTotal']),
  ),
  answeredBy: quote.answer?.name ?? null,
});
