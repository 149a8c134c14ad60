import {actionStep, createStep, updateStep} from '~utils/steps';
import {wordsFor, writesAsText} from '~utils/writeWording';
import {newJob, newMember, newOwner, sentInvoice} from '../../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {startServerProcess} from '../../../testing/serverProcess';

let site;
let owner;
let job;
let hardware;
let phone;

const itemsOf = async path => (await owner.get(path)).items;
const hour = (day, from) => ({
  startAt: `2027-03-${day}T${from}:00:00.000Z`,
  endAt: `2027-03-${day}T${from + 1}:00:00.000Z`,
});
const lineAt = unitPrice => [{description: 'Work', qty: '1', unitPrice}];
const newDraft = () =>
  owner.post('/invoices', {jobId: job.id, taxRatePct: 0, lines: lineAt('100')});

// Saves `writes` with no signal while the office does `meanwhile`, and gives what is then refused.
const refused = async (writes, meanwhile) => {
  await synced(phone);
  hardware.setOnline(false);
  for (const steps of writes) {
    await phone.outbox.save(steps);
  }
  await meanwhile();
  hardware.setOnline(true);
  await synced(phone);
  const [piece] = phone.rescue.list();
  return {
    ...piece,
    title: wordsFor(piece.write, tablesOf(phone)).title,
    remedy: phone.rescue.remedyFor(piece),
  };
};

const fix = async (piece, typed) => {
  await phone.rescue.fix(piece.key, typed);
  await synced(phone);
  expect(queueOn(phone).refused).toEqual([]);
};

beforeAll(async () => {
  site = await startServerProcess({startAt: '2027-03-09T20:00:00Z'});
});
afterAll(() => site.stop());

beforeEach(async () => {
  owner = await newOwner(site);
  job = await newJob(owner);
  hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
});
afterEach(() => phone.close());

test('hours on a deleted job keep its name, and become general time', async () => {
  const {startAt, endAt} = hour('09', 14);
  const clockIn = createStep('timeEntries', {jobId: job.id, startAt});
  const piece = await refused(
    [clockIn, updateStep('timeEntries', clockIn.id, {endAt})],
    () => owner.delete(`/jobs/${job.id}`),
  );
  expect(piece.title).toBe('Time for Water heater swap');
  expect(writesAsText(queueOn(phone).refused[0].dependents, 'Unsent')).toMatch(
    /Clock-out for Water heater swap\n.*\n {2}End: Mar 9, 2027, 10:00 AM/,
  );
  await fix(piece);
  expect(await itemsOf('/time-entries')).toMatchObject([
    {jobId: null, startAt, endAt},
  ]);
});

test('visits booked for someone who has left all go to the person chosen', async () => {
  const {member} = await newMember(site, owner, 'technician');
  const series = ['10', '17'].map(day =>
    createStep('visits', {
      jobId: job.id,
      assigneeId: member.id,
      ...hour(day, 14),
    }),
  );
  const piece = await refused([series], () =>
    owner.delete(`/members/${member.id}`),
  );
  expect(piece.title).toBe('Visit for Water heater swap and 1 more change');
  const assigneeId = owner.member.id;
  await fix(piece, {assigneeId});
  expect(await itemsOf('/visits')).toMatchObject([{assigneeId}, {assigneeId}]);
});

test('a corrected edit stands over an edit made while it was set aside', async () => {
  const {id} = await owner.post('/visits', {
    jobId: job.id,
    assigneeId: owner.member.id,
    ...hour('10', 14),
  });
  const at = time => `2027-03-10T${time}:00.000Z`;
  const piece = await refused(
    [updateStep('visits', id, {endAt: at('14:15')})],
    () => owner.patch(`/visits/${id}`, {startAt: at('14:30')}),
  );
  await owner.patch(`/visits/${id}`, {endAt: at('16:00')});
  await synced(phone);
  await fix(piece, {endAt: at('14:45')});
  expect((await owner.get(`/visits/${id}`)).endAt).toBe(at('14:45'));
});

test('an invoice that changed before it went out is sent only at its new total', async () => {
  const {id} = await newDraft();
  const piece = await refused(
    [actionStep('invoices.send', id, {expectedTotal: '100.00'})],
    () => owner.patch(`/invoices/${id}`, {lines: lineAt('120')}),
  );
  expect((await owner.get(`/invoices/${id}`)).status).toBe('draft');
  await fix(piece);
  expect(await itemsOf('/invoices')).toMatchObject([
    {number: 'INV-0001', total: '120.00'},
  ]);
});

