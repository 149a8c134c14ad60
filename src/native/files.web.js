// A browser's files, in IndexedDB. A source is a Blob.
import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {openDB} from 'idb';
import {HEAD_LENGTH, typeByHead} from '~domain/documents/files';
import {diskFull} from '~utils/fileFaults';
import {decodeHeic} from './heic';

const SILENCE_MS = 30000;

const opened = openDB('field-service-files', 1, {
  upgrade: db => {
    db.createObjectStore('bytes');
    db.createObjectStore('facts', {keyPath: 'name'});
  },
});
const addresses = new Map();

const change = async work => {
  const tx = (await opened).transaction(['bytes', 'facts'], 'readwrite', {
    durability: 'strict',
  });
  await Promise.all([
    work(tx.objectStore('bytes'), tx.objectStore('facts')),
    tx.done,
  ]).catch(error => {
    throw [error, tx.error].some(each => each?.name === 'QuotaExceededError')
      ? diskFull()
      : error;
  });
};

const blobOf = async name => (await opened).get('bytes', name);

// A letter a byte. TextDecoder has no encoding that leaves every byte as it is.
const read = async (source, start, length) => {
  const part = await source.slice(start, start + length).arrayBuffer();
  return Array.from(new Uint8Array(part), byte =>
    String.fromCharCode(byte),
  ).join('');
};

// Only Safari reads a HEIC itself.
const decode = source =>
  createImageBitmap(source).catch(async error =>
    typeByHead(await read(source, 0, HEAD_LENGTH)) === 'image/heic'
      ? decodeHeic(source)
      : Promise.reject(error),
  );

// Gives up on silence, never on slowness.
const download = async ({url, headers, signal}) => {
  const silence = new AbortController();
  let timer;
  const heard = () => {
    clearTimeout(timer);
    timer = setTimeout(() => silence.abort(), SILENCE_MS);
  };
  heard();
  try {
    const {status, body} = await fetch(url, {
      headers,
      signal: AbortSignal.any([signal, silence.signal]),
    });
    const watched = new TransformStream({
      transform: (chunk, onward) => {
        heard();
        onward.enqueue(chunk);
      },
    });
    return {
      status,
      source: await new Response(body.pipeThrough(watched)).blob(),
    };
  } finally {
    clearTimeout(timer);
  }
};

export const files = {
  list: async () => (await opened).getAll('facts'),

  find: async name => {
    const blob = await blobOf(name);
    if (blob && !addresses.has(name)) {
      addresses.set(name, URL.createObjectURL(blob));
    }
    return blob ? addresses.get(name) : null;
  },

  // A plain copy: a picked file stays tied to the user's own, and a
  // page's type would let it run in this origin.
  keep: async (source, name) => {
    const blob = new Blob([await source.arrayBuffer()], {
      type: 'application/octet-stream',
    });
    await change(async (bytes, facts) => {
      // The same name is the same bytes, and an address may be showing them.
      if (!(await bytes.getKey(name))) {
        await bytes.put(blob, name);
      }
      await facts.put({name, sizeBytes: blob.size, at: Date.now()});
    });
  },

  touch: name =>
    change(async (_bytes, facts) => {
      const found = await facts.get(name);
      return found && facts.put({...found, at: Date.now()});
    }),

  remove: async name => {
    await change((bytes, facts) =>
      Promise.all([bytes.delete(name), facts.delete(name)]),
    );
    URL.revokeObjectURL(addresses.get(name));
    addresses.delete(name);
  },

  // A browser makes no temporary or shared copies, and no backups.
  sortForBackup: async () => {},
  release: async () => {},
  clearSharedCopies: async () => {},

  // A browser does not tell its true free space, so a full disk shows in `keep`.
  hasRoom: async () => true,
  demandRoom: async () => {},

  inspect: async source => ({
    sizeBytes: source.size,
    head: await read(source, 0, HEAD_LENGTH),
  }),

  read,
  sourceFrom: async letters =>
    new Blob([Uint8Array.from(letters, letter => letter.charCodeAt(0))]),
  whole: source => source.arrayBuffer(),
  sourceOf: blobOf,

  // crypto.subtle is missing on an office network without HTTPS.
  checksum: async source =>
    bytesToHex(sha256(new Uint8Array(await source.arrayBuffer()))),

  // Decoding turns a picture upright, and a canvas writes none of its tags.
  shrink: async (source, {side, quality, format}) => {
    const picture = await decode(source);
    const scale = Math.min(1, side / Math.max(picture.width, picture.height));
    const scaled = length => Math.max(1, Math.round(length * scale));
    const canvas = new OffscreenCanvas(
      scaled(picture.width),
      scaled(picture.height),
    );
    const pen = canvas.getContext('2d');
    if (format === 'image/jpeg') {
      pen.fillStyle = 'white';
      pen.fillRect(0, 0, canvas.width, canvas.height);
    }
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
    picture.close();
    return canvas.convertToBlob({type: format, quality: quality / 100});
  },

  formPart: (source, type) => new File([source], 'file', {type}),

  download,
};
