// Takes every declared kind, and every role, through a record's whole life.
// A new kind is covered once it has a sample.js.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, before, test} from 'node:test';
import {
  KIND_NAMES,
  KINDS,
  LINKED_FROM_JOBS,
  LINKS,
} from '../../domain/records/kinds.js';
import {OPERATIONS} from '../../domain/records/operations.js';
import {can, isOffice} from '../../domain/records/permissions.js';
import {
  clientFor,
  freshEmail,
  mailedInvite,
  newMember,
  newOwner,
} from '../../testing/api.js';
import {
  emptyInstallation,
  installationOf,
  serveInstallation,
} from '../../testing/cleanUp.js';
import {runCommand} from '../../testing/commands.js';
import {follower} from '../../testing/follower.js';
import {
  linksOf,
  sampleBody,
  SAMPLED_KINDS,
  sampleEdit,
  SAMPLES_NOW,
  urlOf,
} from '../../testing/kindSamples.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';
import {recordsWhere} from '../db/records.js';
import {openBooks} from './openBooks.js';

let site, owner, manager, ann, bob, devices;

before(async () => {
  site = await startTestServer({startAt: SAMPLES_NOW});
  owner = await newOwner(site);
  manager = await newMember(site, owner, 'manager');
  ann = await newMember(site, owner, 'technician', 'Ann');
  bob = await newMember(site, owner, 'technician', 'Bob');
  await mailedInvite(owner, {email: freshEmail(), role: 'technician'});
  const {id} = ann.member;
  await ann.patch(`/members/${id}`, {name: 'Annie'});
  await owner.patch(`/members/${id}`, {name: 'Ann', basedOn: {name: 'Ann B'}});
  devices = [owner, manager, ann, bob].map(follower);
});
after(() => site.stop());

const byId = records => new Map(records.map(record => [record.id, record]));

const listed = async (user, kind) =>
  KINDS[kind].single
    ? [await user.get(KINDS[kind].path)]
    : allOf(user, KINDS[kind].path);

// What the declaration gives a member, of all that the owner has.
const allowedOf = ({member}, kind, all, jobs) => {
  const {technician} = KINDS[kind];
  if (isOffice(member) || !technician) {
    return isOffice(member) ? all : [];
  }
  const own = jobs.filter(job => job.assigneeIds.includes(member.id));
  const reach = (jobField, value) => own.some(job => job[jobField] === value);
  return all
    .filter(record => technician.rows.holds(record, member.id, reach))
    .map(record =>
      Object.fromEntries(technician.fields.map(name => [name, record[name]])),
    );
};

// The list, the feed and a get of each of `records` all agree with it.
const assertEveryoneHasTheirs = async (kind, stage, records = []) => {
  const [all, jobs] = [await listed(owner, kind), await listed(owner, 'jobs')];
  for (const device of devices) {
    const {user} = device;
    const where = `${user.member.name}, ${stage}`;
    const expected = byId(allowedOf(user, kind, all, jobs));
    await device.pull();
    assert.deepEqual(device.held[kind], expected, `The feed of ${where}`);
    if (isOffice(user.member) || KINDS[kind].technician) {
      assert.deepEqual(
        byId(await listed(user, kind)),
        expected,
        `The list of ${where}`,
      );
    } else {
      await assert.rejects(listed(user, kind), {code: 'forbidden'});
    }
    for (const record of records) {
      const {status, body} = await user.send('GET', urlOf(kind, record));
      assert.deepEqual(
        status === 200 ? body : undefined,
        expected.get(record.id),
        `A get of ${where}`,
      );
    }
  }
};

const assertNoOrphans = ({held}) => {
  for (const {kind, field, to} of LINKS) {
    for (const {[field]: id} of held[kind].values()) {
      assert.ok(!id || held[to].has(id), `${kind}.${field} leads nowhere`);
    }
  }
};

const assertLikelyReadsAreRight = async () => {
  const {server} = site;
  const {member} = owner;
  for (const kind of KIND_NAMES.filter(name => !KINDS[name].single)) {
    const [record] = await recordsWhere(server.db, member.businessId, kind);
    const id = record?.id ?? randomUUID();
    const likelyRead = {kind, id};
    const {books} = await openBooks(server, server.db, {member, likelyRead});
    assert.deepEqual(books.peek(kind, id), record ?? null, kind);
  }
};

