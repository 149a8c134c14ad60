// The Google Play Developer API, and its real-time notifications as Pub/Sub pushes them.
import {createPrivateKey} from 'node:crypto';
import fs from 'node:fs';
import {createRemoteJWKSet, jwtVerify, SignJWT} from 'jose';
import {addMs, toInstant} from '../../../domain/calendar/calendar.js';
import {
  badReceipt,
  badSender,
  callStore,
  productOf,
  storeOutage,
} from './calls.js';

const STATES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // It runs to the end of its paid time.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'grace',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

// Google's tokens are a few hundred characters, and become part of an address.
const TOKEN = /^\w[\w.-]{0,1500}$/;

const jsonIn = base64 => {
  try {
    return JSON.parse(Buffer.from(base64, 'base64'));
  } catch {
    return null;
  }
};

const accessTokens = (server, account) => {
  const key = createPrivateKey(account.private_key);
  let kept;
  return async () => {
    const now = server.clock.now();
    if (!kept || now >= kept.until) {
      const assertion = await new SignJWT({
        scope: 'https://www.googleapis.com/auth/androidpublisher',
      })
        .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
        .setIssuer(account.client_email)
        .setAudience(account.token_uri)
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(addMs(now, 5 * 60 * 1000)))
        .sign(key);
      const granted = await callStore(server, account.token_uri, {
        method: 'POST',
        body: new URLSearchParams({
          grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
          assertion,
        }),
      });
      const until = addMs(now, (granted.expires_in * 1000) / 2);
      kept = {token: granted.access_token, until};
    }
    return kept.token;
  };
};

export const openStore = (server, {packageName, keyFile, apiUrl, certsUrl}) => {
  const account = jsonIn(fs.readFileSync(keyFile, 'base64'));
  if (!account?.private_key) {
    throw new Error("the file is not a service account's JSON key");
  }
  const accessToken = accessTokens(server, account);
  const googleKeys = createRemoteJWKSet(new URL(certsUrl));

  const call = async (path, request) =>
    callStore(
      server,
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      {
        ...request,
        headers: {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        },
      },
    );

  const senderOf = async ({headers, routeOptions}) => {
    try {
      const token = headers.authorization?.replace(/^Bearer /, '');
      const {payload} = await jwtVerify(token, googleKeys, {
        algorithms: ['RS256'],
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        audience: server.publicUrl + routeOptions.url,
        currentDate: new Date(server.clock.now()),
      });
      return payload.email_verified && payload.email;
    } catch (error) {
      if (/^ERR_(JW[ST]_|JWKS_NO_MATCH|JOSE_(ALG|NOT))/.test(error.code)) {
        return null;
      }
      throw storeOutage(server, new URL(certsUrl).host, error.message);
    }
  };

  return {
    purchaseInReceipt: async token => {
      if (!TOKEN.test(token)) {
        throw badReceipt();
      }
      return {key: token};
    },

    purchaseInNotification: async request => {
      if ((await senderOf(request)) !== account.client_email) {
        throw badSender();
      }
      const event = jsonIn(request.body?.message?.data);
      const about =
        event?.subscriptionNotification ?? event?.voidedPurchaseNotification;
      const key = about?.purchaseToken ?? '';
      return event?.packageName === packageName && TOKEN.test(key) && {key};
    },

    // Gives null while the first payment is still to come.
    lookUp: async ({key}) => {
      const found = await call(`subscriptionsv2/tokens/${key}`, {
        unknownAt: [400, 404, 410],
      });
      if (!found) {
        throw badReceipt();
      }
      const state = STATES[found.subscriptionState];
      if (!state) {
        return null;
      }
      // A change of plan that is put off adds a line that has no end yet.
      const item = found.lineItems
        .filter(each => each.expiryTime)
        .sort((a, b) => Date.parse(b.expiryTime) - Date.parse(a.expiryTime))[0];
      const earlier = found.outOfAppPurchaseContext;
      const buyer =
        found.externalAccountIdentifiers ??
        earlier?.expiredExternalAccountIdentifiers;
      // Google refunds a purchase that is not acknowledged within three days.
      const isNew =
        state === 'active' &&
        found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      const acknowledge = () =>
        call(`subscriptions/${item.productId}/tokens/${key}:acknowledge`, {
          method: 'POST',
          body: '{}',
        });
      return {
        ...productOf(item.productId),
        state,
        paidUntil: toInstant(item.expiryTime),
        // In grace, Google's end is that of the grace.
        endIsPutOff: state === 'grace',
        renews: !!item.autoRenewingPlan?.autoRenewEnabled,
        isTest: !!found.testPurchase,
        boughtFor: buyer?.obfuscatedExternalAccountId,
        replaces: found.linkedPurchaseToken ?? earlier?.expiredPurchaseToken,
        acknowledge: isNew ? acknowledge : null,
      };
    },
  };
};
