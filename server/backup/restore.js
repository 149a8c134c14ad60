// Fills an empty installation from a backup.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import {systemClock} from '../clock.js';
import {sqliteFileIn} from '../db/open.js';
import {holdMail} from '../mail/held.js';
import {
  backupFileIn,
  demandFile,
  withDatabase,
  withScratchFolder,
} from './databases.js';
import {fillInstallation} from './fillInstallation.js';

// The world went on after the backup: people signed out, links were used, mail
// went, and invoices got numbers.
const distrustThePast = async tx => {
  await tx
    .updateTable('installation')
    .set({generation: randomUUID()})
    .execute();
  await tx.deleteFrom('sessions').execute();
  await tx.deleteFrom('tickets').where('purpose', '!=', 'confirm').execute();
  await tx.deleteFrom('mails').where('type', '=', 'reset').execute();
  await tx
    .updateTable('business')
    .set({restoredAt: systemClock.now(), numberingUnconfirmed: 1})
    .execute();
  return {heldMails: await holdMail(tx)};
};

export const restore = async (settings, folder, onProgress) => {
  await demandFile(
    backupFileIn(folder),
    `${folder} is not a finished backup: it has no backup.sqlite.`,
  );
  // An older release's backup is upgraded, so this works on a copy of it.
  return withScratchFolder(settings.dataDir, async dataDir => {
    await fs.copyFile(backupFileIn(folder), sqliteFileIn(dataDir));
    await fs.chmod(sqliteFileIn(dataDir), 0o600);
    return withDatabase({dataDir}, source =>
      fillInstallation(
        settings,
        {...source, folder},
        onProgress,
        distrustThePast,
      ),
    );
  });
};
