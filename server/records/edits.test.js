// Two edits of one record, over HTTP.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {addMs, HOUR_MS, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {newJob, newMember, newOwner} from '../../testing/api.js';
import {startTestServer} from '../../testing/server.js';

let site, owner, manager, technician;
before(async () => {
  site = await startTestServer();
  owner = await newOwner(site);
  manager = await newMember(site, owner, 'manager');
  technician = await newMember(site, owner, 'technician');
});
after(() => site.stop());

const earlier = () => addMs(site.clock.now(), -MINUTE_MS);

const noticesOf = async (user, {id}) =>
  (await user.get(`/replaced-values?recordId=${id}&memberId=${user.member.id}`))
    .items;

const lostBy = async (user, record) =>
  (await noticesOf(user, record)).map(({lost}) => lost);

const newNote = async () => {
  const job = await newJob(owner, {assigneeIds: [technician.member.id]});
  return technician.post('/documents', {
    jobId: job.id,
    kind: 'note',
    body: 'Gate 1234',
  });
};

test('the later edit wins in either order of arrival, and both people get the value that lost', async () => {
  for (const isLate of [false, true]) {
    const job = await newJob(owner, {title: 'Leak'});
    const basedOn = {title: 'Leak'};
    const edits = [
      () =>
        manager.patch(`/jobs/${job.id}`, {
          title: 'Drain',
          basedOn,
          updatedAt: earlier(),
        }),
      () => owner.patch(`/jobs/${job.id}`, {title: 'Boiler', basedOn}),
    ];
    for (const edit of isLate ? edits.reverse() : edits) {
      await edit();
    }
    assert.equal((await owner.get(`/jobs/${job.id}`)).title, 'Boiler');
    for (const user of [owner, manager]) {
      const [{lost, loserId, winnerId}, ...others] = await noticesOf(user, job);
      assert.deepEqual(
        [lost, loserId, winnerId, others],
        [{title: 'Drain'}, manager.member.id, owner.member.id, []],
      );
    }
  }
});

test('everyone whose unseen words are replaced is told, and nobody whose words were seen', async () => {
  const {id} = await newNote();
  const path = `/documents/${id}`;
  const other = await newMember(site, owner, 'manager');
  await other.patch(path, {body: 'Gate 4321'});
  await technician.patch(path, {body: 'Gate 4321\nDog'});
  await manager.patch(path, {body: 'Side gate 4321\nDog'});
  await owner.patch(path, {body: 'No gate', basedOn: {body: 'Gate 4321'}});
  const told = (await owner.get(`/replaced-values?recordId=${id}`)).items;
  assert.deepEqual(
    told.map(({memberId}) => memberId).sort(),
    [technician, manager, owner].map(({member}) => member.id).sort(),
  );
  await owner.delete(`/members/${other.member.id}`);
});

test('nobody is told of an edit that saw the value, chose the same one, or is of another field', async () => {
  const job = await newJob(owner, {title: 'Leak', address: '1 Elm'});
  const path = `/jobs/${job.id}`;
  await manager.patch(path, {title: 'Drain', basedOn: {title: 'Leak'}});
  await owner.patch(path, {title: 'Drain', basedOn: {title: 'Leak'}});
  await owner.patch(path, {title: 'Boiler', basedOn: {title: 'Drain'}});
  await manager.patch(path, {
    address: '2 Elm',
    basedOn: {address: '1 Elm'},
    updatedAt: earlier(),
  });
  await manager.patch(path, {title: 'Tap'});
  assert.deepEqual(
    (await owner.get(`/replaced-values?recordId=${job.id}`)).items,
    [],
  );
});

test('a late edit that says no basis, as an older app sends it, is kept too', async () => {
  const job = await newJob(owner);
  await owner.patch(`/jobs/${job.id}`, {title: 'Boiler'});
  await manager.patch(`/jobs/${job.id}`, {
    title: 'Drain',
    updatedAt: earlier(),
  });
  assert.deepEqual(await lostBy(manager, job), [{title: 'Drain'}]);
});

test('putting a value back closes the notice for both, and nobody closes another person’s', async () => {
  const job = await newJob(owner, {title: 'Leak'});
  await manager.patch(`/jobs/${job.id}`, {title: 'Drain'});
  await owner.patch(`/jobs/${job.id}`, {
    title: 'Boiler',
    basedOn: {title: 'Leak'},
  });
  const [{id}] = await noticesOf(manager, job);
  await assert.rejects(owner.delete(`/replaced-values/${id}`), {
    code: 'forbidden',
  });
  await manager.delete(`/replaced-values/${id}`, {wasPutBack: true});
  assert.deepEqual(await noticesOf(owner, job), []);
});

