// The stores that the operator has set up, by name. Each has:
//   purchaseInReceipt(token)         the `{key, isTest}` of the purchase; refuses a forgery
//   purchaseInNotification(request)  the same, or nothing if it is about none of ours
//   lookUp({key, isTest})            how that purchase stands now, in the store's own words
import {STORE_NAMES} from '../../../domain/subscription/plans.js';

const CLIENTS = {
  apple: () => import('./apple.js'),
  google: () => import('./google.js'),
};

export const openStores = async server => {
  const stores = {};
  for (const [name, load] of Object.entries(CLIENTS)) {
    const settings = server.settings.stores[name];
    try {
      stores[name] = settings && (await load()).openStore(server, settings);
    } catch (error) {
      throw new Error(
        `The keys for ${STORE_NAMES[name]} cannot be read: ${error.message}`,
      );
    }
  }
  return stores;
};
