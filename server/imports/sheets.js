// Turns an uploaded file into sheets of cells. See domain/imports/table.js.
import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {CsvError, parse} from 'csv-parse/sync';
import {unzipSync} from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import {tidyText} from '../../domain/imports/cells.js';
import {IMPORT_LIMITS} from '../../domain/imports/importKinds.js';
import {
  byLikeness,
  HEADER_WITHIN,
  headerIn,
  tooManyRows,
} from '../../domain/imports/table.js';
import {fieldRefusal} from '../../domain/refusals.js';

const SEPARATORS = [',', ';', '\t', '|'];
// Enough of a file to hold its header.
const OPENING_LETTERS = 64 * 1024;
// A workbook shows this many digits of a number. The rest are noise.
const DIGITS = 15;

const unreadable = () =>
  fieldRefusal(
    'file',
    'That is not a CSV or .xlsx file, or it is damaged or has a password. Save it from your spreadsheet as .xlsx, and choose that.',
  );

const cellOf = value => {
  if (value instanceof Date) {
    // A time of day alone falls on a workbook's day zero.
    const text = new Date(Math.round(value / 1000) * 1000).toJSON() ?? '';
    return text < '1900' ? text.slice(11, 16) : text.slice(0, 10);
  }
  return typeof value === 'number'
    ? Number(value.toPrecision(DIGITS))
    : tidyText(String(value ?? ''));
};

// Null for a row that holds nothing but separators.
const lineOf = (values, number) => {
  const cells = values.map(cellOf);
  return cells.some(cell => /[^,;|]/.test(cell)) ? {number, cells} : null;
};

// A byte order mark says what the file is. Without one it is UTF-8, or what the user says.
// Detectors guess, and store José as Josй, so bytes that do not fit are a question.
const textOf = (bytes, encoding = 'utf-8') => {
  const text = legacyHookDecode(bytes, encoding);
  if (/\0.?\0.?\0/s.test(text.slice(0, OPENING_LETTERS))) {
    throw unreadable();
  }
  const lost = text.search(/\ufffd|ï¿½/);
  if (lost >= 0) {
    const line = text.slice(0, lost).split(/\r\n?|\n/).length;
    throw fieldRefusal(
      'encoding',
      `Line ${line} has letters that are not in ${encoding.toUpperCase()}. Say which language the file was saved in, or save it again as “CSV UTF-8” or .xlsx.`,
    );
  }
  return text;
};

const linesOf = (text, delimiter, options) => {
  let rows = 0;
  let filled = 0;
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    on_record: values => {
      rows += 1;
      const line = lineOf(values, rows);
      filled += line ? 1 : 0;
      if (filled > IMPORT_LIMITS.rows + HEADER_WITHIN) {
        throw tooManyRows();
      }
      return line;
    },
    ...options,
  });
};

// The separator is the one that gives the best header.
const csvSheet = (text, kind) => {
  const opening = text.slice(0, OPENING_LETTERS);
  const [{separator}] = SEPARATORS.map(each => ({
    separator: each,
    ...headerIn(
      kind,
      linesOf(opening, each, {
        to: HEADER_WITHIN,
        skip_records_with_error: true,
      }),
    ),
  })).sort(byLikeness);
  try {
    return {name: null, lines: linesOf(text, separator)};
  } catch (error) {
    throw error instanceof CsvError
      ? fieldRefusal(
          'file',
          `A quotation mark in row ${error.records + 1} is never closed. Close it or take it out.`,
        )
      : error;
  }
};

// The unpacker gives no entry more room than it declares.
const unpackedSizeOf = bytes => {
  let size = 0;
  unzipSync(bytes, {
    filter: ({originalSize}) => {
      size += originalSize;
      return false;
    },
  });
  return size;
};

const workbookSheets = async bytes => {
  const read = async () =>
    unpackedSizeOf(bytes) <= IMPORT_LIMITS.unpackedBytes &&
    readWorkbook(new Blob([bytes]));
  const sheets = await read().catch(() => Promise.reject(unreadable()));
  if (!sheets) {
    throw fieldRefusal(
      'file',
      `A workbook may unpack to ${IMPORT_LIMITS.unpackedBytes / 1024 / 1024} MB at most. Save the one sheet as CSV, and choose that.`,
      'too_large',
    );
  }
  return sheets.map(({sheet, data}) => ({
    name: sheets.length > 1 ? sheet : null,
    lines: data
      .map((values, index) => lineOf(values, index + 1))
      .filter(Boolean),
  }));
};

export const sheetsIn = async (bytes, {kind, encoding}) =>
  bytes.subarray(0, 4).equals(Buffer.from('PK\x03\x04'))
    ? workbookSheets(bytes)
    : [csvSheet(textOf(bytes, encoding), kind)];
