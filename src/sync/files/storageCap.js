// Files that the server has no room for stay on the device, with its reason. Since each
// try sends a whole file, one tries for all of them.
import {HOUR_MS, msBetween} from '~domain/calendar/calendar';
import {uploadsChanged} from '~redux/uploads';
import {selectReadyUploads, selectUnsentUploads} from './uploadList';

export const isAtCap = trouble => trouble?.code === 'storage_full';

const heldIn = state =>
  selectUnsentUploads(state).filter(({failure}) => isAtCap(failure));

const marking = ({account: {memberId}}, uploads, failure) =>
  uploads.length > 0 &&
  uploadsChanged({memberId, ids: uploads.map(({id}) => id), fields: {failure}});

// Each of these gives an action, or false.
export const holdingAtCap = (state, failure) =>
  marking(state, selectReadyUploads(state), failure);

// A file has gone through, so there is room again.
export const releasingFromCap = state => marking(state, heldIn(state), null);

export const tryingCapAgain = (state, now) => {
  const held = heldIn(state);
  const isDue = held.every(({failure}) => msBetween(failure.at, now) > HOUR_MS);
  const bySize = held.sort(
    (left, right) => left.document.sizeBytes - right.document.sizeBytes,
  );
  return isDue && marking(state, bySize.slice(0, 1), null);
};
