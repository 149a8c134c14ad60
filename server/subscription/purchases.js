// Which business each purchase serves.
import {fieldRefusal} from '../../domain/refusals.js';

// Ties a purchase to the first business that brings it. Gives false for one that
// a later purchase has replaced, whose receipt may still be on an old phone.
export const claimPurchase = async (tx, businessId, {store, transactionId}) => {
  const id = `${store} ${transactionId}`;
  await tx
    .insertInto('purchases')
    .values({id, businessId, replaced: 0})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const purchase = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (purchase.businessId !== businessId) {
    throw fieldRefusal('receipt', 'This purchase belongs to another business.');
  }
  if (purchase.replaced) {
    return false;
  }
  await tx
    .updateTable('purchases')
    .set({replaced: 1})
    .where('businessId', '=', businessId)
    .where('id', '!=', id)
    .execute();
  return true;
};
