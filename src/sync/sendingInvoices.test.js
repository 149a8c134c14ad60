// A send goes only as its sender saw it, and leaves no part of the quote forgotten.
import {linkForCopyOf} from '~domain/billing/corrections';
import {
  depositInvoiceFor,
  invoiceFromQuotes,
} from '~domain/quotes/invoiceStart';
import {
  FIRST_SCHEMA,
  SCHEMA_VERSION,
  schemaNeededBy,
} from '~domain/records/versions';
import {sendingOf, sendStep, waiveStep} from '~screens/billing/billingSteps';
import {putBackSteps} from '~utils/replacedValues';
import {actionStep, createStep, updateStep} from '~utils/steps';
import {
  freshEmail,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from '../../testing/api';
import {
  completeJob,
  payInvoice,
  startedJob,
  voidAndCorrect,
} from '../../testing/billingStory';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../testing/device';
import {sentQuote} from '../../testing/quotes';
import {startServerProcess} from '../../testing/serverProcess';
import {waitFor} from '../../testing/waitFor';

let site;
let owner;
let hardware;
let phone;
beforeAll(async () => {
  site = await startServerProcess({startAt: '2027-03-09T20:00:00Z'});
});
afterAll(() => site.stop());
beforeEach(async () => {
  owner = await newOwner(site, {taxRatePct: 0});
  hardware = makeHardware(site);
  const manager = await newMember(site, owner, 'manager');
  phone = await signedInDevice(site, manager, hardware);
});
afterEach(() => phone.close());

const whileOffline = async work => {
  await synced(phone);
  hardware.setOnline(false);
  await work();
  hardware.setOnline(true);
  await synced(phone);
};

const linesAt = unitPrice => [{description: 'Work', qty: '1', unitPrice}];
const draftOn = async (job, price, more) => {
  const step = createStep('invoices', {
    jobId: job.id,
    lines: linesAt(price),
    ...more,
  });
  await phone.outbox.save(step);
  return step.id;
};
const seen = (id, schema = SCHEMA_VERSION) =>
  sendingOf(tablesOf(phone).invoices.get(id), tablesOf(phone), schema);
const send = (id, email) => phone.outbox.save(sendStep(seen(id), email));
const refusals = () =>
  queueOn(phone).refused.map(({write}) => write.refusal.message);
const stored = id => owner.get(`/invoices/${id}`);
const toBeInvoiced = async () =>
  (await owner.get('/reports?from=2027-03-01&to=2027-03-31')).notYetInvoiced;

// Quoted at 5,000.00, with a deposit of 1,000.00.
const finishedJob = async () => {
  const job = await startedJob(owner, {quotedAmount: 5000});
  const deposit = await sentInvoice(owner, job.id, 1000);
  await completeJob(owner, job);
  await synced(phone);
  return {job, deposit};
};

describe('a queued send', () => {
  test('is refused when a colleague invoiced the rest too, and Discard leaves the draft', async () => {
    const {job} = await finishedJob();
    let id;
    await whileOffline(async () => {
      id = await draftOn(job, '4000');
      await send(id, freshEmail());
      await sentInvoice(owner, job.id, 4000);
    });
    expect(refusals()).toEqual([
      expect.stringMatching(/^More was invoiced on this job.*\$5,000\.00/),
    ]);
    const [piece] = phone.rescue.list();
    expect(phone.rescue.remedyFor(piece)).toBeNull();
    await phone.rescue.discard(piece.key);
    await synced(phone);
    expect(await stored(id)).toMatchObject({status: 'draft', delivery: null});

    await send(id);
    await synced(phone);
    expect((await stored(id)).number).toBe('INV-0003');
  });

  test("goes after its sender's own earlier invoices on the job", async () => {
    const {job} = await finishedJob();
    await whileOffline(async () => {
      const ids = [await draftOn(job, '1500'), await draftOn(job, '2500')];
      await send(ids[1]);
      await send(ids[0]);
    });
    expect(refusals()).toEqual([]);
    expect((await owner.get('/invoices?status=sent')).items).toHaveLength(3);
  });

  test.each(['draft', 'sent'])(
    "does not mail the landlord's %s invoice to the tenant",
    async status => {
      const job = await newJob(owner);
      const larry = await owner.post('/customers', {name: 'Larry Landlord'});
      await synced(phone);
      const id = await draftOn(job, '100');
      await whileOffline(async () => {
        await send(id, freshEmail('tenant'));
        await owner.patch(`/jobs/${job.id}`, {customerId: larry.id});
        if (status === 'sent') {
          await owner.post(`/invoices/${id}/send`);
        }
      });
      expect(refusals()[0]).toMatch(/now billed to Larry Landlord/);
      expect(await stored(id)).toMatchObject({status, delivery: null});
    },
  );

  test('does not go out in another currency', async () => {
    const job = await newJob(owner, {quotedAmount: 0});
    let id;
    await whileOffline(async () => {
      id = await draftOn(job, '100.50');
      await send(id, freshEmail());
      await owner.patch('/business', {currency: 'GBP'});
    });
    expect(refusals()[0]).toMatch(/^The currency was changed to GBP/);
    expect(await stored(id)).toMatchObject({status: 'draft', delivery: null});
  });

  test('that was refused holds up neither an edit of the draft nor a new send', async () => {
    const {job} = await finishedJob();
    const id = await draftOn(job, '4000');
    await whileOffline(async () => {
      await send(id);
      // Email again was meant for the invoice as sent, so it waits.
      await send(id, freshEmail());
      await sentInvoice(owner, job.id, 3000);
    });
    await phone.outbox.save(
      updateStep('invoices', id, {lines: linesAt('1000')}),
    );
    await send(id);
    await synced(phone);
    expect(await stored(id)).toMatchObject({
      status: 'sent',
      total: '1000.00',
      delivery: null,
    });
  });

  test('waits until its sender has answered for a replaced price', async () => {
    const job = await newJob(owner);
    await synced(phone);
    const id = await draftOn(job, '100');
    await whileOffline(async () => {
      const {updatedAt} = await owner.patch(`/invoices/${id}`, {
        lines: linesAt('750'),
      });
      await waitFor(() => phone.now() > updatedAt, 'a moment to pass');
      await phone.outbox.save(
        updateStep('invoices', id, {lines: linesAt('110')}),
      );
      await send(id, freshEmail());
    });
    const notices = tablesOf(phone).replacedValues.all;
    expect(refusals()[0]).toMatch(/Answer that notice first/);
    expect(await stored(id)).toMatchObject({status: 'draft', delivery: null});

    const mine = notices.find(({memberId}) => memberId !== owner.member.id);
    await phone.outbox.save(putBackSteps(mine, tablesOf(phone)));
    await synced(phone);
    await phone.rescue.fix(phone.rescue.list()[0].key);
    await synced(phone);
    expect(await stored(id)).toMatchObject({
      status: 'sent',
      total: '750.00',
    });
  });

  test('never waits for an older server', async () => {
    const {job} = await finishedJob();
    const sending = seen(await draftOn(job, '85'), FIRST_SCHEMA);
    expect(sending.rest).toMatchObject({amount: '3915.00', mayCome: false});
    expect(
      schemaNeededBy([sendStep(sending), waiveStep(job, FIRST_SCHEMA)]),
    ).toBe(FIRST_SCHEMA);
  });
});

test('a copy of a sent correction cannot be sent beside it', async () => {
  const {job, deposit} = await finishedJob();
  const correction = await voidAndCorrect(owner, deposit, 900);
  await synced(phone);
  const id = await draftOn(job, '950', linkForCopyOf(correction));
  await expect(send(id)).rejects.toThrow(/place of INV-0002\. Void that/);
  await synced(phone);
  await expect(owner.post(`/invoices/${id}/send`)).rejects.toThrow(/Void that/);
  await phone.outbox.save(actionStep('invoices.void', correction.id));
  await send(id);
  await synced(phone);
  expect((await stored(id)).frozen.replaces).toBe('INV-0002');
});

test('an edit of a correction that was sent meanwhile is kept as a version of it', async () => {
  const {job, deposit} = await finishedJob();
  await phone.outbox.save(actionStep('invoices.void', deposit.id));
  const id = await draftOn(job, '900', {correctsInvoiceId: deposit.id});
  await whileOffline(async () => {
    await phone.outbox.save(
      updateStep('invoices', id, {lines: linesAt('950')}),
    );
    await owner.post(`/invoices/${id}/send`);
  });
  await phone.rescue.keepAsDraft(phone.rescue.list()[0].key);
  await synced(phone);
  expect((await owner.get('/invoices?status=draft')).items).toMatchObject([
    {total: '950.00', correctsInvoiceId: id},
  ]);
});

describe('on a completed job with a deposit', () => {
  test.each([
    ['85', '3915.00', '3915.00'],
    ['3900', '100.00', '0.00'],
    ['4000', 'nothing', '0.00'],
  ])(
    'an invoice for %s says that %s is left, and %s stays to be invoiced',
    async (price, left, listed) => {
      const {job} = await finishedJob();
      const id = await draftOn(job, price);
      expect(seen(id).rest?.amount ?? 'nothing').toBe(left);
      await send(id);
      await synced(phone);
      expect(await toBeInvoiced()).toBe(listed);
    },
  );

  test('a new deposit in place of a void one is not final', async () => {
    const {job, deposit} = await finishedJob();
    await phone.outbox.save(actionStep('invoices.void', deposit.id));
    await send(await draftOn(job, '900'));
    await synced(phone);
    expect(await toBeInvoiced()).toBe('4100.00');
  });

  test('a final invoice that is corrected to a part is final no more', async () => {
    const {job} = await finishedJob();
    const {id} = await sentInvoice(owner, job.id, 4000);
    await owner.post(`/invoices/${id}/void`);
    await synced(phone);
    await send(await draftOn(job, '2000', {correctsInvoiceId: id}));
    await synced(phone);
    expect(await toBeInvoiced()).toBe('2000.00');
  });

  test.each(['mark sync raise', 'mark raise', 'raise mark'])(
    'a raised quote outlasts Nothing more to invoice: %s',
    async order => {
      const {job} = await finishedJob();
      const moves = {
        mark: () => phone.outbox.save(waiveStep(job, SCHEMA_VERSION)),
        raise: () => owner.patch(`/jobs/${job.id}`, {quotedAmount: 7000}),
        sync: async () => {
          hardware.setOnline(true);
          await synced(phone);
          expect(await toBeInvoiced()).toBe('0.00');
        },
      };
      await whileOffline(async () => {
        for (const move of order.split(' ')) {
          await moves[move]();
        }
      });
      expect(await toBeInvoiced()).toBe('6000.00');
      const {rescue} = phone;
      expect(
        rescue
          .list()
          .map(piece => [piece.write.refusal.message, rescue.remedyFor(piece)]),
      ).toEqual(
        order.includes('sync')
          ? []
          : [[expect.stringContaining('raised to $7,000.00'), null]],
      );
    },
  );
});

describe('a deposit that is given back', () => {
  let finalId, refund;
  const totals = async () => [
    tablesOf(phone).invoices.get(finalId).total,
    (await stored(finalId)).total,
  ];

  // 30% of the quote is paid, and the rest is a draft.
  beforeEach(async () => {
    const {id: jobId} = await startedJob(owner);
    const {id: quoteId} = await sentQuote(owner, jobId);
    const quote = await owner.post(`/quotes/${quoteId}/accept`);
    const draft = body => owner.post('/invoices', {jobId, ...body});
    const {id} = await draft(depositInvoiceFor([quote], {depositPct: 30}));
    const deposit = await owner.post(`/invoices/${id}/send`);
    const {id: paymentId, amount} = await payInvoice(owner, deposit);
    finalId = (await draft(invoiceFromQuotes([quote], [deposit]))).id;
    refund = {paymentId, amount, date: '2027-03-09'};
  });

  test('with no signal is in the final invoice at once, as the server then sends it', async () => {
    await whileOffline(async () => {
      await phone.outbox.save(createStep('refunds', refund));
      expect(await totals()).toEqual(['1075.00', '752.50']);
      await send(finalId);
    });
    expect(refusals()).toEqual([]);
    expect(await totals()).toEqual(['1075.00', '1075.00']);
    expect((await stored(finalId)).status).toBe('sent');
  });

  test('by a colleague stops a queued send of the smaller total', async () => {
    await whileOffline(async () => {
      await send(finalId);
      await owner.post('/refunds', refund);
    });
    expect(refusals()).toEqual([expect.stringMatching(/now \$1,075\.00/)]);
    expect((await stored(finalId)).status).toBe('draft');
  });

  test('with no signal is kept, and its sender told, when a colleague sent the smaller total', async () => {
    await whileOffline(async () => {
      await phone.outbox.save(createStep('refunds', refund));
      await send(finalId);
      await owner.post(`/invoices/${finalId}/send`);
    });
    expect((await owner.get('/refunds')).items).toHaveLength(1);
    expect(await totals()).toEqual(['752.50', '752.50']);
    expect(refusals()).toEqual([expect.stringMatching(/\$752\.50/)]);
  });
});
