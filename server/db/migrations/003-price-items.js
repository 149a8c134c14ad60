// The price list.
import {sql} from 'kysely';

export const priceItems = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const required = column => column.notNull();
  await db.schema
    .createTable('priceItems')
    .addColumn('businessId', text, required)
    .addColumn('id', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('stamps', text)
    .addColumn('name', text, required)
    // SQLite would turn a numeric column into a binary float.
    .addColumn('unitPrice', isPostgres ? 'numeric' : 'text', required)
    .addColumn('description', text, required)
    .addColumn('taxable', 'integer', required)
    .addColumn('searchText', text, required)
    .addPrimaryKeyConstraint('priceItems_key', ['businessId', 'id'])
    .execute();
  await db.schema
    .createIndex('priceItems_businessId_createdAt_id')
    .on('priceItems')
    .columns(['businessId', 'createdAt', 'id'])
    .execute();
};
