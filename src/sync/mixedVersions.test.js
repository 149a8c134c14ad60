// This app is one release ahead of the real server: its jobs have a gate code.
import {OPERATIONS} from '~domain/records/operations';
import {SCHEMA_VERSION} from '~domain/records/versions';
import {selectWrites, writeQueued} from '~redux/outbox';
import {createStep, updateStep} from '~utils/steps';
import {wordsFor} from '~utils/writeWording';
import {newJob, newOwner} from '../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';
import {openDevice} from './device';
import {keysAwaitingServer} from './queue';

jest.mock('../../domain/records/defineKind', () => {
  const {defineKind} = jest.requireActual('../../domain/records/defineKind');
  const {text} = require('../../domain/records/fieldTypes');
  const gateCode = text({label: 'Gate code', default: '', since: 900});
  return {
    defineKind: kind =>
      defineKind(
        kind.noun === 'job'
          ? {...kind, fields: {...kind.fields, gateCode}}
          : kind,
      ),
  };
});

let site, owner, job, hardware, phone;

beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());

beforeEach(async () => {
  owner = await newOwner(site);
  job = await newJob(owner);
  hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await phone.close();
});

const namesOn = async path =>
  (await owner.get(path)).items.map(({name}) => name).sort();

const restart = async () => {
  await phone.close();
  phone = await openDevice(hardware);
};

const awaitingServer = () =>
  keysAwaitingServer(queueOn(phone).waiting, phone.cache.get().serverSchema)
    .size;

test("an older server's records get the newer fields' defaults, from the feed and from disk", async () => {
  expect(tablesOf(phone).jobs.get(job.id).gateCode).toBe('');
  hardware.setOnline(false);
  await restart();
  expect(tablesOf(phone).jobs.get(job.id).gateCode).toBe('');
});

test('a field that the server lacks waits, with what follows on it, while other work goes', async () => {
  await phone.outbox.save(updateStep('jobs', job.id, {gateCode: '1234'}));
  await phone.outbox.save(
    createStep('documents', {kind: 'note', jobId: job.id, body: 'Dog'}),
  );
  await phone.outbox.save(createStep('customers', {name: 'Sam'}));
  await waitFor(() => selectWrites(phone.store.getState()).length === 2);

  expect(await namesOn('/customers')).toEqual(['Dana Ruiz', 'Sam']);
  expect(
    hardware.link.requests.filter(line => /jobs|documents/.test(line)),
  ).toEqual([]);
  expect([awaitingServer(), queueOn(phone).refused]).toEqual([2, []]);
  expect(tablesOf(phone).jobs.get(job.id).gateCode).toBe('1234');
});

test('a new kind waits for a 0.1.0 server, which tells no version, and goes once it is upgraded', async () => {
  const {adapter} = hardware;
  let isOld = true;
  hardware.adapter = async config => {
    const reply = await adapter(config);
    return isOld && config.url === '/changes'
      ? {
          ...reply,
          data: JSON.stringify({...JSON.parse(reply.data), schema: undefined}),
        }
      : reply;
  };
  await restart();
  await phone.refresh();
  await phone.outbox.save(
    createStep('priceItems', {name: 'Valve', unitPrice: '12'}),
  );
  await phone.outbox.save(createStep('customers', {name: 'Sam'}));
  await waitFor(() => selectWrites(phone.store.getState()).length === 1);
  expect([awaitingServer(), await namesOn('/price-items')]).toEqual([1, []]);

  isOld = false;
  await phone.refresh();
  await synced(phone);
  expect(await namesOn('/price-items')).toEqual(['Valve']);
});

describe('a queued write that cannot be run', () => {
  const queue = (step, schema) =>
    phone.commit(({account: {memberId}}) =>
      writeQueued({
        memberId,
        write: {key: step.id, at: phone.now(), steps: [step], schema},
      }),
    );

  // Reads still work, and the write behind it is sent.
  const expectSetAside = async code => {
    await phone.outbox.save(createStep('customers', {name: 'Sam'}));
    await restart();
    expect(tablesOf(phone).customers.all).toHaveLength(2);
    await waitFor(() => queueOn(phone).refused.length);
    hardware.setOnline(true);
    await synced(phone);
    expect(await namesOn('/customers')).toEqual(['Dana Ruiz', 'Sam']);
    expect(queueOn(phone).refused).toMatchObject([
      {write: {refusal: {code, step: 0}}},
    ]);
    return queueOn(phone).refused[0].write;
  };

  beforeEach(() => hardware.setOnline(false));

  test('is set aside when its operation is unknown, and can still be read', async () => {
    await queue(createStep('spaceships', {name: 'Dawn', seats: 3}), 1);
    const write = await expectSetAside('app_outdated');
    expect(wordsFor(write, tablesOf(phone)).details).toEqual([
      ['name', 'Dawn'],
      ['seats', '3'],
    ]);
    // Nothing on disk says so, and an app that knows the operation just sends it.
    expect(selectWrites(phone.store.getState())[0].refusal).toBeUndefined();
  });

  test('is set aside when a newer app gave it a field', async () => {
    await queue(
      createStep('customers', {name: 'Kim', birthday: '03-09'}),
      SCHEMA_VERSION + 1,
    );
    await expectSetAside('app_outdated');
  });

  test('is set aside when its rule throws, and Retry lets the server decide', async () => {
    await phone.outbox.save(updateStep('jobs', job.id, {title: 'Boiler'}));
    jest.spyOn(OPERATIONS['jobs.update'], 'run').mockImplementation(() => {
      throw new TypeError('A slip in a rule');
    });
    const {key} = await expectSetAside('cannot_run');

    await phone.repairs.retry(key);
    await synced(phone);
    expect(tablesOf(phone).jobs.get(job.id).title).toBe('Boiler');
    expect(queueOn(phone).refused).toEqual([]);
  });
});
