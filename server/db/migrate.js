// Runs the migrations in order. A released migration is never edited.
import {Migrator} from 'kysely';
import {firstRelease} from './migrations/001-first-release.js';

const MIGRATIONS = {'001-first-release': firstRelease};

export const migrate = async (db, dialect) => {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      {
        // Kysely wraps migrations in a transaction on PostgreSQL only.
        up: runner =>
          runner.isTransaction
            ? up(runner, dialect)
            : runner.transaction().execute(tx => up(tx, dialect)),
      },
    ]),
  );
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
};
