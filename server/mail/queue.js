// A mail is a row, written in the same transaction as what it is about.
import {randomUUID} from 'node:crypto';

export const queueMail = (tx, now, {type, to, details, businessId = null}) =>
  tx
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
