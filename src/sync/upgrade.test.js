import fs from 'node:fs';
import {createStep} from '~utils/steps';
import {clientFor} from '../../testing/api';
import {
  makeHardware,
  memoryStorage,
  queueOn,
  synced,
  tablesOf,
} from '../../testing/device';
import {copyOfServer, factsOf, releases} from '../../testing/releases/fixtures';
import {allOf} from '../../testing/sampleBusiness';
import {startServerProcess} from '../../testing/serverProcess';
import {fetchFile} from '../../testing/uploads';
import {waitFor} from '../../testing/waitFor';
import {openDevice} from './device';

let site, phone;

afterEach(async () => {
  await phone?.close();
  await site.stop();
  fs.rmSync(site.dataDir, {recursive: true});
});

const hardwareWith = async ({tokens, storage, files}, madeAt) => {
  const age = Date.now() - Date.parse(madeAt);
  const hardware = {
    ...makeHardware(site),
    storage: memoryStorage(new Map(Object.entries(storage))),
    deviceTime: () => Date.now() - age,
  };
  await hardware.secrets.write(tokens);
  for (const [name, bytes] of Object.entries(files)) {
    await hardware.files.keep(Buffer.from(bytes, 'base64'), name);
  }
  return hardware;
};

const byId = records => new Map(records.map(record => [record.id, record]));

const expectTheWorkIn = ({jobs, invoices, expenses}) => {
  expect(jobs.all).toMatchObject([{title: 'Edited offline'}]);
  expect(invoices.by('number', 'INV-0001')[0].balance).toBe('200.00');
  expect(expenses.all.map(({amount}) => amount).sort()).toEqual([
    '19.99',
    '42.10',
  ]);
};

test.each(releases())(
  'what release %s stored on a device opens with no signal, sends its queues and gains the newer kinds',
  async release => {
    const {email, madeAt} = factsOf(release, 'server');
    site = await startServerProcess({
      env: {DATA_DIR: copyOfServer(release), DATABASE_URL: ''},
      startAt: madeAt,
    });
    const hardware = await hardwareWith(factsOf(release, 'device'), madeAt);
    hardware.setOnline(false);
    phone = await openDevice(hardware);
    expectTheWorkIn(tablesOf(phone));
    const [{id}] = tablesOf(phone).documents.by('uploadState', 'pending');

    // The first is there before the device has caught up. The second is added with no signal.
    const owner = clientFor(site, {email});
    await owner.post('/price-items', {name: 'From the office', unitPrice: 5});
    await phone.outbox.save(
      createStep('priceItems', {name: 'From here', unitPrice: 7}),
    );
    await phone.close();
    phone = await openDevice(hardware);
    expectTheWorkIn(tablesOf(phone));

    hardware.setOnline(true);
    await synced(phone);
    const confirmed = () => phone.cache.get().tables;
    await waitFor(() => confirmed().documents.get(id).storageKey);
    expectTheWorkIn(confirmed());
    expect(queueOn(phone).refused).toMatchObject([
      {write: {refusal: {code: 'exceeds_balance'}}},
    ]);
    expect(byId(confirmed().priceItems.all)).toEqual(
      byId(await allOf(owner, '/price-items')),
    );
    expect(confirmed().priceItems.all.map(({name}) => name)).toEqual(
      expect.arrayContaining(['From the office', 'From here']),
    );
    expect((await owner.get('/business')).nextInvoiceNumber).toBe(3);
    expect(String((await fetchFile(owner, id)).body)).toBe(
      'A receipt taken offline',
    );
  },
);
