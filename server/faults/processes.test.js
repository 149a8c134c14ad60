// Races across three server processes that share a database and a files folder.
import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {formatInvoiceNumber} from '../../domain/billing/invoicing.js';
import {RATES} from '../../domain/limits.js';
import {
  clientFor,
  freshEmail,
  newJob,
  newOwner,
  PASSWORD,
  sentInvoice,
} from '../../testing/api.js';
import {serveInProcess} from '../../testing/commands.js';
import {linkFor} from '../../testing/mailbox.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {makeInstallation, ON_POSTGRES} from '../../testing/server.js';
import {fetchFile, sendFile} from '../../testing/uploads.js';
import {waitFor} from '../../testing/waitFor.js';

const RACERS = 18;

const tally = replies => {
  const counts = {};
  for (const {status, body} of replies) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};

describe(
  'several processes',
  {skip: !ON_POSTGRES && 'needs PostgreSQL'},
  () => {
    const sites = [];
    let installation, owner, job;

    before(async () => {
      installation = await makeInstallation();
      // All at once, so that they also race to make the tables.
      const start = async () =>
        sites.push(await serveInProcess(installation.env));
      await Promise.all([start(), start(), start()]);
      owner = await newOwner(sites[0]);
      job = await newJob(owner);
    });
    after(async () => {
      await Promise.all(sites.map(site => site.stop()));
      await installation.remove();
    });

    const through = index => clientFor(sites[index % sites.length], owner);
    const race = call =>
      Promise.all(
        Array.from({length: RACERS}, (_, index) => call(through(index), index)),
      );
    const racePosts = (...request) =>
      race(client => client.send('POST', ...request)).then(tally);
    const paymentOn = ({id}) => ({
      invoiceId: id,
      amount: 30,
      date: '2025-03-10',
      method: 'cash',
    });

    test('sends take each number once, and each mail goes once', async () => {
      const lines = [{description: 'Work', qty: 1, unitPrice: 5}];
      const drafts = await race(client =>
        client.post('/invoices', {jobId: job.id, lines}),
      );
      const sendAll = shift =>
        race((_client, index) =>
          through(index + shift).post(
            `/invoices/${drafts[index].id}/send`,
            {email: index < 6 && 'dana@example.test'},
            {'Idempotency-Key': drafts[index].id},
          ),
        );
      await Promise.all([sendAll(0), sendAll(1)]);
      const invoices = await waitFor(
        async () => {
          const all = await allOf(owner, '/invoices');
          return all.every(({delivery}) => delivery?.state !== 'queued') && all;
        },
        'the mail to go',
        60000,
      );
      assert.deepEqual(
        invoices.map(({number}) => number).sort(),
        drafts.map((_, index) => formatInvoiceNumber(index + 1)),
      );
      const logged = () =>
        sites.flatMap(site => site.output().match(/Mail for dana@/g) ?? [])
          .length;
      await waitFor(() => logged() >= 6, 'the logs to arrive');
      assert.equal(logged(), 6);
    });

    test('payments never pass the balance', async () => {
      const invoice = await sentInvoice(owner, job.id, 100);
      assert.deepEqual(await racePosts('/payments', paymentOn(invoice)), {
        201: 3,
        exceeds_balance: RACERS - 3,
      });
      assert.equal(
        (await owner.get(`/invoices/${invoice.id}`)).balance,
        '10.00',
      );
    });

    test('one key has one effect', async () => {
      const invoice = await sentInvoice(owner, job.id, 100);
      assert.deepEqual(
        await racePosts('/payments', paymentOn(invoice), {
          'Idempotency-Key': randomUUID(),
        }),
        {201: RACERS},
      );
      assert.equal(
        (await owner.get(`/invoices/${invoice.id}`)).balance,
        '70.00',
      );
    });

    test('one clock-in wins', async () => {
      assert.deepEqual(
        await racePosts('/time-entries', {startAt: new Date().toISOString()}),
        {201: 1, already_clocked_in: RACERS - 1},
      );
    });

    test('the last seat goes once, and an invite is accepted once', async () => {
      const invite = (client, email) =>
        client.send('POST', '/invites', {email, role: 'technician'});
      const emails = ['a', 'b', 'c', 'd'].map(freshEmail);
      await Promise.all(emails.map(email => invite(owner, email)));
      assert.deepEqual(
        tally(await race(client => invite(client, freshEmail()))),
        {201: 1, seat_limit: RACERS - 1},
      );
      const {token} = await linkFor(sites[0], emails[0], 'invite');
      assert.deepEqual(
        await racePosts('/invites/accept', {
          token,
          name: 'Sam',
          password: PASSWORD,
        }),
        {200: 1, invalid: RACERS - 1},
      );
    });

    test('rates are counted across processes', async () => {
      const email = freshEmail();
      const {times} = RATES.wrongPasswordsForAccount;
      assert.deepEqual(await racePosts('/auth/resend', {email}), {
        202: 1,
        rate_limited: RACERS - 1,
      });
      assert.deepEqual(
        await racePosts('/auth/signin', {email, password: 'a guess'}),
        {bad_credentials: times, rate_limited: RACERS - times},
      );
    });

    test('one upload wins, and every process serves it', async () => {
      const {id} = await owner.post('/documents', {kind: 'file'});
      const files = Array.from({length: RACERS}, () => randomBytes(5000));
      const replies = await race((client, index) =>
        sendFile(client, id, files[index]),
      );
      const taken = files.filter((_, index) => replies[index].status === 200);
      for (const {body} of await race(client => fetchFile(client, id))) {
        assert.deepEqual([body], taken);
      }
    });

    test(
      'a change through one wakes a device that waits on another',
      {timeout: 30000},
      async () => {
        const {cursor} = await owner.get('/changes');
        const waiting = through(1).get(`/changes?since=${cursor}&wait=55`);
        // By the time that this one has timed out, the other is surely waiting.
        await through(1).get(`/changes?since=${cursor}&wait=1`);
        const {id} = await through(2).post('/customers', {name: 'Wakes'});
        assert.equal((await waiting).changes.customers[0].id, id);
      },
    );
  },
);
