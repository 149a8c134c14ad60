// POST /queue: a result for each write, and mail that waits for the rest.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {MINUTE_MS} from '../../domain/calendar/calendar.js';
import {freshEmail, newJob, newOwner, sentInvoice} from '../../testing/api.js';
import {mailsTo} from '../../testing/mailbox.js';
import {startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';

let site, owner;
before(async () => {
  site = await startTestServer({startAt: '2027-03-09T15:00:00Z'});
  owner = await newOwner(site);
});
after(() => site.stop());

const write = (method, path, body, more) => ({
  key: randomUUID(),
  method,
  path,
  body,
  ...more,
});
const newCustomer = (body, more) => write('POST', '/customers', body, more);
const send = async (writes, more) =>
  (await owner.post('/queue', {writes, more})).results;
const outcomesOf = results =>
  results.map(({counter, refusal}) =>
    counter ? 'saved' : (refusal?.code ?? 'skipped'),
  );

test('a refusal holds up only the writes that need it', async () => {
  const refused = newCustomer({name: ''});
  const follower = newCustomer({name: 'Follower'}, {needs: [refused.key]});
  const results = await send([
    refused,
    follower,
    newCustomer({name: 'Next in line'}, {needs: [follower.key]}),
    newCustomer({name: 'Other'}),
    write('POST', '/auth/signout'),
  ]);
  assert.deepEqual(outcomesOf(results), [
    'invalid',
    'skipped',
    'skipped',
    'saved',
    'invalid',
  ]);
  assert.deepEqual(Object.keys(results[0].refusal.fields), ['name']);
  const stopped = await send([
    {...refused, stopIfRefused: true},
    newCustomer({name: 'Held'}),
  ]);
  assert.deepEqual(outcomesOf(stopped), ['invalid']);
  assert.deepEqual(
    (await owner.get('/customers')).items.map(({name}) => name),
    ['Other'],
  );
});

test('a write is not doubled when it comes again, alone or in a group', async () => {
  const once = newCustomer({name: 'Once'});
  await owner.post(once.path, once.body, {'Idempotency-Key': once.key});
  const [first, second] = await Promise.all([send([once]), send([once])]);
  assert.deepEqual(first, second);
  assert.equal((await owner.get('/customers?q=Once')).items.length, 1);
});

test('a late copy of a request does not save what the first refused', async () => {
  const startAt = site.clock.now();
  const running = await owner.post('/time-entries', {startAt});
  const clockIn = write('POST', '/time-entries', {startAt});
  const writes = [clockIn, write('DELETE', `/time-entries/${running.id}`)];
  assert.deepEqual(outcomesOf(await send(writes)), [
    'already_clocked_in',
    'saved',
  ]);
  assert.deepEqual(outcomesOf(await send(writes)), ['skipped', 'saved']);
  assert.deepEqual(outcomesOf(await send([clockIn])), ['saved']);
});

test('too many writes, or too many steps in all, are refused at once', async () => {
  const many = Array.from({length: 101}, () => newCustomer({name: 'Many'}));
  await assert.rejects(send(many), {code: 'invalid'});
  const writes = Array(1001).fill({method: 'DELETE', path: '/visits/x'});
  await assert.rejects(
    send([1, 2].map(() => write('POST', '/batch', {writes}))),
    {code: 'too_large'},
  );
});

const emailing = async () => {
  const {id} = await sentInvoice(owner, (await newJob(owner)).id, 216.5);
  const email = freshEmail('customer');
  await send([write('POST', `/invoices/${id}/send`, {email})], true);
  return {
    id,
    mail: () =>
      waitFor(async () => (await mailsTo(site, email))[0], 'the mail'),
  };
};

test('mail waits while more groups come, and says what is true after the last', async () => {
  const {id, mail} = await emailing();
  for (let group = 0; group < 3; group += 1) {
    site.clock.advance(1.5 * MINUTE_MS);
    site.server.mailer.wake();
    await send([newCustomer({name: 'Between'})], true);
  }
  const paid = {
    invoiceId: id,
    amount: 216.5,
    date: site.clock.now().slice(0, 8) + '01',
    method: 'cash',
  };
  await send([write('POST', '/payments', paid)]);
  assert.match((await mail()).text, /Paid in full/);
});

test('mail still leaves when its device drops off', async () => {
  const {mail} = await emailing();
  site.clock.advance(2 * MINUTE_MS);
  site.server.mailer.wake();
  assert.match((await mail()).text, /Balance due: \$216\.50/);
});
