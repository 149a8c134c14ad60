import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import fc from 'fast-check';
import {addMs, HOUR_MS} from '../../domain/calendar/calendar.js';
import {JOB_PARTS, KINDS} from '../../domain/records/kinds.js';
import {
  newJob,
  newMember,
  newOwner,
  sentInvoice,
  subscribe,
} from '../../testing/api.js';
import {follower} from '../../testing/follower.js';
import {startTestServer} from '../../testing/server.js';

let site;
before(async () => {
  site = await startTestServer();
});
after(() => site.stop());

const FOLLOWED = ['customers', 'jobs', ...JOB_PARTS];

const listed = async (user, kind) => {
  const {body} = await user.send('GET', `${KINDS[kind].path}?limit=200`);
  return new Map((body.items ?? []).map(record => [record.id, record]));
};

const assertInStep = async ({user, held}) => {
  for (const kind of FOLLOWED) {
    assert.deepEqual(
      held[kind],
      await listed(user, kind),
      `${user.member.role}'s ${kind}`,
    );
  }
};

test('through random work, the feed leaves each role with exactly what its lists show', async () => {
  const owner = await newOwner(site);
  const crew = [
    await newMember(site, owner, 'technician'),
    await newMember(site, owner, 'technician'),
  ];
  const followers = [owner, ...crew].map(follower);
  const dice = fc.sample(fc.noBias(fc.nat()), {seed: 7, numRuns: 6000});
  const oneOf = list => list[dice.pop() % list.length];
  const any = async kind =>
    oneOf(
      [...(await listed(owner, kind)).values()].sort((a, b) =>
        a.createdAt < b.createdAt ? -1 : 1,
      ),
    )?.id;
  const worker = () => oneOf(crew).member.id;
  const anyone = () => oneOf([owner, ...crew]);
  const past = () => ({
    startAt: addMs(site.clock.now(), -2 * HOUR_MS),
    endAt: addMs(site.clock.now(), -HOUR_MS),
  });
  const expense = {amount: 5, category: 'fuel'};
  const moves = [
    () => newJob(owner, {assigneeIds: [worker()]}),
    async () =>
      owner.send('PATCH', `/jobs/${await any('jobs')}`, {
        assigneeIds: oneOf([[], [worker()]]),
      }),
    async () =>
      owner.send('PATCH', `/jobs/${await any('jobs')}`, {
        customerId: await any('customers'),
      }),
    async () =>
      owner.send('POST', '/visits', {
        jobId: await any('jobs'),
        assigneeId: worker(),
        ...past(),
      }),
    async () =>
      owner.send('PATCH', `/visits/${await any('visits')}`, {
        assigneeId: worker(),
        jobId: await any('jobs'),
      }),
    async () =>
      anyone().send('POST', '/documents', {
        kind: 'photo',
        jobId: await any('jobs'),
      }),
    async () =>
      anyone().send('POST', '/documents', {
        kind: 'receipt',
        jobId: await any('jobs'),
        expense,
      }),
    async () =>
      owner.send('PATCH', `/documents/${await any('documents')}`, {
        officeOnly: oneOf([true, false]),
      }),
    async () =>
      owner.send('PATCH', `/documents/${await any('documents')}`, {
        jobId: await any('jobs'),
      }),
    async () =>
      anyone().send('POST', '/time-entries', {
        jobId: await any('jobs'),
        ...past(),
      }),
    async () =>
      owner.send('PATCH', `/time-entries/${await any('timeEntries')}`, {
        memberId: worker(),
      }),
    async () => {
      const kind = oneOf([
        'jobs',
        'visits',
        'documents',
        'customers',
        'expenses',
      ]);
      return owner.send('DELETE', `${KINDS[kind].path}/${await any(kind)}`);
    },
  ];
  for (let turn = 0; turn < 250; turn += 1) {
    assert.notEqual((await oneOf(moves)()).status, 500);
    if (oneOf([true, false, false, false, false])) {
      const device = oneOf(followers);
      await device.pull();
      await assertInStep(device);
    }
  }
  for (const device of [...followers, ...crew.map(follower)]) {
    await device.pull();
    await assertInStep(device);
    assert.ok(device.held.documents.size > 0);
  }
});

