// A whole booking, by touch. It is Tuesday, March 3, and the clocks go forward on Sunday.
import {test} from 'node:test';
import {button, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {newCrew, THIS_MORNING} from '../testing/crew.js';
import {fromMenu, openSchedule, radio} from '../testing/scheduleScreens.js';

const rig = browserRig({startAt: THIS_MORNING});

test('a two-week job for two is put back a week in 4 taps, offline, and each technician sees one change', async () => {
  const {owner, ann, bob, lead, serverHas} = await newCrew(rig.site);
  const job = await lead('Reroof');
  await owner.patch(`/jobs/${job.id}`, {
    assigneeIds: [ann.member.id, bob.member.id],
  });
  const jobIsOn = dates =>
    serverHas(
      'Reroof',
      ...['Ann', 'Bob'].flatMap(name =>
        dates.split(' ').map(date => `${name} 03-${date} 10:00-12:00`),
      ),
    );
  const page = await rig.openAs(owner);
  await page.goto(
    `visit-form?jobId=${job.id}&day=2026-03-03&time=10:00&minutes=120`,
  );
  await input(page, 'Days in a row').fill('10');
  await see(page, '20 visits, the last on Mon, Mar 16, 2026');
  await button(page, 'Book').tap();
  await jobIsOn('03 04 05 06 09 10 11 12 13 16');
  const fields = await Promise.all(
    [ann, bob].map(async user => openSchedule(await rig.openAs(user))),
  );
  await openSchedule(page);

  await page.context().setOffline(true);
  await fromMenu(page, 'Reroof(?=.*Ann Lee)', 'Put back');
  await radio(page, '1 week').tap();
  await see(page.getByLabel('Preview'), 'Ann Lee, Bob Diaz · was Mon, Mar 16');
  await button(page, 'Move').tap();
  await see(page, '20 visits moved');

  await page.context().setOffline(false);
  await jobIsOn('10 11 12 13 16 17 18 19 20 23');
  for (const field of fields) {
    await see(field, 'Reroof: 10 visits moved');
    await button(field, 'Review').tap();
    await see(field, 'Tue, Mar 10 – Mon, Mar 23, 10:00 AM – 12:00 PM');
    await see(field, 'Was Tue, Mar 3 – Mon, Mar 16');
    await button(field, 'Got it').tap();
    await seeNo(field, 'visits moved');
  }

  // A deleted job has left the device, and Review still names it.
  await owner.delete(`/jobs/${job.id}`);
  await see(fields[0], 'Reroof: 10 visits removed');
});
