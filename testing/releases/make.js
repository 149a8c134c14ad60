// Makes this release's fixtures with the real server and the real sync engine.
import fs from 'node:fs';
import path from 'node:path';
import {actionStep, createStep, updateStep} from '~utils/steps';
import {version} from '../../package.json';
import {serveInProcess} from '../commands';
import {makeHardware, queueOn, signedInDevice, synced} from '../device';
import {captureOn} from '../memoryFiles';
import {everythingOf, sampleBusiness} from '../sampleBusiness';
import {RELEASES_FOLDER} from './fixtures';

const folder = path.join(RELEASES_FOLDER, version);
const DATA_DIR = path.join(folder, 'server');

const keep = (name, facts) =>
  fs.writeFileSync(
    path.join(folder, `${name}.json`),
    `${JSON.stringify(facts, null, 2)}\n`,
  );

// Leaves one write sent, one refused, three waiting and a file to upload.
const workOn = async (phone, hardware, {owner, job, invoice, draft}) => {
  const payment = amount => ({
    invoiceId: invoice.id,
    amount,
    date: '2025-03-11',
    method: 'cash',
  });
  await phone.outbox.save(createStep('customers', {name: 'Sent'}));
  await synced(phone);
  hardware.setOnline(false);
  await phone.outbox.save(createStep('payments', payment('278.86')));
  await owner.post('/payments', payment('8.86'));
  hardware.setOnline(true);
  await synced(phone);
  hardware.setOnline(false);
  await phone.outbox.save([
    updateStep('jobs', job.id, {title: 'Edited offline'}),
    actionStep('invoices.send', draft.id, {expectedTotal: draft.total}),
  ]);
  await phone.outbox.save(createStep('payments', payment('70')));
  await captureOn(phone, Buffer.from('A receipt taken offline'), {
    kind: 'receipt',
    jobId: job.id,
    expense: {amount: '19.99', category: 'fuel'},
  });
  expect(queueOn(phone)).toMatchObject({refused: [{}], waiting: [{}, {}, {}]});
};

test(`makes the fixtures of ${version}`, async () => {
  fs.rmSync(folder, {recursive: true, force: true});
  const site = await serveInProcess({DATA_DIR});
  try {
    const sample = await sampleBusiness(site);
    const hardware = makeHardware(site);
    const phone = await signedInDevice(site, sample.owner, hardware);
    await workOn(phone, hardware, sample).finally(phone.close);
    keep('server', {
      email: sample.owner.email,
      records: await everythingOf(sample.owner),
      madeAt: new Date().toISOString(),
    });
    keep('device', {
      tokens: await hardware.secrets.read(),
      storage: Object.fromEntries(hardware.storage.rows),
      files: Object.fromEntries(
        [...hardware.files.stored].map(([name, {bytes}]) => [
          name,
          bytes.toString('base64'),
        ]),
      ),
    });
  } finally {
    await site.stop();
  }
  fs.rmSync(path.join(DATA_DIR, 'mail'), {recursive: true});
});
