// A cursor names its owner, a counter, and during a first load the place reached.
// Where a page was cut for its size, it also has the `rest`: `{until, mark}`, which say
// how far that page reached and where to go on.
// One with another owner is of no use, and the device loads afresh.
import {hash} from 'node:crypto';
import {byKind, KINDS} from '../../domain/records/kinds.js';
import {LATEST_MIGRATION} from '../db/migrate.js';
import {KIND_ORDER} from './recordSet.js';

// An upgrade can fill a field, or open one to technicians, with no line in the log.
const RELEASE = JSON.stringify([
  LATEST_MIGRATION,
  byKind(kind => [
    KINDS[kind].held,
    KINDS[kind].publicFields,
    KINDS[kind].technician,
  ]),
]);
const RELEASE_TAG = hash('sha256', RELEASE).slice(0, 8);

// An app drops the kinds that it does not know, so its own upgrade counts too.
export const cursorOwner = ({generation}, member, appSchema) =>
  [generation, member.id, member.role, RELEASE_TAG, appSchema].join('.');

export const writeCursor = (owner, {counter, place, rest}) =>
  [
    [owner, counter, ...(place ?? [])].join('_'),
    ...(rest ? [rest.until, rest.mark.kind, rest.mark.id] : []),
  ].join('~');

const FORM = new RegExp(
  `^([^_]+)_(\\d{1,15})(?:_(\\d\\d?)_([\\w-]*))?(?:~([\\w-]+)~(${KIND_ORDER.join('|')})~([\\w-]*))?$`,
);

// Null when the device must load afresh.
export const readCursor = (text, owner, head) => {
  const [, named, counter, part, lastId, until, kind, id] =
    text?.match(FORM) ?? [];
  const isInLog = value => /^\d+$/.test(value) && Number(value) <= head.counter;
  return named === owner &&
    isInLog(counter) &&
    (part || !until || isInLog(until))
    ? {
        counter: Number(counter),
        place: part ? [Number(part), lastId] : null,
        rest: until && {until, mark: {kind, id}},
      }
    : null;
};
