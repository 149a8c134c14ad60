// Follows the recipe of docs/architecture.md in a copy of the project: one new kind,
// and one new field that its migration fills.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {after, before, test} from 'node:test';
import {promisify} from 'node:util';
import {newJob, newMember, newOwner} from '../testing/api.js';
import {follower} from '../testing/follower.js';
import {launch} from '../testing/launch.js';
import {inProject} from './project.js';

const NEW_FILES = {
  'domain/records/toolLoans/kind.js': `
    import {defineKind} from '../defineKind.js';
    import {link, text} from '../fieldTypes.js';
    import {allOf, isMe, onMyJob} from '../rowRules.js';
    export default defineKind({
      noun: 'tool loan',
      since: 900,
      ability: 'work',
      fields: {
        jobId: link('jobs', {label: 'Job', required: 'Choose a job.', onDelete: 'remove'}),
        memberId: link('members', {label: 'Person'}),
        name: text({label: 'Tool', required: 'Name the tool.'}),
        serial: text({label: 'Serial number'}),
      },
      technician: {
        rows: allOf(isMe('memberId'), onMyJob),
        fields: ['id', 'createdAt', 'jobId', 'memberId', 'name'],
      },
    });`,
  'domain/records/toolLoans/sample.js': `export default {name: 'Drill'};`,
  'server/db/migrations/900-tool-loans.js': `
    export const toolLoans = async db => {
      await 'businessId id createdAt updatedAt stamps jobId memberId name serial'
        .split(' ')
        .reduce((table, name) => table.addColumn(name, 'text'), db.schema.createTable('toolLoans'))
        .addPrimaryKeyConstraint('toolLoans_key', ['businessId', 'id'])
        .execute();
      for (const columns of [['createdAt', 'id'], ['jobId']]) {
        await db.schema.createIndex('toolLoans_' + columns[0]).on('toolLoans').columns(['businessId', ...columns]).execute();
      }
      await db.schema.alterTable('jobs').addColumn('margin', 'text').execute();
      await db.updateTable('jobs').set({margin: 'thin'}).execute();
    };`,
};

const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'recipe-'));
const inCopy = file => path.join(copy, file);

// As a run of its own, on SQLite.
const env = {
  ...process.env,
  NODE_TEST_CONTEXT: undefined,
  TEST_DATABASE_URL: undefined,
};
const node = async (...args) =>
  (await promisify(execFile)(process.execPath, args, {cwd: copy, env})).stdout;

const serve = (cwd, PORT) =>
  launch(process.execPath, ['server/cli/main.js'], {
    cwd,
    dataDir: inCopy('data'),
    env: {PORT},
  });

before(async () => {
  for (const part of [
    'domain',
    'server',
    'scripts',
    'testing',
    'package.json',
  ]) {
    fs.cpSync(inProject(part), inCopy(part), {recursive: true});
  }
  fs.symlinkSync(inProject('node_modules'), inCopy('node_modules'));
  for (const [file, text] of Object.entries(NEW_FILES)) {
    fs.mkdirSync(path.dirname(inCopy(file)), {recursive: true});
    fs.writeFileSync(inCopy(file), text);
  }
  const jobs = inCopy('domain/records/jobs/kind.js');
  const margin = "fields: {margin: text({label: 'Margin', since: 900}),";
  fs.writeFileSync(
    jobs,
    fs.readFileSync(jobs, 'utf8').replace('fields: {', margin),
  );
  await node(
    '-e',
    "import('./scripts/listKinds.js').then(({listKinds}) => listKinds())",
  );
});
after(() => fs.rmSync(copy, {recursive: true}));

test('a folder and a migration make a kind that keeps the whole contract', async () => {
  const report = await node(
    '--test',
    '--test-name-pattern=toolLoans|a first load|migration|column|index|0.1.0',
    'server/records/contract.test.js',
    'server/db/declarations.test.js',
    'domain/records/kinds.test.js',
  );
  assert.match(report, /^ok \d+ - toolLoans: each role .* it links to$/m);
  assert.match(report, /^ok \d+ - a first load .* it links to$/m);
});

test('a field that a migration fills reaches a device that was in step, but no technician', async context => {
  let site = await serve(inProject(), '0');
  context.after(() => site.stop());
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const {id} = await newJob(owner, {assigneeIds: [technician.member.id]});
  const devices = [owner, technician].map(follower);
  await Promise.all(devices.map(device => device.pull()));

  await site.stop();
  site = await serve(copy, new URL(site.url).port);
  await Promise.all(devices.map(device => device.pull()));
  assert.deepEqual(
    devices.map(({held}) => held.jobs.get(id).margin),
    ['thin', undefined],
  );
  assert.ok(!('margin' in (await technician.get(`/jobs/${id}`))));
});
