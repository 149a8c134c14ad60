// Finds the session and membership behind an access token. Nothing is remembered, but
// requests that arrive together share one query.
import DataLoader from 'dataloader';
import {databaseOf, preparedByShape} from '../db/prepared.js';

const MOST_AT_ONCE = 16;

const sessionsAmong = preparedByShape((db, count) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('members', join =>
      join
        .onRef('members.businessId', '=', 'users.businessId')
        .onRef('members.id', '=', 'users.memberId'),
    )
    .select([
      'sessions.accessHash',
      'sessions.accessExpiresAt',
      'sessions.userId',
      'sessions.family',
      'members.id',
      'members.businessId',
      'members.name',
      'members.role',
      'members.status',
    ])
    .where('accessHash', 'in', [...Array(count).keys()]),
);

// Gives `(accessHash, now) => promise` of `{userId, family, member}`, or of null.
export const sessionFinder = db => {
  const loader = new DataLoader(
    async hashes => {
      const rows = await sessionsAmong(db, hashes.length, hashes);
      return hashes.map(hash => rows.find(row => row.accessHash === hash));
    },
    {
      cache: false,
      maxBatchSize: MOST_AT_ONCE,
      // SQLite has no round trip to spare, so its requests do not wait for others.
      ...(databaseOf(db) === 'postgres' && {batchScheduleFn: setImmediate}),
    },
  );
  return async (accessHash, now) => {
    const row = await loader.load(accessHash);
    if (!(row?.accessExpiresAt > now)) {
      return null;
    }
    const {userId, family, id, businessId, name, role, status} = row;
    return {
      userId,
      family,
      member: id ? {id, businessId, name, role, status} : null,
    };
  };
};
