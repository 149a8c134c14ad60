// The one way that a business's records change.
import {sql} from 'kysely';
import {Books} from '../../domain/records/books.js';
import {updateDerivedFields} from '../../domain/records/derivedFields.js';
import {KINDS} from '../../domain/records/kinds.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {describeChanges} from '../changes/describe.js';
import {earlierWrite, logWrite} from '../changes/writeLog.js';
import {databaseOf, prepared} from '../db/prepared.js';
import {recordJson} from '../db/recordJson.js';
import {selectRecords} from '../db/records.js';
import {statementsFor, storeChanges} from '../db/storeChanges.js';
import {runEffects} from './effects.js';
import {ruleRunner, WRITE_BUDGET} from './ruleRunner.js';

// The member is read again, since a request's body may take minutes to arrive.
const businessAndRole = (db, eb) => [
  recordJson(db, 'business', Object.keys(KINDS.business.fields)).as('business'),
  selectRecords(eb, 'businessId', 'members', ['role'])
    .where('id', '=', 'memberId')
    .where('status', '=', sql.lit('active'))
    .as('activeRole'),
];

// Raising the counter locks the row, which puts a business's writes in order.
const raiseCounter = prepared(db =>
  db
    .updateTable('business')
    .set({counter: sql`counter + 1`})
    .where('id', '=', 'businessId')
    .returning(eb => ['counter', ...businessAndRole(db, eb)]),
);

const foreseeCounter = prepared(db =>
  db
    .selectFrom('business')
    .select(eb => [sql`counter + 1`.as('counter'), ...businessAndRole(db, eb)])
    .where('id', '=', 'businessId'),
);

// Runs `work`, unless the write is a repeat. Nothing of its books is stored yet.
const decide = async (server, tx, raised, options, work) => {
  const {member, key, request, rulesOnly} = options;
  if (!raised) {
    throw new Refusal('removed');
  }
  const {counter, business, activeRole} = raised;
  const books = new Books({
    business: Object.assign(JSON.parse(business), {counter}),
    member: {...member, role: activeRole ?? member.role},
    now: server.clock.now(),
    onServer: true,
  });
  const isActive = !!activeRole;
  const earlier = await earlierWrite(tx, member, key);
  if (earlier) {
    if (earlier.request !== request) {
      throw fieldRefusal(
        'Idempotency-Key',
        'That Idempotency-Key was used for a different request.',
      );
    }
    return {
      books,
      counter,
      isActive,
      earlier,
      results: JSON.parse(earlier.results),
    };
  }
  const run = ruleRunner(tx, member.businessId, rulesOnly && WRITE_BUDGET);
  const results = (await work({books, tx, run, isActive})) ?? [];
  await run(updateDerivedFields(books));
  const statements = await statementsFor(books.changes);
  return {books, counter, isActive, results, statements};
};

// Gives what to do once the transaction has committed.
const store = async (server, tx, decided, options) => {
  const {books, counter, results, statements} = decided;
  const {member, key = null, request, mailWaitsFor} = options;
  const {businessId, changes, now} = books;
  await storeChanges(tx, businessId, statements);
  const afterwards = await runEffects(server, {books, tx}, mailWaitsFor);
  await logWrite(tx, {
    businessId,
    counter,
    memberId: member.id,
    key,
    request,
    results: JSON.stringify(results),
    touched: JSON.stringify(describeChanges(changes, now)),
    at: now,
  });
  return afterwards;
};

const transact = async (server, options, work) => {
  const {db} = server;
  const {member, rulesOnly, answer} = options;
  const caller = {businessId: member.businessId, memberId: member.id};
  // A transaction on SQLite keeps out every business, so rules run ahead of it.
  // What they decide stands if the counter shows that no write came between.
  const ahead =
    rulesOnly &&
    databaseOf(db) === 'sqlite' &&
    (await decide(
      server,
      db,
      (await foreseeCounter(db, caller))[0],
      options,
      work,
    ));
  return db.transaction().execute(async tx => {
    const [raised] = await raiseCounter(tx, caller);
    const decided =
      ahead && ahead.counter === raised?.counter
        ? ahead
        : await decide(server, tx, raised, options, work);
    const {books, isActive, earlier, results} = decided;
    const afterwards = earlier
      ? null
      : await store(server, tx, decided, options);
    const run = ruleRunner(tx, member.businessId);
    const records = await answer?.({books, tx, run, isActive}, results);
    return {counter: (earlier ?? decided).counter, records, afterwards};
  });
};

// One transaction: the counter, `work`, its changes and their line in the log.
// `work({books, tx, run})` gives the `{kind, id}` of each record to answer with.
//   member, key, request  who writes, and what a repeat is known by
//   answer        turns those ids into the reply, also for a repeat
//   mailWaitsFor  see ../mail/queue.js
//   rulesOnly     true when `work` changes nothing but `books`. It then has a budget of
//                 time and memory, and may be run twice
export const commit = async (server, options, work) => {
  const {businessId} = options.member;
  const outcome = await server.inWritingTurn(businessId, () =>
    transact(server, options, work),
  );
  server.watcher.announce(businessId, outcome.counter);
  await outcome.afterwards?.();
  return outcome;
};
