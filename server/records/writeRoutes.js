// A route for each of the domain's operations, and /batch for several at once.
import {randomUUID} from 'node:crypto';
import {mixed} from 'yup';
import {LIMITS} from '../../domain/limits.js';
import {KINDS} from '../../domain/records/kinds.js';
import {
  OPERATIONS,
  readStep,
  runStep,
} from '../../domain/records/operations.js';
import {fieldRefusal} from '../../domain/refusals.js';
import {
  idField,
  instantField,
  listField,
  parseWith,
  recordOf,
  textField,
} from '../../domain/schemas/fields.js';
import {write} from '../http/write.js';
import {demandKnownFields} from './knownFields.js';
import {recordIdFrom} from './recordId.js';
import {recordShape} from './shapes.js';

const envelope = {id: idField(), updatedAt: instantField()};
const envelopeSchema = recordOf(envelope);

const batchSchema = recordOf({
  writes: listField(
    recordOf({
      method: textField().required('Give the method.'),
      path: textField().required('Give the path.'),
      body: mixed().nullable().meta({type: 'object'}),
    }),
    LIMITS.batchWrites,
  )
    .required('Give a list of writes.')
    .min(1, 'Give at least one write.'),
});

const applyWrite = async ({books, run}, op, pathId, input) => {
  const {kind, verb} = OPERATIONS[op];
  demandKnownFields(OPERATIONS[op], input);
  const {body} = readStep(books.member, {op, body: input});
  const {id: ownId, updatedAt} = parseWith(envelopeSchema, input);
  let id = books.businessId;
  if (verb === 'create') {
    id = ownId ?? randomUUID();
    if (!ownId) {
      books.assumeNew(kind, id);
    }
  } else if (!KINDS[kind].single) {
    id = recordIdFrom(kind, pathId);
  }
  // A device's clock may run ahead, and must not win every later edit.
  books.at = updatedAt && updatedAt < books.now ? updatedAt : books.now;
  await run(runStep(books, {op, id, body}));
  return {kind, id};
};

const OP_BY_ROUTE = new Map(
  Object.entries(OPERATIONS).map(([op, {method, path}]) => [
    `${method} ${path}`,
    op,
  ]),
);

const matchRoute = ({method, path}, index) => {
  const [root, resource, id, ...rest] = path.split('/');
  const pattern = [root, resource, ...(id ? [':id', ...rest] : [])].join('/');
  const op = OP_BY_ROUTE.get(`${method.toUpperCase()} ${pattern}`);
  if (!op) {
    throw fieldRefusal(
      `writes[${index}].path`,
      `${method} ${path} cannot be part of a batch.`,
    );
  }
  return {op, id};
};

export const writeRoutes = (app, server) => {
  for (const [op, operation] of Object.entries(OPERATIONS)) {
    const {kind, verb, method, path, status, ability, fields, schema} =
      operation;
    const {id, updatedAt} = envelope;
    const config = {
      summary: `${verb[0].toUpperCase()}${verb.slice(1)} one ${KINDS[kind].noun}`,
      body:
        Object.keys(fields).length > 0 &&
        schema.shape({updatedAt, ...(verb === 'create' && {id})}),
      ability,
      status,
      answer: recordShape(kind),
    };
    app.route({
      method,
      url: path,
      config,
      handler: async (request, reply) => {
        const [record] = await write(server, request, reply, async context => [
          await applyWrite(context, op, request.params.id, request.body),
        ]);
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
      results: await write(server, request, reply, async context => {
        demandKnownFields({schema: batchSchema}, request.body);
        const {writes} = parseWith(batchSchema, request.body);
        const results = [];
        for (const [index, each] of writes.entries()) {
          const {op, id} = matchRoute(each, index);
          try {
            results.push(await applyWrite(context, op, id, each.body));
          } catch (error) {
            throw Object.assign(error, {step: index});
          }
        }
        return results;
      }),
    }),
  );
};
