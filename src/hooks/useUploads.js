// The files that are still only on this device.
import {useMemo} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {selectUploads} from '~redux/uploads';
import {
  isUnfinished,
  selectUnsentUploads,
  selectUploadsById,
} from '~sync/files/uploadList';
import {useDevice} from './useDevice';

export {isUnfinished, WIFI_ONLY} from '~sync/files/uploadList';

// The actions of sync/files/uploads.js alone. It never renders again.
export const useUploadActions = () => useDevice().uploads;

// `pending` and `failed` are counts. The other names are the actions.
export const useUploads = () => {
  const uploads = useUploadActions();
  const items = useSelector(selectUnsentUploads);
  return useMemo(() => {
    const failed = items.filter(item => item.failure).length;
    return {items, pending: items.length - failed, failed, ...uploads};
  }, [items, uploads]);
};

// One document's upload from this device. It renders again only for that one.
export const useUpload = id =>
  useSelector(state => {
    const upload = selectUploadsById(state).get(id);
    return {
      queued: !!upload,
      failure: upload?.failure?.message,
      unfinished: !!upload && isUnfinished(upload),
      awaitsWifi: upload?.awaitsWifi,
      progress: state.transfers.progress[id],
      lastError: state.transfers.lastErrors[id],
      cutOffs: state.transfers.cutOffs[id],
      justSent: !upload && selectUploads(state).some(each => each.id === id),
    };
  }, shallowEqual);

// The fields of a file in this member's queue, even one whose form is still open.
export const useQueuedFile = id =>
  useSelector(
    state => selectUploads(state).find(each => each.id === id)?.document,
  );

// The present run of uploads: how many are `finished`, and how far the rest have come.
export const useUploadRun = () =>
  useSelector(({transfers: {finished, progress}}) => {
    const shares = Object.values(progress);
    return {
      finished,
      running: shares.length,
      underWay: shares.reduce((sum, share) => sum + share, 0),
    };
  }, shallowEqual);

// The files that this user left unsent in memberships that have ended.
export const useFormerFiles = () =>
  useSelector(
    ({uploads, account}) =>
      Object.entries(uploads)
        .filter(([memberId]) => memberId !== account.memberId)
        .flatMap(([, list]) => list)
        .filter(({userId, sent}) => !sent && userId === account.user?.id),
    shallowEqual,
  );
