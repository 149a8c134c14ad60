// The upload queue against a real server.
import {Buffer} from 'node:buffer';
import {randomBytes} from 'node:crypto';
import {DAY_MS} from '~domain/calendar/calendar';
import {LIMITS} from '~domain/limits';
import {preferenceSet} from '~redux/preferences';
import {selectUploads} from '~redux/uploads';
import {createStep} from '~utils/steps';
import {newJob, newMember, newOwner, subscribe} from '../../../testing/api';
import {
  makeHardware,
  signedInDevice,
  signIn,
  synced,
  tablesOf,
} from '../../../testing/device';
import {captureOn} from '../../../testing/memoryFiles';
import {startServerProcess} from '../../../testing/serverProcess';
import {checksumOf, fetchFile, newDocument} from '../../../testing/uploads';
import {waitFor} from '../../../testing/waitFor';
import {openDevice} from '../device';
import {selectUnsentUploads, WIFI_ONLY} from './uploadList';

const RECEIPT = {kind: 'receipt', expense: {amount: '42.10', category: 'fuel'}};

let site, owner, jobId, hardware, phone;
const others = [];

beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());
beforeEach(async () => {
  owner = await newOwner(site);
  jobId = (await newJob(owner)).id;
  hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
});
afterEach(() =>
  Promise.all([phone, ...others.splice(0)].map(each => each.close())),
);

const unsent = (device = phone) => selectUnsentUploads(device.store.getState());
const failed = () => waitFor(() => unsent().find(upload => upload.failure));
const drained = async () => {
  await synced(phone);
  await waitFor(
    () => !selectUploads(phone.store.getState()).length,
    'the uploads',
  );
};
const take = (fields, bytes = randomBytes(2000)) =>
  captureOn(phone, bytes, {jobId, ...fields});
const listed = async path => (await owner.get(`${path}?limit=200`)).items;
const states = async () =>
  (await listed('/documents')).map(each => each.uploadState);
const restart = async parts => {
  await phone.close();
  phone = await openDevice({...hardware, ...parts});
};
const uploadIn = ({method, url}) =>
  method === 'post' && url.match(/documents\/(.+)\/file/)?.[1];
// Restarts the app with `handle(config, id)` in charge of each upload.
const withUploads = (handle, parts) =>
  restart({
    adapter: config =>
      uploadIn(config)
        ? handle(config, uploadIn(config))
        : hardware.adapter(config),
    ...parts,
  });
const untilAborted = ({signal}) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );

test('a receipt whose replies are lost makes one document, one expense and one file', async () => {
  const lost = new Set();
  hardware.link.fault = ({method, url}) =>
    method === 'post' && !lost.has(url) && lost.add(url) && 'lose';
  await take(RECEIPT);
  await drained();
  expect(lost.size).toBe(2);
  expect(await states()).toEqual(['uploaded']);
  expect((await listed('/expenses')).map(each => each.amount)).toEqual([
    '42.10',
  ]);
});

test('receipts go first, two at a time, and never before their documents', async () => {
  const started = [];
  const gates = [];
  await withUploads((config, id) => {
    started.push(id);
    return new Promise(open => gates.push(open)).then(() =>
      hardware.adapter(config),
    );
  });
  hardware.setOnline(false);
  const photos = [await take(), await take(), await take()];
  const receipt = await take(RECEIPT);
  expect(started).toEqual([]);
  expect(unsent().filter(upload => upload.failure)).toEqual([]);
  hardware.setOnline(true);
  await synced(phone);
  await waitFor(() => started.length === 2);
  expect(started).toEqual([receipt, photos[0]]);
  gates.shift()();
  await waitFor(() => started.length === 3);
  expect(started[2]).toBe(photos[1]);
  await waitFor(
    () => gates.splice(0).forEach(open => open()) || !unsent().length,
  );
  expect(started).toHaveLength(4);
});

