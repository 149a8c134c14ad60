import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SCHEMA_VERSION} from '../../domain/records/versions.js';
import {newOwner} from '../../testing/api.js';
import {stoppedAfter} from '../../testing/cleanUp.js';
import {startTestServer} from '../../testing/server.js';

test('the feed tells its version, and starts afresh for an app that has been upgraded', async () => {
  const owner = await newOwner(await stoppedAfter(startTestServer()));
  const pull = (version, {cursor = ''} = {}) =>
    owner.get(
      `/changes?since=${cursor}`,
      undefined,
      version && {'Schema-Version': version},
    );
  const unversioned = await pull();
  assert.equal(unversioned.schema, SCHEMA_VERSION);
  assert.equal((await pull(undefined, unversioned)).reset, false);

  const upgraded = await pull(3, unversioned);
  assert.equal(upgraded.reset, true);
  assert.equal((await pull(3, upgraded)).reset, false);
  assert.equal((await pull(4, upgraded)).reset, true);
});
