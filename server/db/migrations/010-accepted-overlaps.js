// The overlaps that someone saw and accepted, which need no review.
export const acceptedOverlaps = db =>
  db.schema
    .alterTable('timeEntries')
    .addColumn('acceptedOverlaps', 'text')
    .execute();