test('a file that is always refused fails with its reason, and holds up nothing', async () => {
  const refused = new Set();
  await withUploads((config, id) =>
    refused.has(id)
      ? Promise.reject({response: {status: 413}})
      : hardware.adapter(config),
  );
  hardware.setOnline(false);
  const first = await take(RECEIPT);
  refused.add(first);
  await take();
  await take();
  hardware.setOnline(true);
  await waitFor(
    async () => String((await states()).sort()) === 'failed,uploaded,uploaded',
  );
  expect(await failed()).toMatchObject({
    id: first,
    failure: {message: 'That is too large to send.'},
  });
  expect(await listed('/expenses')).toHaveLength(1);
  refused.clear();
  await phone.uploads.retryAll();
  await drained();
  expect(await states()).toEqual(['uploaded', 'uploaded', 'uploaded']);
});

test('files that the server keeps choking on stay pending and let the rest by', async () => {
  const choking = [];
  await withUploads((config, id) =>
    choking.includes(id)
      ? Promise.reject({
          response: {
            status: 500,
            data: {code: 'server_error', message: 'Disk full.'},
          },
        })
      : hardware.adapter(config),
  );
  hardware.setOnline(false);
  choking.push(await take(RECEIPT), await take(RECEIPT));
  await take();
  hardware.setOnline(true);
  await waitFor(() => unsent().length === 2);
  expect(unsent().map(({id, failure}) => [id, failure])).toEqual(
    choking.map(id => [id, undefined]),
  );
  expect(phone.store.getState().transfers.lastErrors[choking[0]]).toBe(
    'Disk full.',
  );
});

test('Retry cuts short the long wait that follows a lasting fault of the server', async () => {
  let tries = 0;
  await withUploads(
    config =>
      (tries += 1) > 7
        ? hardware.adapter(config)
        : Promise.reject({
            response: {
              status: 500,
              data: {code: 'server_error', message: 'Disk full.'},
            },
          }),
    {pacing: {delayFor: () => (tries < 7 ? 1 : DAY_MS)}},
  );
  await take();
  await waitFor(() => tries >= 7);
  await phone.uploads.retryAll();
  await drained();
  expect(await states()).toEqual(['uploaded']);
});

test('a stalled upload is restarted, and a slow one is left alone', async () => {
  const tries = [];
  const stallMs = 300;
  await withUploads(
    async config => {
      tries.push(config);
      if (tries.length === 1) {
        return untilAborted(config);
      }
      // Each beat's timer is due before the watchdog's, however loaded the machine.
      for (let loaded = 1; loaded <= 15; loaded += 1) {
        config.onUploadProgress({loaded});
        await new Promise(resolve => setTimeout(resolve, stallMs / 4));
      }
      config.wasCut = config.signal.aborted;
      return hardware.adapter(config);
    },
    {pacing: {...hardware.pacing, stallMs}},
  );
  await take();
  await drained();
  expect(tries[0].signal.aborted).toBe(true);
  expect(tries[1].wasCut).toBe(false);
});

test('an answer without the right checksum does not count', async () => {
  let answers = 0;
  await withUploads(async config =>
    (answers += 1) < 3
      ? {status: 200, data: '<html>Wi-Fi sign-in</html>', headers: {}}
      : hardware.adapter(config),
  );
  await take();
  await drained();
  expect([answers, await states()]).toEqual([3, ['uploaded']]);
});

test('signing out clears copies, and keeps unsent files for that member alone', async () => {
  await take();
  await drained();
  hardware.link.fault = config => uploadIn(config) && 'drop';
  const bytes = randomBytes(100);
  const id = await take({}, bytes);
  await synced(phone);
  await phone.account.signOut();
  expect([...hardware.files.stored.keys()]).toEqual([checksumOf(bytes)]);
  hardware.link.fault = () => null;
  await signIn(phone, await newMember(site, owner, 'manager'));
  await synced(phone);
  expect([unsent(), tablesOf(phone).documents.get(id).uploadState]).toEqual([
    [],
    'pending',
  ]);
  await phone.account.signOut();
  await signIn(phone, owner);
  await drained();
  expect((await fetchFile(owner, id)).body).toEqual(bytes);
});

