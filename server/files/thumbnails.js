// A picture's thumbnail, made when it is first asked for.
import fs from 'node:fs/promises';
import {isPicture} from '../../domain/documents/files.js';
import {LIMITS} from '../../domain/limits.js';
import {Refusal} from '../../domain/refusals.js';
import {takingTurns} from '../workers/turns.js';
import {
  isStored,
  pathOf,
  removeStored,
  thumbnailKeyOf,
  withTemporaryFile,
} from './store.js';

const noThumbnail = () =>
  new Refusal('not_found', 'This document has no thumbnail.');

const draw = async source => {
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  return sharp(source, {
    limitInputPixels: LIMITS.picturePixels,
    autoOrient: true,
  })
    .resize(LIMITS.thumbnailSide, LIMITS.thumbnailSide, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 75})
    .toBuffer()
    .catch(() => Promise.reject(noThumbnail()));
};

// One at a time, so that they never take every thread that reads and writes files.
const inTurn = takingTurns({atOnce: 1});

const make = async (server, {businessId, storageKey}, key) => {
  const bytes = await inTurn(businessId, () =>
    draw(pathOf(server, storageKey)),
  );
  await withTemporaryFile(server, async file => {
    await fs.writeFile(file, bytes, {flush: true});
    await fs.rename(file, pathOf(server, key));
  });
  // The document may have been deleted meanwhile.
  if (!(await isStored(server, storageKey))) {
    await removeStored(server, storageKey);
  }
};

// Gives the thumbnail's key.
export const needThumbnail = async (server, document) => {
  if (!isPicture(document)) {
    throw noThumbnail();
  }
  const key = thumbnailKeyOf(document.storageKey);
  if (!(await isStored(server, key))) {
    await make(server, document, key);
  }
  return key;
};
