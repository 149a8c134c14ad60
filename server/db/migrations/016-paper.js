// Logos, a customer's phone extension, and what a job's report shows and how it was last emailed.
import {sql} from 'kysely';

export const paper = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const required = column => column.notNull();
  await db.schema
    .createTable('logos')
    .addColumn('businessId', text, required)
    .addColumn('id', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('stamps', text)
    .addColumn('name', text, required)
    .addColumn('wasUsed', 'integer', required)
    .addColumn('data', text, required)
    .addPrimaryKeyConstraint('logos_key', ['businessId', 'id'])
    .execute();
  await db.schema
    .createIndex('logos_businessId_createdAt_id')
    .on('logos')
    .columns(['businessId', 'createdAt', 'id'])
    .execute();
  for (const [table, column] of [
    ['business', 'logoId'],
    ['customers', 'phoneExtension'],
    ['jobs', 'reportDelivery'],
  ]) {
    await db.schema.alterTable(table).addColumn(column, text).execute();
  }
  await db.schema
    .alterTable('jobs')
    .addColumn('reportExceptions', text, column =>
      column.notNull().defaultTo('[]'),
    )
    .execute();
};
