import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newOwner} from '../testing/api.js';
import {button, follow, input, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {flick, hold} from '../testing/scheduleScreens.js';
import {waitFor} from '../testing/waitFor.js';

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
  // On a busy machine a slide can stand still for two frames, so wait for where it ends.
  const atRest = async (drop = 0) => {
    const transform = () =>
      grip.evaluate(
        view => view.closest('[style*=translateY]').style.transform,
      );
    await waitFor(
      async () => (await transform()) === `translateY(${drop}px)`,
      `a drop of ${drop}`,
    );
    return grip.boundingBox();
  };
  const {y} = await atRest();
  const below = distance => ({x: 180, y: y + 10 + distance});
  const pull = async distance => {
    const finger = await hold(page, below(0));
    await finger.moveTo(below(distance));
    assert.equal((await atRest(distance)).y, y + distance);
    await finger.release();
  };
  const answer = async choice => {
    await see(page, 'Discard your changes?');
    await button(page, choice).tap();
  };

  await pull(20);
  assert.equal((await atRest()).y, y);

  await input(page, 'Email').fill('ann@example.com');
  await pull(150);
  await answer('Keep editing');
  assert.equal((await atRest()).y, y);
  assert.equal(await input(page, 'Email').inputValue(), 'ann@example.com');

  // Chromium would spend the first tap after a flick on stopping its fling.
  await flick(page, below(0), below(300));
  await answer('Discard');
  await grip.waitFor({state: 'detached'});
});
