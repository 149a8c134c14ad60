// The App Store's and Google Play's servers on loopback, written from their documents, with
// keys made here. They show how we meet each answer, not that the real stores answer so.
import 'reflect-metadata';
import {generateKeyPairSync, randomUUID, webcrypto} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import Fastify from 'fastify';
import {CompactSign, exportJWK, jwtVerify, SignJWT} from 'jose';
import {DAY_MS, toInstant} from '../domain/calendar/calendar.js';
import {
  AUTHORITY_MARK,
  SIGNER_MARK,
} from '../server/subscription/stores/appleSignatures.js';
import {startTestServer} from './server.js';

const APP_ID = 'com.example.fieldservice';
const PUBLIC_URL = 'https://jobs.example.test';
const ACCOUNT = 'play@example.iam.gserviceaccount.test';
const ASN1_NULL = Uint8Array.of(5, 0);

const pemOf = key => key.export({type: 'pkcs8', format: 'pem'});
const bearerOf = ({headers}) => headers.authorization.slice('Bearer '.length);

// As in Apple's chain, the signer's curve is smaller than its authorities'.
const newCertificate = async (
  subject,
  {issuer, mark, isAuthority = true} = {},
) => {
  const curve = {name: 'ECDSA', namedCurve: isAuthority ? 'P-384' : 'P-256'};
  const keys = await webcrypto.subtle.generateKey(curve, true, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: {name: 'ECDSA', hash: 'SHA-384'},
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return {keys, certificate};
};

// Gives a way to sign as the App Store does. With another root, or an option off, it is a forger's.
const newSigner = async (root, {isMarked = true, isAuthority = true} = {}) => {
  const authority = await newCertificate('CN=Authority', {
    issuer: root,
    mark: AUTHORITY_MARK,
    isAuthority,
  });
  const signer = await newCertificate('CN=Signer', {
    issuer: authority,
    mark: isMarked && SIGNER_MARK,
    isAuthority: false,
  });
  const x5c = [signer, authority, root].map(({certificate}) =>
    certificate.toString('base64'),
  );
  return data =>
    new CompactSign(
      Buffer.from(JSON.stringify({signedDate: Date.now(), ...data})),
    )
      .setProtectedHeader({alg: 'ES256', x5c})
      .sign(signer.keys.privateKey);
};

const APPLE_STATUS = {active: 1, expired: 2, onHold: 3, grace: 4, refunded: 5};

const standInApple = async (app, shop) => {
  const root = await newCertificate('CN=Root');
  const sign = await newSigner(root);
  const key = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const transactionOf = sale => ({
    originalTransactionId: sale.id,
    bundleId: sale.appId,
    productId: sale.productId,
    expiresDate: sale.paidUntil,
    appAccountToken: sale.boughtFor?.toUpperCase(),
    environment: sale.isTest ? 'Sandbox' : 'Production',
    ...(sale.state === 'refunded' && {revocationDate: shop.now()}),
  });

  app.get('/:place/inApps/v1/subscriptions/:id', async (request, reply) => {
    const {payload, protectedHeader} = await jwtVerify(
      bearerOf(request),
      key.publicKey,
      {
        issuer: 'issuer',
        audience: 'appstoreconnect-v1',
        maxTokenAge: '1h',
        currentDate: new Date(shop.now()),
      },
    );
    const sale = shop.find(request.params.id, payload.bid);
    if (protectedHeader.kid !== 'KEY') {
      return reply.code(401).send();
    }
    if (!sale || sale.isTest !== (request.params.place === 'sandbox')) {
      return reply.code(404).send({errorCode: 4040010});
    }
    const latest = {
      originalTransactionId: sale.id,
      status: APPLE_STATUS[sale.state],
      signedTransactionInfo: await sign(transactionOf(sale)),
      signedRenewalInfo: await sign({autoRenewStatus: Number(sale.renews)}),
    };
    return {data: [{lastTransactions: [latest]}]};
  });

  return {
    key: pemOf(key.privateKey),
    root: Buffer.from(root.certificate.rawData),
    forgers: [
      await newSigner(await newCertificate('CN=Root')),
      await newSigner(root, {isMarked: false}),
      await newSigner(root, {isAuthority: false}),
    ],
    tokenOf: (sale, signer = sign) => signer(transactionOf(sale)),
    notificationOf: async (sale, signer = sign) => ({
      body: {
        signedPayload: await signer({
          notificationType: 'DID_RENEW',
          data: {signedTransactionInfo: await signer(transactionOf(sale))},
        }),
      },
    }),
  };
};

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

const standInGoogle = async (app, shop) => {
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

// A server with a deployment's settings, and the two stores that it sells through.
// A test changes a sale as the store would, and then has the store `notify` the server.
export const startServerWithStores = async env => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'stores-'));
  const fileWith = (name, content) => {
    fs.writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  };
  const sales = new Map();
  const shop = {
    isDown: false,
    now: () => Date.parse(shop.site.clock.now()),
    find: (id, appId) => sales.get(id)?.appId === appId && sales.get(id),
  };
  const app = Fastify();
  app.addHook('onRequest', async (_request, reply) => {
    if (shop.isDown) {
      await reply.code(503).send();
    }
  });
  const apple = await standInApple(app, shop);
  const google = await standInGoogle(app, shop);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const site = await startTestServer({
    env: {
      PUBLIC_URL,
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_KEY_ID: 'KEY',
      APP_STORE_KEY_FILE: fileWith('key.p8', apple.key),
      APP_STORE_ROOT_FILE: fileWith('root.cer', apple.root),
      APP_STORE_API_URL: `${url}/production`,
      APP_STORE_SANDBOX_URL: `${url}/sandbox`,
      GOOGLE_PLAY_PACKAGE: APP_ID,
      GOOGLE_PLAY_KEY_FILE: fileWith(
        'key.json',
        JSON.stringify({
          client_email: ACCOUNT,
          private_key: google.key,
          token_uri: `${url}/token`,
        }),
      ),
      GOOGLE_PLAY_API_URL: url,
      GOOGLE_CERTS_URL: `${url}/certs`,
      ...env,
    },
  });

  const counterOf = (store, {forgers, tokenOf, notificationOf}) => ({
    forgers,
    sell: details => {
      const sale = {
        id: randomUUID(),
        appId: APP_ID,
        productId: 'crew_monthly',
        state: 'active',
        paidUntil: shop.now() + 30 * DAY_MS,
        renews: true,
        isTest: false,
        ...details,
      };
      return sales.set(sale.id, sale).get(sale.id);
    },
    receiptOf: async (sale, forger) => ({
      store,
      token: await tokenOf(sale, forger),
    }),
    // Gives the status of the server's answer.
    notify: async (sale, forger) => {
      const {headers, body} = await notificationOf(sale, forger);
      const reply = await fetch(
        `${site.url}/subscription/notifications/${store}`,
        {method: 'POST', headers, body: JSON.stringify(body)},
      );
      await reply.text();
      return reply.status;
    },
  });

  return Object.assign(shop, {
    site,
    apple: counterOf('apple', apple),
    google: counterOf('google', google),
    stop: async () => {
      await site.stop();
      await app.close();
      fs.rmSync(folder, {recursive: true});
    },
  });
};
