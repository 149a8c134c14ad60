// A clock whose job is deleted keeps the title, to tell its person.
export const deletedJobTitle = db =>
  db.schema
    .alterTable('timeEntries')
    .addColumn('deletedJobTitle', 'text')
    .execute();
