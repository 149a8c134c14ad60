// The phone's entry point with no screen, through React Native's own XMLHttpRequest and
// FormData, against a real server.
import {Buffer} from 'node:buffer';
import {AuthorizationStatus} from '@notifee/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import Config from 'react-native-config';
import {addMs, DAY_MS, HOUR_MS} from '~domain/calendar/calendar';
import {preferenceSet} from '~redux/preferences';
import {selectUploads} from '~redux/uploads';
import {newJob, newOwner, PASSWORD} from '../../testing/api';
import {freshNotificationCentre} from '../../testing/jest/notificationCentre';
import {cachedFile} from '../../testing/jest/phoneFiles';
import {phoneSystem} from '../../testing/jest/phoneSystem';
import scheduler from '../../testing/jest/standIns/backgroundFetch';
import {lock} from '../../testing/jest/standIns/keychain';
import {
  installPhoneNetworking,
  link,
} from '../../testing/jest/standIns/networking';
import {startServerProcess} from '../../testing/serverProcess';
import {checksumOf} from '../../testing/uploads';
import {waitFor} from '../../testing/waitFor';

jest.mock('../App', () => () => {
  throw new Error('No screen may be mounted.');
});
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () =>
  require('../../testing/jest/standIns/backgroundFetch'),
);

const REGULAR = 'react-native-background-fetch';
const SENDING = 'com.transistorsoft.send';

let site, system, openThisDevice, owner, jobId, centre;

beforeAll(async () => {
  site = await startServerProcess();
  Config.API_URL = site.url;
  installPhoneNetworking();
  // From here on, the build that Metro gives a phone.
  jest.doMock('axios', () =>
    require('../../node_modules/axios/dist/browser/axios.cjs'),
  );
  system = phoneSystem();
  require('../../index');
  ({openThisDevice} = require('~sync/thisDevice'));
});
afterAll(() => site.stop());

const withAppOpen = async work => {
  system.put('active');
  const device = await openThisDevice();
  const result = await work(device);
  system.put('background');
  await device.close();
  return result;
};

const signIn = () =>
  withAppOpen(async device => {
    await device.account.signOut();
    await device.account.signIn({email: owner.email, password: PASSWORD});
    await waitFor(() => device.view.get().loaded);
  });

const freshBusiness = async () => {
  Object.assign(link, {online: true, hang: () => false});
  lock.state = 'open';
  centre = freshNotificationCentre();
  owner = await newOwner(site);
  jobId = (await newJob(owner)).id;
  await signIn();
};

// Gives their checksums. The app is closed afterwards, and the signal is back.
const takeOffline = async count => {
  const photos = Array.from({length: count}, (_, index) =>
    Buffer.from(`\xff\xd8\xff\xe0 ${jobId} ${index}`.padEnd(3000), 'latin1'),
  );
  link.online = false;
  await withAppOpen(async ({capture}) => {
    for (const bytes of photos) {
      const {file} = await capture.prepare({
        open: async () => cachedFile(bytes),
      });
      await capture.add({kind: 'photo', jobId, ...file});
    }
  });
  await waitFor(() => scheduler.scheduleTask.mock.calls.length);
  scheduler.scheduleTask.mockClear();
  Object.assign(link, {online: true, answered: []});
  return photos.map(checksumOf).sort();
};

const onServer = async () =>
  (await owner.get('/documents?limit=200')).items
    .map(({uploadState, checksum}) =>
      uploadState === 'uploaded' ? checksum : uploadState,
    )
    .sort();

const filesSent = () => link.answered.filter(url => url.endsWith('/file'));

const expectEachOnce = async checksums => {
  expect(await onServer()).toEqual(checksums);
  expect(filesSent()).toHaveLength(checksums.length);
};

test('wakes outlive closing and a reboot, and Android sets them up only once it is on screen', () => {
  expect(scheduler.configure).toHaveBeenCalledTimes(
    Platform.select({ios: 1, android: 0}),
  );
  system.put('active');
  system.put('active');
  expect(scheduler.configure.mock.calls).toEqual([
    [
      expect.objectContaining({
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      }),
    ],
  ]);
});

describe('signed in', () => {
  beforeEach(async () => {
    await freshBusiness();
    scheduler.scheduleTask.mockClear();
  });

  test('20 photos wait out a keychain that cannot be read, then go from a locked phone, each once', async () => {
    const checksums = await takeOffline(20);
    lock.state = 'restarted';
    await system.wake(SENDING);
    expect(link.answered).toEqual([]);

    lock.state = 'locked';
    await system.wake(REGULAR);
    await expectEachOnce(checksums);
    expect(link.answered.filter(url => url.includes('wait='))).toEqual([]);
    expect(scheduler.scheduleTask).not.toHaveBeenCalled();
    await waitFor(
      async () =>
        !(await withAppOpen(
          ({store}) => selectUploads(store.getState()).length,
        )),
    );
  });

  test('when time runs out in the middle of an upload, the next wake sends the rest', async () => {
    const checksums = await takeOffline(20);
    link.hang = url => url.endsWith('/file') && filesSent().length >= 7;
    const halfSent = new Set();
    const watch = DeviceEventEmitter.addListener(
      'didSendNetworkData',
      ([id, sent, total]) => {
        // Both lanes are stuck.
        if (sent < total && halfSent.add(id).size === 2) {
          system.timeOut(SENDING);
        }
      },
    );
    await system.wake(SENDING);
    watch.remove();
    await waitFor(
      () => scheduler.scheduleTask.mock.calls.length && !link.open.size,
    );
    expect(await onServer()).toContain('pending');

    link.hang = () => false;
    await system.wake(SENDING);
    await expectEachOnce(checksums);
  });

  test('an app that is left stops its feed, and shares its queues with a wake', async () => {
    const checksums = await takeOffline(3);
    link.online = false;
    system.put('active');
    const device = await openThisDevice();
    system.put('background');
    await device.refresh();
    link.online = true;
    await system.wake(SENDING, {headless: false});
    await expectEachOnce(checksums);

    system.put('active');
    await device.refresh();
    await waitFor(() => link.open.size === 1, 'the feed to wait on the server');
    system.put('background');
    await device.refresh();
    await waitFor(() => link.open.size === 0, 'the feed to stop');
    await device.close();
  });

  test('a wake sets the reminder of a visit that was booked meanwhile, and again with no signal', async () => {
    await withAppOpen(({commit}) =>
      commit(() =>
        preferenceSet({
          memberId: owner.member.id,
          name: 'remindersOn',
          value: true,
        }),
      ),
    );
    const startAt = addMs(new Date().toISOString(), DAY_MS);
    await owner.post('/visits', {
      jobId,
      assigneeId: owner.member.id,
      startAt,
      endAt: addMs(startAt, HOUR_MS),
    });
    for (const online of [true, false]) {
      centre = freshNotificationCentre();
      centre.status = AuthorizationStatus.AUTHORIZED;
      link.online = online;
      await system.wake(REGULAR);
      expect(centre.pending()).toMatchObject([{data: {jobId}}]);
    }
  });
});
