// What the app and the server agree on about a document's file.
import {LIMITS} from '../limits.js';
import {Refusal} from '../refusals.js';
import {extensionOf, safeFileName, stemOf} from './fileNames.js';

// Pictures that every screen can draw, and that can carry no script.
const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

// A GIF is left as it is, since it may move and has no location. So is a plan in
// DWG, SVG or TIFF, whose type also starts with "image/".
const RESIZABLE_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
  'image/avif',
];

const EXTENSIONS = {
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/webp': ['webp'],
  'image/gif': ['gif'],
  'image/heic': ['heic', 'heif'],
  'image/avif': ['avif'],
  'application/pdf': ['pdf'],
  'text/plain': ['txt', 'log', 'md', 'csv'],
};

export const isPicture = ({mimeType}) => PICTURE_TYPES.includes(mimeType);

export const isResizable = mimeType => RESIZABLE_TYPES.includes(mimeType);

// What a picked file becomes. A picture loses its extension, which converting may have made wrong.
export const kindAndTitleOf = (file, name) =>
  isPicture(file) || isResizable(file.mimeType)
    ? {kind: 'photo', title: name && stemOf(name)}
    : {kind: 'file', title: name};

// Where only its extension says how to open a file, a new title keeps it.
export const retitled = (document, title) => {
  const extension = EXTENSIONS[document.mimeType]
    ? ''
    : extensionOf(document.title ?? '');
  const typed = title.trim();
  return typed.toLowerCase().endsWith(extension.toLowerCase())
    ? typed
    : titleOf({...document, title: typed}) + extension;
};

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
  const title = titleOf(document);
  const known = EXTENSIONS[document.mimeType];
  const fits =
    !known || known.some(end => title.toLowerCase().endsWith(`.${end}`));
  return safeFileName(fits ? title : `${title}.${known[0]}`);
};

export const HEAD_LENGTH = 21;

const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG/,
  'image/gif': /^GIF8/,
  'image/webp': /^RIFF[^]{4}WEBP/,
  'image/heic': /^[^]{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/,
  'image/avif': /^[^]{4}ftypavif/,
  'application/pdf': /^%PDF/,
};

// By a file's first bytes, a letter each. Pickers call a HEIC picture a JPEG.
export const typeByHead = head =>
  Object.keys(SIGNATURES).find(type => SIGNATURES[type].test(head));

// A PNG, a lossless WebP, or an extended WebP whose flags have the alpha bit.
export const mayBeClear = head =>
  // eslint-disable-next-line no-control-regex
  /^(\x89PNG|RIFF[^]{4}WEBPVP8(L|X[^]{4}[\x10-\x1f\x30-\x3f]))/.test(head);
