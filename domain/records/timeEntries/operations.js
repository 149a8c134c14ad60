// Clocking in and out, and correcting time.
import {msBetween} from '../../calendar/calendar.js';
import {Refusal} from '../../refusals.js';
import {
  checkEntryOrder,
  CORRECTING_MS,
  hasOddLength,
  isInFuture,
  laborRateAt,
} from '../../time/labor.js';
import {flag} from '../fieldTypes.js';
import {removeRecord} from '../links.js';
import {demand} from '../permissions.js';
import {
  changesOnly,
  isOnJob,
  needJobToRecordOn,
  needWorker,
} from '../sharedRules.js';

// A device sends this with times that its clock may have got wrong.
const DOUBT = {timesInDoubt: flag({label: false, since: 4})};

// Stopping a clock, or undoing that, does not put a doubtful start right.
const staysInDoubt = (before, entry) =>
  before.flagged &&
  !hasOddLength(before) &&
  entry.startAt === before.startAt &&
  !(before.endAt && entry.endAt);

export const finishEntry = (books, entry, inDoubt) => {
  checkEntryOrder(entry);
  books.change('timeEntries', entry.id, {
    flagged: !!inDoubt || hasOddLength(entry) || isInFuture(entry, books.now),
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

// Only the office can accept a flagged entry as it stands.
const checkReview = (books, {reviewed}) =>
  reviewed && demand(books.member, 'manageTeam');

// Only a status that a clock-in set has a stamp.
const setStatus = (books, job, status, stamp) =>
  books.change('jobs', job.id, {
    status,
    stamps: {...job.stamps, status: stamp},
  });

// The work must have been recorded, or else finished, before its person was taken off the job.
function* startWork(books, {jobId, startAt, endAt}) {
  const recordedAt = startAt > books.at ? startAt : books.at;
  const job = yield* needJobToRecordOn(
    books,
    jobId,
    endAt && endAt < recordedAt ? endAt : recordedAt,
  );
  if (!endAt && job.status === 'scheduled' && isOnJob(books.member, job)) {
    setStatus(books, job, 'in_progress', books.at);
  }
}

// Nor can an earlier entry be made into later work. Only the server knows when they left.
function* checkStillOnJob(books, before, {jobId, startAt, endAt}) {
  if (before.endAt && !endAt) {
    yield* needJobToRecordOn(books, jobId);
  }
  if (startAt > before.startAt && books.onServer) {
    yield* needJobToRecordOn(books, jobId, startAt);
  }
}

// A clock-in that is taken back at once never started its job.
function* takeBackStart(books, {jobId, endAt}) {
  const job = jobId && !endAt && (yield* books.find('jobs', jobId));
  const startedAt = job?.status === 'in_progress' && job.stamps?.status;
  if (
    startedAt &&
    isOnJob(books.member, job) &&
    msBetween(startedAt, books.at) < CORRECTING_MS &&
    !(yield* books.where('timeEntries', {jobId})).length
  ) {
    setStatus(books, job, 'scheduled', null);
  }
}

function* create(
  books,
  id,
  {memberId = books.member.id, timesInDoubt, ...body},
) {
  checkReview(books, body);
  yield* checkWhose(books, memberId);
  const entry = books.add('timeEntries', {
    id,
    memberId,
    ...body,
    laborRate: laborRateAt(books.business, body.startAt),
  });
  finishEntry(books, entry, timesInDoubt);
  if (entry.jobId) {
    yield* startWork(books, entry);
  }
  yield* checkOneClock(books, entry);
}

function* update(books, id, {timesInDoubt, ...body}) {
  const before = yield* books.need('timeEntries', id);
  const entry = books.edit('timeEntries', id, body);
  yield* checkWhose(books, entry.memberId);
  if (entry.jobId !== before.jobId) {
    yield* takeBackStart(books, before);
    if (entry.jobId) {
      yield* startWork(books, entry);
    }
  } else if (entry.jobId) {
    yield* checkStillOnJob(books, before, entry);
  }
  if ('jobId' in body) {
    books.change('timeEntries', id, {deletedJobTitle: null});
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
  if (retimed) {
    finishEntry(books, entry, timesInDoubt || staysInDoubt(before, entry));
  }
  yield* checkOneClock(books, entry);
}

function* remove(books, id) {
  const entry = yield* books.need('timeEntries', id);
  yield* removeRecord(books, 'timeEntries', id);
  yield* takeBackStart(books, entry);
}

const createTitle = ({subject, body}, {forJob}) =>
  body.endAt ? [subject] : ['Clock-in', forJob(body.jobId)];

const editTitle = (
  {subject, record, body: {timesInDoubt, acceptedOverlaps, ...body}},
  {forJob},
) =>
  changesOnly(body, 'endAt')
    ? [body.endAt ? 'Clock-out' : 'Undo of the clock-out', forJob(record.jobId)]
    : ['Change to', subject];

export default {
  create: {run: create, inputs: DOUBT, title: createTitle},
  update: {run: update, inputs: DOUBT, title: editTitle},
  delete: {run: remove},
};
