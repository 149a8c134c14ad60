// The one way that a business's records change.
import {sql} from 'kysely';
import {Books} from '../../domain/records/books.js';
import {updateDerivedFields} from '../../domain/records/derivedFields.js';
import {KINDS} from '../../domain/records/kinds.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {describeChanges} from '../changes/describe.js';
import {earlierWrite, logWrite} from '../changes/writeLog.js';
import {prepared} from '../db/prepared.js';
import {
  fromRow,
  recordsWhere,
  selectRecords,
  storeChange,
} from '../db/records.js';
import {runEffects} from './effects.js';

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
const raiseCounter = prepared(db =>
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

// One transaction: the counter, `work`, its changes and their line in the log.
// `work({books, tx, run})` gives the `{kind, id}` of each record to answer with.
// `answer` turns those into the reply, and also serves a repeat of `key`.
export const commit = async (
  server,
  {member, key = null, request, mailWaitsFor, answer = () => undefined},
  work,
) => {
  const {businessId, id: memberId} = member;
  const outcome = await server.db.transaction().execute(async tx => {
    const [raised] = await raiseCounter(tx, {businessId, memberId});
    if (!raised) {
      throw new Refusal('removed');
    }
    const {activeRole, ...row} = raised;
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
    const earlier = await earlierWrite(tx, member, key);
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
    const afterwards = await runEffects(server, context, mailWaitsFor);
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
