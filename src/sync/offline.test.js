import {DAY_MS, HOUR_MS} from '~domain/calendar/calendar';
import {
  actionStep,
  createStep,
  deleteStep,
  editStep,
  updateStep,
} from '~utils/steps';
import {newJob, newMember, newOwner, sentInvoice} from '../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  signIn,
  synced,
  tablesOf,
} from '../../testing/device';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';
import {openDevice} from './device';

let site;
let owner;
let hardware;
let phone;
let opened;

const track = async opening => {
  const device = await opening;
  opened.push(device);
  return device;
};
const restart = async () => {
  await phone.close();
  phone = await track(openDevice(hardware));
};
const stageOf = device => device.store.getState().account.stage;
const itemsOf = async path => (await owner.get(path)).items;
const payment = (invoiceId, amount) =>
  createStep('payments', {
    invoiceId,
    amount,
    date: '2027-01-05',
    method: 'cash',
  });

beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());

beforeEach(async () => {
  opened = [];
  await site.clock.set(new Date().toISOString());
  owner = await newOwner(site);
  hardware = makeHardware(site);
  phone = await track(signedInDevice(site, owner, hardware));
});
afterEach(() => Promise.all(opened.map(device => device.close())));

test('a job is run and billed offline, survives a restart, and arrives once', async () => {
  hardware.setOnline(false);
  const customer = createStep('customers', {
    name: 'Dana',
    phoneE164: '212 555 0142',
  });
  const job = createStep('jobs', {customerId: customer.id, title: 'Leak'});
  const invoice = createStep('invoices', {
    jobId: job.id,
    lines: [
      {description: 'Labor', qty: '2', unitPrice: '150'},
      {description: 'Valve', qty: '1', unitPrice: '49,99'},
    ],
  });
  await phone.outbox.save([customer, job]);
  await phone.outbox.save(invoice);
  await phone.outbox.save(
    actionStep('invoices.send', invoice.id, {expectedTotal: '378.86'}),
  );
  await phone.outbox.save(payment(invoice.id, '100'));
  await restart();
  const expected = {
    status: 'partially_paid',
    total: '378.86',
    balance: '278.86',
  };
  expect(tablesOf(phone).invoices.get(invoice.id)).toMatchObject({
    ...expected,
    number: null,
  });

  // Every reply is lost once, and the balance never shows anything else.
  const tried = new Set();
  hardware.link.fault = ({headers}) => {
    const key = headers['Idempotency-Key'];
    return key && !tried.has(key) && tried.add(key) && 'lose';
  };
  const balances = new Set();
  phone.view.subscribe(() =>
    balances.add(tablesOf(phone).invoices.get(invoice.id)?.balance),
  );
  hardware.setOnline(true);
  await synced(phone);
  expect([...balances]).toEqual(['278.86']);
  expect(await itemsOf('/invoices')).toMatchObject([
    {...expected, number: 'INV-0001'},
  ]);
  expect(await itemsOf('/payments')).toHaveLength(1);
  expect(tablesOf(phone).invoices.all).toEqual(await itemsOf('/invoices'));
  expect(tablesOf(phone).customers.all).toMatchObject([
    {phoneE164: '+12125550142'},
  ]);
});

test('edits of different fields both stand, and the later edit of one field wins', async () => {
  const job = await newJob(owner);
  await synced(phone);
  hardware.setOnline(false);
  await phone.outbox.save(
    editStep('jobs', job.id, job, {
      ...job,
      title: 'New title',
      description: 'early',
    }),
  );
  await site.clock.advance(2000);
  await owner.patch(`/jobs/${job.id}`, {
    address: '9 Oak St',
    description: 'late',
  });
  hardware.setOnline(true);
  await synced(phone);
  expect(tablesOf(phone).jobs.get(job.id)).toMatchObject({
    title: 'New title',
    address: '9 Oak St',
    description: 'late',
  });
});

