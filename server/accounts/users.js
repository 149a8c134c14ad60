// Reading and changing a user's row.
import {randomUUID} from 'node:crypto';

export const userWith = (db, field, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(field, '=', value)
    .executeTakeFirst();

export const changeUser = (tx, id, fields) =>
  tx.updateTable('users').set(fields).where('id', '=', id).execute();

// Makes the user, or takes over one that never confirmed its address.
// Gives nothing when the address is already confirmed.
export const claimAddress = (tx, now, {email, ...details}) =>
  tx
    .insertInto('users')
    .values({id: randomUUID(), email, createdAt: now, ...details})
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet(details)
        .where('users.confirmedAt', 'is', null),
    )
    .returningAll()
    .executeTakeFirst();

// The password of a sign-up at a confirmed address. It opens nothing, but signing
// in with it must answer as it would for a new address.
export const keepDecoy = (tx, email, decoyHash) =>
  tx.updateTable('users').set({decoyHash}).where('email', '=', email).execute();

// A user is an active member of one business at a time. Gives false when they
// already are, or became one while this was under way.
export const joinBusiness = async (tx, user, member) => {
  const current = await tx
    .selectFrom('members')
    .select('id')
    .where('businessId', '=', user.businessId)
    .where('id', '=', user.memberId)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (current) {
    return false;
  }
  const {numUpdatedRows} = await tx
    .updateTable('users')
    .set({businessId: member.businessId, memberId: member.id})
    .where('id', '=', user.id)
    .where('memberId', user.memberId ? '=' : 'is', user.memberId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
};
