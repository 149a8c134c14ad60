// Lays the queues out in storage, each write or upload in rows of its own, so that a
// change stores only what it changed.
//
// Rows are numbered and never rewritten: an item that changes takes new ones. A list is
// stored as runs of rows, `[first, end]`, and is held as entries, `{item, first, end}`.

import {startsWith} from '~utils/lists';

// Android cannot read a row of more than 2 MB.
const PIECE_LENGTH = 50000;
// JSON holds none, so it marks an item's last row.
const ITEM_END = '\n';

export const ROW_PREFIX = 'state/row/';

export const unreadable = () =>
  new Error('The work saved on this device could not be read.');

// Never cuts between the two halves of an emoji, which storage would mangle.
export const cutIntoPieces = text => {
  const pieces = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_LENGTH;
    end += /[\ud800-\udbff]/.test(text.charAt(end - 1)) ? 1 : 0;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
};

export const rowKeysOf = ([first, end]) =>
  Array.from({length: end - first}, (_, index) => ROW_PREFIX + (first + index));

const NO_LIST = {items: [], entries: [], runs: []};

const extendRuns = (earlier, entries) => {
  const runs = earlier.map(run => [...run]);
  for (const {first, end} of entries) {
    if (runs.at(-1)?.[1] === first) {
      runs.at(-1)[1] = end;
    } else {
      runs.push([first, end]);
    }
  }
  return runs;
};

// Gathers one transaction's `rows` to write, and the keys of those that it leaves `unused`.
export const createLayout = nextRow => {
  const layout = {nextRow, rows: {}, unused: []};

  const place = item => {
    const first = layout.nextRow;
    for (const piece of cutIntoPieces(JSON.stringify(item) + ITEM_END)) {
      layout.rows[ROW_PREFIX + layout.nextRow++] = piece;
    }
    return {item, first, end: layout.nextRow};
  };

  // Gives the list `{items, entries, runs}` that follows the one `before`.
  layout.lay = (items, before = NO_LIST) => {
    if (items === before.items) {
      return before;
    }
    if (startsWith(items, before.items)) {
      const added = items.slice(before.items.length).map(place);
      const runs = extendRuns(before.runs, added);
      return {items, entries: before.entries.concat(added), runs};
    }
    const left = new Map(before.entries.map(entry => [entry.item, entry]));
    const entries = items.map(item => {
      const entry = left.get(item) ?? place(item);
      left.delete(item);
      return entry;
    });
    left.forEach(({first, end}) =>
      layout.unused.push(...rowKeysOf([first, end])),
    );
    return {items, entries, runs: extendRuns([], entries)};
  };

  return layout;
};

// Reads only the rows that the list `before` lacks. Throws if one is missing.
export const readList = async (storage, runs, before = NO_LIST) => {
  const held = new Map(before.entries.map(entry => [entry.first, entry]));
  const rows = [];
  for (const [first, end] of runs) {
    for (let row = first; row < end; row = held.get(row)?.end ?? row + 1) {
      rows.push(row);
    }
  }
  const keys = rows.filter(row => !held.has(row)).map(row => ROW_PREFIX + row);
  const found = await storage.getMany(keys);

  const entries = [];
  let pieces = [];
  for (const row of rows) {
    if (held.has(row)) {
      entries.push(held.get(row));
      continue;
    }
    const piece = found[ROW_PREFIX + row];
    if (!piece) {
      throw unreadable();
    }
    pieces.push(piece);
    if (piece.endsWith(ITEM_END)) {
      const item = JSON.parse(pieces.join(''));
      entries.push({item, first: row + 1 - pieces.length, end: row + 1});
      pieces = [];
    }
  }
  return {items: entries.map(({item}) => item), entries, runs};
};
