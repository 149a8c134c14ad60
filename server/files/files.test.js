import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {after, before, test} from 'node:test';
import sharp from 'sharp';
import {DAY_MS} from '../../domain/calendar/calendar.js';
import {LIMITS} from '../../domain/limits.js';
import {clientFor, newJob, newMember, newOwner} from '../../testing/api.js';
import {
  cameraPicture,
  hasRedCorner,
  plainPicture,
} from '../../testing/pictures.js';
import {ON_SQLITE_ONLY, startTestServer} from '../../testing/server.js';
import {
  checksumOf,
  fetchFile,
  newDocument,
  sendFile,
} from '../../testing/uploads.js';
import {waitFor} from '../../testing/waitFor.js';

let site, owner, technician, job, picture;

before(async () => {
  site = await startTestServer();
  owner = await newOwner(site);
  technician = await newMember(site, owner, 'technician');
  job = await newJob(owner, {assigneeIds: [technician.member.id]});
  picture = await plainPicture('teal');
});
after(() => site.stop());

const filesIn = folder => {
  const at = path.join(site.dataDir, 'files', folder);
  return fs.existsSync(at) ? fs.readdirSync(at) : [];
};
const filesOf = ({id}) =>
  filesIn(owner.business.id).filter(name => name.startsWith(id));
const pending = (fields, by = owner) =>
  by.post('/documents', {kind: 'file', jobId: job.id, ...fields});
const stateOf = async ({id}) =>
  (await owner.get(`/documents/${id}`)).uploadState;

const PART =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

// An upload that the test feeds by hand.
const beginUpload = ({id}, headers) => {
  const request = http.request(`${site.url}/documents/${id}/file`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${owner.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  });
  request.on('error', () => {});
  request.write(`${PART}${'x'.repeat(1000)}`);
  return request;
};
const statusOf = async request =>
  (await once(request, 'response'))[0].resume().statusCode;

test('a file comes back byte for byte, and a repeat stores nothing more', async () => {
  const document = await pending({title: 'O\'Neil "Pipes" / Ольга'});
  const first = await sendFile(owner, document.id, picture, 'text/html');
  const again = await sendFile(owner, document.id, picture);
  assert.equal(first.status, 200);
  assert.deepEqual(again.body, first.body);
  assert.equal(first.body.checksum, checksumOf(picture));
  assert.equal(await stateOf(document), 'uploaded');
  assert.equal(filesOf(document).length, 1);
  const {body, headers} = await fetchFile(technician, document.id);
  assert.deepEqual(body, picture);
  assert.equal(headers['content-type'], 'image/jpeg');
  assert.match(
    headers['content-disposition'],
    /^inline; filename="O'Neil Pipes _____.jpg"/,
  );
});

test('other bytes never replace a file, even when both arrive at once', async () => {
  const document = await pending();
  const rivals = [randomBytes(5000), randomBytes(5000)];
  const answers = await Promise.all(
    rivals.map(bytes => sendFile(owner, document.id, bytes)),
  );
  const statuses = answers.map(({status}) => status);
  assert.deepEqual(statuses.toSorted(), [200, 422]);
  assert.deepEqual(
    (await fetchFile(owner, document.id)).body,
    rivals[statuses.indexOf(200)],
  );
  assert.equal(filesOf(document).length, 1);
  await owner.patch(`/documents/${document.id}`, {uploadState: 'failed'});
  assert.equal(await stateOf(document), 'uploaded');
});

test('bytes that miss the promised checksum are refused', async () => {
  const document = await pending({checksum: checksumOf(picture)});
  const {body} = await sendFile(owner, document.id, picture.subarray(1));
  assert.match(body.message, /damaged/);
  assert.deepEqual(filesOf(document), []);
  assert.equal((await sendFile(owner, document.id, picture)).status, 200);
});

test(
  '25 MB is taken, and one byte more leaves nothing behind',
  ON_SQLITE_ONLY,
  async () => {
    const document = await pending();
    for (const extra of [1, 5e6]) {
      const {status, body} = await sendFile(
        owner,
        document.id,
        Buffer.alloc(LIMITS.fileBytes + extra),
      );
      assert.deepEqual([status, body.code], [413, 'too_large']);
    }
    assert.equal(
      await statusOf(beginUpload(document, {'Content-Length': 1e10})),
      413,
    );
    assert.deepEqual([...filesOf(document), ...filesIn('.incoming')], []);
    const {body} = await sendFile(
      owner,
      document.id,
      Buffer.alloc(LIMITS.fileBytes),
    );
    assert.equal(body.sizeBytes, LIMITS.fileBytes);
  },
);

test('an upload that is cut, unfinished, empty or not multipart leaves nothing behind', async () => {
  const document = await pending();
  const cut = beginUpload(document);
  await waitFor(() => filesIn('.incoming').length);
  cut.destroy();
  await waitFor(() => !filesIn('.incoming').length);
  assert.equal(await statusOf(beginUpload(document).end()), 422);
  assert.equal(
    (await sendFile(owner, document.id, Buffer.alloc(0))).status,
    422,
  );
  assert.equal(
    (await owner.send('POST', `/documents/${document.id}/file`, {file: 'x'}))
      .status,
    422,
  );
  assert.deepEqual([...filesOf(document), ...filesIn('.incoming')], []);
  assert.equal(await stateOf(document), 'pending');
  assert.equal((await fetchFile(owner, document.id)).status, 404);
});