test('a payment on an invoice that was voided is kept, and can be moved', async () => {
  const job = await newJob(owner);
  const first = await sentInvoice(owner, job.id, '100');
  const second = await sentInvoice(owner, job.id, '90');
  await synced(phone);
  hardware.setOnline(false);
  const paid = payment(first.id, '40');
  await phone.outbox.save(paid);
  await phone.outbox.save(
    updateStep('payments', paid.id, {reference: 'No. 7'}),
  );
  await phone.outbox.save(createStep('customers', {name: 'Unrelated'}));
  await owner.post(`/invoices/${first.id}/void`);
  hardware.setOnline(true);
  await synced(phone);

  const [{write, dependents}] = queueOn(phone).refused;
  expect(write.refusal.code).toBe('not_payable');
  expect(dependents).toHaveLength(1);
  expect(tablesOf(phone).invoices.get(first.id).status).toBe('void');
  expect(await itemsOf('/customers?q=unrelated')).toHaveLength(1);

  await phone.rescue.fix(write.key, {invoiceId: second.id});
  await synced(phone);
  expect(await itemsOf('/payments')).toMatchObject([
    {invoiceId: second.id, reference: 'No. 7'},
  ]);
});

test('an edit never brings a deleted record back, and a second delete is no fault', async () => {
  const [edited, deleted] = [await newJob(owner), await newJob(owner)];
  await synced(phone);
  hardware.setOnline(false);
  await phone.outbox.save(updateStep('jobs', edited.id, {title: 'Too late'}));
  await phone.outbox.save([
    deleteStep('jobs', deleted.id),
    deleteStep('customers', deleted.customerId),
  ]);
  await owner.delete(`/jobs/${edited.id}`);
  await owner.delete(`/jobs/${deleted.id}`);
  hardware.setOnline(true);
  await synced(phone);
  expect(tablesOf(phone).jobs.all).toEqual([]);
  expect(tablesOf(phone).customers.all).toHaveLength(1);
  expect(queueOn(phone).refused).toHaveLength(1);
  await phone.rescue.discard(queueOn(phone).refused[0].write.key);
  expect(queueOn(phone).refused).toEqual([]);
});

test('a job deleted with no signal stays if a receipt was added meanwhile', async () => {
  const {id: jobId} = await newJob(owner);
  await synced(phone);
  hardware.setOnline(false);
  await phone.outbox.save(deleteStep('jobs', jobId, {expectedParts: 0}));
  await owner.post('/documents', {kind: 'receipt', jobId});
  hardware.setOnline(true);
  await synced(phone);
  expect(queueOn(phone).refused).toMatchObject([
    {write: {refusal: {code: 'delete_blocked'}}},
  ]);
  expect(tablesOf(phone).documents.by('jobId', jobId)).toHaveLength(1);
});

test('a save that cannot reach the disk fails and shows nothing', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  hardware.storage.broken.write = true;
  await expect(
    phone.outbox.save(createStep('customers', {name: 'Lost'})),
  ).rejects.toThrow(/could not be saved/);
  expect(tablesOf(phone).customers.all).toEqual([]);
  logged.mockRestore();
});

test('a queue that cannot be read is not written over', async () => {
  hardware.setOnline(false);
  await phone.outbox.save(createStep('customers', {name: 'Kept'}));
  await phone.close();
  hardware.storage.broken.read = true;
  await expect(openDevice(hardware)).rejects.toThrow();
  hardware.storage.broken.read = false;
  await restart();
  expect(tablesOf(phone).customers.all).toMatchObject([{name: 'Kept'}]);
});

test('a long queue is stored in rows that Android can read, and a save rewrites only its end', async () => {
  hardware.setOnline(false);
  const notes = '🔧'.repeat(9999);
  const saveLong = length =>
    phone.outbox.save(
      Array.from({length}, () =>
        createStep('customers', {name: 'Long', notes}),
      ),
    );
  // More than the server takes in one request is never called saved.
  await expect(saveLong(45)).rejects.toMatchObject({code: 'too_large'});
  await saveLong(25);
  await saveLong(20);
  for (const row of hardware.storage.rows.values()) {
    expect(Buffer.from(row).toString()).toBe(row);
    expect(Buffer.byteLength(row)).toBeLessThan(1e6);
  }
  const written = jest.spyOn(hardware.storage, 'setMany');
  await phone.outbox.save(createStep('customers', {name: 'Short'}));
  expect(JSON.stringify(written.mock.calls).length).toBeLessThan(1e5);
  await restart();
  expect(tablesOf(phone).customers.by('notes', notes)).toHaveLength(45);
  expect(tablesOf(phone).customers.by('name', 'Short')).toHaveLength(1);
});

