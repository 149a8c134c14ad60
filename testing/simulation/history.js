// Every state that each record has had, noted by triggers in the SQLite database itself,
// so that the checks do not rest on what the server says of its own work.
import {KIND_NAMES, KINDS} from '~domain/records/kinds';

const fieldsOf = kind =>
  Object.entries(KINDS[kind].fields).filter(([name]) => name !== 'stamps');

const rowAsJson = (kind, row) =>
  `json_object(${fieldsOf(kind)
    .map(([name, {storage}]) => {
      const column = `${row}."${name}"`;
      return `'${name}', ${storage === 'json' ? `json(${column})` : column}`;
    })
    .join(', ')})`;

export const startHistory = async site => {
  await site.sql('create table history (counter, kind, id, event, record)');
  for (const kind of KIND_NAMES) {
    for (const [event, row] of [
      ['insert', 'new'],
      ['update', 'new'],
      ['delete', 'old'],
    ]) {
      await site.sql(
        `create trigger history_${kind}_${event} after ${event} on ${kind} begin
           insert into history values ((select counter from business), '${kind}', ${row}.id,
             '${event}', ${rowAsJson(kind, row)});
         end`,
      );
    }
  }
};

const recordFrom = (kind, text) => {
  const record = JSON.parse(text);
  for (const [name, {storage}] of fieldsOf(kind)) {
    record[name] = storage === 'boolean' ? !!record[name] : record[name];
  }
  return record;
};

// `changes` are `{counter, kind, id, after}`, oldest first, and `deletes` are `{counter, id}`.
// `applied` has each write's `{counter, at}` by its key.
export const readHistory = async site => {
  const rows = await site.sql('select * from history order by rowid');
  const logged = await site.sql(
    'select key, counter, at from writes where key is not null',
  );
  const applied = new Map(logged.map(({key, ...write}) => [key, write]));
  expect(applied.size).toBe(logged.length);
  const isDelete = ({event}) => event === 'delete';
  const changes = rows
    .filter(row => !isDelete(row))
    .map(({record, ...row}) => ({...row, after: recordFrom(row.kind, record)}));
  return {applied, changes, deletes: rows.filter(isDelete)};
};
