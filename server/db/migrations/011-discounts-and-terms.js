// An invoice's discount, a customer's own terms, and what the business charges for work.
import {sql} from 'kysely';

export const discountsAndTerms = async (db, {isPostgres}) => {
  // SQLite would turn a numeric column into a binary float.
  const decimal = isPostgres ? 'numeric' : 'text';
  const holding = value => column => column.notNull().defaultTo(sql.lit(value));
  for (const [table, ...column] of [
    ['invoices', 'discountPct', decimal],
    ['invoices', 'discountAmount', decimal],
    ['invoices', 'discount', decimal, holding('0.00')],
    ['customers', 'paymentTermsDays', 'integer'],
    ['customers', 'taxExempt', 'integer', holding(0)],
    ['business', 'chargePerHour', decimal],
    ['business', 'expenseMarkupPct', decimal, holding('0')],
  ]) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
};