const assertFirstLoadsAreRight = async () => {
  const newDevices = devices.map(({user}) => follower(user));
  await Promise.all(newDevices.map(device => device.pull()));
  const jobs = await listed(owner, 'jobs');
  for (const kind of KIND_NAMES) {
    const all = await listed(owner, kind);
    for (const {user, held} of newDevices) {
      assert.deepEqual(
        held[kind],
        byId(allowedOf(user, kind, all, jobs)),
        `${kind} in a first load of ${user.member.name}`,
      );
    }
  }
  assertNoOrphans(newDevices[0]);
};

const assertHolds = (stored, given, path) =>
  given && typeof given === 'object'
    ? Object.keys(given).forEach(key =>
        assertHolds(stored?.[key], given[key], `${path}.${key}`),
      )
    : assert.equal(stored, given, path);

const mayWrite = ({member}, kind, verb) =>
  can(member, OPERATIONS[`${kind}.${verb}`].ability) &&
  (isOffice(member) || !!KINDS[kind].technician);

// One by each role that may, linked to Ann and her job, and one with no optional link.
// Bob is not on that job.
const createAsEachRole = async (kind, ids) => {
  const {path} = KINDS[kind];
  const body = await sampleBody(owner, kind, ids);
  const records = [];
  for (const user of [owner, manager, ann]) {
    if (mayWrite(user, kind, 'create')) {
      records.push(await user.post(path, body));
      assertHolds(await owner.get(urlOf(kind, records.at(-1))), body, kind);
    } else {
      await assert.rejects(user.post(path, body), {code: 'forbidden'});
    }
  }
  if (body.jobId) {
    await assert.rejects(bob.post(path, body), {
      code: /^(forbidden|not_found)$/,
    });
  }
  const optional = linksOf(kind).filter(([, field]) => !field.required);
  const unlinked = Object.fromEntries(
    optional.map(([name]) => [name, undefined]),
  );
  return [...records, await owner.post(path, {...body, ...unlinked})];
};

const assertOnlyKnownFieldsPass = async (kind, record, ids) => {
  const url = urlOf(kind, record);
  const body = await sampleBody(owner, kind, ids);
  for (const [method, to] of [
    ['POST', KINDS[kind].path],
    ['PATCH', url],
  ]) {
    const answer = await owner.send(method, to, {...body, notAField: 1});
    assert.deepEqual(
      [answer.status, Object.keys(answer.body.fields)],
      [422, ['notAField']],
    );
  }
  // A program may send back the record that it got.
  const whole = await owner.get(url);
  const sentBack = await owner.patch(url, {...whole, createdAt: 'ignored'});
  assertHolds(
    sentBack,
    {...body, ...(await sampleEdit(kind)), createdAt: whole.createdAt},
    kind,
  );
  for (const [name, field] of linksOf(kind).filter(
    ([, each]) => each.required,
  )) {
    const nowhere = {...body, [name]: crypto.randomUUID()};
    await assert.rejects(
      owner.post(KINDS[kind].path, nowhere),
      {code: 'not_found'},
      field.kind,
    );
  }
};

const assertFound = async (kind, record) => {
  const {path, fields} = KINDS[kind];
  const finds = async params =>
    (await owner.get(`${path}?${new URLSearchParams(params)}`)).items.some(
      ({id}) => id === record.id,
    );
  for (const [name, {filter, search, kind: linked}] of Object.entries(fields)) {
    const value = record[name];
    if (filter && value !== null) {
      assert.ok(await finds({[name]: value}), `The filter ${name}`);
    }
    if (search === true && value && !linked) {
      assert.ok(await finds({q: value}), `A search by ${name}`);
      assert.ok(!(await finds({q: `${value} xylophone`})));
    }
  }
};

const editAsEachRole = async (kind, record) => {
  const edit = await sampleEdit(kind);
  if (!mayWrite(ann, kind, 'update')) {
    await assert.rejects(ann.patch(urlOf(kind, record), edit), {
      code: 'forbidden',
    });
  }
  assertHolds(await manager.patch(urlOf(kind, record), edit), edit, kind);
};

