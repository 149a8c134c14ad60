// PostgreSQL connections that keep statements prepared, and spare round trips by sending
// a transaction's begin and its unawaited writes along with the statement after them.
import pg from 'pg';
import {KEPT_STATEMENTS} from './prepared.js';

// Counters and counts stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

class PostgresClient extends pg.Client {
  unawaitedFailure = null;

  constructor(config) {
    super({...config, pipeline: true});
  }

  async query(text, values) {
    const {name, unawaited = text === 'begin'} =
      KEPT_STATEMENTS.get(text) ?? {};
    if (unawaited) {
      // Whatever follows in this turn of the event loop leaves in the same packet.
      const {stream} = this.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const reply = super.query(name ? {text, name} : text, values);
    if (unawaited) {
      reply.catch(error => {
        this.unawaitedFailure ??= error;
      });
      return {};
    }
    // Replies come in order, so an earlier failure is known by now. It is the cause.
    return reply.finally(() => {
      const failure = this.unawaitedFailure;
      this.unawaitedFailure = null;
      if (failure) {
        throw failure;
      }
    });
  }
}

export const openPool = (connectionString, log, timeouts) => {
  const pool = new pg.Pool({
    ...timeouts,
    Client: PostgresClient,
    connectionString,
    connectionTimeoutMillis: 10000,
    // So that a database host that has vanished is noticed.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10000,
  });
  pool.on('error', error => log.error(`Database: ${error.message}`));
  // A connection that breaks while in use fails its query; it must not end the process.
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
};
