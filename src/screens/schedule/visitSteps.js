// The steps that save changes to visits, and those that undo them.
import isSame from 'fast-deep-equal';
import {KINDS} from '~domain/records/kinds';
import {derivedId} from '~domain/records/sharedRules';
import {putBackNoticeStep} from '~utils/replacedValues';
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

// Two people who add the same repeats or crew make the same visits, once.
const idFor = (visit, [[grownFrom] = []], {visits}) => {
  const origin = visit.seriesId ?? grownFrom?.id;
  const id =
    origin && derivedId(origin, `${visit.assigneeId}/${visit.startAt}`);
  return id && !visits.get(id) ? id : undefined;
};

// `change` has `[before, after]` pairs. Where `givesWay(visit)`, others' changes stand.
export const visitSteps = (
  {add = [], change = [], remove = [], givesWay},
  tables,
) => [
  ...add.map(visit =>
    createStep('visits', {id: idFor(visit, change, tables), ...pick(visit)}),
  ),
  ...change
    .map(pair =>
      givesWay?.(pair[0]) ? ifUnchanged(changeStep(pair)) : changeStep(pair),
    )
    .filter(Boolean),
  ...remove.map(visit => ({...deleteStep('visits', visit.id), basedOn: visit})),
];

// An edit that replaced someone's unseen work goes back to that work.
const reversedEdit = ({id, body}, {then, left, now, memberId}) => {
  const replaced = now.replacedValues
    .by('recordId', id)
    .filter(
      notice =>
        !then.replacedValues.get(notice.id) &&
        notice.memberId === memberId &&
        notice.winnerId === memberId,
    )
    .filter(({kept}) =>
      isSame(kept, pick(left.visits.get(id), Object.keys(kept))),
    );
  const values = Object.assign(
    pick(then.visits.get(id), Object.keys(body)),
    ...replaced.map(({lost}) => lost),
  );
  return [
    ...replaced.map(putBackNoticeStep),
    ifUnchanged(updateStep('visits', id, values)),
  ];
};

const reverseOf = (step, tables) =>
  ({
    'visits.create': () => deleteStep('visits', step.id),
    'visits.update': () => reversedEdit(step, tables),
    'visits.delete': () =>
      createStep('visits', {
        id: step.id,
        ...pick(tables.then.visits.get(step.id)),
      }),
  })[step.op]();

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

// `tables` are as they were before `memberId` saved the steps (`then`), just after (`left`), and `now`.
// `missed` counts the visits that someone has changed or deleted since.
export const undoOf = (steps, tables) => {
  const undone = steps.filter(step => isAsLeft(step, tables));
  const placed = undone
    .map(({id}) => tables.now.visits.get(id))
    .filter(Boolean);
  return {
    steps: [
      ...undone.flatMap(step => reverseOf(step, tables)),
      ...releaseSteps(placed, tables),
    ],
    missed: steps.length - undone.length,
  };
};
