import assert from 'node:assert/strict';
import {test} from 'node:test';
import {nextOnAfterSaving} from '../records/repeatingInvoices/operations.js';
import {nextOverdueReminder} from './overdue.js';
import {turnFrom} from './turns.js';
import {nextVisitReminder} from './visits.js';

const business = {
  timeZone: 'Pacific/Auckland',
  overdueReminderDays: [14, 3],
  remindsOfVisits: true,
};
const customer = {email: 'dana@example.test'};
// 10:00 on March 10 in Auckland.
const NOW = '2026-03-09T21:00:00.000Z';

const unpaid = (dueDate, reminder) => ({
  status: 'sent',
  sentAt: '2026-01-01T00:00:00.000Z',
  dueDate,
  reminder: reminder && {to: customer.email, state: 'sent', ...reminder},
});

const dayFor = (invoices, now = NOW) =>
  nextOverdueReminder({business, customer, invoices}, now)?.day;

test("an overdue reminder falls on the rule's days, in the business's daytime", () => {
  assert.equal(dayFor([unpaid('2026-03-08')]), '2026-03-11');
  assert.equal(dayFor([unpaid('2026-01-08')]), '2026-03-10');
  assert.equal(
    dayFor([unpaid('2026-01-08')], '2026-03-10T04:00:00.000Z'),
    '2026-03-11',
  );
  assert.equal(dayFor([unpaid('2026-03-07', {at: NOW})]), '2026-03-21');
  assert.equal(dayFor([unpaid('2026-01-08', {at: NOW})]), undefined);
});

test('a customer who was just reminded is left a week, and an import a day', () => {
  assert.equal(
    dayFor([unpaid('2026-01-08', {at: NOW}), unpaid('2026-03-09')]),
    '2026-03-17',
  );
  assert.equal(
    dayFor([{...unpaid('2026-01-08'), createdAt: NOW}]),
    '2026-03-11',
  );
});

test('a reminder that bounced goes again only to a new address', () => {
  const bounced = to => [unpaid('2026-01-08', {at: NOW, state: 'failed', to})];
  assert.equal(dayFor(bounced(customer.email)), undefined);
  assert.equal(dayFor(bounced('old@example.test')), '2026-03-10');
});

test('work on days in a row is announced once', () => {
  const visits = ['09', '10', '11', '15'].map(day => ({
    id: day,
    startAt: `2026-03-${day}T20:00:00.000Z`,
    endAt: `2026-03-${day}T23:00:00.000Z`,
  }));
  const {day, about} = nextVisitReminder(
    {business, customer, job: {}, visits},
    NOW,
  );
  assert.deepEqual([day, about], ['2026-03-15', '2026-03-16']);
});

test("a turn keeps its day of the month, or takes a short month's last", () => {
  const leap = {startsOn: '2024-02-29', every: 'year', endsOn: '2028-02-29'};
  assert.deepEqual(
    ['2024-03-01', '2027-03-01', '2028-03-01'].map(from =>
      turnFrom(leap, from),
    ),
    ['2025-02-28', '2028-02-29', null],
  );
});

test('saving a contract repeats no turn, and loses none that is waiting', () => {
  const nextOn = state =>
    nextOnAfterSaving(
      {startsOn: '2025-01-31', every: 'month', ...state},
      '2026-03-31',
    );
  assert.equal(nextOn({}), '2026-03-31');
  assert.equal(nextOn({lastOn: '2026-03-31'}), '2026-04-30');
  assert.equal(
    nextOn({lastOn: '2026-01-31', nextOn: '2026-02-28'}),
    '2026-02-28',
  );
});
