// What an import would do: the records to add, and what becomes of each row.
import {v4 as newId} from 'uuid';
import {LIMITS} from '../limits.js';
import {oneLine} from './cells.js';

const OWN_PART = 18;
const QUOTED_LETTERS = 60;

// The ids of an import's records end as its own does, which is how Undo finds them.
export const idEndingOf = importId => importId.slice(OWN_PART);

export const quoted = text =>
  `“${oneLine(text).slice(0, QUOTED_LETTERS)}${text.length > QUOTED_LETTERS ? '…' : ''}”`;

export const skipped = (name, reason) => ({outcome: 'skipped', name, reason});

// Gathers what a row holds that fits no field: `lines` for the record, and `warnings` for the preview.
export class Leftovers {
  lines = [];
  warnings = [];

  constructor(place = 'notes') {
    this.place = place;
  }

  keep({column, text}, fault) {
    this.lines.push(`${column}: ${text}`);
    if (fault) {
      this.warnings.push(
        `${quoted(text)} ${fault}, so it goes into the ${this.place}.`,
      );
    }
  }

  // What `read(value)` makes of it. Null if there is no value, or it is kept here instead.
  read(value, read, fault) {
    const result = value ? read(value) : null;
    if (value && result === null) {
      this.keep(value, fault);
    }
    return result;
  }

  // Its text, cut to fit. The whole of a longer one is kept here.
  fit(value, max = LIMITS.name) {
    if (value?.text.length > max) {
      this.keep(value, `is longer than ${max} characters`);
    }
    return value
      ? value.text
          .slice(0, max)
          .toWellFormed()
          .replace(/\ufffd$/, '')
          .trim()
      : null;
  }
}

export class Plan {
  // Each is `[kind, record]`, after any that it links to. With a third, `true`, the record
  // has only an id and details for a customer who is already here.
  records = [];

  constructor(importId) {
    this.idEnding = idEndingOf(importId);
  }

  newId() {
    return newId().slice(0, OWN_PART) + this.idEnding;
  }

  add(kind, fields) {
    const record = {id: this.newId(), ...fields};
    this.records.push([kind, record]);
    return record;
  }

  fill(customer, details) {
    Object.assign(customer, details);
    if (!customer.id.endsWith(this.idEnding)) {
      this.records.push(['customers', {id: customer.id, ...details}, true]);
    }
  }
}

// `planRow(row)` gives `{outcome, name, reason, warnings}`.
export const outcomesOf = (rows, planRow) => {
  const outcomes = rows.map(row => {
    const {name, ...rest} = row.whyNoRecord
      ? skipped(null, row.whyNoRecord)
      : planRow(row);
    return {
      row: row.number,
      name: (name || row.first).slice(0, LIMITS.name),
      reason: null,
      warnings: [],
      ...rest,
    };
  });
  const count = outcome =>
    outcomes.filter(each => each.outcome === outcome).length;
  return {
    added: count('added'),
    matched: count('matched'),
    skipped: count('skipped'),
    rows: outcomes,
  };
};

export const SHIFTED =
  'It has more values than the header has columns. Put quotes round any value that holds a comma.';
