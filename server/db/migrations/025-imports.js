// Each import of a file, so that it can be followed and undone.
import {sql} from 'kysely';

export const imports = (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const needed = column => column.notNull();
  const count = column => column.notNull().defaultTo(0);
  return db.schema
    .createTable('imports')
    .addColumn('businessId', text, needed)
    .addColumn('id', text, needed)
    .addColumn('kind', text, needed)
    .addColumn('fileName', text, needed)
    .addColumn('createdAt', text, needed)
    .addColumn('added', 'integer', count)
    .addColumn('records', 'integer', count)
    .addColumn('saved', 'integer', count)
    .addColumn('busyAt', text)
    .addColumn('undoneAt', text)
    .addPrimaryKeyConstraint('imports_key', ['businessId', 'id'])
    .execute();
};
