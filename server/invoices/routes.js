// An invoice as a file.
import {replyWithPaper} from '../paper/print.js';
import {needVisible} from '../records/visibility.js';
import {storedInvoicePaper} from './pdf.js';

export const invoiceRoutes = (app, server) => {
  const {db} = server;
  app.get(
    '/invoices/:id/pdf',
    {config: {summary: 'Get an invoice as a PDF', ability: 'billing'}},
    async ({caller: {member}, params}, reply) => {
      const invoice = await needVisible(db, member, 'invoices', params.id);
      const paper = await storedInvoicePaper(db, invoice);
      return replyWithPaper(server, reply, member.businessId, paper);
    },
  );
};
