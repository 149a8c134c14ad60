// Gives `share(invoiceId)`.
import {invoicePaper} from '~domain/paper/invoicePaper';
import {useReadTables} from '~hooks/useRecords';
import {useSharePaper} from '~hooks/useSharePaper';

export const useSharePdf = () => {
  const readTables = useReadTables();
  const share = useSharePaper();
  return id => {
    const tables = readTables();
    const invoice = tables.invoices.get(id);
    return share(
      invoicePaper({
        invoice,
        payments: tables.payments.by('invoiceId', id),
        business: tables.business.all[0],
        customer: tables.customers.get(invoice.customerId),
        job: tables.jobs.get(invoice.jobId),
      }),
    );
  };
};
