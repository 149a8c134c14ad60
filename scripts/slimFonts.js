// Run after replacing a wide font. It keeps every letter, drops the screen hints and glyph names,
// and cuts out the everyday part.
import fs from 'node:fs';
import {create} from 'fontkit';
import {isEveryday, PDF_FACES} from '../domain/pdf/faces.js';
import {slimFont} from '../server/paper/slimFont.js';
import {inProject} from './project.js';

// Everyday letters take one glyph each, so they are never shaped.
const SHAPING = ['GDEF', 'GPOS', 'GSUB'];

const fileOf = name => inProject(`src/assets/fonts/${name}.ttf`);

for (const [, wide, everyday] of Object.values(PDF_FACES)) {
  const font = await slimFont(fs.readFileSync(fileOf(wide)));
  const letters = create(font)
    .characterSet.map(code => String.fromCodePoint(code))
    .filter(isEveryday)
    .join('');
  fs.writeFileSync(fileOf(wide), font);
  fs.writeFileSync(
    fileOf(everyday),
    await slimFont(font, {letters, without: SHAPING}),
  );
}
