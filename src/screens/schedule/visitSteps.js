// The steps that save changes to visits, and those that undo them.
import isSame from 'fast-deep-equal';
import {v4 as newId} from 'uuid';
import {KINDS, LINKS_TO} from '~domain/records/kinds';
import {pick} from '~domain/records/pick';
import {derivedId} from '~domain/records/sharedRules';
import {bookingKeyOf} from '~domain/schedule/wholeBooking';
import {putBackNoticeStep} from '~utils/replacedValues';
import {
  createStep,
  deleteStep,
  editStep,
  ifUnchanged,
  updateStep,
} from '~utils/steps';

const FIELDS = Object.keys(KINDS.visits.written.create);

// Both ends travel together, or two people's edits could leave a start after its end.
const changeStep = ([before, after]) => {
  const step = editStep('visits', before.id, before, pick(after, FIELDS));
  const times =
    (step?.body.startAt || step?.body.endAt) &&
    pick(after, ['startAt', 'endAt']);
  return step && {...step, body: {...step.body, ...times}, basedOn: before};
};

// Two people who add the same repeats, days or crew make the same visits, once.
const idFor = (
  {seriesId, bookingKey, jobId, assigneeId, startAt},
  {visits},
) => {
  const origin = seriesId ?? (bookingKey && `${jobId}/${bookingKey}`);
  const id = origin && derivedId(origin, `${assigneeId}/${startAt}`);
  return id && !visits.get(id) ? id : undefined;
};

// Those that belong to no booking yet become one.
const addSteps = (visits, tables) => {
  const fresh = newId();
  return visits.map(visit =>
    createStep('visits', {
      id: idFor(visit, tables),
      ...pick(visit, FIELDS),
      bookingKey: visit.bookingKey ?? fresh,
    }),
  );
};

// `change` has `[before, after]` pairs. Where `givesWay(visit)`, others' changes stand.
export const visitSteps = (
  {add = [], change = [], remove = [], givesWay},
  tables,
) => [
  ...addSteps(add, tables),
  ...change
    .map(pair =>
      givesWay?.(pair[0]) ? ifUnchanged(changeStep(pair)) : changeStep(pair),
    )
    .filter(Boolean),
  ...remove.map(visit => ({...deleteStep('visits', visit.id), basedOn: visit})),
];

const withoutTies = ({bookingKey: _key, endsSeries: _ends, ...body}) => {
  const {usualFrom: _from, ...repeat} = body.repeat ?? {};
  return body.repeat ? {...body, repeat} : body;
};

// For a server that cannot store how visits belong together, they go without, rather than wait.
export const forServer = (steps, serverSchema) => {
  if (serverSchema >= KINDS.visits.fields.bookingKey.since) {
    return steps;
  }
  const plain = steps
    .map(step =>
      /^visits\.(create|update)$/.test(step?.op)
        ? {...step, body: withoutTies(step.body)}
        : step,
    )
    .filter(
      step => step?.op !== 'visits.update' || Object.keys(step.body).length,
    );
  return plain.length ? plain : steps;
};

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
        ...pick(tables.then.visits.get(step.id), FIELDS),
        bookingKey: bookingKeyOf(tables.then.visits.get(step.id)),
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

// Whoever joined a job only through the undone visits leaves it again, and whoever left it is back.
const crewSteps = (placed, {then, left, now}) =>
  [...new Set(placed.map(visit => visit.jobId))].map(jobId => {
    const [before, after, job] = [then, left, now].map(({jobs}) =>
      jobs.get(jobId),
    );
    const own = placed.filter(visit => visit.jobId === jobId);
    const stays = id =>
      before?.assigneeIds.includes(id) ||
      !own.some(visit => visit.assigneeId === id);
    const released = (before?.assigneeIds ?? []).filter(
      id => !after.assigneeIds.includes(id),
    );
    const assigneeIds = job && [
      ...new Set([...job.assigneeIds.filter(stays), ...released]),
    ];
    // Handing a visit back releases its last holder, who may have been on the job all along.
    const isHandedBack = own.some(
      ({id, assigneeId}) =>
        (then.visits.get(id)?.assigneeId ?? assigneeId) !== assigneeId,
    );
    return (
      job && editStep('jobs', jobId, isHandedBack ? {} : job, {assigneeIds})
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
      ...crewSteps(placed, tables),
    ],
    missed: steps.length - undone.length,
  };
};

// After an Undo, deletes the job that was made only for its visits, unless it has anything else.
export const emptyJobStep = (jobId, tables) =>
  tables.jobs.get(jobId) &&
  LINKS_TO.jobs.every(({kind, field}) => !tables[kind].by(field, jobId).length)
    ? deleteStep('jobs', jobId, {expectedParts: 0})
    : null;
