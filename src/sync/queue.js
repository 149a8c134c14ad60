// Sorts a member's writes by where they stand.
import {derivedId} from '~domain/records/sharedRules';

// The records that later writes could only use if this step went through.
const madeBy = ({op, id, body}) => {
  if (body.expense) {
    return [id, body.expense.id ?? derivedId(id, 'expense')];
  }
  return op.endsWith('.create') || op === 'invoices.send' ? [id] : [];
};

const idsIn = ({id, body}) => [id, ...Object.values(body).flat()];

const sortQueue = writes => {
  const sent = [];
  const waiting = [];
  const refused = [];
  const missing = new Map();
  for (const write of writes) {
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

// Whether the confirmed records have caught up with a sent write.
export const isInCache = ({sent}, confirmed) =>
  sent.generation !== confirmed.generation || sent.counter <= confirmed.counter;

export const idsMadeBy = write => write.steps.flatMap(madeBy);
