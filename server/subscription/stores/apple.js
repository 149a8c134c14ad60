// The App Store Server API, and version 2 of its notifications.
import {createPrivateKey} from 'node:crypto';
import fs from 'node:fs';
import {SignJWT} from 'jose';
import {toInstant} from '../../../domain/calendar/calendar.js';
import {signedDataReader} from './appleSignatures.js';
import {
  badReceipt,
  badSender,
  callStore,
  productOf,
  storeOutage,
} from './calls.js';

// Active, expired, in billing retry, in its grace period, revoked.
const STATES = {
  1: 'active',
  2: 'expired',
  3: 'grace',
  4: 'grace',
  5: 'expired',
};

export const openStore = (server, settings) => {
  const {bundleId, issuerId, keyId, apiUrl, sandboxUrl} = settings;
  const key = createPrivateKey(fs.readFileSync(settings.keyFile));
  const read = signedDataReader(fs.readFileSync(settings.rootFile));

  const bearer = () => {
    const now = new Date(server.clock.now());
    return new SignJWT({bid: bundleId})
      .setProtectedHeader({alg: 'ES256', kid: keyId, typ: 'JWT'})
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(new Date(+now + 5 * 60 * 1000))
      .sign(key);
  };

  const purchaseIn = async jws => {
    const transaction = await read(jws);
    return (
      transaction?.bundleId === bundleId && {
        key: transaction.originalTransactionId,
        isTest: transaction.environment !== 'Production',
      }
    );
  };

  return {
    purchaseInReceipt: async token => {
      const purchase = await purchaseIn(token);
      if (!purchase) {
        throw badReceipt();
      }
      return purchase;
    },

    purchaseInNotification: async ({body}) => {
      const notification = await read(body?.signedPayload);
      if (!notification) {
        throw badSender();
      }
      return purchaseIn(notification.data?.signedTransactionInfo);
    },

    lookUp: async ({key: originalId, isTest}) => {
      const url = `${isTest ? sandboxUrl : apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(originalId)}`;
      const {data = []} = await callStore(server, url, {
        headers: {authorization: `Bearer ${await bearer()}`},
      });
      const latest = data
        .flatMap(group => group.lastTransactions)
        .find(each => each.originalTransactionId === originalId);
      const transaction = await read(latest?.signedTransactionInfo);
      // The store signed this purchase, so not finding it is a delay and no refusal.
      if (!transaction || !STATES[latest.status]) {
        throw storeOutage(server, new URL(url).host, 'no signed status');
      }
      const renewal = await read(latest.signedRenewalInfo);
      return {
        ...productOf(transaction.productId),
        state: STATES[latest.status],
        paidUntil: toInstant(
          transaction.revocationDate ?? transaction.expiresDate,
        ),
        renews: renewal?.autoRenewStatus === 1,
        isTest,
        boughtFor: transaction.appAccountToken?.toLowerCase(),
      };
    },
  };
};
