// A route for each of the domain's operations, and /batch for several at once.
import {KINDS} from '../../domain/records/kinds.js';
import {OPERATIONS} from '../../domain/records/operations.js';
import {write} from '../http/write.js';
import {
  applyBatch,
  applyWrite,
  batchSchema,
  ENVELOPE,
  likelyReadOf,
} from './applyWrite.js';
import {queueRoute} from './queueRoute.js';
import {recordShape} from './shapes.js';

const {id, updatedAt, basedOn, ifUnchanged} = ENVELOPE;
const ENVELOPES = {create: {id}, update: {basedOn, ifUnchanged}};

// `emailReport` gives "Email report: one job", and `send` "Send one invoice".
const summaryOf = (verb, noun) => {
  const words = verb.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return `${words[0].toUpperCase()}${words.slice(1)}${words === verb ? '' : ':'} one ${noun}`;
};

export const writeRoutes = (app, server) => {
  for (const [op, operation] of Object.entries(OPERATIONS)) {
    const {kind, verb, method, path, status, ability, fields, schema} =
      operation;
    const config = {
      summary: summaryOf(verb, KINDS[kind].noun),
      body:
        Object.keys(fields).length > 0 &&
        schema.shape({updatedAt, ...ENVELOPES[verb]}),
      ability,
      status,
      answer: recordShape(kind),
    };
    app.route({
      method,
      url: path,
      config,
      handler: async (request, reply) => {
        const {params, body} = request;
        const [record] = await write(
          server,
          request,
          reply,
          async context => [await applyWrite(context, op, params.id, body)],
          {rulesOnly: true, likelyRead: likelyReadOf(op, params.id, body)},
        );
        return reply.code(status).send(status === 204 ? undefined : record);
      },
    });
  }

  app.post(
    '/batch',
    {
      config: {
        summary: 'Several writes in one transaction',
        ability: 'work',
        body: batchSchema,
      },
    },
    async (request, reply) => ({
      results: await write(
        server,
        request,
        reply,
        context => applyBatch(context, request.body),
        {rulesOnly: true},
      ),
    }),
  );

  queueRoute(app, server);
};
