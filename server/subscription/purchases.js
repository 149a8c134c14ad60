// Which business each purchase serves, and the standing that they give it.
import isEqual from 'fast-deep-equal';
import {addMs, DAY_MS, HOUR_MS} from '../../domain/calendar/calendar.js';
import {fieldRefusal} from '../../domain/refusals.js';
import {standingFrom} from '../../domain/subscription/standing.js';
import {ownerOf} from '../paper/letter.js';
import {commit} from '../records/commit.js';

// Neither store tries a payment for longer.
const GIVE_UP_MS = 90 * DAY_MS;

export const purchaseIdOf = (store, key) => `${store} ${key}`;

export const purchaseWith = (db, id) =>
  db
    .selectFrom('purchases')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

export const belongsElsewhere = () =>
  fieldRefusal('receipt', 'This purchase belongs to another business.');

// A notification can be lost, so a purchase is looked at daily, and hourly once its renewal is due.
export const nextAskOf = ({store, state, paidUntil}, now) => {
  if (store === 'local' || state === 'expired' || !paidUntil) {
    return null;
  }
  if (paidUntil > now) {
    return [paidUntil, addMs(now, DAY_MS)].sort()[0];
  }
  return store === 'operator' || now > addMs(paidUntil, GIVE_UP_MS)
    ? null
    : addMs(now, HOUR_MS);
};

// Ties a purchase to the first business that brings it, and gives what was known of it.
export const claimPurchase = async ({books, tx}, store, key) => {
  const {businessId} = books;
  const id = purchaseIdOf(store, key);
  await tx
    .insertInto('purchases')
    .values({id, businessId, store, replaced: 0})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const known = await purchaseWith(tx, id);
  if (known.businessId !== businessId) {
    throw belongsElsewhere();
  }
  return known;
};

export const updatePurchase = ({books, tx}, known, terms) => {
  const {plan, period, state, paidUntil, renews, isTest} = terms;
  return tx
    .updateTable('purchases')
    .set({
      plan,
      period,
      state,
      paidUntil,
      renews: Number(!!renews),
      isTest: Number(!!isTest),
      heardAt: terms.heardAt ?? books.now,
      askAt: nextAskOf({...terms, store: known.store}, books.now),
    })
    .where('id', '=', known.id)
    .execute();
};

// A replaced purchase counts no more, though its receipt may still be on an old phone.
export const replacePurchases = ({books, tx}, successor, match) =>
  tx
    .updateTable('purchases')
    .set({replaced: 1, askAt: null})
    .where('businessId', '=', books.businessId)
    .where('id', '!=', successor.id)
    .where(eb => eb.and(match))
    .execute();

export const settleStanding = async ({books, tx}) => {
  const {business, now} = books;
  const purchases = await tx
    .selectFrom('purchases')
    .selectAll()
    .where('businessId', '=', business.id)
    .where('replaced', '=', 0)
    .orderBy('id')
    .execute();
  const standing = standingFrom(purchases, business, now);
  if (!isEqual({...business, ...standing}, business)) {
    books.change('business', business.id, standing);
  }
};

// For a change that no member asked for. Gives the business as it then stands.
export const changePurchases = async (server, businessId, work) => {
  const member = await ownerOf(server.db, businessId);
  const {records} = await commit(
    server,
    {member, request: 'subscription', answer: ({books}) => books.business},
    async context => {
      await work?.(context);
      await settleStanding(context);
    },
  );
  return records;
};

export const keepLocalReceipt = async (context, receipt) => {
  const {business, now} = context.books;
  const known = await claimPurchase(context, 'local', receipt.transactionId);
  if (!known.replaced) {
    // Only a paid renewal clears the start of grace, so no other receipt lengthens it.
    const paidUntil =
      receipt.state === 'active' ? null : (business.graceStartedAt ?? now);
    await updatePurchase(context, known, {...receipt, paidUntil});
    await replacePurchases(context, known, {store: 'local'});
  }
};
