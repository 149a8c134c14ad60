// A mail is a row, written in the same transaction as what it is about.
import {randomUUID} from 'node:crypto';
import {addMs, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {spendMailAllowance} from './allowance.js';

// How long mail waits for a device that has more to send and has gone quiet.
const PATIENCE_MS = 2 * MINUTE_MS;

const rowOf = (
  now,
  {type, to, details, businessId = null, waitsFor = null},
) => ({
  id: randomUUID(),
  businessId,
  type,
  recipient: to,
  details: JSON.stringify(details),
  attempts: 0,
  dueAt: waitsFor ? addMs(now, PATIENCE_MS) : now,
  waitsFor,
  createdAt: now,
});

// For mail that no business chose to send, so it counts toward no allowance.
// Without a `businessId` it is account mail, which goes first.
export const queueMail = (tx, now, mail) =>
  tx.insertInto('mails').values(rowOf(now, mail)).execute();

// The mail that a write's rules asked for. `waitsFor` is the sign-in of a device
// whose queue may still change what the mail says.
export const queueBusinessMail = async (tx, settings, books, waitsFor) => {
  const {effects, businessId, now} = books;
  if (!effects.length) {
    return;
  }
  await spendMailAllowance(tx, settings, books, effects);
  const rows = effects.map(({type, to, ...about}) => {
    const details = {...about, wasQueued: !!waitsFor};
    return rowOf(now, {type, to, details, businessId, waitsFor});
  });
  await tx.insertInto('mails').values(rows).execute();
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
