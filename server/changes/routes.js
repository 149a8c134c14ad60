// The change feed, and older records for a device that asks for them.
import {JOB_PARTS, KINDS} from '../../domain/records/kinds.js';
import {
  integerField,
  parseWith,
  recordOf,
  textField,
} from '../../domain/schemas/fields.js';
import {prepared} from '../db/prepared.js';
import {demandActive, findCaller} from '../http/caller.js';
import {listRecords} from '../records/list.js';
import {LIST_QUERIES} from '../records/listFilters.js';
import {needVisible} from '../records/visibility.js';
import {readCursor, writeCursor} from './cursor.js';
import {logPage} from './log.js';
import {RecordSet} from './recordSet.js';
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
const feedPage = async (server, member, since, head) => {
  const cursor = readCursor(since, head, member);
  const loading = !cursor || !!cursor.place;
  const {changes, removed, place, counter} = loading
    ? {
        counter: (cursor ?? head).counter,
        ...(await workingSetPage(server, member, cursor?.place ?? [0, ''])),
      }
    : await logPage(server, member, cursor.counter, head.counter);
  return {
    cursor: writeCursor(head.generation, member, counter, place),
    counter,
    generation: head.generation,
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
    {config: {summary: 'What changed since a cursor', query: feedQuery}},
    async (request, reply) => {
      const {since, wait} = parseWith(feedQuery, request.query);
      let {member} = request.caller;
      let head = await headOf(db, member);
      const cursor = readCursor(since, head, member);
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
        head = await headOf(db, member);
      }
      return sendCompressed(reply, await feedPage(server, member, since, head));
    },
  );

  for (const kind of ['jobs', ...JOB_PARTS]) {
    const {path, noun} = KINDS[kind];
    const withWholeJobs = load => async (request, reply) => {
      const {member} = request.caller;
      const {counter} = await headOf(db, member);
      const {records, nextCursor = null} = await load(member, request);
      const recordSet = new RecordSet(server, member);
      recordSet.add(kind, records);
      await recordSet.addWholeJobs(
        records.map(record => (kind === 'jobs' ? record.id : record.jobId)),
      );
      const {changes} = await recordSet.forMember();
      return sendCompressed(reply, {counter, changes, nextCursor});
    };

    app.get(
      `/history${path}`,
      {
        config: {
          summary: `List each ${noun} with its whole job`,
          query: LIST_QUERIES[kind],
        },
      },
      withWholeJobs(async (member, {query}) => {
        const {json, nextCursor} = await listRecords(db, member, kind, query);
        return {records: JSON.parse(json), nextCursor};
      }),
    );

    app.get(
      `/history${path}/:id`,
      {config: {summary: `Get one ${noun} with its whole job`}},
      withWholeJobs(async (member, {params}) => ({
        records: [await needVisible(db, member, kind, params.id)],
      })),
    );
  }
};
