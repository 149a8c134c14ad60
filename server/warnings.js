// What the operator of a deployed server must hear at start.
import {storeWarningsFor} from './subscription/settings.js';

export const warningsFor = settings => {
  const {isLocal, smtpUrl, mailFrom, publicUrl, certificate} = settings;
  const behindProxy = !certificate && publicUrl?.startsWith('https:');
  const warnings = [
    !smtpUrl &&
      `SMTP_URL is not set, so no email is sent: nobody can confirm an address, accept an invite or receive an invoice. Mail is written to ${settings.dataDir}/mail instead.`,
    smtpUrl &&
      mailFrom.includes('@localhost') &&
      'MAIL_FROM is not set, and most mail servers refuse mail from localhost.',
    !publicUrl &&
      'PUBLIC_URL is not set, so links in email use the listening address.',
    !certificate &&
      !behindProxy &&
      'Passwords and records travel unencrypted. Set TLS_CERT and TLS_KEY, or put an HTTPS proxy in front and give its address as PUBLIC_URL.',
    behindProxy &&
      !settings.trustProxy &&
      'TRUST_PROXY is not set, so the limits on sign-in and sign-up cannot tell callers apart.',
    settings.allowLocalReceipts &&
      'ALLOW_LOCAL_RECEIPTS is on, so any owner can subscribe without paying.',
    ...storeWarningsFor(settings),
  ];
  return isLocal ? [] : warnings.filter(Boolean);
};
