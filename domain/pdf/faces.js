// The fonts that come with the app. A weight's second has most letters that its first lacks, and
// its third is the everyday part of the second, which is far quicker to open.
// The server has the rest: see server/paper/fontLibrary.js.
export const PDF_FACES = {
  regular: ['Poppins-Regular', 'DejaVuSans', 'DejaVuSans-Everyday'],
  bold: ['Poppins-SemiBold', 'DejaVuSans-Bold', 'DejaVuSans-Bold-Everyday'],
};

// All but everyday Latin, Greek and Cyrillic, and their punctuation. After a change, run scripts/slimFonts.js.
export const UNUSUAL =
  /[^\0-\u024F\u02BB\u02BC\u0259\u0386\u0388-\u038A\u038C\u038E-\u03A1\u03A3-\u03CE\u0400-\u045F\u0490-\u04E9\u1EA0-\u1EF9\u2010-\u2026₫€₴₸₽№™−]/gu;

export const isEveryday = text => text.search(UNUSUAL) < 0;

export const isBundledFont = name =>
  Object.values(PDF_FACES).flat().includes(name);

// How many letters one request for fonts may ask about.
export const LETTERS_AT_ONCE = 200;

// What a word processor's bullets become when they are pasted without their symbol font.
const PASTED_SYMBOLS = {
  '\uF0B7': '•',
  '\uF06C': '•',
  '\uF0A7': '▪',
  '\uF06E': '▪',
  '\uF0A8': '□',
  '\uF071': '□',
  '\uF076': '❖',
  '\uF0D8': '➢',
  '\uF0E0': '→',
  '\uF0FC': '✓',
  '\uF02D': '–',
};

// Joiners stay, since Persian and the scripts of India are spelt with them. Emoji lose their skin tone.
const INVISIBLE =
  /(?![\u180E\u200C\u200D])[\p{Cc}\p{Cf}\p{Cs}\uFE00-\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0100}-\u{E01EF}]/gu;
const IS_PLAIN = /^[ -~]*$/;

// One paragraph, as it is printed.
export const printable = paragraph =>
  (IS_PLAIN.test(paragraph)
    ? paragraph
    : paragraph
        .replace(/\s/g, ' ')
        .replace(INVISIBLE, '')
        .normalize('NFC')
        .replace(/[\uF020-\uF0FF]/g, symbol => PASTED_SYMBOLS[symbol] ?? '•')
  )
    .replace(/ +/g, ' ')
    .trim();
