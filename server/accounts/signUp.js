// Signing up and confirming. No answer tells whether an address has an account.
import {addMs, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {RATES} from '../../domain/limits.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {queueMail} from '../mail/queue.js';
import {hashPassword, newToken} from './secrets.js';
import {openSession} from './sessions.js';
import {clearThrottle, throttle} from './throttle.js';
import {endTicketBy, holderOf, issueTicket, voidTickets} from './tickets.js';
import {changeUser, claimAddress, keepDecoy, userWith} from './users.js';

const RESEND_GAP = {times: 1, ms: MINUTE_MS};
// Long enough to ask again after a lost reply.
const PENDING_TOKEN_AFTERLIFE_MS = 10 * MINUTE_MS;

// Runs `work` in a transaction that may mail `email`.
export const withAccountMail = async ({db, clock, mailer}, email, work) => {
  const now = clock.now();
  const result = await db.transaction().execute(async tx => {
    await throttle(tx, now, `mail ${email}`, RATES.accountMailsToAddress);
    const mail = (type, details) =>
      queueMail(tx, now, {type, to: email, details});
    return work({tx, now, mail});
  });
  mailer.wake();
  return result;
};

export const signUp = async (server, {email, password, name = null}) => {
  const passwordHash = await hashPassword(password);
  return withAccountMail(server, email, async ({tx, now, mail}) => {
    await clearThrottle(tx, `resend ${email}`);
    await throttle(tx, now, `resend ${email}`, RESEND_GAP);
    const user = await claimAddress(tx, now, {email, passwordHash, name});
    if (!user) {
      await keepDecoy(tx, email, passwordHash);
      await mail('alreadySignedUp', {});
      return {pendingToken: newToken()};
    }
    await voidTickets(tx, user.id);
    await mail('confirm', {
      token: await issueTicket(tx, now, user.id, 'confirm'),
    });
    return {pendingToken: await issueTicket(tx, now, user.id, 'pending')};
  });
};

export const resendConfirmation = (server, {email}) =>
  withAccountMail(server, email, async ({tx, now, mail}) => {
    await throttle(tx, now, `resend ${email}`, RESEND_GAP);
    const user = await userWith(tx, 'email', email);
    if (user?.confirmedAt) {
      await mail('alreadySignedUp', {});
    } else if (user) {
      const token = await issueTicket(tx, now, user.id, 'confirm');
      await mail('confirm', {token});
    }
  });

export const expiredLink = () =>
  fieldRefusal(
    'token',
    'This link has expired, has been used, or was replaced by a newer one.',
  );

export const confirmEmail = async ({db, clock}, {token}) => {
  const now = clock.now();
  const user = await holderOf(db, now, token, 'confirm');
  if (!user) {
    throw expiredLink();
  }
  if (!user.confirmedAt) {
    await changeUser(db, user.id, {confirmedAt: now});
  }
  return {email: user.email};
};

export const signInWhenConfirmed = async ({db, clock}, pendingToken) => {
  const now = clock.now();
  const user = await holderOf(db, now, pendingToken, 'pending');
  if (!user?.confirmedAt) {
    const outdated = await holderOf(db, now, pendingToken, 'outdated');
    throw new Refusal(
      outdated?.confirmedAt ? 'bad_credentials' : 'email_unconfirmed',
    );
  }
  await endTicketBy(db, pendingToken, addMs(now, PENDING_TOKEN_AFTERLIFE_MS));
  return openSession(db, now, {userId: user.id});
};
