// Copies every table from one database to another, of either kind.
import {sql} from 'kysely';

// Times the widest table, this stays under both databases' limit on values.
const ROWS_A_PAGE = 500;

// Each gives a function that reads the table's next page.
const postgresPages = async (tx, table) => {
  const cursor = sql.id(`${table}_rows`);
  await sql`declare ${cursor} cursor for select * from ${sql.id(table)}`.execute(
    tx,
  );
  return async () =>
    (await sql`fetch ${sql.lit(ROWS_A_PAGE)} from ${cursor}`.execute(tx)).rows;
};

const sqlitePages = (tx, table) => {
  let last = 0;
  return async () => {
    const rows = await tx
      .selectFrom(table)
      .selectAll()
      .select('rowid as copyPlace')
      .where('rowid', '>', last)
      .orderBy('rowid')
      .limit(ROWS_A_PAGE)
      .execute();
    last = rows.at(-1)?.copyPlace;
    return rows.map(({copyPlace, ...row}) => row);
  };
};

export const countRows = async (db, table) =>
  (
    await db
      .selectFrom(table)
      .select(({fn}) => fn.countAll().as('count'))
      .executeTakeFirstOrThrow()
  ).count;

// `source` is `{db, isPostgres}`, and is read as it stood at one moment, whatever
// is written meanwhile. `target` is a transaction whose tables are replaced.
export const copyRows = (source, target, onProgress) => {
  const reading = source.isPostgres
    ? source.db.transaction().setIsolationLevel('repeatable read')
    : source.db.transaction();
  const pagesOf = source.isPostgres ? postgresPages : sqlitePages;
  return reading.execute(async tx => {
    // One side is always SQLite, which holds our tables and nobody else's.
    const {introspection} = source.isPostgres ? target : tx;
    const tables = (await introspection.getTables()).map(({name}) => name);
    const progress = {what: 'rows', done: 0, total: 0};
    for (const table of tables) {
      progress.total += await countRows(tx, table);
    }
    for (const table of tables) {
      await target.deleteFrom(table).execute();
      const nextPage = await pagesOf(tx, table);
      for (let rows = await nextPage(); rows.length; rows = await nextPage()) {
        await target.insertInto(table).values(rows).execute();
        progress.done += rows.length;
        onProgress(progress);
      }
    }
  });
};
