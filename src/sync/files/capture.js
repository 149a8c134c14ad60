// Turns what a camera or picker gave into a stored file, and then into a document.
import {v4 as newId} from 'uuid';
import {
  fileTooLarge,
  isResizable,
  mayBeClear,
  typeByHead,
} from '~domain/documents/files';
import {flawOf} from '~domain/documents/flaws';
import {withoutLocation} from '~domain/documents/location';
import {LIMITS} from '~domain/limits';
import {KINDS} from '~domain/records/kinds';
import {Refusal} from '~domain/refusals';
import {draftDropped, draftMoved, receiptDraftKey} from '~redux/drafts';
import {selectHeldFile, uploadQueued, uploadsRemoved} from '~redux/uploads';
import {createStep} from '~utils/steps';
import {troubleOf} from '../replay';
import {examinePicture} from './examine';
import {nameOf} from './fileStore';
import {UNFINISHED} from './uploadList';

// Small print on a receipt needs more than a photo does.
const QUALITY = {photo: 80, receipt: 90, thumb: 70};

export const createCapture = device => {
  const {files, fileStore, outbox, cache, store, commit, now} = device;

  const unlocated = async (source, sizeBytes) =>
    files.sourceFrom(withoutLocation(await files.read(source, 0, sizeBytes)));

  const keepPicked = async (picked, purpose, temporary) => {
    const label = picked.name || 'That file';
    // A long video is refused without being copied first.
    if (picked.sizeBytes > LIMITS.fileBytes && !isResizable(picked.mimeType)) {
      throw fileTooLarge(label);
    }
    await files.demandRoom(picked.sizeBytes ?? 0);
    const original = temporary(await picked.open());
    const {head, sizeBytes: pickedBytes} = await files.inspect(original);
    if (!pickedBytes) {
      throw new Refusal('invalid', `${label} is empty.`);
    }
    const type = typeByHead(head);
    // A library also holds pictures with no signature of ours, such as raw ones.
    const resizable = isResizable(type ?? picked.mimeType);
    const {takenAt, whole} = resizable
      ? await examinePicture(device, original, {type, sizeBytes: pickedBytes})
      : {};
    // A drawing's clear ground would turn black in a JPEG.
    const format = mayBeClear(head) ? 'image/png' : 'image/jpeg';
    const shrink = (from, side, quality) =>
      files.shrink(from, {side, quality, format}).then(temporary, () => null);
    const shrunk =
      resizable &&
      whole !== false &&
      (await shrink(original, LIMITS.pictureSide, QUALITY[purpose]));
    const claimed = picked.mimeType ?? '';
    const unread = resizable && !shrunk;
    const flaw = flawOf({
      type,
      claimed,
      whole,
      unread,
      converted: !!shrunk,
      purpose,
    });
    const unconverted = unread && !flaw;
    const source =
      shrunk ||
      (unconverted && pickedBytes <= LIMITS.fileBytes
        ? temporary(await unlocated(original, pickedBytes))
        : original);
    const {sizeBytes} = await files.inspect(source);
    if (sizeBytes > LIMITS.fileBytes) {
      throw fileTooLarge(label);
    }
    const file = {
      checksum: await files.checksum(source),
      sizeBytes,
      mimeType: shrunk ? format : flaw ? '' : (type ?? claimed),
      ...(takenAt && !flaw && {takenAt}),
    };
    const thumbnail =
      shrunk && (await shrink(shrunk, LIMITS.thumbnailSide, QUALITY.thumb));
    await fileStore.keep(source, nameOf(file));
    if (thumbnail) {
      // The picture can stand in for it, so a full disk here loses nothing.
      await fileStore.keep(thumbnail, nameOf(file, 'thumb')).catch(() => {});
    }
    return {
      file,
      unconverted,
      flaw: flaw && `${label} ${flaw}.`,
    };
  };

  // `picked` is `{name, mimeType, sizeBytes, open, close}`, and `open()` gives its source.
  // Resolves to `{file, unconverted, flaw}` once the file is in permanent storage.
  // One with a `flaw`, which is a sentence, can only be kept as a plain file.
  const prepare = async (picked, purpose = 'photo') => {
    const sources = [];
    const temporary = source => {
      sources.push(source);
      return source;
    };
    try {
      return await keepPicked(picked, purpose, temporary);
    } finally {
      await Promise.all([picked.close?.(), ...sources.map(files.release)]);
    }
  };

  const whileStored = (file, work) =>
    fileStore.undisturbed(async () => {
      if (!(await files.find(nameOf(file)))) {
        throw new Error('The file is no longer on this phone. Add it again.');
      }
      return work();
    });

  const queuing = ({memberId, user}, upload) =>
    uploadQueued({memberId, upload: {at: now(), userId: user?.id, ...upload}});

  // A photo goes undated rather than wait for its server's upgrade.
  const asServerTakes = ({takenAt, ...fields}) =>
    takenAt && cache.get().serverSchema >= KINDS.documents.fields.takenAt.since
      ? {...fields, takenAt}
      : fields;

  // `fields` are a document's, with those of a prepared file. The document, any
  // `steps` after it and its upload are stored together or not at all.
  const add = (fields, {steps = [], alongside = []} = {}) =>
    whileStored(fields, async () => {
      const step = createStep('documents', asServerTakes(fields));
      const upload = {id: step.id, document: step.body};
      const {account} = store.getState();
      await outbox.save([step, ...steps], {
        alongside: [
          ...alongside,
          queuing(account, upload),
          draftDropped({
            memberId: account.memberId,
            key: receiptDraftKey(step.id),
          }),
        ],
      });
      return step.id;
    });

  // Keeps a file among the uploads until it has a document. `account` is who
  // opened the camera, since their sign-in may have ended behind it.
  const hold = (account, {id = newId(), ...document}, upload, alongside) =>
    whileStored(document, () =>
      commit(() => [
        queuing(account, {id, document, unfiled: true, ...upload}),
        alongside,
      ]),
    );

  // A camera's picture has no other copy, so a refusal must not drop it.
  // Gives that refusal, or nothing.
  const addOrHold = async (account, fields) => {
    try {
      await add(fields);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      await hold(account, fields, {failure: troubleOf(error)});
      return error;
    }
  };

  // For as long as its amount is being typed. `expenseId` is the expense that it is for.
  // What was typed so far, under `draftKey`, goes with the receipt from now on.
  const holdReceipt = (account, {expenseId, draftKey, ...fields}) =>
    hold(
      account,
      {kind: 'receipt', ...fields},
      {failure: UNFINISHED, expenseId},
      draftMoved({
        memberId: account.memberId,
        key: draftKey,
        to: receiptDraftKey(fields.id),
      }),
    );

  const dropHeld = id =>
    commit(
      state =>
        selectHeldFile(state, id) &&
        uploadsRemoved({memberId: state.account.memberId, ids: [id]}),
    );

  return {prepare, add, addOrHold, holdReceipt, dropHeld};
};