test('an expired sign-in and a read-only spell each hold a file until they end', async () => {
  hardware.link.fault = config => uploadIn(config) && 'drop';
  const id = await take();
  await synced(phone);
  await site.sql(`delete from sessions where "userId" = '${owner.user.id}'`);
  await waitFor(
    () => phone.store.getState().account.expired || void phone.refresh(),
  );
  await site.sql(
    `update business set "trialEndsAt" = '2020-01-01T00:00:00.000Z' where id = '${owner.business.id}'`,
  );
  hardware.link.fault = () => null;
  await signIn(phone, owner);
  await waitFor(() =>
    /read-only/.test(phone.store.getState().transfers.lastErrors[id]),
  );
  expect(unsent()[0].failure).toBeUndefined();
  expect(hardware.link.requests.filter(line => /file$/.test(line))).toEqual([]);
  await subscribe(owner);
  await drained();
  expect(await states()).toEqual(['uploaded']);
});

test('with Wi-Fi only, a large file waits and a small one goes', async () => {
  hardware.link.metered = true;
  await phone.commit(() =>
    preferenceSet({memberId: owner.member.id, name: WIFI_ONLY, value: true}),
  );
  const large = await take({}, Buffer.alloc(LIMITS.largeFileBytes + 1));
  await take();
  await waitFor(() => unsent().length === 1);
  expect(unsent()).toMatchObject([{id: large, awaitsWifi: true}]);
  hardware.link.metered = false;
  hardware.setOnline(true);
  await drained();
});

test('a full disk, an oversize file and an empty one are refused at once, and save nothing', async () => {
  await expect(take({}, Buffer.alloc(LIMITS.fileBytes + 1))).rejects.toThrow(
    'over the limit of 25 MB',
  );
  await expect(take({}, Buffer.alloc(0))).rejects.toThrow('is empty');
  hardware.files.full = true;
  await expect(take()).rejects.toThrow('This device is full');
  hardware.files.full = false;
  hardware.storage.broken.write = true;
  await expect(take(RECEIPT)).rejects.toThrow('Free some space');
  expect([unsent(), tablesOf(phone).documents.all]).toEqual([[], []]);
});

describe.each([
  ['before its document arrived', () => hardware.setOnline(false), () => {}],
  [
    'between its document and its file',
    () => (hardware.link.fault = config => uploadIn(config) && 'drop'),
    () => synced(phone),
  ],
])('a receipt whose job was deleted %s', (_when, cut, settle) => {
  const bytes = randomBytes(500);
  const strand = async () => {
    cut();
    const id = await take(RECEIPT, bytes);
    await settle();
    await owner.delete(`/jobs/${jobId}`);
    hardware.link.fault = () => null;
    hardware.setOnline(true);
    await failed();
    await phone.refresh();
    return id;
  };

  test('moves to another job with its expense', async () => {
    const other = await newJob(owner);
    await phone.uploads.move([await strand()], other.id);
    await drained();
    const [document, ...more] = await listed('/documents');
    expect([document.jobId, more]).toEqual([other.id, []]);
    expect((await fetchFile(owner, document.id)).body).toEqual(bytes);
    expect(await listed('/expenses')).toMatchObject([
      {jobId: other.id, documentId: document.id, amount: '42.10'},
    ]);
  });

  test('leaves the device when it is discarded', async () => {
    await phone.rescue.discard(await strand());
    await drained();
    await waitFor(() => !hardware.files.stored.size);
    expect(await listed('/documents')).toEqual([]);
  });
});

test('discarding a refused receipt keeps its expense, and discarding its write drops the file', async () => {
  hardware.setOnline(false);
  const receipt = await take(RECEIPT);
  await take();
  await owner.delete(`/jobs/${jobId}`);
  hardware.setOnline(true);
  await waitFor(() => unsent().every(upload => upload.failure));
  await phone.rescue.discard(receipt, {keepExpense: true});
  await phone.rescue.discard(unsent()[0].refusedKey);
  await drained();
  expect(await listed('/expenses')).toMatchObject([
    {jobId: null, documentId: null, amount: '42.10'},
  ]);
  await waitFor(() => !hardware.files.stored.size);
});

