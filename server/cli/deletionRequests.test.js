import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {
  freshEmail,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from '../../testing/api.js';
import {installationOf} from '../../testing/cleanUp.js';
import {runCommand, tryCommand} from '../../testing/commands.js';
import {mailsTo} from '../../testing/mailbox.js';
import {sampleBusiness} from '../../testing/sampleBusiness.js';
import {makeInstallation, startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';
import {throttle} from '../accounts/throttle.js';
import {queueMail} from '../mail/queue.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const operate = (...words) =>
  runCommand(installationOf(site), 'deletion-requests', ...words);

const tablesHolding = async text => {
  const holding = [];
  for (const {name} of await site.server.db.introspection.getTables()) {
    const rows = await site.sql(`select * from "${name}"`);
    if (JSON.stringify(rows).includes(text)) {
      holding.push(name);
    }
  }
  return holding;
};

const storeFile = ({business}) => {
  const file = path.join(site.dataDir, 'files', business.id, 'photo');
  fs.mkdirSync(path.dirname(file), {recursive: true});
  fs.writeFileSync(file, 'bytes');
  return file;
};

test("a manager's name and address are erased, and the books keep their work", async () => {
  const owner = await newOwner(site);
  const manager = await newMember(site, owner, 'manager', 'Marta Quill');
  for (const name of ['Marta Quill Jr', 'Marta Quill']) {
    await manager.patch(`/members/${manager.member.id}`, {
      name,
      basedOn: {name: 'Marta'},
    });
  }
  const job = await newJob(owner);
  const invoice = await sentInvoice(manager, job.id, '100');
  await manager.post(`/invoices/${invoice.id}/void`);
  const entry = await manager.post('/time-entries', {
    startAt: site.clock.now(),
  });
  await owner.post('/time-off', {
    memberId: manager.member.id,
    firstDay: '2030-03-04',
    lastDay: '2030-03-04',
    note: 'Knee surgery',
  });
  await manager.post('/account/deletion-request');
  await operate('withdraw', manager.email);
  await assert.rejects(operate('carry-out', manager.email), /has not asked/);

  await manager.post('/account/deletion-request');
  assert.match(
    await operate('list'),
    new RegExp(`${manager.email}  manager of "Sample Plumbing"`),
  );
  await operate('carry-out', manager.email.toUpperCase());

  for (const text of [manager.email, 'Marta Quill', 'Knee', manager.user.id]) {
    assert.deepEqual(await tablesHolding(text), []);
  }
  const member = await owner.get(`/members/${manager.member.id}`);
  assert.deepEqual(
    [member.name, member.status],
    ['Former team member', 'removed'],
  );
  assert.ok((await owner.get(`/time-entries/${entry.id}`)).endAt);
  const {log} = await owner.get(`/invoices/${invoice.id}`);
  assert.deepEqual(
    log.map(({event, amount}) => [event, amount]),
    [['voided', '100.00']],
  );
  assert.equal((await manager.send('get', '/me')).status, 401);
});

test("an owner's business goes only with the flag, and no other business is touched", async () => {
  const {owner, technician} = await sampleBusiness(site);
  const other = await newOwner(site);
  const {db} = site.server;
  const rate = {times: 1, ms: 60000};
  await throttle(db, site.clock.now(), `receipts ${owner.business.id}`, rate);
  const otherJob = await newJob(other);
  const [file, otherFile] = [owner, other].map(storeFile);
  await owner.post('/account/deletion-request');

  await assert.rejects(operate('carry-out', owner.email), /--delete-business/);
  assert.ok((await owner.get('/invoices')).items.length);
  assert.ok(fs.existsSync(file));

  // The owner is the other business's customer too.
  await queueMail(db, '2999-01-01T00:00:00.000Z', {
    type: 'emailReport',
    to: owner.email,
    details: {},
    businessId: other.business.id,
  });
  await operate('carry-out', owner.email, '--delete-business');
  assert.deepEqual(await tablesHolding(owner.business.id), []);
  assert.deepEqual(await tablesHolding(owner.email), ['mails']);
  assert.deepEqual([path.dirname(file), otherFile].map(fs.existsSync), [
    false,
    true,
  ]);
  assert.equal((await other.get(`/jobs/${otherJob.id}`)).id, otherJob.id);
  const oldToken = technician.accessToken;
  assert.equal((await technician.get('/me')).business, null);
  assert.notEqual(technician.accessToken, oldToken);
  assert.match(await operate('list'), /Nobody/);
});

test('mail that is kept as files goes with its person or business', async () => {
  const [owner, other] = [await newOwner(site), await newOwner(site)];
  const manager = await newMember(site, owner, 'manager');
  const customer = freshEmail('customer');
  for (const [sender, email] of [
    [owner, customer],
    [other, manager.email],
  ]) {
    const {id} = await sentInvoice(sender, (await newJob(sender)).id, 10);
    await sender.post(`/invoices/${id}/send`, {email});
  }
  const kept = () =>
    Promise.all(
      [manager.email, owner.email, customer, other.email].map(
        async address => (await mailsTo(site, address)).length,
      ),
    );
  await waitFor(async () => (await kept()).join() === '2,1,1,1');

  // The other business's invoice to them is part of its own books.
  await manager.post('/account/deletion-request');
  await operate('carry-out', manager.email);
  assert.deepEqual(await kept(), [1, 1, 1, 1]);
  assert.match((await mailsTo(site, manager.email))[0].subject, /Invoice/);

  await owner.post('/account/deletion-request');
  await operate('carry-out', owner.email, '--delete-business');
  assert.deepEqual(await kept(), [1, 0, 0, 1]);
});

test('a command that is pointed at no database says so, and makes none', async t => {
  const {env, remove} = await makeInstallation();
  t.after(remove);
  const {code, output} = await tryCommand(env, 'deletion-requests', 'list');
  assert.equal(code, 1);
  assert.match(output, /Check DATA_DIR/);
  assert.deepEqual(fs.readdirSync(env.DATA_DIR), []);
});
