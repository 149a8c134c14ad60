// The server's settings, read from the environment.
import path from 'node:path';

const LOOPBACK = /^(127(\.\d+){3}|localhost|::1)$/;

export const readSettings = env => {
  const host = env.HOST || '127.0.0.1';
  const port = Number(env.PORT || 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65535) {
    throw new Error(`PORT must be a number up to 65535, not "${env.PORT}".`);
  }
  return {
    host,
    port,
    dataDir: path.resolve(env.DATA_DIR || 'data'),
    appDir: path.resolve(import.meta.dirname, '../dist/app'),
    databaseUrl: env.DATABASE_URL || null,
    smtpUrl: env.SMTP_URL || null,
    mailFrom: env.MAIL_FROM || 'Field Service <no-reply@localhost>',
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, '') || null,
    // Only someone at this computer can reach a local server.
    isLocal: LOOPBACK.test(host) && !env.PUBLIC_URL,
  };
};
