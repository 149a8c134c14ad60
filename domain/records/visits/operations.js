// Booking and changing visits.
import {fieldRefusal} from '../../refusals.js';
import {meets} from '../books.js';
import {needWorker, setAssignees, titledBySubject} from '../sharedRules.js';

function* book(books, visit) {
  if (visit.endAt <= visit.startAt) {
    throw fieldRefusal('endAt', 'A visit must end after it starts.');
  }
  const job = yield* books.need('jobs', visit.jobId);
  if (!job.assigneeIds.includes(visit.assigneeId)) {
    setAssignees(books, job, [...job.assigneeIds, visit.assigneeId]);
  }
  if (job.status === 'lead') {
    books.change('jobs', job.id, {status: 'scheduled'});
  }
}

function* create(books, id, body) {
  yield* needWorker(books, body.assigneeId, 'assigneeId');
  yield* book(books, books.add('visits', {id, ...body}));
}

// Asks what the write has already read first, so that handing over a long series costs two queries.
function* hasVisit(books, criteria) {
  const isMatch = record =>
    record?.assigneeId &&
    meets(books.peek('visits', record.id) ?? {}, criteria);
  return (
    [...books.stored.values()].some(isMatch) ||
    (yield* books.where('visits', criteria)).length > 0
  );
}

// Someone who hands over their only work on a job leaves it.
function* release(books, {jobId, assigneeId}) {
  const stays =
    (yield* hasVisit(books, {jobId, assigneeId})) ||
    (yield* books.where('timeEntries', {jobId, memberId: assigneeId})).length;
  const job = yield* books.find('jobs', jobId);
  if (!stays && job.assigneeIds.includes(assigneeId)) {
    const rest = job.assigneeIds.filter(id => id !== assigneeId);
    setAssignees(books, job, rest);
  }
}

function* update(books, id, body) {
  const before = yield* books.need('visits', id);
  const visit = books.edit('visits', id, body);
  if (visit.assigneeId !== before.assigneeId) {
    yield* needWorker(books, visit.assigneeId, 'assigneeId');
  }
  const placing = ['jobId', 'assigneeId', 'startAt', 'endAt'];
  if (placing.some(field => visit[field] !== before[field])) {
    yield* book(books, visit);
  }
  if (visit.assigneeId !== before.assigneeId) {
    yield* release(books, before);
  }
}

export default {
  create: {run: create, title: titledBySubject},
  update: {run: update},
};
