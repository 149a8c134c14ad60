// The email that carries an invoice, and the note on the invoice of how it went.
import parseAddresses from 'nodemailer/lib/addressparser';
import {
  businessDetailsOf,
  howToPay,
  invoiceTitle,
  replacementNoteOf,
} from '../../domain/billing/invoiceWording.js';
import {isOverdue, isUnpaid} from '../../domain/billing/invoicing.js';
import {dayOf, formatDay} from '../../domain/calendar/calendar.js';
import {formatMoney} from '../../domain/money/money.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';
import {commit} from '../records/commit.js';
import {storedInvoicePdf} from './pdf.js';

const REASON_LENGTH = 200;

const invoiceOf = (db, {businessId, details}) =>
  recordById(db, businessId, 'invoices', details.invoiceId);

const ownerOf = async (db, {businessId}) =>
  (await recordsWhere(db, businessId, 'members', {role: 'owner'}))[0];

const isLatest = ({delivery}, {recipient, details}) =>
  delivery.to === recipient && delivery.at === details.at;

// "Email again" replaces a mail that was still being retried, or still waiting on a device.
const isReplaced = (invoice, mail) =>
  (mail.attempts > 1 || mail.details.wasQueued) && !isLatest(invoice, mail);

// Plain text only, so that a user's words can never be markup.
const wordsOf = (invoice, today) => {
  const {business, customer, job} = invoice.frozen;
  const money = amount => formatMoney(amount, invoice.currency);
  const due = formatDay(invoice.dueDate);
  const when = isOverdue(invoice, today)
    ? `, which was due on ${due}`
    : ` by ${due}`;
  const standing = isUnpaid(invoice)
    ? `Balance due: ${money(invoice.balance)}${when}`
    : 'Paid in full. Thank you.';
  const instructions = howToPay(invoice, invoice.frozen);
  const paragraphs = [
    `Hello ${customer.name},`,
    `${invoiceTitle(invoice)} for ${job.title} is attached.`,
    replacementNoteOf(invoice),
    `Total: ${money(invoice.total)}\n${standing}`,
    instructions && `How to pay:\n${instructions}`,
    'If you have a question, reply to this email.',
    `${business.name}\n${businessDetailsOf(invoice.frozen)}`,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
};

const compose = async (server, mail) => {
  const {db, settings, clock} = server;
  const invoice = await invoiceOf(db, mail);
  if (!invoice || invoice.status === 'void' || isReplaced(invoice, mail)) {
    return null;
  }
  const name = invoice.frozen.business.name.replace(/\s+/g, ' ');
  const pdf = await storedInvoicePdf(server, invoice);
  const {timeZone} = await businessById(db, mail.businessId);
  return {
    from: {name, address: parseAddresses(settings.mailFrom)[0].address},
    replyTo: {name, address: (await ownerOf(db, mail)).email},
    subject: `${invoiceTitle(invoice)} from ${name}`,
    text: wordsOf(invoice, dayOf(clock.now(), timeZone)),
    attachments: [
      {filename: pdf.name, contentType: pdf.mimeType, content: pdf.bytes},
    ],
  };
};

// Only what was said about this address or message is shown. The rest is the operator's.
const reasonOf = error =>
  ['RCPT TO', 'DATA'].includes(error.command) && error.response
    ? error.response.slice(0, REASON_LENGTH)
    : 'The mail server is not available.';

const report = async (server, mail, outcome) => {
  // With no mail service the letter only reaches a folder, and the customer has nothing.
  const filed = outcome.state === 'sent' && !server.settings.smtpUrl;
  const state = filed ? 'filed' : outcome.state;
  const reason = outcome.error ? reasonOf(outcome.error) : null;
  const isNews = invoice =>
    invoice &&
    isLatest(invoice, mail) &&
    (invoice.delivery.state !== state || invoice.delivery.reason !== reason);
  if (!isNews(await invoiceOf(server.db, mail))) {
    return;
  }
  const member = await ownerOf(server.db, mail);
  await commit(server, {member, request: 'mail'}, async ({books, run}) => {
    const invoice = await run(books.find('invoices', mail.details.invoiceId));
    if (isNews(invoice)) {
      books.change('invoices', invoice.id, {
        delivery: {...invoice.delivery, state, reason, reportedAt: books.now},
      });
    }
  });
};

export const invoiceLetter = {compose, report};
