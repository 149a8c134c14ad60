// A business's email to its customer, with papers attached.
import parseAddresses from 'nodemailer/lib/addressparser';
import {businessDetailsOf} from '../../domain/billing/invoiceWording.js';
import {recordsWhere} from '../db/records.js';
import {printPaper} from './print.js';

export const ownerOf = async (db, businessId) =>
  (await recordsWhere(db, businessId, 'members', {role: 'owner'}))[0];

// Gives a nodemailer message. It is plain text only, so that a user's words can never be markup.
// The sender's own words are the mail's `details.message`.
export const customerLetter = async (
  server,
  {businessId, details},
  {parties, title, paragraphs, papers},
) => {
  const {business, customer} = parties;
  const name = business.name.replace(/\s+/g, ' ');
  const text = [
    `Hello ${customer.name},`,
    details.message,
    ...paragraphs,
    'If you have a question, reply to this email.',
    `${business.name}\n${businessDetailsOf(parties)}`,
  ];
  const attachments = [];
  for (const paper of papers) {
    const pdf = await printPaper(server, businessId, paper);
    attachments.push({
      filename: pdf.name,
      contentType: pdf.mimeType,
      content: pdf.bytes,
    });
  }
  return {
    from: {name, address: parseAddresses(server.settings.mailFrom)[0].address},
    replyTo: {name, address: (await ownerOf(server.db, businessId)).email},
    subject: `${title} from ${name}`,
    text: `${text.filter(Boolean).join('\n\n')}\n`,
    attachments,
  };
};
