// Two people meet on one record, as the screens show it.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newJob, newMember, newOwner} from '../testing/api.js';
import {answer} from '../testing/billingScreens.js';
import {button, follow, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {waitFor} from '../testing/waitFor.js';

const rig = browserRig({startAt: '2027-03-09T14:00:00Z'});

test('an open form takes in a colleague’s change, and a value that lost is put back with one tap', async () => {
  const owner = await newOwner(rig.site);
  const manager = await newMember(rig.site, owner, 'manager', 'Mia Park');
  const job = await newJob(owner);
  const page = await rig.openAs(owner);

  const {id} = await manager.post('/visits', {
    jobId: job.id,
    assigneeId: owner.member.id,
    startAt: '2027-03-10T14:00:00Z',
    endAt: '2027-03-10T15:00:00Z',
  });
  await follow(page, `visit-form/${id}`);
  await input(page, 'Notes for the visit').fill('Bring a ladder');
  await manager.patch(`/visits/${id}`, {
    startAt: '2027-03-12T14:00:00Z',
    endAt: '2027-03-12T15:00:00Z',
    notes: 'Ring first',
  });
  await see(page, 'The form has been updated');
  await page.getByRole('radio', {name: '2 h'}).tap();
  await button(page, 'Save').tap();
  await see(page, 'Theirs: Ring first');
  await answer(page, 'Keep mine');
  const saved = await waitFor(async () => {
    const visit = await owner.get(`/visits/${id}`);
    return visit.notes === 'Bring a ladder' && visit;
  });
  assert.deepEqual(
    [saved.startAt, saved.endAt],
    ['2027-03-12T14:00:00.000Z', '2027-03-12T16:00:00.000Z'],
  );

  await manager.patch(`/visits/${id}`, {
    notes: 'Side door',
    basedOn: {notes: 'Ring first'},
  });
  await see(
    page,
    'Mia Park changed this too, and theirs stands. Notes now: “Side door”. Yours was “Bring a ladder”.',
  );
  await button(page, 'Put it back').tap();
  await seeNo(page, 'changed this too');
  await waitFor(
    async () => !(await manager.get('/replaced-values')).items.length,
  );
  assert.equal((await owner.get(`/visits/${id}`)).notes, 'Bring a ladder');
});

test('a line that a colleague adds to an open draft is sent with it', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const line = {description: 'Labuor', qty: 1, unitPrice: 100};
  const {id} = await owner.post('/invoices', {
    jobId: job.id,
    taxRatePct: 0,
    lines: [line],
  });
  const page = await rig.openAs(owner);
  await follow(page, `invoice-editor/${id}`);
  await input(page, 'Description').fill('Labor');
  await owner.patch(`/invoices/${id}`, {
    lines: [line, {description: 'Heater', qty: 1, unitPrice: 650}],
  });
  await see(page, '$750.00');
  await button(page, 'Mark sent').tap();
  await answer(page, 'Mark sent');
  const {total, lines} = await waitFor(async () => {
    const invoice = await owner.get(`/invoices/${id}`);
    return invoice.number && invoice;
  });
  assert.deepEqual(
    [total, ...lines.map(({description}) => description)],
    ['750.00', 'Labor', 'Heater'],
  );
});
