// How syncing stands, for the header's cloud and the banners.
import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectWrites} from '~redux/outbox';
import {selectUnsentUploads} from '~sync/files/uploadList';
import {keysAwaitingServer, queueOf} from '~sync/queue';
import {selectStranded} from '~sync/rescue/stranded';
import {useDevice} from './useDevice';
import {useWhileShown} from './useWhileShown';

const useCacheHead = field => {
  const {cache} = useDevice();
  return useWhileShown(cache.subscribe, () => cache.get()[field]);
};

// `{waiting, refused}`; each of `refused` is `{write, dependents}`.
export const useQueue = () =>
  useSelector(state => queueOf(selectWrites(state)));

// The keys of the writes that wait for the server to be upgraded.
export const useKeysAwaitingServer = () => {
  const {waiting} = useQueue();
  const serverSchema = useCacheHead('serverSchema');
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

const statusIn = (state, serverSchema) => {
  const {trouble, hold, offered} = state.connection;
  const {waiting} = queueOf(selectWrites(state));
  // A file whose document is still queued is counted with that write.
  const files = selectUnsentUploads(state).filter(item => !item.awaitsWrite);
  const failedFiles = files.filter(item => item.failure).length;
  const counts = {
    unsent: waiting.length + files.length - failedFiles,
    refused: selectRefusedCount(state) + failedFiles,
    forServer: keysAwaitingServer(waiting, serverSchema).size,
    offered,
    offline: !!trouble || hold?.code === 'offline',
  };
  return {...counts, state: stateOf(counts), trouble, hold};
};

// What `pick(status)` gives. It renders again only when that differs.
export const useSyncDetail = pick => {
  const serverSchema = useCacheHead('serverSchema');
  return useSelector(
    state => pick(statusIn(state, serverSchema)),
    shallowEqual,
  );
};

// While offline, when the server last answered.
export const useOfflineSince = () => {
  const {cache} = useDevice();
  const offline = useSyncDetail(status => status.offline);
  return useWhileShown(cache.subscribe, () => offline && cache.get().syncedAt);
};

// It renders again at each save and each answer of the server; prefer `useSyncDetail`.
export const useSyncStatus = () => ({
  ...useSyncDetail(status => status),
  syncedAt: useCacheHead('syncedAt'),
  refresh: useDevice().refresh,
});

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
