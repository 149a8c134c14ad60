// The schedule with 20 people and 600 visits in the week.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {button, see} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {busyWeek} from '../testing/busyWeek.js';
import {THIS_MORNING} from '../testing/crew.js';
import {
  hold,
  openSchedule,
  pointIn,
  radio,
  slotOf,
  tile,
} from '../testing/scheduleScreens.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig({startAt: THIS_MORNING});

// Counts the elements rendered since the last call, in and outside the dragged visit.
// React keeps an element's props on it, and they are a new object after each render.
const renderedSince = page =>
  page.evaluate(() => {
    const dragged =
      '[data-testid="landing"], [data-testid="drag overlay"], [aria-label^="Job 141,"]';
    const counts = {dragged: 0, others: 0};
    for (const element of document.querySelectorAll('#root *')) {
      const props =
        element[
          Object.keys(element).find(key => key.startsWith('__reactProps'))
        ];
      counts[element.closest(dragged) ? 'dragged' : 'others'] += Number(
        props !== element.lastProps,
      );
      element.lastProps = props;
    }
    return counts;
  });

test('a drag renders only what is dragged, and reaches people who are off the screen', async () => {
  const owner = await busyWeek(rig.site);
  // The next minute, which redraws the now line, is then as far off as it can be.
  rig.site.clock.set(THIS_MORNING);
  const page = await openSchedule(
    await rig.openAs(owner, {screen: 'tabletOnSide'}),
  );
  await button(page, '14 more people, 84 visits').waitFor();
  await button(page, /^To book: /)
    .first()
    .waitFor();

  await waitFor(async () => {
    await (await hold(page, {x: 600, y: 20})).release();
    return !(await renderedSince(page)).others;
  }, 'the page to settle');
  const finger = await hold(page, await pointIn(tile(page, 'Job 141')));
  await finger.moveTo(await slotOf(page, 'Tech3 ', '12:55'));
  await see(page, 'Overlaps Job 183, 12:30 – 1:30 PM');
  const {dragged, others} = await renderedSince(page);
  assert.ok(dragged > 0);
  assert.equal(others, 0);

  const grid = await page.getByTestId('time grid').boundingBox();
  const {y} = await slotOf(page, 'Tech3 ', '12:55');
  await finger.moveTo({x: grid.x + grid.width - 8, y});
  await see(page.getByTestId('drag overlay'), /Tech([89]|1\d) Lee/);
  await finger.moveTo({x: grid.x + grid.width - 60, y: y + 64});
  await finger.release();
  await see(page, /Handed to Tech([89]|1\d) Lee, 1:30 PM/);

  await radio(page, 'Week').tap();
  await tile(page, 'Job 1').waitFor();
  assert.ok((await button(page, /^Job \d+,/).count()) < 150);
});
