// Refunds, write-offs, and how a receipt or a statement was last emailed.
import {sql} from 'kysely';

export const refundsAndWriteOffs = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  // SQLite would turn a numeric column into a binary float.
  const decimal = isPostgres ? 'numeric' : 'text';
  const required = column => column.notNull();
  const holding = value => column => column.notNull().defaultTo(sql.lit(value));
  await db.schema
    .createTable('refunds')
    .addColumn('businessId', text, required)
    .addColumn('id', text, required)
    .addColumn('createdAt', text, required)
    .addColumn('updatedAt', text, required)
    .addColumn('stamps', text)
    .addColumn('paymentId', text, required)
    .addColumn('invoiceId', text, required)
    .addColumn('jobId', text)
    .addColumn('amount', decimal, required)
    .addColumn('date', text, required)
    .addColumn('stillOwed', 'integer', required)
    .addColumn('method', text)
    .addColumn('reason', text)
    .addColumn('recordedBy', text, required)
    .addPrimaryKeyConstraint('refunds_key', ['businessId', 'id'])
    .execute();
  for (const columns of [
    ['createdAt', 'id'],
    ['paymentId'],
    ['invoiceId'],
    ['jobId'],
    ['date'],
  ]) {
    await db.schema
      .createIndex(['refunds', 'businessId', ...columns].join('_'))
      .on('refunds')
      .columns(['businessId', ...columns])
      .execute();
  }
  for (const [table, ...column] of [
    ['payments', 'refunded', decimal, holding('0.00')],
    ['payments', 'owedAgain', decimal, holding('0.00')],
    ['payments', 'delivery', text],
    ['invoices', 'writtenOff', decimal, holding('0.00')],
    ['invoices', 'writeOffs', text, holding('[]')],
    ['invoices', 'returnedOn', text],
    ['invoices', 'adjustmentLog', text, holding('[]')],
    ['customers', 'statementDelivery', text],
  ]) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
  await db.schema
    .createIndex('invoices_businessId_returnedOn')
    .on('invoices')
    .columns(['businessId', 'returnedOn'])
    .where('returnedOn', 'is not', null)
    .execute();
};
