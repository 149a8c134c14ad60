// Every write that works offline, by name (`jobs.create`, `invoices.send`).
// The server's routes and the device's queue are both made from this table.
//
// A step is `{op, id, body}`. A write is one or more steps, saved whole or not at all.
import {parseWith} from '../schemas/fields.js';
import {businessOperations} from './business/operations.js';
import {customerOperations} from './customers/operations.js';
import {documentOperations} from './documents/operations.js';
import {expenseOperations} from './expenses/operations.js';
import {invoiceOperations} from './invoices/operations.js';
import {jobOperations} from './jobs/operations.js';
import {KINDS} from './kinds.js';
import {memberOperations} from './members/operations.js';
import {paymentOperations} from './payments/operations.js';
import {demand} from './permissions.js';
import {demandRestored} from './restores.js';
import {timeEntryOperations} from './timeEntries/operations.js';
import {visitOperations} from './visits/operations.js';

const BY_KIND = {
  business: businessOperations,
  members: memberOperations,
  customers: customerOperations,
  jobs: jobOperations,
  visits: visitOperations,
  timeEntries: timeEntryOperations,
  documents: documentOperations,
  expenses: expenseOperations,
  invoices: invoiceOperations,
  payments: paymentOperations,
};

const routeOf = (kind, verb) => {
  const {path} = KINDS[kind];
  const one = kind === 'business' ? path : `${path}/:id`;
  const standard = {
    create: {method: 'POST', path, status: 201},
    update: {method: 'PATCH', path: one, status: 200},
    delete: {method: 'DELETE', path: one, status: 204},
  };
  return (
    standard[verb] ?? {method: 'POST', path: `${one}/${verb}`, status: 200}
  );
};

export const OPERATIONS = Object.fromEntries(
  Object.entries(BY_KIND).flatMap(([kind, verbs]) =>
    Object.entries(verbs).map(([verb, {schema, ...rule}]) => [
      `${kind}.${verb}`,
      {
        kind,
        verb,
        schema: verb === 'update' ? schema.partial() : schema,
        ...routeOf(kind, verb),
        ...rule,
      },
    ]),
  ),
);

// Checks the role, then gives the step with a clean body.
export const readStep = (member, {op, id, body}) => {
  const {ability, schema} = OPERATIONS[op];
  demand(member, ability);
  return {op, id, body: schema ? parseWith(schema, body) : {}};
};

export function* runStep(books, {op, id, body}) {
  const {kind, verb, run} = OPERATIONS[op];
  if (verb === 'delete') {
    yield* demandRestored(books, kind, id);
  }
  // A create of a record that is already there is a repeat.
  if (verb !== 'create' || !(yield* books.find(kind, id))) {
    yield* run(books, id, body);
  }
}

// The HTTP request that a step stands for.
export const requestOf = ({op, id, body}, updatedAt) => {
  const {method, path, verb} = OPERATIONS[op];
  return {
    method,
    path: path.replace(':id', id),
    body: {...body, ...(verb === 'create' && {id}), updatedAt},
  };
};
