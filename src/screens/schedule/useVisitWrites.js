// Saves changes to visits as one write, and offers one Undo for all of it.
import {useCallback} from 'react';
import {showToast} from '~components/kit';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep, deleteStep, editStep, updateStep} from '~utils/steps';

const FIELDS = [
  'jobId',
  'assigneeId',
  'startAt',
  'endAt',
  'notes',
  'seriesId',
  'repeat',
];

const pick = (visit, fields) =>
  Object.fromEntries(fields.map(field => [field, visit[field]]));

// Both ends travel together, or two people's edits could leave a start after its end.
const changeStep = ([before, after]) => {
  const step = editStep('visits', before.id, before, pick(after, FIELDS));
  return step?.body.startAt || step?.body.endAt
    ? {...step, body: {...step.body, ...pick(after, ['startAt', 'endAt'])}}
    : step;
};

const reverseOf = ({op, id, body}, then, now) => {
  const before = then.visits.get(id);
  if (op === 'visits.delete') {
    return createStep('visits', pick(before, FIELDS));
  }
  return (
    now.visits.get(id) &&
    (before
      ? updateStep('visits', id, pick(before, Object.keys(body)))
      : deleteStep('visits', id))
  );
};

// Whoever joined a job only through the write leaves it again.
const releaseSteps = (placed, then, now) =>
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

// `write({first, add, change, remove}, message)`: `first` are other steps, and
// `change` has `[before, after]` pairs. It gives the Undo, which a `message` offers in a toast.
export const useVisitWrites = () => {
  const save = useSave();
  const readTables = useReadTables();

  return useCallback(
    async ({first = [], add = [], change = [], remove = []}, message) => {
      const then = readTables();
      const steps = [
        ...add.map(visit => createStep('visits', pick(visit, FIELDS))),
        ...change.map(changeStep),
        ...remove.map(visit => deleteStep('visits', visit.id)),
      ].filter(Boolean);
      await save([...first, ...steps]);

      const placed = [...add, ...change.map(([, after]) => after)];
      const undo = async () => {
        const now = readTables();
        await save([
          ...steps.map(step => reverseOf(step, then, now)),
          ...releaseSteps(placed, then, now),
        ]);
        showToast('Undone');
      };
      if (message && steps.length) {
        showToast(message, {action: {label: 'Undo', onPress: undo}});
      }
      return undo;
    },
    [save, readTables],
  );
};
