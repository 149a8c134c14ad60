// A device for Jest: the app's real sync code, on storage in memory, behind a
// link that a test can cut.
import axios from 'axios';
import {selectWrites} from '~redux/outbox';
import {openDevice} from '~sync/device';
import {queueOf} from '~sync/queue';
import {createLocks} from '~utils/locks';
import {PASSWORD} from './api';
import {memoryFiles} from './memoryFiles';
import {waitFor} from './waitFor';

// Set `broken.read` or `broken.write` to make the disk fail.
export const memoryStorage = (rows = new Map()) => {
  const broken = {read: false, write: false};
  const guarded = (way, work) => async argument => {
    if (broken[way]) {
      throw new Error(`The disk cannot ${way}.`);
    }
    return work(argument);
  };
  const read = key => rows.get(key) ?? null;
  return {
    rows,
    broken,
    getItem: guarded('read', read),
    getMany: guarded('read', keys =>
      Object.fromEntries(keys.map(key => [key, read(key)])),
    ),
    getAllKeys: guarded('read', () => [...rows.keys()]),
    setMany: guarded('write', entries =>
      Object.entries(entries).forEach(entry => rows.set(...entry)),
    ),
    removeMany: guarded('write', keys => keys.forEach(key => rows.delete(key))),
  };
};

// What survives a restart, and the network. `link.fault(config)` may give
// 'drop' (the request is lost) or 'lose' (its reply is). `link.overhear(config, response)`
// is told of each good reply, lost or not.
export const makeHardware = site => {
  const link = {online: true, metered: false, fault: () => null, requests: []};
  const chances = new Set();
  const neighbours = new Set();
  const real = axios.getAdapter('http');
  let tokens = {};
  const adapter = async config => {
    const fault = link.online ? link.fault(config) : 'drop';
    const failure = new axios.AxiosError(
      'Network Error',
      'ERR_NETWORK',
      config,
    );
    if (fault === 'drop') {
      throw failure;
    }
    link.requests.push(`${config.method.toUpperCase()} ${config.url}`);
    const outcome = real({...config, proxy: false, maxRedirects: 0});
    await outcome.then(
      response => link.overhear?.(config, response),
      () => {},
    );
    if (fault === 'lose' || !link.online) {
      throw failure;
    }
    return outcome;
  };
  const listening = set => listener => {
    set.add(listener);
    return () => set.delete(listener);
  };
  return {
    link,
    setOnline: online => {
      link.online = online;
      chances.forEach(listener => listener());
    },
    baseUrl: site.url,
    adapter,
    storage: memoryStorage(),
    files: memoryFiles(adapter),
    isMetered: async () => link.metered,
    secrets: {
      read: async () => tokens,
      write: async next => {
        tokens = next;
      },
    },
    tabs: {
      lock: createLocks(),
      announce: () => neighbours.forEach(listener => listener()),
      onAnnounce: listening(neighbours),
    },
    onConnectionChance: listening(chances),
    pacing: {delayFor: () => 25},
  };
};

export const tablesOf = device => device.view.get().tables;

export const queueOn = device => queueOf(selectWrites(device.store.getState()));

// Resolves once nothing is left to send and the server's changes have arrived.
export const synced = async device => {
  await waitFor(() => device.view.get().loaded, 'the first load');
  await waitFor(() => {
    const {waiting, sent} = queueOn(device);
    return !waiting.length && !sent.length;
  }, 'the queue to empty');
  await device.refresh();
};

export const signIn = async (device, {email}) => {
  await device.account.signIn({email, password: PASSWORD});
  await waitFor(() => device.view.get().loaded, 'the first load');
  return device;
};

// `user` is a client from testing/api.js.
export const signedInDevice = async (
  site,
  user,
  hardware = makeHardware(site),
) => signIn(await openDevice(hardware), user);
