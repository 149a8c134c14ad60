// Booking and changing visits.
import {fieldRefusal} from '../../refusals.js';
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
}

export default {
  create: {run: create, title: titledBySubject},
  update: {run: update},
};
