import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {newMember, newJob, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';
import {homeDialling} from '../db/migrations/006-home-dialling.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

test('a leading zero counts in a search, also for customers stored before the upgrade', async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const phones = {
    Dana: '212 555 0142',
    Eli: '212 555 1429',
    Mei: '+44 20 7946 0958',
  };
  for (const [name, phoneE164] of Object.entries(phones)) {
    const {id} = await owner.post('/customers', {name, phoneE164});
    await newJob(owner, {customerId: id, assigneeIds: [technician.member.id]});
  }
  const checkSearches = async () => {
    for (const member of [owner, technician]) {
      const found = async q =>
        (await member.get(`/customers?q=${q}`)).items.map(({name}) => name);
      assert.deepEqual(await found('0142'), ['Dana']);
      assert.deepEqual(await found('020-79'), ['Mei']);
    }
  };
  await checkSearches();

  const asBefore = "'mei +442079460958'";
  await site.sql(
    `update customers set "searchText" = ${asBefore}, "technicianText" = ${asBefore} where name = 'Mei'`,
  );
  await homeDialling(site.server.db);
  await checkSearches();
});
