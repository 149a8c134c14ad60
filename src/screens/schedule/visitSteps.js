// The steps that save changes to visits, and those that undo them.
import isSame from 'fast-deep-equal';
import {KINDS} from '~domain/records/kinds';
import {
  createStep,
  deleteStep,
  editStep,
  ifUnchanged,
  updateStep,
} from '~utils/steps';

const FIELDS = Object.keys(KINDS.visits.written.create);

const pick = (visit, fields = FIELDS) =>
  Object.fromEntries(fields.map(field => [field, visit[field]]));

// Both ends travel together, or two people's edits could leave a start after its end.
const changeStep = ([before, after]) => {
  const step = editStep('visits', before.id, before, pick(after));
  const times =
    (step?.body.startAt || step?.body.endAt) &&
    pick(after, ['startAt', 'endAt']);
  return step && {...step, body: {...step.body, ...times}, basedOn: before};
};

// `change` has `[before, after]` pairs. With `givesWay`, others' changes stand.
export const visitSteps = ({add = [], change = [], remove = [], givesWay}) => [
  ...add.map(visit => createStep('visits', pick(visit))),
  ...change
    .map(changeStep)
    .filter(Boolean)
    .map(step => (givesWay ? ifUnchanged(step) : step)),
  ...remove.map(visit => ({
    ...deleteStep('visits', visit.id),
    basedOn: pick(visit),
  })),
];

const reverseOf = ({op, id, body}, then) =>
  ({
    'visits.create': () => ifUnchanged(deleteStep('visits', id)),
    'visits.update': () =>
      ifUnchanged(
        updateStep('visits', id, pick(then.visits.get(id), Object.keys(body))),
      ),
    'visits.delete': () =>
      createStep('visits', {id, ...pick(then.visits.get(id))}),
  })[op]();

const isAsLeft = ({op, id, body}, {then, left, now}) => {
  const visit = now.visits.get(id);
  if (op === 'visits.delete') {
    return !visit && !!now.jobs.get(then.visits.get(id).jobId);
  }
  const fields = op === 'visits.update' ? Object.keys(body) : FIELDS;
  return (
    !!visit && isSame(pick(visit, fields), pick(left.visits.get(id), fields))
  );
};

// Whoever joined a job only through the undone visits leaves it again.
const releaseSteps = (placed, {then, now}) =>
  [...new Set(placed.map(visit => visit.jobId))].map(jobId => {
    const job = now.jobs.get(jobId);
    const stays = id =>
      then.jobs.get(jobId)?.assigneeIds.includes(id) ||
      !placed.some(visit => visit.jobId === jobId && visit.assigneeId === id);
    return (
      job &&
      editStep('jobs', jobId, job, {assigneeIds: job.assigneeIds.filter(stays)})
    );
  });

// `tables` are as they were before the steps (`then`), just after (`left`), and `now`.
// `missed` counts the visits that someone has changed or deleted since.
export const undoOf = (steps, tables) => {
  const undone = steps.filter(step => isAsLeft(step, tables));
  const placed = undone
    .map(({id}) => tables.now.visits.get(id))
    .filter(Boolean);
  return {
    steps: [
      ...undone.map(step => reverseOf(step, tables.then)),
      ...releaseSteps(placed, tables),
    ],
    missed: steps.length - undone.length,
  };
};
