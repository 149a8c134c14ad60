// Stops a SQLite query that scans for too long. Nothing outside the query can.
import {sql} from 'kysely';
import {databaseOf} from './prepared.js';

export class TookTooLong extends Error {}

export const teachDeadlines = database =>
  database.function('is_before', deadline => {
    if (performance.now() > deadline) {
      throw new TookTooLong();
    }
    return 1;
  });

export const stoppingAfter = (db, query, ms) =>
  databaseOf(db) === 'sqlite'
    ? query.where(sql`is_before(${performance.now() + ms})`)
    : query;
