// What a stored invoice's PDF says.
import {standingOf} from '../../domain/billing/invoicing.js';
import {invoicePaper} from '../../domain/paper/invoicePaper.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';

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

export const storedInvoicePaper = async (db, invoice) =>
  invoicePaper(await recordsBehind(db, invoice));
