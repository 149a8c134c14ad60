// Adding, editing, moving and deleting jobs.
import {JOB_STATUS_NAMES, mayMoveJob} from '../../jobs/jobStatus.js';
import {compareAmounts, formatMoney, ZERO} from '../../money/money.js';
import {fieldRefusal, Refusal} from '../../refusals.js';
import {integer, money} from '../fieldTypes.js';
import {removeRecord} from '../links.js';
import {
  changesOnly,
  demandWholePin,
  needWorker,
  setAssignees,
} from '../sharedRules.js';
import {placeFromSite} from '../sites/operations.js';
import {CONFIRM_VISITS} from './confirming.js';
import {emailReport} from './report.js';

const moveJob = (books, job, status) => {
  if (!mayMoveJob(job.status, status)) {
    const [from, to] = [job.status, status].map(name =>
      JOB_STATUS_NAMES[name].toLowerCase(),
    );
    throw new Refusal(
      'bad_status_move',
      `This job cannot go from ${from} to ${to}.`,
    );
  }
  if (status !== job.status) {
    const completedAt = status === 'completed' ? books.at : null;
    books.change('jobs', job.id, {status, completedAt});
  }
};

function* checkNewAssignees(books, assigneeIds, current = []) {
  for (const id of assigneeIds.filter(each => !current.includes(each))) {
    yield* needWorker(books, id, 'assigneeIds');
  }
}

function* create(books, id, {status = 'lead', assigneeIds = [], ...body}) {
  const customer = yield* books.need('customers', body.customerId);
  yield* checkNewAssignees(books, assigneeIds);
  const job = books.add('jobs', {
    id,
    address: customer.address ?? '',
    ...(body.siteId && (yield* placeFromSite(books, body, body))),
    ...body,
    assigneeIds: [...new Set(assigneeIds)],
  });
  demandWholePin(job);
  moveJob(books, job, status);
  // Someone who calls again belongs back on the list.
  if (customer.archived && !books.isOvertaken(customer, 'archived')) {
    books.edit('customers', customer.id, {archived: false});
  }
}

// Anyone with a visit still to come stays on the job.
function* reassign(books, job, chosen) {
  yield* checkNewAssignees(books, chosen, job.assigneeIds);
  const visits = yield* books.where('visits', {jobId: job.id});
  const booked = visits
    .filter(visit => visit.endAt > books.now)
    .map(visit => visit.assigneeId);
  setAssignees(books, job, [...new Set([...chosen, ...booked])]);
}

// A sent invoice or quote stays with the customer that it was sent to.
function* handToCustomer(books, jobId, customerId) {
  yield* books.need('customers', customerId);
  for (const document of yield* books.where('documents', {jobId})) {
    books.change('documents', document.id, {customerId});
  }
  for (const kind of ['invoices', 'quotes']) {
    for (const draft of yield* books.where(kind, {jobId, status: 'draft'})) {
      books.change(kind, draft.id, {customerId});
    }
  }
}

// "Nothing more to invoice" holds for the quote that it was said of, whichever arrives first.
const unmarkIfQuotedHigher = (books, before, job, waivedQuote) => {
  const isAbove = seen =>
    compareAmounts(job.quotedAmount ?? ZERO, seen ?? ZERO) > 0;
  if (waivedQuote && isAbove(waivedQuote)) {
    const quote = formatMoney(job.quotedAmount, books.business.currency);
    throw fieldRefusal(
      'waivedQuote',
      `The quote was raised to ${quote} meanwhile, so this job is still to be invoiced.`,
    );
  }
  if (before.noInvoiceNeeded && isAbove(before.quotedAmount)) {
    books.change('jobs', job.id, {noInvoiceNeeded: false});
  }
};

// A site stays with its customer, so a job that changes hands leaves it.
function* followSite(books, before, job, edits) {
  if (job.siteId && job.siteId !== before.siteId) {
    books.change('jobs', job.id, yield* placeFromSite(books, job, edits));
  } else if (job.siteId && job.customerId !== before.customerId) {
    books.change('jobs', job.id, {siteId: null});
  }
}

function* update(books, id, {status, waivedQuote, ...edits}) {
  const before = yield* books.need('jobs', id);
  const job = books.edit('jobs', id, edits);
  demandWholePin(job);
  unmarkIfQuotedHigher(books, before, job, waivedQuote);
  if (job.customerId !== before.customerId) {
    yield* handToCustomer(books, id, job.customerId);
  }
  yield* followSite(books, before, job, edits);
  if (edits.assigneeIds) {
    yield* reassign(books, before, edits.assigneeIds);
  }
  if (status) {
    moveJob(books, job, status);
  }
}

// Why a job with these invoices cannot be deleted, if it cannot.
export const whyJobStays = invoices => {
  const blocker = invoices.find(invoice => invoice.status !== 'void');
  return (
    blocker &&
    (blocker.status === 'draft'
      ? "Delete this job's draft invoice first."
      : "Void this job's invoices first.")
  );
};

function* remove(books, id, body) {
  yield* books.need('jobs', id);
  const obstacle = whyJobStays(yield* books.where('invoices', {jobId: id}));
  if (obstacle) {
    throw new Refusal('delete_blocked', obstacle);
  }
  const accepted = yield* books.where('quotes', {
    jobId: id,
    status: 'accepted',
  });
  if (accepted.length > (body.expectedAccepted ?? Infinity)) {
    throw new Refusal(
      'delete_blocked',
      'A quote for this job was accepted meanwhile, so nothing was deleted.',
    );
  }
  yield* removeRecord(books, 'jobs', id, body);
}

const editTitle = ({subject, body}) =>
  changesOnly(body, 'status')
    ? ['Mark', subject, 'as', JOB_STATUS_NAMES[body.status].toLowerCase()]
    : ['Change to', subject];

export default {
  create: {run: create},
  update: {
    inputs: {waivedQuote: money({label: false, since: 7})},
    run: update,
    title: editTitle,
  },
  delete: {
    // How many of its quotes the user saw as accepted.
    inputs: {
      expectedAccepted: integer({
        label: false,
        max: Number.MAX_SAFE_INTEGER,
        since: 17,
      }),
    },
    run: remove,
  },
  confirm: CONFIRM_VISITS,
  emailReport,
};
