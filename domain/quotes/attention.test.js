import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  hasLiveQuote,
  quotesAcceptedIn,
  quotesToBook,
  quotesToInvoice,
  quotesWaiting,
} from './attention.js';

const tableOf = all => ({
  get: id => all.find(record => record.id === id),
  by: (field, value) => all.filter(record => record[field] === value),
});

const sent = (id, jobId, more) => ({
  id,
  jobId,
  status: 'sent',
  validUntil: '2027-03-09',
  ...more,
});
const accepted = (id, jobId, answeredOn) =>
  sent(id, jobId, {status: 'accepted', answeredOn, answer: {at: answeredOn}});

const given = {
  today: '2027-03-09',
  jobs: tableOf([
    {id: 'lead', status: 'lead'},
    {id: 'cold', status: 'lead'},
    {id: 'off', status: 'cancelled'},
    {
      id: 'done',
      status: 'completed',
      completedAt: '2027-03-01',
      quotedAmount: '120',
    },
  ]),
  quotes: tableOf([
    sent('last day', 'lead'),
    sent('expired', 'cold', {validUntil: '2027-03-08'}),
    sent('replaced', 'cold', {replacedAt: '2027-03-01'}),
    sent('cancelled', 'off'),
    accepted('won', 'lead', '2027-03-01'),
    accepted('billed', 'done', '2027-02-28'),
    accepted('extra', 'done', '2027-03-05'),
  ]),
  invoices: tableOf([
    {jobId: 'done', status: 'paid', sentAt: '2027-03-02', total: 100, tax: 0},
  ]),
};

const idsOf = rows => rows.map(({record}) => record.id);

test('each quote is listed by what it waits for', () => {
  assert.deepEqual(idsOf(quotesWaiting(given)), ['last day']);
  assert.deepEqual(idsOf(quotesToBook(given)), ['won']);
  assert.deepEqual(idsOf(quotesToInvoice(given)), ['extra']);
  const march = {from: '2027-03-01', to: '2027-03-31'};
  assert.deepEqual(idsOf(quotesAcceptedIn(march, given.quotes)), [
    'won',
    'extra',
  ]);
  assert.deepEqual(
    ['lead', 'cold'].map(id => hasLiveQuote({id}, given)),
    [true, false],
  );
});
