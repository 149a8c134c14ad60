// What the log keeps of a write, so that the feed can tell each device its part.
import {isDormant, recentSince} from '../../domain/records/workingSet.js';

// The fields that decide whether a technician sees a record.
const SIGHT_FIELDS = {
  visits: ['jobId', 'assigneeId'],
  timeEntries: ['memberId'],
  documents: ['jobId', 'kind', 'officeOnly', 'createdBy'],
  expenses: ['createdBy'],
};

const sightOf = (kind, record) =>
  record &&
  SIGHT_FIELDS[kind] &&
  Object.fromEntries(SIGHT_FIELDS[kind].map(field => [field, record[field]]));

// The people for whom a job, or its customer, came into sight or left it.
const rescopedFor = ({before, after}) => {
  const [was, is] = [before?.assigneeIds ?? [], after?.assigneeIds ?? []];
  const sameCustomer = before?.customerId === after?.customerId;
  return [...new Set([...was, ...is])].filter(
    id => !(sameCustomer && was.includes(id) && is.includes(id)),
  );
};

export const describeChanges = (changes, now) => {
  const jobs = changes.filter(change => change.kind === 'jobs');
  return {
    rows: changes.map(({kind, id, before}) => [
      kind,
      id,
      sightOf(kind, before),
    ]),
    revived: jobs
      .filter(({before}) => before && isDormant(before, recentSince(now)))
      .map(job => job.id),
    rescoped: jobs
      .map(job => ({
        jobId: job.id,
        customerIds: [job.before?.customerId, job.after?.customerId],
        memberIds: rescopedFor(job),
      }))
      .filter(({memberIds}) => memberIds.length),
  };
};
