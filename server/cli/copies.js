// The operator's commands that copy a whole installation.
import path from 'node:path';
import {backUp} from '../backup/backUp.js';
import {moveToPostgres} from '../backup/moveToPostgres.js';
import {restore} from '../backup/restore.js';
import {readSettings} from '../settings.js';

const PROGRESS_EVERY_MS = 2000;

const progressPrinter = () => {
  let printedAt = performance.now();
  return ({what, done, total}) => {
    if (done === total || performance.now() - printedAt > PROGRESS_EVERY_MS) {
      printedAt = performance.now();
      console.log(`Copied ${done} of ${total} ${what}`);
    }
  };
};

// One bad file does not stop the rest, but the command fails so that a scheduler notices.
const run = async (copy, folder, conclusion) => {
  const settings = readSettings(process.env);
  const place = path.resolve(folder ?? settings.dataDir);
  const result = await copy(settings, place, progressPrinter());
  console.log(conclusion(result, place));
  for (const {storageKey, fault} of result.faults) {
    console.error(`But this file is ${fault}: files/${storageKey}`);
    process.exitCode = 1;
  }
};

const afterRestore = ({heldMails}) =>
  [
    'Restored. Everyone must sign in again, and their devices will offer to send recent work again.',
    'Each owner is asked to confirm the next invoice number.',
    heldMails > 0 &&
      `Unsent mails held: ${heldMails}. They may have gone since the backup. See "held-mail list", then release or drop them.`,
  ]
    .filter(Boolean)
    .join('\n');

export const addCopyCommands = program => {
  program
    .command('backup')
    .description('copy the database and its files; the server may keep running')
    .argument('<folder>', 'a new or empty folder')
    .action(folder =>
      run(backUp, folder, (_result, place) => `Backed up to ${place}.`),
    );

  program
    .command('restore')
    .description('fill an empty DATA_DIR or DATABASE_URL from a backup')
    .argument('<folder>', 'a folder made by backup')
    .action(folder => run(restore, folder, afterRestore));

  program
    .command('move-to-postgres')
    .description("move a stopped server's SQLite database to DATABASE_URL")
    .option('--from <folder>', 'the old data folder, if it is not DATA_DIR')
    .action(({from}) =>
      run(
        moveToPostgres,
        from,
        ({keptAs}) =>
          `Moved. Start the server with DATABASE_URL from now on. The old database is kept as ${keptAs}.`,
      ),
    );
};