test('changes to an invoice that was sent meanwhile become a new draft', async () => {
  const {id} = await newDraft();
  const {key, remedy} = await refused(
    [updateStep('invoices', id, {lines: lineAt('150')})],
    () => owner.post(`/invoices/${id}/send`),
  );
  expect(remedy).toBe('newDraft');
  await phone.rescue.keepAsDraft(key);
  await synced(phone);
  const invoices = await itemsOf('/invoices');
  expect(
    invoices.map(({status, total}) => `${status} ${total}`).sort(),
  ).toEqual(['draft 150.00', 'sent 100.00']);
});

describe('when the invoice that was sent meanwhile bills the same hours', () => {
  const extra = {description: 'Valve', qty: '1', unitPrice: '30.00'};
  const laborFor = (...entries) => ({
    description: 'Labor',
    qty: String(entries.length),
    unitPrice: '95.00',
    work: {kind: 'timeEntries', ids: entries.map(({id}) => id)},
  });
  let first, second, sent;

  const editedTo = body =>
    refused([updateStep('invoices', sent.id, body)], () =>
      owner.post(`/invoices/${sent.id}/send`),
    );
  const kept = async ({key}) => {
    await phone.rescue.keepAsDraft(key);
    await synced(phone);
    return itemsOf('/invoices?status=draft');
  };

  beforeEach(async () => {
    const clock = from =>
      owner.post('/time-entries', {jobId: job.id, ...hour('09', from)});
    [first, second] = [await clock(14), await clock(16)];
    sent = await owner.post('/invoices', {
      jobId: job.id,
      taxRatePct: 0,
      discountAmount: '10',
      lines: [laborFor(first), ...lineAt('100')],
    });
  });

  test('the new draft has only what is not yet billed, and no second discount', async () => {
    const piece = await editedTo({
      lines: [laborFor(first, second), ...lineAt('100'), extra],
    });
    expect(phone.rescue.draftFor(piece).leftOff).toMatchObject([
      {line: {description: 'Labor', qty: '2'}, rest: {qty: '1'}},
      {line: {description: 'Work'}},
    ]);
    expect(await kept(piece)).toMatchObject([
      {lines: [laborFor(second), extra], total: '125.00'},
    ]);
  });

  test('with nothing left it says to void that one, and then keeps the whole', async () => {
    const piece = await editedTo({notes: 'As agreed'});
    await expect(kept(piece)).rejects.toThrow(/already billed.*Void INV-0001/);
    await owner.post(`/invoices/${sent.id}/void`);
    await synced(phone);
    expect(await kept(piece)).toMatchObject([
      {notes: 'As agreed', total: '185.00'},
    ]);
  });

  test('Fix on a second invoice keeps the hours that the first one lacks', async () => {
    const mine = createStep('invoices', {
      jobId: job.id,
      taxRatePct: 0,
      lines: [laborFor(first, second)],
    });
    await owner.delete(`/invoices/${sent.id}`);
    const piece = await refused([mine], () =>
      sentInvoice(owner, job.id, 0, {lines: [laborFor(first)]}),
    );
    expect(piece.remedy).toBe('form');
    await fix(piece, {});
    expect((await owner.get(`/invoices/${mine.id}`)).total).toBe('95.00');
  });
});

test('an edit of a deleted job cannot be fixed, and shows what was typed', async () => {
  const {write, title, remedy} = await refused(
    [updateStep('jobs', job.id, {description: 'Gate code 4471'})],
    () => owner.delete(`/jobs/${job.id}`),
  );
  expect([title, remedy]).toEqual(['Change to job Water heater swap', null]);
  expect(wordsFor(write).details).toEqual([['Description', 'Gate code 4471']]);
});

test('a payment on a void invoice starts out on its correction', async () => {
  const {id} = await sentInvoice(owner, job.id, '100');
  let correction;
  const piece = await refused(
    [
      createStep('payments', {
        invoiceId: id,
        amount: '40',
        date: '2027-03-09',
        method: 'cash',
      }),
    ],
    async () => {
      await owner.post(`/invoices/${id}/void`);
      await sentInvoice(owner, job.id, '500');
      correction = await sentInvoice(owner, job.id, '90', {
        correctsInvoiceId: id,
      });
    },
  );
  await fix(piece, {});
  expect((await owner.get(`/invoices/${correction.id}`)).balance).toBe('50.00');
});

