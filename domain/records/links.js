// Keeps links whole: a write never points at a missing record, and a delete leaves no orphan.
import {Refusal} from '../refusals.js';
import {notFound} from './books.js';
import {KINDS, LINKS_TO} from './kinds.js';
import {needJobToRecordOn} from './sharedRules.js';

// The records that `body` has just linked one to, each as `[kind, id]`.
const newlyLinked = (kind, body, record, before) =>
  Object.entries(body).flatMap(([field, value]) => {
    const to = KINDS[kind].fields[field]?.kind;
    return to && value && record[field] === value && before?.[field] !== value
      ? [value].flat().map(id => [to, id])
      : [];
  });

// For every write: they must be records of this business.
export function* demandLinked(books, kind, body, record, before) {
  for (const [to, linkedId] of newlyLinked(kind, body, record, before)) {
    if (!(yield* books.find(to, linkedId))) {
      throw notFound(to, books.member);
    }
  }
}

// For a write with no rule of its own: they must also be the member's to see.
export function* demandLinksVisible(books, kind, body, record, before) {
  for (const [to, linkedId] of newlyLinked(kind, body, record, before)) {
    yield* to === 'jobs'
      ? needJobToRecordOn(books, linkedId)
      : books.need(to, linkedId);
  }
}

export const linksRemovedWith = kind =>
  LINKS_TO[kind].filter(({onDelete}) => onDelete === 'remove');

// By kind, what goes with a record, among a device's `tables`.
export const partsRemovedWith = (tables, kind, id) =>
  Object.fromEntries(
    linksRemovedWith(kind).map(link => [
      link.kind,
      tables[link.kind].by(link.field, id),
    ]),
  );

// `expectedParts` is how many records the user was told would go with it. A delete
// made with no signal must not take work that they never saw.
// A link's `onCleared(its record, the deleted one)` may give more fields to set.
export function* removeRecord(books, kind, id, {expectedParts} = {}) {
  const {noun, whyKept} = KINDS[kind];
  const record = books.peek(kind, id);
  const name = record.name ?? record.title ?? `This ${noun}`;
  const found = {block: [], remove: [], clear: []};
  for (const link of LINKS_TO[kind]) {
    for (const other of yield* books.where(link.kind, {[link.field]: id})) {
      found[link.onDelete].push({...link, id: other.id});
    }
  }
  if (found.block.length) {
    const plurals = new Set(found.block.map(each => KINDS[each.kind].plural));
    throw new Refusal(
      'delete_blocked',
      whyKept(name, [...plurals].join(' and ')),
    );
  }
  if (found.remove.length > (expectedParts ?? Infinity)) {
    throw new Refusal(
      'delete_blocked',
      `${name} has work that you had not seen, so nothing was deleted. Look it over before you delete again.`,
    );
  }
  for (const each of found.clear) {
    const {onCleared} = KINDS[each.kind].fields[each.field];
    books.change(each.kind, each.id, {
      [each.field]: null,
      ...onCleared?.(books.peek(each.kind, each.id), record),
    });
  }
  books.remove(kind, id);
  for (const each of found.remove) {
    // It may have gone with an earlier one.
    if (books.peek(each.kind, each.id)) {
      yield* removeRecord(books, each.kind, each.id);
    }
  }
}
