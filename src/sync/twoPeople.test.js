// Two people work on one record, and one of them has no signal.
import {addMs, DAY_MS, HOUR_MS} from '~domain/calendar/calendar';
import {LIMITS} from '~domain/limits';
import {requestOf} from '~domain/records/operations';
import {derivedId} from '~domain/records/sharedRules';
import {planEdit} from '~domain/schedule/bookingEdits';
import {correctionStep} from '~screens/billing/billingSteps';
import {undoOf, visitSteps} from '~screens/schedule/visitSteps';
import {entryStep} from '~screens/time/timeEntryForm';
import {putBackSteps} from '~utils/replacedValues';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {
  freshEmail,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from '../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../testing/device';
import {mailsTo} from '../../testing/mailbox';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';

let site, owner, technician, job, manager, van;

const openFor = async user => {
  const hardware = makeHardware(site);
  const device = await signedInDevice(site, user, hardware);
  return {
    device,
    hardware,
    memberId: user.member.id,
    save: device.outbox.save,
    tables: () => tablesOf(device),
    goOffline: async () => {
      await device.refresh();
      hardware.setOnline(false);
    },
    reconnect: () => {
      hardware.setOnline(true);
      return synced(device);
    },
    refusals: () => queueOn(device).refused.map(({write}) => write),
    lostOf: ({id}) =>
      tablesOf(device)
        .replacedValues.by('recordId', id)
        .filter(notice => notice.memberId === user.member.id)
        .map(({lost}) => lost),
  };
};

beforeAll(async () => {
  site = await startServerProcess();
  owner = await newOwner(site);
  technician = await newMember(site, owner, 'technician');
  manager = await openFor(await newMember(site, owner, 'manager'));
  van = await openFor(technician);
});
afterAll(async () => {
  await Promise.all([manager, van].map(({device}) => device.close()));
  await site.stop();
});
beforeEach(async () => {
  job = await newJob(owner, {assigneeIds: [technician.member.id]});
});
afterEach(async () => {
  for (const {key} of manager.refusals()) {
    await manager.device.rescue.discard(key);
  }
});

const line = (description, unitPrice) => ({description, qty: '1', unitPrice});
const newDraft = (lines, taxRatePct = 0) =>
  owner.post('/invoices', {jobId: job.id, taxRatePct, lines});

test('a typo is mended and marked sent while a 650.00 line is added: it is not sent at 100.00', async () => {
  const {id, lines} = await newDraft([line('Labuor', '100.00')]);
  await manager.goOffline();
  await owner.patch(`/invoices/${id}`, {
    lines: [...lines, line('Heater', '650.00')],
  });
  await manager.save(
    updateStep('invoices', id, {lines: [line('Labor', '100.00')]}),
  );
  await manager.save(
    actionStep('invoices.send', id, {expectedTotal: '100.00'}),
  );
  await manager.reconnect();
  expect(await owner.get(`/invoices/${id}`)).toMatchObject({
    status: 'draft',
    total: '750.00',
    lines: [{description: 'Labor'}, {description: 'Heater'}],
  });
  expect(manager.refusals()).toMatchObject([
    {refusal: {message: expect.stringContaining('now $750.00')}},
  ]);
  expect(manager.lostOf({id})).toEqual([]);
});

test('a price that changed under a mended typo is not sent at the old total', async () => {
  const {id} = await newDraft([line('Labuor', '100.00')]);
  await manager.goOffline();
  await owner.patch(`/invoices/${id}`, {lines: [line('Labuor', '750.00')]});
  await manager.save(
    updateStep('invoices', id, {lines: [line('Labor', '100.00')]}),
  );
  await manager.save(
    actionStep('invoices.send', id, {expectedTotal: '100.00'}),
  );
  await manager.reconnect();
  expect(await owner.get(`/invoices/${id}`)).toMatchObject({
    status: 'draft',
    lines: [line('Labor', '750.00')],
  });
});

test('putting a price back keeps a line that was added since', async () => {
  const {id} = await newDraft([line('Labor', '100.00')]);
  await manager.goOffline();
  await manager.save(
    updateStep('invoices', id, {lines: [line('Labor', '120.00')]}),
  );
  await site.clock.advance(2000);
  await owner.patch(`/invoices/${id}`, {lines: [line('Labor', '110.00')]});
  await manager.reconnect();
  await owner.patch(`/invoices/${id}`, {
    lines: [line('Labor', '110.00'), line('Heater', '650.00')],
  });
  await manager.device.refresh();
  const notice = manager
    .tables()
    .replacedValues.by('recordId', id)
    .find(({memberId}) => memberId === manager.memberId);
  await manager.save(putBackSteps(notice, manager.tables()));
  await manager.reconnect();
  expect((await owner.get(`/invoices/${id}`)).total).toBe('770.00');
});

test("a delete does not take a colleague's unseen change with it, but passes one's own", async () => {
  const [changed, own] = [
    await newDraft([line('Labor', '100.00')]),
    await newDraft([line('Labor', '100.00')]),
  ];
  await owner.patch(`/invoices/${own.id}`, {notes: 'Seen'});
  await manager.goOffline();
  await owner.patch(`/invoices/${changed.id}`, {
    lines: [...changed.lines, line('Heater', '650.00')],
  });
  await manager.save(
    updateStep('invoices', own.id, {
      notes: 'Mine',
      lines: [line('Tap', '5.00')],
    }),
  );
  for (const {id} of [changed, own]) {
    await manager.save(deleteStep('invoices', id));
  }
  await manager.reconnect();
  expect((await owner.get(`/invoices?jobId=${job.id}`)).items).toMatchObject([
    {total: '750.00'},
  ]);
  expect(manager.refusals()).toMatchObject([
    {refusal: {code: 'delete_blocked'}},
  ]);
});

test('a payment on a correction that is given up moves to the one that stands', async () => {
  const original = await sentInvoice(owner, job.id, 200);
  await manager.goOffline();
  await owner.post(`/invoices/${original.id}/void`);
  const standing = await sentInvoice(owner, job.id, 180, {
    correctsInvoiceId: original.id,
  });
  const mine = correctionStep(original, original.issueDate);
  await manager.save([actionStep('invoices.void', original.id), mine]);
  await manager.save(actionStep('invoices.send', mine.id));
  await manager.save(
    createStep('payments', {
      invoiceId: mine.id,
      amount: 150,
      date: original.issueDate,
      method: 'cash',
    }),
  );
  await manager.reconnect();
  const {rescue} = manager.device;
  expect(rescue.writesLostWith(rescue.list()[0])).toMatchObject([
    {steps: [{op: 'invoices.send'}]},
  ]);
  await rescue.discard(rescue.list()[0].key);
  await manager.reconnect();
  await rescue.fix(rescue.list()[0].key, {invoiceId: standing.id});
  await manager.reconnect();
  expect((await owner.get(`/invoices/${standing.id}`)).balance).toBe('30.00');
});

test('edits back and forth after a refused one settle', async () => {
  const other = await newJob(owner);
  const {id} = await owner.post('/expenses', {
    amount: 5,
    category: 'fuel',
    date: '2026-03-02',
  });
  await manager.goOffline();
  await owner.delete(`/jobs/${other.id}`);
  await manager.save(updateStep('expenses', id, {jobId: other.id, amount: 6}));
  await manager.reconnect();
  await manager.goOffline();
  for (const [from, amount] of [
    ['6.00', 7],
    ['7.00', 6],
  ]) {
    await manager.save({
      ...updateStep('expenses', id, {amount}),
      basedOn: {amount: from},
    });
  }
  await manager.reconnect();
  expect(manager.refusals()).toMatchObject([
    {steps: [{body: {amount: '6.00'}}]},
  ]);
});

test('two assignments to one job both stand', async () => {
  const {id} = await newJob(owner);
  await manager.goOffline();
  await owner.patch(`/jobs/${id}`, {assigneeIds: [owner.member.id]});
  await manager.save(
    updateStep('jobs', id, {assigneeIds: [technician.member.id]}),
  );
  await manager.reconnect();
  expect((await owner.get(`/jobs/${id}`)).assigneeIds).toEqual([
    owner.member.id,
    technician.member.id,
  ]);
});

test("a technician's addition to a note outlives the office's later edit, also when its reply is lost", async () => {
  const {id} = await technician.post('/documents', {
    jobId: job.id,
    kind: 'note',
    body: 'Gate 1234',
  });
  await van.goOffline();
  await van.save(updateStep('documents', id, {body: 'Gate 1234\nDog in yard'}));
  await owner.patch(`/documents/${id}`, {body: 'Gate 9999'});
  van.hardware.link.fault = ({method}) => method === 'post' && 'lose';
  van.hardware.setOnline(true);
  const joined = 'Gate 9999\nDog in yard';
  await waitFor(
    () => van.device.cache.get().tables.documents.get(id).body === joined,
  );
  expect(van.tables().documents.get(id).body).toBe(joined);
  van.hardware.link.fault = () => null;
  await van.reconnect();
  expect((await owner.get(`/documents/${id}`)).body).toBe(joined);
});

test('of two rewrites in a row that both lose, the last is kept', async () => {
  const {id} = await technician.post('/documents', {
    jobId: job.id,
    kind: 'note',
    body: 'Gate 1234',
  });
  await van.goOffline();
  await van.save(updateStep('documents', id, {body: 'No gaet'}));
  await van.save(updateStep('documents', id, {body: 'No gate'}));
  await site.clock.advance(2000);
  await owner.patch(`/documents/${id}`, {body: 'Gate 9999'});
  await van.reconnect();
  expect(van.tables().documents.get(id).body).toBe('Gate 9999');
  expect(van.lostOf({id})).toEqual([{body: 'No gate'}]);
});

test('what is marked office only before it is sent never reaches a technician', async () => {
  const shown = await owner.post('/documents', {
    jobId: job.id,
    kind: 'note',
    body: 'Gate 1234',
  });
  await manager.goOffline();
  const added = createStep('documents', {
    jobId: job.id,
    kind: 'note',
    body: 'Margin 2000',
  });
  await manager.save(added);
  await manager.save(updateStep('documents', shown.id, {body: 'Margin 3000'}));
  for (let turn = 0; turn < LIMITS.groupWrites; turn += 1) {
    await manager.save(updateStep('jobs', job.id, {title: `Turn ${turn}`}));
  }
  await manager.save(
    [added, shown].map(({id}) =>
      updateStep('documents', id, {officeOnly: true}),
    ),
  );
  let groups = 0;
  manager.hardware.link.fault = ({url}) =>
    url === '/queue' && (groups += 1) > 1 && 'drop';
  manager.hardware.setOnline(true);
  await waitFor(() => groups > 1, 'the first group');
  expect((await owner.get(`/documents?jobId=${job.id}`)).items).toHaveLength(2);
  expect((await technician.get(`/documents?jobId=${job.id}`)).items).toEqual(
    [],
  );
  manager.hardware.link.fault = () => null;
  await manager.reconnect();
  expect([added, shown].flatMap(manager.lostOf)).toEqual([]);
});

test('a review of a long shift does not cover times that its reviewer had not seen', async () => {
  const span = hours => ({
    startAt: '2026-03-02T08:00:00.000Z',
    endAt: addMs('2026-03-02T08:00:00.000Z', hours * HOUR_MS),
  });
  const entry = await technician.post('/time-entries', span(17));
  await manager.goOffline();
  await technician.patch(`/time-entries/${entry.id}`, span(23));
  await manager.save(entryStep({...span(17), reviewed: true}, entry));
  await manager.reconnect();
  expect(await owner.get(`/time-entries/${entry.id}`)).toMatchObject({
    ...span(23),
    reviewed: false,
  });
  expect(manager.lostOf(entry)).toEqual([{...span(17), reviewed: true}]);
});

describe('on the schedule', () => {
  const TUESDAY = '2031-03-04T14:00:00.000Z';
  const span = (days, hours = 1) => {
    const startAt = addMs(TUESDAY, days * DAY_MS);
    return {startAt, endAt: addMs(startAt, hours * HOUR_MS)};
  };
  const book = () =>
    owner.post('/visits', {
      jobId: job.id,
      assigneeId: technician.member.id,
      ...span(0),
    });
  const stored = ({id}) => owner.get(`/visits/${id}`);
  const toWednesday = visit => [visit, {...visit, ...span(1)}];

  // As useVisitWrites does. Gives the Undo, which gives how many visits it missed.
  const write = async changes => {
    const then = manager.tables();
    const steps = visitSteps(changes, then);
    const undoing = await manager.save(steps);
    const left = manager.tables();
    return async () => {
      const reverse = undoOf(steps, {
        then,
        left,
        now: manager.tables(),
        memberId: manager.memberId,
      });
      await manager.save(reverse.steps, {undoing});
      return reverse.missed;
    };
  };

  test('a visit that a colleague moved is lengthened on its new day', async () => {
    const visit = await book();
    await manager.goOffline();
    await owner.patch(`/visits/${visit.id}`, span(2));
    await write({change: [[visit, {...visit, ...span(0, 2)}]]});
    await manager.reconnect();
    expect(await stored(visit)).toMatchObject(span(2, 2));
  });

  test('a rain move leaves a moved visit, names a deleted one, and moves the rest', async () => {
    const [deleted, moved, ...rest] = [
      await book(),
      await book(),
      await book(),
      await book(),
    ];
    await manager.goOffline();
    await owner.delete(`/visits/${deleted.id}`);
    await owner.patch(`/visits/${moved.id}`, span(2));
    await write({
      change: [deleted, moved, ...rest].map(toWednesday),
      givesWay: () => true,
    });
    await write({
      change: [
        [
          {...rest[1], ...span(1)},
          {...rest[1], ...span(3)},
        ],
      ],
    });
    await manager.reconnect();
    expect(await Promise.all([moved, ...rest].map(stored))).toMatchObject([
      span(2),
      span(1),
      span(3),
    ]);
    expect(manager.refusals()).toMatchObject([
      {steps: [{id: deleted.id}], refusal: {code: 'not_found'}},
    ]);
    expect([moved, ...rest].map(manager.lostOf)).toEqual([[span(1)], [], []]);
  });

  test.each([
    ['a move', visit => ({change: [toWednesday(visit)]})],
    ['a delete', visit => ({remove: [visit]})],
  ])(
    "%s and its Undo, both offline, leave a colleague's move standing",
    async (_name, changes) => {
      const visit = await book();
      await manager.goOffline();
      await owner.patch(`/visits/${visit.id}`, span(2));
      await (
        await write(changes(visit))
      )();
      await manager.reconnect();
      expect((await owner.get(`/visits?jobId=${job.id}`)).items).toMatchObject([
        span(2),
      ]);
    },
  );

  test("an Undo after the move has arrived goes back to a colleague's unseen move", async () => {
    const visit = await book();
    await manager.goOffline();
    await owner.patch(`/visits/${visit.id}`, {
      ...span(3),
      updatedAt: addMs(visit.createdAt, -HOUR_MS),
    });
    const undo = await write({change: [toWednesday(visit)]});
    await manager.reconnect();
    await undo();
    await manager.reconnect();
    expect(await stored(visit)).toMatchObject(span(3));
    expect(manager.tables().replacedValues.by('recordId', visit.id)).toEqual(
      [],
    );
  });

  test('deleting several spares the one that a colleague moved', async () => {
    const [moved, ...rest] = [await book(), await book(), await book()];
    await manager.goOffline();
    await owner.patch(`/visits/${moved.id}`, span(3));
    await write({remove: [moved, ...rest]});
    await manager.reconnect();
    expect((await owner.get(`/visits?jobId=${job.id}`)).items).toMatchObject([
      span(3),
    ]);
    expect(manager.refusals()).toMatchObject([{steps: [{id: moved.id}]}]);
  });

  test('two people who each make a visit weekly book its repeats once', async () => {
    const visit = await book();
    await manager.goOffline();
    const weekly = planEdit(
      visit,
      [visit],
      {
        jobId: job.id,
        assigneeIds: [visit.assigneeId],
        notes: '',
        day: '2031-03-04',
        time: '09:00',
        minutes: 60,
        rule: {unit: 'week', every: 1, count: 3},
      },
      {
        zone: 'America/New_York',
        workDays: [],
        newId: part => derivedId(visit.id, part),
      },
    );
    const writes = visitSteps(weekly, manager.tables()).map(({op, id, body}) =>
      requestOf({op, id, body}),
    );
    await owner.post('/batch', {writes});
    await write(weekly);
    await manager.reconnect();
    const {items} = await owner.get(`/visits?jobId=${job.id}`);
    expect(items.map(({seriesId}) => seriesId)).toEqual(
      Array(3).fill(weekly.add[0].seriesId),
    );
    expect(manager.lostOf(visit)).toEqual([]);
  });

  test('Undo puts back only what is as it left it, and counts the rest', async () => {
    const visits = [await book(), await book(), await book()];
    await manager.device.refresh();
    const undo = await write({change: visits.map(toWednesday)});
    await manager.reconnect();
    await owner.delete(`/visits/${visits[0].id}`);
    await owner.patch(`/visits/${visits[1].id}`, span(2));
    await owner.patch(`/visits/${visits[2].id}`, {notes: 'Bring a ladder'});
    await manager.device.refresh();
    expect(await undo()).toBe(2);
    await manager.reconnect();
    expect(await Promise.all(visits.slice(1).map(stored))).toMatchObject([
      span(2),
      {...span(0), notes: 'Bring a ladder'},
    ]);
  });

  test('the Undo of a booking does not delete what a colleague has changed unseen', async () => {
    await manager.device.refresh();
    const undo = await write({
      add: [{jobId: job.id, assigneeId: technician.member.id, ...span(0)}],
    });
    await manager.reconnect();
    await manager.goOffline();
    const [visit] = manager.tables().visits.by('jobId', job.id);
    await owner.patch(`/visits/${visit.id}`, span(2));
    expect(await undo()).toBe(0);
    await manager.reconnect();
    expect(await stored(visit)).toMatchObject(span(2));
    expect(manager.refusals()).toMatchObject([
      {refusal: {code: 'delete_blocked'}},
    ]);
  });
});

describe('mail that was asked for with no signal', () => {
  const inboxOf = async email => {
    await manager.reconnect();
    await waitFor(
      async () => !(await site.sql('select id from mails')).length,
      'the mail to leave',
    );
    return (await mailsTo(site, email)).map(({text}) => text);
  };

  test.each([0, 150])(
    'says paid when the payment was queued %i writes behind it',
    async between => {
      const email = freshEmail('customer');
      const {id, total} = await newDraft([line('Work', '200.00')], 8.25);
      await manager.goOffline();
      await manager.save(actionStep('invoices.send', id, {email}));
      for (let turn = 0; turn < between; turn += 1) {
        await manager.save(updateStep('jobs', job.id, {title: `Turn ${turn}`}));
      }
      const date = manager.tables().invoices.get(id).issueDate;
      await manager.save(
        createStep('payments', {
          invoiceId: id,
          amount: total,
          date,
          method: 'cash',
        }),
      );
      expect(await inboxOf(email)).toEqual([
        expect.stringContaining('Total: $216.50\nPaid in full'),
      ]);
    },
  );

  test('is the correction alone, after a void and correct', async () => {
    const email = freshEmail('customer');
    const {id} = await newDraft([line('Work', '5000.00')], 8.25);
    await manager.goOffline();
    await manager.save(actionStep('invoices.send', id, {email}));
    const correction = createStep('invoices', {
      jobId: job.id,
      taxRatePct: 8.25,
      lines: [line('Work', '500.00')],
      correctsInvoiceId: id,
    });
    await manager.save([actionStep('invoices.void', id), correction]);
    await manager.save(actionStep('invoices.send', correction.id, {email}));
    expect(await inboxOf(email)).toEqual([
      expect.stringContaining('Total: $541.25'),
    ]);
  });

  test('goes to the corrected address alone', async () => {
    const [wrong, right] = [freshEmail('wrong'), freshEmail('right')];
    const {id} = await newDraft([line('Work', '200.00')]);
    await manager.goOffline();
    await manager.save(actionStep('invoices.send', id, {email: wrong}));
    await manager.save(actionStep('invoices.send', id, {email: right}));
    expect([await inboxOf(wrong), await inboxOf(right)]).toEqual([
      [],
      [expect.any(String)],
    ]);
  });
});

test.each([
  ['x7', '7'],
  ['', null],
])(
  'an extension changed to "%s" and replaced unseen is told of, and can be put back',
  async (typed, phoneExtension) => {
    const {id, updatedAt} = await owner.post('/customers', {
      name: 'Harbor Dental',
      phoneE164: '+1 212 555 0142 x1',
    });
    const path = `/customers/${id}`;
    await manager.goOffline();
    await owner.patch(path, {phoneE164: `+1 212 555 0142 ${typed}`, updatedAt});
    await manager.save(
      updateStep('customers', id, {phoneE164: '+1 212 555 0142 x204'}),
    );
    await manager.reconnect();
    expect((await owner.get(path)).phoneExtension).toBe('204');
    const notice = manager
      .tables()
      .replacedValues.by('recordId', id)
      .find(({memberId}) => memberId === manager.memberId);
    await manager.save(putBackSteps(notice, manager.tables()));
    await manager.reconnect();
    expect(await owner.get(path)).toMatchObject({phoneExtension});
    expect(manager.lostOf({id})).toEqual([]);
  },
);

test('one phone number in two spellings is no clash, and respelling undoes no change', async () => {
  const {customerId} = job;
  const {id: siteId} = await owner.post('/sites', {
    customerId,
    address: '40 Mill Rd',
    contactPhone: '212 555 0100',
  });
  await manager.goOffline();
  await owner.patch(`/customers/${customerId}`, {phoneE164: '2125550177 x4'});
  await owner.patch(`/sites/${siteId}`, {contactPhone: '212 555 0188'});
  await manager.save([
    updateStep('customers', customerId, {phoneE164: '(212) 555-0177 ext. 4'}),
    updateStep('sites', siteId, {contactPhone: '212.555.0100'}),
  ]);
  await manager.reconnect();
  expect([customerId, siteId].flatMap(id => manager.lostOf({id}))).toEqual([]);
  expect(await owner.get(`/customers/${customerId}`)).toMatchObject({
    phoneE164: '+12125550177',
    phoneExtension: '4',
  });
  expect((await owner.get(`/sites/${siteId}`)).contactPhone).toBe(
    '+12125550188',
  );
});

test('a phone number that was only respelt gives way to an earlier change', async () => {
  const {id} = await owner.patch('/business', {phone: '212-555-0100'});
  await manager.reconnect();
  await manager.goOffline();
  await manager.save(updateStep('business', id, {phone: '212-555-0177'}));
  await owner.patch('/business', {phone: '(212) 555-0100'});
  await manager.reconnect();
  expect((await owner.get('/business')).phone).toMatch(/0177$/);
  expect(
    (await owner.get('/replaced-values')).items.filter(
      ({recordId}) => recordId === id,
    ),
  ).toEqual([]);
});
