// Rows as CSV that a spreadsheet opens with its accents, and with no live formula.
import {stringify} from 'csv-stringify/sync';
import {markAsText, markFormula} from '../../domain/exports/plainText.js';

export const csvOf = (rows, {isStart = true, forProgram = false} = {}) =>
  stringify(rows, {
    bom: isStart,
    record_delimiter: 'windows',
    // Some countries' spreadsheets split at a semicolon, and all end a row at a lone line feed.
    quoted_match: /[;\t\r\n]/,
    cast: {string: forProgram ? markFormula : markAsText, boolean: String},
  });
