// `npm test` runs every part but the slow `phones` and `install`.
// `npm test -- server app` runs those named, and `npm test -- all` every one.
import os from 'node:os';
import {listKinds} from './listKinds.js';
import {buildIfNeeded, installIfNeeded} from './readiness.js';
import {PARTS} from './testRun/parts.js';

const SLOW_PARTS = ['phones', 'install'];
// Several jobs would otherwise build it at once.
const NEED_THE_BUILD = ['browser', 'scripts', 'install'];
// Jobs also wait for disks and timers, so one more than the cores keeps them busy.
const JOBS_AT_ONCE = Math.min(os.availableParallelism() + 1, 6);

const chosenParts = asked => {
  const names = Object.keys(PARTS);
  const unknown = asked.find(name => name !== 'all' && !names.includes(name));
  if (unknown) {
    console.error(
      `No tests are called "${unknown}". Choose from: ${names.join(', ')}, all.`,
    );
    process.exit(2);
  }
  return names.filter(name =>
    asked.length
      ? asked.includes('all') || asked.includes(name)
      : !SLOW_PARTS.includes(name),
  );
};

const describe = results => {
  const sum = key =>
    results.reduce((total, result) => total + (result[key] ?? 0), 0);
  return `${sum('passed')} passed, ${sum('failed')} failed${sum('skipped') ? `, ${sum('skipped')} skipped` : ''}`;
};

// Leaving through exit() stops the jobs and the cluster, and removes the temporary folders.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(1));
}

const parts = chosenParts(process.argv.slice(2));
await installIfNeeded();
listKinds();
if (parts.some(part => NEED_THE_BUILD.includes(part))) {
  await buildIfNeeded();
}

const queue = [];
const results = [];
for (const part of parts) {
  const jobs = await PARTS[part]();
  if (Array.isArray(jobs)) {
    queue.push(...jobs.map(run => ({part, run})));
  } else {
    // CI installs every program, so there a missing one is a fault.
    results.push({part, leftOut: jobs, failed: process.env.CI ? 1 : 0});
  }
}

const work = async () => {
  while (queue.length) {
    const {part, run} = queue.shift();
    const started = Date.now();
    const {output, ...counts} = await run();
    const seconds = Math.round((Date.now() - started) / 1000);
    console.log(`\n=== ${part} (${seconds} s) ===\n${output}`);
    results.push({part, ...counts});
  }
};
console.log(`Running ${parts.join(', ')}. Each job prints when it ends.`);
await Promise.all(Array.from({length: JOBS_AT_ONCE}, work));

for (const part of parts) {
  const own = results.filter(result => result.part === part);
  console.log(
    part.padEnd(9) +
      (own[0].leftOut ? `LEFT OUT. ${own[0].leftOut}` : describe(own)),
  );
}
console.log(`\n${describe(results)}`);
process.exitCode = results.some(({failed}) => failed) ? 1 : 0;
