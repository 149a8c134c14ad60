// Booking, changing and deleting visits.
import {fieldRefusal} from '../../refusals.js';
import {visitSchema} from '../../schemas/work.js';
import {needWorker, setAssignees} from '../sharedRules.js';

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
  yield* book(books, books.add('visits', {id, notes: '', ...body}));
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

function* remove(books, id) {
  yield* books.need('visits', id);
  books.remove('visits', id);
}

export const visitOperations = {
  create: {ability: 'runJobs', schema: visitSchema, run: create},
  update: {ability: 'runJobs', schema: visitSchema, run: update},
  delete: {ability: 'runJobs', run: remove},
};
