// Turns text into lines of a given width, choosing a font that has its letters.
import fontkit from '@pdf-lib/fontkit';
// fontkit shapes Indic scripts with this global, and does not bring it.
import 'regenerator-runtime/runtime.js';
import {PDF_FACES} from './faces.js';

export const STAND_IN = '?';

// Ligatures would spoil searching and copying.
const EMBEDDING = {subset: true, features: {liga: false, dlig: false}};
const INVISIBLE = /[\p{Cc}\p{Cf}\uFE00-\uFE0F]/gu;
const RIGHT_TO_LEFT = /[\u0590-\u065F\u066E-\u06EF\uFB1D-\uFDFF]/;
const SHAPED = /[\u0590-\u1CFF\uFB1D-\uFEFC]/;
// A right-to-left stretch is shaped apart from the figures beside it.
const PIECES = new RegExp(`(${RIGHT_TO_LEFT.source}+| )`);

const tidy = paragraph =>
  paragraph
    .replace(/\s/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/ +/g, ' ')
    .trim();

const embed = async (document, file) => {
  const font = await document.embedFont(file, EMBEDDING);
  const codes = new Set(font.getCharacterSet());
  const widths = new Map();
  return {
    font,
    has: text => [...text].every(letter => codes.has(letter.codePointAt(0))),
    widthOf: text => {
      if (!widths.has(text)) {
        widths.set(text, font.widthOfTextAtSize(text, 1));
      }
      return widths.get(text);
    },
  };
};

const widthOfRuns = runs => runs.reduce((sum, run) => sum + run.width, 0);

// A line that opens in a right-to-left script is read from its right end.
// In any other line, only each stretch of such words is turned round.
const inReadingOrder = runs => {
  const isTurned = run => run && RIGHT_TO_LEFT.test(run.text);
  const stretches = [];
  runs.forEach((run, index) => {
    const turned =
      run.text === ' '
        ? isTurned(runs[index - 1]) || isTurned(runs[index + 1])
        : isTurned(run);
    const edge =
      turned &&
      run.text === ' ' &&
      !isTurned(runs[0]) &&
      isTurned(runs[index - 1]) !== isTurned(runs[index + 1]);
    const backwards = !!turned && !edge;
    if (stretches.at(-1)?.backwards !== backwards) {
      stretches.push({backwards, runs: []});
    }
    stretches.at(-1).runs[backwards ? 'unshift' : 'push'](run);
  });
  return (isTurned(runs[0]) ? stretches.reverse() : stretches).flatMap(
    stretch => stretch.runs,
  );
};

// Plain neighbours in one font are drawn at once, which keeps the file small.
const joined = runs =>
  runs.reduce((all, run) => {
    const last = all.at(-1);
    if (last?.font === run.font && !SHAPED.test(last.text + run.text)) {
      last.text += run.text;
      last.width += run.width;
    } else {
      all.push({...run});
    }
    return all;
  }, []);

export const createTypesetter = async (document, readFont, {wide}) => {
  document.registerFontkit(fontkit);
  const faces = {};
  for (const [weight, names] of Object.entries(PDF_FACES)) {
    faces[weight] = [];
    // In turn, so that the same invoice always gives the same bytes.
    for (const name of wide ? names : names.slice(0, 1)) {
      faces[weight].push(await embed(document, await readFont(name)));
    }
  }
  // The letters that no font has.
  const missing = new Set();

  // A name such as Nguyễn Van An would look patched if only one word changed font.
  const withFaces = (paragraph, style) => {
    const letters = paragraph.replace(/\P{L}/gu, '');
    const all = faces[style.weight];
    const whole = all.find(face => face.has(letters));
    return {...style, faces: whole ? [whole, ...all] : all};
  };

  const runsOf = (text, style) => {
    const face = style.faces.find(each => each.has(text));
    if (face) {
      return [{text, font: face.font, width: face.widthOf(text) * style.size}];
    }
    const letters = [...text];
    if (letters.length > 1) {
      return letters.flatMap(letter => runsOf(letter, style));
    }
    missing.add(text);
    return runsOf(STAND_IN, style);
  };

  const set = (text, style) =>
    text
      .split(PIECES)
      .filter(Boolean)
      .flatMap(piece => runsOf(piece, style));

  const wrapParagraph = (paragraph, style, width) => {
    const lines = [[]];
    let used = 0;
    const place = (runs, gap) => {
      if (used && used + widthOfRuns([...gap, ...runs]) > width) {
        lines.push([]);
        used = 0;
      }
      const added = used ? [...gap, ...runs] : runs;
      lines.at(-1).push(...added);
      used += widthOfRuns(added);
    };
    const space = set(' ', style);
    for (const word of paragraph.split(' ')) {
      const runs = set(word, style);
      if (widthOfRuns(runs) <= width) {
        place(runs, space);
      } else {
        [...word].forEach((letter, index) =>
          place(set(letter, style), index ? [] : space),
        );
      }
    }
    return lines;
  };

  // A style is `{weight, size}`. A line is `{runs, width, style}`.
  const wrap = (text, style, width = Infinity) =>
    text
      .normalize('NFC')
      .split(/\r\n|[\r\n\u2028\u2029]/)
      .map(tidy)
      .flatMap(paragraph =>
        wrapParagraph(paragraph, withFaces(paragraph, style), width),
      )
      .map(runs => ({
        runs: joined(inReadingOrder(runs)),
        width: widthOfRuns(runs),
        style,
      }));

  return {wrap, missing};
};
