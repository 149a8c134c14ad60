// A search may have to read all of a business's records. It must hold up nobody else.
import {TookTooLong} from '../db/deadline.js';
import {giveWay} from '../workers/giveWay.js';
import {workerTask} from '../workers/pool.js';
import {takingTurns} from '../workers/turns.js';
import {listRecords} from './list.js';

// SQLite runs on the main thread. Past this, a worker starts the search again.
const MAIN_THREAD_MS = 40;

const listInWorker = workerTask(new URL('listTask.js', import.meta.url));
// On PostgreSQL each search holds one of the few connections.
const inTurn = takingTurns({each: 2, mostWaiting: 200});

export const listInTime = (server, member, kind, input) => {
  const {businessId} = member;
  if (!input.q) {
    return listRecords(server.db, member, kind, input);
  }
  return inTurn(businessId, async () => {
    await giveWay();
    return listRecords(server.db, member, kind, input, MAIN_THREAD_MS);
  }).catch(error =>
    error instanceof TookTooLong
      ? listInWorker(server, businessId, {member, kind, input})
      : Promise.reject(error),
  );
};
