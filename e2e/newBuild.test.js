// The server is upgraded under a browser that has the app installed for offline use.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {newOwner} from '../testing/api.js';
import {
  button,
  follow,
  input,
  installedForOffline,
  see,
  seeNo,
} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {temporaryFolder} from '../testing/cleanUp.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig();

// As a build would: every script gets a new name, and the page a new revision.
const nextBuildOf = appDir => {
  const folder = temporaryFolder();
  const renamed = text => text.replace(/(-[\w-]{8})\.js\b/g, '$1-next.js');
  fs.mkdirSync(path.join(folder, 'assets'));
  for (const file of fs
    .readdirSync(appDir, {recursive: true})
    .filter(path.extname)) {
    const bytes = fs.readFileSync(path.join(appDir, file));
    fs.writeFileSync(
      path.join(folder, renamed(file)),
      /\.(js|html)$/.test(file)
        ? renamed(String(bytes)).replaceAll('revision:"', 'revision:"next')
        : bytes,
    );
  }
  return folder;
};

const runsNextBuild = page =>
  page.evaluate('!!document.querySelector(\'script[src$="-next.js"]\')');

test('a new build is offered and taken on reload, and no form or queue is lost', async () => {
  const {site} = rig;
  const owner = await newOwner(site);
  const page = await rig.openAs(owner, {serviceWorkers: 'allow'});
  await installedForOffline(page);
  await follow(page, 'customer-form');
  await input(page, 'Name').fill('Half typed');
  await seeNo(page, 'A new version');

  await site.halt();
  site.settings.appDir = nextBuildOf(site.settings.appDir);
  await site.resume();
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await see(page, 'A new version is ready. Save your changes first.');

  const asked = page.waitForEvent('dialog');
  await page.evaluate('void setTimeout(() => location.reload())');
  await (await asked).dismiss();
  assert.equal(await input(page, 'Name').inputValue(), 'Half typed');

  const tab = await page.context().newPage();
  await tab.goto('./');
  assert.equal(await runsNextBuild(tab), true);
  await seeNo(tab, 'A new version');
  await tab.close();

  await page.context().setOffline(true);
  await button(page, 'Save').tap();
  assert.equal(await runsNextBuild(page), false);
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').tap()]);
  assert.equal(await runsNextBuild(page), true);
  await see(page, 'Offline. 1 saved on this phone.');
  await seeNo(page, 'A new version');

  await page.context().setOffline(false);
  await waitFor(
    async () => (await owner.get('/customers')).items[0]?.name === 'Half typed',
  );
});
