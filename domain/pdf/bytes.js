// Work on long runs of bytes, done in parts with a `pause()` between, so that a phone's screen stays alive.
/* global atob, TextEncoder */
import {Zlib} from 'fflate';

const PACKED_AT_ONCE = 8 * 1024;
const DECODED_AT_ONCE = 128 * 1024;

export const joinBytes = parts => {
  const whole = new Uint8Array(
    parts.reduce((sum, {length}) => sum + length, 0),
  );
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
};

// `file` is bytes already, or the base64 that a phone reads files as.
export const bytesOf = async (file, pause) => {
  if (typeof file !== 'string') {
    return new Uint8Array(file);
  }
  const parts = [];
  for (let start = 0; start < file.length; start += DECODED_AT_ONCE) {
    const letters = atob(file.slice(start, start + DECODED_AT_ONCE));
    const part = new Uint8Array(letters.length);
    for (let at = 0, end = part.length; at < end; at += 1) {
      part[at] = letters.charCodeAt(at);
    }
    parts.push(part);
    await pause();
  }
  return joinBytes(parts);
};

const packInParts = async (bytes, pause) => {
  const parts = [];
  const zlib = new Zlib({level: 1}, part => parts.push(part));
  for (let start = 0; start < bytes.length; start += PACKED_AT_ONCE) {
    zlib.push(bytes.subarray(start, start + PACKED_AT_ONCE));
    await pause();
  }
  zlib.push(new Uint8Array(0), true);
  return joinBytes(parts);
};

// Adds a compressed stream to the PDF, and gives its reference.
export const addStream = async (work, content, entries) => {
  const {
    document: {context},
    pause,
    pack = packInParts,
  } = work;
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return context.register(
    context.stream(await pack(bytes, pause), {
      ...entries,
      Filter: 'FlateDecode',
    }),
  );
};
