// Drives the browser build in Chromium, by touch, against a test server.
import assert from 'node:assert/strict';
import {after, afterEach, before} from 'node:test';
import {chromium} from 'playwright-core';
import {PASSWORD} from './api.js';
import {findChromium} from './findChromium.js';
import {startTestServer} from './server.js';

export const SCREENS = {
  phone: {width: 360, height: 760},
  phoneOnSide: {width: 760, height: 360},
  tablet: {width: 820, height: 1180},
  tabletOnSide: {width: 1180, height: 820},
};

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-background-networking'],
  });

// A fresh device. `page.faults` gathers uncaught errors, and `page.taps()`
// counts the taps since it was last asked. Other options go to Playwright.
export const openPage = async (
  browser,
  site,
  {screen = 'phone', dark, ...options} = {},
) => {
  const context = await browser.newContext({
    baseURL: `${site.url}/app/`,
    viewport: SCREENS[screen],
    hasTouch: true,
    isMobile: true,
    colorScheme: dark ? 'dark' : 'light',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    // Only a test that reloads with no signal needs it: pass 'allow'.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(Number(process.env.TEST_PATIENCE_MS ?? 30000));
  await context.addInitScript(
    "addEventListener('pointerdown', () => { window.taps = (window.taps ?? 0) + 1; }, true)",
  );
  const page = await context.newPage();
  page.faults = [];
  page.on('pageerror', error => page.faults.push(error.stack ?? error.message));
  page.taps = () => page.evaluate('[window.taps ?? 0, window.taps = 0][0]');
  return page;
};

// A menu's row is named by its action, then a sentence about it.
const exactly = name =>
  new RegExp(`^${name.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')}(\\. .+)?$`);

export const button = (scope, name) =>
  scope.getByRole('button', {
    name: typeof name === 'string' ? exactly(name) : name,
  });

export const input = (scope, label) =>
  scope
    .getByLabel(label, {exact: typeof label === 'string'})
    .filter({visible: true});

// Waits until the text is on screen, and fails if it never is.
export const see = (scope, text) =>
  scope.getByText(text).filter({visible: true}).first().waitFor();

export const seeNo = (scope, text) =>
  scope
    .getByText(text)
    .filter({visible: true})
    .first()
    .waitFor({state: 'detached'});

export const signInOn = async (page, {email}) => {
  await page.goto('./');
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').tap();
  await page.getByRole('heading', {name: 'Dashboard'}).waitFor();
  return page;
};

// Resolves once the app can open with no signal.
export const installedForOffline = page =>
  page.evaluate('navigator.serviceWorker.ready.then(() => true)');

// Saves shots/<name>.png, for a person to look at.
export const shoot = (page, name) =>
  page.screenshot({path: `shots/${name}.png`, animations: 'disabled'});

// Gives a test file `rig.site`, `rig.open(options)` and `rig.openAs(user, options)`.
// After each test its pages close, and must have had no uncaught error.
export const browserRig = serverOptions => {
  const pages = [];
  const rig = {
    open: async options => {
      pages.push(await openPage(rig.browser, rig.site, options));
      return pages.at(-1);
    },
    openAs: async (user, options) => signInOn(await rig.open(options), user),
  };
  before(async () => {
    [rig.site, rig.browser] = await Promise.all([
      startTestServer(serverOptions),
      launchBrowser(),
    ]);
  });
  afterEach(async () => {
    const used = pages.splice(0);
    await Promise.all(used.map(page => page.context().close()));
    assert.deepEqual(
      used.flatMap(page => page.faults),
      [],
    );
  });
  after(async () => {
    await rig.browser?.close();
    await rig.site?.stop();
  });
  return rig;
};
