import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {newMember, newOwner} from '../../testing/api.js';
import {ON_POSTGRES, startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';
import {likelyReadOf} from './applyWrite.js';
import {commit} from './commit.js';

let site, owner;
before(async () => {
  site = await startTestServer();
  owner = await newOwner(site);
});
after(() => site.stop());

test("a write's likely read is its own record, or a create's link, and only if that is an id", () => {
  const id = randomUUID();
  assert.deepEqual(likelyReadOf('invoices.send', id), {kind: 'invoices', id});
  assert.deepEqual(likelyReadOf('jobs.create', undefined, {customerId: id}), {
    kind: 'customers',
    id,
  });
  assert.equal(likelyReadOf('jobs.update', 'a\0'), undefined);
  for (const body of [undefined, {title: id}, {customerId: [id]}]) {
    assert.equal(likelyReadOf('jobs.create', undefined, body), undefined);
  }
});

test(
  'a removal holds for a write that was waiting behind it',
  {skip: !ON_POSTGRES && 'needs PostgreSQL'},
  async () => {
    const manager = await newMember(site, owner, 'manager');
    const waitingForLock = `select 1 from pg_stat_activity
      where wait_event_type = 'Lock' and datname = current_database()`;
    let reply;
    await commit(
      site.server,
      {member: owner.member, request: 'test'},
      async ({books, run}) => {
        const {id} = await run(books.find('members', manager.member.id));
        books.change('members', id, {status: 'removed'});
        reply = manager.send('POST', '/customers', {name: 'Dana'});
        await waitFor(async () => (await site.sql(waitingForLock)).length);
      },
    );
    assert.equal((await reply).body.code, 'removed');
    assert.deepEqual((await owner.get('/customers')).items, []);
  },
);
