// The one way that a business's records change.
import {sql} from 'kysely';
import {Books} from '../../domain/records/books.js';
import {updateDerivedFields} from '../../domain/records/derivedFields.js';
import {KINDS} from '../../domain/records/kinds.js';
import {demand, present} from '../../domain/records/permissions.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {isReadOnly} from '../../domain/subscription/subscription.js';
import {describeChanges} from '../changes/describe.js';
import {prepared, preparedInsert} from '../db/prepared.js';
import {
  fromRow,
  recordsWhere,
  selectRecords,
  storeChange,
} from '../db/records.js';
import {runEffects} from '../records/effects.js';
import {demandActive} from './caller.js';

const KEY_LENGTH = 200;

// Runs a domain rule, answering its reads from the database.
const ruleRunner = (db, businessId) => async rule => {
  let step = rule.next();
  while (!step.done) {
    const {kind, criteria} = step.value;
    step = rule.next(await recordsWhere(db, businessId, kind, criteria));
  }
  return step.value;
};

// Raising the counter locks the row, which puts a business's writes in order.
// The member is read again with it, since a request's body may take minutes to arrive.
const takeTurn = prepared(db =>
  db
    .updateTable('business')
    .set({counter: sql`counter + 1`})
    .where('id', '=', 'businessId')
    .returning(eb => [
      'counter',
      ...Object.keys(KINDS.business.fields),
      selectRecords(eb, 'businessId', 'members', ['role'])
        .where('id', '=', 'memberId')
        .where('status', '=', sql.lit('active'))
        .as('activeRole'),
    ]),
);

const earlierWrites = prepared(db =>
  db
    .selectFrom('writes')
    .select(['counter', 'request', 'results'])
    .where('businessId', '=', 'businessId')
    .where('memberId', '=', 'memberId')
    .where('key', '=', 'key'),
);

const logWrite = preparedInsert('writes', [
  'businessId',
  'counter',
  'memberId',
  'key',
  'request',
  'results',
  'touched',
  'at',
]);

// One transaction: the counter, `work`, its changes and their line in the log.
// `work({books, tx, run})` gives the `{kind, id}` of each record to answer with.
// `answer` turns those into the reply, and also serves a repeat of `key`.
export const commit = async (
  server,
  {member, key = null, request, answer = () => undefined},
  work,
) => {
  const {businessId, id: memberId} = member;
  const outcome = await server.db.transaction().execute(async tx => {
    const [turn] = await takeTurn(tx, {businessId, memberId});
    if (!turn) {
      throw new Refusal('removed');
    }
    const {activeRole, ...row} = turn;
    const business = fromRow('business', row);
    const now = server.clock.now();
    const books = new Books({
      business,
      member: {...member, role: activeRole ?? member.role},
      now,
      onServer: true,
    });
    const run = ruleRunner(tx, businessId);
    const context = {books, tx, run, isActive: !!activeRole};
    const [earlier] = key
      ? await earlierWrites(tx, {businessId, memberId, key})
      : [];
    if (earlier) {
      if (earlier.request !== request) {
        throw fieldRefusal(
          'Idempotency-Key',
          'That Idempotency-Key was used for a different request.',
        );
      }
      const records = await answer(context, JSON.parse(earlier.results));
      return {counter: earlier.counter, records};
    }
    const results = (await work(context)) ?? [];
    await run(updateDerivedFields(books));
    const {changes} = books;
    for (const change of changes) {
      await storeChange(tx, businessId, change);
    }
    const afterwards = await runEffects(server, context);
    await logWrite(tx, {
      businessId,
      counter: business.counter,
      memberId,
      key,
      request,
      results: JSON.stringify(results),
      touched: JSON.stringify(describeChanges(changes, now)),
      at: now,
    });
    const records = await answer(context, results);
    return {counter: business.counter, records, afterwards};
  });
  server.watcher.announce(businessId, outcome.counter);
  await outcome.afterwards?.();
  return outcome;
};

// A record that is gone, or out of the caller's sight, answers with its id alone.
function* showResults(books, results, isActive) {
  const records = [];
  for (const {kind, id} of results) {
    const record = isActive && (yield* books.find(kind, id));
    const visible = record && (yield* books.isVisible(kind, record));
    records.push(
      visible ? present(books.member, kind, record, books.now) : {id},
    );
  }
  return records;
}

// A member's write over HTTP: the repeat check, then membership, read-only and
// role (the route's `config.ability`). Gives the records to answer with.
export const write = async (server, request, reply, work) => {
  const {caller} = request;
  const {ability, evenReadOnly} = request.routeOptions.config;
  const key = request.headers['idempotency-key'] || null;
  if (key?.length > KEY_LENGTH) {
    throw fieldRefusal(
      'Idempotency-Key',
      `Use at most ${KEY_LENGTH} characters.`,
    );
  }
  const {counter, records} = await commit(
    server,
    {
      member: caller.member,
      key,
      request: `${request.method} ${request.url}`,
      answer: ({books, run, isActive}, results) =>
        run(showResults(books, results, caller.isActive && isActive)),
    },
    context => {
      const {business, member, now} = context.books;
      demandActive({member, isActive: caller.isActive && context.isActive});
      if (!evenReadOnly && isReadOnly(business, now)) {
        throw new Refusal('read_only');
      }
      if (ability) {
        demand(member, ability);
      }
      return work(context);
    },
  );
  reply.header('Change-Counter', counter);
  return records;
};