test('a save leaves the groups of records that it does not touch as they were', async () => {
  hardware.setOnline(false);
  const named = name => tablesOf(phone).customers.by('name', name);
  const [ada, bob] = ['Ada', 'Bob'].map(name =>
    createStep('customers', {name}),
  );
  await phone.outbox.save([ada, bob]);
  const untouched = named('Ada');
  await phone.outbox.save(updateStep('customers', bob.id, {notes: 'Dog'}));
  expect(named('Ada')).toBe(untouched);
  expect(named('Bob')).toMatchObject([{notes: 'Dog'}]);
});

test('signing out keeps unsent work for that member alone, and clears the cache', async () => {
  const other = await newOwner(site);
  await owner.post('/customers', {name: 'Confirmed'});
  await synced(phone);
  hardware.setOnline(false);
  await phone.outbox.save(createStep('customers', {name: 'Unsent'}));
  await phone.account.signOut();
  expect([...hardware.storage.rows.values()].join()).not.toContain('Confirmed');
  hardware.setOnline(true);
  await synced(await signIn(phone, other));
  expect(tablesOf(phone).customers.all).toEqual([]);
  await phone.account.signOut();
  await synced(await signIn(phone, owner));
  expect(await itemsOf('/customers')).toHaveLength(2);
});

test('an expired token is refreshed, even when the first refresh reply is lost', async () => {
  await site.clock.advance(HOUR_MS);
  let lost = false;
  hardware.link.fault = ({url}) =>
    url === '/auth/refresh' && !lost && (lost = true) && 'lose';
  await phone.outbox.save(createStep('customers', {name: 'Later'}));
  await synced(phone);
  expect([lost, stageOf(phone)]).toEqual([true, 'ready']);
  expect(Math.abs(Date.parse(phone.now()) - Date.now() - HOUR_MS)).toBeLessThan(
    HOUR_MS / 60,
  );
});

test('read-only and an expired sign-in hold the queue', async () => {
  hardware.setOnline(false);
  await phone.outbox.save(createStep('customers', {name: 'Held'}));
  await site.clock.advance(31 * DAY_MS);
  hardware.setOnline(true);
  await waitFor(
    () => phone.store.getState().connection.hold?.code === 'read_only',
  );
  expect(queueOn(phone).waiting).toHaveLength(1);

  hardware.setOnline(false);
  await site.clock.advance(100 * DAY_MS);
  hardware.setOnline(true);
  await waitFor(() => stageOf(phone) === 'signedOut');
  await site.clock.set(new Date().toISOString());
  await synced(await signIn(phone, owner));
  expect(await itemsOf('/customers')).toMatchObject([{name: 'Held'}]);
});

test("a removed member's device clears its cache and keeps their unsent work", async () => {
  const manager = await newMember(site, owner, 'manager');
  const theirs = makeHardware(site);
  const device = await track(signedInDevice(site, manager, theirs));
  theirs.setOnline(false);
  await device.outbox.save(createStep('customers', {name: 'Stranded'}));
  await owner.delete(`/members/${manager.member.id}`);
  // They start a business of their own elsewhere, with the same account.
  await manager.post('/business', {
    name: 'Own',
    phone: '2125550100',
    taxRatePct: 0,
    laborCostPerHour: 0,
  });
  theirs.setOnline(true);
  await waitFor(() => stageOf(device) === 'removed');
  await device.settled();
  expect(
    [...theirs.storage.rows.keys()].filter(key => key.startsWith('cache/')),
  ).toEqual([]);
  expect(device.store.getState().outbox[manager.member.id]).toHaveLength(1);
  expect((await manager.get('/customers')).items).toEqual([]);
  expect(await itemsOf('/customers')).toEqual([]);
});

