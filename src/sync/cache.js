// The records that the server has confirmed: in react-query's cache, and on disk
// in pieces. Changed records are first added as rows of their own, and only now and then
// folded into their pieces, so that a page of the feed costs about its own size.
import {v4 as newId} from 'uuid';
import {KIND_NAMES} from '~domain/records/kinds';
import {FIRST_SCHEMA, withLaterFields} from '~domain/records/versions';
import {DEVICE_FORMAT, upgraded} from '~redux/deviceFormat';
import {editTables, EMPTY_TABLES, tableOf} from './table';

const CONFIRMED_KEY = ['confirmed'];

const PIECES_A_KIND = 32;
const HEAD_KEY = 'cache/head';

// Android cannot read a row of more than 2 MB, and all of them are read at each start.
const RECENT = {rowLength: 500000, rows: 500, length: 2000000};
const NOTHING_RECENT = {rows: 0, length: 0};

const NOTHING_CONFIRMED = {
  tables: EMPTY_TABLES,
  memberId: null,
  cursor: null,
  counter: 0,
  generation: null,
  serverSchema: null,
  syncedAt: null,
  // The day on which each older job was last asked for.
  usedOn: {},
  evictedOn: null,
};

const pieceKey = (kind, piece) => `cache/${kind}/${piece}`;
const pieceOf = id => parseInt(id.slice(-2), 16) % PIECES_A_KIND;
const EVERY_PIECE = Array.from({length: PIECES_A_KIND}, (_, piece) => piece);

const serialise = (tables, kind, pieces) => {
  const records = new Map(pieces.map(piece => [piece, []]));
  for (const record of tables[kind].all) {
    records.get(pieceOf(record.id))?.push(record);
  }
  return [...records].map(([piece, list]) => [
    pieceKey(kind, piece),
    JSON.stringify(list),
  ]);
};

const recentKey = row => `cache/recent/${row}`;
const recentKeys = ({rows} = NOTHING_RECENT) =>
  Array.from({length: rows}, (_, row) => recentKey(row));

// `changes` has a list of records, or of their `{id}`, for each kind.
const withPiecesOf = (changes, pieces) => {
  const all = {...pieces};
  for (const [kind, records] of Object.entries(changes)) {
    all[kind] = new Set([
      ...(all[kind] ?? []),
      ...records.map(({id}) => pieceOf(id)),
    ]);
  }
  return all;
};

// Gives the `rows` to write and what is then `recent`, or nothing if the changes must go into their pieces.
const asRecent = (changes, recent = NOTHING_RECENT) => {
  if (!Object.keys(changes).length) {
    return {rows: [], recent};
  }
  const text = JSON.stringify(changes);
  const next = {rows: recent.rows + 1, length: recent.length + text.length};
  return (
    text.length <= RECENT.rowLength &&
    next.rows <= RECENT.rows &&
    next.length <= RECENT.length && {
      rows: [[recentKey(recent.rows), text]],
      recent: next,
    }
  );
};

const asPieces = (tables, piecesOf, recent) => ({
  rows: [
    ...KIND_NAMES.filter(piecesOf).flatMap(kind =>
      serialise(tables, kind, [...piecesOf(kind)]),
    ),
    ...recentKeys(recent).map(key => [key, '']),
  ],
  recent: NOTHING_RECENT,
});

