// Reads a request's body as steps, and runs them inside a commit.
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
  field,
  flagField,
  idField,
  instantField,
  isObject,
  listField,
  parseGiven,
  parseWith,
  recordOf,
  textField,
  UUID_PATTERN,
} from '../../domain/schemas/fields.js';
import {giveWay} from '../workers/giveWay.js';
import {demandKnownFields} from './knownFields.js';
import {recordIdFrom} from './recordId.js';

// What a write may bring beside its own fields.
export const ENVELOPE = {
  id: idField(),
  updatedAt: instantField(),
  basedOn: field(
    {type: 'object', description: 'The values that the author saw, by field'},
    {fault: value => !isObject(value) && 'Give an object.'},
  ),
  ifUnchanged: flagField(),
};
const envelopeSchema = recordOf(ENVELOPE);

export const REQUEST_FIELDS = {
  method: textField().required('Give the method.'),
  path: textField().required('Give the path.'),
  body: mixed().nullable().meta({type: 'object'}),
};

const batchOf = write =>
  recordOf({
    writes: listField(write, LIMITS.batchWrites)
      .required('Give a list of writes.')
      .min(1, 'Give at least one write.'),
  });

const requestSchema = recordOf(REQUEST_FIELDS);
export const batchSchema = batchOf(requestSchema);
const unreadBatchSchema = batchOf();

const placed = (refusal, place) =>
  Object.assign(refusal, {
    fields: Object.fromEntries(
      Object.entries(refusal.fields ?? {}).map(([name, message]) => [
        name === 'body' ? place : `${place}.${name}`,
        message,
      ]),
    ),
  });

// One request at a time, since reading them all at once would hold the thread too long.
const readBatch = async input => {
  demandKnownFields({schema: batchSchema}, input);
  const requests = [];
  for (const each of parseWith(unreadBatchSchema, input).writes) {
    await giveWay();
    try {
      requests.push(parseWith(requestSchema, each ?? ''));
    } catch (error) {
      throw placed(error, `writes[${requests.length}]`);
    }
  }
  return requests;
};

const readEnvelope = input => {
  const {basedOn, ...envelope} = parseGiven(envelopeSchema, input);
  if (envelope.ifUnchanged && !basedOn) {
    throw fieldRefusal('basedOn', 'Give the values that must be unchanged.');
  }
  return {...envelope, basedOn: basedOn ?? undefined};
};

// What a write will probably read first: its own record, or one that a create links to.
export const likelyReadOf = (op, pathId, body) => {
  const {kind, fields} = OPERATIONS[op];
  const named = pathId
    ? [{kind, id: pathId}]
    : Object.keys(fields).map(name => ({
        kind: fields[name].kind,
        id: body?.[name],
      }));
  return named.find(
    each =>
      each.kind && typeof each.id === 'string' && UUID_PATTERN.test(each.id),
  );
};

export const applyWrite = async ({books, run}, op, pathId, input) => {
  const {kind, verb, impliedBy} = OPERATIONS[op];
  demandKnownFields(OPERATIONS[op], input);
  const body = {
    ...readStep(books.member, {op, body: input}).body,
    ...impliedBy?.(input),
  };
  const {id: ownId, updatedAt, ...basis} = readEnvelope(input);
  let id = books.businessId;
  if (verb === 'create') {
    id = ownId ?? randomUUID();
    if (!ownId) {
      books.know(kind, id, null);
    }
  } else if (!KINDS[kind].single) {
    id = recordIdFrom(kind, pathId);
  }
  // A device's clock may run ahead, and must not win every later edit.
  books.at = updatedAt && updatedAt < books.now ? updatedAt : books.now;
  await run(runStep(books, {op, id, body, ...basis}));
  return {kind, id};
};

const OP_BY_ROUTE = new Map(
  Object.entries(OPERATIONS).map(([op, {method, path}]) => [
    `${method} ${path}`,
    op,
  ]),
);

// `index` is the request's place in its list.
export const matchRoute = ({method, path}, index) => {
  const [root, resource, id, ...rest] = path.split('/');
  const pattern = [root, resource, ...(id ? [':id', ...rest] : [])].join('/');
  const op =
    OP_BY_ROUTE.get(`${method.toUpperCase()} ${path}`) ??
    OP_BY_ROUTE.get(`${method.toUpperCase()} ${pattern}`);
  if (!op) {
    throw fieldRefusal(
      `writes[${index}].path`,
      `${method} ${path} cannot be part of a batch.`,
    );
  }
  return {op, id};
};

// With `goneIsDone`, a delete of what has already gone is passed over.
export const applyBatch = async (context, input, {goneIsDone} = {}) => {
  const results = [];
  for (const [index, each] of (await readBatch(input)).entries()) {
    const {op, id} = matchRoute(each, index);
    const {kind, verb} = OPERATIONS[op];
    try {
      results.push(await applyWrite(context, op, id, each.body));
    } catch (error) {
      if (!(goneIsDone && verb === 'delete' && error.code === 'not_found')) {
        throw Object.assign(error, {step: index});
      }
      results.push({kind, id: recordIdFrom(kind, id)});
    }
  }
  return results;
};