describe('a photo that is refused as the camera closes', () => {
  const bytes = randomBytes(500);
  const shootWhile = async happening => {
    const {account} = phone.store.getState();
    await happening();
    const {file} = await phone.capture.prepare({open: async () => bytes});
    const fields = {kind: 'photo', jobId, ...file};
    return (await phone.capture.addOrHold(account, fields)).code;
  };
  const arrivesOn = async id => {
    await drained();
    const [document, ...more] = await listed('/documents');
    expect([document.jobId, more]).toEqual([id, []]);
    expect((await fetchFile(owner, document.id)).body).toEqual(bytes);
  };

  test('can be moved when its job has gone', async () => {
    const other = await newJob(owner);
    const code = await shootWhile(async () => {
      await owner.delete(`/jobs/${jobId}`);
      await waitFor(() => !tablesOf(phone).jobs.get(jobId));
    });
    await restart();
    await phone.uploads.retryAll();
    const {id, failure} = await failed();
    expect([code, failure.code]).toEqual(['not_found', 'not_found']);
    await phone.uploads.move([id], other.id);
    await arrivesOn(other.id);
  });

  test('goes by itself when a read-only spell ends', async () => {
    const code = await shootWhile(async () => {
      await subscribe(owner, {state: 'expired'});
      await waitFor(
        () => tablesOf(phone).business.all[0].subscriptionState === 'expired',
      );
    });
    expect(code).toBe('read_only');
    await subscribe(owner);
    await arrivesOn(jobId);
  });

  test('goes by itself when its taker signs in again', async () => {
    expect(await shootWhile(phone.account.signOut)).toBe('unauthenticated');
    await signIn(phone, owner);
    await arrivesOn(jobId);
  });
});

test('a photo of a job that was made offline follows that job', async () => {
  hardware.setOnline(false);
  const {customerId} = tablesOf(phone).jobs.get(jobId);
  const job = createStep('jobs', {customerId, title: 'Made in a cellar'});
  await phone.outbox.save(job);
  await take({jobId: job.id});
  hardware.setOnline(true);
  await drained();
  expect(await listed('/documents')).toMatchObject([
    {jobId: job.id, uploadState: 'uploaded'},
  ]);
});

test('two tabs send each file once', async () => {
  others.push(await openDevice(hardware));
  hardware.setOnline(false);
  for (let count = 0; count < 3; count += 1) {
    await take();
    await captureOn(others[0], randomBytes(100), {jobId});
  }
  hardware.setOnline(true);
  await drained();
  expect(await states()).toEqual(Array(6).fill('uploaded'));
  const sent = hardware.link.requests.filter(line =>
    /^POST .*file$/.test(line),
  );
  expect(sent).toHaveLength(6);
});

test('a tab whose feed lags does not queue again what another tab has sent', async () => {
  let lags = false;
  const lagging = await openDevice({
    ...hardware,
    adapter: async config => {
      const reply = await hardware.adapter(config);
      return lags && config.url === '/changes' ? untilAborted(config) : reply;
    },
  });
  others.push(lagging);
  hardware.link.fault = config => uploadIn(config) && 'drop';
  const id = await captureOn(lagging, randomBytes(100), {jobId});
  await waitFor(() => lagging.cache.get().tables.documents.get(id));
  lags = true;
  const wasQueued = [];
  lagging.store.subscribe(() =>
    wasQueued.push(
      selectUploads(lagging.store.getState()).some(each => each.id === id),
    ),
  );
  hardware.link.fault = () => null;
  await drained();
  // The next file gives the lagging tab time to act.
  await take();
  await drained();
  expect(wasQueued.lastIndexOf(true)).toBeLessThan(wasQueued.indexOf(false));
});

