import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {clientFor, newOwner, PASSWORD} from '../../testing/api.js';
import {
  emptyInstallation,
  installationOf,
  serveInstallation,
  stoppedAfter,
  temporaryFolder,
} from '../../testing/cleanUp.js';
import {
  runCommand,
  serveInProcess,
  tryCommand,
} from '../../testing/commands.js';
import {linkFor, mailsTo} from '../../testing/mailbox.js';
import {sentQuote} from '../../testing/quotes.js';
import {
  allOf,
  everythingOf,
  sampleBusiness,
} from '../../testing/sampleBusiness.js';
import {ON_POSTGRES, startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';

let site;
let sample;
let backup;
// What was true when the backup was made.
const then = {};

// Each write is a pair, so a backup of no one moment would hold half of one.
const keepWriting = async (client, isOver) => {
  for (let done = false; !done; done = isOver()) {
    const id = crypto.randomUUID();
    await client.post('/batch', {
      writes: [
        {method: 'POST', path: '/customers', body: {id, name: 'Pair'}},
        {method: 'POST', path: '/jobs', body: {customerId: id, title: 'Pair'}},
      ],
    });
  }
};

before(async () => {
  site = await startTestServer();
  sample = await sampleBusiness(site);
  const {owner, invoice} = sample;
  await owner.post('/batch', {
    writes: Array.from({length: 600}, (_, index) => ({
      method: 'POST',
      path: '/customers',
      body: {name: `More than a page ${index}`},
    })),
  });
  then.busy = await newOwner(site);
  // One pair is there however soon the backup is made.
  await keepWriting(then.busy, () => true);
  await owner.post('/auth/forgot', {email: owner.email});
  then.reset = await linkFor(site, owner.email, 'reset');
  await site.server.mailer.stop();
  for (const email of ['released@example.test', 'dropped@example.test']) {
    await owner.post(`/invoices/${invoice.id}/send`, {email});
  }
  then.records = await everythingOf(owner);
  then.generation = (await owner.get('/changes')).generation;
  backup = path.join(site.dataDir, 'backups/monday');
  const writing = keepWriting(then.busy, () => then.result);
  then.result = await tryCommand(installationOf(site), 'backup', backup);
  await writing;
  then.at = new Date().toISOString();
});
after(() => site.stop());

const restored = async options => {
  const env = await emptyInstallation(options);
  const output = await runCommand(env, 'restore', backup);
  const copy = await serveInstallation(env);
  return {
    env,
    output,
    copy,
    owner: clientFor(copy, {email: sample.owner.email}),
  };
};

const assertHasEverything = async owner => {
  const {business, ...records} = await everythingOf(owner);
  assert.deepEqual(
    {
      ...records,
      business: {...business, restoredAt: null, numberingUnconfirmed: false},
    },
    then.records,
  );
};

const assertFails = async (command, message) => {
  const {code, output} = await command;
  assert.match(output, message);
  assert.equal(code, 1);
};

test('a backup made during writes restores every record and file, and signs everyone out', async () => {
  const {copy, owner, output} = await restored();
  for (const printed of [then.result.output, output]) {
    assert.match(printed, /Copied 1 of 1 files\n[^]*Copied (\d+) of \1 rows/);
  }
  await assertHasEverything(owner);
  const busy = clientFor(copy, {email: then.busy.email});
  const {length} = await allOf(busy, '/customers');
  assert.ok(length > 0);
  assert.equal((await allOf(busy, '/jobs')).length, length);
  assert.equal((await busy.get('/changes')).counter, length);

  assert.notEqual((await owner.get('/changes')).generation, then.generation);
  const stale = clientFor(copy, {accessToken: sample.owner.accessToken});
  await assert.rejects(stale.get('/me'), {status: 401});
  await assert.rejects(
    stale.post('/auth/reset', {token: then.reset.token, password: PASSWORD}),
    {status: 422},
  );
});

test('after a restore no invoice or quote number is given twice', async () => {
  const {copy, owner} = await restored();
  const {jobId, lines} = sample.draft;
  const send = async body => {
    const {id} = await owner.post('/invoices', {jobId, lines});
    return owner.post(`/invoices/${id}/send`, body);
  };
  const waits = {status: 409, code: 'numbering_unconfirmed'};
  await assert.rejects(send(), waits);
  await assert.rejects(sentQuote(owner, jobId), waits);

  const lost = {formerNumber: 'INV-0003', updatedAt: then.at, email: true};
  const again = await send(lost);
  assert.deepEqual(
    [again.number, again.delivery.state],
    ['INV-0003', 'unknown'],
  );
  await assert.rejects(send(lost), waits);
  await assert.rejects(send({formerNumber: 'INV-0900'}), waits);

  const {restoredAt} = await owner.get('/business');
  const resume = (client, fields) =>
    client.post('/business/resume', {
      restoredAt,
      nextInvoiceNumber: 5,
      ...fields,
    });
  await assert.rejects(
    resume(clientFor(copy, {email: sample.technician.email})),
    {code: 'forbidden'},
  );
  await assert.rejects(resume(owner, {nextInvoiceNumber: 3}), /4 or more/);
  await resume(owner, {restoredAt: then.at});
  await assert.rejects(send(), waits);
  await resume(owner, {nextQuoteNumber: 'Q-0007'});
  assert.equal((await sentQuote(owner, jobId)).number, 'Q-0007');
  assert.equal((await send()).number, 'INV-0005');
  assert.equal(
    (await send({...lost, formerNumber: 'INV-0002'})).number,
    'INV-0002',
  );
  assert.equal((await send()).number, 'INV-0006');
});

test('a restore holds unsent mail until it is released or dropped', async () => {
  const {env, copy, owner, output} = await restored();
  assert.match(output, /Unsent mails held: 2/);
  // Later mail has gone, so the mailer has passed the held ones over.
  await newOwner(copy);
  const listed = await runCommand(env, 'held-mail', 'list');
  await runCommand(
    env,
    'held-mail',
    'drop',
    listed.match(/^(\S+).*dropped@/m)[1],
  );
  assert.match(await runCommand(env, 'held-mail', 'release'), /released: 1/);
  await waitFor(
    async () => (await mailsTo(copy, 'released@example.test')).length,
  );
  assert.deepEqual(await mailsTo(copy, 'dropped@example.test'), []);
  const {delivery} = await owner.get(`/invoices/${sample.invoice.id}`);
  assert.equal(delivery.state, 'unknown');
});

test('nothing is written over, and a damaged or unfinished backup is named', async () => {
  const live = installationOf(site);
  const empty = await emptyInstallation();
  await assertFails(
    tryCommand(live, 'restore', backup),
    /already has accounts/,
  );
  assert.deepEqual(await everythingOf(sample.owner), then.records);
  await assertFails(tryCommand(live, 'backup', backup), /is not empty/);
  await assertFails(
    tryCommand(empty, 'backup', temporaryFolder()),
    /Check DATA_DIR/,
  );
  await assertFails(
    tryCommand(empty, 'restore', temporaryFolder()),
    /not a finished backup/,
  );

  const damaged = temporaryFolder();
  fs.cpSync(backup, damaged, {recursive: true});
  const {storageKey} = then.records.documents.find(each => each.storageKey);
  fs.appendFileSync(path.join(damaged, 'files', storageKey), '!');
  await assertFails(
    tryCommand(empty, 'restore', damaged),
    new RegExp(`Restored[^]*damaged: files/${storageKey}`),
  );
});

const withPostgres = {skip: !ON_POSTGRES && 'needs PostgreSQL'};

test("PostgreSQL's backup restores onto SQLite", withPostgres, async () => {
  await assertHasEverything((await restored({onPostgres: false})).owner);
});

test(
  'a move to PostgreSQL keeps records, files, sign-ins and cursors',
  withPostgres,
  async () => {
    const from = await emptyInstallation({onPostgres: false});
    const to = await emptyInstallation();
    const move = ['move-to-postgres', '--from', from.DATA_DIR];
    const old = await stoppedAfter(serveInProcess(from));
    const {owner, draft} = await sampleBusiness(old);
    const records = await everythingOf(owner);
    const {cursor} = await owner.get('/changes');
    await assertFails(tryCommand(to, ...move), /Stop the server first/);
    await old.kill();
    await runCommand(to, ...move);

    const moved = clientFor(await serveInstallation(to), {
      accessToken: owner.accessToken,
    });
    assert.deepEqual(await everythingOf(moved), records);
    assert.equal((await moved.get(`/changes?since=${cursor}`)).reset, false);
    assert.equal(
      (await moved.post(`/invoices/${draft.id}/send`)).number,
      'INV-0002',
    );
    assert.ok(!fs.existsSync(path.join(from.DATA_DIR, 'database.sqlite')));
  },
);
