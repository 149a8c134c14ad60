// Everything that runs outside React, put together for one device.
// `parts` are its abilities: {baseUrl, storage, secrets, tabs, files, isMetered,
// onConnectionChance}, and any of the `USUAL_PARTS`.
// Tests may also give `deviceTime`, an axios `adapter`, and `pacing` for backoff.
import {QueryClient} from '@tanstack/react-query';
import {toInstant} from '~domain/calendar/calendar';
import {membershipEnded, signInExpired} from '~redux/account';
import {connectionNoted} from '~redux/connection';
import {createPersistence} from '~redux/persistence';
import {createAppStore} from '~redux/store';
import {createHttp} from '~services/http';
import {createAccount} from './account';
import {createCache} from './cache';
import {createCapture} from './files/capture';
import {createFileStore} from './files/fileStore';
import {createUploads} from './files/uploads';
import {createOutbox} from './outbox';
import {createRepairs} from './repairs';
import {createRescue} from './rescue/rescue';
import {startSession} from './session';
import {createView} from './view';

const USUAL_PARTS = {
  isInBackground: () => false,
  askToKeepStorage: () => {},
};

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        networkMode: 'always',
        retry: false,
        structuralSharing: false,
      },
    },
  });

export const openDevice = async parts => {
  const store = createAppStore();
  const device = {
    deviceTime: Date.now,
    ...USUAL_PARTS,
    ...parts,
    store,
    session: null,
  };
  const {commit, load} = createPersistence(device);

  const onShutOut = async (code, memberId) => {
    await commit(({account}) => {
      const isCurrent =
        account.user && (!memberId || memberId === account.memberId);
      return (
        isCurrent && (code === 'removed' ? membershipEnded() : signInExpired())
      );
    });
  };

  device.commit = commit;
  // This device's clock, corrected by the server's.
  device.now = () =>
    toInstant(device.deviceTime() + store.getState().clock.offsetMs);
  device.queryClient = createQueryClient();
  device.http = createHttp({...parts, onShutOut});
  device.cache = createCache(device);
  device.view = createView(device);
  device.outbox = createOutbox(device);
  device.repairs = createRepairs(device);
  device.rescue = createRescue(device);
  device.fileStore = createFileStore(device);
  device.capture = createCapture(device);
  device.uploads = createUploads(device);
  device.account = createAccount(device);
  device.refresh = async () => device.session?.refresh();

  const switchTo = async memberId => {
    const ended = device.session;
    device.session = null;
    await ended?.end();
    // A restored backup can end a sign-in, and then the log is what brings work back.
    if (!store.getState().account.expired) {
      await ended?.sentLog.clear(device.cache.get().generation).catch(() => {});
    }
    store.dispatch(connectionNoted({trouble: null, hold: null, offered: 0}));
    if (ended || !memberId) {
      // A cache that could not be cleared is still never opened for anyone else.
      await device.cache.clear().catch(() => {});
      await device.fileStore.clearCopies().catch(() => {});
    }
    if (memberId) {
      device.askToKeepStorage();
      await device.cache.open(memberId);
      device.session = startSession(device, memberId);
    }
  };

  let followed;
  let switching = Promise.resolve();
  const followAccount = () => {
    const {memberId} = store.getState().account;
    if (memberId !== followed) {
      followed = memberId;
      switching = switching.then(() => switchTo(memberId));
    }
  };
  // Resolves once the session matches the account.
  device.settled = () => switching;

  await load();
  followAccount();
  await switching;
  const stops = [
    store.subscribe(followAccount),
    // A failure to read shows at the next save, which reads again.
    // Another tab may have signed in as someone else, so the tokens come first.
    parts.tabs.onAnnounce(() =>
      device.http
        .readTokens()
        .then(load)
        .catch(() => {}),
    ),
    parts.onConnectionChance(() => device.refresh()),
  ];

  device.close = async () => {
    stops.forEach(stop => stop());
    await switching;
    await device.session?.end();
  };
  return device;
};
