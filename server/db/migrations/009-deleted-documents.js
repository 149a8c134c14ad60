// How a deleted document last stood, for the device that may still be sending its file.
import {sql} from 'kysely';

export const deletedDocuments = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const required = column => column.notNull();
  await db.schema
    .createTable('deletedDocuments')
    .addColumn('businessId', text, required)
    .addColumn('id', text, required)
    .addColumn('lastState', text, required)
    .addColumn('expiresAt', text, required)
    .addPrimaryKeyConstraint('deletedDocuments_key', ['businessId', 'id'])
    .execute();
};
