// Makes a stored invoice's PDF.
import {standingOf} from '../../domain/billing/invoicing.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';
import {workerTask} from '../workers/pool.js';

const drawInvoice = workerTask(new URL('pdfTask.js', import.meta.url));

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

export const storedInvoicePdf = async (server, invoice) => {
  const records = await recordsBehind(server.db, invoice);
  const pdf = await drawInvoice(server, invoice.businessId, records);
  return {...pdf, bytes: Buffer.from(pdf.bytes)};
};
