// Puts a line with right-to-left words in the order that it is drawn in.
import createBidi from 'bidi-js';

const bidi = createBidi();

// bidi-js reads each half of a long character as left-to-right, so stand-ins of the same length are given.
const levelsOf = (text, direction) =>
  bidi.getEmbeddingLevels(
    text
      .replace(/[\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/gu, 'אא')
      .replace(/[\u{1F000}-\u{1FAFF}]/gu, '**'),
    direction,
  );

export const directionOf = paragraph =>
  levelsOf(paragraph).paragraphs[0].level ? 'rtl' : 'ltr';

// Gives the line's stretches from left to right, each as `{text, isRightToLeft}`.
export const stretchesOf = (line, direction) => {
  const embedding = levelsOf(line, direction);
  const {levels} = embedding;
  const stretches = [];
  let previous;
  for (const at of bidi.getReorderedIndices(line, embedding)) {
    const isRightToLeft = levels[at] % 2 === 1;
    const step = isRightToLeft ? -1 : 1;
    if (at !== previous + step || levels[at] !== levels[previous]) {
      stretches.push({text: '', isRightToLeft});
    }
    const stretch = stretches.at(-1);
    stretch.text = isRightToLeft
      ? (bidi.getMirroredCharacter(line[at]) ?? line[at]) + stretch.text
      : stretch.text + line[at];
    previous = at;
  }
  return stretches;
};