test('after a role change the device loads afresh, without what it may no longer see', async () => {
  const manager = await newMember(site, owner, 'manager');
  const job = await newJob(owner, {
    quotedAmount: '500',
    assigneeIds: [manager.member.id],
  });
  await sentInvoice(owner, (await newJob(owner)).id, '10');
  const its = makeHardware(site);
  const device = await track(signedInDevice(site, manager, its));
  its.link.fault = ({method}) => method === 'post' && 'drop';
  await device.outbox.save(
    createStep('invoices', {
      jobId: job.id,
      lines: [{description: 'Unsent', qty: '1', unitPrice: '5'}],
    }),
  );
  await owner.patch(`/members/${manager.member.id}`, {role: 'technician'});
  await waitFor(() => !tablesOf(device).invoices.all.length);
  expect(
    tablesOf(device).jobs.all.map(({id, quotedAmount}) => [id, quotedAmount]),
  ).toEqual([[job.id, undefined]]);
  its.link.fault = () => null;
  const {write} = await waitFor(() => queueOn(device).refused[0]);
  expect(write.refusal.code).toBe('forbidden');
});

test("two tabs do not overwrite each other's queue", async () => {
  hardware.setOnline(false);
  const deaf = {
    ...hardware,
    tabs: {...hardware.tabs, onAnnounce: () => () => {}},
  };
  const tab = await track(openDevice(deaf));
  await Promise.all(
    [phone, tab, phone, tab].map((device, index) =>
      device.outbox.save(createStep('customers', {name: `No. ${index}`})),
    ),
  );
  hardware.setOnline(true);
  await synced(phone);
  expect(await itemsOf('/customers')).toHaveLength(4);
});

test('a long shift stays on devices until it is reviewed, however old', async () => {
  const job = await newJob(owner, {status: 'cancelled'});
  const shifts = [];
  for (const [jobId, day] of [
    [job.id, '2020-01-01'],
    [null, '2020-02-01'],
  ]) {
    const times = {startAt: `${day}T01:00:00Z`, endAt: `${day}T23:00:00Z`};
    shifts.push(await owner.post('/time-entries', {jobId, ...times}));
  }
  const fourMonthsOn = async () => {
    for (let hop = 0; hop < 2; hop += 1) {
      await site.clock.advance(60 * DAY_MS);
      await phone.refresh();
    }
    return tablesOf(phone).timeEntries.all;
  };
  await site.sql(
    `update business set "trialEndsAt" = '2199-01-01T00:00:00.000Z'`,
  );
  await synced(phone);
  expect(await fourMonthsOn()).toHaveLength(2);
  const fresh = await track(signedInDevice(site, owner, makeHardware(site)));
  expect(tablesOf(fresh).timeEntries.all).toHaveLength(2);

  for (const {id} of shifts) {
    await owner.patch(`/time-entries/${id}`, {reviewed: true});
  }
  expect(await fourMonthsOn()).toEqual([]);
});

test('an old job is evicted, fetched when asked for, and comes whole when it changes', async () => {
  const job = await newJob(owner, {status: 'cancelled'});
  const note = await owner.post('/documents', {
    kind: 'note',
    jobId: job.id,
    body: 'Old',
  });
  await synced(phone);
  for (let hop = 0; hop < 2; hop += 1) {
    await site.clock.advance(60 * DAY_MS);
    await phone.refresh();
  }
  expect(tablesOf(phone).jobs.all).toEqual([]);
  await phone.session.older.fetch('jobs', {customerId: job.customerId});
  expect(tablesOf(phone).documents.all).toEqual([note]);
  await site.clock.advance(10 * DAY_MS);
  await phone.refresh();
  expect(tablesOf(phone).documents.all).toEqual([]);

  await site.sql(
    `update business set "trialEndsAt" = '2199-01-01T00:00:00.000Z'`,
  );
  await owner.patch(`/jobs/${job.id}`, {title: 'Back again'});
  await phone.refresh();
  expect(tablesOf(phone).documents.all).toEqual([note]);
});
