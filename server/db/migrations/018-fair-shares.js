// How much each business keeps in files, and how often a mail's own making has failed.
import {sql} from 'kysely';

export const fairShares = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  await db.schema
    .createTable('storageUse')
    .addColumn('businessId', text, column => column.notNull().primaryKey())
    .addColumn('bytes', 'bigint', column => column.notNull())
    .execute();
  await sql`insert into "storageUse" ("businessId", bytes)
    select "businessId", sum("sizeBytes") from documents
    where "storageKey" is not null group by "businessId"`.execute(db);
  await db.schema
    .alterTable('mails')
    .addColumn('faults', 'integer', column => column.notNull().defaultTo(0))
    .execute();
};
