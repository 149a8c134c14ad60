// A deleted document's bytes go after its write commits. A row made in that
// write stands until they have gone, so that a crash between the two leaves none.
import {recordById} from '../db/records.js';
import {removeStored} from './store.js';

const finish = async (server, {businessId, documentId, storageKey}) => {
  const {db} = server;
  // The same document may have been sent again since.
  const again = await recordById(db, businessId, 'documents', documentId);
  if (again?.storageKey !== storageKey) {
    await removeStored(server, storageKey);
  }
  await db
    .deleteFrom('removals')
    .where('storageKey', '=', storageKey)
    .execute();
};

export const finishRemovals = async server => {
  for (const removal of await server.db
    .selectFrom('removals')
    .selectAll()
    .execute()) {
    await finish(server, removal).catch(error =>
      server.log.error(`Removing ${removal.storageKey}: ${error.message}`),
    );
  }
};

// Runs inside the write. Gives whether there is anything to remove.
export const noteRemovals = async (tx, changes) => {
  const deleted = changes.filter(
    ({kind, before, after}) =>
      kind === 'documents' && !after && before.storageKey,
  );
  for (const {id, before} of deleted) {
    const {businessId, storageKey} = before;
    await tx
      .insertInto('removals')
      .values({businessId, documentId: id, storageKey})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return deleted.length > 0;
};
