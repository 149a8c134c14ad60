// Deleting a draft looks for the invoices that correct it.
export const correctionsIndex = db =>
  db.schema
    .createIndex('invoices_businessId_correctsInvoiceId')
    .on('invoices')
    .columns(['businessId', 'correctsInvoiceId'])
    .execute();
