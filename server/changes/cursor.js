// A cursor names its owner, a counter, and during a first load the place reached.
// One with another owner is of no use, and the device loads afresh.
import {hash} from 'node:crypto';
import {byKind, KINDS} from '../../domain/records/kinds.js';
import {LATEST_MIGRATION} from '../db/migrate.js';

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

export const writeCursor = (owner, counter, place) =>
  [owner, counter, ...(place ?? [])].join('_');

// Null when the device must load afresh.
export const readCursor = (text, owner, head) => {
  const [, named, counter, part, lastId] =
    text?.match(/^([^_]+)_(\d{1,15})(?:_(\d\d?)_([\w-]+))?$/) ?? [];
  return named === owner && counter <= head.counter
    ? {counter: Number(counter), place: part ? [Number(part), lastId] : null}
    : null;
};
