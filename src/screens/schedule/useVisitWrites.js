// Saves changes to visits as one write, and offers one Undo for all of it.
import {useCallback} from 'react';
import {showToast} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useDevice} from '~hooks/useDevice';
import {useReadTables} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {countOf} from '~utils/countOf';
import {emptyJobStep, forServer, undoOf, visitSteps} from './visitSteps';

const tellUndone = (missed, total) => {
  const since = 'changed or deleted since';
  if (!missed) {
    showToast('Undone');
  } else if (missed < total) {
    showToast(`Undone, except for ${countOf(missed, 'visit')} ${since}`, {
      tone: 'warning',
    });
  } else {
    showToast(`Not undone: ${total > 1 ? 'they were' : 'it was'} ${since}`, {
      tone: 'warning',
    });
  }
};

// `write({first, ...changes}, message)`: `first` are other steps, and visitSteps.js has
// the changes. It gives the Undo, which a `message` offers in a toast. `madeJobId` is a job
// that holds nothing typed, and so goes with the Undo.
export const useVisitWrites = () => {
  const {memberId} = useAccount();
  const save = useSave();
  const readTables = useReadTables();
  const {cache} = useDevice();

  return useCallback(
    async ({first = [], madeJobId, ...changes}, message, toastOptions) => {
      const then = readTables();
      const {serverSchema} = cache.get();
      const steps = forServer(visitSteps(changes, then), serverSchema);
      const key = await save([...first, ...steps]);
      const left = readTables();

      const undo = async () => {
        const reverse = undoOf(steps, {
          then,
          left,
          now: readTables(),
          memberId,
        });
        await save(forServer(reverse.steps, serverSchema), {undoing: key});
        await save(madeJobId && emptyJobStep(madeJobId, readTables()));
        tellUndone(reverse.missed, steps.length);
      };
      if (message && steps.length) {
        showToast(message, {
          action: {label: 'Undo', onPress: undo},
          ...toastOptions,
        });
      }
      return undo;
    },
    [save, readTables, cache, memberId],
  );
};
