import assert from 'node:assert/strict';
import {after, afterEach, before, test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {DAY_MS, HOUR_MS} from '../../domain/calendar/calendar.js';
import {
  clientFor,
  freshEmail,
  newJob,
  newOwner,
  sentInvoice,
  subscribe,
} from '../../testing/api.js';
import {linkFor} from '../../testing/mailbox.js';
import {startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';
import {MOST_ATTEMPTS} from './deliver.js';
import {heldMail, MOST_FAULTS, releaseMail} from './held.js';
import {LETTERS} from './letters.js';
import {queueMail} from './queue.js';
import {createSender} from './transport.js';

let site;
before(async () => {
  site = await startTestServer({env: {TRIAL_MAILS_PER_DAY: '3'}});
  site.server.log.error = line => site.logged.push(line);
});
after(() => {
  delete LETTERS.trial;
  return site.stop();
});

const queue = (businessId, to = freshEmail()) =>
  queueMail(site.server.db, site.clock.now(), {
    type: 'trial',
    to,
    details: {},
    businessId,
  });

const eventually = check =>
  waitFor(() => {
    site.server.mailer.wake();
    return check();
  });

// Mail that one test leaves under way would be counted by the next.
afterEach(() =>
  eventually(
    async () =>
      !(await site.server.db.selectFrom('mails').select('id').execute()).length,
  ),
);

const invoiceOf = async owner =>
  sentInvoice(owner, (await newJob(owner)).id, 10);

test('a trial sends a few mails a day, and a subscriber sends more', async () => {
  const owner = await newOwner(site);
  const {id} = await invoiceOf(owner);
  const emailTo = count =>
    owner.send('POST', '/batch', {
      writes: Array.from({length: count}, () => ({
        method: 'POST',
        path: `/invoices/${id}/send`,
        body: {email: freshEmail()},
      })),
    });
  assert.equal((await emailTo(2)).status, 200);
  const {status, body} = await emailTo(2);
  assert.deepEqual([status, body.code], [409, 'mail_limit']);
  assert.match(body.message, /3 emails a day.*24 hours/);
  assert.equal((await emailTo(1)).status, 200);
  assert.equal((await emailTo(1)).status, 409);
  site.clock.advance(DAY_MS);
  assert.equal((await emailTo(3)).status, 200);
  await subscribe(owner);
  assert.equal((await emailTo(4)).status, 200);
});

test('businesses take turns, and account mail waits for none of them', async () => {
  const owner = await newOwner(site);
  const started = [];
  const letGo = [];
  LETTERS.trial = {
    compose: (_server, {businessId}) => {
      started.push(businessId);
      return new Promise(resolve => letGo.push(resolve));
    },
  };
  for (const businessId of 'aabbcc') {
    await queue(businessId);
  }
  await eventually(() => started.length === 3);
  await queue('d');
  await clientFor(site).post('/auth/forgot', {email: owner.email});
  await linkFor(site, owner.email, 'reset');
  // One place at a time: mails that start together are composed in any order.
  for (const count of [4, 5, 6, 7]) {
    letGo.shift()(null);
    await eventually(() => started.length === count);
  }
  letGo.forEach(go => go(null));
  assert.equal(started[3], 'd');
  assert.equal(started.sort().join(''), 'aabbccd');
});

test('a mail that cannot be made, kills its process, or is put off for days is set aside', async () => {
  const to = freshEmail();
  const states = [];
  let tries = 0;
  LETTERS.trial = {
    compose: () => {
      tries += 1;
      throw new Error('Out of paper');
    },
    report: (_server, {recipient}, {state}) =>
      recipient === to && states.push(state),
  };
  const {db, clock} = site.server;
  const untilSetAside = async () => {
    await eventually(() => {
      clock.advance(HOUR_MS / 60);
      return states.at(-1) === 'failed';
    });
    assert.match(site.logged.splice(0).join(), /set aside/);
    return [tries, states.splice(0)];
  };
  await queue('a', to);
  assert.deepEqual(await untilSetAside(), [
    3,
    ['retrying', 'retrying', 'failed'],
  ]);

  const makeDue = fields =>
    db
      .updateTable('mails')
      .set({...fields, dueAt: clock.now()})
      .execute();
  // As that many claims leave it, when none of them came to an end.
  await makeDue({faults: MOST_FAULTS});
  assert.deepEqual(await untilSetAside(), [3, ['failed']]);
  await makeDue({faults: 0, attempts: MOST_ATTEMPTS});
  assert.deepEqual(await untilSetAside(), [4, ['failed']]);

  LETTERS.trial.compose = () => ({text: 'Mended'});
  await releaseMail(site.server, (await heldMail(db))[0]);
  await eventually(() => states[0] === 'sent');
});

test('a password never goes to a mail server that offers no TLS, unless the address allows it', async t => {
  const heard = [];
  const listener = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({password}, _session, done) =>
      done(null, {user: heard.push(password)}),
    onData: (stream, _session, done) => stream.on('end', done).resume(),
  });
  await new Promise(resolve => listener.listen(0, '127.0.0.1', resolve));
  t.after(() => new Promise(resolve => listener.close(resolve)));
  const address = `smtp://ann:p%40ss@127.0.0.1:${listener.server.address().port}`;
  const sendBy = smtpUrl =>
    createSender({settings: {smtpUrl}})({
      from: freshEmail(),
      to: freshEmail(),
      text: 'Hello',
    });
  await assert.rejects(sendBy(address), {code: 'ETLS'});
  assert.deepEqual(heard, []);
  await sendBy(`${address}?requireTLS=false`);
  assert.deepEqual(heard, ['p@ss']);
});
