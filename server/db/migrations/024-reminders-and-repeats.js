// Reminders to customers, the rules that send them, and repeating invoices.
import {sql} from 'kysely';

export const remindersAndRepeats = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  // SQLite would turn a numeric column into a binary float.
  const decimal = isPostgres ? 'numeric' : 'text';
  const required = column => column.notNull();
  const holding = value => column => column.notNull().defaultTo(sql.lit(value));

  let repeats = db.schema.createTable('repeatingInvoices');
  for (const [names, ...rest] of [
    ['businessId id createdAt updatedAt jobId customerId', text, required],
    ['lines notes currency every startsOn', text, required],
    ['stamps endsOn lastOn nextOn', text],
    ['taxRatePct subtotal discount tax total', decimal, required],
    ['discountPct discountAmount', decimal],
    ['sends', 'integer', required],
  ]) {
    for (const name of names.split(' ')) {
      repeats = repeats.addColumn(name, ...rest);
    }
  }
  await repeats
    .addPrimaryKeyConstraint('repeatingInvoices_key', ['businessId', 'id'])
    .execute();
  for (const columns of [
    ['businessId', 'createdAt', 'id'],
    ['businessId', 'jobId'],
    ['businessId', 'customerId'],
    ['nextOn'],
  ]) {
    await db.schema
      .createIndex(['repeatingInvoices', ...columns].join('_'))
      .on('repeatingInvoices')
      .columns(columns)
      .execute();
  }

  for (const [table, ...column] of [
    ['business', 'overdueReminderDays', text, holding('[]')],
    ['business', 'overdueRuleSince', text],
    ['business', 'remindsOfVisits', 'integer', holding(0)],
    ['customers', 'noReminders', 'integer', holding(0)],
    ['jobs', 'reminder', text],
    ['invoices', 'reminder', text],
    ['invoices', 'turn', text],
    ['invoices', 'onTopOfQuote', 'integer', holding(0)],
  ]) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
};
