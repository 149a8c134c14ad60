// The files on this device, unsent ones and copies alike. Each is named by its
// checksum, so a name outlives a move of the app's folder and means one content.
import {typeByHead} from '~domain/documents/files';
import {Refusal} from '~domain/refusals';
import {selectUnsentChecksums} from '~redux/uploads';
import {noAnswer} from '~services/http';
import {createLocks} from '~utils/locks';
import {checksumsInSentLogs} from '../sentLog';

const DOWNLOAD_LANES = 4;

// `size` is 'thumb', or nothing for the file itself.
export const nameOf = ({checksum}, size) =>
  size ? `${checksum}.${size}` : checksum;

export const checksumIn = name => name.split('.')[0];

export const createFileStore = device => {
  const {files, tabs, store, commit, deviceTime} = device;
  // `{sizeBytes, at}` by name, as this tab knows them.
  let held = new Map();
  const listeners = new Set();
  const inTurn = createLocks();
  let downloads = 0;
  const announce = () => listeners.forEach(listener => listener());

  // Nothing is removed while `work` runs, in this tab or another.
  const undisturbed = work => tabs.lock('files', work);

  const reload = () =>
    undisturbed(async () => {
      held = new Map((await files.list()).map(file => [file.name, file]));
      announce();
    });

  const keep = (source, name, {signal, isCopy} = {}) =>
    undisturbed(async () => {
      // A download that ends after sign-out must not stay.
      if (signal?.aborted) {
        throw noAnswer();
      }
      const {sizeBytes} = await files.inspect(source);
      await files.keep(source, name, {isCopy});
      held.set(name, {name, sizeBytes, at: deviceTime()});
      announce();
    });

  // `choose(copies)` gives those to remove. No member's unsent file is among them.
  const removeCopies = choose =>
    undisturbed(async () => {
      await commit(() => null);
      const unsent = selectUnsentChecksums(store.getState());
      const chosen = choose(
        [...held.values()].filter(({name}) => !unsent.has(checksumIn(name))),
      );
      for (const {name} of chosen) {
        await files.remove(name);
        held.delete(name);
      }
      announce();
    });

  // Only unsent files belong in a backup of the phone. The server has the rest.
  let sortedFor = null;
  const sortForBackup = () =>
    undisturbed(async () => {
      const unsent = selectUnsentChecksums(store.getState());
      const key = [held.size, ...unsent].join();
      if (key !== sortedFor) {
        await files.sortForBackup(name => unsent.has(checksumIn(name)));
        sortedFor = key;
      }
    });

  const clearCopies = async () => {
    await reload();
    // A restore signs everyone out, and these may then be the only copies.
    const kept = await checksumsInSentLogs(device);
    await removeCopies(copies => copies.filter(({name}) => !kept.has(name)));
    await files.clearSharedCopies();
  };

  const download = async ({filesApi, signal}, document, size) => {
    const source = await filesApi.download(document.id, size, signal);
    try {
      // A Wi-Fi sign-in page answers 200 too.
      const isRight = size
        ? typeByHead((await files.inspect(source)).head)
        : (await files.checksum(source)) === document.checksum;
      if (!isRight) {
        throw noAnswer();
      }
      await keep(source, nameOf(document, size), {signal, isCopy: true});
    } finally {
      await files.release(source);
    }
  };

  // Gives the file's address, fetching it if need be. Thumbnails take turns, and
  // one that `isWanted` no longer by then (it was scrolled past) gives null.
  const obtain = async (document, size, isWanted = () => true) => {
    const name = nameOf(document, size);
    const found = document.checksum && (await files.find(name));
    const {session} = device;
    if (found) {
      return found;
    }
    if (!document.storageKey || !session) {
      throw new Refusal('not_found', 'This file has not been uploaded yet.');
    }
    return inTurn(size ? downloads++ % DOWNLOAD_LANES : name, async () => {
      if (isWanted() && !(await files.find(name))) {
        await download(session, document, size);
      }
      return files.find(name);
    });
  };

  return {
    has: name => held.has(name),
    all: () => [...held.values()],
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    touch: async name => {
      await files.touch(name);
      if (held.has(name)) {
        held.get(name).at = deviceTime();
      }
    },
    reload,
    keep,
    obtain,
    undisturbed,
    removeCopies,
    sortForBackup,
    clearCopies,
  };
};
