// Why a picked file is not what it was picked as. Bytes come a letter each.
import {isPicture, isResizable} from './files.js';

const ENDINGS = {'image/jpeg': '\xff\xd9', 'image/png': 'IEND\xae\x42\x60\x82'};
// Every device reads these, so one that cannot be read is at fault itself.
const READ_EVERYWHERE = ['image/jpeg', 'image/png', 'image/webp'];

// Past the tags, whose small preview has an ending of its own. -1 if there are none.
const jpegPixelsIn = bytes => {
  let place = 2;
  while (bytes[place] === '\xff' && bytes[place + 1] !== '\xda') {
    place +=
      bytes[place + 1] === '\xff'
        ? 1
        : 2 + bytes.charCodeAt(place + 2) * 256 + bytes.charCodeAt(place + 3);
  }
  return bytes[place] === '\xff' ? place : -1;
};

// Whether a JPEG or PNG reaches its ending, or undefined where that cannot be told.
// A motion photo goes on after it, and only then is the whole file read.
export const isWhole = async (type, tail, readAll) => {
  const ending = ENDINGS[type];
  if (!ending || tail.endsWith(ending)) {
    return ending && true;
  }
  const bytes = await readAll();
  const pixels =
    type === 'image/png' ? bytes.indexOf('IDAT') : jpegPixelsIn(bytes);
  return pixels < 0 ? undefined : bytes.includes(ending, pixels);
};

// `type` is by the file's first bytes, and `claimed` by its name. `unread` is true when
// the device tried to read it as a picture and could not. Gives the end of a sentence.
export const flawOf = ({type, claimed, whole, unread, converted, purpose}) => {
  if (whole === false) {
    return 'is cut short, so part of the picture is missing';
  }
  if (converted) {
    return undefined;
  }
  if (unread && !whole && READ_EVERYWHERE.includes(type)) {
    return 'is a damaged picture';
  }
  if (!type && (isResizable(claimed) || isPicture({mimeType: claimed}))) {
    return 'is not a picture';
  }
  return !type && purpose === 'receipt'
    ? 'is not a picture or a PDF'
    : undefined;
};
