// Wipes where a picture was taken from one that could not be converted.
// Nothing changes length, so the places that its format records stay true.
import {ENTRY_BYTES, tiffBlocksIn} from './tiff.js';

const GPS_FOLDER = 0x8825;
// By TIFF's types, from 1. A value of up to 4 bytes is in its entry.
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
const LONGEST_VALUE = 1024;
// Editors copy it into XMP, as an attribute or an element.
const IN_XMP =
  /\bexif:GPS\w+=("[^"]{0,80}"|'[^']{0,80}')|<(exif:GPS\w+)>[^<]{0,80}<\/\2>/g;

// Each is `[place, length]`. The folder is left with a count of 0.
const spansIn = ({start, entriesOf, entryFor}) => {
  const pointer = entryFor(GPS_FOLDER);
  if (pointer?.count !== 1) {
    return [];
  }
  const entries = entriesOf(pointer.place);
  return [
    [start + pointer.place, 2 + entries.length * ENTRY_BYTES],
    ...entries
      .map(({type, count, place}) => [start + place, VALUE_BYTES[type] * count])
      .filter(([, length]) => length > 4 && length <= LONGEST_VALUE),
  ];
};

const zeroed = (bytes, [place, length]) =>
  bytes.slice(0, place).padEnd(Math.min(place + length, bytes.length), '\0') +
  bytes.slice(place + length);

// `bytes` is the whole picture, a letter a byte.
export const withoutLocation = bytes =>
  tiffBlocksIn(bytes)
    .flatMap(spansIn)
    .reduce(zeroed, bytes)
    .replace(IN_XMP, found => ' '.repeat(found.length));
