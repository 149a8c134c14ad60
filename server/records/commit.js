// The one way that a business's records change.
import {sql} from 'kysely';
import {updateDerivedFields} from '../../domain/records/derivedFields.js';
import {fieldRefusal} from '../../domain/refusals.js';
import {describeChanges} from '../changes/describe.js';
import {earlierWrite, logWrite} from '../changes/writeLog.js';
import {databaseOf, prepared, preparedUnawaited} from '../db/prepared.js';
import {statementsFor, storeChanges} from '../db/storeChanges.js';
import {runEffects} from './effects.js';
import {openBooks} from './openBooks.js';
import {ruleRunner, WRITE_BUDGET} from './ruleRunner.js';

// Raising the counter locks the row, which puts a business's writes in order.
const raiseCounter = preparedUnawaited(db =>
  db
    .updateTable('business')
    .set({counter: sql`counter + 1`})
    .where('id', '=', 'businessId'),
);

const readCounter = prepared(db =>
  db.selectFrom('business').select('counter').where('id', '=', 'businessId'),
);

// Runs `work`, unless the write is a repeat. Nothing of its books is stored yet.
const decide = async (server, tx, options, work) => {
  const {member, key, request, rulesOnly} = options;
  const {books, counter, isActive, isLogged} = await openBooks(
    server,
    tx,
    options,
  );
  const earlier = isLogged && (await earlierWrite(tx, member, key));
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
  // A transaction on SQLite keeps out every business, so rules run ahead of it.
  // What they decide stands if the counter shows that no write came between.
  const ahead =
    rulesOnly &&
    databaseOf(db) === 'sqlite' &&
    (await decide(server, db, options, work));
  return db.transaction().execute(async tx => {
    await raiseCounter(tx, member);
    const stands =
      ahead && ahead.counter === (await readCounter(tx, member))[0]?.counter;
    const decided = stands ? ahead : await decide(server, tx, options, work);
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
//   likelyRead    the `{kind, id}` of a record that `work` will probably ask for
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
