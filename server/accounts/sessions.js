// Signed-in devices. Each has a family of token pairs, a row a pair.
import {randomUUID} from 'node:crypto';
import {addMs, DAY_MS, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {Refusal} from '../../domain/refusals.js';
import {hashToken, newToken} from './secrets.js';

const ACCESS_MS = 15 * MINUTE_MS;
const REFRESH_MS = 90 * DAY_MS;

export const openSession = async (
  db,
  now,
  {userId, family = randomUUID(), parentHash = null},
) => {
  const tokens = {accessToken: newToken(), refreshToken: newToken()};
  await db
    .insertInto('sessions')
    .values({
      userId,
      family,
      parentHash,
      accessHash: hashToken(tokens.accessToken),
      refreshHash: hashToken(tokens.refreshToken),
      accessExpiresAt: addMs(now, ACCESS_MS),
      expiresAt: addMs(now, REFRESH_MS),
    })
    .execute();
  return tokens;
};

const sessionOf = (db, now, refreshToken = '') =>
  db
    .selectFrom('sessions')
    .select(['userId', 'family', 'refreshHash'])
    .where('refreshHash', '=', hashToken(refreshToken))
    .where('expiresAt', '>', now)
    .executeTakeFirst();

const deleteSessionsOf = (db, userId) =>
  db.deleteFrom('sessions').where('userId', '=', userId);

// Holding the user's row keeps a refresh from slipping past a sign-out.
const lockUser = (tx, id) =>
  tx.updateTable('users').set({id}).where('id', '=', id).execute();

// A refresh token works until one that it was traded for is used, because the
// reply that carried the new one may have been lost.
export const refreshSession = async (db, now, refreshToken) => {
  const found = await sessionOf(db, now, refreshToken);
  const tokens =
    found &&
    (await db.transaction().execute(async tx => {
      const {userId, family, refreshHash} = found;
      await lockUser(tx, userId);
      if (!(await sessionOf(tx, now, refreshToken))) {
        return null;
      }
      await deleteSessionsOf(tx, userId)
        .where('family', '=', family)
        .where('refreshHash', '!=', refreshHash)
        .where(eb =>
          eb('parentHash', '!=', refreshHash).or('parentHash', 'is', null),
        )
        .execute();
      return openSession(tx, now, {userId, family, parentHash: refreshHash});
    }));
  if (!tokens) {
    throw new Refusal('unauthenticated');
  }
  return tokens;
};

export const closeSession = async (db, now, refreshToken) => {
  const session = await sessionOf(db, now, refreshToken);
  if (session) {
    await db.transaction().execute(async tx => {
      await lockUser(tx, session.userId);
      await deleteSessionsOf(tx, session.userId)
        .where('family', '=', session.family)
        .execute();
    });
  }
};

export const closeOtherSessions = (tx, userId, keptFamily = '') =>
  deleteSessionsOf(tx, userId).where('family', '!=', keptFamily).execute();
