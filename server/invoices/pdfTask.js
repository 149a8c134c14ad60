// Draws an invoice, in a worker.
import fs from 'node:fs/promises';
import {invoicePdf} from '../../domain/pdf/invoicePdf.js';

const FONTS = new URL('../../src/assets/fonts/', import.meta.url);

export const readFont = name => fs.readFile(new URL(`${name}.ttf`, FONTS));

export default records => invoicePdf(records, readFont);