test('the caption of a photo that was deleted is in the copy', async () => {
  const {id} = await owner.post('/documents', {kind: 'photo', jobId: job.id});
  const {write} = await refused(
    [updateStep('documents', id, {caption: 'Cracked flue', label: 'before'})],
    () => owner.delete(`/documents/${id}`),
  );
  expect(writesAsText([write], 'Unsent')).toMatch(
    /Caption: Cracked flue\s+Label: Before/,
  );
});

test("a deleted job's work moves together, and a note is never left with no job", async () => {
  const other = await newJob(owner);
  const note = body =>
    createStep('documents', {kind: 'note', jobId: job.id, body});
  const piece = await refused(
    [
      note('Valve seized'),
      note('Valve freed'),
      createStep('timeEntries', {jobId: job.id, ...hour('09', 14)}),
    ],
    () => owner.delete(`/jobs/${job.id}`),
  );
  await expect(phone.rescue.fix(piece.key, {})).rejects.toThrow(
    'Choose the job',
  );
  expect(phone.rescue.othersLike(piece.key, null)).toHaveLength(1);
  await phone.rescue.moveAll(
    phone.rescue.othersLike(piece.key, other.id),
    other.id,
  );
  await fix(piece, {jobId: other.id});
  expect(await itemsOf(`/documents?jobId=${other.id}`)).toHaveLength(2);
  expect(await itemsOf(`/time-entries?jobId=${other.id}`)).toHaveLength(1);
});

test('a signature for a deleted job can be given another job, and nothing else', async () => {
  const signed = {
    kind: 'file',
    jobId: job.id,
    signedBy: 'Dana',
    body: 'Boiler',
  };
  const piece = await refused([createStep('documents', signed)], () =>
    owner.delete(`/jobs/${job.id}`),
  );
  expect(phone.rescue.formFor(piece).paths).toEqual(['jobId']);
});

test('a job at a deleted site is saved without it, at its address', async () => {
  const {customerId} = job;
  const place = await owner.post('/sites', {customerId, address: '40 Mill Rd'});
  const step = createStep('jobs', {
    customerId,
    title: 'Tap',
    address: place.address,
    siteId: place.id,
  });
  const piece = await refused([step], () => owner.delete(`/sites/${place.id}`));
  await fix(piece, phone.rescue.formFor(piece).initialValues);
  expect(await owner.get(`/jobs/${step.id}`)).toMatchObject({
    address: '40 Mill Rd',
    siteId: null,
  });
});

test.each(['billed', 'billed and deleted'])(
  'hours that a colleague %s meanwhile are not billed twice, and Fix keeps the other lines',
  async what => {
    const {id} = await owner.post('/time-entries', {
      jobId: job.id,
      ...hour('09', 14),
    });
    const labor = {...lineAt('95')[0], work: {kind: 'timeEntries', ids: [id]}};
    const mine = createStep('invoices', {
      jobId: job.id,
      taxRatePct: 0,
      lines: [labor, ...lineAt('20')],
    });
    const piece = await refused([mine], async () => {
      await sentInvoice(owner, job.id, 0, {lines: [labor]});
      if (what !== 'billed') {
        await owner.delete(`/time-entries/${id}`);
      }
    });
    expect(piece.write.refusal.message).toMatch(
      /^“Work” is already on INV-0001/,
    );
    expect(piece.remedy).toBe('form');

    const {initialValues, prepare} = phone.rescue.formFor(piece);
    await fix(piece, prepare(initialValues));
    expect((await owner.get(`/invoices/${mine.id}`)).total).toBe('20.00');
  },
);

test("deleted work that another job's invoice bills comes off a draft made with no signal", async () => {
  const other = await newJob(owner);
  const {id} = await owner.post('/expenses', {
    jobId: job.id,
    amount: 40,
    category: 'materials',
    date: '2027-03-09',
  });
  const work = {kind: 'expenses', ids: [id]};
  const pipe = {description: 'Pipe', qty: '1', unitPrice: '48', work};
  const draft = createStep('invoices', {
    jobId: job.id,
    lines: [pipe, ...lineAt('100')],
  });
  const piece = await refused([draft], async () => {
    await owner.patch(`/expenses/${id}`, {jobId: other.id});
    await owner.post('/invoices', {jobId: other.id, lines: [pipe]});
    await owner.delete(`/expenses/${id}`);
  });
  expect(piece.write.refusal.message).toMatch('already on another draft');
  await fix(piece, {});
  expect((await owner.get(`/invoices/${draft.id}`)).lines).toMatchObject([
    {description: 'Work'},
  ]);
});
