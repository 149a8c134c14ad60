// Sorts a member's writes by where they stand.
import {OPERATIONS} from '~domain/records/operations';
import {derivedId} from '~domain/records/sharedRules';
import {SCHEMA_VERSION} from '~domain/records/versions';
import {UUID_PATTERN} from '~domain/schemas/fields';
import {APP_OUTDATED} from '~utils/setAside';

// It is not stored, so the write goes on as soon as an app that knows it opens the queue.
const asideIfTooNew = write => {
  const unknown = write.steps.findIndex(({op}) => !OPERATIONS[op]);
  return !write.sent && (unknown >= 0 || write.schema > SCHEMA_VERSION)
    ? {...write, refusal: {...APP_OUTDATED, step: Math.max(unknown, 0)}}
    : write;
};

// Stands for an invoice or quote once it is sent, which a payment needs and an edit of its draft does not.
const issued = id => `issued/${id}`;

// The records that later writes could only use if this step went through.
const madeBy = ({op, id, body}) => {
  if (body.expense) {
    return [id, body.expense.id ?? derivedId(id, 'expense')];
  }
  if (op.endsWith('.send')) {
    return [issued(id)];
  }
  return op.endsWith('.create') ? [id] : [];
};

// Only the send of a draft says what was billed before it.
const issuedIn = ({op, id, body}) => {
  const isOfSent =
    [
      'invoices.void',
      'invoices.writeOff',
      'quotes.accept',
      'quotes.decline',
    ].includes(op) ||
    (op === 'invoices.send' && !body.expectedBilled);
  const {invoiceId, correctsInvoiceId, revisesQuoteId, deductedIds = []} = body;
  return [
    isOfSent && id,
    invoiceId,
    correctsInvoiceId,
    revisesQuoteId,
    ...deductedIds,
  ]
    .filter(Boolean)
    .map(issued);
};

export const idsIn = step => [
  step.id,
  ...Object.values(step.body).flat(),
  ...issuedIn(step),
];

const sortQueue = writes => {
  const sent = [];
  const waiting = [];
  const refused = [];
  const missing = new Map();
  for (const write of writes.map(asideIfTooNew)) {
    const cause =
      missing.size > 0 &&
      write.steps
        .flatMap(idsIn)
        .map(id => missing.get(id))
        .find(Boolean);
    if (write.sent) {
      sent.push(write);
    } else if (cause || write.refusal) {
      const group = cause || {write, dependents: []};
      if (cause) {
        cause.dependents.push(write);
      } else {
        refused.push(group);
      }
      write.steps.flatMap(madeBy).forEach(id => missing.set(id, group));
    } else {
      waiting.push(write);
    }
  }
  return {sent, waiting, refused};
};

const sorted = new WeakMap();

// `refused` lists `{write, dependents}`: what needs a refused write waits with it.
export const queueOf = writes => {
  if (!sorted.has(writes)) {
    sorted.set(writes, sortQueue(writes));
  }
  return sorted.get(writes);
};

// The keys of the `waiting` writes that the server is too old for. Later writes of the
// same kind, or about the same records, wait too, so that they arrive in order.
export const keysAwaitingServer = (waiting, serverSchema) => {
  const keys = new Set();
  const held = new Set();
  for (const {key, steps, schema} of serverSchema < SCHEMA_VERSION
    ? waiting
    : []) {
    const subjects = steps.flatMap(step => [
      OPERATIONS[step.op].kind,
      ...[...idsIn(step), ...madeBy(step)].filter(id => UUID_PATTERN.test(id)),
    ]);
    if (schema > serverSchema || subjects.some(subject => held.has(subject))) {
      keys.add(key);
      subjects.forEach(subject => held.add(subject));
    }
  }
  return keys;
};

// Whether the confirmed records have caught up with a sent write.
export const isInCache = ({sent}, confirmed) =>
  sent.generation !== confirmed.generation || sent.counter <= confirmed.counter;

export const idsMadeBy = write => write.steps.flatMap(madeBy);
