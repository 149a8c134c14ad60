import assert from 'node:assert/strict';
import fs from 'node:fs';
import {after, before, test} from 'node:test';
import {unzipSync} from 'fflate';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {KIND_NAMES, KINDS} from '../../domain/records/kinds.js';
import {clientFor, newJob, newOwner, subscribe} from '../../testing/api.js';
import {bytesAt, rowsOfCsv} from '../../testing/csv.js';
import {everythingOf, sampleBusiness} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';
import {checksumOf, newDocument} from '../../testing/uploads.js';
import {waitFor} from '../../testing/waitFor.js';
import {pathOf} from '../files/store.js';

const ZIP = '/exports/everything.zip';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const unzipped = async (client, url = ZIP) =>
  unzipSync(await bytesAt(client, url));

const addFile = (owner, fields, bytes = 'Plan') =>
  newDocument(
    owner,
    {kind: 'file', title: 'Plan.txt', ...fields},
    Buffer.from(bytes),
    'text/plain',
  );

test('the ZIP has every record, invoice and file of the business and nothing private, also when read-only', async () => {
  const {owner, job, customer, draft} = await sampleBusiness(site);
  await addFile(owner, {jobId: job.id}, 'First');
  await addFile(owner, {jobId: job.id}, 'Second');
  await addFile(owner, {customerId: customer.id, title: '../../x.txt'});
  await owner.post('/batch', {
    writes: Array.from({length: 210}, (_, at) => ({
      method: 'POST',
      path: '/customers',
      body: {name: `Made at one moment ${at}`},
    })),
  });
  await newJob(await newOwner(site));
  await subscribe(owner, {state: 'expired'});

  const zip = await unzipped(owner);
  const {files, ...records} = await everythingOf(owner);
  for (const kind of KIND_NAMES) {
    const {path, publicFields} = KINDS[kind];
    const rows = rowsOfCsv(zip[`Records${path}.csv`]);
    const idsOf = list => list.map(({id}) => id).sort();
    assert.deepEqual(idsOf(rows), idsOf([records[kind]].flat()), kind);
    assert.deepEqual(
      Object.keys(rows[0] ?? {}),
      rows.length ? publicFields : [],
    );
  }
  const invoices = rowsOfCsv(zip['Records/invoices.csv']);
  assert.deepEqual(
    JSON.parse(invoices.find(({id}) => id === draft.id).lines),
    draft.lines,
  );
  const [{tokenHash}] = await site.sql(
    'select "tokenHash" from invites where "tokenHash" is not null',
  );
  assert.ok(
    !Object.values(zip).some(bytes => Buffer.from(bytes).includes(tokenHash)),
  );

  const under = folder =>
    Object.keys(zip).filter(name => name.startsWith(folder));
  assert.equal(under('Invoices/').length, records.invoices.length);
  assert.match(String(Buffer.from(zip['Invoices/INV-0001.pdf'])), /^%PDF/);
  const stored = [...under('Jobs/'), ...under('Customers/')];
  assert.deepEqual(
    stored.map(name => checksumOf(zip[name])).sort(),
    Object.values(files).sort(),
  );
  assert.ok(stored.every(name => name.split('/').length === 3));
  assert.equal(
    under('Jobs/').filter(name =>
      /Žofia.*Water heater.*\/.* Plan( \(2\))?\.txt$/.test(name),
    ).length,
    2,
  );
});

test('a file that the server lacks is named, and costs nothing else', async () => {
  const owner = await newOwner(site);
  const {id: jobId} = await newJob(owner);
  const lost = await addFile(owner, {jobId, title: 'Lost.txt'});
  fs.rmSync(pathOf(site, lost.storageKey));
  await owner.post('/documents', {jobId, kind: 'file', title: 'Waiting.txt'});
  await addFile(owner, {jobId});
  const zip = await unzipped(owner);
  assert.deepEqual(
    rowsOfCsv(zip['Left out.csv'])
      .map(({File, Why}) => [File.split(' ').pop(), Why])
      .sort(),
    [
      ['Lost.txt', 'It is missing from the server.'],
      ['Waiting.txt', 'It has not been uploaded yet.'],
    ],
  );
  assert.ok(Object.keys(zip).some(name => name.endsWith('Plan.txt')));
});

test('a link gives the ZIP with no sign-in, for two minutes, and nothing else does', async () => {
  const owner = await newOwner(site);
  const guest = clientFor(site);
  const {path} = await owner.post('/exports/link');
  const [{id}] = rowsOfCsv(
    (await unzipped(guest, path))['Records/business.csv'],
  );
  assert.equal(id, owner.business.id);
  await assert.rejects(
    guest.get(`/exports/download?token=${owner.accessToken}`),
    {status: 404},
  );
  site.clock.advance(2 * MINUTE_MS);
  await assert.rejects(guest.get(path), {status: 404});
});

test('a business gets two downloads at once, and one that is dropped frees its turn', async () => {
  const owner = await newOwner(site);
  // More than the sockets hold, so that a download that nobody reads stays open.
  await addFile(owner, {jobId: (await newJob(owner)).id}, 'x'.repeat(24e6));
  const start = () =>
    owner.get(ZIP, undefined, undefined, {responseType: 'stream'});
  const open = [await start(), await start()];
  await assert.rejects(owner.post('/exports/link'), {code: 'rate_limited'});
  await unzipped(await newOwner(site));
  open.forEach(stream => stream.destroy());
  await waitFor(
    async () => (await owner.send('POST', '/exports/link')).status === 200,
  );
  assert.deepEqual(
    site.logged.filter(line => /ZIP/.test(line)),
    [],
  );
});
