// Signing in with a password, and changing or resetting it.
import {RATES} from '../../domain/limits.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {hashPassword, newToken, passwordMatches} from './secrets.js';
import {closeOtherSessions, openSession} from './sessions.js';
import {expiredLink, withAccountMail} from './signUp.js';
import {clearThrottle, refundThrottle, throttle} from './throttle.js';
import {holderOf, issueTicket, voidTickets} from './tickets.js';
import {changeUser, userWith} from './users.js';

// A sign-up at a taken address, which must look like one that awaits confirming.
const DECOY = {confirmedAt: null};

const accountWithPassword = async ({db, clock}, {email, password}) => {
  const key = `guess ${email}`;
  await throttle(db, clock.now(), key, RATES.wrongPasswordsForAccount);
  const user = await userWith(db, 'email', email);
  const isOwn = await passwordMatches(user, password);
  if (isOwn && user.confirmedAt) {
    await clearThrottle(db, key);
    return user;
  }
  const isDecoy = await passwordMatches(
    {passwordHash: user?.decoyHash},
    password,
  );
  if (!isOwn && !isDecoy) {
    return null;
  }
  // Anyone can set such a password, so it must not wipe out their wrong guesses.
  await refundThrottle(db, key);
  return isOwn ? user : DECOY;
};

export const userWithPassword = async (server, credentials) => {
  const user = await accountWithPassword(server, credentials);
  return user?.confirmedAt ? user : null;
};

export const signIn = async (server, credentials) => {
  const user = await accountWithPassword(server, credentials);
  if (!user) {
    throw new Refusal('bad_credentials');
  }
  if (!user.confirmedAt) {
    const pendingToken = user.id
      ? await issueTicket(server.db, server.clock.now(), user.id, 'pending')
      : newToken();
    throw new Refusal('email_unconfirmed', null, {pendingToken});
  }
  return openSession(server.db, server.clock.now(), {userId: user.id});
};

// Setting a password uses up the link or the old password that allowed it. An
// `attempt` names the call, so that its repeat after a lost reply still succeeds.
const alreadySetBy = async ({db, clock}, attempt, password) => {
  const user =
    attempt && (await holderOf(db, clock.now(), attempt, 'passwordSet'));
  return user && (await passwordMatches(user, password)) ? user : null;
};

const setPassword = async (
  {db, clock},
  user,
  password,
  {attempt, keptFamily},
) => {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async tx => {
    // A reset link proves the address as well as a confirmation link does.
    const confirmedAt = user.confirmedAt ?? clock.now();
    await changeUser(tx, user.id, {passwordHash, confirmedAt});
    await voidTickets(tx, user.id);
    if (attempt) {
      await issueTicket(tx, clock.now(), user.id, 'passwordSet', attempt);
    }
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

const needResetLink = async ({db, clock}, token) => {
  const user = await holderOf(db, clock.now(), token, 'reset');
  if (!user) {
    throw expiredLink();
  }
  return user;
};

export const previewReset = async (server, {token}) => ({
  email: (await needResetLink(server, token)).email,
});

export const resetWithLink = async (server, {token, password}, {key}) => {
  const attempt = key && `${token} ${key}`;
  const served = await alreadySetBy(server, attempt, password);
  if (served) {
    return {email: served.email};
  }
  const user = await needResetLink(server, token);
  await setPassword(server, user, password, {attempt});
  return {email: user.email};
};

export const changePassword = async (server, body, {userId, family, key}) => {
  const attempt = key && `${family} ${key}`;
  if (await alreadySetBy(server, attempt, body.password)) {
    return;
  }
  const {email} = await userWith(server.db, 'id', userId);
  const password = body.currentPassword;
  const user = await userWithPassword(server, {email, password});
  if (!user) {
    throw fieldRefusal('currentPassword', 'That is not your current password.');
  }
  await setPassword(server, user, body.password, {attempt, keptFamily: family});
};
