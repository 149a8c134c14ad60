// Limits that must hold across processes, so they are counted in the database.
import {addMs, msBetween} from '../../domain/calendar/calendar.js';
import {Refusal} from '../../domain/refusals.js';

export const throttle = async (db, now, key, {times, ms, reason = ''}) => {
  const fresh = {count: 1, endsAt: addMs(now, ms)};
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
          count: ifEnded(1, eb('throttles.count', '+', 1)),
          endsAt: ifEnded(fresh.endsAt, eb.ref('throttles.endsAt')),
        };
      }),
    )
    .returning(['count', 'endsAt'])
    .executeTakeFirstOrThrow();
  if (count > times) {
    const retryAfter = Math.ceil(msBetween(now, endsAt) / 1000);
    const wait =
      retryAfter > 90
        ? `${Math.ceil(retryAfter / 60)} minutes`
        : `${retryAfter} second${retryAfter === 1 ? '' : 's'}`;
    throw new Refusal(
      'rate_limited',
      `${reason} Please try again in ${wait}.`.trim(),
      {
        retryAfter,
      },
    );
  }
};

export const clearThrottle = (db, key) =>
  db.deleteFrom('throttles').where('key', '=', key).execute();

// Gives back one try that turned out not to count.
export const refundThrottle = (db, key) =>
  db
    .updateTable('throttles')
    .set(({eb}) => ({count: eb('count', '-', 1)}))
    .where('key', '=', key)
    .execute();
