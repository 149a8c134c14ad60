import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {actionStep, createStep, deleteStep} from '~utils/steps';
import {newJob, newMember, newOwner} from '../../testing/api';
import {runCommand, serveInProcess} from '../../testing/commands';
import {queueOn, signedInDevice, signIn, synced} from '../../testing/device';
import {waitFor} from '../../testing/waitFor';

let folder, site;
let phones = [];

beforeEach(async () => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'field-service-'));
  site = await serveInProcess({DATA_DIR: path.join(folder, 'data')});
});

afterEach(async () => {
  await Promise.all(phones.map(phone => phone.close()));
  await site.stop();
  fs.rmSync(folder, {recursive: true});
});

const saveOn = async (phone, ...writes) => {
  await synced(phone);
  for (const steps of writes) {
    await phone.outbox.save(steps);
  }
  await synced(phone);
};

test('after a restore, a correction that is sent again before its mistake still corrects it', async () => {
  const owner = await newOwner(site);
  const users = [await newMember(site, owner, 'manager'), owner];
  const {id: jobId} = await newJob(owner);
  phones = await Promise.all(users.map(user => signedInDevice(site, user)));
  const [corrector, biller] = phones;
  const env = {DATA_DIR: site.dataDir, PORT: new URL(site.url).port};
  const backup = path.join(folder, 'backup');
  await runCommand(env, 'backup', backup);

  const draft = createStep('invoices', {
    jobId,
    taxRatePct: '0',
    lines: [{description: 'Work', qty: '1', unitPrice: '100'}],
  });
  const [wrong, right] = ['14', '41'].map(amount =>
    createStep('payments', {
      invoiceId: draft.id,
      amount,
      date: '2025-03-10',
      method: 'cash',
    }),
  );
  await saveOn(biller, draft, actionStep('invoices.send', draft.id), wrong);
  await saveOn(corrector, deleteStep('payments', wrong.id), right);

  await site.stop();
  fs.rmSync(site.dataDir, {recursive: true});
  await runCommand(env, 'restore', backup);
  site = await serveInProcess(env);
  for (const [index, phone] of phones.entries()) {
    await waitFor(() => phone.store.getState().account.expired);
    await signIn(phone, users[index]);
    await waitFor(() => phone.store.getState().connection.offered);
    await phone.session.sentLog.sendAgain();
    await synced(phone);
  }

  await waitFor(async () => {
    await corrector.refresh();
    const {sent, waiting, refused} = queueOn(corrector);
    return !sent.length && !waiting.length && !refused.length;
  }, 'the correction');
  expect((await owner.get('/payments')).items).toMatchObject([
    {amount: '41.00'},
  ]);
  expect(await owner.get(`/invoices/${draft.id}`)).toMatchObject({
    number: 'INV-0001',
    balance: '59.00',
  });
});
