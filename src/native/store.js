// The App Store or Google Play, as services/BillingService.js describes a store.
import {Platform} from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import {PRODUCTS} from '~domain/subscription/plans';

const isApple = Platform.OS === 'ios';
const name = isApple ? 'apple' : 'google';

// How long after the App Store's sheet has closed its event may still come.
const EVENT_MS = 3000;

const WAITING =
  'The store is waiting for payment or approval. Your plan starts when it has that.';
const UNREACHABLE = 'The store cannot be reached. Check your connection.';
const UNAVAILABLE =
  'This device cannot buy from its store. Check that you are signed in to it, and that purchases are allowed.';
const UNFINISHED =
  'The store could not finish that. If you were charged, tap Restore purchases.';

const MESSAGES = {
  [ErrorCode.DeferredPayment]: WAITING,
  [ErrorCode.Pending]: WAITING,
  [ErrorCode.NetworkError]: UNREACHABLE,
  [ErrorCode.ServiceTimeout]: UNREACHABLE,
  [ErrorCode.BillingUnavailable]: UNAVAILABLE,
  [ErrorCode.IapNotAvailable]: UNAVAILABLE,
  [ErrorCode.InitConnection]: UNAVAILABLE,
  [ErrorCode.AlreadyOwned]:
    'You already have this plan. Tap Restore purchases, or Manage subscription to fix its payment.',
};

// Connecting again is harmless, and mends a connection that Google Play has dropped.
const atStore =
  (work, unexplained = UNFINISHED) =>
  async (...values) => {
    try {
      await initConnection();
      return await work(...values);
    } catch (cause) {
      throw new Error(MESSAGES[cause.code] ?? unexplained, {cause});
    }
  };

const isPaidPlan = ({productId, purchaseState}) =>
  PRODUCTS.has(productId) && purchaseState !== 'pending';

const asPurchase = purchase => ({
  productId: purchase.productId,
  receipt: {store: name, token: purchase.purchaseToken},
  finish: () => finishTransaction({purchase, isConsumable: false}),
});

const plansAmong = purchases => purchases.filter(isPaidPlan).map(asPurchase);

const held = async () => plansAmong(await getAvailablePurchases());

// Google Play sells a product through its offers. The base plan is the one with a single price.
const offersOf = async skus =>
  (await fetchProducts({skus, type: 'subs'})).flatMap(product => {
    const offer = isApple
      ? product
      : product.subscriptionOffers?.find(
          each => each.pricingPhasesAndroid?.pricingPhaseList.length === 1,
        );
    return offer
      ? [{currency: product.currency, ...offer, id: product.id}]
      : [];
  });

const googleRequest = async (sku, {businessId, current}) => ({
  skus: [sku],
  subscriptionOffers: (await offersOf([sku])).map(offer => ({
    sku,
    offerToken: offer.offerTokenAndroid,
  })),
  obfuscatedAccountId: businessId,
  // Without these, the buyer would pay for both plans.
  ...(current &&
    current.productId !== sku && {
      purchaseToken: current.receipt.token,
      subscriptionProductReplacementParams: {
        oldProductId: current.productId,
        replacementMode: 'with-time-proration',
      },
    }),
});

// The sheet's outcome comes as an event. On iOS a change that starts at the next renewal brings
// no new transaction, so there the purchase that is held stands for it.
const checkOut = (sku, request) => {
  const stops = [];
  return new Promise((resolve, reject) => {
    stops.push(
      purchaseUpdatedListener(purchase => {
        if (purchase.purchaseState === 'pending') {
          reject({code: ErrorCode.Pending});
        } else if (purchase.productId === sku) {
          resolve(asPurchase(purchase));
        }
      }),
      purchaseErrorListener(reject),
    );
    const settleOnHeld = () =>
      held().then(([now]) => (now ? resolve(now) : reject({})), reject);
    requestPurchase({type: 'subs', request}).then(() => {
      const timer =
        isApple && stops.length && setTimeout(settleOnHeld, EVENT_MS);
      stops.push({remove: () => clearTimeout(timer)});
    }, reject);
  }).finally(() => stops.splice(0).forEach(stop => stop.remove()));
};

const unlessCancelled = instead => error => {
  if (error.code !== ErrorCode.UserCancelled) {
    throw error;
  }
  return instead;
};

export const phoneStore = {
  name,
  held: atStore(held, UNREACHABLE),
  prices: atStore(
    async () =>
      (await offersOf([...PRODUCTS.keys()])).map(offer => ({
        productId: offer.id,
        amount: String(offer.price ?? 0),
        currency: offer.currency,
        text: offer.displayPrice,
      })),
    UNREACHABLE,
  ),
  buy: atStore(async (sku, buyer) => {
    const request = isApple
      ? {apple: {sku, appAccountToken: buyer.businessId}}
      : {google: await googleRequest(sku, buyer)};
    return checkOut(sku, request).catch(unlessCancelled(null));
  }),
  restore: atStore(async () => {
    await restorePurchases().catch(unlessCancelled());
    return held();
  }),
  unfinished: atStore(async () =>
    plansAmong(
      isApple
        ? await getPendingTransactionsIOS()
        : (await getAvailablePurchases()).filter(
            purchase => !purchase.isAcknowledgedAndroid,
          ),
    ),
  ),
  // Also hears of renewals, and of payments that were approved later. Gives the way to stop.
  onPurchase: listener => {
    const subscription = purchaseUpdatedListener(
      purchase => isPaidPlan(purchase) && listener(asPurchase(purchase)),
    );
    return () => subscription.remove();
  },
};

export const mayUseLocalStore = () => __DEV__;
