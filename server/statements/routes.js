// A customer's statement as a file.
import {parseWith} from '../../domain/schemas/fields.js';
import {periodSchema} from '../../domain/schemas/reports.js';
import {replyWithPaper} from '../paper/print.js';
import {needVisible} from '../records/visibility.js';
import {storedStatement} from './statement.js';

export const statementRoutes = (app, server) => {
  app.get(
    '/customers/:id/statement',
    {
      config: {
        summary: "Get a customer's statement for a period as a PDF",
        ability: 'billing',
        query: periodSchema,
      },
    },
    async ({caller: {member}, params, query}, reply) => {
      const customer = await needVisible(
        server.db,
        member,
        'customers',
        params.id,
      );
      const {paper} = await storedStatement(
        server,
        customer,
        parseWith(periodSchema, query),
      );
      return replyWithPaper(server, reply, member.businessId, paper);
    },
  );
};
