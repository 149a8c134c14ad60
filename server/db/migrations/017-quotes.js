// Quotes, the links that open them, and what an invoice takes from them.
import {sql} from 'kysely';

export const quotes = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  // SQLite would turn a numeric column into a binary float.
  const decimal = isPostgres ? 'numeric' : 'text';
  const required = column => column.notNull();
  const holding = value => column => column.notNull().defaultTo(sql.lit(value));
  const named = (names, ...rest) =>
    names.split(/\s+/).map(name => [name, ...rest]);
  const create = (table, key, columns) =>
    columns
      .reduce(
        (built, column) => built.addColumn(...column),
        db.schema.createTable(table),
      )
      .addPrimaryKeyConstraint(`${table}_key`, key)
      .execute();
  const indexOn = (...columns) =>
    db.schema
      .createIndex(['quotes', 'businessId', ...columns].join('_'))
      .on('quotes')
      .columns(['businessId', ...columns]);

  await create(
    'quotes',
    ['businessId', 'id'],
    [
      ...named(
        `businessId id createdAt updatedAt jobId customerId status currency lines
        notes searchText`,
        text,
        required,
      ),
      ...named(
        `stamps number issueDate validUntil revisesQuoteId sentAt frozen delivery
        replacedAt answeredOn answer`,
        text,
      ),
      ...named(
        'taxRatePct subtotal discount tax total deposit',
        decimal,
        required,
      ),
      ...named('discountPct discountAmount depositPct depositAmount', decimal),
    ],
  );
  await indexOn('createdAt', 'id').execute();
  await indexOn('status', 'createdAt', 'id').execute();
  await indexOn('number').unique().execute();
  for (const link of ['jobId', 'customerId', 'revisesQuoteId']) {
    await indexOn(link).execute();
  }
  await create(
    'quoteLinks',
    ['hash'],
    named('hash businessId quoteId recipient expiresAt', text, required),
  );

  for (const [table, ...column] of [
    ['business', 'nextQuoteNumber', 'integer', holding(1)],
    ['invoices', 'quoteIds', text, holding('[]')],
    ['invoices', 'deductedIds', text, holding('[]')],
    ['invoices', 'invoicedBefore', text, holding('[]')],
  ]) {
    await db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
};
