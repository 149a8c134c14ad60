// An invoice as a file.
import contentDisposition from 'content-disposition';
import {needVisible} from '../records/visibility.js';
import {storedInvoicePdf} from './pdf.js';

export const invoiceRoutes = (app, server) => {
  app.get(
    '/invoices/:id/pdf',
    {config: {summary: 'Get an invoice as a PDF', ability: 'billing'}},
    async ({caller: {member}, params}, reply) => {
      const invoice = await needVisible(
        server.db,
        member,
        'invoices',
        params.id,
      );
      const {name, mimeType, bytes} = await storedInvoicePdf(server, invoice);
      return reply
        .type(mimeType)
        .header('Content-Disposition', contentDisposition(name))
        .header('Cache-Control', 'private, no-store')
        .send(bytes);
    },
  );
};
