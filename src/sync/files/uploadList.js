// Where each of a member's uploads stands, for the uploader and for the screens.
import {createSelector} from '@reduxjs/toolkit';
import {LIMITS} from '~domain/limits';
import {selectWrites} from '~redux/outbox';
import {selectPreference} from '~redux/preferences';
import {selectUploads} from '~redux/uploads';
import {idsMadeBy, placesChanging, queueOf} from '../queue';

export const WIFI_ONLY = 'largeUploadsOnWifiOnly';

export const UNFINISHED = {
  code: 'unfinished',
  message: 'Its form was not finished.',
};

export const isUnfinished = ({failure}) => failure?.code === UNFINISHED.code;

export const isLarge = ({sizeBytes}) => sizeBytes > LIMITS.largeFileBytes;

// The write that an unsent record waits for: `{}`, or the refused one.
const awaitedBy = (id, writes) => {
  const {waiting, refused, missing} = queueOf(writes);
  const isMade = place => idsMadeBy(waiting[place]).includes(id);
  return missing.has(id)
    ? refused[missing.get(id)].write
    : placesChanging(waiting, id).some(isMade)
      ? {}
      : undefined;
};

// The uploads that are not sent yet, each with `awaitsWrite`, `awaitsWifi`, and
// `failure`, which may be that of a refused write, whose key is `refusedKey`.
export const selectUnsentUploads = createSelector(
  [
    state => selectUploads(state),
    state => selectWrites(state),
    state => state.transfers.metered && !!selectPreference(state, WIFI_ONLY),
    state => state.transfers.inForm,
  ],
  (uploads, writes, sparing, inForm) => {
    return uploads
      .filter(({id, sent, unfiled}) => !sent && !(unfiled && id === inForm))
      .map(upload => {
        const write = awaitedBy(upload.id, writes);
        return {
          ...upload,
          awaitsWrite: !!write,
          awaitsWifi: sparing && isLarge(upload.document),
          failure: write ? write.refusal : upload.failure,
          refusedKey: write?.key,
        };
      });
  },
);

export const selectUploadsById = createSelector(
  [selectUnsentUploads],
  uploads => new Map(uploads.map(upload => [upload.id, upload])),
);

export const selectReadyUploads = createSelector(
  [selectUnsentUploads],
  uploads =>
    uploads.filter(
      ({awaitsWrite, awaitsWifi, failure}) =>
        !awaitsWrite && !awaitsWifi && !failure,
    ),
);
