// Makes a stored invoice's PDF.
import fs from 'node:fs/promises';
import {standingOf} from '../../domain/billing/invoicing.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';

const FONTS = new URL('../../src/assets/fonts/', import.meta.url);

const readFont = name => fs.readFile(new URL(`${name}.ttf`, FONTS));

const recordsBehind = async (db, invoice) => {
  const {id: invoiceId, businessId, customerId, jobId} = invoice;
  if (invoice.status === 'draft') {
    return {
      invoice,
      payments: [],
      business: await businessById(db, businessId),
      customer: await recordById(db, businessId, 'customers', customerId),
      job: await recordById(db, businessId, 'jobs', jobId),
    };
  }
  const payments = await recordsWhere(db, businessId, 'payments', {invoiceId});
  // A payment may have landed since the invoice was read, and the page must add up.
  return {invoice: {...invoice, ...standingOf(invoice, payments)}, payments};
};

export const storedInvoicePdf = async (db, invoice) => {
  const records = await recordsBehind(db, invoice);
  // The PDF libraries would be a third of every command's start.
  const {invoicePdf} = await import('../../domain/pdf/invoicePdf.js');
  const pdf = await invoicePdf(records, readFont);
  return {...pdf, bytes: Buffer.from(pdf.bytes)};
};
