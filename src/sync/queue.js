// Sorts a member's writes by where they stand.
import {weakMapMemoize} from '@reduxjs/toolkit';
import {OPERATIONS} from '~domain/records/operations';
import {derivedId} from '~domain/records/sharedRules';
import {SCHEMA_VERSION} from '~domain/records/versions';
import {UUID_PATTERN} from '~domain/schemas/fields';
import {appended, placesBy, resuming} from '~utils/lists';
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

const NOTHING_SORTED = {sent: [], waiting: [], refused: [], missing: new Map()};

// `refused` lists `{write, dependents}`: what needs a refused write waits with it.
// `missing` has, for each record that those would make, its place in that list.
export const queueOf = resuming((writes, earlier = NOTHING_SORTED) => {
  const sent = earlier.sent.slice();
  const waiting = [];
  const refused = earlier.refused.map(({write, dependents}) => ({
    write,
    dependents: dependents.slice(),
  }));
  const missing = new Map(earlier.missing);
  for (const write of writes.map(asideIfTooNew)) {
    const needed = missing.size
      ? write.steps.flatMap(idsIn).find(id => missing.has(id))
      : undefined;
    if (write.sent) {
      sent.push(write);
    } else if (needed || write.refusal) {
      const place = needed ? missing.get(needed) : refused.length;
      if (needed) {
        refused[place].dependents.push(write);
      } else {
        refused.push({write, dependents: []});
      }
      idsMadeBy(write).forEach(id => missing.set(id, place));
    } else {
      waiting.push(write);
    }
  }
  return {sent, waiting: appended(earlier.waiting, waiting), refused, missing};
});

// Where the writes are that name a record, as their own or in a link.
export const placesNaming = placesBy(({steps}) => steps.flatMap(idsIn));

// The places in the queue of the writes that name any of the records `ids`, or one that such a write makes.
export const placesTouching = (writes, ids) => {
  const sought = new Set(ids);
  const found = new Set();
  for (const id of sought) {
    for (const place of placesNaming(writes, id)) {
      found.add(place);
      idsMadeBy(writes[place]).forEach(made => sought.add(made));
    }
  }
  return [...found].sort((left, right) => left - right);
};

// Where the writes are that make or change a record.
export const placesChanging = placesBy(write => [
  ...write.steps.map(({id}) => id),
  ...idsMadeBy(write),
]);

// The keys of the `waiting` writes that the server is too old for. Later writes of the
// same kind, or about the same records, wait too, so that they arrive in order.
export const keysAwaitingServer = weakMapMemoize((waiting, serverSchema) => {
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
});

// Whether the confirmed records have caught up with a sent write.
export const isInCache = ({sent}, confirmed) =>
  sent.generation !== confirmed.generation || sent.counter <= confirmed.counter;

export const idsMadeBy = write => write.steps.flatMap(madeBy);
