// Reads what the App Store has signed: a JWS that carries its chain of certificates.
import 'reflect-metadata';
import {BasicConstraintsExtension, X509Certificate} from '@peculiar/x509';
import {compactVerify, importX509} from 'jose';

// Apple's root vouches for every developer too. Only these marks say that the store signed.
export const SIGNER_MARK = '1.2.840.113635.100.6.11.1';
export const AUTHORITY_MARK = '1.2.840.113635.100.6.2.1';

// Gives `read(jws)`: the payload, or null unless the chain leads to the operator's root.
export const signedDataReader = rootBytes => {
  const root = new X509Certificate(rootBytes);
  return async jws => {
    try {
      let signer, authority;
      const {payload} = await compactVerify(
        jws,
        ({x5c}) => {
          [signer, authority] = x5c
            .slice(0, 2)
            .map(each => new X509Certificate(each));
          return importX509(signer.toString('pem'), 'ES256');
        },
        {algorithms: ['ES256']},
      );
      const data = JSON.parse(Buffer.from(payload));
      // A phone keeps a transaction for longer than its certificate lasts.
      const date = new Date(data.signedDate);
      const isGenuine =
        signer.getExtension(SIGNER_MARK) &&
        authority.getExtension(AUTHORITY_MARK) &&
        authority.getExtension(BasicConstraintsExtension)?.ca &&
        (await signer.verify({publicKey: authority.publicKey, date})) &&
        (await authority.verify({publicKey: root.publicKey, date}));
      return isGenuine ? data : null;
    } catch {
      return null;
    }
  };
};
