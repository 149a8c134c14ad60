// Has the database spell a record as JSON. For a page of records that costs the
// process far less than reading each column and writing it out again.
import {sql} from 'kysely';
import {KINDS} from '../../domain/records/kinds.js';
import {databaseOf} from './prepared.js';

// Their schemas let in nothing that JSON would have to escape.
const PLAIN_TYPES = ['link', 'instant', 'day'];
const ID_FIELDS = ['id', 'businessId'];

const formOf = (kind, field) => {
  const {type, storage} = KINDS[kind].fields[field];
  const isPlain = PLAIN_TYPES.includes(type) || ID_FIELDS.includes(field);
  return storage === 'text' && isPlain ? 'plain' : storage;
};

const quoted = column => sql`'"' || ${column} || '"'`;

const SPELLINGS = {
  // `row_to_json` would look up each column's type for each row, and parse stored JSON again.
  postgres: {
    plain: quoted,
    decimal: column => quoted(sql`${column}::text`),
    boolean: column => sql`(${column} = 1)::text`,
    json: column => column,
    other: column => sql`to_json(${column})::text`,
    pair: (field, value, at) => {
      const key = `${at ? ',' : '{'}"${field}":`;
      return sql`coalesce(${sql.lit(key)} || (${value}), ${sql.lit(`${key}null`)})`;
    },
    object: pairs => sql`concat(${pairs}, '}')`,
  },
  sqlite: {
    boolean: column => sql`json(iif(${column}, 'true', 'false'))`,
    json: column => sql`json(${column})`,
    other: column => column,
    pair: (field, value) => sql`${sql.lit(field)}, ${value}`,
    object: pairs => sql`json_object(${pairs})`,
  },
};

export const recordJson = (db, kind, fields) => {
  const spell = SPELLINGS[databaseOf(db)];
  const pairs = fields.map((field, at) => {
    const convert = spell[formOf(kind, field)] ?? spell.other;
    return spell.pair(field, convert(sql.ref(field)), at);
  });
  return spell.object(sql.join(pairs));
};
