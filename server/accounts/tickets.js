// Secrets that stand for a user for one purpose: the links in mail and to a download, the
// token with which "Check your email" waits, and the proof that a password was just set.
import {
  addMs,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../../domain/calendar/calendar.js';
import {PENDING_DAYS} from '../../domain/schemas/accounts.js';
import {hashToken, newToken} from './secrets.js';

const LIFETIMES = {
  confirm: 7 * DAY_MS,
  pending: PENDING_DAYS * DAY_MS,
  reset: HOUR_MS,
  passwordSet: HOUR_MS,
  download: 2 * MINUTE_MS,
};

export const issueTicket = async (
  tx,
  now,
  userId,
  purpose,
  token = newToken(),
) => {
  const expiresAt = addMs(now, LIFETIMES[purpose]);
  await tx
    .insertInto('tickets')
    .values({hash: hashToken(token), userId, purpose, expiresAt})
    .execute();
  return token;
};

export const holderOf = (db, now, token, purpose) =>
  db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .selectAll('users')
    .where('hash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const endTicketBy = (db, token, expiresAt) =>
  db
    .updateTable('tickets')
    .set({expiresAt})
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', expiresAt)
    .execute();

// A device that waits on "Check your email" keeps its token, to learn that it must sign in.
// With `evenPending` false, that token still signs in.
export const voidTickets = async (tx, userId, {evenPending = true} = {}) => {
  if (evenPending) {
    await tx
      .updateTable('tickets')
      .set({purpose: 'outdated'})
      .where('userId', '=', userId)
      .where('purpose', '=', 'pending')
      .execute();
  }
  await tx
    .deleteFrom('tickets')
    .where('userId', '=', userId)
    .where('purpose', 'not in', ['pending', 'outdated'])
    .execute();
};
