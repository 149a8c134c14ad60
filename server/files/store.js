// Where files live: DATA_DIR/files/<business>/<document>.<checksum>, with a
// picture's thumbnail beside it. What is still arriving is in files/.incoming.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {HOUR_MS} from '../../domain/calendar/calendar.js';

const INCOMING = '.incoming';

export const pathOf = ({settings}, key) =>
  path.join(settings.dataDir, 'files', key);

export const storageKeyOf = ({businessId, id}, checksum) =>
  `${businessId}/${id}.${checksum}`;

export const thumbnailKeyOf = storageKey => `${storageKey}.thumb`;

export const isStored = (server, key) =>
  fs.access(pathOf(server, key)).then(
    () => true,
    () => false,
  );

// Gives `work` a temporary path, and leaves nothing there afterwards.
export const withTemporaryFile = async (server, work) => {
  await fs.mkdir(pathOf(server, INCOMING), {recursive: true});
  const file = pathOf(server, `${INCOMING}/${randomUUID()}`);
  try {
    return await work(file);
  } finally {
    await fs.rm(file, {force: true});
  }
};

export const syncFolder = async folder => {
  // Windows cannot open a folder, and journals a rename by itself.
  if (process.platform !== 'win32') {
    const handle = await fs.open(folder);
    await handle.sync().finally(() => handle.close());
  }
};

// `file` must be synced already. Once this resolves, a power cut cannot undo it.
export const moveIntoStore = async (server, file, key) => {
  const target = pathOf(server, key);
  const folder = path.dirname(target);
  if (await fs.mkdir(folder, {recursive: true})) {
    await syncFolder(path.dirname(folder));
  }
  await fs.rename(file, target);
  await syncFolder(folder);
};

export const removeStored = async (server, storageKey) => {
  for (const key of [thumbnailKeyOf(storageKey), storageKey]) {
    await fs.rm(pathOf(server, key), {force: true});
  }
};

// What a killed process left. Another process's live upload is written to
// constantly, so it is never this old.
export const sweepIncoming = async server => {
  const folder = pathOf(server, INCOMING);
  for (const name of await fs.readdir(folder).catch(() => [])) {
    const file = path.join(folder, name);
    const found = await fs.stat(file).catch(() => null);
    if (found?.mtimeMs < Date.now() - HOUR_MS) {
      await fs.rm(file, {force: true});
    }
  }
};
