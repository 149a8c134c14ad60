// What a write sets off beyond its records.
import {noteDeletedDocuments} from '../files/deletedDocuments.js';
import {finishRemovals, noteRemovals} from '../files/removals.js';
import {countStorage} from '../files/storageUse.js';
import {queueBusinessMail} from '../mail/queue.js';

// Runs inside the write's transaction. Gives what to do once it has committed.
export const runEffects = async (server, {books, tx}, mailWaitsFor) => {
  await queueBusinessMail(tx, server.settings, books, mailWaitsFor);
  await countStorage(tx, books);
  await noteDeletedDocuments(tx, books);
  const removesFiles = await noteRemovals(tx, books.changes);
  return async () => {
    if (books.effects.length) {
      server.mailer.wake();
    }
    if (removesFiles) {
      // The write stands whatever happens, and housekeeping tries again.
      await finishRemovals(server).catch(error =>
        server.log.error(`Removing files: ${error.message}`),
      );
    }
  };
};
