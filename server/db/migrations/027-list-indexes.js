// Three lists read more rows with each year: a past month's visits, a month's time off, and
// the expenses of a technician who has few.
const INDEXES = [
  ['visits', 'endAt', 'startAt'],
  ['timeOff', 'lastDay'],
  ['expenses', 'createdBy', 'createdAt', 'id'],
];

export const listIndexes = async db => {
  await db.schema.dropIndex('visits_businessId_endAt').execute();
  for (const [table, ...columns] of INDEXES) {
    await db.schema
      .createIndex([table, 'businessId', ...columns].join('_'))
      .on(table)
      .columns(['businessId', ...columns])
      .execute();
  }
};
