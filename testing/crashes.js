// Kills a server again and again while it takes writes and uploads, then checks
// that all it acknowledged is there, once.
import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {formatInvoiceNumber} from '../domain/billing/invoicing.js';
import {newJob, newOwner} from './api.js';
import {serveInProcess} from './commands.js';
import {seededRandom} from './random.js';
import {everythingOf} from './sampleBusiness.js';
import {makeInstallation} from './server.js';
import {checksumOf, formWith} from './uploads.js';
import {waitFor} from './waitFor.js';

export const SEED = Number(process.env.CRASH_SEED ?? 1);

const DAY = '2025-03-10';
const PAUSE_MS = 300;

// No id is brought, so only the key keeps a repeat from making a second record.
const bill = async (post, jobId, made) => {
  const lines = [{description: 'Work', qty: 1, unitPrice: 100}];
  const {id} = await post('/invoices', {jobId, lines, taxRatePct: 0});
  const {number} = await post(`/invoices/${id}/send`);
  const payment = await post('/payments', {
    invoiceId: id,
    amount: 40,
    date: DAY,
    method: 'cash',
  });
  made.invoices[id] = `${number} 60.00`;
  made.payments[payment.id] = id;
};

const photograph = async (post, jobId, made) => {
  const bytes = randomBytes(200000);
  const expense = {amount: '42.10', category: 'fuel', date: DAY};
  const {id} = await post('/documents', {jobId, kind: 'receipt', expense});
  await post(`/documents/${id}/file`, formWith(bytes));
  made.files[id] = checksumOf(bytes);
};

const assertAllThere = async (owner, made) => {
  const {invoices, payments, documents, expenses, files} =
    await everythingOf(owner);
  const byId = (records, valueOf) =>
    Object.fromEntries(records.map(record => [record.id, valueOf(record)]));
  const sorted = (records, field) =>
    records.map(record => record[field]).sort();
  assert.deepEqual(
    {
      invoices: byId(invoices, ({number, balance}) => `${number} ${balance}`),
      payments: byId(payments, ({invoiceId}) => invoiceId),
      files,
    },
    made,
  );
  assert.deepEqual(sorted(documents, 'id'), Object.keys(files).sort());
  assert.deepEqual(sorted(expenses, 'documentId'), sorted(documents, 'id'));
  assert.deepEqual(
    sorted(invoices, 'number'),
    invoices.map((_, index) => formatInvoiceNumber(index + 1)).sort(),
  );
};

// Gives how many requests were `acknowledged`, and how many a kill `cut` short.
// CRASH_SEED decides how long each kill waits.
export const surviveKills = async (kills, options) => {
  const random = seededRandom(SEED);
  const {env, remove} = await makeInstallation(options);
  const site = await serveInProcess(env);
  const counts = {acknowledged: 0, cut: 0};
  const made = {invoices: {}, payments: {}, files: {}};
  let restarting;
  let over = false;
  try {
    const owner = await newOwner(site);
    const job = await newJob(owner);
    // As a device does: again under the same key, until there is an answer.
    const post = async (path, body, key = randomUUID()) => {
      await restarting;
      try {
        const answer = await owner.post(path, body, {'Idempotency-Key': key});
        counts.acknowledged += 1;
        return answer;
      } catch (error) {
        if (error.status) {
          throw error;
        }
        counts.cut += 1;
        return post(path, body, key);
      }
    };
    const keepAt = async work => {
      while (!over) {
        await work(post, job.id, made);
      }
    };
    const keepKilling = async () => {
      for (let kill = 0; kill < kills && !over; kill++) {
        const before = counts.acknowledged;
        await waitFor(
          () => over || counts.acknowledged > before + 10,
          'writes',
        );
        await sleep(random.between(0, PAUSE_MS));
        restarting =
          over ||
          site
            .kill()
            .then(async () => Object.assign(site, await serveInProcess(env)));
        await restarting;
      }
      over = true;
    };
    await Promise.all([
      keepKilling(),
      ...[bill, bill, photograph, photograph].map(keepAt),
    ]);
    await assertAllThere(owner, made);
    return {...counts, files: Object.keys(made.files).length};
  } finally {
    over = true;
    await restarting;
    await site.kill();
    await remove();
  }
};
