// The change feed, and older records for a device that asks for them.
import {JOB_PARTS, KINDS} from '../../domain/records/kinds.js';
import {SCHEMA_VERSION} from '../../domain/records/versions.js';
import {
  integerField,
  parseWith,
  recordOf,
  textField,
} from '../../domain/schemas/fields.js';
import {prepared} from '../db/prepared.js';
import {demandActive, findCaller} from '../http/caller.js';
import {LIST_QUERIES} from '../records/listFilters.js';
import {needVisible} from '../records/visibility.js';
import {cursorOwner, readCursor, writeCursor} from './cursor.js';
import {historyOfOne, historyPage} from './history.js';
import {logPage} from './log.js';
import {workingSetPage} from './workingSet.js';

const LONGEST_WAIT_SECONDS = 55;

const feedQuery = recordOf({since: textField(), wait: integerField(0, 1e6)});

const heads = prepared(db =>
  db
    .selectFrom(['business', 'installation'])
    .select(['counter', 'generation'])
    .where('business.id', '=', 'businessId'),
);

const headOf = async (db, member) => (await heads(db, member))[0];

// The head is read first, so rows may be newer than the cursor, never older.
const feedPage = async (server, member, {since, appSchema}, head) => {
  const owner = cursorOwner(head, member, appSchema);
  const cursor = readCursor(since, owner, head);
  const loading = !cursor || !!cursor.place;
  const {changes, removed, place, rest, counter} = loading
    ? {
        counter: (cursor ?? head).counter,
        ...(await workingSetPage(server, member, cursor ?? {place: [0, '']})),
      }
    : await logPage(server, member, cursor, head.counter);
  return {
    cursor: writeCursor(owner, {counter, place, rest}),
    counter,
    generation: head.generation,
    schema: SCHEMA_VERSION,
    reset: !cursor,
    loading: !!place,
    more: !!place || counter < head.counter,
    now: server.clock.now(),
    changes,
    removed,
  };
};

const sendCompressed = (reply, body) => {
  reply.type('application/json').compress(JSON.stringify(body));
  return reply;
};

export const changeRoutes = (app, server) => {
  const {db, watcher} = server;

  app.get(
    '/changes',
    {
      config: {
        summary: 'What changed since a cursor',
        ability: 'work',
        query: feedQuery,
      },
    },
    async (request, reply) => {
      const {since, wait} = parseWith(feedQuery, request.query);
      let {member} = request.caller;
      let head = await headOf(db, member);
      const appSchema = parseInt(request.headers['schema-version'], 10) || 0;
      const cursor = readCursor(
        since,
        cursorOwner(head, member, appSchema),
        head,
      );
      if (wait && cursor?.counter === head.counter && !cursor.place) {
        const askedAt = server.clock.now();
        const ms = Math.min(wait, LONGEST_WAIT_SECONDS) * 1000;
        await watcher.waitPast(member.businessId, head.counter, ms, reply.raw);
        if (reply.raw.destroyed) {
          return reply.send();
        }
        // A sign-out during the wait counts. The token's running out does not.
        const caller = await findCaller(server, request, askedAt);
        demandActive(caller);
        member = caller.member;
        head = await server.shareRead(
          `head of ${member.businessId} since ${head.counter}`,
          () => headOf(db, member),
        );
      }
      return sendCompressed(
        reply,
        await feedPage(server, member, {since, appSchema}, head),
      );
    },
  );

  for (const kind of ['jobs', ...JOB_PARTS]) {
    const {path, noun} = KINDS[kind];
    const withWholeJobs = load => async (request, reply) => {
      const {member} = request.caller;
      const {counter} = await headOf(db, member);
      const {changes, nextCursor} = await load(member, request);
      return sendCompressed(reply, {
        counter,
        schema: SCHEMA_VERSION,
        changes,
        nextCursor,
      });
    };

    app.get(
      `/history${path}`,
      {
        config: {
          summary: `List each ${noun} with its whole job`,
          ability: 'work',
          query: LIST_QUERIES[kind],
        },
      },
      withWholeJobs((member, {query}) =>
        historyPage(server, member, kind, query),
      ),
    );

    app.get(
      `/history${path}/:id`,
      {
        config: {
          summary: `Get one ${noun} with its whole job`,
          ability: 'work',
        },
      },
      withWholeJobs(async (member, {params}) =>
        historyOfOne(
          server,
          member,
          kind,
          await needVisible(db, member, kind, params.id),
        ),
      ),
    );
  }
};
