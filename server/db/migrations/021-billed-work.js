// The live invoice that an hour, an expense or a part is on.
import {sql} from 'kysely';

export const billedWork = async (db, {isPostgres}) => {
  for (const table of ['timeEntries', 'expenses', 'parts']) {
    await db.schema
      .alterTable(table)
      .addColumn('invoiceId', isPostgres ? sql`text collate "C"` : 'text')
      .execute();
    await db.schema
      .createIndex(`${table}_businessId_invoiceId`)
      .on(table)
      .columns(['businessId', 'invoiceId'])
      .execute();
  }
};
