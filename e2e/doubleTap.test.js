import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newOwner} from '../testing/api.js';
import {button, input} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {openJobTab} from '../testing/documentScreens.js';

const rig = browserRig();

// Looks in the first frame without `gone`, since a busy machine could not tap that soon.
const buttonsHitOnceGone = async (page, gone, spots) => {
  const hit = page.evaluate(`(async () => {
    while (document.body.innerText.includes(${JSON.stringify(gone)})) {
      await new Promise(requestAnimationFrame);
    }
    return ${JSON.stringify(spots)}.map(({x, y}) =>
      document.elementFromPoint(x, y).closest('[role=button]')?.ariaLabel ?? null);
  })()`);
  await page.touchscreen.tap(spots[0].x, spots[0].y);
  return hit;
};

test('the second tap of a double tap on Save misses Clock in, while a tap elsewhere or later hits it', async () => {
  const owner = await newOwner(rig.site);
  const page = await rig.openAs(owner);
  await openJobTab(page, await newJob(owner), 'Time');
  const clockIn = await button(page, 'Clock in').boundingBox();
  await button(page, 'Job actions').tap();
  await button(page, 'Edit job').tap();
  await input(page, 'Job title').fill('Boiler');
  const save = await button(page, 'Save').boundingBox();
  const y = save.y + save.height / 2;
  const onBoth = {x: save.x + save.width - 20, y};
  const elsewhere = {x: clockIn.x + 10, y};

  assert.deepEqual(
    await buttonsHitOnceGone(page, 'Quoted amount', [onBoth, elsewhere]),
    [null, 'Clock in'],
  );
  await button(page, 'Clock in').tap({
    position: {x: onBoth.x - clockIn.x, y: y - clockIn.y},
  });
  await button(page, 'Clock out').waitFor();
});
