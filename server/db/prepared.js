// The statements that nearly every request runs are built once, and each
// connection keeps them prepared.
import {sql} from 'kysely';

// By their SQL: `{name, unawaited}`. Only a bounded set of texts may come here.
export const KEPT_STATEMENTS = new Map();

const keepPrepared = (query, {unawaited = false} = {}) => {
  const compiled = query.compile();
  if (!KEPT_STATEMENTS.has(compiled.sql)) {
    const name = `kept_${KEPT_STATEMENTS.size}`;
    KEPT_STATEMENTS.set(compiled.sql, {name, unawaited});
  }
  return compiled;
};

// Each kind of database spells this its own way.
const ONE_VALUE = sql.val(0);
const databases = new WeakMap();

export const databaseOf = db => {
  if (!databases.has(db)) {
    const {sql: spelling} = ONE_VALUE.compile(db);
    databases.set(db, spelling === '$1' ? 'postgres' : 'sqlite');
  }
  return databases.get(db);
};

const valueOf = (name, values) => {
  if (!(name in values)) {
    throw new Error(`A prepared statement was given no "${name}".`);
  }
  return values[name];
};

// `build(db)` writes each value as its name. Gives `(db, values) => rows`.
export const prepared = (build, options) => {
  const byDatabase = new Map();
  return async (db, values) => {
    const database = databaseOf(db);
    if (!byDatabase.has(database)) {
      byDatabase.set(database, keepPrepared(build(db), options));
    }
    const {
      sql: text,
      query,
      queryId,
      parameters: names,
    } = byDatabase.get(database);
    const parameters = names.map(name => valueOf(name, values));
    return (await db.executeQuery({sql: text, query, queryId, parameters}))
      .rows;
  };
};

// For a statement with a few forms. Gives `(db, shape, values) => rows`.
export const preparedByShape = build => {
  const statements = new Map();
  return (db, shape, values) => {
    const key = JSON.stringify(shape);
    if (!statements.has(key)) {
      statements.set(
        key,
        prepared(builder => build(builder, shape)),
      );
    }
    return statements.get(key)(db, values);
  };
};

// Sent without waiting for its reply, so it gives no rows. Use it only in a
// transaction, which then fails at a later statement or at its commit.
export const preparedUnawaited = build =>
  prepared(
    // The comment sets this text apart from the same one sent outside a transaction.
    db => build(db).modifyEnd(sql`/* unawaited */`),
    {unawaited: true},
  );

export const preparedInsert = (table, columns) =>
  preparedUnawaited(db =>
    db
      .insertInto(table)
      .values(Object.fromEntries(columns.map(column => [column, column]))),
  );