export const createCache = ({queryClient, storage, tabs}) => {
  // Names what is on disk, as this tab last left or found it.
  let revision = null;
  // By kind, the pieces that the recent rows have outdated.
  let outdated = {};

  // Looking it up by its key would be the main cost of every read.
  const entry = queryClient.getQueryCache().build(queryClient, {
    queryKey: CONFIRMED_KEY,
    initialData: NOTHING_CONFIRMED,
  });
  const get = () => entry.state.data;
  const publish = confirmed =>
    queryClient.setQueryData(CONFIRMED_KEY, confirmed);
  const readHead = async () => JSON.parse(await storage.getItem(HEAD_KEY));

  const read = async memberId => {
    const {
      format,
      revision: found,
      recent,
      ...stored
    } = (await readHead()) ?? {};
    if (!(format <= DEVICE_FORMAT) || stored.memberId !== memberId) {
      return NOTHING_CONFIRMED;
    }
    const {kinds, ...head} = upgraded('cacheHead', format, stored);
    // A kind that is new to this app starts empty, and the feed fills it.
    const held = KIND_NAMES.filter(kind => kinds.includes(kind));
    const keysOf = kind => EVERY_PIECE.map(piece => pieceKey(kind, piece));
    const rows = await storage.getMany([
      ...held.flatMap(keysOf),
      ...recentKeys(recent),
    ]);
    const later = recentKeys(recent).map(key => JSON.parse(rows[key]));
    const schema = head.serverSchema ?? FIRST_SCHEMA;
    const storedTable = kind =>
      tableOf(
        [
          ...keysOf(kind).map(key => JSON.parse(rows[key])),
          ...later.map(each => each[kind] ?? []),
        ].map(list => withLaterFields(kind, list, schema)),
      );
    const tables = Object.fromEntries(
      held.map(kind => [kind, storedTable(kind)]),
    );
    outdated = later.reduce((all, each) => withPiecesOf(each, all), {});
    // Otherwise the next change writes every piece.
    revision = held.length === KIND_NAMES.length ? found : null;
    return {...head, tables: {...EMPTY_TABLES, ...tables}};
  };

  // A cache that cannot be read is loaded afresh: the server has all of it.
  const open = memberId =>
    tabs.lock('cache', async () => {
      publish(await read(memberId).catch(() => NOTHING_CONFIRMED));
    });

  // `decide(confirmed)` gives `{edits, ...head fields}`, with `afresh` to start
  // from empty tables, or nothing. The records and the cursor are one transaction.
  const change = decide =>
    tabs.lock('cache', async () => {
      const current = get();
      const decision = decide(current);
      if (!decision) {
        return;
      }
      const {edits = {}, afresh, ...fields} = decision;
      const {tables: before, ...head} = {
        ...(afresh ? NOTHING_CONFIRMED : current),
        ...fields,
      };
      const tables = editTables(before, edits);
      const onDisk = await readHead();
      // After another tab has written, its pieces may be older than this cursor.
      const everything = afresh || onDisk?.revision !== revision;
      const changes = Object.fromEntries(
        Object.entries(everything ? {} : edits).map(([kind, entries]) => [
          kind,
          entries.map(([id, record]) => record ?? {id}),
        ]),
      );
      const touched = withPiecesOf(changes, outdated);
      // What is taken off this device leaves its disk at once.
      const removes = Object.values(edits).some(entries =>
        entries.some(([, record]) => !record),
      );
      const {rows, recent} =
        (!everything && !removes && asRecent(changes, onDisk.recent)) ||
        asPieces(
          tables,
          kind => (everything ? EVERY_PIECE : touched[kind]),
          onDisk?.recent,
        );
      const next = newId();
      await storage.setMany({
        ...Object.fromEntries(rows),
        [HEAD_KEY]: JSON.stringify({
          ...head,
          format: DEVICE_FORMAT,
          kinds: KIND_NAMES,
          revision: next,
          recent,
        }),
      });
      revision = next;
      outdated = recent.rows ? touched : {};
      publish({...head, tables});
    });

  const clear = () =>
    tabs.lock('cache', async () => {
      queryClient.removeQueries({predicate: query => query !== entry});
      publish(NOTHING_CONFIRMED);
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => key.startsWith('cache/')));
    });

  const subscribe = listener =>
    queryClient.getQueryCache().subscribe(({type, query}) => {
      if (type === 'updated' && query === entry) {
        listener();
      }
    });

  return {get, open, change, clear, subscribe};
};
