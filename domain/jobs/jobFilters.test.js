import assert from 'node:assert/strict';
import {test} from 'node:test';
import {searchJobs} from './jobFilters.js';

test("a job is found by its customer's words as they stand now", () => {
  const jobs = [{title: 'Sump pump', customerId: 'dana'}];
  const finds = (query, customer) =>
    searchJobs(jobs, () => customer, query).length > 0;
  assert.ok(finds('pump'));
  assert.ok(!finds('pump ruiz'));
  assert.ok(finds('pump ruiz', {name: 'Dana Ruiz'}));
  assert.ok(finds('pump walsh', {name: 'Dana Walsh'}));
  assert.ok(!finds('ruiz', {name: 'Dana Walsh'}));
});
