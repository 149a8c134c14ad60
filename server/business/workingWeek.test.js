import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newOwner} from '../../testing/api.js';
import {newCrew} from '../../testing/crew.js';
import {startTestServer} from '../../testing/server.js';

let site, crew;
before(async () => {
  site = await startTestServer();
  crew = await newCrew(site);
});
after(() => site.stop());

test("a new business's week starts on its country's usual day", async () => {
  const startOf = async details =>
    (await newOwner(site, {weekStartsOn: undefined, ...details})).business
      .weekStartsOn;
  assert.equal(await startOf({}), 'sunday');
  assert.equal(
    await startOf({timeZone: 'Europe/London', phone: '020 7946 0000'}),
    'monday',
  );
});

test('a working week has a day in it, and hours that end after they start', async () => {
  const {owner, ann} = crew;
  for (const body of [{workDays: []}, {workEndsAt: '07:00'}]) {
    const answer = await owner.send('PATCH', '/business', body);
    assert.deepEqual(Object.keys(answer.body.fields), Object.keys(body));
  }
  await owner.patch('/business', {workDays: [' Saturday']});
  assert.deepEqual((await ann.get('/business')).workDays, ['saturday']);
});

test('a technician gets closures and their own time off, which must end after it starts', async () => {
  const {owner, ann, bob} = crew;
  const days = {firstDay: '2027-03-09', lastDay: '2027-03-09'};
  for (const [note, memberId] of [
    ['Closed'],
    ['Dentist', ann.member.id],
    ['Surgery', bob.member.id],
  ]) {
    await owner.post('/time-off', {...days, note, memberId});
  }
  const {items} = await ann.get('/time-off?from=2027-03-09&to=2027-03-10');
  assert.deepEqual(items.map(off => off.note).sort(), ['Closed', 'Dentist']);
  for (const body of [
    {lastDay: '2027-03-08'},
    {fromTime: '14:00', toTime: '13:00'},
  ]) {
    await assert.rejects(owner.post('/time-off', {...days, ...body}), {
      code: 'invalid',
    });
  }
});
