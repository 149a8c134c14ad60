// Devices against a server that is restored from a backup, or cannot write.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {actionStep, createStep} from '~utils/steps';
import {newJob, newMember, newOwner} from '../../testing/api';
import {runCommand, serveInProcess} from '../../testing/commands';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  signIn,
  synced,
  tablesOf,
} from '../../testing/device';
import {canFillDisk, fillDisk} from '../../testing/fullDisk';
import {mailsTo} from '../../testing/mailbox';
import {captureOn} from '../../testing/memoryFiles';
import {fetchFile} from '../../testing/uploads';
import {waitFor} from '../../testing/waitFor';
import {openDevice} from './device';

let folder, site, owner, hardware, phone;

beforeEach(async () => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'field-service-'));
  site = await serveInProcess({DATA_DIR: path.join(folder, 'data')});
  owner = await newOwner(site);
  hardware = makeHardware(site);
});

afterEach(async () => {
  await phone?.close();
  await site.stop();
  fs.rmSync(folder, {recursive: true});
});

const uploaded = id =>
  waitFor(
    async () => (await fetchFile(owner, id)).status === 200,
    'the upload',
  );

test('after a restore a device brings back its work, its photo and its invoice number, and a queued send waits for the owner', async () => {
  const manager = await newMember(site, owner, 'manager');
  const {id: jobId, customerId} = await newJob(owner);
  phone = await signedInDevice(site, manager, hardware);
  const bill = async email => {
    const draft = createStep('invoices', {
      jobId,
      lines: [{description: 'Work', qty: '1', unitPrice: '100'}],
    });
    await phone.outbox.save([
      draft,
      actionStep('invoices.send', draft.id, {email}),
    ]);
    await phone.outbox.save(
      createStep('payments', {
        invoiceId: draft.id,
        amount: '40',
        date: '2025-03-10',
        method: 'cash',
      }),
    );
    return draft.id;
  };
  const env = {DATA_DIR: site.dataDir, PORT: new URL(site.url).port};
  const backup = path.join(folder, 'backup');

  const backedUp = await bill();
  await synced(phone);
  await runCommand(env, 'backup', backup);
  const lost = await bill('lost@example.test');
  const [{id: paymentId}] = tablesOf(phone).payments.by('invoiceId', backedUp);
  const letter = {email: 'lost@example.test'};
  const year = {from: '2025-01-01', to: '2025-12-31'};
  await phone.outbox.save([
    actionStep('jobs.confirm', jobId, letter),
    actionStep('jobs.emailReport', jobId, letter),
    actionStep('payments.emailReceipt', paymentId, letter),
    actionStep('customers.emailStatement', customerId, {...letter, ...year}),
  ]);
  const bytes = Buffer.from('taken after the backup');
  const photo = await captureOn(phone, bytes, {jobId});
  await uploaded(photo);
  await synced(phone);
  await site.stop();
  const queued = await bill('queued@example.test');
  fs.rmSync(site.dataDir, {recursive: true});
  await runCommand(env, 'restore', backup);
  site = await serveInProcess(env);
  await owner.get('/me');

  await waitFor(() => phone.store.getState().account.expired);
  await phone.close();
  phone = await signIn(await openDevice(hardware), manager);
  await waitFor(() => phone.store.getState().connection.offered === 6);
  await phone.session.sentLog.sendAgain();
  await synced(phone);
  await uploaded(photo);
  expect((await fetchFile(owner, photo)).body).toEqual(bytes);
  expect(queueOn(phone).refused).toMatchObject([
    {write: {refusal: {code: 'numbering_unconfirmed'}}, dependents: [{}]},
  ]);

  const {restoredAt, nextInvoiceNumber} = await owner.get('/business');
  const answer = {restoredAt, nextInvoiceNumber};
  await expect(manager.post('/business/resume', answer)).rejects.toThrow(/403/);
  await owner.post('/business/resume', answer);
  await waitFor(() => !queueOn(phone).refused.length);
  await synced(phone);
  const {invoices, payments} = tablesOf(phone);
  expect([backedUp, lost, queued].map(id => invoices.get(id).number)).toEqual([
    'INV-0001',
    'INV-0002',
    'INV-0003',
  ]);
  expect([invoices.all.length, payments.all.length]).toEqual([3, 3]);
  await waitFor(
    async () => (await mailsTo(site, 'queued@example.test')).length,
    'the email',
  );
  expect(await mailsTo(site, 'lost@example.test')).toEqual([]);
  const job = await owner.get(`/jobs/${jobId}`);
  expect([
    job.delivery,
    job.reportDelivery,
    (await owner.get(`/payments/${paymentId}`)).delivery,
    (await owner.get(`/customers/${customerId}`)).statementDelivery,
  ]).toMatchObject(Array(4).fill({state: 'unknown'}));
});

const withFullDisk = canFillDisk ? test : test.skip;

withFullDisk(
  "work stays queued while the server's disk is full, and then goes by itself",
  async () => {
    phone = await signedInDevice(site, owner, hardware);
    const makeRoom = fillDisk(site);
    const photo = await captureOn(phone, Buffer.from('a photo'), {});
    await waitFor(
      () => phone.store.getState().connection.hold?.code === 'unavailable',
    );
    expect(queueOn(phone)).toMatchObject({waiting: [{}], refused: []});
    makeRoom();
    await uploaded(photo);
  },
);
