// Finds the table in a sheet: its header, what each column holds, and the rows that are no records.
// A sheet is `{name, lines}`, and a line `{number, cells}`. A cell is text, or a workbook's number.
import {fieldRefusal, Refusal} from '../refusals.js';
import {fieldsFor, headerScore, numberEnding} from './headings.js';
import {IMPORT_KINDS, IMPORT_LIMITS, labelOfField} from './importKinds.js';

// Titles and export details may come first.
export const HEADER_WITHIN = 30;
const SAMPLE_LETTERS = 60;

const TOTAL = /^(?:grand |sub ?)?totals?(?: for .+|\W*\d.*|\W*)$/i;
// No total has one of these, so that row is a record named Total.
const OF_A_RECORD = /^(?:yes|no)$|@|\d{3}\W{1,2}\d{3}-\d{4}/i;
// A code fence, or the time at which a report was made.
const FOOTER = /^```|^(?:(?:accrual|cash) basis\W*)?\w+day,? .*\d:\d\d/i;
const LIKE_DATA = /@|\d{3}|\d[.,]\d/;
const LIKE_AMOUNT = /^[$€£]|^\d{1,4}$|^[\d,]+\.\d\d?$/;
const DEEPEST_GROUP = 4;

const filled = cells => cells.filter(cell => cell !== '');

// The line that looks most like a header, as `{at, score, width}`.
export const headerIn = (kind, lines) =>
  lines
    .slice(0, HEADER_WITHIN)
    .map(({cells}, at) => ({
      at,
      score: headerScore(
        kind,
        cells.slice(0, IMPORT_LIMITS.columns).map(String),
      ),
      width: filled(cells).length,
    }))
    .reduce((best, next) => (byLikeness(next, best) < 0 ? next : best), {
      score: 0,
      width: 0,
    });

export const byLikeness = (a, b) => b.score - a.score || b.width - a.width;

const letterOf = index =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

const namesOf = (headings, width) => {
  const names = [];
  for (let index = 0; index < width; index += 1) {
    const unnamed = `Column ${letterOf(index)}`;
    const name = headings[index] || unnamed;
    names.push(names.includes(name) ? `${name} (${unnamed})` : name);
  }
  return names;
};

const widthOf = lines => {
  const width = lines.reduce(
    (most, {cells}) =>
      Math.max(most, cells.findLastIndex(cell => cell !== '') + 1),
    0,
  );
  if (width > IMPORT_LIMITS.columns) {
    throw fieldRefusal(
      'file',
      `A file may have ${IMPORT_LIMITS.columns} columns at most.`,
      'too_large',
    );
  }
  return width;
};

export const tooManyRows = () =>
  fieldRefusal(
    'file',
    `A file may have ${IMPORT_LIMITS.rows.toLocaleString('en-US')} rows at most. Split it, and import each part.`,
    'too_large',
  );

const correct = (kind, columns, chosen) => {
  for (const [name, field] of Object.entries(chosen)) {
    const column = columns.find(each => each.name === name);
    if (!column) {
      throw fieldRefusal('columns', `The file has no column called “${name}”.`);
    }
    if (field && !labelOfField(kind, field)) {
      throw fieldRefusal(
        'columns',
        `“${name}” cannot be matched to “${field}”.`,
      );
    }
    column.field = field || null;
  }
};

const demandNeeded = (kind, columns) => {
  const [lacking] =
    IMPORT_KINDS[kind].needs.find(
      fields => !columns.some(({field}) => fields.includes(field)),
    ) ?? [];
  if (lacking) {
    const message = `No column is matched to “${labelOfField(kind, lacking)}”. Choose the column that holds it.`;
    throw new Refusal('invalid', message, {
      fields: {columns: message},
      columns,
    });
  }
};

const whyNoRecord = (cells, headings) => {
  const texts = filled(cells).map(String);
  if (
    (TOTAL.test(texts[0]) || TOTAL.test(texts.at(-1))) &&
    !texts.some(text => OF_A_RECORD.test(text))
  ) {
    return 'This is a total.';
  }
  if (texts.length === 1 && FOOTER.test(texts[0])) {
    return 'This is no part of the table.';
  }
  return (
    headings.length > 0 &&
    headings.every((heading, index) => heading === (cells[index] ?? '')) &&
    'This repeats the header.'
  );
};

const WITH_SUBS = ' with sub-customers';

const totalledBy = ({cells}) => /^total (?:for )?(.+)/i.exec(cells[0])?.[1];

// QuickBooks' reports name a customer once, above their invoices and down to their total.
// One inside another is "Customer:Job", as in its customer list.
const fillDownGroups = lines => {
  const totals = new Set(lines.map(totalledBy));
  const endOf = name => [name + WITH_SUBS, name].find(end => totals.has(end));
  let groups = [];
  return lines.flatMap(line => {
    const [first, ...rest] = line.cells;
    const totalled = totalledBy(line);
    if (totalled && totalled === endOf(groups.at(-1))) {
      groups.pop();
    } else if (!filled(rest).length && !whyNoRecord(line.cells, [])) {
      groups = [...groups.filter(endOf).slice(0, DEEPEST_GROUP), String(first)];
      return [];
    }
    return {...line, cells: [first || groups.join(':'), ...rest]};
  });
};

// "Due" may head a date or an amount.
const takeDueAsBalance = (fields, headings, lines) => {
  const at = fields.indexOf('dueDate');
  if (
    /^due$/i.test(headings[at]) &&
    !fields.includes('balance') &&
    lines.some(({cells}) => LIKE_AMOUNT.test(cells[at]))
  ) {
    fields[at] = 'balance';
  }
};

// Gives `{sheet, columns, rows}`. `chosen` corrects the match, by a column's name.
// A row's `all(field)` is each filled `{column, cell, text}`, and `one(field)` the first of them.
export const tableIn = (sheets, kind, chosen = {}) => {
  const [found] = sheets
    .map(sheet => ({...sheet, ...headerIn(kind, sheet.lines)}))
    .sort(byLikeness);
  if (!found?.width) {
    throw fieldRefusal('file', 'That file is empty.');
  }
  const top = found.lines[found.at].cells.map(String);
  const hasHeader = found.score > 0 || !top.some(cell => LIKE_DATA.test(cell));
  const headings = hasHeader ? top : [];
  let lines = found.lines.slice(hasHeader ? found.at + 1 : 0);
  if (lines.length > IMPORT_LIMITS.rows) {
    throw tooManyRows();
  }
  const names = namesOf(headings, widthOf([{cells: headings}, ...lines]));
  const fields = fieldsFor(
    kind,
    names.map((_, index) => headings[index] ?? ''),
  );
  if (kind === 'invoices' && headings[0] === '' && !fields.includes('name')) {
    fields[0] = 'name';
    lines = fillDownGroups(lines);
  }
  takeDueAsBalance(fields, headings, lines);
  const columns = names.map((name, index) => {
    const sample = lines.find(({cells}) => (cells[index] ?? '') !== '');
    return {
      name,
      field: fields[index],
      sample: String(sample?.cells[index] ?? '').slice(0, SAMPLE_LETTERS),
    };
  });
  correct(kind, columns, chosen);
  demandNeeded(kind, columns);

  const places = {};
  [...columns.keys()]
    .sort((a, b) => numberEnding(names[a]) - numberEnding(names[b]))
    .forEach(index => (places[columns[index].field] ??= []).push(index));
  const rows = lines.map(({number, cells}) => {
    const all = field =>
      (places[field] ?? [])
        .filter(index => (cells[index] ?? '') !== '')
        .map(index => ({
          column: names[index],
          cell: cells[index],
          text: String(cells[index]),
        }));
    return {
      number,
      all,
      one: field => all(field)[0],
      first: String(filled(cells)[0]),
      whyNoRecord: whyNoRecord(cells, headings),
      // A separator inside a value that has no quotes moves every value after it.
      isShifted: hasHeader && filled(cells.slice(headings.length)).length > 0,
    };
  });
  return {sheet: found.name, columns, rows};
};
