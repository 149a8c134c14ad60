// Slow work runs in other processes, where it can be stopped and can run out of
// memory without harm. They start when first needed, and end when left idle.
import os from 'node:os';
import Tinypool from 'tinypool';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {Refusal} from '../../domain/refusals.js';
import {takingTurns} from './turns.js';

// At least two, since one business may keep one busy.
const WORKERS = Math.min(Math.max(os.availableParallelism() - 1, 2), 4);
const HEAP_MB = 384;
const USUAL_SECONDS = 30;

const inTurn = takingTurns({atOnce: WORKERS, mostWaiting: 50});

const pool = new Tinypool({
  filename: new URL('worker.js', import.meta.url).href,
  runtime: 'child_process',
  serialization: 'advanced',
  // The last two have garbage collected early. A long run of tasks would otherwise pile it up.
  execArgv: [
    `--max-old-space-size=${HEAP_MB}`,
    '--max-semi-space-size=4',
    '--heap-growing-percent=50',
  ],
  env: process.env,
  minThreads: 0,
  maxThreads: WORKERS,
  idleTimeout: 5 * MINUTE_MS,
});
// A worker that ends while idle is replaced by the next task.
pool.on('error', () => {});

const runInWorker = async ({settings, log}, job, seconds) => {
  const {dataDir, databaseUrl} = settings;
  const signal = AbortSignal.timeout(seconds * 1000);
  const {result, refusal, fault} = await pool
    .run({...job, settings: {dataDir, databaseUrl}}, {signal})
    .catch(error => {
      const why = signal.aborted ? `took over ${seconds} s` : error.message;
      log.error(
        `A task of ${job.businessId} was stopped (${job.file}): ${why}`,
      );
      throw new Refusal('too_much_work');
    });
  if (refusal) {
    throw new Refusal(refusal.code, refusal.message, refusal);
  }
  if (fault) {
    throw Object.assign(new Error(), fault);
  }
  return result;
};

// `file` is the URL of a module whose default export is `(input, {businessId, read}) => result`.
// `read(db => ...)` is a read-only snapshot of the database. Input and result are copied, so they
// are plain data or Buffers. Gives `(server, businessId, input) => promise`.
export const workerTask =
  (file, {seconds = USUAL_SECONDS} = {}) =>
  (server, businessId, input) =>
    inTurn(businessId, () =>
      runInWorker(server, {file: file.href, businessId, input}, seconds),
    );
