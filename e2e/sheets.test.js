import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newOwner} from '../testing/api.js';
import {button, follow, input, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {hold} from '../testing/scheduleScreens.js';

const rig = browserRig();

test('a sheet follows its handle, and a long pull closes it once what was typed may go', async () => {
  const page = await rig.openAs(await newOwner(rig.site), {
    reducedMotion: 'no-preference',
  });
  await follow(page, 'team');
  await button(page, /^Invite/)
    .first()
    .tap();
  const grip = page.getByTestId('sheet-grip');
  const atRest = async () => {
    await (await grip.elementHandle()).waitForElementState('stable');
    return grip.boundingBox();
  };
  const {y} = await atRest();
  const pull = async distance => {
    const finger = await hold(page, {x: 180, y: y + 10});
    await finger.moveTo({x: 180, y: y + 10 + distance});
    assert.equal((await atRest()).y, y + distance);
    await finger.release();
  };

  await pull(20);
  assert.equal((await atRest()).y, y);

  await input(page, 'Email').fill('ann@example.com');
  await pull(150);
  await see(page, 'Discard your changes?');
  await button(page, 'Keep editing').tap();
  assert.equal((await atRest()).y, y);
  assert.equal(await input(page, 'Email').inputValue(), 'ann@example.com');

  await pull(150);
  await button(page, 'Discard').tap();
  await grip.waitFor({state: 'detached'});
});
