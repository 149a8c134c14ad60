// The phone's files. A stored file is known by its name, since iOS moves the app's
// folder at each update. A source is the path of a temporary file.
import ImageResizer from '@bam.tech/react-native-image-resizer';
import * as disk from '@dr.pogodin/react-native-fs';
import {v4 as newId} from 'uuid';
import {HEAD_LENGTH} from '~domain/documents/files';
import {diskFull} from '~utils/fileFaults';
import {discard, uriOfPath} from './paths';
import {clearSharedCopies} from './sharedCopies';

// Neither is the cache folder, which the system empties when it likes.
// iCloud backs up the first, and leaves out the copies of what the server has.
const OWN = `${disk.DocumentDirectoryPath}/job-files`;
const COPIES = `${disk.DocumentDirectoryPath}/job-copies`;
const SPARE_BYTES = 30 * 1024 * 1024;
const SILENCE_MS = 30000;

// iOS may take an address with no extension for a PNG.
const EXTENSION = '.bin';
const pathIn = (folder, name) => `${folder}/${name}${EXTENSION}`;

// Where the file is, or null.
const pathOf = async name => {
  for (const folder of [OWN, COPIES]) {
    if (await disk.exists(pathIn(folder, name))) {
      return pathIn(folder, name);
    }
  }
  return null;
};

const listIn = async folder =>
  ((await disk.exists(folder)) ? await disk.readDir(folder) : []).map(file => ({
    name: file.name.replace(EXTENSION, ''),
    sizeBytes: Number(file.size),
    at: file.mtime.getTime(),
  }));

// A rename, so that the file is there whole or not at all. iOS never renames over a file.
const moveInto = async (folder, source, name) => {
  await disk.mkdir(folder, {NSURLIsExcludedFromBackupKey: folder === COPIES});
  await disk.moveFile(source, pathIn(folder, name));
};

const find = async name => {
  const path = await pathOf(name);
  return path && uriOfPath(path);
};

const touch = async name => disk.touch(await pathOf(name), new Date());

const hasRoom = async bytes =>
  (await disk.getFSInfo()).freeSpace >= bytes + SPARE_BYTES;

const download = async ({url, headers, signal}) => {
  const source = `${disk.CachesDirectoryPath}/${newId()}`;
  let giveUp;
  const cutOff = new Promise((_resolve, reject) => {
    giveUp = () => reject(new Error('The download was cut off.'));
  });
  const {jobId, promise} = disk.downloadFile({
    fromUrl: url,
    toFile: source,
    headers,
    cacheable: false,
    connectionTimeout: SILENCE_MS,
    readTimeout: SILENCE_MS,
    // On iOS a download that could be resumed never settles, and only calls this.
    resumable: giveUp,
  });
  signal.addEventListener('abort', giveUp);
  try {
    const {statusCode} = await Promise.race([promise, cutOff]);
    return {status: statusCode, source};
  } catch (error) {
    disk.stopDownload(jobId);
    await discard(source);
    throw error;
  } finally {
    signal.removeEventListener('abort', giveUp);
  }
};

// A letter a byte.
const read = async (source, start, length) =>
  atob(await disk.read(source, length, start, 'base64'));

export const files = {
  list: async () => [...(await listIn(OWN)), ...(await listIn(COPIES))],
  find,

  keep: async (source, name, {isCopy} = {}) => {
    if (!(await pathOf(name))) {
      await moveInto(isCopy ? COPIES : OWN, source, name);
    }
    await touch(name);
  },

  sortForBackup: async isOwn => {
    for (const from of [OWN, COPIES]) {
      for (const {name} of await listIn(from)) {
        const to = isOwn(name) ? OWN : COPIES;
        if (to !== from) {
          await moveInto(to, pathIn(from, name), name);
        }
      }
    }
  },

  touch,
  remove: name =>
    Promise.all([OWN, COPIES].map(folder => discard(pathIn(folder, name)))),
  // The system clears temporary files in the end.
  release: source => discard(source).catch(() => {}),
  clearSharedCopies,

  hasRoom,
  // Asked first, because the resizer crashes on iOS when it cannot write.
  demandRoom: async bytes => {
    if (!(await hasRoom(bytes))) {
      throw diskFull();
    }
  },

  inspect: async source => {
    const sizeBytes = Number((await disk.stat(source)).size);
    const length = Math.min(sizeBytes, HEAD_LENGTH);
    return {sizeBytes, head: length ? await read(source, 0, length) : ''};
  },

  read,
  sourceFrom: async letters => {
    const source = `${disk.CachesDirectoryPath}/${newId()}`;
    await disk.writeFile(source, btoa(letters), 'base64');
    return source;
  },
  // All of it, as a PDF takes it.
  whole: source => disk.readFile(source, 'base64'),
  sourceOf: async name => pathOf(name),

  checksum: source => disk.hash(source, 'sha256'),

  // With no rotation of ours, both platforms turn the pixels by the EXIF
  // orientation. Without `keepMeta` they write no tags, so the location goes.
  shrink: async (source, {side, quality, format}) => {
    const {path} = await ImageResizer.createResizedImage(
      uriOfPath(source),
      side,
      side,
      format === 'image/png' ? 'PNG' : 'JPEG',
      quality,
      0,
      null,
      false,
      {mode: 'contain', onlyScaleDown: true},
    );
    return path;
  },

  // React Native's own networking sends it, since Android's react-native-fs cannot stop an upload.
  formPart: (source, mimeType) => ({
    uri: uriOfPath(source),
    name: 'file',
    type: mimeType || 'application/octet-stream',
  }),

  download,
};
