// What a visit needs and leaves behind: sites, checklists, wrap-ups, parts and signatures.
import {sql} from 'kysely';

// Technicians now search the price list, by name alone. That is its search text's first line.
const openPriceList = async (db, text) => {
  await db.schema
    .alterTable('priceItems')
    .addColumn('technicianText', text, column => column.notNull().defaultTo(''))
    .execute();
  const items = await db
    .selectFrom('priceItems')
    .select(['businessId', 'id', 'searchText'])
    .execute();
  for (const {businessId, id, searchText} of items) {
    await db
      .updateTable('priceItems')
      .set({technicianText: searchText.split('\n')[0]})
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .execute();
  }
};

export const visitRecords = async (db, {isPostgres}) => {
  const text = isPostgres ? sql`text collate "C"` : 'text';
  const degrees = 'double precision';
  const required = column => column.notNull();

  const index = (table, ...columns) =>
    db.schema
      .createIndex(`${table}_businessId_${columns.join('_')}`)
      .on(table)
      .columns(['businessId', ...columns])
      .execute();

  const create = async (table, links, columns) => {
    await columns
      .reduce(
        (built, column) => built.addColumn(...column),
        db.schema
          .createTable(table)
          .addColumn('businessId', text, required)
          .addColumn('id', text, required)
          .addColumn('createdAt', text, required)
          .addColumn('updatedAt', text, required)
          .addColumn('stamps', text),
      )
      .addPrimaryKeyConstraint(`${table}_key`, ['businessId', 'id'])
      .execute();
    await index(table, 'createdAt', 'id');
    for (const link of links) {
      await index(table, link);
    }
  };

  const onJob = [
    ['jobId', text, required],
    ['createdBy', text],
  ];
  await create(
    'sites',
    ['customerId'],
    [
      ['customerId', text, required],
      ['address', text, required],
      ['contactName', text, required],
      ['contactPhone', text],
      ['crewNotes', text, required],
      ['latitude', degrees],
      ['longitude', degrees],
      ['searchText', text, required],
    ],
  );
  await create(
    'checklistItems',
    ['jobId'],
    [
      ...onJob,
      ['text', text, required],
      ['done', 'integer', required],
      ['position', 'integer', required],
      ['doneBy', text],
      ['doneAt', text],
    ],
  );
  await create(
    'checklistTemplates',
    [],
    [
      ['name', text, required],
      ['items', text, required],
    ],
  );
  await create(
    'wrapUps',
    ['jobId'],
    [
      ...onJob,
      ['outcome', text, required],
      ['note', text, required],
      ['dismissed', 'integer', required],
    ],
  );
  await create(
    'parts',
    ['jobId', 'priceItemId'],
    [
      ...onJob,
      ['priceItemId', text],
      ['name', text, required],
      // SQLite would turn a numeric column into a binary float.
      ['quantity', isPostgres ? 'numeric' : 'text', required],
    ],
  );

  await db.schema.alterTable('jobs').addColumn('siteId', text).execute();
  await index('jobs', 'siteId');
  await db.schema.alterTable('documents').addColumn('signedBy', text).execute();
  await openPriceList(db, text);
};
