// Adds a JPEG or a PNG to a PDF, as `{ref, width, height}`.
import {Unzlib} from 'fflate';
import {addStream, joinBytes} from './bytes.js';

const MOST_PIXELS = 4e6;
const UNPACKED_AT_ONCE = 256;
const PNG_SIGNATURE_BYTES = 8;
const [RGB, RGBA] = [2, 6];

const readPng = bytes => {
  const view = new DataView(bytes.buffer);
  const parts = [];
  for (
    let at = PNG_SIGNATURE_BYTES;
    at < bytes.length;
    at += view.getUint32(at) + 12
  ) {
    if (String.fromCharCode(...bytes.subarray(at + 4, at + 8)) === 'IDAT') {
      parts.push(bytes.subarray(at + 8, at + 8 + view.getUint32(at)));
    }
  }
  const [depth, colors, , , isInterlaced] = bytes.subarray(24, 29);
  return {
    width: view.getUint32(16),
    height: view.getUint32(20),
    layout: depth === 8 && !isInterlaced && colors,
    packed: joinBytes(parts),
  };
};

const unpack = async (packed, length, pause) => {
  const rows = new Uint8Array(length);
  let filled = 0;
  const unzlib = new Unzlib(part => {
    rows.set(part, filled);
    filled += part.length;
  });
  for (let at = 0; at < packed.length; at += UNPACKED_AT_ONCE) {
    const end = at + UNPACKED_AT_ONCE;
    unzlib.push(packed.subarray(at, end), end >= packed.length);
    await pause();
  }
  return rows;
};

// A PDF keeps opacity apart from color. A PNG filters each channel by itself, and a PDF
// reads the same filters, so the rows are parted without being decoded.
const partOpacity = async ({width, height, packed}, pause) => {
  const rows = await unpack(packed, (width * 4 + 1) * height, pause);
  const color = new Uint8Array((width * 3 + 1) * height);
  const opacity = new Uint8Array((width + 1) * height);
  let [from, toColor, toOpacity] = [0, 0, 0];
  for (let row = 0; row < height; row += 1) {
    color[toColor++] = opacity[toOpacity++] = rows[from++];
    for (let pixel = 0; pixel < width; pixel += 1) {
      color[toColor++] = rows[from++];
      color[toColor++] = rows[from++];
      color[toColor++] = rows[from++];
      opacity[toOpacity++] = rows[from++];
    }
    await pause();
  }
  return {color, opacity};
};

// pdf-lib takes any PNG, but in one long stretch. Phones and browsers write these two layouts.
const addPng = async (work, bytes) => {
  const png = readPng(bytes);
  const {width, height, layout} = png;
  if (width * height > MOST_PIXELS) {
    throw new RangeError('The picture is too large.');
  }
  const entriesFor = Colors => ({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ColorSpace: Colors === 3 ? 'DeviceRGB' : 'DeviceGray',
    DecodeParms: {Predictor: 15, Colors, Columns: width},
  });
  const {context} = work.document;
  if (layout === RGB) {
    const entries = {...entriesFor(3), Filter: 'FlateDecode'};
    return {
      width,
      height,
      ref: context.register(context.stream(png.packed, entries)),
    };
  }
  if (layout === RGBA) {
    const {color, opacity} = await partOpacity(png, work.pause);
    const SMask = await addStream(work, opacity, entriesFor(1));
    return {
      width,
      height,
      ref: await addStream(work, color, {...entriesFor(3), SMask}),
    };
  }
  return work.document.embedPng(bytes);
};

// Null for a damaged one: a frozen logo must never stop its invoice from printing.
export const addPicture = async (work, bytes) => {
  try {
    return await (bytes[0] === 0xff
      ? work.document.embedJpg(bytes)
      : addPng(work, bytes));
  } catch {
    return null;
  }
};
