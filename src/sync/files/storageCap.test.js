// A business with 1 MB of storage, on a real server.
import {randomBytes} from 'node:crypto';
import {HOUR_MS} from '~domain/calendar/calendar';
import {newJob, newOwner} from '../../../testing/api';
import {makeHardware, signedInDevice, synced} from '../../../testing/device';
import {captureOn} from '../../../testing/memoryFiles';
import {startServerProcess} from '../../../testing/serverProcess';
import {newDocument} from '../../../testing/uploads';
import {waitFor} from '../../../testing/waitFor';
import {selectUnsentUploads} from './uploadList';

let site, phone;

beforeAll(async () => {
  site = await startServerProcess({env: {STORAGE_MB_PER_BUSINESS: '1'}});
});
afterAll(async () => {
  await phone.close();
  await site.stop();
});

test('files at the cap are kept with the reason, are not all tried, and go once there is room', async () => {
  const owner = await newOwner(site);
  const jobId = (await newJob(owner)).id;
  const large = await newDocument(owner, {jobId}, randomBytes(1040000));
  const hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
  const unsent = () => selectUnsentUploads(phone.store.getState());
  const tries = () =>
    hardware.link.requests.filter(each => /^POST .*\/file$/.test(each)).length;

  hardware.setOnline(false);
  for (let count = 0; count < 6; count += 1) {
    await captureOn(phone, randomBytes(20000), {jobId});
  }
  hardware.setOnline(true);
  await waitFor(() => unsent().every(({failure}) => failure));
  await synced(phone);
  await phone.session.whenIdle();
  expect(unsent().map(({failure}) => failure.message)).toEqual(
    Array(6).fill(expect.stringMatching(/for files is full/)),
  );
  expect(tries()).toBeLessThanOrEqual(2);

  await owner.send('DELETE', `/documents/${large.id}`);
  await site.clock.advance(2 * HOUR_MS);
  await waitFor(
    () => phone.refresh().then(() => !unsent().length),
    'the uploads',
  );
  const again = await site.sql(
    `select count(*) as files from documents where "uploadState" = 'uploaded'`,
  );
  expect(again).toEqual([{files: 6}]);
});
