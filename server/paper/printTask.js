// Draws a paper, in a worker.
import fs from 'node:fs/promises';
import {drawPaper} from '../../domain/pdf/drawPaper.js';

const FONTS = new URL('../../src/assets/fonts/', import.meta.url);

const readFont = name => fs.readFile(new URL(`${name}.ttf`, FONTS));

export default paper => drawPaper(paper, {readFont});
