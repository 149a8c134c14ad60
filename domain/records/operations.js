// Every write that works offline, by name (`jobs.create`, `invoices.send`).
// The server's routes and the device's queue are both made from this table.
//
// A step is `{op, id, body}`, and an edit's or a delete's also has what edits.js asks for. A write is
// one or more steps, saved whole or not at all.
// A kind's own operations.js adds verbs, or gives a plain one any of:
//   run      its rule: `function* (books, id, body)`
//   ability  who may, where that is not the kind's
//   inputs   what it takes beyond the kind's fields
//   title    `({subject, record, body}, words) => parts`, for Unsent work
//   lostInputs  `(books, lost, before, body) => inputs`, to keep beside a value that lost
//   impliedBy  `request => inputs`, for what the server can tell only from a body as it came
//   keepsRecord  true for a delete that takes nobody's changes with it
//   since    the number of the migration that it came with
import {parseGiven} from '../schemas/fields.js';
import {demandSeen, settleEdit} from './edits.js';
import {integer, schemaFrom} from './fieldTypes.js';
import {KIND_NAMES, KINDS} from './kinds.js';
import {
  demandLinked,
  demandLinksVisible,
  linksRemovedWith,
  removeRecord,
} from './links.js';
import * as ownOperations from './operationList.js';
import {demandWritable} from './permissions.js';
import {noteClashes} from './replacedValues/operations.js';
import {demandRestored} from './restores.js';

const EXPECTED_PARTS = {
  expectedParts: integer({label: false, max: Number.MAX_SAFE_INTEGER}),
};

const plainOperations = (kind, one) => ({
  create: {
    method: 'POST',
    path: KINDS[kind].path,
    status: 201,
    *run(books, id, body) {
      yield* demandLinksVisible(
        books,
        kind,
        body,
        books.add(kind, {id, ...body}),
      );
    },
    title: ({subject}) => ['New', subject],
  },
  update: {
    method: 'PATCH',
    path: one,
    *run(books, id, body) {
      const before = yield* books.need(kind, id);
      const record = books.edit(kind, id, body);
      yield* demandLinksVisible(books, kind, body, record, before);
    },
    title: ({subject}) => ['Change to', subject],
  },
  delete: {
    method: 'DELETE',
    path: one,
    status: 204,
    inputs: linksRemovedWith(kind).length ? EXPECTED_PARTS : {},
    *run(books, id, body) {
      yield* books.need(kind, id);
      yield* removeRecord(books, kind, id, body);
    },
  },
});

const operationsOf = kind => {
  const {path, single, verbs, ability, since, written} = KINDS[kind];
  const one = single ? path : `${path}/:id`;
  const plain = plainOperations(kind, one);
  const own = ownOperations[kind] ?? {};
  return [...new Set([...verbs, ...Object.keys(own)])].map(verb => {
    const {inputs, ...operation} = {
      kind,
      verb,
      ability,
      since,
      method: 'POST',
      path: `${one}/${verb}`,
      status: 200,
      title: ({subject}) => [verb, subject],
      ...plain[verb],
      ...own[verb],
    };
    const fields = {...written[verb], ...plain[verb]?.inputs, ...inputs};
    const schema = schemaFrom(fields);
    return [
      `${kind}.${verb}`,
      {
        ...operation,
        fields,
        schema: verb === 'update' ? schema.partial() : schema,
      },
    ];
  });
};

export const OPERATIONS = Object.fromEntries(KIND_NAMES.flatMap(operationsOf));

// For a form, so that it checks what the server will.
export const schemaOf = op => OPERATIONS[op].schema;

// Checks the role, then gives the step with a clean body.
export const readStep = (member, step) => {
  const operation = OPERATIONS[step.op];
  demandWritable(member, operation, step.body);
  return {...step, body: parseGiven(operation.schema, step.body)};
};

function* runEdit(books, operation, before, step) {
  const {kind, run, lostInputs} = operation;
  const {body, clashes} = settleEdit(books, operation, before, step);
  books.givesWay = !!step.ifUnchanged;
  yield* run(books, step.id, body);
  books.givesWay = false;
  if (books.onServer) {
    for (const clash of clashes) {
      clash.lost = {
        ...clash.lost,
        ...lostInputs?.(books, clash.lost, before, step.body),
      };
    }
    yield* noteClashes(books, kind, before, step, clashes);
  }
}

export function* runStep(books, step) {
  const {op, id, body} = step;
  const {kind, verb, run} = OPERATIONS[op];
  if (verb === 'delete') {
    yield* demandRestored(books, kind, id);
    if (step.basedOn && books.onServer) {
      demandSeen(books, kind, yield* books.need(kind, id), step.basedOn);
    }
  }
  const before = yield* books.find(kind, id);
  // A create of a record that is already there is a repeat.
  if (verb !== 'create' || !before) {
    yield* verb === 'update' && before
      ? runEdit(books, OPERATIONS[op], before, step)
      : run(books, id, body);
    yield* demandLinked(books, kind, body, books.peek(kind, id), before);
  }
}

// The HTTP request that a step stands for.
export const requestOf = ({op, id, body, basedOn, ifUnchanged}, updatedAt) => {
  const {method, path, verb} = OPERATIONS[op];
  return {
    method,
    path: path.replace(':id', id),
    body: {
      ...body,
      ...(verb === 'create' && {id}),
      updatedAt,
      basedOn,
      ifUnchanged,
    },
  };
};
