// Google Play's server, for standInStores.js.
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {exportJWK, jwtVerify, SignJWT} from 'jose';
import {DAY_MS, toInstant} from '../domain/calendar/calendar.js';
import {bearerOf, pemOf} from './standInKeys.js';

export const PUBLIC_URL = 'https://jobs.example.test';
export const ACCOUNT = 'play@example.iam.gserviceaccount.test';

const GOOGLE_STATE = {
  active: 'ACTIVE',
  expired: 'EXPIRED',
  onHold: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

const googlePurchaseOf = sale => {
  const {state, renews, paidUntil} = sale;
  const isCancelled = state === 'active' && !renews;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${isCancelled ? 'CANCELED' : GOOGLE_STATE[state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: sale.replaces,
    testPurchase: sale.isTest ? {} : undefined,
    externalAccountIdentifiers: sale.boughtFor && {
      obfuscatedExternalAccountId: sale.boughtFor,
    },
    lineItems: [
      {
        productId: sale.productId,
        expiryTime: toInstant(paidUntil + (state === 'grace' ? 7 * DAY_MS : 0)),
        autoRenewingPlan: {autoRenewEnabled: renews},
      },
    ],
  };
};

export const standInGoogle = async (app, shop) => {
  const [key, pushKey] = [0, 1].map(() =>
    generateKeyPairSync('rsa', {modulusLength: 2048}),
  );
  const accessToken = randomUUID();
  const purchases = '/androidpublisher/v3/applications/:appId/purchases';
  const aboutSale = answer => async (request, reply) => {
    const {appId, token} = request.params;
    const sale = shop.find(token.replace(/:acknowledge$/, ''), appId);
    if (bearerOf(request) !== accessToken) {
      return reply.code(401).send();
    }
    return sale ? answer(sale) : reply.code(400).send();
  };

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    async (_request, body) => new URLSearchParams(body),
  );
  app.post('/token', async ({body}) => {
    await jwtVerify(body.get('assertion'), key.publicKey, {
      issuer: ACCOUNT,
      audience: `${app.listeningOrigin}/token`,
      requiredClaims: ['scope', 'iat', 'exp'],
      currentDate: new Date(shop.now()),
    });
    return {access_token: accessToken, expires_in: 3599};
  });
  app.get('/certs', async () => ({keys: [await exportJWK(pushKey.publicKey)]}));
  app.get(
    `${purchases}/subscriptionsv2/tokens/:token`,
    aboutSale(googlePurchaseOf),
  );
  app.post(
    `${purchases}/subscriptions/:productId/tokens/:token`,
    aboutSale(sale => {
      sale.acknowledged = true;
      return '';
    }),
  );

  const signing =
    (claims, {privateKey}) =>
    () =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: `${PUBLIC_URL}/subscription/notifications/google`,
        email: ACCOUNT,
        email_verified: true,
        exp: shop.now() / 1000 + 3600,
        ...claims,
      })
        .setProtectedHeader({alg: 'RS256'})
        .sign(privateKey);

  return {
    key: pemOf(key.privateKey),
    forgers: [
      signing({}, key),
      signing({email: 'other@example.test'}, pushKey),
      signing({aud: 'https://other.example.test'}, pushKey),
    ],
    tokenOf: async (sale, forger) => (forger ? randomUUID() : sale.id),
    notificationOf: async (sale, signer = signing({}, pushKey)) => {
      const event = {
        packageName: sale.appId,
        subscriptionNotification: {notificationType: 2, purchaseToken: sale.id},
      };
      return {
        headers: {authorization: `Bearer ${await signer()}`},
        body: {message: {data: btoa(JSON.stringify(event))}},
      };
    },
  };
};
