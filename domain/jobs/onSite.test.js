import assert from 'node:assert/strict';
import {test} from 'node:test';
import {itemsIn, itemsToAdd} from './checklist.js';
import {placesOf, siteAt} from './places.js';
import {entryToWrapUp, waitingWrapUp} from './wrapUps.js';

const at = time => `2027-03-09T${time}:00.000Z`;
const tableOf = all => ({by: () => all, get: () => all[0]});
const JOB = {id: 'job', status: 'in_progress'};

test('a pasted list loses its bullets, and what is still to do is not added twice', () => {
  const texts = itemsIn(
    '1. Drain\r\n\n- [ ] Flue \n• Test\n1.5 bar on the gauge',
  );
  const present = [
    {text: 'drain', done: false, position: 4, createdAt: '', id: 'a'},
    {text: 'Flue', done: true, position: 1, createdAt: '', id: 'b'},
  ];
  assert.deepEqual(itemsToAdd(present, texts), [
    {text: 'Flue', position: 5},
    {text: 'Test', position: 6},
    {text: '1.5 bar on the gauge', position: 7},
  ]);
});

test('an address finds its site however it is typed, and never a neighbour', () => {
  const sites = [{address: '12 Alder Ct'}, {address: '12 Alder Ct, Unit 4'}];
  for (const [typed, site] of [
    ['12 alder ct.', sites[0]],
    ['12 Alder Ct, Unit 45', sites[0]],
    ['12 Alder Ct unit #4', sites[1]],
    ['112 Alder Ct', undefined],
    ['', undefined],
  ]) {
    assert.equal(siteAt(sites, typed), site, typed);
  }
  const jobs = ['12 ALDER CT', '7 Quarry Ln', '7 Quarry Ln.', ''].map(
    address => ({address, createdAt: ''}),
  );
  assert.deepEqual(
    placesOf({address: null}, [sites[0]], jobs).map(({address}) => address),
    ['12 Alder Ct', '7 Quarry Ln'],
  );
});

test('the latest wrap-up waits until the job is finished, booked again or dismissed', () => {
  const said = (outcome, more) => ({outcome, createdAt: at('12:00'), ...more});
  const past = {createdAt: at('07:00'), startAt: at('09:00')};
  const coming = {createdAt: at('07:00'), startAt: at('15:00')};
  const booked = {createdAt: at('13:00'), startAt: at('15:00')};
  for (const [wrapUps, visit, expected, job = JOB] of [
    [[said('done')], coming, 'done'],
    [[said('done')], booked, 'done'],
    [[said('done', {dismissed: true})], past],
    [[said('done')], past, undefined, {...JOB, status: 'completed'}],
    [[said('another_visit')], past, 'another_visit'],
    [[said('another_visit')], coming, 'another_visit'],
    [[said('another_visit')], {...coming, startAt: '2027-03-10T08:00:00.000Z'}],
    [[said('another_visit')], booked],
    [
      [said('another_visit'), said('done', {createdAt: at('14:00')})],
      past,
      'done',
    ],
  ]) {
    const tables = {wrapUps: tableOf(wrapUps), visits: tableOf([visit])};
    assert.equal(waitingWrapUp(job, tables)?.outcome, expected);
  }
});

test('a wrap-up is offered for the job just left, unless it has one or work goes on', () => {
  const left = {jobId: 'job', startAt: at('08:00'), endAt: at('10:00')};
  const running = jobId => ({jobId, startAt: at('10:00'), endAt: null});
  for (const [entries, wrappedAt, now, expected] of [
    [[left, running('next')], '07:00', '11:00', left],
    [[left, running('job')], '07:00', '11:00'],
    [[left], '09:55', '11:00'],
    [[left], '07:00', '22:00'],
  ]) {
    const tables = {
      jobs: tableOf([JOB]),
      wrapUps: tableOf([{createdAt: at(wrappedAt)}]),
    };
    assert.equal(entryToWrapUp(entries, tables, at(now)), expected);
  }
});