test("the coming week's files are fetched ahead, within a cap that spares unsent work", async () => {
  const [soon, later] = [randomBytes(3000), randomBytes(3000)];
  const book = async (id, days) => {
    const at = offset =>
      new Date(Date.now() + days * DAY_MS + offset).toISOString();
    await owner.post('/visits', {
      jobId: id,
      assigneeId: owner.member.id,
      startAt: at(0),
      endAt: at(60000),
    });
  };
  const far = await newJob(owner);
  const farFile = await newDocument(owner, {jobId: far.id}, later);
  const nearFile = await newDocument(owner, {jobId}, soon);
  await restart({pacing: {...hardware.pacing, capBytes: 4000}});
  await book(far.id, 20);
  await book(jobId, 3);
  await waitFor(() => phone.fileStore.has(nearFile.checksum));
  expect(phone.fileStore.has(farFile.checksum)).toBe(false);

  await phone.fileStore.obtain(farFile);
  hardware.setOnline(false);
  const mine = randomBytes(9000);
  await take({}, mine);
  await waitFor(() => !phone.fileStore.has(farFile.checksum));
  expect([...hardware.files.stored.keys()].sort()).toEqual(
    [nearFile.checksum, checksumOf(mine)].sort(),
  );
  expect(await phone.fileStore.obtain(nearFile)).toBeTruthy();
  await expect(phone.fileStore.obtain(farFile)).rejects.toMatchObject({
    code: 'offline',
  });
});

test('fetching ahead covers a job in progress, leaves room for new photos, and passes a file that fails', async () => {
  await owner.patch(`/jobs/${jobId}`, {
    status: 'scheduled',
    assigneeIds: [owner.member.id],
  });
  const added = [];
  for (let count = 0; count < 3; count += 1) {
    added.push(await newDocument(owner, {jobId}, randomBytes(100)));
  }
  const hasRoom = jest.spyOn(hardware.files, 'hasRoom');
  hardware.files.freeBytes = 100 * 1024 * 1024;
  await owner.patch(`/jobs/${jobId}`, {status: 'in_progress'});
  await waitFor(() => hasRoom.mock.calls.length);
  await synced(phone);
  expect(hardware.files.stored.size).toBe(0);

  let broken;
  hardware.link.fault = ({url}) =>
    url.endsWith('/file') && (broken ??= url) === url && 'drop';
  hardware.files.freeBytes = Infinity;
  await phone.refresh();
  const held = () =>
    added.filter(({checksum}) => phone.fileStore.has(checksum));
  await waitFor(() => held().length === 2);
  hardware.link.fault = () => null;
  await waitFor(() => held().length === 3 || void phone.refresh());
});

test('a receipt that is waiting in its form is spared by a full store', async () => {
  await restart({pacing: {...hardware.pacing, capBytes: 100}});
  const bytes = randomBytes(2000);
  const {file} = await phone.capture.prepare({open: async () => bytes});
  const photo = randomBytes(2000);
  await take({}, photo);
  await drained();
  await waitFor(() => !phone.fileStore.has(checksumOf(photo)));
  const id = await phone.capture.add({...RECEIPT, ...file, jobId});
  await drained();
  expect((await fetchFile(owner, id)).body).toEqual(bytes);
});

test('a file that a restored server lacks is sent again', async () => {
  const bytes = randomBytes(2000);
  const id = await take({}, bytes);
  await drained();
  await site.sql(
    `update documents set "storageKey" = null, "uploadState" = 'pending' where id = '${id}'`,
  );
  await site.sql(`update installation set generation = 'restored'`);
  await phone.refresh();
  await waitFor(async () => String(await states()) === 'uploaded');
  expect((await fetchFile(owner, id)).body).toEqual(bytes);
});

test('an upload that keeps being cut off says how often, and one with no signal does not', async () => {
  const cutOffs = () => phone.store.getState().transfers.cutOffs;
  hardware.link.fault = config => uploadIn(config) && 'drop';
  const id = await take();
  await waitFor(() => cutOffs()[id] >= 3);
  hardware.setOnline(false);
  await restart();
  await phone.refresh();
  const before = cutOffs()[id];
  await phone.uploads.retry([id]);
  await phone.session.whenIdle();
  expect(cutOffs()[id]).toBe(before);
  hardware.link.fault = () => null;
  hardware.setOnline(true);
  await drained();
  expect(cutOffs()).toEqual({});
});

test('an upload that stalled while timers stood still starts again at the next wake', async () => {
  let [tries, ahead] = [0, 0];
  await withUploads(
    config => (tries++ ? hardware.adapter(config) : untilAborted(config)),
    {deviceTime: () => Date.now() + ahead},
  );
  await take();
  await waitFor(() => tries);
  ahead = 60000;
  await phone.refresh();
  await drained();
  expect(await states()).toEqual(['uploaded']);
});
