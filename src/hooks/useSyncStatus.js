// How syncing stands, for the header's cloud and the banners.
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectWrites} from '~redux/outbox';
import {selectUnsentUploads} from '~sync/files/uploadList';
import {keysAwaitingServer, queueOf} from '~sync/queue';
import {selectStranded} from '~sync/rescue/stranded';
import {useDevice} from './useDevice';
import {useUploads} from './useUploads';
import {useWhileShown} from './useWhileShown';

// `{waiting, refused}`; each of `refused` is `{write, dependents}`.
export const useQueue = () =>
  useSelector(state => queueOf(selectWrites(state)));

// The keys of the writes that wait for the server to be upgraded.
export const useKeysAwaitingServer = () => {
  const {cache} = useDevice();
  const {waiting} = useQueue();
  const serverSchema = useWhileShown(
    cache.subscribe,
    () => cache.get().serverSchema,
  );
  return useMemo(
    () => keysAwaitingServer(waiting, serverSchema),
    [waiting, serverSchema],
  );
};

// A photo with its later edits is one piece of work, however many writes it took.
const selectRefusedCount = state =>
  selectStranded(state).filter(({upload}) => !upload).length;

const stateOf = ({refused, offered, offline, unsent, forServer}) => {
  if (refused || offered) {
    return 'attention';
  }
  if (offline) {
    return 'offline';
  }
  if (forServer) {
    return 'held';
  }
  return unsent ? 'sending' : 'synced';
};

export const useSyncStatus = () => {
  const {cache, refresh} = useDevice();
  const {trouble, hold, offered} = useSelector(state => state.connection);
  const queue = useQueue();
  const syncedAt = useWhileShown(cache.subscribe, () => cache.get().syncedAt);
  // A file whose document is still queued is counted with that write.
  const {items} = useUploads();
  const files = items.filter(item => !item.awaitsWrite);
  const failedFiles = files.filter(item => item.failure).length;
  const counts = {
    unsent: queue.waiting.length + files.length - failedFiles,
    refused: useSelector(selectRefusedCount) + failedFiles,
    forServer: useKeysAwaitingServer().size,
    offered,
    offline: !!trouble || hold?.code === 'offline',
  };
  return {...counts, state: stateOf(counts), trouble, hold, syncedAt, refresh};
};

// Counts alone, so that a save that goes well renders nothing again.
export const useStuckCounts = () => ({
  refused: useSelector(selectRefusedCount),
  // A file that waits on a refused write is fixed with that write.
  failed: useSelector(
    state =>
      selectUnsentUploads(state).filter(
        item => item.failure && !item.awaitsWrite,
      ).length,
  ),
  // Trying again does nothing for a file that has no job or amount yet, or whose document has gone.
  unfiled: useSelector(
    state =>
      selectUnsentUploads(state).filter(
        item => item.unfiled || item.failure?.code === 'not_found',
      ).length,
  ),
});

// Gives `refresh()`, which asks the server now and resolves when it has answered or failed.
export const useRefresh = () => useDevice().refresh;
