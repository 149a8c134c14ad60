// Records to rows and back, and the queries that every kind shares.
// Each kind has a table of the same name, with a column a field.
import {byKind, KINDS} from '../../domain/records/kinds.js';
import {preparedByShape, preparedInsert} from './prepared.js';
import {SEARCH_COLUMNS} from './searchColumns.js';

// Both databases limit how many values one statement may hold.
const IDS_A_QUERY = 5000;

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

const ownerColumn = kind => (KINDS[kind].single ? 'id' : 'businessId');

// Every read of records starts here, so none can forget the business.
export const selectRecords = (db, businessId, kind, fields = FIELDS[kind]) =>
  db.selectFrom(kind).select(fields).where(ownerColumn(kind), '=', businessId);

export const fetchRecords = async (kind, query) =>
  (await query.execute()).map(row => fromRow(kind, row));

// A criterion is a value to equal, null, or `{from}` for a lower bound.
const operatorFor = wanted =>
  wanted === null ? 'is' : wanted.from ? '>=' : '=';

const lookUp = preparedByShape((db, {kind, tests}) =>
  tests.reduce(
    (query, [field, operator]) =>
      query.where(field, operator, operator === 'is' ? null : field),
    selectRecords(db, 'owner', kind),
  ),
);

export const recordsWhere = async (db, businessId, kind, criteria = {}) => {
  const tests = [];
  const values = {owner: businessId};
  for (const [field, wanted] of Object.entries(criteria)) {
    tests.push([field, operatorFor(wanted)]);
    values[field] = wanted?.from ?? toColumn(kind, field, wanted);
  }
  const rows = await lookUp(db, {kind, tests}, values);
  return rows.map(row => fromRow(kind, row));
};

export const recordById = async (db, businessId, kind, id) =>
  (await recordsWhere(db, businessId, kind, {id}))[0];

export const businessById = (db, id) => recordById(db, id, 'business', id);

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
  const pages = [];
  for (let start = 0; start < wanted.length; start += IDS_A_QUERY) {
    const some = wanted.slice(start, start + IDS_A_QUERY);
    const query = selectRecords(db, businessId, kind, fields).where(
      field,
      'in',
      some,
    );
    pages.push(await fetchRecords(kind, query));
  }
  return pages.flat();
};

export const columnsOf = kind => [
  ...FIELDS[kind],
  ...SEARCH_COLUMNS[kind].map(([column]) => column),
];

const INSERTS = byKind(kind => preparedInsert(kind, columnsOf(kind)));

export const storeChange = (tx, businessId, {kind, id, before, after}) => {
  if (!before) {
    return INSERTS[kind](tx, toRow(kind, after));
  }
  const edited = field => after[field] !== before[field];
  const statement = after
    ? tx
        .updateTable(kind)
        .set(toRow(kind, after, ['id', ...FIELDS[kind].filter(edited)]))
    : tx.deleteFrom(kind);
  return statement
    .where(ownerColumn(kind), '=', businessId)
    .where('id', '=', id)
    .execute();
};
