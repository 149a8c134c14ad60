import assert from 'node:assert/strict';
import fs from 'node:fs';
import {test} from 'node:test';
import {clientFor, sentInvoice} from '../../testing/api.js';
import {
  emptyInstallation,
  serveInstallation,
  stoppedAfter,
} from '../../testing/cleanUp.js';
import {
  copyOfServer,
  factsOf,
  releases,
} from '../../testing/releases/fixtures.js';
import {everythingOf} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';
import {copyRows} from '../backup/copyRows.js';
import {withDatabase} from '../backup/databases.js';
import {migrate, releaseOf} from './migrate.js';

// Gives PostgreSQL that release's tables and rows, so that its own upgrade is tried.
const loadIntoPostgres = ({DATA_DIR: dataDir, DATABASE_URL: databaseUrl}) =>
  withDatabase({dataDir, prepare: releaseOf}, source => {
    const prepare = async (db, dialect) =>
      migrate(db, dialect, await releaseOf(source.db));
    return withDatabase({dataDir, databaseUrl, prepare}, ({db}) =>
      db.transaction().execute(tx => copyRows(source, tx, () => {})),
    );
  });

const columnsOn = async ({server}) =>
  (await server.db.introspection.getTables())
    .flatMap(table => table.columns.map(({name}) => `${table.name}.${name}`))
    .sort();

// A later release may add fields, but not records.
const cutTo = (shape, value) => {
  if (Array.isArray(value)) {
    return value.map((item, index) => cutTo(shape?.[index], item));
  }
  return shape && value && typeof shape === 'object'
    ? Object.fromEntries(
        Object.keys(shape).map(key => [key, cutTo(shape[key], value[key])]),
      )
    : value;
};

for (const release of releases()) {
  test(`the database and files of release ${release} open, and take new work`, async context => {
    const {email, madeAt, records} = factsOf(release, 'server');
    const env = {
      ...(await emptyInstallation()),
      DATA_DIR: copyOfServer(release),
    };
    context.after(() => fs.rmSync(env.DATA_DIR, {recursive: true}));
    if (env.DATABASE_URL) {
      await loadIntoPostgres(env);
    }
    const site = await serveInstallation(env, {now: () => madeAt});
    assert.deepEqual(
      await columnsOn(site),
      await columnsOn(await stoppedAfter(startTestServer())),
      `A migration of ${release} was edited. Add a new one or, if ${release} is not released yet, run "npm run fixtures".`,
    );
    const owner = clientFor(site, {email});
    assert.deepEqual(cutTo(records, await everythingOf(owner)), records);
    assert.equal(
      (await sentInvoice(owner, records.jobs[0].id, 10)).number,
      'INV-0002',
    );
  });
}

test('an older server refuses a newer database, and leaves it as it is', async () => {
  const site = await stoppedAfter(startTestServer());
  await site.sql(
    "insert into kysely_migration values ('999-later', '2199-01-01T00:00:00.000Z')",
  );
  await site.halt();
  await assert.rejects(site.resume(), /from a newer release.*999-later/);
  await assert.rejects(site.resume(), /from a newer release/);
});
