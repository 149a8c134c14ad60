// Keeps the stored slices on disk. A change is written first and shown second,
// so nothing on screen is ever unsaved, and a failed write changes nothing.
import {createPersistoid, getStoredState} from 'redux-persist';
import {v4 as newId} from 'uuid';
import {DEVICE_FORMAT, upgradedState} from './deviceFormat';
import {reducer, STORED_NAMES, STORED_STATE_ADOPTED} from './store';

// Android cannot read a row of more than 2 MB, and a save rewrites only the pieces that differ.
const PIECE_LENGTH = 50000;
const HEAD_KEY = 'state/head';

const pieceKeys = count =>
  Array.from({length: count}, (_, index) => `state/${index}`);

// Never cuts between the two halves of an emoji, which storage would mangle.
const cutIntoPieces = text => {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    end += /[\ud800-\udbff]/.test(text.charAt(end - 1)) ? 1 : 0;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
};

export const createPersistence = ({store, storage, tabs}) => {
  let onDisk = {revision: null, pieces: []};

  const readPieces = async ({pieces}) => {
    const found = await storage.getMany(pieceKeys(pieces));
    return pieceKeys(pieces).map(key => found[key]);
  };

  // `setMany` is one transaction. Pieces past the new end are blanked in it.
  const writePieces = async text => {
    const pieces = cutIntoPieces(text);
    const next = {
      format: DEVICE_FORMAT,
      revision: newId(),
      pieces: pieces.length,
    };
    const entries = pieceKeys(Math.max(pieces.length, onDisk.pieces.length))
      .map((key, index) => [key, pieces[index] ?? ''])
      .filter(([, piece], index) => piece !== onDisk.pieces[index]);
    await storage.setMany({
      ...Object.fromEntries(entries),
      [HEAD_KEY]: JSON.stringify(next),
    });
    onDisk = {revision: next.revision, pieces};
  };

  // Throws if the state cannot be read, so that it is never written over.
  const catchUp = async () => {
    const stored = JSON.parse(await storage.getItem(HEAD_KEY));
    if (!stored || stored.revision === onDisk.revision) {
      return;
    }
    if (stored.format > DEVICE_FORMAT) {
      throw new Error(
        'A newer version of the app saved this work. Update the app.',
      );
    }
    const pieces = await readPieces(stored);
    const payload = await getStoredState({
      key: 'state',
      storage: {getItem: async () => pieces.join('')},
    });
    if (!payload) {
      throw new Error('The work saved on this device could not be read.');
    }
    onDisk = {revision: stored.revision, pieces};
    store.dispatch({
      type: STORED_STATE_ADOPTED,
      payload: upgradedState(stored.format, payload),
    });
  };

  const write = async state => {
    let failure;
    const persistoid = createPersistoid({
      key: 'state',
      whitelist: STORED_NAMES,
      storage: {setItem: (_key, text) => writePieces(text)},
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
