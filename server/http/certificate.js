// The certificate of a server that speaks HTTPS itself.
import fs from 'node:fs';
import tls from 'node:tls';

export const readCertificate = ({certFile, keyFile}) => {
  try {
    const pair = {
      cert: fs.readFileSync(certFile),
      key: fs.readFileSync(keyFile),
    };
    tls.createSecureContext(pair);
    return pair;
  } catch (error) {
    // Only the code, since a setting may hold the key in place of its path.
    throw new Error(
      `TLS_CERT and TLS_KEY must be the paths of a PEM certificate and its key (${error.code}).`,
    );
  }
};
