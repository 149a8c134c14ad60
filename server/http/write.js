// A member's write over HTTP: its key, its checks, and the records that answer it.
import {LIMITS} from '../../domain/limits.js';
import {demand, present} from '../../domain/records/permissions.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {isReadOnly} from '../../domain/subscription/subscription.js';
import {commit} from '../records/commit.js';
import {abilityOf, demandActive, repeatOf} from './caller.js';

// A record that is gone, or hidden from the caller, answers with its id alone.
// So do the last of a batch whose answer has grown too large.
function* showResults(books, results, isActive) {
  const records = [];
  let room = LIMITS.answerBytes;
  for (const {kind, id} of results) {
    const record = isActive && room > 0 && (yield* books.find(kind, id));
    const visible = record && (yield* books.isVisible(kind, record));
    records.push(
      visible ? present(books.member, kind, record, books.now) : {id},
    );
    if (records.length < results.length) {
      room -= JSON.stringify(records.at(-1)).length;
    }
  }
  return records;
}

// Membership and role are checked again in the transaction, after the repeat check.
export const commitAsCaller = (
  server,
  caller,
  {ability, evenReadOnly, ...options},
  work,
) =>
  commit(server, {member: caller.member, ...options}, context => {
    const {business, member, now} = context.books;
    demandActive({member, isActive: caller.isActive && context.isActive});
    if (!evenReadOnly && isReadOnly(business, now)) {
      throw new Refusal('read_only');
    }
    demand(member, ability);
    return work(context);
  });

// Gives the records to answer with.
export const write = async (
  server,
  request,
  reply,
  work,
  {rulesOnly, likelyRead} = {},
) => {
  const {caller} = request;
  const repeat = repeatOf(request);
  if (repeat.key?.length > LIMITS.idempotencyKey) {
    throw fieldRefusal(
      'Idempotency-Key',
      `Use at most ${LIMITS.idempotencyKey} characters.`,
    );
  }
  const {counter, records} = await commitAsCaller(
    server,
    caller,
    {
      key: repeat.key,
      request: repeat.request,
      rulesOnly,
      likelyRead,
      ability: abilityOf(request),
      evenReadOnly: request.routeOptions.config.evenReadOnly,
      answer: ({books, run, isActive}, results) =>
        run(showResults(books, results, caller.isActive && isActive)),
    },
    work,
  );
  reply.header('Change-Counter', counter);
  return records;
};
