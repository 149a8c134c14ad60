import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {launch} from '../testing/launch.js';
import {ROOT} from './project.js';

test(
  'npm start serves the app, and stopping npm stops the server',
  {timeout: 300_000},
  async t => {
    const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'start-'));
    const {url, stop} = await launch('npm', ['start'], {cwd: ROOT, dataDir});
    t.after(async () => {
      await stop();
      fs.rmSync(dataDir, {recursive: true});
    });

    assert.match(await (await fetch(url)).text(), /<script[^>]+src="\/app\//);
    await stop();
    await assert.rejects(fetch(`${url}/health`));
  },
);
