// Takes one mail from the queue and tries it. Several processes may share the queue.
import {addMs, HOUR_MS, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {addressesIn} from '../../domain/contacts/emailLists.js';
import {isOutage} from '../http/outages.js';
import {MOST_FAULTS, NEVER} from './held.js';
import {LETTERS} from './letters.js';
import {createSender} from './transport.js';

// If a process dies while sending, another takes the mail up after this long.
const CLAIM_MS = 5 * MINUTE_MS;
// About five days of a mail server saying "later".
export const MOST_ATTEMPTS = 500;

const retryDelay = attempts => Math.min(1000 * 2 ** attempts, HOUR_MS / 4);

// Only a refusal of this recipient or message is final; a bad sign-in is not.
const isFinal = error =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

const passesByItself = error =>
  isOutage(error) || error.code === 'rate_limited' || error.isEarly;

// A claim counts as a fault until the try has ended well enough to take it back.
const claimNext = async ({db, clock}, businessId) => {
  const now = clock.now();
  const next = db
    .selectFrom('mails')
    .select('id')
    .where('businessId', businessId ? '=' : 'is', businessId)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1);
  const mail = await db
    .updateTable('mails')
    .set(({eb}) => ({
      dueAt: addMs(now, CLAIM_MS),
      waitsFor: null,
      attempts: eb('attempts', '+', 1),
      faults: eb('faults', '+', 1),
    }))
    .where('id', '=', next)
    .where('dueAt', '<=', now)
    .returningAll()
    .executeTakeFirst();
  return mail && {...mail, details: JSON.parse(mail.details)};
};

// Gives `businessId => whether a mail was due`. Account mail belongs to no business: null.
export const createDeliverer = server => {
  const {db, clock, log, settings} = server;
  const send = createSender(server);

  const attempt = async mail => {
    let message;
    try {
      if (mail.faults > MOST_FAULTS) {
        throw new Error('The server stopped each time that it was tried.');
      }
      message = await LETTERS[mail.type].compose(server, mail);
      if (!message) {
        return {state: 'dropped'};
      }
      const to = addressesIn(mail.recipient).map(address => ({address}));
      const messageId = `<${mail.id}@${new URL(server.publicUrl).hostname}>`;
      const sent = await send(
        {from: settings.mailFrom, messageId, ...message, to},
        mail,
      );
      return {state: 'sent', refused: sent?.rejectedErrors};
    } catch (error) {
      // A spam filter's refusal may quote the link.
      const reason = error.message.replace(/token=\S+/g, 'token=…');
      log.error(`Mail for ${mail.recipient} was not sent: ${reason}`);
      return {
        state: isFinal(error) ? 'failed' : 'retrying',
        error,
        couldNotBeMade: !message && !passesByItself(error),
      };
    }
  };

  // Gives the outcome to report.
  const settle = async ({id, attempts, ...mail}, outcome) => {
    if (outcome.state !== 'retrying') {
      await db.deleteFrom('mails').where('id', '=', id).execute();
      return outcome;
    }
    const faults = outcome.couldNotBeMade ? mail.faults : 0;
    const givesUp = faults >= MOST_FAULTS || attempts >= MOST_ATTEMPTS;
    const next = givesUp
      ? {dueAt: NEVER, faults: MOST_FAULTS}
      : {dueAt: addMs(clock.now(), retryDelay(attempts)), faults};
    await db.updateTable('mails').set(next).where('id', '=', id).execute();
    if (givesUp) {
      log.error(
        `Mail ${id} keeps failing, and is set aside. See "held-mail list".`,
      );
    }
    return givesUp ? {...outcome, state: 'failed'} : outcome;
  };

  return async businessId => {
    const mail = await claimNext(server, businessId);
    if (mail) {
      const outcome = await settle(mail, await attempt(mail));
      await LETTERS[mail.type]?.report?.(server, mail, outcome);
    }
    return !!mail;
  };
};
