import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {test} from 'node:test';
import {clientFor, newOwner} from '../../testing/api.js';
import {
  emptyInstallation,
  serveInstallation,
  stoppedAfter,
} from '../../testing/cleanUp.js';
import {serveInProcess} from '../../testing/commands.js';
import {surviveKills} from '../../testing/crashes.js';
import {startTestServer} from '../../testing/server.js';
import {fetchFile} from '../../testing/uploads.js';
import {waitFor} from '../../testing/waitFor.js';

test('a killed server loses nothing that it acknowledged, and doubles nothing', async () => {
  const {cut, files} = await surviveKills(3);
  assert.ok(cut >= 3 && files > 0);
});

// Resolves once the server has the request's head. Gives the way to send its body.
const begin = async (site, {accessToken}, path, type, method = 'POST') => {
  const request = http.request(site.url + path, {
    method,
    agent: new http.Agent({keepAlive: true}),
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': type,
      Expect: '100-continue',
    },
  });
  const answered = once(request, 'response');
  await once(request, 'continue');
  return async body => {
    request.end(body);
    const [response] = await answered;
    return response.resume().statusCode;
  };
};

test(
  'SIGTERM finishes a write, an upload and a waiting feed, then exits at once',
  {timeout: 50000},
  async () => {
    const env = await emptyInstallation();
    const site = await stoppedAfter(
      serveInProcess({...env, STOP_SECONDS: '60'}),
    );
    const owner = await newOwner(site);
    const {id} = await owner.post('/documents', {kind: 'file'});
    const {cursor} = await owner.get('/changes');
    const json = 'application/json';
    const wait = await begin(
      site,
      owner,
      `/changes?since=${cursor}&wait=55`,
      json,
      'GET',
    );
    const save = await begin(site, owner, '/customers', json);
    const upload = await begin(
      site,
      owner,
      `/documents/${id}/file`,
      'multipart/form-data; boundary=b',
    );

    const stopped = site.stop();
    assert.equal(await wait(), 200);
    await waitFor(
      () =>
        owner.get('/health').then(
          () => false,
          () => true,
        ),
      'the port to close',
    );
    assert.equal(await save('{"name": "In flight"}'), 201);
    assert.equal(
      await upload(
        '--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\nbytes\r\n--b--\r\n',
      ),
      200,
    );
    assert.deepEqual(await stopped, [0, null]);

    const later = clientFor(await serveInstallation(env), owner);
    assert.equal((await later.get('/customers')).items[0].name, 'In flight');
    assert.equal(String((await fetchFile(later, id)).body), 'bytes');
  },
);

test('devices that hang up as the server stops leave no error in the log', async () => {
  const site = await stoppedAfter(startTestServer());
  const owner = await newOwner(site);
  const {cursor} = await owner.get('/changes');
  const feed = `/changes?since=${cursor}&wait=55`;
  await Promise.all(
    Array.from({length: 40}, () =>
      begin(site, owner, feed, 'application/json', 'GET').then(send => {
        send().catch(() => {});
      }),
    ),
  );
  const before = [...site.logged];
  const halted = site.halt();
  site.app.server.closeAllConnections();
  await halted;
  await site.resume();
  assert.deepEqual(site.logged, before);
});