test('people who share one read each get their own part of it', async context => {
  const owner = await newOwner(site);
  await subscribe(owner, {plan: 'unlimited'});
  const crew = [];
  for (let count = 0; count < 3; count += 1) {
    crew.push(await newMember(site, owner, 'technician'));
  }
  const [, ann, joiner] = crew.map(({member}) => member.id);
  const job = await newJob(owner, {assigneeIds: [ann]});
  const addPhoto = () =>
    owner.post('/documents', {kind: 'photo', jobId: job.id});
  await addPhoto();
  const devices = [...crew, owner].map(follower);
  await Promise.all(devices.map(device => device.pull()));
  await addPhoto();
  await sentInvoice(owner, job.id, 100);
  await owner.patch(`/jobs/${job.id}`, {assigneeIds: [ann, joiner]});

  // As if all of them asked in the same instant.
  const reads = {};
  context.mock.method(
    site.server,
    'shareRead',
    (key, read) => (reads[key] ??= read()),
  );
  for (const device of devices) {
    await device.pull();
    await assertInStep(device);
  }
  assert.deepEqual(
    devices.map(({held}) => [held.documents.size, held.invoices.size]),
    [
      [0, 0],
      [2, 0],
      [2, 0],
      [2, 1],
    ],
  );
});

test("a technician's feed holds no money, no notes and no trace of other jobs", async () => {
  const owner = await newOwner(site, {laborCostPerHour: '61.17'});
  const technician = await newMember(site, owner, 'technician');
  const device = follower(technician);
  const pages = await device.pull();
  const customer = await owner.post('/customers', {
    name: 'Dana',
    notes: 'SLOW PAYER',
    email: 'dana@example.test',
  });
  const job = await newJob(owner, {
    customerId: customer.id,
    quotedAmount: '7777.77',
    assigneeIds: [technician.member.id],
  });
  const other = await newJob(owner);
  const secrets = [
    await sentInvoice(owner, job.id, '5555.55'),
    await owner.post('/documents', {
      kind: 'receipt',
      jobId: job.id,
      expense: {amount: '3333.33', category: 'fuel'},
    }),
    await owner.post('/documents', {
      kind: 'note',
      jobId: job.id,
      officeOnly: true,
    }),
    await owner.post('/documents', {kind: 'note', jobId: other.id}),
    other,
  ];
  await technician.post('/time-entries', {
    jobId: job.id,
    startAt: site.clock.now(),
  });
  pages.push(
    ...(await device.pull()),
    ...(await follower(technician).pull()),
    await technician.get('/history/jobs'),
  );
  const text = JSON.stringify(pages);
  for (const secret of [
    '"61.17"',
    '7777.77',
    '5555.55',
    '3333.33',
    'SLOW PAYER',
    'dana@',
    ...secrets.map(({id}) => id),
  ]) {
    assert.ok(!text.includes(secret), secret);
  }
  assert.equal(device.held.jobs.size, 1);
});

test('writers at once, and more than a page of them, lose nothing', async () => {
  const owner = await newOwner(site);
  const [eager, late] = [follower(owner), follower(owner)];
  await late.pull();
  const writer = async () => {
    for (let turn = 0; turn < 45; turn += 1) {
      await newJob(owner);
    }
  };
  let writing = true;
  const writers = Promise.all([1, 2, 3, 4, 5, 6].map(writer)).finally(
    () => (writing = false),
  );
  while (writing) {
    await eager.pull();
  }
  await writers;
  await eager.pull();
  const fresh = follower(owner);
  assert.ok((await late.pull()).length > 1);
  assert.ok((await fresh.pull()).length > 1);
  assert.deepEqual(
    [eager, late, fresh].map(({held}) => held.jobs.size),
    [270, 270, 270],
  );
});

test('a waiting request is answered by the next change, or by removal', async () => {
  const owner = await newOwner(site);
  const manager = await newMember(site, owner, 'manager');
  const waitFrom = ({cursor}) =>
    manager.get(`/changes?since=${cursor}&wait=50`);
  const waiting = waitFrom(await manager.get('/changes'));
  await owner.post('/customers', {name: 'Dana'});
  const page = await waiting;
  assert.equal(page.changes.customers[0].name, 'Dana');
  await Promise.all([
    assert.rejects(waitFrom(page), {code: 'removed'}),
    owner.delete(`/members/${manager.member.id}`),
  ]);
});
