// Follows a purchase at the App Store or Google Play. A receipt or a notification only says
// which purchase to ask the store about, so their order and their repeats do not matter.
import {fieldRefusal} from '../../domain/refusals.js';
import {UUID_PATTERN} from '../../domain/schemas/fields.js';
import {ownerOf} from '../paper/letter.js';
import {
  belongsElsewhere,
  changePurchases,
  claimPurchase,
  purchaseIdOf,
  purchaseWith,
  replacePurchases,
  updatePurchase,
} from './purchases.js';

const mayTest = ({stores: {testers}}, owner) =>
  testers.includes('*') || testers.includes(owner.email);

// The business that the app named when buying, else the one that already has the purchase.
const ownerServed = async ({db}, store, found, known) => {
  const earlier =
    found.replaces &&
    (await purchaseWith(db, purchaseIdOf(store, found.replaces)));
  const ids = [found.boughtFor, known?.businessId, earlier?.businessId];
  for (const id of ids.filter(each => UUID_PATTERN.test(each))) {
    const owner = await ownerOf(db, id);
    if (owner) {
      return owner;
    }
  }
  return null;
};

// Grace counts from the end of the paid time, however late the server hears of it.
const paidUntilOf = (found, known, now) =>
  found.endIsPutOff
    ? [found.paidUntil, known.paidUntil ?? now, now].sort()[0]
    : found.paidUntil;

const keep = async (context, store, key, found) => {
  const known = await claimPurchase(context, store, key);
  // Of two answers that cross, the one that was asked for later stands.
  const {now} = context.books;
  if (
    known.replaced ||
    (known.heardAt > found.heardAt && known.heardAt <= now)
  ) {
    return;
  }
  const paidUntil = paidUntilOf(found, known, now);
  await updatePurchase(context, known, {...found, paidUntil});
  if (found.replaces) {
    const id = purchaseIdOf(store, found.replaces);
    await replacePurchases(context, known, {id});
  }
  if (found.state === 'active' && !found.isTest) {
    await replacePurchases(context, known, {store: 'local'});
  }
};

// `bringer` is the owner who sent the receipt, if anyone did.
export const followPurchase = async (server, store, purchase, bringer) => {
  const {db, clock, settings} = server;
  const heardAt = clock.now();
  const found = await server.stores[store].lookUp(purchase);
  if (!found) {
    throw fieldRefusal('receipt', 'The store has not been paid for this yet.');
  }
  const known = await purchaseWith(db, purchaseIdOf(store, purchase.key));
  const owner =
    (await ownerServed(server, store, found, known)) ??
    (bringer && (await ownerOf(db, bringer.businessId)));
  if (!owner) {
    return;
  }
  if (bringer && bringer.businessId !== owner.businessId) {
    throw belongsElsewhere();
  }
  if (found.isTest && !mayTest(settings, owner)) {
    if (bringer || !known) {
      throw fieldRefusal(
        'receipt',
        "That was a store's test purchase, which this server takes only from its testers. Nothing was charged.",
      );
    }
    found.state = 'expired';
  }
  // The App Store keeps a subscription's id when its buyer subscribes again for a new business.
  if (known && known.businessId !== owner.businessId && found.boughtFor) {
    await changePurchases(server, known.businessId, ({tx}) =>
      tx.deleteFrom('purchases').where('id', '=', known.id).execute(),
    );
  }
  await changePurchases(server, owner.businessId, context =>
    keep(context, store, purchase.key, {...found, heardAt}),
  );
  // A failure has been logged. The app acknowledges too, and so does the next look.
  await found.acknowledge?.().catch(() => {});
};

// For a purchase that nobody is waiting on: one that gives nothing is no error.
export const followQuietly = (server, store, purchase) =>
  followPurchase(server, store, purchase).catch(error => {
    if (error.code !== 'invalid') {
      throw error;
    }
  });
