import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {clientFor, freshEmail, newOwner, PASSWORD} from '../../testing/api.js';
import {emptyInstallation, stoppedAfter} from '../../testing/cleanUp.js';
import {serveInProcess} from '../../testing/commands.js';
import {canFillDisk, fillDisk} from '../../testing/fullDisk.js';
import {mailsTo} from '../../testing/mailbox.js';
import {freePort, startPostgres} from '../../testing/postgres.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {ON_POSTGRES, startTestServer} from '../../testing/server.js';
import {startSmtpListener} from '../../testing/smtpListener.js';
import {fetchFile, sendFile} from '../../testing/uploads.js';
import {waitFor} from '../../testing/waitFor.js';

const assertRetryable = ({status, body, headers}) =>
  assert.deepEqual(
    [status, body.code, headers['retry-after']],
    [503, 'unavailable', '5'],
  );

const repeatableWrite = (owner, fields) => {
  const key = {'Idempotency-Key': randomUUID()};
  return () => owner.send('POST', '/customers', {name: 'Dana', ...fields}, key);
};

test(
  'a disk that takes no more gives 503, still reads, and recovers',
  {skip: (ON_POSTGRES && 'needs SQLite') || (!canFillDisk && 'needs prlimit')},
  async () => {
    const site = await stoppedAfter(serveInProcess(await emptyInstallation()));
    const owner = await newOwner(site);
    const {id} = await owner.post('/documents', {kind: 'file'});
    const bytes = randomBytes(2e6);
    const save = repeatableWrite(owner);

    const makeRoom = fillDisk(site);
    assertRetryable(await sendFile(owner, id, bytes));
    assertRetryable(await save());
    assert.equal((await owner.get(`/documents/${id}`)).uploadState, 'pending');

    makeRoom();
    assert.equal((await save()).status, 201);
    assert.equal((await sendFile(owner, id, bytes)).status, 200);
    assert.deepEqual((await fetchFile(owner, id)).body, bytes);
    assert.equal((await allOf(owner, '/customers')).length, 1);
  },
);

test(
  'SQLite running out of room in the middle of a write gives 503, and recovers',
  {skip: ON_POSTGRES && 'needs SQLite'},
  async () => {
    const site = await stoppedAfter(startTestServer());
    const owner = await newOwner(site);
    const save = repeatableWrite(owner, {notes: 'x'.repeat(20000)});
    await site.sql('pragma max_page_count = 1');
    assertRetryable(await save());
    await site.sql('pragma max_page_count = 1000000');
    assert.equal((await save()).status, 201);
    assert.equal((await allOf(owner, '/customers')).length, 1);
  },
);

test(
  'PostgreSQL going down under writes gives 503, and the server recovers by itself',
  {skip: !ON_POSTGRES && 'needs PostgreSQL'},
  async context => {
    const cluster = await stoppedAfter(startPostgres());
    if (!cluster) {
      return context.skip('needs initdb');
    }
    const env = await emptyInstallation({onPostgres: false});
    const site = await stoppedAfter(
      serveInProcess({...env, DATABASE_URL: cluster.url}),
    );
    const owner = await newOwner(site);
    let begun = 0;
    const writeUntilRefused = async () => {
      const save = repeatableWrite(owner);
      begun += 1;
      const reply = await save();
      return reply.status === 201 ? writeUntilRefused() : {reply, save};
    };
    const writing = Promise.all(Array.from({length: 30}, writeUntilRefused));
    await waitFor(() => begun > 60);

    cluster.halt();
    const refused = await writing;
    refused.forEach(({reply}) => assertRetryable(reply));
    assertRetryable(await owner.send('GET', '/jobs'));
    assertRetryable(await owner.send('POST', '/auth/refresh'));
    assert.equal((await owner.send('GET', '/health')).status, 503);

    cluster.resume();
    for (const {save} of refused) {
      assert.equal((await save()).status, 201);
    }
    assert.equal((await allOf(owner, '/customers')).length, begun);
    assert.ok(!site.output().includes(new URL(cluster.url).password));
  },
);

test('mail waits while the mail server is down, then goes by itself, once', async () => {
  const port = await freePort();
  const site = await stoppedAfter(
    startTestServer({env: {SMTP_URL: `smtp://127.0.0.1:${port}`}}),
  );
  const email = freshEmail();
  await clientFor(site).post('/auth/signup', {email, password: PASSWORD});
  await waitFor(() => site.logged.some(line => line.includes('was not sent')));
  await stoppedAfter(startSmtpListener(() => site, {port}));
  await waitFor(async () => {
    site.clock.advance(200);
    return !(await site.sql('select id from mails')).length;
  }, 'the mail to go');
  assert.equal((await mailsTo(site, email)).length, 1);
});
