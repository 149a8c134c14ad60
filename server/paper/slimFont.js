// Cuts a font down to what a PDF reads, since a phone pays for each byte that it opens or embeds.
import subsetFont from 'subset-font';

// A font's copyright, licence and the licence's address.
const LEGAL_NAMES = [0, 13, 14];

// With no `letters`, it keeps every glyph. `without` names more tables to drop.
export const slimFont = (file, {letters, variationAxes, without = []} = {}) =>
  subsetFont(file, letters, {
    targetFormat: 'truetype',
    noHinting: true,
    dropTables: ['BASE', 'JSTF', 'MATH', 'vhea', 'vmtx', ...without],
    preserveNameIds: LEGAL_NAMES,
    keepAllGlyphs: !letters,
    variationAxes,
  });
