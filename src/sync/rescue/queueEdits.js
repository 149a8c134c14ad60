// The changes that a rescue makes to the queue of writes.
import {OPERATIONS} from '~domain/records/operations';
import {queueReplaced, recordsAbandoned, selectWrites} from '~redux/outbox';
import {idsIn, idsMadeBy} from '../queue';

export const verbOf = ({op}) => OPERATIONS[op]?.verb;

export const isEdit = step => ['update', 'delete'].includes(verbOf(step));

// A write that has lost steps is another write, so its refusal no longer stands.
export const withSteps = (write, steps) =>
  steps.length ? [{...write, steps, refusal: null}] : [];

// The unsent writes that cannot go without the records `ids`, or without each other.
export const needing = (writes, ids) => {
  const missing = new Set(ids);
  return writes.filter(write => {
    const needs =
      !write.sent && write.steps.flatMap(idsIn).some(id => missing.has(id));
    if (needs) {
      idsMadeBy(write).forEach(id => missing.add(id));
    }
    return needs;
  });
};

// Money that was received outlives its invoice. It is refused on its own, and can be moved.
const isPayment = ({steps}) => steps.every(({op}) => op === 'payments.create');

// The queue once the records `ids` are given up. A change to several records, such as
// marking photos, still goes for the others.
export const withoutRecords = (writes, ids) => {
  const gone = new Set(ids);
  const isLost = step => idsIn(step).some(id => gone.has(id));
  return writes.flatMap(write => {
    if (write.sent || isPayment(write) || !write.steps.some(isLost)) {
      return [write];
    }
    idsMadeBy(write).forEach(id => gone.add(id));
    return write.steps.every(isEdit)
      ? withSteps(
          write,
          write.steps.filter(step => !isLost(step)),
        )
      : [];
  });
};

// A new job or person also goes to the other steps that named the old one, as in a series of visits.
export const relink = (other, before, after) => {
  const moved = Object.keys(before).filter(
    field =>
      OPERATIONS[other.op]?.fields[field]?.kind &&
      before[field] &&
      field in after &&
      after[field] !== before[field] &&
      other.body[field] === before[field],
  );
  const links = Object.fromEntries(moved.map(field => [field, after[field]]));
  return moved.length ? {...other, body: {...other.body, ...links}} : other;
};

// A write that goes again joins the end of the queue, since it may now name a record
// that was made after it. What needs it stays behind it, and follows it to its new job.
export const requeued = ({earlier, later, original}, write) => {
  const behind = needing(later, idsMadeBy(write));
  const {body = {}} = write.steps.find(({id}) => id === original.id) ?? {};
  const following = each => {
    const steps = each.steps.map(step => relink(step, original.body, body));
    return steps.every(step => each.steps.includes(step))
      ? each
      : withSteps(each, steps);
  };
  return [
    ...earlier,
    ...later.filter(each => !behind.includes(each)),
    ...withSteps(write, write.steps),
    ...behind.flatMap(following),
  ];
};

// Stores `writes` as the queue. The file of a document that it no longer makes is dropped.
export const replacingQueue = (state, writes) => {
  const {memberId} = state.account;
  const made = new Set(writes.flatMap(idsMadeBy));
  const ids = selectWrites(state)
    .flatMap(idsMadeBy)
    .filter(id => !made.has(id));
  return [queueReplaced({memberId, writes}), recordsAbandoned({memberId, ids})];
};
