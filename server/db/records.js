// Records to rows and back, and the queries that every kind shares.
// Each kind has a table of the same name, with a column a field.
import {sql} from 'kysely';
import {byKind, KINDS} from '../../domain/records/kinds.js';
import {giveWay} from '../workers/giveWay.js';
import {preparedByShape} from './prepared.js';
import {SEARCH_COLUMNS} from './searchColumns.js';
import {leadingWithin, sizeColumns} from './sizes.js';

// Both databases limit how many values one statement may hold.
const IDS_A_QUERY = 5000;
// Read in a few milliseconds.
const BYTES_A_QUERY = 256 * 1024;

const FIELDS = byKind(kind => Object.keys(KINDS[kind].fields));

const fieldsStoredAs = storage =>
  byKind(kind =>
    FIELDS[kind].filter(name => KINDS[kind].fields[name].storage === storage),
  );

const JSON_FIELDS = fieldsStoredAs('json');
const FLAG_FIELDS = fieldsStoredAs('boolean');

export const toColumn = (kind, field, value) => {
  const storage = KINDS[kind].fields[field]?.storage;
  if (storage === 'json') {
    return value === null ? null : JSON.stringify(value);
  }
  return storage === 'boolean' ? Number(value) : value;
};

export const toRow = (kind, record, fields = FIELDS[kind]) => {
  const row = {};
  for (const field of fields) {
    row[field] = toColumn(kind, field, record[field]);
  }
  for (const [column, textOf] of SEARCH_COLUMNS[kind]) {
    row[column] = textOf(kind, record);
  }
  return row;
};

export const fromRow = (kind, row) => {
  for (const field of JSON_FIELDS[kind]) {
    row[field] &&= JSON.parse(row[field]);
  }
  for (const field of FLAG_FIELDS[kind]) {
    row[field] = row[field] === 1;
  }
  return row;
};

export const ownerColumn = kind => (KINDS[kind].single ? 'id' : 'businessId');

// Every read of records starts here, so none can forget the business.
export const selectRecords = (db, businessId, kind, fields = FIELDS[kind]) =>
  db.selectFrom(kind).select(fields).where(ownerColumn(kind), '=', businessId);

export const fetchRecords = async (kind, query) =>
  (await query.execute()).map(row => fromRow(kind, row));

// A criterion as `[operator, value]`. Their forms are in domain/records/books.js.
const testFor = (kind, field, wanted) => {
  if (wanted === null) {
    return ['is', null];
  }
  if (wanted.names) {
    return ['like', `%${wanted.names}%`];
  }
  return wanted.from
    ? ['>=', wanted.from]
    : ['=', toColumn(kind, field, wanted)];
};

const lookUp = preparedByShape((db, {kind, tests, limit, sizesOnly}) =>
  tests
    .reduce(
      (query, [field, operator]) =>
        query.where(field, operator, operator === 'is' ? null : field),
      selectRecords(db, 'owner', kind, sizesOnly && sizeColumns(kind)),
    )
    .$if(!!limit, query => query.limit(sql.lit(limit))),
);

// `options` may give a fixed `limit`, and `sizesOnly` for `{id, bytes}` in place of rows.
export const rowsWhere = (db, businessId, kind, criteria, options) => {
  const tests = [];
  const values = {owner: businessId};
  for (const [field, wanted] of Object.entries(criteria)) {
    const [operator, value] = testFor(kind, field, wanted);
    tests.push([field, operator]);
    values[field] = value;
  }
  return lookUp(db, {kind, tests, ...options}, values);
};

export const recordsWhere = async (db, businessId, kind, criteria = {}) =>
  (await rowsWhere(db, businessId, kind, criteria)).map(row =>
    fromRow(kind, row),
  );

export const recordById = async (db, businessId, kind, id) =>
  (await recordsWhere(db, businessId, kind, {id}))[0];

export const businessById = (db, id) => recordById(db, id, 'business', id);

// Runs `query(some)` until it has had each distinct value, and joins what it gives.
export const inBatches = async (values, query) => {
  const distinct = [...new Set(values)];
  const pages = [];
  for (let start = 0; start < distinct.length; start += IDS_A_QUERY) {
    await giveWay();
    pages.push(await query(distinct.slice(start, start + IDS_A_QUERY)));
  }
  return pages.flat();
};

export const recordsAmong = async (
  db,
  businessId,
  kind,
  field,
  values,
  fields,
) => {
  const wanted = [...new Set(values)].filter(Boolean);
  // The feed mostly asks for one, and that statement is kept prepared.
  if (wanted.length === 1 && !fields) {
    return recordsWhere(db, businessId, kind, {[field]: wanted[0]});
  }
  return inBatches(wanted, some =>
    fetchRecords(
      kind,
      selectRecords(db, businessId, kind, fields).where(field, 'in', some),
    ),
  );
};

// The records of a list of `{id, bytes}`, in its order, read a little at a time.
export const recordsSized = async (db, businessId, kind, sizes) => {
  const found = new Map();
  for (let left = sizes; left.length;) {
    const ids = leadingWithin(left, BYTES_A_QUERY).map(({id}) => id);
    await giveWay();
    for (const record of await recordsAmong(db, businessId, kind, 'id', ids)) {
      found.set(record.id, record);
    }
    left = left.slice(ids.length);
  }
  return sizes.map(({id}) => found.get(id)).filter(Boolean);
};

export const columnsOf = kind => [
  ...FIELDS[kind],
  ...SEARCH_COLUMNS[kind].map(([column]) => column),
];
