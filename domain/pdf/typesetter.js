// Turns text into lines of a given width, choosing fonts that have its letters.
import {isEveryday, PDF_FACES, printable} from './faces.js';
import {loadShapersFor, openFace} from './fontFiles.js';

// For a code that is no letter in any script.
const STAND_IN = '□';

const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
// The wide font has none of these, so it need not be opened for them.
const BEYOND_WIDE =
  /[\u0980-\u0E3A\u0E40-\u0E7F\u0F00-\u109F\u1200-\u139F\u1780-\u18AF\u3000-\u4DBF\u4E00-\u9FFF\uAC00-\uD7AF]/;

// A letter with its marks, and the consonants that a virama joins to it.
const CLUSTER =
  /[^](?:[\u094D\u09CD\u0A4D\u0ACD\u0B4D\u0C4D\u0CCD\u0D4D\u1039\u17D2\u200D]\p{L}|[\p{M}\u200C\u200D\u0E33\u0EB3])*/gu;
const LETTERS_OR_SIGNS = /[\p{L}\p{M}\u200C\u200D]+|[^]/gu;

const widthOfRuns = runs => runs.reduce((sum, run) => sum + run.width, 0);

// Cuts `text` no finer than it must for one font to have each part.
const inOneFaceEach = (
  text,
  faces,
  cuts = [LETTERS_OR_SIGNS, CLUSTER, /[^]/gu],
) => {
  const face = faces.find(each => each.has(text));
  if (face) {
    return [{face, text}];
  }
  if (!cuts.length) {
    return [{face: faces.at(-1), text: STAND_IN}];
  }
  return text
    .match(cuts[0])
    .flatMap(part => inOneFaceEach(part, faces, cuts.slice(1)));
};

export const createTypesetter = (sources, country) => {
  const {fonts, pause} = sources;
  const wordsByFaces = new Map();

  // The fonts that a paragraph needs, best first.
  const facesFor = async (paragraph, weight) => {
    const [usual, widest, everyday] = PDF_FACES[weight];
    const faces = [await openFace(usual, sources)];
    const letters = [...new Set(paragraph)];
    const lacking = () =>
      letters.filter(letter => !faces.some(face => face.has(letter)));
    if (!lacking().length) {
      return faces;
    }
    const wide = isEveryday(paragraph) ? everyday : widest;
    if (lacking().some(letter => !BEYOND_WIDE.test(letter))) {
      faces.push(await openFace(wide, sources));
    }
    for (const name of lacking().length
      ? await fonts.find(lacking(), country)
      : []) {
      faces.splice(1, 0, await openFace(`${name}.${weight}`, sources));
    }
    if (lacking().length) {
      faces.push(await openFace(wide, sources));
    }
    // A name such as Nguyễn Van An would look patched if only one word changed font.
    const spelling = letters.filter(letter => /\p{L}/u.test(letter)).join('');
    const whole = faces.find(face => face.has(spelling));
    return whole ? [whole, ...faces] : faces;
  };

  // Gives `runsOf(word, isRightToLeft)`. A run is `{face, text, glyphs, isShaped, width}`, at size 1.
  const wordSetterIn = faces => {
    const key = faces.map(({name}) => name).join();
    const words = wordsByFaces.get(key) ?? new Map();
    wordsByFaces.set(key, words);
    return (word, isRightToLeft = false) => {
      const entry = `${Number(isRightToLeft)}${word}`;
      if (!words.has(entry)) {
        const runs = inOneFaceEach(word, faces).map(({face, text}) => {
          const shape = face.shape(text, isRightToLeft);
          const width =
            shape.glyphs.reduce((sum, {advance}) => sum + advance, 0) / 1000;
          return {...shape, face, text, width, isRightToLeft};
        });
        words.set(entry, isRightToLeft ? runs.reverse() : runs);
      }
      return words.get(entry);
    };
  };

  // Breaks at spaces, and between clusters in a word that is longer than a line.
  const breakLines = async (paragraph, runsOf, room) => {
    const widthOf = text => widthOfRuns(runsOf(text, RIGHT_TO_LEFT.test(text)));
    const lines = [''];
    let used = 0;
    const place = (text, gap) => {
      const width = widthOf(text);
      const gapWidth = used && gap ? widthOf(gap) : 0;
      if (used && used + gapWidth + width > room) {
        lines.push(text);
        used = width;
      } else {
        lines[lines.length - 1] += used ? gap + text : text;
        used += gapWidth + width;
      }
    };
    for (const word of paragraph.split(' ').filter(Boolean)) {
      if (widthOf(word) <= room) {
        place(word, ' ');
      } else {
        word.match(CLUSTER).forEach((part, at) => place(part, at ? '' : ' '));
      }
      await pause();
    }
    return lines;
  };

  const wrapParagraph = async (paragraph, style, width) => {
    const runsOf = wordSetterIn(await facesFor(paragraph, style.weight));
    await loadShapersFor(paragraph, pause);
    const order =
      RIGHT_TO_LEFT.test(paragraph) && (await import('./readingOrder.js'));
    const direction = order && order.directionOf(paragraph);
    const setStretch = ({text, isRightToLeft}) => {
      const words = text.split(/( )/).filter(Boolean);
      return (isRightToLeft ? words.reverse() : words).flatMap(word =>
        runsOf(word, isRightToLeft),
      );
    };
    const lines = [];
    for (const text of await breakLines(
      paragraph,
      runsOf,
      width / style.size,
    )) {
      const stretches = order ? order.stretchesOf(text, direction) : [{text}];
      const runs = stretches.flatMap(setStretch);
      lines.push({runs, width: widthOfRuns(runs) * style.size, style});
      await pause();
    }
    return lines;
  };

  // A style is `{weight, size}`. A line is `{runs, width, style}`.
  const wrap = async (text, style, width = Infinity) => {
    const lines = [];
    for (const paragraph of text.split(/\r\n|[\r\n\u2028\u2029]/)) {
      lines.push(...(await wrapParagraph(printable(paragraph), style, width)));
    }
    return lines;
  };

  return {wrap};
};
