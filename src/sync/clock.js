// Keeps this device's clock in step with the server's.
//
// A write that is made out of touch with the server keeps a `reading` of the clock, and is
// not sent until that has been checked. So a write that may have arrived never changes.
import {msBetween} from '~domain/calendar/calendar';
import {OPERATIONS} from '~domain/records/operations';
import {CLOCK_TOLERANCE_MS} from '~domain/time/wrongClock';
import {clockCorrected} from '~redux/clock';
import {selectWrites, writesChanged} from '~redux/outbox';
import {selectUploads, uploadsChanged} from '~redux/uploads';
import {resuming} from '~utils/lists';
import {checkedWrites} from './queuedTimes';

const SLACK_MS = 1000;

// A newer app's write waits for that app.
const isUnchecked = ({reading, steps}) =>
  reading && steps.every(({op}) => OPERATIONS[op]);

const anyUnchecked = resuming(
  (writes, earlier) => earlier || writes.some(isUnchecked),
);

export const hasUncheckedWrites = (state, memberId) =>
  anyUnchecked(selectWrites(state, memberId));

// For a write made `at`. A clock that agrees with what the server has just said needs no check.
export const readingFor = (state, at, {syncedAt}) =>
  hasUncheckedWrites(state) ||
  Math.abs(msBetween(syncedAt, at)) > CLOCK_TOLERANCE_MS
    ? {at, offsetMs: state.clock.offsetMs, notBefore: syncedAt}
    : null;

// An upload keeps a copy of the write that made its document.
const uploadsFollowing = (state, memberId, {at, steps = []}) =>
  steps.map(({op, id, body: {expense}}) => {
    const upload =
      op === 'documents.create' &&
      selectUploads(state, memberId).find(each => each.id === id);
    return (
      upload &&
      uploadsChanged({
        memberId,
        ids: [id],
        fields: {at, document: {...upload.document, expense}},
      })
    );
  });

const checking = (state, memberId, present, confirmed) => {
  const writes = selectWrites(state, memberId).filter(isUnchecked);
  const checked = checkedWrites(writes, present, confirmed);
  const changes = Object.fromEntries(
    checked.map((fields, index) => [writes[index].key, fields]),
  );
  return [
    writesChanged({memberId, changes}),
    ...checked.flatMap(fields => uploadsFollowing(state, memberId, fields)),
  ];
};

// The server read `serverNow` at some moment between `askedAt`, by the device's clock, and now.
export const noteServerTime = async (device, serverNow, askedAt) => {
  const {store, commit, cache, deviceTime} = device;
  const least = Date.parse(serverNow) - deviceTime();
  const most = Date.parse(serverNow) - askedAt;
  const isOff = ({clock: {offsetMs}}) =>
    offsetMs < least - SLACK_MS || offsetMs > most + SLACK_MS;
  // After a slow answer, or a jump during it, the error is not yet known.
  const isExact = Math.abs(most - least) < CLOCK_TOLERANCE_MS;
  const membersToCheck = state =>
    Object.keys(state.outbox).filter(
      memberId => isExact && hasUncheckedWrites(state, memberId),
    );
  if (isOff(store.getState()) || membersToCheck(store.getState()).length) {
    await commit(state => {
      const offsetMs = isOff(state) ? least : state.clock.offsetMs;
      const present = {ms: deviceTime() + offsetMs, offsetMs};
      return [
        clockCorrected(offsetMs),
        ...membersToCheck(state).flatMap(memberId =>
          checking(state, memberId, present, cache.get()),
        ),
      ];
    });
  }
};
