// Keeps the stored slices on disk. A change is written first and shown second,
// so nothing on screen is ever unsaved, and a failed write changes nothing.
import {createPersistoid, getStoredState} from 'redux-persist';
import {upgradedState} from './deviceFormat';
import {createStateStorage} from './stateStorage';
import {reducer, STORED_NAMES, STORED_STATE_ADOPTED} from './store';

export const createPersistence = ({store, storage, tabs}) => {
  const disk = createStateStorage(storage);

  // Throws if the state cannot be read, so that it is never written over.
  const catchUp = async () => {
    const head = await disk.newerHead();
    if (head) {
      const stored = await getStoredState({
        key: 'state',
        deserialize: false,
        storage: {getItem: () => disk.read(head)},
      });
      store.dispatch({
        type: STORED_STATE_ADOPTED,
        payload: upgradedState(head.format, stored),
      });
    }
  };

  const write = async state => {
    let failure;
    const persistoid = createPersistoid({
      key: 'state',
      whitelist: STORED_NAMES,
      serialize: false,
      storage: {setItem: (_key, slices) => disk.write(slices)},
      // `flush` resolves even when the write failed.
      writeFailHandler: error => {
        failure = error;
      },
    });
    persistoid.update(state);
    await persistoid.flush();
    if (failure) {
      throw new Error(
        'This could not be saved. Free some space on this device and try again.',
        {
          cause: failure,
        },
      );
    }
  };

  // `decide(state)` gives the action, or a list of them, or nothing. It sees
  // what other tabs have stored, and nothing else changes the state meanwhile.
  const commit = decide =>
    tabs.lock('state', async () => {
      await catchUp();
      const actions = [await decide(store.getState())].flat().filter(Boolean);
      if (!actions.length) {
        return;
      }
      const next = actions.reduce(reducer, store.getState());
      await write(next);
      const payload = Object.fromEntries(
        STORED_NAMES.map(name => [name, next[name]]),
      );
      store.dispatch({type: STORED_STATE_ADOPTED, payload});
      tabs.announce();
    });

  return {commit, load: () => tabs.lock('state', catchUp)};
};
