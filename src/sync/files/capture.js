// Turns what a camera or picker gave into a stored file, and then into a document.
import {fileTooLarge, typeByHead} from '~domain/files';
import {LIMITS} from '~domain/limits';
import {Refusal} from '~domain/refusals';
import {uploadQueued} from '~redux/uploads';
import {createStep} from '~utils/steps';
import {nameOf} from './shelf';

// Small print on a receipt needs more than a photo does.
const QUALITY = {photo: 80, receipt: 90, thumb: 70};

// A GIF is left as it is, since it may move and has no location.
const isResizable = type =>
  !!type?.startsWith('image/') && type !== 'image/gif';

export const createCapture = ({files, shelf, outbox, store, now}) => {
  const keepPicked = async (picked, purpose, temporary) => {
    const label = picked.name || 'That file';
    // A long video is refused without being copied first.
    if (picked.sizeBytes > LIMITS.fileBytes && !isResizable(picked.mimeType)) {
      throw fileTooLarge(label);
    }
    await files.demandRoom(picked.sizeBytes ?? 0);
    const original = temporary(await picked.open());
    const type = typeByHead((await files.inspect(original)).head);
    // A PNG stays one: a drawing's clear ground would turn black in a JPEG.
    const format = type === 'image/png' ? type : 'image/jpeg';
    const shrink = (from, side, quality) =>
      files.shrink(from, {side, quality, format}).then(temporary, () => null);
    const shrunk =
      isResizable(type) &&
      (await shrink(original, LIMITS.pictureSide, QUALITY[purpose]));
    const source = shrunk || original;
    const {sizeBytes} = await files.inspect(source);
    if (sizeBytes > LIMITS.fileBytes) {
      throw fileTooLarge(label);
    }
    if (!sizeBytes) {
      throw new Refusal('invalid', `${label} is empty.`);
    }
    const file = {
      checksum: await files.checksum(source),
      sizeBytes,
      mimeType: shrunk ? format : (type ?? picked.mimeType ?? ''),
    };
    const thumbnail =
      shrunk && (await shrink(shrunk, LIMITS.thumbnailSide, QUALITY.thumb));
    await shelf.keep(source, nameOf(file));
    if (thumbnail) {
      await shelf.keep(thumbnail, nameOf(file, 'thumb'));
    }
    return {file, unconverted: isResizable(type) && !shrunk};
  };

  // `picked` is `{name, mimeType, sizeBytes, open}`, and `open()` gives its source.
  // Resolves to `{file, unconverted}` once the file is in permanent storage.
  const prepare = async (picked, purpose = 'photo') => {
    const sources = [];
    const temporary = source => {
      sources.push(source);
      return source;
    };
    try {
      return await keepPicked(picked, purpose, temporary);
    } finally {
      await Promise.all(sources.map(files.release));
    }
  };

  // `fields` are a document's, with those of a prepared file. The document, any
  // `steps` after it and its upload are stored together or not at all.
  const add = (fields, {steps = [], alongside = []} = {}) =>
    shelf.undisturbed(async () => {
      if (!(await files.find(nameOf(fields)))) {
        throw new Error('The file is no longer on this phone. Add it again.');
      }
      const step = createStep('documents', fields);
      const {memberId, user} = store.getState().account;
      const upload = {
        id: step.id,
        at: now(),
        userId: user?.id,
        document: step.body,
      };
      await outbox.save([step, ...steps], {
        alongside: [...alongside, uploadQueued({memberId, upload})],
      });
      return step.id;
    });

  return {prepare, add};
};
