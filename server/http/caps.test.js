import assert from 'node:assert/strict';
import fs from 'node:fs';
import {after, before, test} from 'node:test';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {LIMITS} from '../../domain/limits.js';
import {
  clientFor,
  freshEmail,
  newJob,
  newOwner,
  PASSWORD,
} from '../../testing/api.js';
import {ON_POSTGRES, startTestServer} from '../../testing/server.js';
import {sendFile} from '../../testing/uploads.js';

let site, owner, job;
before(async () => {
  site = await startTestServer({env: {STORAGE_MB_PER_BUSINESS: '1'}});
  owner = await newOwner(site);
  job = await newJob(owner);
});
after(() => site.stop());

test("an invoice's lines have a limit on their text, and on its line breaks", async () => {
  const draft = descriptions =>
    owner.send('POST', '/invoices', {
      jobId: job.id,
      lines: descriptions.map(description => ({
        description,
        qty: 1,
        unitPrice: 1,
      })),
    });
  const long = Array(100).fill('x'.repeat(LIMITS.invoiceCharacters / 100));
  const tall = Array(100).fill(
    `${'a\n'.repeat(LIMITS.invoiceLineBreaks / 100)}a`,
  );
  for (const [lines, words] of [
    [long, /100,000 characters/],
    [tall, /5,000 line breaks/],
  ]) {
    assert.equal((await draft(lines)).status, 201);
    const {status, body} = await draft([...lines, 'a\nb']);
    assert.equal(status, 422);
    assert.match(body.fields.lines, words);
  }
});

test("a file past the business's storage is refused and leaves nothing, until a delete makes room", async () => {
  const half = Buffer.alloc(512 * 1024, 'x');
  const add = async (client, bytes) => {
    const {id} = await client.post('/documents', {kind: 'file', title: 'Plan'});
    return {id, ...(await sendFile(client, id, bytes))};
  };
  const first = await add(owner, half);
  const over = await add(owner, Buffer.concat([half, Buffer.from('x')]));
  assert.deepEqual([over.status, over.body.code], [409, 'storage_full']);
  assert.match(over.body.message, /1 MB/);
  assert.equal((await add(owner, half)).status, 200);
  assert.equal((await add(owner, 'x')).status, 409);
  assert.equal(
    fs.readdirSync(`${site.dataDir}/files/${owner.business.id}`).length,
    2,
  );

  assert.equal((await sendFile(owner, first.id, half)).status, 200);
  assert.equal((await add(await newOwner(site), half)).status, 200);
  await owner.delete(`/documents/${first.id}`);
  assert.equal((await sendFile(owner, over.id, half)).status, 200);
});

test('requests to PostgreSQL have timeouts', {skip: !ON_POSTGRES}, async () => {
  const rows = await site.sql(`select setting from pg_settings where name in
    ('idle_in_transaction_session_timeout', 'lock_timeout', 'statement_timeout') order by name`);
  assert.deepEqual(
    rows.map(row => row.setting),
    ['60000', '25000', '30000'],
  );
});

test('a sign-up that is never confirmed is cleared once its links have expired', async () => {
  const [old, recent] = [freshEmail('old'), freshEmail('recent')];
  for (const email of [old, recent]) {
    await clientFor(site).post('/auth/signup', {email, password: PASSWORD});
    site.clock.advance(4 * DAY_MS);
  }
  await site.halt();
  await site.resume();
  const emails = (await site.sql('select email from users')).map(
    row => row.email,
  );
  assert.deepEqual(
    [old, recent, owner.email].map(email => emails.includes(email)),
    [false, true, true],
  );
});
