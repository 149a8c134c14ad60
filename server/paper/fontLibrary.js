// The fonts for every script, from Fontsource's packages. Each holds a family in slices of a few
// hundred letters. A slice leaves here as a plain TrueType file, which a phone opens quickly.
// This is slow work, for a worker.
import fs from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {create} from 'fontkit';
import {isBundledFont, PDF_FACES} from '../../domain/pdf/faces.js';
import {Refusal} from '../../domain/refusals.js';
import {slimFont} from './slimFont.js';

const BUNDLED = new URL('../../src/assets/fonts/', import.meta.url);
const WEIGHTS = {regular: 400, bold: 600};

const VARIABLE =
  `arabic bengali devanagari ethiopic gujarati gurmukhi hebrew kannada khmer oriya
  sinhala tamil telugu thaana thai`.split(/\s+/);
const FIXED = ['malayalam', 'mongolian', 'myanmar', 'syriac'];
const HAN = ['sc', 'tc', 'jp', 'kr'];
// The same character is drawn a little differently in each.
const HAN_OF_COUNTRY = {JP: 'jp', KR: 'kr', TW: 'tc', HK: 'tc', MO: 'tc'};

const variableSans = script => `@fontsource-variable/noto-sans-${script}`;

const packagesFor = country => [
  ...VARIABLE.map(variableSans),
  ...FIXED.map(script => `@fontsource/noto-sans-${script}`),
  '@fontsource-variable/noto-serif-tibetan',
  '@fontsource-variable/noto-emoji',
  ...new Set([HAN_OF_COUNTRY[country] ?? 'sc', ...HAN].map(variableSans)),
];

// Plain, but it has the letters of the smaller scripts. It comes whole, and is cut into blocks here.
const LAST_RESORT = '@fontsource/unifontex';
const BLOCK = 128;
const NO_LETTER = /[\p{Co}\p{Cn}\p{Cs}]/u;

const {resolve} = createRequire(import.meta.url);
const folderOf = name => path.dirname(resolve(`${name}/package.json`));

const remembered = work => {
  const results = new Map();
  return key => results.get(key) ?? results.set(key, work(key)).get(key);
};

const codesIn = remembered(
  async file => new Set(create(await fs.readFile(file)).characterSet),
);

const rangesIn = text =>
  text.split(',').map(range => {
    const [first, last = first] = range.trim().slice(2).split('-');
    return [parseInt(first, 16), parseInt(last, 16)];
  });

const slicesOf = remembered(async name => {
  const folder = folderOf(name);
  const read = async file =>
    JSON.parse(await fs.readFile(path.join(folder, file)));
  const {id, weights} = await read('metadata.json');
  const isVariable = name.startsWith('@fontsource-variable/');
  const slices = Object.entries(await read('unicode.json'));
  return slices
    .filter(
      ([key]) =>
        !key.startsWith('latin') && (isVariable || !key.startsWith('[')),
    )
    .map(([key, ranges]) => {
      const slice = `${id}-${key.replace(/[[\]]/g, '')}`;
      const fileAt = weight => {
        const cut = isVariable
          ? 'wght'
          : weights.includes(weight)
            ? weight
            : WEIGHTS.regular;
        return path.join(folder, 'files', `${slice}-${cut}-normal.woff2`);
      };
      return {name: slice, ranges: rangesIn(ranges), isVariable, fileAt};
    });
});

const blockAt = number => ({
  name: `unifontex-${number}`,
  ranges: [[number * BLOCK, (number + 1) * BLOCK - 1]],
  fileAt: () =>
    path.join(folderOf(LAST_RESORT), 'files/unifontex-latin-400-normal.woff2'),
});

const allSlices = remembered(async country =>
  (await Promise.all(packagesFor(country).map(slicesOf))).flat(),
);

const covers = ({ranges}, code) =>
  ranges.some(([first, last]) => code >= first && code <= last);

const lettersIn = async slice => {
  const codes = [...(await codesIn(slice.fileAt(WEIGHTS.regular)))];
  return String.fromCodePoint(...codes.filter(code => covers(slice, code)));
};

// A slice's ranges may promise more than it has.
const sliceWith = async (code, country) => {
  for (const slice of [
    ...(await allSlices(country)),
    blockAt(Math.floor(code / BLOCK)),
  ]) {
    if (
      covers(slice, code) &&
      (await codesIn(slice.fileAt(WEIGHTS.regular))).has(code)
    ) {
      return slice;
    }
  }
  return null;
};

const slicesFor = async (letters, country) => {
  const found = new Map();
  for (const letter of letters.filter(each => !NO_LETTER.test(each))) {
    const slice = await sliceWith(letter.codePointAt(0), country);
    found.set(slice?.name, slice);
  }
  return [...found.values()].filter(Boolean);
};

const bundledFile = name => new URL(`${name}.ttf`, BUNDLED);

const bundledCodes = remembered(async weight => {
  const sets = await Promise.all(
    PDF_FACES[weight].map(name => codesIn(bundledFile(name))),
  );
  return new Set(sets.flatMap(set => [...set]));
});

// What a device must fetch to print these letters, as `[{name, letters}]`.
export const fontsToFetch = async (letters, country) => {
  const bundled = await Promise.all(Object.keys(WEIGHTS).map(bundledCodes));
  const lacking = letters.filter(
    letter => !bundled.every(codes => codes.has(letter.codePointAt(0))),
  );
  return Promise.all(
    (await slicesFor(lacking, country)).map(async slice => ({
      name: slice.name,
      letters: await lettersIn(slice),
    })),
  );
};

const sliceNamed = async name => {
  const [, block] = /^unifontex-(\d{1,3})$/.exec(name) ?? [];
  return block
    ? blockAt(Number(block))
    : (await allSlices()).find(slice => slice.name === name);
};

// `name` is a bundled font's, or a slice's with its weight: `noto-sans-sc-117.bold`.
const read = async name => {
  if (isBundledFont(name)) {
    return fs.readFile(bundledFile(name));
  }
  const [, sliceName, weight] = /^(.+)\.(regular|bold)$/.exec(name) ?? [];
  const slice = await sliceNamed(sliceName);
  if (!slice) {
    throw new Refusal('not_found', 'There is no such font.');
  }
  const wght = WEIGHTS[weight];
  return slimFont(await fs.readFile(slice.fileAt(wght)), {
    letters: `${await lettersIn(slice)} \u200C\u200D\u25CC`,
    variationAxes: slice.isVariable ? {wght} : undefined,
  });
};

export const fonts = {
  read,
  find: async (letters, country) =>
    (await slicesFor(letters, country)).map(({name}) => name),
};
