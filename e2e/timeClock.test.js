import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {toInstant} from '../domain/calendar/calendar.js';
import {newMember, newOwner} from '../testing/api.js';
import {answer} from '../testing/billingScreens.js';
import {button, follow, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {
  bookedJob,
  card,
  inMarch,
  onServer,
} from '../testing/dashboardScreens.js';

const rig = browserRig({startAt: inMarch(9, '09:00')});

let owner;
let sam;
beforeEach(async () => {
  owner = await newOwner(rig.site);
  sam = await newMember(rig.site, owner, 'technician', 'Sam Lee');
});

const entries = check => onServer(owner, '/time-entries', check);
const choose = (page, name) => page.getByRole('radio', {name}).last().tap();

test("a clock left running ends at its visit's end, and a wrong clock-in is put right", async () => {
  const job = await bookedJob(owner, sam, 'Boiler', [8, '13:00', '16:30']);
  const drain = await bookedJob(owner, sam, 'Drain', [9, '09:30', '11:00']);
  await sam.post('/time-entries', {
    jobId: job.id,
    startAt: inMarch(8, '13:00'),
  });
  const page = await rig.openAs(sam);
  await see(page, '1 shift to review');
  await see(card(page, 'Your visit'), 'Drain');
  await button(page, 'Clock in on this job').tap();
  await answer(page, 'Clock out and switch');
  await see(page, 'Clocked in · Drain');
  await see(page, /This week 3 h 3\d min/);
  await button(page, 'Undo').tap();

  await see(page, 'Left running?');
  await button(page, 'Clock out').tap();
  await see(page.getByRole('dialog'), 'When did you finish?');
  assert.equal(await input(page, 'Time finished').inputValue(), '16:30');
  await button(page.getByRole('dialog'), 'Clock out').tap();
  await see(page, 'This week 3 h 30 min');
  await seeNo(page, 'Needs attention');
  await entries(([{endAt}]) => endAt === toInstant(inMarch(8, '16:30')));

  await button(page, 'Choose a job').tap();
  assert.match(
    await page.getByRole('radio').first().innerText(),
    /Drain\s+Current visit/,
  );
  await choose(page, /Drain/);
  await button(page, 'Undo').tap();
  // A double tap must not clock straight out again.
  await button(page, 'Clock in').dblclick({delay: 80});
  await button(page, 'Change job').tap();
  await choose(page, 'General time');
  await see(page, 'Clocked in · General time');
  assert.equal(
    (await entries(items => items.some(entry => !entry.jobId))).length,
    2,
  );
  assert.equal((await owner.get(`/jobs/${drain.id}`)).status, 'scheduled');
});

test('changing job later in the day leaves the hours where they were worked', async () => {
  const job = await bookedJob(owner, sam, 'Drain', [9, '09:00', '11:00']);
  await sam.post('/time-entries', {startAt: inMarch(9, '07:00')});
  const page = await rig.openAs(sam);
  await button(page, 'Change job').tap();
  await choose(page, /Drain/);
  await button(page, 'Clock out and switch').tap();
  const both = await entries(items => items.length === 2);
  const [earlier, later] = [null, job.id].map(id =>
    both.find(entry => entry.jobId === id),
  );
  assert.deepEqual([earlier.endAt, later.endAt], [later.startAt, null]);

  // Time on a job that the office deletes meanwhile holds up no other time.
  const doomed = await bookedJob(owner, sam, 'Gutter', [9, '12:00', '13:00']);
  await see(page, 'Gutter');
  await owner.patch(`/time-entries/${later.id}`, {
    startAt: inMarch(9, '08:00'),
  });
  await see(card(page, 'Your clock'), /^1:\d\d:\d\d$/);
  await page.context().setOffline(true);
  await button(page, 'Change job').tap();
  await choose(page, /Gutter/);
  await button(page, 'Clock out and switch').tap();
  await see(page, 'Clocked in · Gutter');
  await owner.delete(`/jobs/${doomed.id}`);
  await page.context().setOffline(false);
  await see(page, '1 change refused');
  await entries(items => items.every(entry => entry.endAt));

  await button(page, 'Fix').tap();
  await button(card(page, 'Clock-in for Gutter'), 'Fix').tap();
  await input(page, 'Start time').fill('07:10');
  await input(page, 'End time').fill('07:40');
  await button(page, 'Save and send').tap();
  await see(page, 'It overlaps General time');
});

test('the clock asks about an overlap, a cancelled job and a deleted one', async () => {
  const [left, cancelled] = [
    await bookedJob(owner, sam, 'Boiler', [8, '09:00', '16:00']),
    await bookedJob(owner, sam, 'Gutter', [8, '07:00', '08:00']),
  ];
  const drain = await bookedJob(owner, sam, 'Drain', [9, '15:00', '16:00']);
  await sam.post('/time-entries', {
    jobId: left.id,
    startAt: inMarch(8, '10:00'),
    endAt: inMarch(8, '16:00'),
  });
  await sam.post('/time-entries', {startAt: inMarch(8, '09:00')});
  await owner.patch(`/jobs/${left.id}`, {assigneeIds: []});
  await owner.patch(`/jobs/${cancelled.id}`, {status: 'cancelled'});
  const page = await rig.openAs(sam);
  await button(page, 'Set time').tap();
  await button(page.getByRole('dialog'), 'Clock out').tap();
  await see(page, 'It overlaps An earlier job');
  await answer(page, 'Cancel');
  await input(page, 'Time finished').fill('10:00');
  await button(page.getByRole('dialog'), 'Clock out').tap();
  await see(page, 'Clocked out after 1 h 00 min');

  await follow(page, `jobs/${cancelled.id}?tab=time`);
  await button(page, 'Clock in').tap();
  await see(page, 'This job was cancelled');
  await answer(page, 'Clock in anyway');
  await entries(items => items.length === 3);
  await owner.delete(`/jobs/${cancelled.id}`);
  await follow(page, 'time');
  await see(page, 'Gutter was deleted');
  await button(page, 'Move or keep').tap();
  await choose(page, /Drain/);
  await seeNo(page, 'Gutter was deleted');
  await entries(items => items.some(entry => entry.jobId === drain.id));

  await button(page, /An earlier job/).tap();
  await button(page, 'Job: An earlier job').waitFor();
});

test('hours that met at the server are reviewed, and ones saved anyway are not', async () => {
  const day = {startAt: inMarch(8, '09:00'), endAt: inMarch(8, '16:00')};
  await sam.post('/time-entries', day);
  await owner.post('/time-entries', {...day, memberId: sam.member.id});
  const page = await rig.openAs(owner);
  await see(page, '2 shifts to review');
  await button(page, 'Review').tap();
  await page
    .getByText('Overlaps General time (9:00 AM – 4:00 PM)')
    .first()
    .waitFor();
  await button(page, 'Review').last().tap();
  await see(page, 'so that time counts twice');
  await page.getByRole('switch', {name: /These hours are right/}).tap();
  await button(page, 'Save').tap();
  await entries(items => items.some(entry => entry.reviewed));

  await follow(page, `time?who=${sam.member.id}`);
  await button(page, 'Add time').tap();
  await input(page, 'Day started').fill('2027-03-08');
  await input(page, 'Time started').fill('10:00');
  await input(page, 'Time finished').fill('11:00');
  await button(page, 'Save').tap();
  await see(page, '4:00 PM) and 1 more');
  await answer(page, 'Save anyway');
  await entries(items => items.length === 3);
  await see(card(page, 'Week total'), '15 h 00 min');
  await seeNo(page, 'Overlaps');
});

test("a manager reviews, adds, edits and deletes anyone's time", async () => {
  await sam.post('/time-entries', {
    startAt: inMarch(8, '03:00'),
    endAt: inMarch(8, '22:00'),
  });
  await sam.post('/time-entries', {
    startAt: '2026-06-02T12:00:00Z',
    endAt: '2026-06-02T15:15:00Z',
  });
  const page = await rig.openAs(
    await newMember(rig.site, owner, 'manager', 'Max'),
  );
  await button(page, 'Review').tap();
  await page.getByRole('switch', {name: /These hours are right/}).tap();
  await button(page, 'Save').tap();
  await button(page, 'Hours').waitFor();
  await seeNo(page, 'Needs attention');
  await button(page, 'Hours').tap();
  await see(page, 'Over 16 h, checked');

  await button(page, 'Add time').tap();
  await button(page, /^Person/).tap();
  await choose(page.getByRole('dialog'), 'Sam Lee');
  await input(page, 'Time started').fill('07:00');
  for (const [time, problem] of [
    ['06:00', 'cannot end before it starts'],
    ['18:00', 'has not come yet'],
  ]) {
    await input(page, 'Time finished').fill(time);
    await button(page, 'Save').tap();
    await see(page, problem);
  }
  await input(page, 'Day started').fill('2027-03-08');
  await seeNo(page, 'has not come yet');
  await input(page, 'Day started').fill('2027-03-09');
  await input(page, 'Time finished').fill('08:30');
  await button(page, 'Save').tap();
  await see(card(page, 'Week total'), '20 h 30 min');

  await button(page, /Over 16 h/).tap();
  await page.getByRole('switch', {checked: true}).waitFor();
  await input(page, 'Day finished').fill('2027-03-09');
  await input(page, 'Time finished').fill('08:00');
  await see(page, '29 h 00 min');
  await page.getByRole('switch', {checked: false}).waitFor();
  await button(page, 'Save').tap();
  await see(page, 'It overlaps General time (7:00 – 8:30 AM)');
  await answer(page, 'Cancel');
  await seeNo(page, 'It overlaps');
  await see(page, '29 h 00 min');
  await input(page, 'Day finished').fill('2027-03-08');
  await input(page, 'Time finished').fill('11:00');
  await button(page, 'Save').tap();
  await see(card(page, 'Week total'), /^9 h 30 min/);
  await button(page, /1 h 30 min/).tap();
  await button(page, 'Delete entry').tap();
  await button(page, 'Delete').tap();
  await see(card(page, 'Week total'), '8 h 00 min');
  await entries(
    items => items.length === 2 && items.every(entry => !entry.flagged),
  );

  await page.goto(`time?week=2026-06-01&who=${sam.member.id}`);
  await see(card(page, 'Week total'), '3 h 15 min');
});
