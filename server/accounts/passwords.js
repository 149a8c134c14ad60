// Signing in with a password, and changing or resetting it.
import {MINUTE_MS} from '../../domain/calendar.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {hashPassword, passwordMatches} from './secrets.js';
import {closeOtherSessions, openSession} from './sessions.js';
import {expiredLink, withAccountMail} from './signUp.js';
import {clearThrottle, throttle} from './throttle.js';
import {holderOf, issueTicket, voidTickets} from './tickets.js';
import {changeUser, userWith} from './users.js';

// Counted by email address, so a crew behind one network address is never locked out.
const WRONG_GUESSES = {times: 15, ms: 15 * MINUTE_MS};

export const userWithPassword = async ({db, clock}, {email, password}) => {
  await throttle(db, clock.now(), `guess ${email}`, WRONG_GUESSES);
  const user = await userWith(db, 'email', email);
  if (!(await passwordMatches(user, password))) {
    return null;
  }
  await clearThrottle(db, `guess ${email}`);
  return user;
};

export const signIn = async (server, credentials) => {
  const user = await userWithPassword(server, credentials);
  if (!user) {
    throw new Refusal('bad_credentials');
  }
  if (!user.confirmedAt) {
    throw new Refusal('email_unconfirmed');
  }
  return openSession(server.db, server.clock.now(), {userId: user.id});
};

const setPassword = async ({db, clock}, user, password, keptFamily) => {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async tx => {
    // A reset link proves the address as well as a confirmation link does.
    const confirmedAt = user.confirmedAt ?? clock.now();
    await changeUser(tx, user.id, {passwordHash, confirmedAt});
    await voidTickets(tx, user.id);
    await closeOtherSessions(tx, user.id, keptFamily);
    await clearThrottle(tx, `guess ${user.email}`);
  });
};

export const mailResetLink = (server, {email}) =>
  withAccountMail(server, email, async ({tx, now, mail}) => {
    const user = await userWith(tx, 'email', email);
    if (user) {
      await mail('reset', {
        token: await issueTicket(tx, now, user.id, 'reset'),
      });
    }
  });

export const resetWithLink = async (server, {token, password}) => {
  const user = await holderOf(server.db, server.clock.now(), token, 'reset');
  if (!user) {
    throw expiredLink();
  }
  await setPassword(server, user, password);
  return {email: user.email};
};

export const changePassword = async (server, body, {userId, family}) => {
  const {email} = await userWith(server.db, 'id', userId);
  const password = body.currentPassword;
  const user = await userWithPassword(server, {email, password});
  if (!user) {
    throw fieldRefusal('currentPassword', 'That is not your current password.');
  }
  await setPassword(server, user, body.password, family);
};
