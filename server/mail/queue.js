// A mail is a row, written in the same transaction as what it is about.
import {randomUUID} from 'node:crypto';
import {addMs, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {RATES} from '../../domain/limits.js';
import {throttle} from '../accounts/throttle.js';

// How long mail waits for a device that has more to send and has gone quiet.
const PATIENCE_MS = 2 * MINUTE_MS;

// `waitsFor` is the sign-in of a device whose queue may still change what the mail says.
export const queueMail = async (
  tx,
  now,
  {type, to, details, businessId = null, waitsFor = null},
) => {
  if (businessId) {
    await throttle(tx, now, `mail ${businessId}`, RATES.mailsFromBusiness);
  }
  await tx
    .insertInto('mails')
    .values({
      id: randomUUID(),
      businessId,
      type,
      recipient: to,
      details: JSON.stringify(details),
      attempts: 0,
      dueAt: waitsFor ? addMs(now, PATIENCE_MS) : now,
      waitsFor,
      createdAt: now,
    })
    .execute();
};

const changeWaiting = (db, waitsFor, fields) =>
  db
    .updateTable('mails')
    .set(fields)
    .where('waitsFor', '=', waitsFor)
    .returning('id')
    .execute();

export const keepMailWaiting = ({db, clock}, waitsFor) =>
  changeWaiting(db, waitsFor, {dueAt: addMs(clock.now(), PATIENCE_MS)});

export const releaseWaitingMail = async ({db, clock, mailer}, waitsFor) => {
  const fields = {dueAt: clock.now(), waitsFor: null};
  if ((await changeWaiting(db, waitsFor, fields)).length) {
    mailer.wake();
  }
};
