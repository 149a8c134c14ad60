// Checks that several kinds of write have in common.
import {v5} from 'uuid';
import {fieldRefusal} from '../refusals.js';
import {notFound} from './books.js';
import {isOffice} from './permissions.js';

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
