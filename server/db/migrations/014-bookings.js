// Ties together the visits of one booking, and marks a series that was ended on purpose.
export const bookings = async db => {
  await db.schema
    .alterTable('visits')
    .addColumn('bookingKey', 'text')
    .execute();
  await db.schema
    .alterTable('visits')
    .addColumn('endsSeries', 'integer', column => column.notNull().defaultTo(0))
    .execute();
};
