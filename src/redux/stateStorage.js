// The storage engine for redux-persist. The queues are kept in rows (storedLists.js), the
// other slices in pieces of one text, and a head names both. A change is one transaction.
import {v4 as newId} from 'uuid';
import {DEVICE_FORMAT} from './deviceFormat';
import {createLayout, cutIntoPieces, readList, unreadable} from './storedLists';

const HEAD_KEY = 'state/head';
// Each holds a list for each member. Format 1 kept them in the text.
const LIST_SLICES = ['outbox', 'uploads'];

// `origin` tells rows from those of the same number that were there before storage was cleared.
const nothingStored = () => ({
  head: {origin: newId(), revision: null, nextRow: 0},
  pieces: [],
  lists: {},
});

const pieceKeys = count =>
  Array.from({length: count}, (_, index) => `state/${index}`);

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

const eachList = (slices, change) =>
  mapValues(slices, (byMember, name) =>
    mapValues(byMember, (list, memberId) => change(list, name, memberId)),
  );

export const createStateStorage = storage => {
  // As this tab last left or found it.
  let onDisk = nothingStored();

  // The head, if another tab has stored since. Throws if it is of a newer format.
  const newerHead = async () => {
    const head = JSON.parse(await storage.getItem(HEAD_KEY));
    if (!head) {
      onDisk = nothingStored();
    }
    if (head?.format > DEVICE_FORMAT) {
      throw new Error(
        'A newer version of the app saved this work. Update the app.',
      );
    }
    return head && head.revision !== onDisk.head.revision ? head : null;
  };

  const readLists = async ({lists: stored = {}, origin}) => {
    const held = origin === onDisk.head.origin ? onDisk.lists : {};
    const lists = mapValues(stored, () => ({}));
    for (const [name, byMember] of Object.entries(stored)) {
      for (const [id, runs] of Object.entries(byMember)) {
        lists[name][id] = await readList(storage, runs, held[name]?.[id]);
      }
    }
    return lists;
  };

  const read = async head => {
    const found = await storage.getMany(pieceKeys(head.pieces));
    const pieces = pieceKeys(head.pieces).map(key => found[key]);
    if (!pieces.every(Boolean)) {
      throw unreadable();
    }
    const slices = mapValues(JSON.parse(pieces.join('')), text =>
      JSON.parse(text),
    );
    const lists = await readLists(head);
    onDisk = {head: {...nothingStored().head, ...head}, pieces, lists};
    return {...slices, ...eachList(lists, ({items}) => items)};
  };

  // Pieces past the new end are blanked.
  const changedPieces = pieces =>
    pieceKeys(Math.max(pieces.length, onDisk.pieces.length))
      .map((key, index) => [key, pieces[index] ?? ''])
      .filter(([, piece], index) => piece !== onDisk.pieces[index]);

  const write = async state => {
    const [slices, queues] = [{}, {}];
    for (const [name, slice] of Object.entries(state)) {
      (LIST_SLICES.includes(name) ? queues : slices)[name] = slice;
    }
    const pieces = cutIntoPieces(
      JSON.stringify(mapValues(slices, slice => JSON.stringify(slice))),
    );
    const layout = createLayout(onDisk.head.nextRow);
    const lists = eachList(queues, (items, name, memberId) =>
      layout.lay(items, onDisk.lists[name]?.[memberId]),
    );
    const head = {
      format: DEVICE_FORMAT,
      origin: onDisk.head.origin,
      revision: newId(),
      pieces: pieces.length,
      nextRow: layout.nextRow,
      lists: eachList(lists, ({runs}) => runs),
    };
    await storage.setMany({
      ...Object.fromEntries(changedPieces(pieces)),
      ...Object.fromEntries(layout.unused.map(key => [key, ''])),
      ...layout.rows,
      [HEAD_KEY]: JSON.stringify(head),
    });
    onDisk = {head, pieces, lists};
    if (layout.unused.length) {
      // The change is stored, and an empty row that stays does no harm.
      await storage.removeMany(layout.unused).catch(() => {});
    }
  };

  return {newerHead, read, write};
};
