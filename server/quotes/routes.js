// A quote as a file, and the calls with which a customer reads and answers one.
import {quotePaper} from '../../domain/paper/quotePaper.js';
import {parseWith, recordOf, textField} from '../../domain/schemas/fields.js';
import {businessById, recordById} from '../db/records.js';
import {replyWithPaper} from '../paper/print.js';
import {needVisible} from '../records/visibility.js';
import {
  ANSWER_SCHEMAS,
  answerAsCustomer,
  customerViewOf,
  storedStateForCustomer,
} from './customerAnswers.js';
import {customerPageRoutes} from './customerPage.js';
import {followLink} from './links.js';

const tokenSchema = recordOf({
  token: textField().required('Give the token from the link.'),
});

const CUSTOMER_CALLS = [
  {path: '', verb: 'Read'},
  {path: '/accept', verb: 'Accept', status: 'accepted'},
  {path: '/decline', verb: 'Decline', status: 'declined'},
];

const recordsBehind = async (db, quote) => {
  const {businessId, customerId, jobId} = quote;
  return quote.frozen
    ? {quote}
    : {
        quote,
        business: await businessById(db, businessId),
        customer: await recordById(db, businessId, 'customers', customerId),
        job: await recordById(db, businessId, 'jobs', jobId),
      };
};

export const quoteRoutes = async (app, server) => {
  const {db} = server;
  app.get(
    '/quotes/:id/pdf',
    {config: {summary: 'Get a quote as a PDF', ability: 'billing'}},
    async ({caller: {member}, params}, reply) => {
      const quote = await needVisible(db, member, 'quotes', params.id);
      const paper = quotePaper(await recordsBehind(db, quote));
      return replyWithPaper(server, reply, member.businessId, paper);
    },
  );

  for (const {path, verb, status} of CUSTOMER_CALLS) {
    const body = tokenSchema.shape(ANSWER_SCHEMAS[status]?.fields ?? {});
    const summary = `${verb} a quote as its customer`;
    app.post(
      `/customer/quote${path}`,
      {config: {access: 'public', summary, body}},
      async request => {
        const {token, ...given} = parseWith(body, request.body);
        const link = await followLink(server, request, token);
        const quote = status
          ? await answerAsCustomer(server, link, status, given)
          : link.quote;
        const state = await storedStateForCustomer(server, quote);
        return customerViewOf(quote, state);
      },
    );
  }

  await app.register(async scope => customerPageRoutes(scope, server));
};
