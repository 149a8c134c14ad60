import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newJob, newMember, newOwner, subscribe} from '../../testing/api.js';
import {tryCommand} from '../../testing/commands.js';
import {startTestServer} from '../../testing/server.js';
import {grantPlan} from '../subscription/grants.js';

let site;
before(async () => {
  site = await startTestServer({startAt: '2020-01-01T12:00:00Z'});
});
after(() => site.stop());

const grant = (...words) => {
  const {dataDir, databaseUrl} = site.settings;
  const env = {DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? ''};
  return tryCommand(env, 'grant-plan', ...words);
};

test("a grant lasts to the end of its day in the business's zone, for that business alone", async () => {
  const [owner, other] = [await newOwner(site), await newOwner(site)];
  const manager = await newMember(site, owner, 'manager');
  const typed = [owner.email.toUpperCase(), 'Crew', '--until', '2090-01-31'];
  assert.match((await grant(...typed)).output, /Crew plan to the end of/);
  for (const [words, reason] of [
    [[manager.email, 'solo'], /not the owner/],
    [[owner.email, 'gold'], /solo, crew, unlimited/],
    [[owner.email, 'solo', '--until', '2090-02-30'], /real date/],
    [[owner.email, 'solo', '--until', '2021-01-01'], /has passed/],
  ]) {
    const {code, output} = await grant(...words);
    assert.equal(code, 1);
    assert.match(output, reason);
  }

  site.clock.set('2090-02-01T04:59:00Z');
  assert.equal((await owner.get('/business')).plan, 'crew');
  await newJob(owner);
  await assert.rejects(newJob(other), {code: 'read_only'});
  site.clock.set('2090-02-01T05:00:00Z');
  await assert.rejects(newJob(owner), {code: 'read_only'});
});

test('a grant replaces a test purchase, has no end unless given one, and can be taken back', async () => {
  const owner = await newOwner(site);
  const give = plan => grantPlan(site.server, owner.business.id, plan);
  await subscribe(owner, {plan: 'unlimited'});
  assert.equal((await give('solo')).plan, 'solo');
  site.clock.set('2099-01-01T00:00:00Z');
  await newJob(owner);
  await give('none');
  await assert.rejects(newJob(owner), {code: 'read_only'});
});
