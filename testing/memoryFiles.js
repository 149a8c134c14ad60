// A test device's files, in memory, with the abilities of src/native/files.js.
// A source is a Buffer. Pictures are not resized. Set `full` to fill the disk.
import {Buffer, File} from 'node:buffer';
import axios from 'axios';
import {HEAD_LENGTH} from '~domain/documents/files';
import {diskFull} from '~utils/fileFaults';
import {checksumOf} from './uploads';

export const memoryFiles = adapter => {
  const stored = new Map();
  const files = {
    stored,
    full: false,
    freeBytes: Infinity,
    list: async () =>
      [...stored].map(([name, {bytes, at}]) => ({
        name,
        at,
        sizeBytes: bytes.length,
      })),
    find: async name => (stored.has(name) ? `memory:${name}` : null),
    keep: async (bytes, name) => {
      await files.demandRoom();
      stored.set(name, {bytes, at: Date.now()});
    },
    touch: async name => {
      stored.get(name).at = Date.now();
    },
    remove: async name => stored.delete(name),
    sortForBackup: async () => {},
    release: async () => {},
    clearSharedCopies: async () => {},
    hasRoom: async bytes => bytes < files.freeBytes,
    demandRoom: async () => files.full && Promise.reject(diskFull()),
    inspect: async bytes => ({
      sizeBytes: bytes.length,
      head: bytes.toString('latin1', 0, HEAD_LENGTH),
    }),
    read: async (bytes, start, length) =>
      bytes.toString('latin1', start, start + length),
    sourceFrom: async letters => Buffer.from(letters, 'latin1'),
    checksum: async bytes => checksumOf(bytes),
    shrink: async bytes => bytes,
    sourceOf: async name => stored.get(name).bytes,
    formPart: (bytes, type) => new File([bytes], 'file', {type}),
    download: async request => {
      const {status, data} = await axios({
        ...request,
        adapter,
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      return {status, source: Buffer.from(data)};
    },
  };
  return files;
};

// Saves `bytes` as a document, as if a picker had given them. Gives its id.
export const captureOn = async ({capture}, bytes, fields) => {
  const {file} = await capture.prepare({
    sizeBytes: bytes.length,
    open: async () => bytes,
  });
  return capture.add({kind: 'photo', ...file, ...fields});
};
