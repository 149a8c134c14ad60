// A sign-up that was never confirmed goes once its last link has expired.

export const removeUnconfirmed = ({db, clock}) =>
  db
    .deleteFrom('users')
    .where('confirmedAt', 'is', null)
    .where(
      'id',
      'not in',
      db
        .selectFrom('tickets')
        .select('userId')
        .where('expiresAt', '>', clock.now()),
    )
    .execute();
