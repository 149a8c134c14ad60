import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMs, DAY_MS, MINUTE_MS} from '../calendar/calendar.js';
import {planReminders} from './reminders.js';

test("the soonest coming visits get reminders, within iOS's limit of 64", () => {
  const now = '2026-03-01T14:00:00.000Z';
  const visitOn = (day, jobId = 'open') => ({
    id: `${jobId} ${day}`,
    jobId,
    updatedAt: now,
    startAt: addMs(now, day * DAY_MS),
    endAt: addMs(now, day * DAY_MS + 60 * MINUTE_MS),
  });
  const plan = planReminders({
    visits: [
      ...Array.from({length: 100}, (_, index) => visitOn(90 - index)),
      visitOn(1, 'cancelled'),
      visitOn(1, 'deleted'),
    ],
    jobs: new Map([
      ['open', {id: 'open', status: 'scheduled'}],
      ['cancelled', {id: 'cancelled', status: 'cancelled'}],
    ]),
    leadMinutes: 15,
    now,
    timeZone: 'America/New_York',
  });
  assert.deepEqual(
    plan.map(reminder => reminder.at),
    Array.from({length: 60}, (_, index) =>
      addMs(now, (index + 1) * DAY_MS - 15 * MINUTE_MS),
    ),
  );
});

test('a visit booked or first heard of within the lead time gets one shorter reminder', () => {
  const plan = (updatedAt, now, held = []) =>
    planReminders({
      visits: [
        {
          id: 'visit',
          jobId: 'job',
          updatedAt,
          startAt: '2026-03-03T14:00:00.000Z',
          endAt: '2026-03-03T15:00:00.000Z',
        },
      ],
      jobs: new Map([['job', {id: 'job', status: 'scheduled'}]]),
      leadMinutes: 24 * 60,
      held: held.map(({id}) => id),
      now: `2026-03-${now}:00.000Z`,
      timeZone: 'America/New_York',
    });
  // Planned when the phone hears of it, and again just before the visit.
  const dueIf = (booked, heard) => {
    const updatedAt = `2026-03-${booked}:00.000Z`;
    const first = plan(updatedAt, heard);
    assert.deepEqual(plan(updatedAt, '03T13:45', first), first);
    return first[0].at.slice(8, 16);
  };
  assert.equal(dueIf('01T09:00', '01T09:00'), '02T14:00');
  assert.equal(dueIf('02T20:00', '02T20:00'), '03T13:30');
  assert.equal(dueIf('03T13:40', '03T13:40'), '03T13:50');
  assert.equal(dueIf('01T09:00', '03T08:00'), '03T13:30');
  assert.equal(dueIf('01T09:00', '03T13:35'), '03T13:50');
});
