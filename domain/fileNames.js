// Names for files that leave the app.

const UNSAFE = /[\p{Cc}\p{Cf}\\/:*?"<>|%#]+/gu;
// A file system allows 255 bytes, and a letter may take four.
const STEM_LETTERS = 60;

// Safe on any disk and inside a file:// address. The extension is kept.
export const safeFileName = name => {
  const clean = name.normalize('NFC').replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const [, stem, extension = ''] = /^(.*?)(\.[a-z0-9]{1,8})?$/i.exec(clean);
  const short = [...stem].slice(0, STEM_LETTERS).join('');
  return (short.replace(/^[ .]+|[ .]+$/g, '') || 'file') + extension;
};
