import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {LIMITS, RATES} from '../../domain/limits.js';
import {
  clientFor,
  freshEmail,
  newJob,
  newOwner,
  PASSWORD,
  sentInvoice,
} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site, owner, job;
before(async () => {
  site = await startTestServer({
    env: {TRUST_PROXY: 'loopback', TRIAL_MAILS_PER_DAY: '1000'},
  });
  owner = await newOwner(site);
  job = await newJob(owner);
});
after(() => site.stop());

const from = (address, path, body, to = site) =>
  clientFor(to).send('POST', path, body, {'X-Forwarded-For': address});

// Spares the test hundreds of password hashes.
const leaveOneTry = rate =>
  site.sql(
    `update throttles set count = ${RATES[rate].times - 1} where key like '${rate} %'`,
  );

const assertLimited = ({status, body, headers}, reason) => {
  assert.deepEqual([status, body.code], [429, 'rate_limited']);
  assert.match(body.message, reason);
  assert.ok(headers['retry-after'] > 0);
};

test('a value at its limit is taken, and one past it is refused at its field', async () => {
  const line = {description: 'Work', qty: 1, unitPrice: 1};
  const customer = fields =>
    owner.send('POST', '/customers', {name: 'Dana', ...fields});
  const invoice = lines =>
    owner.send('POST', '/invoices', {jobId: job.id, taxRatePct: 0, lines});
  const expense = fields =>
    owner.send('POST', '/expenses', {
      amount: 1,
      category: 'fuel',
      date: '2025-03-10',
      ...fields,
    });
  for (const [field, sendPastBy] of [
    ['name', over => customer({name: 'x'.repeat(LIMITS.name + over)})],
    ['notes', over => customer({notes: 'x'.repeat(LIMITS.longText + over)})],
    ['lines', over => invoice(Array(LIMITS.invoiceLines + over).fill(line))],
    [
      'lines',
      over => invoice([{...line, qty: 1 + over, unitPrice: LIMITS.amount}]),
    ],
    ['amount', over => expense({amount: over ? '10000000000' : LIMITS.amount})],
    ['date', over => expense({date: `${LIMITS.lastYear + over}-12-31`})],
    [
      'to',
      over =>
        owner.send(
          'GET',
          `/reports?from=2001-01-01&to=${2000 + LIMITS.reportYears + over}-12-31`,
        ),
    ],
  ]) {
    assert.ok((await sendPastBy(0)).status < 300, field);
    const {status, body} = await sendPastBy(1);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
  const {status, body} = await customer({notes: 'x'.repeat(LIMITS.bodyBytes)});
  assert.deepEqual([status, body.code], [413, 'too_large']);
});

test('only wrong passwords count against a network, and only for a while', async () => {
  const office = '203.0.113.7';
  const guess = address =>
    from(address, '/auth/signin', {email: freshEmail(), password: 'a guess'});
  const signIn = () =>
    from(office, '/auth/signin', {email: owner.email, password: PASSWORD});
  await guess(office);
  await leaveOneTry('wrongPasswordsFromNetwork');
  for (let person = 0; person < 3; person++) {
    assert.equal((await signIn()).status, 200);
    assert.equal(
      (await from(office, '/auth/signin', {pendingToken: 'waiting'})).status,
      403,
    );
  }
  assert.equal((await guess(office)).status, 401);
  for (const same of [
    `${office}:5050`,
    `::ffff:${office}`,
    `127.0.0.1, ${office}`,
  ]) {
    assertLimited(await guess(same), /wrong passwords.*1\d minutes/);
  }
  assert.equal((await guess('203.0.113.8')).status, 401);
  site.clock.advance(RATES.wrongPasswordsFromNetwork.ms);
  assert.equal((await signIn()).status, 200);
});

test("sign-ups and reset links are limited by network, which is a subscriber's whole IPv6 range", async () => {
  const ask = (address, path = '/auth/signup') =>
    from(address, path, {email: freshEmail(), password: PASSWORD});
  await ask('2001:db8::1');
  await leaveOneTry('accountMailsFromNetwork');
  assert.equal((await ask('2001:db8::2')).status, 202);
  assertLimited(await ask('2001:db8::3'), /Too many emails/);
  assertLimited(await ask('2001:db8::4', '/auth/forgot'), /Too many emails/);
  assert.equal((await ask('2001:db8:0:1::1')).status, 202);
});

test('X-Forwarded-For is believed only from a trusted proxy', async context => {
  const direct = await startTestServer();
  context.after(direct.stop);
  await from('203.0.113.7', '/auth/forgot', {email: freshEmail()}, direct);
  assert.deepEqual(
    await direct.sql("select key from throttles where key like '%203.0.113.7'"),
    [],
  );
});

test("a business's outgoing mail is limited, and its other work goes on", async () => {
  const {id} = await sentInvoice(owner, job.id, 10);
  const invite = () =>
    owner.send('POST', '/invites', {email: freshEmail(), role: 'manager'});
  const emailAgain = times =>
    owner.send('POST', '/batch', {
      writes: Array(times).fill({
        method: 'POST',
        path: `/invoices/${id}/send`,
        body: {email: freshEmail()},
      }),
    });
  await site.server.mailer.stop();
  assert.equal((await emailAgain(RATES.mailsFromBusiness.times)).status, 200);
  assertLimited(await emailAgain(1), /Too many emails/);
  assertLimited(await invite(), /Too many emails/);
  assert.equal((await sentInvoice(owner, job.id, 10)).number, 'INV-0002');
  site.clock.advance(RATES.mailsFromBusiness.ms);
  assert.equal((await invite()).status, 201);
  await site.sql('delete from mails');
});

test('expired sign-ins, links and counts are swept away', async () => {
  site.clock.advance(91 * DAY_MS);
  await owner.get('/me');
  await site.halt();
  await site.resume();
  const left = async table => (await site.sql(`select * from ${table}`)).length;
  assert.deepEqual(
    await Promise.all(['sessions', 'tickets', 'throttles'].map(left)),
    [1, 0, 0],
  );
});
