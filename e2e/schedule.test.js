// The schedule, by touch. The server's clock sets the app's, so it is always Tuesday, March 3.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '../domain/calendar/calendar.js';
import {button, input, SCREENS, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {newCrew, THIS_MORNING} from '../testing/crew.js';
import {
  drag,
  fromMenu,
  fromOptions,
  hold,
  openSchedule,
  pointIn,
  pull,
  radio,
  scrollBy,
  slotOf,
  swipe,
  tapAt,
  tile,
} from '../testing/scheduleScreens.js';
import {visitAt} from '../testing/visits.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig({startAt: THIS_MORNING});

const undo = async page => {
  await button(page, 'Undo').tap();
  await see(page, 'Undone');
};
const gone = locator => locator.waitFor({state: 'detached'});
const stripDay = (page, name) => button(page, new RegExp(`^${name} \\d+ `));
const submit = async (page, label) => {
  await button(page, label).tap();
  await gone(button(page, label));
};

for (const screen of ['phone', 'tabletOnSide']) {
  const open = async user => openSchedule(await rig.openAs(user, {screen}));

  test(`${screen}: finds its way through days, weeks, the list and people`, async () => {
    const {owner, ann, bob, book} = await newCrew(rig.site);
    await book('Sump pump', ann, '09:00');
    await book('Night shutoff', bob, '23:00', {minutes: 120});
    await book('Spring check', ann, '10:00', {day: '2026-04-15'});
    const page = await open(owner);

    await button(page, /^Ann (Lee )?1 h/).waitFor();
    await button(page, '1 from 11 PM').tap();
    await gone(button(page, '1 from 11 PM'));
    assert.ok(
      (await pointIn(tile(page, 'Night shutoff'))).y <
        page.viewportSize().height,
    );
    const nowLine = () => pointIn(page.getByTestId('now line'));
    const {y} = await nowLine();
    await scrollBy(page, -100);
    await waitFor(async () => (await nowLine()).y > y + 30);

    await swipe(page, 1);
    await see(page, 'Wed, Mar 4 · 1 visit');
    await tile(page, 'Night shutoff').waitFor();
    await button(page, 'Choose a date, Mar').tap();
    await button(page, 'Next month').tap();
    await button(page, 'Wed 15 April, 1 visit').tap();
    await tile(page, 'Spring check').tap();
    await page.getByRole('heading', {name: 'Spring check'}).waitFor();
    await page.getByRole('tab', {name: 'Schedule'}).last().tap();
    await see(page, 'Coming · 1 visit · 1 h');
    await button(page, 'Back').tap();
    await button(page, 'Today').tap();

    await radio(page, 'Week').tap();
    await see(page, 'Mar 2 – 8');
    await tile(page, 'Night shutoff').nth(1).waitFor();
    await fromOptions(page, 'Filter by person', 'Everyone');
    await radio(page, 'Ann Lee').tap();
    await gone(tile(page, 'Night shutoff').first());
    await radio(page, 'List').tap();
    await button(page, 'Go on to Wed, Apr 15').tap();
    await see(page, 'Spring check');

    await page.goto('schedule?day=2026-03-04');
    await see(page, 'Tomorrow · Wed, Mar 4');
    assert.ok(await radio(page, 'List').isChecked());
  });

  test(`${screen}: moves, resizes and hands over by dragging, and by taps`, async () => {
    const {owner, ann, bob, book, serverHas} = await newCrew(rig.site);
    const {jobId} = await book('Gas line', ann, '09:00');
    await book('Sump pump', bob, '11:00', {minutes: 120});
    const page = await open(owner);
    const gasLine = down => pointIn(tile(page, 'Gas line'), down);

    await page.taps();
    await drag(page, gasLine(), slotOf(page, 'Ann', '10:40'));
    await serverHas('Gas line', 'Ann 03-03 10:15-11:15');
    assert.equal(await page.taps(), 1);
    await drag(page, gasLine(0.9), slotOf(page, 'Ann', '11:35'));
    await serverHas('Gas line', 'Ann 03-03 10:15-11:45');

    const finger = await hold(page, await gasLine());
    await finger.moveTo(await slotOf(page, 'Bob', '10:55'));
    await see(page, 'Overlaps Sump pump, 11:00 AM – 1:00 PM');
    await finger.release();
    await serverHas('Gas line', 'Bob 03-03 10:15-11:45');
    const beside = await pointIn(button(page, /^Sump pump, .*Overlaps/));
    assert.ok(beside.x > (await gasLine()).x + 40);
    await undo(page);
    await serverHas('Gas line', 'Ann 03-03 10:15-11:45');
    assert.equal((await bob.send('GET', `/jobs/${jobId}`)).status, 404);

    await fromMenu(page, 'Gas line', 'Hand to someone else');
    await radio(page, /Olive Owner/).tap();
    await serverHas('Gas line', 'Olive 03-03 10:15-11:45');
    await fromMenu(page, 'Gas line', 'Edit visit');
    await input(page, 'Starts').fill('11:00');
    await input(page, 'Ends').fill('10:00');
    await button(page, 'Save').tap();
    await see(page, 'A visit must end after it starts.');
    await input(page, 'Ends').fill('12:00');
    await submit(page, 'Save');
    await serverHas('Gas line', 'Olive 03-03 11:00-12:00');

    // The grid scrolls while the finger rests at its edge, and a day in the strip keeps the time.
    const resting = await hold(page, await gasLine());
    await resting.moveTo(await pointIn(page.getByTestId('time grid'), 0.99));
    await see(
      page.getByTestId('landing'),
      /^([6-9]:.* PM|1.:.. (PM )?– (11:.. PM|Wed))/,
    );
    await resting.moveTo(await pointIn(stripDay(page, 'Wed')));
    await resting.release();
    await serverHas('Gas line', 'Olive 03-04 11:00-12:00');
    assert.ok((await pointIn(page.getByTestId('now line'))).y < 250);

    await radio(page, 'Week').tap();
    await drag(
      page,
      gasLine(),
      pointIn(button(page, /^Book (a visit|Olive Owner) on Fri/)),
    );
    await serverHas('Gas line', 'Olive 03-06 11:00-12:00');

    // The weeks go on turning for as long as the finger rests.
    const turning = await hold(page, await gasLine());
    await turning.moveTo(await pointIn(radio(page, 'List')));
    await turning.moveTo(await pointIn(page.getByText('Week after')));
    await seeNo(page, 'Mar 2 – 8');
    await turning.moveTo(
      await pointIn(button(page, /^Book (a visit|Olive Owner) on Mon/)),
    );
    await turning.release();
    await see(page, /^Moved to Mon, (?!Mar 2,).*, 11:00 AM$/);
  });

  test(`${screen}: books a new caller in 4 taps, jobs from the tray, and a crew over days`, async () => {
    const {owner, lead, serverHas} = await newCrew(rig.site);
    for (const title of ['Slow drain', 'Bath quote', 'Repipe']) {
      await lead(title);
    }
    const page = await rig.openAs(owner, {screen});
    await page.taps();
    await openSchedule(page);
    await tapAt(page, slotOf(page, 'Ann', '10:30'));
    await radio(page, 'New job').tap();
    await input(page, 'Customer').fill('Nina Caller');
    await input(page, 'Job title').fill('Burst pipe');
    await submit(page, 'Book');
    await serverHas('Burst pipe', 'Ann 03-03 10:30-11:30');
    assert.equal(await page.taps(), 4);

    if (screen === 'phone') {
      await button(page, 'To book 3').tap();
    }
    const oldest = button(page, /^To book: /).first();
    assert.equal(
      await oldest.getAttribute('aria-label'),
      'To book: Slow drain, Dana Ruiz, Lead',
    );
    await pull(page, pointIn(oldest), slotOf(page, 'Bob', '10:15'));
    await serverHas('Slow drain', 'Bob 03-03 10:15-11:15');
    await button(page, /^To book: Bath quote/).tap();
    await tapAt(page, slotOf(page, 'Olive', '10:00'));
    await serverHas('Bath quote', 'Olive 03-03 10:00-11:00');

    await drag(
      page,
      slotOf(page, 'Ann', '09:00'),
      slotOf(page, 'Ann', '10:55'),
    );
    await button(page, /^Job:/).tap();
    await radio(page, /Repipe/).tap();
    await see(page, /overlaps Burst pipe, .*10:30 – 11:30 AM/);
    await button(page, 'Who goes: Ann Lee').tap();
    await page
      .getByRole('checkbox', {name: /Bob Diaz Overlaps Slow drain, 10:15/})
      .tap();
    await button(page, 'Done').tap();
    await input(page, 'Days in a row').fill('3');
    await radio(page.getByLabel('Free: Together'), 'Thu 8:00 AM').tap();
    await see(page, '6 visits, the last on Mon, Mar 9, 2026');
    await submit(page, 'Book');
    await serverHas(
      'Repipe',
      ...['Ann', 'Bob'].flatMap(name =>
        ['05', '06', '09'].map(day => `${name} 03-${day} 08:00-10:00`),
      ),
    );
  });

  test(`${screen}: repeats a visit, then edits, skips, extends and ends the series`, async () => {
    const {owner, ann, book, serverHas} = await newCrew(rig.site);
    await book('Pool', ann, '10:00');
    const page = await open(owner);
    const nextWeek = async day => {
      await swipe(page, 1, page.getByTestId('week strip'));
      await see(page, `Tue, Mar ${day} ·`);
    };
    const seriesIs = (...days) =>
      serverHas(
        'Pool',
        'Ann 03-03 10:00-11:00',
        ...days.map(day => `Ann ${day} 11:00-12:00`),
      );

    await fromMenu(page, 'Pool', 'Edit visit');
    await radio(page, 'Weekly').tap();
    await input(page, 'Number of times').fill('60');
    await button(page, 'Save').tap();
    await see(page, 'Book a year at a time: 53 or fewer.');
    await input(page, 'Number of times').fill('4');
    await submit(page, 'Save');

    await nextWeek(10);
    await fromMenu(page, 'Pool', 'Edit visit');
    await radio(page, 'This and the following').tap();
    await input(page, 'Starts').fill('11:00');
    await submit(page, 'Save');
    await seriesIs('03-10', '03-17', '03-24');
    await fromMenu(page, 'Pool', 'Skip this one');

    await nextWeek(17);
    await fromMenu(page, 'Pool', 'Extend the series');
    await input(page, 'Number of times').fill('2');
    await submit(page, 'Extend');
    await seriesIs('03-17', '03-24', '03-31', '04-07');
    await fromMenu(page, 'Pool', 'Delete visit');
    await radio(page, 'This and the following').tap();
    await submit(page, 'Delete');
    await seriesIs();
    await undo(page);
    await seriesIs('03-17', '03-24', '03-31', '04-07');
  });

  test(`${screen}: a day moved with no signal goes as one write, and is marked for its technician`, async () => {
    const {owner, ann, bob, book, serverHas} = await newCrew(rig.site);
    await book('Gas line', ann, '10:00', {notes: 'Side gate'});
    await book('Hose bib', ann, '12:00');
    await book('Boiler', ann, '10:30', {day: '2026-03-04'});
    await book('Sump pump', bob, '11:00');
    const [page, field] = await Promise.all([open(owner), open(ann)]);
    await see(field, 'Side gate');
    await see(field, '12 Alder Ct');
    await button(field, 'Call Dana Ruiz').first().waitFor();
    assert.equal(
      await button(field, /Sump pump|Book|To book|Change visit/).count(),
      0,
    );

    await fromOptions(page, 'Move this day');
    await see(page, '1 clash on Wed, Mar 4');
    await see(page, 'Overlaps Boiler, 10:30 – 11:30 AM');
    await button(page, 'Move').tap();
    await see(page, '(212) 555-0142');
    await serverHas('Sump pump', 'Bob 03-04 11:00-12:00');
    await undo(page);
    await serverHas('Sump pump', 'Bob 03-03 11:00-12:00');
    await gone(button(page, /, Unsent$/).first());

    await page.context().setOffline(true);
    await fromOptions(page, 'Move this day');
    await button(page, 'Whose visits: Everyone').tap();
    await radio(page, 'Ann Lee').tap();
    await button(page, 'Move').tap();
    await button(page, 'Close').tap();
    await button(page, 'Calls').tap();
    await see(page, 'Wed, Mar 4, 12:00 – 1:00 PM');
    await button(page, 'Finish later').tap();
    await stripDay(page, 'Wed').tap();
    await button(page, /^Hose bib, .*Unsent/).waitFor();
    const sent = page.waitForResponse(
      response => response.request().method() !== 'GET',
    );
    await page.context().setOffline(false);
    const [move] = (await sent).request().postDataJSON().writes;
    assert.equal(move.body.writes.length, 2);
    await serverHas('Hose bib', 'Ann 03-04 12:00-13:00');
    await serverHas('Sump pump', 'Bob 03-03 11:00-12:00');

    await see(field, '2 visits changed');
    await button(field, /Moved Gas line/).waitFor();
    await button(field, 'Review').tap();
    await see(field, 'Was Tue, Mar 3, 12:00 – 1:00 PM');
    await button(field, 'Got it').tap();
    await seeNo(field, 'Moved');
  });
}

test('the visits of someone who has left are flagged until they are handed over', async () => {
  const {owner, ann, book, serverHas} = await newCrew(rig.site);
  await book('Gas line', ann, '15:00');
  await owner.delete(`/members/${ann.member.id}`);
  const page = await openSchedule(await rig.openAs(owner));
  await see(page, 'Someone who left still has 1 visit');
  await button(page, 'Hand over').tap();
  await button(page, 'Hand to someone else').tap();
  await radio(page, /Bob/).tap();
  await serverHas('Gas line', 'Bob 03-03 15:00-16:00');
  await seeNo(page, 'Someone who left');
});

test('on an upright tablet, a visit is dragged to Thursday 09:00 across the clock change, until the business is read-only', async t => {
  const {owner, ann, book, serverHas} = await newCrew(rig.site);
  await book('Gas line', ann, '11:00', {day: '2026-03-08'});
  const page = await openSchedule(
    await rig.openAs(owner, {screen: 'tablet', timezoneId: 'Asia/Tokyo'}),
  );
  await button(page, 'Ann Lee Free').tap();
  await radio(page, 'Week').tap();
  await drag(
    page,
    pointIn(tile(page, 'Gas line')),
    slotOf(page, 'Thu', '09:25'),
  );
  await serverHas('Gas line', 'Ann 03-05 09:00-10:00');

  t.after(() => rig.site.clock.set(THIS_MORNING));
  rig.site.clock.advance(40 * DAY_MS);
  await page.goto('schedule?day=2026-03-05');
  await radio(page, 'Day').tap();
  await gone(button(page, 'Book a visit'));
  assert.equal(await button(page, /^(Book|To book|Move this day)/).count(), 0);
  const start = await pointIn(tile(page, 'Gas line'));
  const finger = await hold(page, start);
  await finger.moveTo({...start, y: start.y + 64});
  assert.equal(await page.getByTestId('drag overlay').count(), 0);
});

test('in the month, a two-day job is dragged over a closure, and a day on a phone to another', async () => {
  const {owner, ann, bob, book, serverHas} = await newCrew(rig.site);
  const {jobId} = await book('Repipe', ann, '09:00', {day: '2026-03-04'});
  await owner.post(
    '/visits',
    visitAt('2026-03-05 09:00', 60, {jobId, assigneeId: bob.member.id}),
  );
  await owner.patch('/business', {weekStartsOn: 'sunday'});
  const page = await openSchedule(
    await rig.openAs(owner, {screen: 'tabletOnSide'}),
  );
  const day = name =>
    button(page.getByTestId('month'), new RegExp(`^${name},`));

  await button(page, 'Time off').tap();
  await button(page, 'Add the first').tap();
  await button(page, /^Who/).tap();
  await radio(page, /closed/).tap();
  await input(page, 'First day').fill('2026-03-30');
  await submit(page, 'Save');
  await button(page, 'Back').tap();
  await radio(page, 'Month').tap();
  await day('Mon, Mar 30, Closed').waitFor();
  await day('Sat, Apr 4').waitFor();

  const bar = await pointIn(tile(page, 'Repipe'));
  const wednesday = await pointIn(day('Wed, Mar 4'));
  await drag(page, {...bar, x: wednesday.x}, pointIn(day('Fri, Mar 27')));
  await serverHas('Repipe', 'Ann 03-27 09:00-10:00', 'Bob 03-31 09:00-10:00');
  const toast = await pointIn(page.getByText('2 visits moved to'));
  assert.ok(toast.y < wednesday.y);

  await page.setViewportSize(SCREENS.phone);
  await gone(tile(page, 'Repipe').first());
  await drag(page, pointIn(day('Fri, Mar 27')), pointIn(day('Thu, Mar 12')));
  await button(page, 'Move').tap();
  await button(page, 'Finish later').tap();
  await serverHas('Repipe', 'Ann 03-12 09:00-10:00', 'Bob 03-31 09:00-10:00');
  await day('Thu, Mar 12').tap();
  await see(page, 'Thu, Mar 12 · 1 visit');
});
