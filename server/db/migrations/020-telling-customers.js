// The calls to make after a move, and how a job's emailed confirmation went.
import {sql} from 'kysely';

export const tellingCustomers = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const required = column => column.notNull();
  await db.schema.alterTable('jobs').addColumn('delivery', text).execute();
  await db.schema
    .createTable('calls')
    .addColumn('businessId', text, required)
    .addColumn('id', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('stamps', text)
    .addColumn('visitId', text, required)
    .addColumn('wasAt', text, required)
    .addColumn('done', 'integer', required)
    .addPrimaryKeyConstraint('calls_key', ['businessId', 'id'])
    .execute();
  await db.schema
    .createIndex('calls_businessId_createdAt_id')
    .on('calls')
    .columns(['businessId', 'createdAt', 'id'])
    .execute();
};
