// The block of tags that JPEG, HEIC, PNG, WebP and raw files each wrap in their own way.
// Bytes come a letter each.

// eslint-disable-next-line no-control-regex
const HEADS = /II\*\x00|MM\x00\*/g;
export const ENTRY_BYTES = 12;

// A folder is a count and its entries. An entry is a tag, a type, a count, and the value or its place.
const readerOf = (tiff, start) => {
  const numberAt = (place, length) => {
    const bytes = [...tiff.slice(place, place + length)];
    return (tiff[0] === 'I' ? bytes.reverse() : bytes).reduce(
      (sum, byte) => sum * 256 + byte.charCodeAt(0),
      0,
    );
  };
  const entriesOf = folder => {
    const room = Math.floor((tiff.length - folder - 2) / ENTRY_BYTES);
    return Array.from(
      {length: Math.min(numberAt(folder, 2), room)},
      (_, index) => {
        const entry = folder + 2 + index * ENTRY_BYTES;
        return {
          tag: numberAt(entry, 2),
          type: numberAt(entry + 2, 2),
          count: numberAt(entry + 4, 4),
          place: numberAt(entry + 8, 4),
        };
      },
    );
  };
  const entryFor = (wanted, folder = numberAt(4, 4)) =>
    entriesOf(folder).find(({tag}) => tag === wanted);
  return {tiff, start, entriesOf, entryFor};
};

// Places are counted from a block's `start`. Picture data may look like a head by chance.
export const tiffBlocksIn = bytes =>
  [...bytes.matchAll(HEADS)].map(({index}) =>
    readerOf(bytes.slice(index), index),
  );
