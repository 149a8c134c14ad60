import {
  depositInvoiceFor,
  invoiceFromQuotes,
} from '~domain/quotes/invoiceStart';
import {withQuoteRemoved} from '~domain/quotes/takingOff';
import {SCHEMA_VERSION} from '~domain/records/versions';
import {actionStep, createStep, updateStep} from '~utils/steps';
import {newJob, newOwner, sentInvoice} from '../../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {emailedQuote, QUOTE_LINES, sentQuote} from '../../../testing/quotes';
import {startServerProcess} from '../../../testing/serverProcess';
import {correctionStep, sendingOf, sendStep} from '../billing/billingSteps';
import {depositStartOn} from './depositStart';
import {answerSteps} from './quoteSteps';

const SIGNED = {name: 'Dana Ruiz', signature: 'M1 1L1 1L90 90'};

let site, owner, hardware, phone;
beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());
beforeEach(async () => {
  owner = await newOwner(site);
  hardware = makeHardware(site);
  phone = await signedInDevice(site, owner, hardware);
});
afterEach(() => phone.close());

const whileOffline = async work => {
  await synced(phone);
  hardware.setOnline(false);
  await work();
  hardware.setOnline(true);
  await synced(phone);
};

const stored = ({id}) => owner.get(`/quotes/${id}`);
const refusals = () =>
  queueOn(phone).refused.map(({write}) => write.refusal.message);
const newDraft = async () =>
  owner.post('/quotes', {jobId: (await newJob(owner)).id, lines: QUOTE_LINES});

test("a decline made with no signal does not undo the customer's yes", async () => {
  const {quote, say} = await emailedQuote(site, owner);
  await whileOffline(async () => {
    await phone.outbox.save(answerSteps(quote, 'decline'));
    await say('/accept', {name: 'Dana'});
  });
  expect(refusals()).toEqual([
    expect.stringMatching(/^Q-0001 was accepted by Dana meanwhile/),
  ]);
  expect(tablesOf(phone).jobs.get(quote.jobId).quotedAmount).toBe('1075.00');
});

test('a signature never lands on another total, even through Fix', async () => {
  const draft = await newDraft();
  await whileOffline(async () => {
    await phone.outbox.save(answerSteps(draft, 'accept', SIGNED));
    await owner.patch(`/quotes/${draft.id}`, {taxRatePct: 20});
  });
  expect(refusals()).toEqual([expect.stringMatching(/total is now/)]);
  await expect(
    phone.rescue.fix(phone.rescue.list()[0].key, {}),
  ).rejects.toThrow(/accepted at \$1,157\.50.*Ask the customer again/);
  expect((await stored(draft)).status).toBe('draft');
});

test('an edit of a quote that was sent meanwhile is kept as its revision', async () => {
  const draft = await newDraft();
  await whileOffline(async () => {
    await phone.outbox.save(
      updateStep('quotes', draft.id, {discountPct: '10'}),
    );
    await owner.post(`/quotes/${draft.id}/send`);
  });
  await phone.rescue.keepAsDraft(phone.rescue.list()[0].key);
  await synced(phone);
  expect((await owner.get('/quotes?status=draft')).items).toMatchObject([
    {revisesQuoteId: draft.id, total: '1041.75'},
  ]);
});

test('a deposit, the final invoice and its correction can all be made with no signal', async () => {
  const job = await newJob(owner);
  const quote = await sentQuote(owner, job.id, {depositAmount: 500});
  const send = async draft => {
    await phone.outbox.save([draft, actionStep('invoices.send', draft.id)]);
    return tablesOf(phone).invoices.get(draft.id);
  };
  const bill = fields =>
    send(createStep('invoices', {jobId: job.id, ...fields}));
  await whileOffline(async () => {
    await phone.outbox.save(answerSteps(quote, 'accept', SIGNED));
    await bill(depositStartOn(job, tablesOf(phone), {depositFor: quote.id}));
    const {quotes, invoices} = tablesOf(phone);
    const final = await bill(invoiceFromQuotes(quotes.all, invoices.all));
    await phone.outbox.save(actionStep('invoices.void', final.id));
    expect((await send(correctionStep(final, '2020-01-01'))).total).toBe(
      '657.50',
    );
  });
  const [corrected] = (await owner.get('/invoices?q=INV-0003')).items;
  expect(corrected).toMatchObject({
    total: '657.50',
    invoicedBefore: [{number: 'INV-0001', total: '500.00'}],
  });
});

test('a deposit on a typed price is a share of it, while any is left', async () => {
  const job = await newJob(owner, {quotedAmount: 1000});
  const startOf = async asked => {
    await synced(phone);
    return depositStartOn(job, tablesOf(phone), asked);
  };
  expect((await startOf({depositAmount: '433'})).lines).toEqual([
    {description: `Deposit on ${job.title}`, qty: '1', unitPrice: '400.00'},
  ]);
  await sentInvoice(owner, job.id, 1000);
  expect(await startOf({depositPct: '10'})).toBeNull();
});

test('an invoice is not sent with a quote that was declined meanwhile, until that is taken off', async () => {
  const {id: jobId} = await newJob(owner);
  const lines = [{description: 'Expansion tank', qty: 1, unitPrice: 200}];
  const quotes = [];
  for (const fields of [{}, {lines, discountAmount: 20}]) {
    const {id} = await sentQuote(owner, jobId, fields);
    quotes.push(await owner.post(`/quotes/${id}/accept`, {}));
  }
  const start = invoiceFromQuotes(quotes, []);
  const {id, total} = await owner.post('/invoices', {jobId, ...start});
  await whileOffline(async () => {
    await phone.outbox.save(
      actionStep('invoices.send', id, {expectedTotal: total}),
    );
    await owner.post(`/quotes/${quotes[1].id}/decline`, {});
  });
  expect(refusals()).toEqual([
    expect.stringMatching(/^Q-0002 is no longer accepted/),
  ]);
  const draft = await owner.get(`/invoices/${id}`);
  await owner.patch(
    `/invoices/${id}`,
    withQuoteRemoved(draft, quotes[1], quotes).fields,
  );
  expect(
    await owner.post(`/invoices/${id}/send`, {expectedTotal: '1157.50'}),
  ).toMatchObject({number: 'INV-0001'});
});

test('a deposit is not sent on a quote that was declined meanwhile, until its sender has seen that', async () => {
  const {id: jobId} = await newJob(owner);
  const {id: quoteId} = await sentQuote(owner, jobId);
  const quote = await owner.post(`/quotes/${quoteId}/accept`, {});
  const deposit = depositInvoiceFor([quote], {depositPct: '30'});
  const {id} = await owner.post('/invoices', {jobId, ...deposit});
  const send = () => {
    const tables = tablesOf(phone);
    const sending = sendingOf(tables.invoices.get(id), tables, SCHEMA_VERSION);
    return phone.outbox.save(sendStep(sending));
  };
  await whileOffline(async () => {
    await send();
    await owner.post(`/quotes/${quoteId}/decline`, {});
  });
  expect(refusals()).toEqual([
    expect.stringMatching(/^This job's price fell to \$0\.00 meanwhile/),
  ]);
  expect((await owner.get(`/invoices/${id}`)).status).toBe('draft');

  await phone.rescue.discard(phone.rescue.list()[0].key);
  await whileOffline(send);
  expect((await owner.get(`/invoices/${id}`)).number).toBe('INV-0001');
});
