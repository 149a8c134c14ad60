// What a write sets off beyond its records.
import {removeStored} from '../files/store.js';
import {queueMail} from '../mail/queue.js';

// Runs inside the write's transaction. Gives what to do once it has committed.
export const runEffects = async (server, {books, tx}) => {
  for (const {type, to, ...details} of books.effects) {
    await queueMail(tx, books.now, {
      type,
      to,
      details,
      businessId: books.businessId,
    });
  }
  return async () => {
    if (books.effects.length) {
      server.mailer.wake();
    }
    for (const {kind, before, after} of books.changes) {
      if (kind === 'documents' && !after && before.storageKey) {
        await removeStored(server, before.storageKey);
      }
    }
  };
};
