// What the app and the server agree on about a document's file.
import {LIMITS} from './limits.js';
import {Refusal} from './refusals.js';

// Pictures that every screen can draw, and that can carry no script.
const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

const EXTENSIONS = {
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/webp': ['webp'],
  'image/gif': ['gif'],
  'image/heic': ['heic', 'heif'],
  'application/pdf': ['pdf'],
  'text/plain': ['txt', 'log', 'md', 'csv'],
};

export const isPicture = ({mimeType}) => PICTURE_TYPES.includes(mimeType);

export const formatBytes = bytes =>
  bytes < 1000 * 1024
    ? `${Math.ceil(bytes / 1024)} KB`
    : `${Math.ceil((bytes * 10) / 1024 ** 2) / 10} MB`;

export const fileTooLarge = (name = 'That file') =>
  new Refusal(
    'too_large',
    `${name} is over the limit of ${formatBytes(LIMITS.fileBytes)}.`,
  );

const KIND_TITLES = {
  photo: 'Photo',
  receipt: 'Receipt',
  file: 'File',
  note: 'Note',
};

export const titleOf = ({title, kind}) => title || KIND_TITLES[kind];

// A name that any system can save, with the extension that opens it.
export const fileNameOf = document => {
  const name = [...titleOf(document)]
    .map(letter =>
      letter < ' ' || '\\/:*?"<>|'.includes(letter) ? '-' : letter,
    )
    .join('')
    .replace(/^\.+/, '');
  const [, stem, given] = name.match(/^(.*?)(?:\.([a-z0-9]{1,8}))?$/is);
  const known = EXTENSIONS[document.mimeType];
  const fits = !known || known.includes(given?.toLowerCase());
  const [base, extension] = fits ? [stem, given] : [name, known[0]];
  // File systems allow 255 bytes, and a letter can take four.
  return [[...base].slice(0, 60).join('') || 'File', extension]
    .filter(Boolean)
    .join('.');
};
