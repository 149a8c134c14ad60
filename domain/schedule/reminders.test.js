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

test('a visit booked within the lead time still gets a reminder, and one booked before it gets no second', () => {
  const dueIfBooked = updatedAt =>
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
      now: '2026-03-03T13:45:00.000Z',
      timeZone: 'America/New_York',
    })[0].at;
  assert.equal(
    dueIfBooked('2026-03-01T09:00:00.000Z'),
    '2026-03-02T14:00:00.000Z',
  );
  assert.equal(
    dueIfBooked('2026-03-02T20:00:00.000Z'),
    '2026-03-03T13:30:00.000Z',
  );
  assert.equal(
    dueIfBooked('2026-03-03T13:40:00.000Z'),
    '2026-03-03T13:50:00.000Z',
  );
});
