// Limits that must hold across processes, so they are counted in the database.
import {addMs, msBetween} from '../../domain/calendar/calendar.js';
import {Refusal} from '../../domain/refusals.js';

const waitInWords = seconds =>
  (seconds > 2 * 3600 && `${Math.ceil(seconds / 3600)} hours`) ||
  (seconds > 90 && `${Math.ceil(seconds / 60)} minutes`) ||
  `${seconds} second${seconds === 1 ? '' : 's'}`;

export const throttle = async (db, now, key, rate, tries = 1) => {
  const {times, ms, reason = '', code = 'rate_limited'} = rate;
  const fresh = {count: tries, endsAt: addMs(now, ms)};
  const {count, endsAt} = await db
    .insertInto('throttles')
    .values({key, ...fresh})
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(eb => {
        const ifEnded = (then, otherwise) =>
          eb
            .case()
            .when('throttles.endsAt', '<=', now)
            .then(then)
            .else(otherwise)
            .end();
        return {
          count: ifEnded(tries, eb('throttles.count', '+', tries)),
          endsAt: ifEnded(fresh.endsAt, eb.ref('throttles.endsAt')),
        };
      }),
    )
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (count > times) {
    const retryAfter = Math.ceil(msBetween(now, endsAt) / 1000);
    throw new Refusal(
      code,
      `${reason} Please try again in ${waitInWords(retryAfter)}.`.trim(),
      {
        retryAfter,
      },
    );
  }
};

export const triesSoFar = async (db, now, key) =>
  (
    await db
      .selectFrom('throttles')
      .select('count')
      .where('key', '=', key)
      .where('endsAt', '>', now)
      .executeTakeFirst()
  )?.count ?? 0;

export const clearThrottle = (db, key) =>
  db.deleteFrom('throttles').where('key', '=', key).execute();

// Gives back one try that turned out not to count.
export const refundThrottle = (db, key) =>
  db
    .updateTable('throttles')
    .set(({eb}) => ({count: eb('count', '-', 1)}))
    .where('key', '=', key)
    .execute();
