// Drafting, sending and voiding invoices.
import {draftDateFault} from '../../billing/dates.js';
import {partiesOf, standingOf} from '../../billing/invoicing.js';
import {termsDaysOf} from '../../billing/pricing.js';
import {addDays, dayOf} from '../../calendar/calendar.js';
import {queueLetter, recipientOf} from '../../paper/mailInputs.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {idsToReport} from '../jobs/report.js';
import {removeRecord} from '../links.js';
import {demandAsSeen} from './asSeen.js';
import {
  claimWork,
  freeWork,
  keepingTaxMarks,
  keepingWork,
  knowsNoTaxMarks,
} from './billedWork.js';
import {
  deductEarlier,
  demandDeductible,
  demandNotTakenOff,
  refreshDeductions,
} from './deducting.js';
import {takeNumber} from './numbering.js';
import {
  demandNoneSentInstead,
  demandOnlyReplacement,
  numberReplacedBy,
} from './replacing.js';
import {reprice} from './repricing.js';
import {followVoid} from './returnedDeposit.js';
import {SEND_INPUTS} from './sendInputs.js';
import {logOnInvoice, recalculate} from './standing.js';
import {WRITE_OFF_OPERATIONS} from './writeOffs.js';

const PRICED = {kind: 'invoices', parentKey: 'invoiceId'};

// A due date that nobody chose follows the issue date by the payment terms.
const datesOf = (books, draft, customer) => {
  const {timeZone} = books.business;
  const issueDate = draft.issueDate ?? dayOf(books.at, timeZone);
  const dueDate = draft.dueDateChosen
    ? draft.dueDate
    : addDays(issueDate, termsDaysOf(books.business, customer));
  return {issueDate, dueDate};
};

const demandDatesInOrder = (books, draft) => {
  const fault = draftDateFault(draft, dayOf(books.at, books.business.timeZone));
  if (fault) {
    throw fieldRefusal('dueDate', fault);
  }
};

function* completeDraft(books, id, edits) {
  if ('dueDate' in edits) {
    books.change('invoices', id, {dueDateChosen: !!edits.dueDate});
  }
  const priced = yield* reprice(books, PRICED, id, edits);
  const draft = yield* deductEarlier(books, priced, edits);
  const customer = yield* books.find('customers', draft.customerId);
  if (draft.issueDate) {
    demandDatesInOrder(books, draft);
  }
  if (edits.correctsInvoiceId) {
    yield* demandOnlyReplacement(books, draft);
    const corrected = yield* books.find('invoices', edits.correctsInvoiceId);
    books.change('invoices', id, {onTopOfQuote: !!corrected?.onTopOfQuote});
  }
  books.change('invoices', id, {
    balance: draft.total,
    dueDate: datesOf(books, draft, customer).dueDate,
  });
}

function* create(books, id, body) {
  books.add('invoices', {id, ...body});
  yield* completeDraft(books, id, body);
  yield* claimWork(books, books.peek('invoices', id));
}

function* needDraft(books, id) {
  const invoice = yield* books.need('invoices', id);
  if (invoice.status !== 'draft') {
    throw new Refusal('invoice_locked');
  }
  return invoice;
}

function* update(books, id, {keepsTaxMarks, ...edits}) {
  const {lines} = yield* needDraft(books, id);
  if (keepsTaxMarks && edits.lines) {
    edits.lines = keepingTaxMarks(lines, edits.lines);
  }
  books.edit('invoices', id, {
    ...edits,
    ...(edits.lines && {lines: keepingWork(lines, edits.lines)}),
  });
  yield* completeDraft(books, id, edits);
  if (edits.lines) {
    yield* claimWork(books, books.peek('invoices', id), lines);
  }
}

function* remove(books, id) {
  yield* needDraft(books, id);
  yield* removeRecord(books, 'invoices', id);
}

function* issue(books, draft, customer, {formerNumber, isDeposit}) {
  yield* demandNoneSentInstead(books, draft);
  yield* demandDeductible(books, draft);
  demandDatesInOrder(books, draft);
  const job = yield* books.need('jobs', draft.jobId);
  const replaces = yield* numberReplacedBy(books, draft);
  books.change('invoices', draft.id, {
    ...datesOf(books, draft, customer),
    ...standingOf(draft, []),
    number: yield* takeNumber(books, formerNumber),
    sentAt: books.at,
    isDeposit: !!isDeposit,
    frozen: {
      ...partiesOf({business: books.business, customer, job}),
      ...(replaces && {replaces}),
    },
  });
  yield* refreshDeductions(books, draft);
}

// Sending a sent invoice takes no number, and only emails it again if asked.
function* send(books, id, inputs) {
  const {email, message, report, formerNumber} = inputs;
  const invoice = yield* books.need('invoices', id);
  if (invoice.status === 'void') {
    throw new Refusal('invoice_locked', 'A void invoice cannot be sent.');
  }
  const customer = yield* books.need('customers', invoice.customerId);
  yield* demandAsSeen(books, invoice, customer, inputs);
  if (invoice.status === 'draft') {
    yield* issue(books, invoice, customer, inputs);
  }
  if (email) {
    const to = recipientOf(email, customer);
    const include =
      report &&
      invoice.jobId &&
      (yield* idsToReport(books, {id: invoice.jobId}, report, 'report'));
    // Before a restore, the server most likely sent this very email.
    const isRepeat =
      formerNumber && formerNumber === books.peek('invoices', id).number;
    queueLetter(
      books,
      ['invoices', id, 'delivery'],
      {type: 'emailInvoice', invoiceId: id, to, include},
      {message, wasEmailed: isRepeat},
    );
  }
}

function* makeVoid(books, id) {
  const invoice = yield* books.need('invoices', id);
  if (invoice.status === 'draft') {
    throw new Refusal(
      'bad_status_move',
      'A draft has not been sent. Delete it instead.',
    );
  }
  if (invoice.status === 'void') {
    return;
  }
  yield* demandNotTakenOff(books, invoice);
  books.change('invoices', id, standingOf({status: 'void'}, []));
  yield* refreshDeductions(books, invoice);
  yield* followVoid(books, invoice);
  yield* freeWork(books, id);
  logOnInvoice(books, id, {event: 'voided', amount: invoice.total});
  yield* recalculate(books, id);
}

export default {
  create: {run: create},
  update: {
    run: update,
    impliedBy: request => ({keepsTaxMarks: knowsNoTaxMarks(request)}),
  },
  delete: {run: remove},
  send: {inputs: SEND_INPUTS, run: send},
  void: {run: makeVoid},
  ...WRITE_OFF_OPERATIONS,
};
