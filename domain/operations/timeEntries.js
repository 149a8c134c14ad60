// Clocking in and out, and correcting time.
import {checkEntryOrder, isLongShift, laborRateAt} from '../labor.js';
import {demand} from '../permissions.js';
import {Refusal} from '../refusals.js';
import {timeEntrySchema} from '../schemas/work.js';
import {followEdit, needJobToRecordOn, needWorker} from './shared.js';

export const finishEntry = (books, {id, startAt, endAt}) => {
  checkEntryOrder({startAt, endAt});
  books.change('timeEntries', id, {
    flagged: !!endAt && isLongShift(startAt, endAt),
  });
};

function* checkOneClock(books, {id, memberId, endAt}) {
  if (endAt) {
    return;
  }
  const member = yield* needWorker(books, memberId, 'memberId');
  const running = yield* books.where('timeEntries', {memberId, endAt: null});
  if (running.some(entry => entry.id !== id)) {
    throw new Refusal(
      'already_clocked_in',
      memberId === books.member.id
        ? 'You are already clocked in. Clock out first.'
        : `${member.name} is already clocked in.`,
    );
  }
}

function* checkWhose(books, memberId) {
  if (memberId !== books.member.id) {
    demand(books.member, 'manageTeam');
    yield* books.need('members', memberId);
  }
}

// Only the office can accept a long shift as it stands.
const checkReview = (books, {reviewed}) =>
  reviewed && demand(books.member, 'manageTeam');

const startWork = (books, entry, job) => {
  if (!entry.endAt && job.status === 'scheduled') {
    books.change('jobs', job.id, {status: 'in_progress'});
  }
};

function* create(books, id, {memberId = books.member.id, ...body}) {
  checkReview(books, body);
  yield* checkWhose(books, memberId);
  const entry = books.add('timeEntries', {
    id,
    memberId,
    note: '',
    ...body,
    laborRate: laborRateAt(books.business, body.startAt),
  });
  finishEntry(books, entry);
  if (entry.jobId) {
    const recordedAt = entry.startAt < books.at ? entry.startAt : books.at;
    const job = yield* needJobToRecordOn(books, entry.jobId, recordedAt);
    startWork(books, entry, job);
  }
  yield* checkOneClock(books, entry);
}

function* update(books, id, body) {
  const before = yield* books.need('timeEntries', id);
  const entry = books.edit('timeEntries', id, body);
  yield* checkWhose(books, entry.memberId);
  if (entry.jobId && entry.jobId !== before.jobId) {
    startWork(books, entry, yield* needJobToRecordOn(books, entry.jobId));
  }
  checkReview(books, body);
  const retimed =
    entry.startAt !== before.startAt || entry.endAt !== before.endAt;
  if (retimed && !body.reviewed) {
    followEdit(books, 'timeEntries', id, {reviewed: false});
  }
  if (entry.startAt !== before.startAt) {
    const laborRate = laborRateAt(books.business, entry.startAt);
    books.change('timeEntries', id, {laborRate});
  }
  finishEntry(books, entry);
  yield* checkOneClock(books, entry);
}

function* remove(books, id) {
  yield* books.need('timeEntries', id);
  books.remove('timeEntries', id);
}

export const timeEntryOperations = {
  create: {ability: 'work', schema: timeEntrySchema, run: create},
  update: {ability: 'work', schema: timeEntrySchema, run: update},
  delete: {ability: 'work', run: remove},
};
