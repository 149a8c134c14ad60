// A connection that keeps statements prepared, and spares round trips by sending
// a transaction's begin and its plain inserts along with the statement after them.
import pg from 'pg';
import {KEPT_STATEMENTS} from './prepared.js';

export class PostgresClient extends pg.Client {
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
    const reply = super.query({text, values, name});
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
