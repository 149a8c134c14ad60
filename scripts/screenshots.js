// `npm run screenshots` redraws the README's pictures from the demo business.
import fs from 'node:fs';
import sharp from 'sharp';
import {seedDemo} from '../server/demo/seed.js';
import {clientFor, PASSWORD} from '../testing/api.js';
import {launchBrowser, openPage, see, signInOn} from '../testing/browser.js';
import {startTestServer} from '../testing/server.js';
import {inProject} from './project.js';
import {buildIfNeeded} from './readiness.js';

const A_THURSDAY_MORNING = '2027-03-25T13:40:00Z';
const FOLDER = inProject('docs/pictures');
const SCALE = 1.5;
const GAP = 24;

const sideBySide = async (name, shots) => {
  const {width, height} = await sharp(shots[0]).metadata();
  await sharp({
    create: {
      width: (width + GAP) * shots.length + GAP,
      height: height + 2 * GAP,
      channels: 3,
      background: '#DCE3EC',
    },
  })
    .composite(
      shots.map((input, at) => ({
        input,
        left: GAP + at * (width + GAP),
        top: GAP,
      })),
    )
    .png({palette: true})
    .toFile(`${FOLDER}/${name}.png`);
};

await buildIfNeeded();
const site = await startTestServer({startAt: A_THURSDAY_MORNING});
const browser = await launchBrowser();

const shot = async (user, link, shown, screen) => {
  const page = await signInOn(
    await openPage(browser, site, {screen, deviceScaleFactor: SCALE}),
    user,
  );
  await page.goto(link);
  await see(page, shown);
  // Thumbnails arrive after the text, and nothing on the page says when.
  await page.waitForTimeout(2000);
  return page.screenshot().finally(() => page.context().close());
};

try {
  const [owner, , technician] = await seedDemo(site, {password: PASSWORD});
  const {items} = await clientFor(site, owner).get('/jobs?q=remodel');
  fs.mkdirSync(FOLDER, {recursive: true});
  await sideBySide('phone', [
    await shot(owner, 'dashboard', 'Open jobs'),
    await shot(technician, 'dashboard', 'Receipt'),
    await shot(owner, 'schedule', 'Bathroom remodel'),
    await shot(owner, `jobs/${items[0].id}?tab=documents`, 'Before'),
  ]);
  await sideBySide('tablet', [
    await shot(owner, 'schedule', 'Bathroom remodel', 'tabletOnSide'),
  ]);
} finally {
  await browser.close();
  await site.stop();
}
