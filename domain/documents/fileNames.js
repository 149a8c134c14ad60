// Names for files that leave the app.

const UNSAFE = /[\p{Cc}\p{Cf}\\/:*?"<>|%#]+/gu;
// A file system allows 255 bytes, and a letter may take four.
const STEM_LETTERS = 60;

// With its dot, or ''. The end of "Plan v1.2" is not one.
export const extensionOf = name =>
  /\.(?!\d+$)[a-z0-9]{1,8}$/i.exec(name)?.[0] ?? '';

export const stemOf = name =>
  name.slice(0, name.length - extensionOf(name).length);

// Safe on any disk and inside a file:// address. The extension is kept.
export const safeFileName = name => {
  const clean = name.normalize('NFC').replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const short = [...stemOf(clean)].slice(0, STEM_LETTERS).join('');
  return (short.replace(/^[ .]+|[ .]+$/g, '') || 'file') + extensionOf(clean);
};

// Files that leave together must not overwrite each other where they land.
export const distinctNames = names => {
  const taken = new Set();
  return names.map(name => {
    let free = name;
    for (let count = 2; taken.has(free.toLowerCase()); count += 1) {
      const mark = ` (${count})`;
      const stem = [...stemOf(name)].slice(0, STEM_LETTERS - mark.length);
      free = stem.join('') + mark + extensionOf(name);
    }
    taken.add(free.toLowerCase());
    return free;
  });
};
