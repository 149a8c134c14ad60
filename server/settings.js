// The server's settings, read from the environment.
import path from 'node:path';
import {storeSettingsIn} from './subscription/settings.js';

const LOOPBACK = /^(127(\.\d+){3}|localhost|::1)$/;

const numberIn = (env, name, standard, max) => {
  const value = Number(env[name] || standard);
  if (!Number.isInteger(value) || value < 0 || value > max) {
    throw new Error(
      `${name} must be a number up to ${max}, not "${env[name]}".`,
    );
  }
  return value;
};

// The value is never repeated, since it may hold a password.
const addressIn = (env, name, schemes) => {
  const starts = schemes.map(scheme => `${scheme}://`);
  const address = env[name]?.trim() || null;
  if (address && !starts.some(start => address.startsWith(start))) {
    throw new Error(`${name} must start with ${starts.join(' or ')}`);
  }
  return address;
};

const publicUrlIn = env => {
  const address = addressIn(env, 'PUBLIC_URL', ['https', 'http']);
  if (address && !URL.canParse(address)) {
    throw new Error('PUBLIC_URL must be like https://jobs.example.com');
  }
  return address?.replace(/\/+$/, '') ?? null;
};

const smtpUrlIn = env => {
  const address = addressIn(env, 'SMTP_URL', ['smtps', 'smtp']);
  if (address && !URL.canParse(address)) {
    throw new Error(
      'SMTP_URL must be like smtps://user:password@host, with any / ? or # in the password percent-encoded.',
    );
  }
  return address;
};

const certificateIn = ({TLS_CERT, TLS_KEY}) => {
  if (!TLS_CERT !== !TLS_KEY) {
    throw new Error('Set both TLS_CERT and TLS_KEY, or neither.');
  }
  return TLS_CERT ? {certFile: TLS_CERT, keyFile: TLS_KEY} : null;
};

// What the app tells its users about whoever runs the server.
const serviceIn = env => ({
  privacyUrl: addressIn(env, 'PRIVACY_URL', ['https', 'http']),
  termsUrl: addressIn(env, 'TERMS_URL', ['https', 'http']),
  supportEmail: env.SUPPORT_EMAIL?.trim() || null,
  deletionDays: numberIn(env, 'DELETION_DAYS', 30, 365) || 1,
});

export const readSettings = env => {
  const host = env.HOST || '127.0.0.1';
  return {
    host,
    port: numberIn(env, 'PORT', 3000, 65535),
    dataDir: path.resolve(env.DATA_DIR || 'data'),
    appDir: path.resolve(import.meta.dirname, '../dist/app'),
    databaseUrl: addressIn(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    smtpUrl: smtpUrlIn(env),
    mailFrom: env.MAIL_FROM || 'Field Service <no-reply@localhost>',
    publicUrl: publicUrlIn(env),
    certificate: certificateIn(env),
    trustProxy: env.TRUST_PROXY || false,
    stopSeconds: numberIn(env, 'STOP_SECONDS', 8, 3600),
    trialMailsPerDay: numberIn(env, 'TRIAL_MAILS_PER_DAY', 100, 1e6),
    storageMb: numberIn(env, 'STORAGE_MB_PER_BUSINESS', 50 * 1024, 1e9),
    service: serviceIn(env),
    stores: storeSettingsIn(env),
    allowLocalReceipts: /^(1|true)$/i.test(env.ALLOW_LOCAL_RECEIPTS),
    // Only someone at this computer can reach a local server.
    isLocal: LOOPBACK.test(host) && !env.PUBLIC_URL && !env.TRUST_PROXY,
  };
};
