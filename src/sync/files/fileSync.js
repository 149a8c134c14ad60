// Keeps the device's files in step with its records: closes finished uploads,
// files held photos, queues again what a restored server lacks, fetches ahead,
// and makes room.
import {lruMemoize} from '@reduxjs/toolkit';
import {DAY_MS} from '~domain/calendar/calendar';
import {
  selectUnsentChecksums,
  selectUploads,
  uploadQueued,
  uploadsRemoved,
} from '~redux/uploads';
import {startLoop} from '../loop';
import {isInCache} from '../queue';
import {
  COPIES_CAP_BYTES,
  createPrefetcher,
  filesToPrefetch,
} from './filesToPrefetch';
import {checksumIn} from './fileStore';
import {isUnfinished} from './uploadList';

// A file with no record may be one that a restored server will ask for again,
// for as long as sent writes are remembered.
const STRAY_MS = 8 * DAY_MS;

const uploadFor = ({id, createdAt, ...record}) => {
  const {kind, title, jobId, checksum, mimeType, sizeBytes} = record;
  const document = {kind, title, jobId, checksum, mimeType, sizeBytes};
  return {id, at: createdAt, document};
};

export const startFileSync = (device, {memberId, signal}) => {
  const {store, commit, cache, view, fileStore, deviceTime, pacing} = device;
  const {capBytes = COPIES_CAP_BYTES} = pacing ?? {};
  const queue = () => selectUploads(store.getState(), memberId);
  const revived = new Set();
  const seenQueued = new Set();
  const ahead = createPrefetcher(device);
  const wantedFor = lruMemoize(filesToPrefetch);
  let loaded = false;
  let unsent = selectUnsentChecksums(store.getState());

  const isRecorded = checksum =>
    view.get().tables.documents.by('checksum', checksum).length > 0;

  const retire = async confirmed => {
    const isOver = upload => {
      const record = confirmed.tables.documents.get(upload.id);
      return upload.sent
        ? isInCache(upload, confirmed)
        : record?.storageKey && record.checksum === upload.document.checksum;
    };
    const ids = queue()
      .filter(isOver)
      .map(({id}) => id);
    if (ids.length) {
      await commit(() => uploadsRemoved({memberId, ids}));
    }
  };

  // A cache may lag, so this is done once for each database, and never for an
  // upload that another tab has closed.
  const revive = async ({generation, tables}) => {
    const keyOf = id => `${generation}/${id}`;
    const queued = new Map(queue().map(upload => [upload.id, upload]));
    queued.forEach(({id}) => seenQueued.add(keyOf(id)));
    const lacking = tables.documents
      .by('storageKey', null)
      .filter(
        ({id, checksum, createdBy}) =>
          createdBy === memberId &&
          fileStore.has(checksum) &&
          view.get().tables.documents.get(id) &&
          (!seenQueued.has(keyOf(id)) ||
            queued.get(id)?.failure?.code === 'not_found') &&
          !revived.has(keyOf(id)),
      );
    if (lacking.length) {
      const userId = store.getState().account.user?.id;
      await commit(() =>
        lacking.map(record =>
          uploadQueued({
            memberId,
            upload: {
              ...uploadFor(record),
              userId,
              ...queued.get(record.id),
              failure: null,
            },
          }),
        ),
      );
      lacking.forEach(({id}) => revived.add(keyOf(id)));
    }
  };

  // A held photo gets its document as soon as the rules accept one.
  const fileHeld = async () => {
    for (const upload of queue()) {
      if (upload.unfiled && !isUnfinished(upload)) {
        await device.capture
          .add({id: upload.id, ...upload.document})
          // It stays among the uploads, with the reason.
          .catch(() => {});
      }
    }
  };

  // A discarded file goes at once. One that the server confirmed stays as a copy.
  const dropDiscarded = async () => {
    const before = unsent;
    unsent = selectUnsentChecksums(store.getState());
    const sent = new Set(queue().map(upload => upload.document.checksum));
    const gone = [...before].filter(
      checksum =>
        !unsent.has(checksum) && !sent.has(checksum) && !isRecorded(checksum),
    );
    if (gone.length) {
      await fileStore.removeCopies(copies =>
        copies.filter(({name}) => gone.includes(checksumIn(name))),
      );
    }
  };

  const surplusAmong = (copies, wanted) => {
    const mayBeAskedFor = store.getState().connection.offered > 0;
    const isStray = ({name, at}) =>
      at < deviceTime() - STRAY_MS &&
      !mayBeAskedFor &&
      !isRecorded(checksumIn(name));
    // A file is stored a moment before its document.
    const isBeingAdded = ({name, at}) =>
      at > deviceTime() - DAY_MS && !isRecorded(checksumIn(name));
    let room = capBytes;
    return copies
      .filter(copy => !isBeingAdded(copy))
      .sort(
        (left, right) =>
          wanted.has(right.name) - wanted.has(left.name) || right.at - left.at,
      )
      .filter(copy => isStray(copy) || (room -= copy.sizeBytes) < 0);
  };

  const makeRoom = async wanted => {
    const copies = fileStore
      .all()
      .filter(({name}) => !unsent.has(checksumIn(name)));
    if (surplusAmong(copies, wanted).length) {
      await fileStore.removeCopies(current => surplusAmong(current, wanted));
    }
  };

  let tidied = {};
  const step = async () => {
    const confirmed = cache.get();
    if (!view.get().loaded || confirmed.memberId !== memberId) {
      return false;
    }
    if (!loaded) {
      await fileStore.reload();
      loaded = true;
    }
    const {uploads} = store.getState();
    const {documents, visits, jobs} = confirmed.tables;
    const hour = device.now().slice(0, 13);
    const wanted = wantedFor(documents, visits, jobs, memberId, hour, capBytes);
    if (tidied.confirmed !== confirmed || tidied.uploads !== uploads) {
      await dropDiscarded();
      await retire(confirmed);
      await fileHeld();
      await revive(confirmed);
      await makeRoom(wanted);
      tidied = {confirmed, uploads};
    }
    // A phone is backed up while the app is away, and a wake's seconds are for sending.
    if (device.isInBackground()) {
      await fileStore.sortForBackup();
      return false;
    }
    return ahead.fetchNext(wanted);
  };

  const loop = startLoop(step, signal, pacing);
  const wake = () => {
    ahead.forgetFailures();
    loop.wake();
  };
  return {...loop, wake};
};
