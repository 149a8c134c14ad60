// The App Store's server, for standInStores.js.
import 'reflect-metadata';
import {generateKeyPairSync, webcrypto} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {CompactSign, jwtVerify} from 'jose';
import {
  AUTHORITY_MARK,
  SIGNER_MARK,
} from '../server/subscription/stores/appleSignatures.js';
import {bearerOf, pemOf} from './standInKeys.js';

const ASN1_NULL = Uint8Array.of(5, 0);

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

export const standInApple = async (app, shop) => {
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
