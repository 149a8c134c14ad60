// Drives the browser build in Chromium, by touch, against a test server.
import assert from 'node:assert/strict';
import {chromium} from 'playwright-core';
import {PASSWORD} from './api.js';
import {findChromium} from './findChromium.js';

export const SCREENS = {
  phone: {width: 360, height: 760},
  phoneOnSide: {width: 760, height: 360},
  tablet: {width: 820, height: 1180},
  tabletOnSide: {width: 1180, height: 820},
};

export const launchBrowser = (args = []) =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-background-networking', ...args],
  });

export const lookOf = ({screen = 'phone', dark, viewport}) => ({
  viewport: viewport ?? SCREENS[screen],
  colorScheme: dark ? 'dark' : 'light',
});

// A fresh device. `page.faults` gathers uncaught errors, and `page.taps()`
// counts the taps since it was last asked. Other options go to Playwright.
export const openPage = async (
  browser,
  site,
  {screen, dark, ...options} = {},
) => {
  const context = await browser.newContext({
    baseURL: `${site.url}/app/`,
    ...lookOf({screen, dark}),
    hasTouch: true,
    isMobile: true,
    // Every tap would wait for its sheet to stop sliding.
    reducedMotion: 'reduce',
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

// A screen is drawn once it has a heading and no spinner, and no part of it has crashed.
export const waitUntilDrawn = async (page, options) => {
  await page
    .locator('h1, h2, h3, [role=heading]')
    .filter({visible: true})
    .first()
    .waitFor(options);
  await page
    .locator('[role=progressbar]:not([aria-valuenow])')
    .filter({visible: true})
    .first()
    .waitFor({...options, state: 'detached'});
  const crashed = page.getByText('could not be shown').filter({visible: true});
  assert.deepEqual(await crashed.allTextContents(), []);
};

// Waits until a drawn screen lacks the text. A blank one would lack any text.
export const seeNo = async (page, text, options) => {
  const found = page.getByText(text).filter({visible: true});
  do {
    await found.first().waitFor({...options, state: 'detached'});
    await waitUntilDrawn(page, options);
  } while (await found.count());
};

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

// Follows a link without loading the app again. It goes by way of the dashboard, so that
// the last screen is not taken for this one, and screens do not pile up under it.
export const follow = async (page, link) => {
  const go = to =>
    page.evaluate(
      `history.pushState(null, '', '/app/${to}'); dispatchEvent(new PopStateEvent('popstate'))`,
    );
  const dashboard = page.getByRole('heading', {name: 'Dashboard'});
  await go('dashboard');
  await dashboard.waitFor();
  if (link !== 'dashboard') {
    await go(link);
    await dashboard.waitFor({state: 'hidden'});
  }
  await waitUntilDrawn(page);
  assert.equal(
    await page.getByText('This link leads nowhere').count(),
    0,
    link,
  );
};

export const outlineOf = page => page.locator('body').ariaSnapshot();
