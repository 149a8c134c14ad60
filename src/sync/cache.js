// The records that the server has confirmed: in react-query's cache, and on disk
// in pieces, so that an edit rewrites only its piece.
import {v4 as newId} from 'uuid';
import {KIND_NAMES} from '~domain/records/kinds';
import {DEVICE_FORMAT, upgraded} from '~redux/deviceFormat';
import {editsOf, editTables, EMPTY_TABLES} from './table';

const CONFIRMED_KEY = ['confirmed'];

const PIECES_A_KIND = 32;
const HEAD_KEY = 'cache/head';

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

export const createCache = ({queryClient, storage, tabs}) => {
  // Names what is on disk, as this tab last left or found it.
  let revision = null;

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
    const {format, revision: found, ...stored} = (await readHead()) ?? {};
    if (!(format <= DEVICE_FORMAT) || stored.memberId !== memberId) {
      return NOTHING_CONFIRMED;
    }
    const {kinds, ...head} = upgraded('cacheHead', format, stored);
    // A kind that is new to this app starts empty, and the feed fills it.
    const held = KIND_NAMES.filter(kind => kinds.includes(kind));
    const keysOf = kind => EVERY_PIECE.map(piece => pieceKey(kind, piece));
    const pieces = await storage.getMany(held.flatMap(keysOf));
    const changes = Object.fromEntries(
      held.map(kind => [
        kind,
        keysOf(kind).flatMap(key => JSON.parse(pieces[key])),
      ]),
    );
    // Otherwise the next change writes every piece.
    revision = held.length === KIND_NAMES.length ? found : null;
    return {
      ...head,
      tables: editTables(
        EMPTY_TABLES,
        editsOf({changes, schema: head.serverSchema}),
      ),
    };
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
      // After another tab has written, its pieces may be older than this cursor.
      const everything = afresh || (await readHead())?.revision !== revision;
      const pieces = KIND_NAMES.filter(
        kind => everything || edits[kind],
      ).flatMap(kind =>
        serialise(
          tables,
          kind,
          everything ? EVERY_PIECE : edits[kind].map(([id]) => pieceOf(id)),
        ),
      );
      const next = newId();
      await storage.setMany({
        ...Object.fromEntries(pieces),
        [HEAD_KEY]: JSON.stringify({
          ...head,
          format: DEVICE_FORMAT,
          kinds: KIND_NAMES,
          revision: next,
        }),
      });
      revision = next;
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
