// Clocking in and out, and correcting time.
import {msBetween} from '../../calendar/calendar.js';
import {Refusal} from '../../refusals.js';
import {
  checkEntryOrder,
  CORRECTING_MS,
  isLongShift,
  laborRateAt,
} from '../../time/labor.js';
import {removeRecord} from '../links.js';
import {demand} from '../permissions.js';
import {changesOnly, needJobToRecordOn, needWorker} from '../sharedRules.js';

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

// Only a status that a clock-in set has a stamp.
const setStatus = (books, job, status, stamp) =>
  books.change('jobs', job.id, {
    status,
    stamps: {...job.stamps, status: stamp},
  });

const startWork = (books, entry, job) => {
  if (!entry.endAt && job.status === 'scheduled') {
    setStatus(books, job, 'in_progress', books.at);
  }
};

// A clock-in that is taken back at once never started its job.
function* takeBackStart(books, {jobId, endAt}) {
  const job = jobId && !endAt && (yield* books.find('jobs', jobId));
  const startedAt = job?.status === 'in_progress' && job.stamps?.status;
  if (
    startedAt &&
    msBetween(startedAt, books.at) < CORRECTING_MS &&
    !(yield* books.where('timeEntries', {jobId})).length
  ) {
    setStatus(books, job, 'scheduled', null);
  }
}

function* create(books, id, {memberId = books.member.id, ...body}) {
  checkReview(books, body);
  yield* checkWhose(books, memberId);
  const entry = books.add('timeEntries', {
    id,
    memberId,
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
  if (entry.jobId !== before.jobId) {
    yield* takeBackStart(books, before);
    if (entry.jobId) {
      startWork(books, entry, yield* needJobToRecordOn(books, entry.jobId));
    }
  }
  checkReview(books, body);
  const retimed =
    entry.startAt !== before.startAt || entry.endAt !== before.endAt;
  if (retimed && !body.reviewed) {
    books.edit('timeEntries', id, {reviewed: false});
  }
  if (entry.startAt !== before.startAt) {
    const laborRate = laborRateAt(books.business, entry.startAt);
    books.change('timeEntries', id, {laborRate});
  }
  finishEntry(books, entry);
  yield* checkOneClock(books, entry);
}

function* remove(books, id) {
  const entry = yield* books.need('timeEntries', id);
  yield* removeRecord(books, 'timeEntries', id);
  yield* takeBackStart(books, entry);
}

const createTitle = ({subject, body}, {forJob}) =>
  body.endAt ? [subject] : ['Clock-in', forJob(body.jobId)];

const editTitle = ({subject, record, body}, {forJob}) =>
  changesOnly(body, 'endAt')
    ? [body.endAt ? 'Clock-out' : 'Undo of the clock-out', forJob(record.jobId)]
    : ['Change to', subject];

export default {
  create: {run: create, title: createTitle},
  update: {run: update, title: editTitle},
  delete: {run: remove},
};
