// When a picture was taken, which may be days before it was added.
export const takenAt = db =>
  db.schema.alterTable('documents').addColumn('takenAt', 'text').execute();
