// A business whose money had all been deleted was left with its currency locked.
import {sql} from 'kysely';

const none = (table, holdsMoney = sql`true`) =>
  sql`not exists (select 1 from ${sql.table(table)} held
    where held."businessId" = business.id and ${holdsMoney})`;

export const currencyUnlocked = db =>
  db
    .updateTable('business')
    .set({currencyLocked: 0})
    .where(none('invoices'))
    .where(none('expenses'))
    .where(none('jobs', sql`cast("quotedAmount" as numeric) <> 0`))
    .where(none('priceItems', sql`cast("unitPrice" as numeric) <> 0`))
    .execute();