const handOver = async (kind, record, {member}) => {
  for (const [name, field] of linksOf(kind).filter(
    ([, each]) => each.kind === 'members',
  )) {
    const value = field.storage === 'json' ? [member.id] : member.id;
    await owner.patch(urlOf(kind, record), {[name]: value});
  }
};

// Each link gets a record of its own, whose target is then deleted.
const assertDeletesCascade = async kind => {
  const links = LINKS.filter(
    link => link.kind === kind && SAMPLED_KINDS.includes(link.to),
  );
  for (const {field, to, onDelete} of links) {
    const body = await sampleBody(owner, kind, {members: ann.member.id});
    const record = await owner.post(KINDS[kind].path, body);
    if (!record[field]) {
      continue;
    }
    await Promise.all(devices.map(device => device.pull()));
    const answer = await owner.send('DELETE', urlOf(to, {id: record[field]}));
    const {status, body: left} = await owner.send('GET', urlOf(kind, record));
    const outcome = status === 404 ? 'remove' : left[field] ? 'block' : 'clear';
    // Another link, or a rule of the target's own, may also refuse the delete.
    assert.equal(outcome, answer.status === 204 ? onDelete : 'block', field);
    assert.ok(answer.status < 500, field);
    await assertEveryoneHasTheirs(kind, `after the delete of its ${field}`);
    assertNoOrphans(devices[0]);
  }
};

// Each is given a kind's `{kind, ids, records}`, as the stages before have left it.
const STAGES = {
  'at the start': () => {},
  'after the creates': async ({kind, ids, records}) => {
    records.push(...(await createAsEachRole(kind, ids)));
    const [first] = records;
    for (const {jobField} of LINKED_FROM_JOBS.filter(
      link => link.kind === kind,
    )) {
      const job = await sampleBody(owner, 'jobs', {...ids, [kind]: first.id});
      ids.jobs = (await owner.post('/jobs', {...job, [jobField]: first.id})).id;
    }
    await assertFound(kind, first);
  },
  'after an edit': async ({kind, ids, records: [first]}) => {
    await editAsEachRole(kind, first);
    await assertOnlyKnownFieldsPass(kind, first, ids);
  },
  'after a delete': ({kind, records}) => owner.delete(urlOf(kind, records[1])),
  'after its job went to Bob': ({ids}) =>
    ids.jobs &&
    owner.patch(`/jobs/${ids.jobs}`, {assigneeIds: [bob.member.id]}),
  'after it went to Bob': ({kind, records}) => handOver(kind, records[0], bob),
  'after deletes of what it links to': ({kind}) => assertDeletesCascade(kind),
};

// A first load holds every kind, so the kinds go through each stage together.
const lives = {};
for (const [stage, act] of Object.entries(STAGES)) {
  for (const kind of SAMPLED_KINDS) {
    test(`${kind}: each role gets what is declared, ${stage}`, async () => {
      lives[kind] ??= {kind, ids: {members: ann.member.id}, records: []};
      await act(lives[kind]);
      await assertEveryoneHasTheirs(kind, stage, lives[kind].records);
    });
  }
  test(
    `a first load gives each role what is declared, ${stage}`,
    assertFirstLoadsAreRight,
  );
  test(
    `a write's likely read is the record as stored, ${stage}`,
    assertLikelyReadsAreRight,
  );
}

for (const kind of KIND_NAMES.filter(name => !SAMPLED_KINDS.includes(name))) {
  test(`${kind}: each role gets what is declared`, async () => {
    assert.ok((await listed(owner, kind)).length);
    await assertEveryoneHasTheirs(kind, 'as it stands');
  });
}

test('a backup restores every kind, for every role', async () => {
  const backup = `${site.dataDir}/backup`;
  await runCommand(installationOf(site), 'backup', backup);
  const env = await emptyInstallation();
  await runCommand(env, 'restore', backup);
  const restored = await serveInstallation(env, site.clock);
  // A restore marks the business, and changes nothing else.
  const unmarked = ({held: {business, ...held}}) => ({
    ...held,
    business: [...business.values()].map(
      ({restoredAt, numberingUnconfirmed, ...rest}) => rest,
    ),
  });
  for (const device of devices) {
    const afterwards = follower(
      clientFor(restored, {email: device.user.email}),
    );
    await Promise.all([device.pull(), afterwards.pull()]);
    assert.deepEqual(unmarked(afterwards), unmarked(device));
  }
});
