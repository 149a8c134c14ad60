// Reopens settled jobs that have a shift to review, so that the office's devices hold it.
export const holdShiftsToReview = db =>
  db
    .updateTable('jobs')
    .set({settled: 0})
    .where(({eb, refTuple, selectFrom}) =>
      eb(
        refTuple('businessId', 'id'),
        'in',
        selectFrom('timeEntries')
          .select(['businessId', 'jobId'])
          .where('flagged', '=', 1)
          .where('reviewed', '=', 0),
      ),
    )
    .execute();
