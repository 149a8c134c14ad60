// A mail is a row, written in the same transaction as what it is about.
import {randomUUID} from 'node:crypto';
import {RATES} from '../../domain/limits.js';
import {throttle} from '../accounts/throttle.js';

export const queueMail = async (
  tx,
  now,
  {type, to, details, businessId = null},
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
      dueAt: now,
      createdAt: now,
    })
    .execute();
};
