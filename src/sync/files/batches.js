// Stores files that were picked together, one by one. What is left is noted on disk
// at each step, so that the next start finishes the batch or says what it lost.
import {v4 as newId} from 'uuid';
import {kindAndTitleOf} from '~domain/documents/files';
import {batchNoted, selectBatches} from '~redux/batches';

// Held while a batch is worked on, so that another tab does not take it for cut short.
const inTurn = ({tabs}, id, work) => tabs.lock(`batch/${id}`, work);

// One bad file does not stop the rest. Gives nothing if the sign-in ends meanwhile.
const storeEach = async (device, {id, place, picked, lost}, onProgress) => {
  const {capture, commit, store} = device;
  const {signal} = device.session;
  const {memberId} = store.getState().account;
  const note = left =>
    batchNoted({
      memberId,
      id,
      place,
      left: left.map(({name, path}) => ({name, path})),
    });
  // A full disk is reported by the files themselves.
  const noteNow = left => commit(() => note(left)).catch(() => {});
  const outcome = {
    place,
    lost,
    kinds: [],
    failures: [],
    flawed: [],
    unconverted: false,
  };
  const unsaved = [...lost];

  await noteNow([...unsaved, ...picked]);
  for (const [index, each] of picked.entries()) {
    onProgress(index + 1, picked.length);
    try {
      const {file, unconverted, flaw} = await capture.prepare(each);
      if (signal.aborted) {
        return;
      }
      const fields = {...kindAndTitleOf(file, each.name), ...place, ...file};
      if (flaw) {
        unsaved.push({name: each.name});
        outcome.flawed.push({fields, flaw});
        continue;
      }
      await capture.add(fields, {
        alongside: [note([...unsaved, ...picked.slice(index + 1)])],
      });
      outcome.kinds.push(fields.kind);
      outcome.unconverted ||= unconverted;
    } catch (error) {
      unsaved.push({name: each.name});
      outcome.failures.push(error.message);
    }
  }
  if (unsaved.length) {
    await noteNow([]);
  }
  return outcome;
};

// Gives `{place, kinds, failures, flawed, lost, unconverted}`: the kind of each stored file,
// the reason for each refused one, `{fields, flaw}` of each that the user must decide on,
// and `{name}` of each that a closed app could not reach again.
export const saveBatch = (device, picked, place, onProgress) => {
  const id = newId();
  return inTurn(device, id, () =>
    storeEach(device, {id, place, picked, lost: []}, onProgress),
  );
};

// A phone's library leaves its pictures in a temporary folder. They come without their
// `path`, so that one which crashes the resizer cannot do so at every start.
const pickedAgain = ({files}, {name, path}) =>
  path &&
  files.inspect(path).then(
    ({sizeBytes}) => ({
      name,
      sizeBytes,
      mimeType: 'image/jpeg',
      open: async () => path,
    }),
    () => null,
  );

const resumeBatch = (device, id, onProgress) =>
  inTurn(device, id, async () => {
    // Another tab may have finished it.
    await device.commit(() => null);
    const {place, left} = selectBatches(device.store.getState())[id] ?? {};
    if (!left) {
      return;
    }
    const found = await Promise.all(
      left.map(each => pickedAgain(device, each)),
    );
    const picked = found.filter(Boolean);
    const lost = left.filter((_, index) => !found[index]);
    return storeEach(device, {id, place, picked, lost}, onProgress);
  });

// Gives the outcome of each batch that was cut short.
export const resumeBatches = async (device, onProgress) => {
  const outcomes = [];
  for (const id of Object.keys(selectBatches(device.store.getState()))) {
    outcomes.push(await resumeBatch(device, id, onProgress));
  }
  return outcomes.filter(Boolean);
};
