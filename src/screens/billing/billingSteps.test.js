import {fitPayments} from '~domain/billing/invoicing';
import {
  FIRST_SCHEMA,
  SCHEMA_VERSION,
  schemaNeededBy,
} from '~domain/records/versions';
import {actionStep, updateStep} from '~utils/steps';
import {
  freshEmail,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from '../../../testing/api';
import {
  completeJob,
  payInvoice,
  startedJob,
  voidAndCorrect,
} from '../../../testing/billingStory';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {mailsTo} from '../../../testing/mailbox';
import {startServerProcess} from '../../../testing/serverProcess';
import {waitFor} from '../../../testing/waitFor';
import {correctionStep, moveSteps, sendingOf, sendStep} from './billingSteps';

let site;
let owner;
let invoice;
let hardware;
let phone;
beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());
beforeEach(async () => {
  owner = await newOwner(site);
  invoice = await sentInvoice(owner, (await newJob(owner)).id, 500);
  hardware = makeHardware(site);
  phone = await signedInDevice(
    site,
    await newMember(site, owner, 'manager'),
    hardware,
  );
});
afterEach(() => phone.close());

const whileOffline = async work => {
  await synced(phone);
  hardware.setOnline(false);
  await work();
  hardware.setOnline(true);
  await synced(phone);
};

const itemsOf = async path => (await owner.get(path)).items;

test('the second Void and correct is refused by name, mails nothing, and keeps what was typed', async () => {
  const email = freshEmail('customer');
  const mailsAfter = async ({id}) => {
    await waitFor(
      async () =>
        (await owner.get(`/invoices/${id}`)).delivery.state !== 'queued',
      'the mail to leave',
    );
    return (await mailsTo(site, email))
      .map(({subject}) => subject.split(' ')[1])
      .sort();
  };
  const mine = correctionStep(invoice, invoice.issueDate);
  let theirs;
  await whileOffline(async () => {
    await phone.outbox.save([actionStep('invoices.void', invoice.id), mine]);
    await phone.outbox.save(
      updateStep('invoices', mine.id, {
        lines: [{description: 'Agreed on site', qty: '1', unitPrice: '420'}],
      }),
    );
    await phone.outbox.save(actionStep('invoices.send', mine.id, {email}));
    theirs = await voidAndCorrect(owner, invoice, 450);
    await owner.post(`/invoices/${theirs.id}/send`, {email});
  });
  const [{write}, ...others] = queueOn(phone).refused;
  expect(others).toEqual([]);
  expect(write.refusal.message).toMatch(
    /^INV-0001 is already replaced by INV-0002/,
  );
  expect(await itemsOf('/invoices')).toHaveLength(2);
  expect(await mailsAfter(theirs)).toEqual(['INV-0002']);

  await phone.outbox.save(actionStep('invoices.void', theirs.id));
  await synced(phone);
  await phone.repairs.retry(write.key);
  await synced(phone);
  expect(await owner.get(`/invoices/${mine.id}`)).toMatchObject({
    lines: [{description: 'Agreed on site'}],
    total: '420.00',
    frozen: {replaces: 'INV-0002'},
  });
  expect(await mailsAfter(mine)).toEqual(['INV-0002', 'INV-0003']);
});

test('two people who split one payment do not double the revenue', async () => {
  const payment = await payInvoice(owner, invoice);
  const correction = await voidAndCorrect(owner, invoice, 300);
  const other = await sentInvoice(owner, invoice.jobId, 300);
  await whileOffline(async () => {
    await phone.outbox.save(
      moveSteps(fitPayments([payment], other.balance), other.id),
    );
    await payInvoice(owner, correction, {splitFromId: payment.id});
  });
  expect(queueOn(phone).refused[0].write.refusal.message).toMatch(
    /^Only \$200\.00 is left/,
  );
  expect((await itemsOf('/payments')).map(({amount}) => amount).sort()).toEqual(
    ['200.00', '300.00'],
  );
});

test('a deposit sent with no signal, after a colleague completed the job, is still a deposit', async () => {
  const job = await startedJob(owner, {quotedAmount: 5000});
  const draft = await owner.post('/invoices', {
    jobId: job.id,
    lines: [{description: 'Deposit', qty: 1, unitPrice: 1000}],
  });
  const stepFor = schema => sendStep(sendingOf(draft, tablesOf(phone), schema));
  await whileOffline(async () => {
    const {completedAt} = await completeJob(owner, job);
    await waitFor(() => phone.now() > completedAt, 'a moment to pass');
    expect(schemaNeededBy([stepFor(FIRST_SCHEMA)])).toBe(FIRST_SCHEMA);
    await phone.outbox.save(stepFor(SCHEMA_VERSION));
  });
  const {issueDate} = await owner.get(`/invoices/${draft.id}`);
  const report = await owner.get(`/reports?from=${issueDate}&to=${issueDate}`);
  expect(report.notYetInvoiced).toBe('4000.00');
});
