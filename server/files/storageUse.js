// The cap on a business's files, and the running total that it is held against.
import {sql} from 'kysely';
import {Refusal} from '../../domain/refusals.js';

const MB = 1024 * 1024;

const storedBytesOf = document =>
  document?.storageKey ? document.sizeBytes : 0;

// Runs inside the write.
export const countStorage = async (tx, {businessId, changes}) => {
  const bytes = changes
    .filter(({kind}) => kind === 'documents')
    .reduce(
      (sum, {before, after}) =>
        sum + storedBytesOf(after) - storedBytesOf(before),
      0,
    );
  if (bytes) {
    await tx
      .insertInto('storageUse')
      .values({businessId, bytes})
      .onConflict(conflict =>
        conflict
          .column('businessId')
          .doUpdateSet({bytes: sql`"storageUse".bytes + excluded.bytes`}),
      )
      .execute();
  }
};

// A file that is already stored takes no more room when it is sent again.
export const demandRoomFor = async (db, {storageMb}, document, sizeBytes) => {
  if (document.storageKey) {
    return;
  }
  const used = await db
    .selectFrom('storageUse')
    .select('bytes')
    .where('businessId', '=', document.businessId)
    .executeTakeFirst();
  if ((used?.bytes ?? 0) + sizeBytes > storageMb * MB) {
    const cap =
      storageMb < 1024
        ? `${storageMb} MB`
        : `${Number((storageMb / 1024).toFixed(1))} GB`;
    throw new Refusal(
      'storage_full',
      `This business's ${cap} for files is full. Delete files that you no longer need, or ask whoever runs the server for more room.`,
    );
  }
};
