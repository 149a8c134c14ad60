// Run after replacing a wide font. It keeps every letter, and drops the screen hints and glyph names.
import fs from 'node:fs';
import {PDF_FACES} from '../domain/pdf/faces.js';
import {slimFont} from '../server/paper/slimFont.js';
import {inProject} from './project.js';

for (const [, wide] of Object.values(PDF_FACES)) {
  const file = inProject(`src/assets/fonts/${wide}.ttf`);
  fs.writeFileSync(file, await slimFont(fs.readFileSync(file)));
}
