// Rescued work comes back as its author last saw it, against a real server.
import {randomBytes, randomUUID} from 'node:crypto';
import {selectWrites} from '~redux/outbox';
import {selectUploads, uploadsChanged} from '~redux/uploads';
import {createStep, deleteStep, updateStep} from '~utils/steps';
import {refusalText} from '~utils/writeWording';
import {newJob, newMember, newOwner} from '../../../testing/api';
import {
  makeHardware,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {captureOn} from '../../../testing/memoryFiles';
import {startServerProcess} from '../../../testing/serverProcess';
import {waitFor} from '../../../testing/waitFor';
import {openDevice} from '../device';

let site, owner, job, other, hardware, phone;

beforeAll(async () => {
  site = await startServerProcess({startAt: '2027-03-09T20:00:00Z'});
});
afterAll(() => site.stop());
beforeEach(async () => {
  owner = await newOwner(site);
  job = await newJob(owner);
  other = await newJob(owner, {title: 'Drain camera'});
  hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
});
afterEach(() => phone.close());

const listed = async path => (await owner.get(path)).items;
const amounts = async () =>
  (await listed('/expenses')).map(({amount}) => amount);
const save = steps => phone.outbox.save(steps);
const uploadsLeft = () => selectUploads(phone.store.getState());
const take = fields =>
  captureOn(phone, randomBytes(200), {jobId: job.id, ...fields});
const takeReceipt = async amount => {
  const id = await take({kind: 'receipt', expense: {amount, category: 'fuel'}});
  return {id, expenseId: tablesOf(phone).expenses.by('documentId', id)[0].id};
};
const correct = ({expenseId}, amount) =>
  save(updateStep('expenses', expenseId, {amount}));
const loseTheJob = () => owner.delete(`/jobs/${job.id}`);

const holdFiles = () => {
  hardware.link.fault = ({url}) => url.endsWith('/file') && 'drop';
};

// Gives the pieces that need a decision, once there are `count` of them.
const reconnect = async (count = 1) => {
  hardware.link.fault = () => null;
  hardware.setOnline(true);
  await synced(phone);
  await waitFor(() => phone.rescue.list().length === count, 'the refusals');
  await synced(phone);
  return phone.rescue.list();
};

const allFailed = () =>
  waitFor(() => phone.rescue.list().every(({step}) => step.body.checksum));

const allArrive = async () => {
  await synced(phone);
  await waitFor(() => !uploadsLeft().length, 'the uploads');
  expect(selectWrites(phone.store.getState())).toEqual([]);
};

const asTechnician = async () => {
  const technician = await newMember(site, owner, 'technician');
  for (const {id} of [job, other]) {
    await owner.patch(`/jobs/${id}`, {assigneeIds: [technician.member.id]});
  }
  await phone.close();
  hardware = makeHardware(site);
  phone = await signedInDevice(site, technician, hardware);
};

const MARKS = {caption: 'Mould', label: 'before', officeOnly: true};

describe.each([
  [
    'nothing had been sent',
    () => hardware.setOnline(false),
    () => {},
    () => {},
  ],
  [
    'only the file had not',
    holdFiles,
    () => synced(phone),
    () => synced(phone),
  ],
  [
    'the edits and the file had not',
    holdFiles,
    () => synced(phone).then(() => hardware.setOnline(false)),
    () => {},
  ],
])('the job was deleted when %s', (_when, atFirst, afterTaking, afterEdits) => {
  const strandReceipt = async (typed, corrected) => {
    atFirst();
    const receipt = await takeReceipt(typed);
    await afterTaking();
    await correct(receipt, corrected);
    await afterEdits();
    await loseTheJob();
    await reconnect();
    await allFailed();
    return receipt.id;
  };

  test('Move books a corrected receipt at its corrected amount', async () => {
    await phone.uploads.move([await strandReceipt('450', '45')], other.id);
    await allArrive();
    const [{id}] = await listed('/documents');
    expect(await listed('/expenses')).toMatchObject([
      {amount: '45.00', jobId: other.id, documentId: id},
    ]);
  });

  test('Discard keeps the corrected expense, with no job', async () => {
    const id = await strandReceipt('700', '70');
    await phone.rescue.discard(id, {keepExpense: true});
    await allArrive();
    expect(await listed('/documents')).toEqual([]);
    expect(await listed('/expenses')).toMatchObject([
      {amount: '70.00', jobId: null, date: '2027-03-09'},
    ]);
  });

  test('Discard of both books nothing', async () => {
    await phone.rescue.discard(await strandReceipt('700', '70'));
    await allArrive();
    expect(await amounts()).toEqual([]);
  });

  test('photos marked together stay marked, whichever is discarded or moved', async () => {
    atFirst();
    const ids = [await take(), await take(), await take()];
    await afterTaking();
    await save(ids.map(id => updateStep('documents', id, MARKS)));
    await afterEdits();
    await loseTheJob();
    await reconnect(3);
    await allFailed();
    await phone.close();
    phone = await openDevice(hardware);
    await phone.rescue.discard(ids[0]);
    const others = phone.rescue.othersLike(ids[1], other.id);
    expect(others.map(({step}) => step.id)).toEqual([ids[2]]);
    await phone.uploads.move([ids[1]], other.id);
    await phone.rescue.moveAll(others, other.id);
    await allArrive();
    const moved = {...MARKS, jobId: other.id, uploadState: 'uploaded'};
    expect(await listed('/documents')).toMatchObject([moved, moved]);
  });
});

test('Fix opens at the corrected amount, and stores what is typed', async () => {
  hardware.setOnline(false);
  await correct(await takeReceipt('300'), '30');
  await loseTheJob();
  const [piece] = await reconnect();
  const {expense} = phone.rescue.formFor(piece).initialValues;
  expect(expense.amount).toBe('30.00');
  await phone.rescue.fix(piece.key, {expense: {...expense, amount: '33'}});
  await allArrive();
  expect(await amounts()).toEqual(['33.00']);
});

test('Fix of a refused edit opens at what was typed over it since', async () => {
  const {id} = await owner.post('/expenses', {
    amount: '5',
    date: '2027-03-09',
    category: 'fuel',
  });
  await synced(phone);
  hardware.setOnline(false);
  await save(updateStep('expenses', id, {amount: '300', jobId: job.id}));
  await correct({expenseId: id}, '30');
  await loseTheJob();
  const [{key}] = await reconnect();
  await phone.rescue.fix(key, {jobId: other.id});
  await allArrive();
  expect(await listed('/expenses')).toMatchObject([
    {amount: '30.00', jobId: other.id},
  ]);
});

test('a photo that was moved goes to its job, a deleted one goes away, and neither is offered', async () => {
  const third = await newJob(owner);
  await synced(phone);
  hardware.setOnline(false);
  const [first, second, moved, deleted] = [
    await take(),
    await take(),
    await take(),
    await take(),
  ];
  await save(updateStep('documents', deleted, {caption: 'Blurred'}));
  await phone.uploads.move([moved], third.id);
  await phone.uploads.deleteDocuments([deleted]);
  await loseTheJob();
  const [{key}] = await reconnect(2);
  const others = phone.rescue.othersLike(key, other.id);
  await phone.rescue.fix(key, {jobId: other.id});
  await phone.rescue.moveAll(others, other.id);
  await allArrive();
  const documents = await listed('/documents');
  expect(
    Object.fromEntries(documents.map(({id, jobId}) => [id, jobId])),
  ).toEqual({[first]: other.id, [second]: other.id, [moved]: third.id});
});

test('a refused photo does not hold back Office only from the one marked with it', async () => {
  hardware.setOnline(false);
  const ids = [await take(), await take({jobId: other.id})];
  await save(ids.map(id => updateStep('documents', id, MARKS)));
  await loseTheJob();
  const [{step}] = await reconnect();
  expect(await listed('/documents')).toMatchObject([{id: ids[1], ...MARKS}]);
  expect(step.body).toMatchObject(MARKS);
});

test('a receipt that was deleted leaves its corrected expense to be fixed', async () => {
  hardware.setOnline(false);
  const receipt = await takeReceipt('700');
  await phone.uploads.deleteDocuments([receipt.id]);
  await correct(receipt, '70');
  await loseTheJob();
  const [{key}] = await reconnect();
  await phone.rescue.fix(key, {jobId: other.id});
  await allArrive();
  expect([await listed('/documents'), await amounts()]).toEqual([
    [],
    ['70.00'],
  ]);
});

test('hours outlive a refused job that was then deleted', async () => {
  const {id: customerId} = await owner.post('/customers', {name: 'Gone'});
  await synced(phone);
  hardware.setOnline(false);
  const made = createStep('jobs', {customerId, title: 'Made offline'});
  await save(made);
  await save(
    createStep('timeEntries', {
      jobId: made.id,
      startAt: '2027-03-09T14:00:00.000Z',
      endAt: '2027-03-09T15:00:00.000Z',
    }),
  );
  await save(deleteStep('jobs', made.id));
  await owner.delete(`/customers/${customerId}`);
  const [{key}] = await reconnect();
  await phone.rescue.fix(key, {customerId: job.customerId});
  await allArrive();
  expect(await listed('/time-entries')).toMatchObject([{jobId: null}]);
});

test('work can be moved to a job that was made after it, with no signal', async () => {
  hardware.setOnline(false);
  const id = await take();
  await loseTheJob();
  await reconnect();
  hardware.setOnline(false);
  const made = createStep('jobs', {customerId: job.customerId, title: 'New'});
  await save(made);
  await phone.uploads.move([id], made.id);
  hardware.setOnline(true);
  await allArrive();
  expect(await listed('/documents')).toMatchObject([{id, jobId: made.id}]);
});

describe.each([
  ['saw', () => synced(phone)],
  ['was offline for', () => hardware.setOnline(false)],
])('what the office did, which the phone %s', (_how, meanwhile) => {
  const strand = async (...acts) => {
    await synced(phone);
    for (const act of acts) {
      await meanwhile();
      await act();
    }
    await reconnect();
  };
  beforeEach(async () => {
    await asTechnician();
    holdFiles();
  });

  test('a corrected amount stands', async () => {
    const {id, expenseId} = await takeReceipt('450');
    await strand(
      () => owner.patch(`/expenses/${expenseId}`, {amount: '45'}),
      loseTheJob,
    );
    await phone.uploads.move([id], other.id);
    await allArrive();
    expect(await amounts()).toEqual(['45.00']);
  });

  test.each([
    ['its receipt', id => owner.delete(`/documents/${id}`)],
    ['its job', loseTheJob],
  ])('an expense deleted before %s stays deleted', async (_what, remove) => {
    const {id, expenseId} = await takeReceipt('450');
    await strand(
      () => owner.delete(`/expenses/${expenseId}`),
      () => remove(id),
    );
    await phone.uploads.move([id], other.id);
    await allArrive();
    expect(await listed('/documents')).toMatchObject([{jobId: other.id}]);
    expect(await amounts()).toEqual([]);
  });

  test('an expense that outlived its receipt gets it back, and is not doubled', async () => {
    const {id, expenseId} = await takeReceipt('450');
    await strand(() => owner.delete(`/documents/${id}`));
    await phone.uploads.move([id], job.id);
    await allArrive();
    const [document] = await listed('/documents');
    expect(await listed('/expenses')).toMatchObject([
      {id: expenseId, documentId: document.id},
    ]);
  });

  test('a photo made office only is not added again for technicians to see', async () => {
    const id = await take();
    await strand(
      () => owner.patch(`/documents/${id}`, {officeOnly: true}),
      loseTheJob,
    );
    await expect(phone.uploads.move([id], other.id)).rejects.toThrow(
      'office only',
    );
    expect(await listed('/documents')).toEqual([]);
  });
});

describe('a correction with no signal, and one by the office, before the job went', () => {
  const strand = async order => {
    await asTechnician();
    holdFiles();
    const receipt = await takeReceipt('450');
    await synced(phone);
    hardware.setOnline(false);
    const edits = {
      own: () =>
        save(
          updateStep('expenses', receipt.expenseId, {
            amount: '405',
            note: 'Shell',
          }),
        ),
      // The phone's clock is behind the server's, by as long as an answer once took.
      office: async () => {
        await site.clock.advance(1);
        const {updatedAt} = await owner.patch(
          `/expenses/${receipt.expenseId}`,
          {amount: '45'},
        );
        await waitFor(() => phone.now() > updatedAt);
      },
    };
    for (const who of order) {
      await edits[who]();
    }
    await loseTheJob();
    await reconnect();
    await allFailed();
    await phone.uploads.move([receipt.id], other.id);
    await synced(phone);
  };

  test("the office's later amount stands, and the one that lost is shown", async () => {
    await strand(['own', 'office']);
    expect(await listed('/expenses')).toMatchObject([
      {amount: '45.00', note: 'Shell', jobId: other.id},
    ]);
    expect(
      phone.rescue.list().map(piece => refusalText(piece, tablesOf(phone))),
    ).toEqual([expect.stringMatching(/\$405.00.*changed this later/)]);
  });

  test('the later amount stands when it is their own', async () => {
    await strand(['office', 'own']);
    await allArrive();
    expect(await amounts()).toEqual(['405.00']);
  });
});

test('Move keeps an unsent correction of an expense that outlived its receipt', async () => {
  holdFiles();
  const receipt = await takeReceipt('450');
  await synced(phone);
  await owner.delete(`/documents/${receipt.id}`);
  await reconnect();
  hardware.setOnline(false);
  await correct(receipt, '45');
  await phone.uploads.move([receipt.id], job.id);
  hardware.setOnline(true);
  await allArrive();
  expect(await amounts()).toEqual(['45.00']);
});

describe('a receipt added to an expense with no signal', () => {
  const SPENT = {amount: '80', date: '2027-03-01', category: 'fuel'};
  const addReceipt = async expenseId => {
    const id = randomUUID();
    const {file} = await phone.capture.prepare({
      open: async () => randomBytes(200),
    });
    await phone.capture.add(
      {...file, id, kind: 'receipt', jobId: job.id},
      {
        steps: [
          updateStep('expenses', expenseId, {amount: '88'}),
          updateStep('expenses', expenseId, {documentId: id}),
        ],
      },
    );
    return id;
  };
  const onStoredExpense = async () => {
    const {id} = await owner.post('/expenses', {...SPENT, jobId: job.id});
    await synced(phone);
    hardware.setOnline(false);
    return {expenseId: id, id: await addReceipt(id)};
  };
  const expectTogetherOnOther = async (id, amount = '88.00') => {
    await allArrive();
    expect(await listed('/documents')).toMatchObject([{id, jobId: other.id}]);
    expect(await listed('/expenses')).toMatchObject([
      {...SPENT, amount, documentId: id, jobId: other.id},
    ]);
  };

  test('joins it on the job that the office moved it to', async () => {
    const {id, expenseId} = await onStoredExpense();
    await owner.patch(`/expenses/${expenseId}`, {jobId: other.id});
    await reconnect(0);
    await loseTheJob();
    await expectTogetherOnOther(id);
  });

  test('leaves the cost to be booked again, as last seen, when the job has gone', async () => {
    const receipt = await onStoredExpense();
    await correct(receipt, '89');
    await loseTheJob();
    const [{key}] = await reconnect(2);
    await phone.rescue.fix(key, {jobId: other.id});
    const [cost] = await reconnect();
    // The office may have deleted it on purpose, before the job.
    expect(await amounts()).toEqual([]);
    expect(phone.rescue.remedyFor(cost)).toBe('form');
    await phone.rescue.fix(cost.key, {});
    await expectTogetherOnOther(receipt.id, '89.00');
  });

  test('does not offer an expense that the office deleted from a standing job', async () => {
    const {id, expenseId} = await onStoredExpense();
    await owner.delete(`/expenses/${expenseId}`);
    await reconnect();
    await phone.uploads.move([id], other.id);
    const left = await reconnect(2);
    expect(left.map(phone.rescue.remedyFor)).toEqual([null, null]);
    expect(await amounts()).toEqual([]);
  });

  test.each(['Fix', 'its author'])(
    'goes with an unsent expense that %s moves off a deleted job',
    async mover => {
      hardware.setOnline(false);
      const made = createStep('expenses', {...SPENT, jobId: job.id});
      await save(made);
      const id = await addReceipt(made.id);
      await loseTheJob();
      if (mover === 'Fix') {
        const [{key}] = await reconnect();
        await phone.rescue.fix(key, {jobId: other.id});
      } else {
        await save(updateStep('expenses', made.id, {jobId: other.id}));
        await reconnect(0);
      }
      await expectTogetherOnOther(id);
    },
  );
});

test('an upload that 0.1.0 left failed takes the edits in the log of sent writes', async () => {
  holdFiles();
  const receipt = await takeReceipt('450');
  const [{document}] = uploadsLeft();
  await correct(receipt, '45');
  await save(updateStep('documents', receipt.id, MARKS));
  await synced(phone);
  await loseTheJob();
  await reconnect();
  await phone.close();
  await phone.commit(() =>
    uploadsChanged({
      memberId: owner.member.id,
      ids: [receipt.id],
      fields: {document, followed: undefined},
    }),
  );
  phone = await openDevice(hardware);
  await phone.uploads.move([receipt.id], other.id);
  await allArrive();
  expect(await listed('/documents')).toMatchObject([MARKS]);
  expect(await amounts()).toEqual(['45.00']);
});

test('a refused move names its visit, and is news again only when it is refused again', async () => {
  const {id} = await owner.post('/visits', {
    jobId: job.id,
    assigneeId: owner.member.id,
    startAt: '2027-03-10T14:00:00.000Z',
    endAt: '2027-03-10T15:00:00.000Z',
  });
  await synced(phone);
  hardware.setOnline(false);
  await save(
    updateStep('visits', id, {
      startAt: '2027-03-11T14:00:00.000Z',
      endAt: '2027-03-11T15:00:00.000Z',
    }),
  );
  await owner.delete(`/visits/${id}`);
  const [piece] = await reconnect();
  expect(refusalText(piece, tablesOf(phone))).toBe(
    'Not saved: Change to visit for Water heater swap (Olive Owner, Mar 10, 2027, 9:00 AM). That visit was not found. It may have been deleted.',
  );
  const isNoticed = () => !!phone.rescue.list()[0].write.refusal.noticed;
  await phone.rescue.noteSeen([piece.key]);
  expect(isNoticed()).toBe(true);
  await phone.repairs.retry(piece.key);
  await reconnect();
  expect(isNoticed()).toBe(false);
});
