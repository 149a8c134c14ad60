// `npm run test:crashes`: the crash test at full length, on both databases.
import {SEED, surviveKills} from '../testing/crashes.js';
import {startPostgres} from '../testing/postgres.js';

const KILLS = 50;

const report = async (name, onPostgres) => {
  console.log(`${name}: killing the server ${KILLS} times, with seed ${SEED}…`);
  const {acknowledged, files, cut} = await surviveKills(KILLS, {onPostgres});
  console.log(
    `${name}: ${acknowledged} writes acknowledged (${files} of them uploads), ${cut} cut short and repeated. None lost, none doubled.`,
  );
};

await report('SQLite', false);

const url = process.env.TEST_DATABASE_URL ?? (await startPostgres())?.url;
if (url) {
  process.env.TEST_DATABASE_URL = url;
  await report('PostgreSQL', true);
} else {
  console.error(
    'PostgreSQL was left out. Install it, or set TEST_DATABASE_URL.',
  );
  process.exitCode = 1;
}