test('a document deleted during its upload keeps no bytes', async () => {
  const document = await pending();
  const request = beginUpload(document);
  await waitFor(() => filesIn('.incoming').length);
  await owner.delete(`/documents/${document.id}`);
  assert.equal(await statusOf(request.end('\r\n--edge--\r\n')), 404);
  assert.deepEqual([...filesOf(document), ...filesIn('.incoming')], []);
});

test('only its creator or the office uploads, and only those who see it download', async () => {
  const stranger = await newOwner(site);
  const offices = await pending();
  assert.equal((await sendFile(technician, offices.id, picture)).status, 403);
  assert.equal((await sendFile(stranger, offices.id, picture)).status, 404);
  const own = await pending({}, technician);
  await owner.patch(`/documents/${own.id}`, {officeOnly: true});
  assert.equal((await sendFile(technician, own.id, picture)).status, 200);
  for (const query of ['', '?size=thumb']) {
    const statuses = [];
    for (const client of [owner, technician, stranger, clientFor(site)]) {
      statuses.push((await fetchFile(client, own.id, query)).status);
    }
    assert.deepEqual(statuses, [200, 404, 404, 401]);
  }
});

test('a page or a drawing is served so that a browser never runs it', async () => {
  for (const type of ['text/html', 'image/svg+xml', 'image/png']) {
    const bytes = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg"><script/></svg>',
    );
    const {id} = await newDocument(owner, {mimeType: type}, bytes, type);
    const {headers} = await fetchFile(owner, id);
    assert.equal(headers['content-type'], 'application/octet-stream');
    assert.match(headers['content-disposition'], /^attachment/);
    assert.match(headers['content-security-policy'], /sandbox/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal((await fetchFile(owner, id, '?size=thumb')).status, 404);
  }
});

test('text keeps the type that its document was given, and a page does not', async () => {
  const typeFor = async mimeType =>
    (await newDocument(owner, {kind: 'file', mimeType}, 'a,b')).mimeType;
  assert.equal(await typeFor('text/csv'), 'text/csv');
  assert.equal(await typeFor('text/html'), 'application/octet-stream');
});

test(
  'a thumbnail is small, upright and has no location; a huge picture gets none',
  ON_SQLITE_ONLY,
  async () => {
    const {id} = await newDocument(owner, {}, await cameraPicture(6));
    const {body} = await fetchFile(owner, id, '?size=thumb');
    const {width, height, exif} = await sharp(body).metadata();
    assert.deepEqual([width, height, exif], [300, 400, undefined]);
    assert.ok(await hasRedCorner(body));
    const huge = await newDocument(
      owner,
      {},
      await plainPicture('white', 7500, 7500),
    );
    assert.equal((await fetchFile(owner, huge.id, '?size=thumb')).status, 404);
    assert.equal((await fetchFile(owner, huge.id)).status, 200);
  },
);

test('deleting a document or its job removes the bytes', async () => {
  const {id: jobId} = await newJob(owner);
  const first = await newDocument(owner, {jobId}, picture);
  const second = await newDocument(owner, {jobId}, picture);
  await fetchFile(owner, second.id, '?size=thumb');
  await owner.delete(`/documents/${first.id}`);
  assert.deepEqual([filesOf(first).length, filesOf(second).length], [0, 2]);
  await owner.delete(`/jobs/${jobId}`);
  assert.deepEqual(filesOf(second), []);
});

test('bytes that outlived their delete go at the next start', async () => {
  const document = await newDocument(owner, {jobId: job.id}, picture);
  const {storageKey} = await owner.get(`/documents/${document.id}`);
  const obstacle = path.join(site.dataDir, 'files', `${storageKey}.thumb`);
  fs.mkdirSync(obstacle);
  await owner.delete(`/documents/${document.id}`);
  fs.rmdirSync(obstacle);
  assert.equal(filesOf(document).length, 1);
  await site.halt();
  await site.resume();
  assert.deepEqual(filesOf(document), []);
});

test('a receipt follows its expense to another job, and outlives the first one', async () => {
  const {id: jobId} = await newJob(owner);
  const receipt = await newDocument(
    owner,
    {jobId, kind: 'receipt', expense: {amount: 5, category: 'fuel'}},
    picture,
  );
  const [expense] = (await owner.get(`/expenses?jobId=${jobId}`)).items;
  await owner.patch(`/expenses/${expense.id}`, {jobId: job.id});
  await owner.delete(`/jobs/${jobId}`);
  const moved = await owner.get(`/documents/${receipt.id}`);
  assert.deepEqual([moved.jobId, moved.customerId], [job.id, job.customerId]);
  assert.deepEqual((await fetchFile(owner, receipt.id)).body, picture);
});

test('a restart does not wait for an upload, and sweeps only stale leftovers', async () => {
  beginUpload(await pending());
  await waitFor(() => filesIn('.incoming').length);
  await site.halt();
  await waitFor(() => !filesIn('.incoming').length);
  const leftover = name => path.join(site.dataDir, 'files/.incoming', name);
  fs.writeFileSync(leftover('stale'), 'x');
  fs.utimesSync(leftover('stale'), 1, 1);
  fs.writeFileSync(leftover('live'), 'x');
  await site.resume();
  assert.deepEqual(filesIn('.incoming'), ['live']);
});

test('a read-only business refuses an upload before its body, and still serves files', async () => {
  const kept = await newDocument(owner, {}, picture);
  const document = await pending();
  site.clock.advance(31 * DAY_MS);
  await owner.get('/me');
  const request = beginUpload(document);
  assert.equal(await statusOf(request), 403);
  request.destroy();
  assert.deepEqual((await fetchFile(owner, kept.id)).body, picture);
});
