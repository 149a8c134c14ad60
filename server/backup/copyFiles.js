// Copies the files that a database names from one data folder to another,
// checking each against its checksum. Thumbnails are made again when asked for.
import {hash} from 'node:crypto';
import fs from 'node:fs/promises';
import {moveIntoStore, pathOf, withTemporaryFile} from '../files/store.js';

const FILES_AT_ONCE = 4;

export const storedFilesIn = db =>
  db
    .selectFrom('documents')
    .select(['storageKey', 'checksum'])
    .where('storageKey', 'is not', null)
    .execute();

// Gives what is wrong with the file, if anything. A damaged one is still copied.
const copyFile = async (from, to, {storageKey, checksum}) => {
  const bytes = await fs
    .readFile(pathOf(from, storageKey))
    .catch(error => (error.code === 'ENOENT' ? null : Promise.reject(error)));
  if (!bytes) {
    return 'missing';
  }
  await withTemporaryFile(to, async file => {
    await fs.writeFile(file, bytes, {flush: true});
    await moveIntoStore(to, file, storageKey);
  });
  return hash('sha256', bytes) === checksum ? null : 'damaged';
};

// Gives `{storageKey, fault}` for each file that was not whole.
export const copyFiles = async (files, fromDir, toDir, onProgress) => {
  const [from, to] = [fromDir, toDir].map(dataDir => ({settings: {dataDir}}));
  const progress = {what: 'files', done: 0, total: files.length};
  const faults = [];
  const waiting = files.values();
  const lane = async () => {
    for (const file of waiting) {
      const fault = await copyFile(from, to, file);
      if (fault) {
        faults.push({storageKey: file.storageKey, fault});
      }
      progress.done += 1;
      onProgress(progress);
    }
  };
  await Promise.all(Array.from({length: FILES_AT_ONCE}, lane));
  return faults;
};
