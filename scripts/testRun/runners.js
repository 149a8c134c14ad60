// Runs node:test or Jest, and resolves to {passed, failed, skipped}.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {succeeds} from '../project.js';

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'test-run-'));
process.on('exit', () => fs.rmSync(scratch, {recursive: true, force: true}));

const FILES_AT_ONCE = Math.min(os.availableParallelism(), 4);

const count = async (argsFor, env, countsIn) => {
  const report = path.join(scratch, randomUUID());
  const ok = await succeeds(process.execPath, argsFor(report), {
    env: {...process.env, ...env},
  });
  const counts = fs.existsSync(report)
    ? countsIn(fs.readFileSync(report, 'utf8'))
    : {};
  // A runner that crashed counts as a failure, whatever it reported.
  return {...counts, failed: counts.failed || (ok ? 0 : 1)};
};

export const runNodeTests = async (files, env) =>
  // Given no files, Node would look for tests everywhere.
  files.length === 0
    ? {}
    : count(
        report => [
          '--test',
          `--test-concurrency=${FILES_AT_ONCE}`,
          '--test-reporter=spec',
          '--test-reporter-destination=stdout',
          '--test-reporter=tap',
          `--test-reporter-destination=${report}`,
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

export const runJest = env =>
  count(
    report => [
      'node_modules/jest/bin/jest.js',
      `--maxWorkers=${FILES_AT_ONCE}`,
      '--json',
      `--outputFile=${report}`,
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