test('an edit that is ifUnchanged gives way in either order of arrival', async () => {
  for (const isFirst of [false, true]) {
    const job = await newJob(owner, {title: 'Leak'});
    const basedOn = {title: 'Leak'};
    const edits = [
      () =>
        owner.patch(`/jobs/${job.id}`, {
          title: 'Boiler',
          basedOn,
          updatedAt: earlier(),
        }),
      () =>
        manager.patch(`/jobs/${job.id}`, {
          title: 'Guess',
          basedOn,
          ifUnchanged: true,
        }),
    ];
    for (const edit of isFirst ? edits.reverse() : edits) {
      await edit();
    }
    assert.equal((await owner.get(`/jobs/${job.id}`)).title, 'Boiler');
    assert.deepEqual(await lostBy(manager, job), [{title: 'Guess'}]);
  }
});

test("after the server's clock steps back, an edit still stands", async () => {
  const job = await newJob(owner);
  await owner.patch(`/jobs/${job.id}`, {title: 'Before'});
  site.clock.advance(-HOUR_MS);
  const edited = await owner.patch(`/jobs/${job.id}`, {title: 'After'});
  assert.equal(edited.title, 'After');
  assert.ok(edited.updatedAt <= site.clock.now());
  site.clock.advance(HOUR_MS);
});

test('a notice never brings a technician the words of an office-only note', async () => {
  const basedOn = {body: 'Gate 1234'};
  const hiddenAtOnce = await newNote();
  await technician.patch(`/documents/${hiddenAtOnce.id}`, {
    body: 'Mine',
    basedOn,
  });
  await owner.patch(`/documents/${hiddenAtOnce.id}`, {
    body: 'Bad payer',
    officeOnly: true,
    basedOn,
    updatedAt: earlier(),
  });
  assert.deepEqual(await lostBy(technician, hiddenAtOnce), []);
  assert.deepEqual(await lostBy(owner, hiddenAtOnce), [{body: 'Bad payer'}]);

  const lostToOffice = await newNote();
  await owner.patch(`/documents/${lostToOffice.id}`, {body: 'Bad payer'});
  await technician.patch(`/documents/${lostToOffice.id}`, {
    body: 'Mine',
    basedOn,
    updatedAt: earlier(),
  });
  await owner.patch(`/documents/${lostToOffice.id}`, {officeOnly: true});
  const [{lost, kept}] = await noticesOf(technician, lostToOffice);
  assert.deepEqual([lost, kept], [{body: 'Mine'}, null]);

  const hiddenLater = await newNote();
  await owner.patch(`/documents/${hiddenLater.id}`, {body: 'Bad payer'});
  await technician.patch(`/documents/${hiddenLater.id}`, {
    body: 'Mine',
    basedOn,
  });
  assert.deepEqual(await lostBy(technician, hiddenLater), [
    {body: 'Bad payer'},
  ]);
  await owner.patch(`/documents/${hiddenLater.id}`, {officeOnly: true});
  assert.deepEqual(await lostBy(technician, hiddenLater), []);
});

test('a manager who becomes a technician keeps no notice about money', async () => {
  const demoted = await newMember(site, owner, 'manager');
  const job = await newJob(owner, {assigneeIds: [demoted.member.id]});
  await demoted.patch(`/jobs/${job.id}`, {quotedAmount: 500});
  await owner.patch(`/jobs/${job.id}`, {
    quotedAmount: 600,
    basedOn: {quotedAmount: '0.00'},
  });
  assert.deepEqual(await lostBy(demoted, job), [{quotedAmount: '500.00'}]);
  await owner.patch(`/members/${demoted.member.id}`, {role: 'technician'});
  assert.deepEqual(await lostBy(demoted, job), []);
});

test('a basis that cannot be read is refused, or counts as unseen', async () => {
  const job = await newJob(owner);
  const patch = body =>
    owner.patch(`/jobs/${job.id}`, {assigneeIds: [], ...body});
  await assert.rejects(patch({basedOn: 'x'}), {
    fields: {basedOn: 'Give an object.'},
  });
  await assert.rejects(patch({ifUnchanged: true}), {code: 'invalid'});
  for (const assigneeIds of [7, null, {a: 1}, [[]], 'x']) {
    assert.deepEqual((await patch({basedOn: {assigneeIds}})).assigneeIds, []);
  }
});
