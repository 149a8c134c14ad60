// Gives a browser test file its server and its devices. One Chromium serves the whole
// process, and a page is wiped and used again, which halves the cost of loading the app.
import assert from 'node:assert/strict';
import http from 'node:http';
import {after, afterEach, before} from 'node:test';
import {clientFor, PASSWORD} from './api.js';
import {launchBrowser, lookOf, openPage} from './browser.js';
import {startTestServer} from './server.js';

// No page lives long enough to repay the optimising compilers, or more threads and processes.
const FOR_SHORT_LIVES = [
  '--disable-gpu',
  '--in-process-gpu',
  '--js-flags=--no-opt --no-maglev --min-semi-space-size=32 --single-threaded --no-flush-bytecode',
];

let browser;
let filesOpen = 0;
let lastPort = '0';
const sparePages = [];

// Chromium keeps a script's compiled code by its address.
const startSite = async ({env, ...options} = {}) => {
  // The last server's connections may not have been seen to close yet.
  http.globalAgent.destroy();
  const start = PORT => startTestServer({...options, env: {...env, PORT}});
  const site = await start(lastPort).catch(() => start('0'));
  lastPort = new URL(site.url).port;
  return site;
};

const newPage = async (site, options) => {
  const page = await openPage(
    await (browser ??= launchBrowser(FOR_SHORT_LIVES)),
    site,
    options,
  );
  page.origin = site.url;
  // A script that runs at every load, as a fake clock does, cannot be taken back.
  for (const [holder, name] of [
    [page.clock, 'install'],
    [page, 'addInitScript'],
  ]) {
    const real = holder[name].bind(holder);
    holder[name] = (...given) => {
      page.isSpent = true;
      return real(...given);
    };
  }
  return page;
};

const takePage = async (site, {screen, dark, viewport, ...special} = {}) => {
  const look = lookOf({screen, dark, viewport});
  const isSpent = Object.keys(special).length > 0;
  const at = isSpent
    ? -1
    : sparePages.findLastIndex(({origin}) => origin === site.url);
  if (at < 0) {
    return Object.assign(await newPage(site, {...look, ...special}), {isSpent});
  }
  const [page] = sparePages.splice(at, 1);
  await page.setViewportSize(look.viewport);
  await page.emulateMedia({colorScheme: look.colorScheme});
  return page;
};

const putAway = async page => {
  const context = page.context();
  if (page.isSpent || page.isClosed() || context.pages().length > 1) {
    return context.close();
  }
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await context.setOffline(false);
  await page.goto('/health');
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: page.origin,
    storageTypes: 'indexeddb,local_storage',
  });
  await devTools.send('Page.resetNavigationHistory');
  await devTools.detach();
  sparePages.push(page);
};

// Stores a sign-in in device format 1, which every release reads.
const injectSignIn = async (page, site, {email}) => {
  const tokens = await clientFor(site).post('/auth/signin', {
    email,
    password: PASSWORD,
  });
  const {user, member, now} = await clientFor(site, tokens).get('/me');
  const slices = {
    account: {stage: 'ready', user, memberId: member.id},
    clock: {offsetMs: Date.parse(now) - Date.now()},
    outbox: {},
  };
  const state = Object.entries(slices).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  const databases = {
    'field-service-tokens': {tokens},
    'field-service': {
      'state/head': {format: 1, revision: 'injected', pieces: 1},
      'state/0': Object.fromEntries(state),
    },
  };
  if (!page.url().endsWith('/health')) {
    await page.goto('/health');
  }
  await page.evaluate(
    all =>
      Promise.all(
        Object.entries(all).map(
          ([name, rows]) =>
            new Promise((resolve, reject) => {
              const opening = indexedDB.open(name, 1);
              opening.onupgradeneeded = () => {
                const entries = opening.result.createObjectStore('entries');
                Object.entries(rows).forEach(([key, row]) =>
                  entries.put(JSON.stringify(row), key),
                );
              };
              opening.onsuccess = () => resolve(opening.result.close());
              opening.onerror = () => reject(opening.error);
            }),
        ),
      ),
    databases,
  );
};

// Gives `rig.site`, `rig.open(options)` and `rig.openAs(user, options)`. Each page is a
// device with nothing stored, and must have had no uncaught error when its test ends.
export const browserRig = serverOptions => {
  const pages = [];
  const rig = {
    open: async options => {
      const page = await takePage(rig.site, options);
      pages.push(page);
      return page;
    },
    openAs: async (user, options) => {
      const page = await rig.open(options);
      await injectSignIn(page, rig.site, user);
      // The test may cut the signal next.
      const screens = page.waitForResponse(/\/screens-.*\.js$/);
      await page.goto('./');
      await page.getByRole('heading', {name: 'Dashboard'}).waitFor();
      await (await screens).finished();
      return page;
    },
  };
  filesOpen += 1;
  before(async () => {
    rig.site = await startSite(serverOptions);
  });
  afterEach(async () => {
    const used = pages.splice(0);
    await Promise.all(
      used.map(page => putAway(page).catch(() => page.context().close())),
    );
    assert.deepEqual(
      used.flatMap(page => page.faults.splice(0)),
      [],
    );
  });
  after(async () => {
    await rig.site?.stop();
    filesOpen -= 1;
    if (!filesOpen) {
      sparePages.length = 0;
      await (await browser)?.close();
      browser = null;
    }
  });
  return rig;
};
