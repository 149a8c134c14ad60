// Runs the migrations in order. A released migration is never edited.
import fs from 'node:fs';
import {DEFAULT_MIGRATION_TABLE, Migrator, sql} from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

// Each file there exports one function: `(db, {isPostgres}) => promise`.
const MIGRATIONS = {};
for (const file of fs.readdirSync(FOLDER).sort()) {
  const name = file.match(/^(\d{3}-[\w-]+)\.js$/)?.[1];
  if (name) {
    [MIGRATIONS[name]] = Object.values(await import(new URL(file, FOLDER)));
  }
}

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);
export const LATEST_MIGRATION = MIGRATION_NAMES.at(-1);

// The migrations that this database has had. Refuses one from a later release.
const appliedTo = async db => {
  const rows = await db
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select('name')
    .orderBy('name')
    .execute()
    .catch(error =>
      error.code === '42P01' || /^no such table/.test(error.message)
        ? []
        : Promise.reject(error),
    );
  const unknown = rows.find(({name}) => !(name in MIGRATIONS));
  if (unknown) {
    throw new Error(
      `This database is from a newer release (it has had "${unknown.name}"). Nothing was changed. Use that release, or restore a backup made before the upgrade.`,
    );
  }
  return rows;
};

// The last migration that the database has had.
export const releaseOf = async db => {
  const last = (await appliedTo(db)).at(-1);
  if (!last) {
    throw new Error('This database is empty. Check DATA_DIR and DATABASE_URL.');
  }
  return last.name;
};

export const migrate = async (db, dialect, release = LATEST_MIGRATION) => {
  if ((await appliedTo(db)).some(({name}) => name === release)) {
    return;
  }
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      {up: runner => up(runner, dialect)},
    ]),
  );
  const provider = {getMigrations: async () => migrations};
  // Kysely makes an upgrade one transaction on PostgreSQL only.
  const onSqlite = statement =>
    dialect.isPostgres || sql.raw(statement).execute(db);
  await onSqlite('begin immediate');
  const {error} = await new Migrator({db, provider}).migrateTo(release);
  if (error) {
    // The caller closes the database, which rolls it back.
    throw error;
  }
  await onSqlite('commit');
};
