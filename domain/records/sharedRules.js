// Checks that several kinds of write have in common.
import {v5} from 'uuid';
import {fieldRefusal} from '../refusals.js';
import {notFound} from './books.js';
import {demand, isOffice} from './permissions.js';

// An id that the device and the server both arrive at.
export const derivedId = (parentId, part) => v5(`${parentId}/${part}`, v5.URL);

export function* needWorker(books, memberId, field) {
  const member = yield* books.need('members', memberId);
  if (member.status === 'removed') {
    throw fieldRefusal(field, `${member.name} is no longer on the team.`);
  }
  return member;
}

export const isOnJob = (member, job) =>
  isOffice(member) || job.assigneeIds.includes(member.id);

// What a technician recorded before being taken off a job is still accepted.
export function* needJobToRecordOn(books, jobId, recordedAt = books.at) {
  const job = yield* books.find('jobs', jobId);
  const {member} = books;
  const allowed =
    job &&
    (isOnJob(member, job) || recordedAt <= job.formerAssignees?.[member.id]);
  if (!allowed) {
    throw notFound('jobs', member);
  }
  return job;
}

// For the kinds that the crew records on a job, each with its author.
export function* addToJob(books, kind, id, body) {
  yield* needJobToRecordOn(books, body.jobId);
  return books.add(kind, {...body, id, createdBy: books.member.id});
}

export function* needOnJob(books, kind, id) {
  const record = yield* books.find(kind, id);
  if (!record) {
    throw notFound(kind, books.member);
  }
  yield* needJobToRecordOn(books, record.jobId);
  return record;
}

// Only the office changes what someone else recorded.
export const demandAuthor = ({member}, {createdBy}) => {
  if (createdBy !== member.id) {
    demand(member, 'runJobs');
  }
};

// The delete rule of such a kind, if nothing links to it.
export const removeOwn = kind =>
  function* remove(books, id) {
    demandAuthor(books, yield* needOnJob(books, kind, id));
    books.remove(kind, id);
  };

export const demandWholePin = ({latitude, longitude}) => {
  if ((latitude === null) !== (longitude === null)) {
    throw fieldRefusal(
      latitude === null ? 'latitude' : 'longitude',
      'A pin needs both a latitude and a longitude.',
    );
  }
};

// Sets who is on a job, noting when anyone left it.
export const setAssignees = (books, job, assigneeIds) => {
  const left = job.assigneeIds.filter(id => !assigneeIds.includes(id));
  return books.change('jobs', job.id, {
    assigneeIds,
    formerAssignees: {
      ...job.formerAssignees,
      ...Object.fromEntries(left.map(id => [id, books.now])),
    },
  });
};

export const changesOnly = (body, field) => String(Object.keys(body)) === field;

// For a create whose subject says it all: "Visit for Boiler", not "New visit for Boiler".
export const titledBySubject = ({subject}) => [subject];
