// The ways to run a job. Each resolves to {passed, failed, skipped, output}.
import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {ROOT} from '../project.js';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'test-run-'));
const running = new Set();
process.on('exit', () => {
  running.forEach(child => child.kill());
  fs.rmSync(scratch, {recursive: true, force: true});
});

// Babel and React make much short-lived garbage, which a larger nursery collects less often.
const NODE_OPTIONS = `--max-semi-space-size=128 ${process.env.NODE_OPTIONS ?? ''}`;

// Tests run most code only briefly, so optimising later and collecting on one thread spares
// about 7% of their work. The first flag is Node 20's, and later releases refuse it.
const FOR_BRIEF_CODE = process.version.startsWith('v20.')
  ? [
      '--interrupt-budget=700000',
      '--min-semi-space-size=64',
      '--initial-old-space-size=1000',
      '--single-threaded-gc',
      '--no-flush-bytecode',
    ]
  : [];

// The output is kept until the end, so that jobs do not print into each other.
const count = async (argsFor, env, countsIn) => {
  const report = path.join(scratch, randomUUID());
  const log = fs.openSync(`${report}.log`, 'w');
  const child = spawn(process.execPath, argsFor(report), {
    cwd: ROOT,
    env: {...process.env, NODE_OPTIONS, ...env},
    stdio: ['ignore', log, log],
  });
  running.add(child);
  const [code] = await once(child, 'close');
  running.delete(child);
  fs.closeSync(log);
  const counts = fs.existsSync(report)
    ? countsIn(fs.readFileSync(report, 'utf8'))
    : {};
  return {
    ...counts,
    // A runner that crashed counts as a failure, whatever it reported.
    failed: counts.failed || (code === 0 ? 0 : 1),
    output: fs.readFileSync(`${report}.log`, 'utf8'),
  };
};

export const runScript = async file => {
  const result = await count(() => [file]);
  return {...result, passed: 1 - result.failed};
};

export const runNodeTests = (files, env) =>
  count(
    report => [
      ...FOR_BRIEF_CODE,
      '--test-reporter=spec',
      '--test-reporter-destination=stdout',
      '--test-reporter=tap',
      `--test-reporter-destination=${report}`,
      'testing/together.js',
      ...files,
    ],
    env,
    tap => {
      const total = name =>
        Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
      return {
        passed: total('pass'),
        failed: total('fail') + total('cancelled'),
        skipped: total('skipped'),
      };
    },
  );

export const runJest = (projects, env) =>
  count(
    report => [
      ...FOR_BRIEF_CODE,
      'node_modules/jest/bin/jest.js',
      '--runInBand',
      '--json',
      `--outputFile=${report}`,
      '--selectProjects',
      ...projects,
    ],
    {...env, TEST_DEVICES: scratch},
    json => {
      const result = JSON.parse(json);
      return {
        passed: result.numPassedTests,
        failed: result.numFailedTests + result.numRuntimeErrorTestSuites,
        skipped: result.numPendingTests,
      };
    },
  );
