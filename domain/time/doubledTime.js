// Time that one person has twice. It counts twice, so someone must accept or correct it.
import {MINUTE_MS, msBetween} from '../calendar/calendar.js';
import {byStart} from '../schedule/wallTime.js';

const STILL_RUNNING = '9999-12-31T00:00:00.000Z';

const endOf = entry => entry.endAt ?? STILL_RUNNING;

// The stretch that two entries share, under the other's id. A form holds whole
// minutes and a tap does not, so less than a minute is let pass.
const overlapWith = (entry, other) => {
  const startAt = entry.startAt > other.startAt ? entry.startAt : other.startAt;
  const endAt = endOf(entry) < endOf(other) ? endOf(entry) : endOf(other);
  return (
    startAt < endAt &&
    msBetween(startAt, endAt) >= MINUTE_MS && {id: other.id, startAt, endAt}
  );
};

// Each as `{id, startAt, endAt}`, which is how `acceptedOverlaps` holds them.
export const overlapsOf = (entry, others) =>
  others
    .filter(({id, memberId}) => id !== entry.id && memberId === entry.memberId)
    .map(other => overlapWith(entry, other))
    .filter(Boolean)
    .sort(byStart);

// Only as much as was seen is accepted.
const accepts = (entry, other, {startAt, endAt}) =>
  entry.acceptedOverlaps?.some(
    seen =>
      seen.id === other.id && seen.startAt <= startAt && seen.endAt >= endAt,
  );

const isUnaccepted = (entry, other) => {
  const overlap = overlapWith(entry, other);
  return (
    overlap &&
    !accepts(entry, other, overlap) &&
    !accepts(other, entry, overlap)
  );
};

const findDoubled = own => {
  const doubled = new Map();
  let underWay = [];
  for (const entry of [...own].sort(byStart)) {
    underWay = underWay.filter(other => endOf(other) > entry.startAt);
    for (const other of underWay) {
      const isKnown = doubled.has(entry.id) && doubled.has(other.id);
      if (!isKnown && isUnaccepted(entry, other)) {
        doubled.set(entry.id, doubled.get(entry.id) ?? other);
        doubled.set(other.id, doubled.get(other.id) ?? entry);
      }
    }
    underWay.push(entry);
  }
  return doubled;
};

const found = new WeakMap();

// By an entry's id, the first entry that it overlaps unaccepted. `own` are one person's
// entries, as a table groups them: only a group that has changed is gone through again.
export const doubledAmong = own => {
  if (!found.has(own)) {
    found.set(own, findDoubled(own));
  }
  return found.get(own);
};
