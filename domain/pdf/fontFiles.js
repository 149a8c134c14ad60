// Opens a font, and turns a word into its glyphs.
import {create, registerFormat, registerShaper} from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import {bytesOf} from './bytes.js';

registerFormat(TTFFont);

const FONTS_KEPT = 48;
const JOINER = /[\u180E\u200C\u200D]/;

// Letters that join, stack or change places. The others take one glyph each, which is far quicker.
const SHAPED =
  /[\p{M}\u200C\u200D\u0600-\u109F\u1100-\u11FF\u1700-\u1CFF\uA800-\uABFF\u{10000}-\u{1F3FF}]/u;

// Each is loaded when its script is first met.
const SHAPERS = [
  [/[\u0590-\u05FF]/, () => import('fontkit/shapers/HebrewShaper')],
  [
    /[\u0600-\u08FF\u1800-\u18AF\u{1E900}-\u{1E95F}]/u,
    () => import('fontkit/shapers/ArabicShaper'),
  ],
  [/[\u0900-\u0DFF\u1780-\u17FF]/, () => import('fontkit/shapers/IndicShaper')],
  [/[\u0E00-\u0EFF]/, () => import('fontkit/shapers/ThaiShaper')],
  [/[\u1000-\u109F]/, () => import('fontkit/shapers/MyanmarShaper')],
  [
    /[\u0D80-\u0DFF\u0F00-\u0FFF\u1700-\u1CFF\uA800-\uABFF]/,
    () => import('fontkit/shapers/UniversalShaper'),
  ],
];

export const loadShapersFor = async (text, pause) => {
  for (const [script, load] of SHAPED.test(text) ? SHAPERS : []) {
    if (script.test(text)) {
      const shaper = Object.values(await load()).find(each => each.scripts);
      registerShaper(shaper);
      await pause();
    }
  }
};

// Ligatures would spoil searching and copying, and kerning is left out everywhere alike.
const featuresOff = () => ({liga: false, dlig: false, kern: false});

const faceOf = (name, font) => {
  const perEm = 1000 / font.unitsPerEm;
  const letters = new Map();

  // Widths and offsets are in thousandths of the type size.
  const glyphFor = letter => {
    if (!letters.has(letter)) {
      const code = letter.codePointAt(0);
      const glyph =
        font.hasGlyphForCodePoint(code) && font.glyphForCodePoint(code);
      letters.set(
        letter,
        glyph && {
          id: glyph.id,
          text: letter,
          advance: glyph.advanceWidth * perEm,
        },
      );
    }
    return letters.get(letter);
  };

  const shapedGlyphs = (text, direction) => {
    const run = font.layout(
      text,
      featuresOff(),
      undefined,
      undefined,
      direction,
    );
    return run.glyphs
      .map(({id, codePoints}, at) => ({
        id,
        text: String.fromCodePoint(...codePoints),
        advance: run.positions[at].xAdvance * perEm,
        right: run.positions[at].xOffset * perEm,
        up: run.positions[at].yOffset * perEm,
      }))
      .filter(({id}) => id);
  };

  return {
    name,
    font,
    has: text =>
      [...text].every(letter => glyphFor(letter) || JOINER.test(letter)),
    // Gives the glyphs from left to right.
    shape: (text, isRightToLeft) => {
      if (SHAPED.test(text)) {
        const direction = isRightToLeft ? 'rtl' : 'ltr';
        return {glyphs: shapedGlyphs(text, direction), isShaped: true};
      }
      const glyphs = [...text].map(glyphFor).filter(Boolean);
      return {glyphs: isRightToLeft ? glyphs.reverse() : glyphs};
    },
  };
};

// Opening a font takes longer than setting a page in it.
const opened = new Map();

export const openFace = async (name, {fonts, pause}) => {
  let face = opened.get(name);
  if (!face) {
    face = faceOf(name, create(await bytesOf(await fonts.read(name), pause)));
    await pause();
    // fontkit reads its tables at the first letter, which is a stretch of work by itself.
    face.has(' ');
    await pause();
  }
  opened.delete(name);
  opened.set(name, face);
  if (opened.size > FONTS_KEPT) {
    opened.delete(opened.keys().next().value);
  }
  return face;
};
