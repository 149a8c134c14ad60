// Values that lost to someone else's edit, and mail that waits for the rest of a device's queue.
import {sql} from 'kysely';

export const replacedValues = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const required = column => column.notNull();
  await db.schema
    .createTable('replacedValues')
    .addColumn('businessId', text, required)
    .addColumn('id', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('stamps', text)
    .addColumn('memberId', text, required)
    .addColumn('recordKind', text, required)
    .addColumn('recordId', text, required)
    .addColumn('lost', text, required)
    .addColumn('kept', text)
    .addColumn('loserId', text)
    .addColumn('winnerId', text)
    .addColumn('officeOnly', 'integer', required)
    .addPrimaryKeyConstraint('replacedValues_key', ['businessId', 'id'])
    .execute();
  for (const columns of [['createdAt', 'id'], ['recordId']]) {
    await db.schema
      .createIndex(`replacedValues_businessId_${columns.join('_')}`)
      .on('replacedValues')
      .columns(['businessId', ...columns])
      .execute();
  }
  await db.schema.alterTable('mails').addColumn('waitsFor', text).execute();
};
