// Sends queued mail, with retries. Several processes may share the queue.
import {addMs, HOUR_MS, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {LETTERS} from './letters.js';
import {createSender} from './transport.js';

const LOOK_EVERY_MS = 1000;
// If a process dies while sending, another takes the mail up after this long.
const CLAIM_MS = 5 * MINUTE_MS;

const retryDelay = attempts => Math.min(1000 * 2 ** attempts, HOUR_MS / 4);

// Only a refusal of this recipient or message is final; a bad sign-in is not.
const isFinal = error =>
  error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);

export const createMailer = server => {
  const {db, clock, log, settings} = server;
  const send = createSender(server);
  let timer;
  let running = null;
  let wanted = false;

  const claimNext = async () => {
    const now = clock.now();
    const next = db
      .selectFrom('mails')
      .select('id')
      .where('dueAt', '<=', now)
      .orderBy('dueAt')
      .limit(1);
    const mail = await db
      .updateTable('mails')
      .set(({eb}) => ({
        dueAt: addMs(now, CLAIM_MS),
        waitsFor: null,
        attempts: eb('attempts', '+', 1),
      }))
      .where('id', '=', next)
      .where('dueAt', '<=', now)
      .returningAll()
      .executeTakeFirst();
    return mail && {...mail, details: JSON.parse(mail.details)};
  };

  const attempt = async mail => {
    try {
      const message = await LETTERS[mail.type].compose(server, mail);
      if (!message) {
        return {state: 'dropped'};
      }
      const to = {address: mail.recipient};
      const messageId = `<${mail.id}@${new URL(server.publicUrl).hostname}>`;
      await send({from: settings.mailFrom, messageId, ...message, to}, mail);
      return {state: 'sent'};
    } catch (error) {
      // A spam filter's refusal may quote the link.
      const reason = error.message.replace(/token=\S+/g, 'token=…');
      log.error(`Mail for ${mail.recipient} was not sent: ${reason}`);
      return {state: isFinal(error) ? 'failed' : 'retrying', error};
    }
  };

  const deliver = async mail => {
    const outcome = await attempt(mail);
    const dueAt = addMs(clock.now(), retryDelay(mail.attempts));
    const statement =
      outcome.state === 'retrying'
        ? db.updateTable('mails').set({dueAt})
        : db.deleteFrom('mails');
    await statement.where('id', '=', mail.id).execute();
    await LETTERS[mail.type].report?.(server, mail, outcome);
  };

  const drain = async () => {
    while (wanted && timer) {
      wanted = false;
      const mail = await claimNext();
      if (mail) {
        wanted = true;
        await deliver(mail);
      }
    }
  };

  const wake = () => {
    wanted = true;
    running ??= drain()
      .catch(error => log.error(`Mail is waiting: ${error.message}`))
      .finally(() => {
        running = null;
      });
  };

  return {
    wake,
    start: () => {
      timer = setInterval(wake, LOOK_EVERY_MS);
      wake();
    },
    stop: async () => {
      clearInterval(timer);
      timer = null;
      await running;
    },
  };
};
