// The migrations are written by hand, so this holds them to the kinds' declarations.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {
  KIND_NAMES,
  KINDS,
  kindsWhere,
  LINKS,
} from '../../domain/records/kinds.js';
import {SCHEMA_VERSION} from '../../domain/records/versions.js';
import {emptyInstallation} from '../../testing/cleanUp.js';
import {withDatabase} from '../backup/databases.js';
import {LATEST_MIGRATION, migrate, MIGRATION_NAMES} from './migrate.js';
import {SEARCH_COLUMNS} from './searchColumns.js';

// SQLite's name for each kind of column, then PostgreSQL's.
const COLUMN_TYPES = {
  text: ['text', 'text'],
  json: ['text', 'text'],
  decimal: ['text', 'numeric'],
  integer: ['integer', 'int4'],
  boolean: ['integer', 'int4'],
  number: ['double precision', 'float8'],
};

const tablesAfter = (env, migration) =>
  withDatabase(
    {
      dataDir: env.DATA_DIR,
      databaseUrl: env.DATABASE_URL,
      prepare: (db, dialect) => migrate(db, dialect, migration),
    },
    async ({db}) =>
      Object.fromEntries(
        (await db.introspection.getTables()).map(({name, columns}) => [
          name,
          columns,
        ]),
      ),
  );

const isField = ({name}) =>
  !['counter', 'searchText', 'technicianText'].includes(name);

test('each kind and field comes with the migration that its `since` names', async () => {
  assert.ok(SCHEMA_VERSION <= parseInt(LATEST_MIGRATION, 10));
  const env = await emptyInstallation();
  for (const migration of MIGRATION_NAMES) {
    const tables = await tablesAfter(env, migration);
    for (const kind of KIND_NAMES) {
      const {since, fields} = KINDS[kind];
      const declared = Object.keys(fields).filter(
        name => Math.max(since, fields[name].since) <= parseInt(migration, 10),
      );
      const found = (tables[kind] ?? []).filter(isField).map(({name}) => name);
      assert.deepEqual(
        {[`${kind} after ${migration}`]: found.sort()},
        {[`${kind} after ${migration}`]: declared.sort()},
      );
    }
  }
});

test('each column has the type that its field needs, and is empty only where the field may be', async () => {
  const env = await emptyInstallation();
  const tables = await tablesAfter(env, LATEST_MIGRATION);
  for (const kind of KIND_NAMES) {
    for (const {name, dataType, isNullable} of tables[kind].filter(isField)) {
      const {storage, onDelete, default: usual} = KINDS[kind].fields[name];
      const where = `${kind}.${name}`;
      assert.equal(
        dataType.toLowerCase(),
        COLUMN_TYPES[storage][env.DATABASE_URL ? 1 : 0],
        where,
      );
      assert.ok(isNullable || onDelete !== 'clear', `${where} must allow null`);
      // Otherwise the rows from before its migration would hold null.
      assert.ok(
        !isNullable || usual === null,
        `${where} has a default, so make its column NOT NULL with that default`,
      );
    }
    assert.deepEqual(
      tables[kind]
        .map(({name}) => name)
        .filter(name => /^(search|technician)Text$/.test(name))
        .sort(),
      SEARCH_COLUMNS[kind].map(([column]) => column),
      kind,
    );
  }
});

test('each table has its key, and an index for its list and for each link that a delete follows', async () => {
  const {DATA_DIR: dataDir} = await emptyInstallation({onPostgres: false});
  const {rows} = await withDatabase({dataDir}, ({db}) =>
    sql`select t.name || ' ' || iif(i.origin = 'pk', 'key', 'index') || ' ' ||
          (select group_concat(name, ' ') from pragma_index_info(i.name)) || ' ' as text
        from sqlite_schema t, pragma_index_list(t.name) i where t.type = 'table'`.execute(
      db,
    ),
  );
  const needed = [
    ...kindsWhere(({single}) => !single).flatMap(kind => [
      `${kind} key businessId id`,
      `${kind} index businessId createdAt id`,
    ]),
    // Members are never deleted.
    ...LINKS.filter(
      ({kind, to}) => to !== 'members' && !KINDS[kind].single,
    ).map(({kind, field}) => `${kind} index businessId ${field}`),
  ];
  assert.deepEqual(
    needed.filter(
      index => !rows.some(({text}) => text.startsWith(`${index} `)),
    ),
    [],
  );
});
