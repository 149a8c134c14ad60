// Has the database spell a record as JSON. For a page of records that costs the
// process far less than reading each column and writing it out again.
import {sql} from 'kysely';
import {KINDS} from '../../domain/records/kinds.js';
import {databaseOf} from './prepared.js';

const SPELLINGS = {
  postgres: {
    decimal: column => sql`${column}::text`,
    boolean: column => sql`${column} = 1`,
    json: column => sql`${column}::json`,
    pair: (field, value) => sql`${value} as ${sql.id(field)}`,
    object: pairs =>
      sql`(select row_to_json(record)::text from (select ${pairs}) record)`,
  },
  sqlite: {
    boolean: column => sql`json(iif(${column}, 'true', 'false'))`,
    json: column => sql`json(${column})`,
    pair: (field, value) => sql`${sql.lit(field)}, ${value}`,
    object: pairs => sql`json_object(${pairs})`,
  },
};

export const recordJson = (db, kind, fields) => {
  const spell = SPELLINGS[databaseOf(db)];
  const pairs = fields.map(field => {
    const column = sql.ref(field);
    const convert = spell[KINDS[kind].fields[field].storage];
    return spell.pair(field, convert ? convert(column) : column);
  });
  return spell.object(sql.join(pairs));
};
