// A finger on the schedule in a browser.
import {minuteOfTime} from '../domain/schedule/wallTime.js';
import {button} from './browser.js';

export const tile = (page, title) => button(page, new RegExp(`^${title}, `));

export const radio = (scope, name) =>
  scope.getByRole('radio', {name, exact: typeof name === 'string'});

export const openSchedule = async page => {
  await page.getByRole('tab', {name: 'Schedule'}).tap();
  await radio(page, 'Day').waitFor();
  return page;
};

// `down` is a share of the height.
export const pointIn = async (locator, down = 0.5) => {
  await locator.waitFor();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height * down};
};

// `column` is a part of its name, such as "Ann" or "Thu".
export const slotOf = (page, column, time) =>
  pointIn(
    button(page.getByTestId('time grid'), new RegExp(`^Book .*${column}`)),
    (minuteOfTime(time) + 5) / (24 * 60),
  );

const FRAME_SECONDS = 1 / 60;

// The events of a `quick` finger are dated a frame apart, however slow the machine is.
const touchDown = async (page, start, {quick} = {}) => {
  const session = await page.context().newCDPSession(page);
  let time = Date.now() / 1000;
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: quick ? (time += FRAME_SECONDS) : undefined,
    });
  let at = start;
  await send('touchStart', start);
  return {
    moveTo: async to => {
      for (const share of [0.1, 0.2, 0.7, 1]) {
        await send('touchMove', {
          x: at.x + (to.x - at.x) * share,
          y: at.y + (to.y - at.y) * share,
        });
      }
      at = to;
    },
    release: () => send('touchEnd'),
  };
};

// Gives the finger once the hold has counted. The page's own timers run in order, however slow it is.
export const hold = async (page, point) => {
  const finger = await touchDown(page, point);
  await page.evaluate(
    () =>
      new Promise(done => requestAnimationFrame(() => setTimeout(done, 320))),
  );
  return finger;
};

const carryAfter = start => async (page, from, to) => {
  const end = await to;
  const finger = await start(page, await from);
  await finger.moveTo(end);
  await finger.release();
};

export const drag = carryAfter(hold);

// A drag with no hold.
export const pull = carryAfter(touchDown);

// A drag that lifts at speed.
export const flick = carryAfter((page, point) =>
  touchDown(page, point, {quick: true}),
);

// `way` is 1 for onward and -1 for back.
export const swipe = async (
  page,
  way,
  over = page.getByTestId('time grid'),
) => {
  const {x, y} = await pointIn(over);
  const finger = await touchDown(page, {x: x + way * 90, y});
  await finger.moveTo({x: x - way * 90, y});
  await finger.release();
};

export const scrollBy = async (page, distance) => {
  const {x, y} = await pointIn(page.getByTestId('time grid'));
  const finger = await touchDown(page, {x, y});
  await finger.moveTo({x, y: y - distance});
  // A finger that has rested starts no fling, which would take the next touch.
  await page.waitForTimeout(150);
  await finger.release();
};

export const tapAt = async (page, point) => {
  const {x, y} = await point;
  await page.touchscreen.tap(x, y);
};

// Holding a visit without moving opens its menu.
export const fromMenu = async (page, title, action) => {
  await (await hold(page, await pointIn(tile(page, title)))).release();
  await button(page, action).tap();
};

// A phone keeps some controls in the header's menu.
export const fromOptions = async (page, inMenu, onTablet = inMenu) => {
  const menu = button(page, 'Schedule options');
  const tucked = await menu.isVisible();
  if (tucked) {
    await menu.tap();
  }
  await button(page, tucked ? inMenu : onTablet).tap();
};
