// react-native-iap, after its source: a purchase's outcome comes as an event, and the store
// keeps a purchase as unfinished until the app finishes it. A test sets `sheet.answer`.
const {Platform} = require('react-native');

const updates = new Set();
const errors = new Set();

const sheet = {
  purchases: [],
  // Is given the request, and gives the purchase's fields, or throws the store's error.
  answer: jest.fn(),
};

const listening = listeners => listener => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

const PRICE = {price: 64.99, displayPrice: '64,99 €', currency: 'EUR'};

const offerWith = (offerTokenAndroid, pricingPhaseList, price) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: {pricingPhaseList},
  ...price,
});

const FREE = {...PRICE, price: 0, displayPrice: 'Free'};

const productOf = id =>
  Platform.OS === 'ios'
    ? {id, ...PRICE}
    : {
        id,
        ...FREE,
        subscriptionOffers: [
          offerWith('trial', [{}, {}], FREE),
          offerWith('base', [{}], PRICE),
        ],
      };

module.exports = {
  sheet,
  ErrorCode: jest.requireActual(
    '../../../node_modules/react-native-iap/lib/module/types',
  ).ErrorCode,
  initConnection: async () => true,
  restorePurchases: async () => {},
  fetchProducts: async ({skus}) => skus.map(productOf),
  getAvailablePurchases: async () => sheet.purchases,
  getPendingTransactionsIOS: async () =>
    sheet.purchases.filter(each => !each.isAcknowledgedAndroid),
  finishTransaction: async ({purchase}) => {
    purchase.isAcknowledgedAndroid = true;
  },
  purchaseUpdatedListener: listening(updates),
  purchaseErrorListener: listening(errors),
  requestPurchase: async ({request}) => {
    try {
      const fields = await sheet.answer(request.apple ?? request.google);
      if (fields) {
        const purchase = {purchaseState: 'purchased', ...fields};
        sheet.purchases = [purchase];
        updates.forEach(listener => listener(purchase));
      }
    } catch (error) {
      errors.forEach(listener => listener(error));
    }
    return null;
  },
};
