// A day's photos, sent over real sockets through a link that fails in every way.
import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {selectUploads} from '~redux/uploads';
import {newJob, newOwner} from '../../../testing/api';
import {startBadLink} from '../../../testing/badLink';
import {makeHardware, signedInDevice, synced} from '../../../testing/device';
import {captureOn} from '../../../testing/memoryFiles';
import {startServerProcess} from '../../../testing/serverProcess';
import {fetchFile} from '../../../testing/uploads';
import {waitFor} from '../../../testing/waitFor';
import {openDevice} from '../device';
import {selectUnsentUploads} from './uploadList';

const PHOTOS = 200;
const PATIENCE_MS = 300000;

let site, link, phone;

beforeAll(async () => {
  site = await startServerProcess();
  link = await startBadLink(site);
});
afterAll(async () => {
  await phone?.close();
  await link.stop();
  await site.stop();
});

test(
  '200 photos queued offline all arrive once, byte for byte, through faults and restarts',
  async () => {
    const owner = await newOwner(site);
    const {id: jobId} = await newJob(owner);
    const hardware = makeHardware(link);
    phone = await signedInDevice(link, owner, hardware);
    const unsent = () => selectUnsentUploads(phone.store.getState());
    const restartApp = async () => {
      await phone.close();
      phone = await openDevice(hardware);
    };
    const restartServer = () => site.halt().then(site.resume);

    hardware.setOnline(false);
    const taken = new Map();
    for (let count = 0; count < PHOTOS; count += 1) {
      const bytes = randomBytes(20000 + count * 500);
      taken.set(await captureOn(phone, bytes, {jobId}), bytes);
    }
    await restartApp();
    expect(unsent()).toHaveLength(PHOTOS);

    link.failing = true;
    hardware.setOnline(true);
    for (const [left, restart] of [
      [170, restartApp],
      [140, restartServer],
      [100, restartApp],
      [70, restartServer],
      [30, restartApp],
      [0, restartApp],
    ]) {
      await waitFor(
        () => unsent().filter(({failure}) => !failure).length <= left,
        `${left} uploads to be left`,
        PATIENCE_MS,
      );
      expect(unsent().filter(({failure}) => failure)).toEqual([]);
      await restart();
    }
    await synced(phone);
    await waitFor(() => !selectUploads(phone.store.getState()).length);

    expect(Math.min(...Object.values(link.faults))).toBeGreaterThan(10);
    const {items, nextCursor} = await owner.get(`/documents?limit=${PHOTOS}`);
    expect(nextCursor).toBeNull();
    expect(items.map(({id}) => id).sort()).toEqual([...taken.keys()].sort());
    for (const {id, uploadState} of items) {
      const {body} = await fetchFile(owner, id);
      expect([uploadState, body.equals(taken.get(id))]).toEqual([
        'uploaded',
        true,
      ]);
    }
    const stored = folder =>
      fs.readdirSync(path.join(site.dataDir, 'files', folder));
    expect(stored(owner.business.id)).toHaveLength(PHOTOS);
    await waitFor(() => !stored('.incoming').length, 'cut uploads to go');
  },
  PATIENCE_MS,
);
