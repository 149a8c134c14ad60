// Each type of mail. `compose(server, mail)` gives a nodemailer message, or null
// to drop it; an optional `report(server, mail, outcome)` hears how delivery went.
import {INVITE_DAYS} from '../../domain/subscription/seats.js';
import {invoiceLetter} from '../invoices/letter.js';
import {reportLetter} from '../jobReports/letter.js';
import {QUOTE_LETTERS} from '../quotes/letters.js';
import {reportDeliveryOn} from '../paper/delivery.js';
import {inDaytime, REMINDER_LETTERS} from '../reminders/letters.js';
import {STATEMENT_LETTERS} from '../statements/letters.js';
import {confirmationLetter} from '../visits/letter.js';

// Plain text only, so that a user's words can never be markup.
const linkLetter = (screen, words) => ({
  compose: ({publicUrl}, {details}) => {
    const {subject, before, after} = words(details);
    const query = details.token ? `?token=${details.token}` : '';
    const link = `${publicUrl}/app/${screen}${query}`;
    return {subject, text: `${before}\n\n${link}\n\n${after}\n`, link};
  },
});

export const LETTERS = {
  emailInvoice: inDaytime(invoiceLetter),
  confirmVisits: confirmationLetter,
  emailReport: reportLetter,
  ...QUOTE_LETTERS,
  ...STATEMENT_LETTERS,
  ...REMINDER_LETTERS,
  confirm: linkLetter('confirm', () => ({
    subject: 'Confirm your email address',
    before: 'Open this link to confirm your address and start your free trial:',
    after: 'If you did not sign up, ignore this email.',
  })),
  alreadySignedUp: linkLetter('', () => ({
    subject: 'You already have an account',
    before: 'This address already has an account. Sign in here:',
    after: 'If you have forgotten your password, choose "Forgot password".',
  })),
  reset: linkLetter('reset', () => ({
    subject: 'Choose a new password',
    before: 'Open this link within an hour to choose a new password:',
    after: 'If you did not ask for this, ignore this email.',
  })),
  invite: {
    report: reportDeliveryOn('invites', 'inviteId'),
    ...linkLetter('invite', ({businessName, inviterName}) => ({
      subject: `Join ${businessName} on Field Service`,
      before: `${inviterName} has invited you to join ${businessName}. Open this link to accept:`,
      after: `The link works once, for ${INVITE_DAYS} days. Once you have joined, sign in to the phone app with this address.`,
    })),
  },
};
