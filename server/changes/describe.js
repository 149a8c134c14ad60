// What the log keeps of a write, so that the feed can tell each device its part.
import {KINDS, LINKED_FROM_JOBS} from '../../domain/records/kinds.js';
import {isDormant, recentSince} from '../../domain/records/workingSet.js';

// The fields that decided whether a technician saw the record before the write.
const decidingFieldsOf = (kind, before) => {
  const reads = before && KINDS[kind].technician?.rows.reads;
  return (
    reads && Object.fromEntries(reads.map(field => [field, before[field]]))
  );
};

// The people who gained or lost a job, or a record that they get with it.
const rescopedFor = ({before, after}) => {
  const [was, is] = [before?.assigneeIds ?? [], after?.assigneeIds ?? []];
  const sameLinks = LINKED_FROM_JOBS.every(
    ({jobField}) => before?.[jobField] === after?.[jobField],
  );
  return [...new Set([...was, ...is])].filter(
    id => !(sameLinks && was.includes(id) && is.includes(id)),
  );
};

const linkedFrom = ({before, after}) =>
  LINKED_FROM_JOBS.flatMap(({kind, jobField}) =>
    [...new Set([before?.[jobField], after?.[jobField]])]
      .filter(Boolean)
      .map(id => [kind, id]),
  );

export const describeChanges = (changes, now) => {
  const jobs = changes.filter(change => change.kind === 'jobs');
  return {
    rows: changes.map(({kind, id, before}) => [
      kind,
      id,
      decidingFieldsOf(kind, before),
    ]),
    revived: jobs
      .filter(({before}) => before && isDormant(before, recentSince(now)))
      .map(job => job.id),
    rescoped: jobs
      .map(job => ({
        jobId: job.id,
        linked: linkedFrom(job),
        memberIds: rescopedFor(job),
      }))
      .filter(({memberIds}) => memberIds.length),
  };
};
