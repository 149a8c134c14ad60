import {JOB_FILTERS} from '~domain/jobs/jobFilters';
import {newOwner, sentInvoice} from '../../../../testing/api';
import {
  completeJob,
  payInvoice,
  startedJob,
  voidAndCorrect,
} from '../../../../testing/billingStory';
import {signedInDevice, synced, tablesOf} from '../../../../testing/device';
import {startServerProcess} from '../../../../testing/serverProcess';
import {FIGURE_LISTS} from './lists';
import {selectProjection} from './projection';

const CONTEXT = {
  now: '2027-02-10T15:00:00.000Z',
  today: '2027-02-10',
  zone: 'America/New_York',
};

let site;
let owner;
let phone;
beforeAll(async () => {
  site = await startServerProcess({startAt: CONTEXT.now});
});
afterAll(() => site.stop());
beforeEach(async () => {
  owner = await newOwner(site);
  phone = await signedInDevice(site, owner);
});
afterEach(() => phone.close());

const totalsOf = async (...names) => {
  await synced(phone);
  return names.map(
    name => FIGURE_LISTS[name].select(tablesOf(phone), CONTEXT).total,
  );
};

test('a job completed after its deposit is to be invoiced, also once the deposit is corrected', async () => {
  const job = await startedJob(owner, {quotedAmount: 5000});
  const deposit = await sentInvoice(owner, job.id, 1000);
  await payInvoice(owner, deposit);
  await completeJob(owner, job);
  const totals = () => totalsOf('toInvoice', 'notYetInvoiced', 'onVoids');
  const isListed = () => {
    const {jobs, invoices} = tablesOf(phone);
    const {takes} = JOB_FILTERS.find(({value}) => value === 'to_invoice');
    return takes(jobs.get(job.id), id => invoices.by('jobId', id));
  };
  expect(await totals()).toEqual(['4000.00', '4000.00', '0.00']);
  expect(isListed()).toBe(true);

  await voidAndCorrect(owner, deposit, 900);
  expect(await totals()).toEqual(['4100.00', '4100.00', '1000.00']);
  expect(isListed()).toBe(true);

  await sentInvoice(owner, job.id, 4000);
  expect(await totals()).toEqual(['0.00', '0.00', '1000.00']);
  expect(isListed()).toBe(false);
});

test('the month so far leaves out what is dated later, and the projection keeps it', async () => {
  const job = await startedJob(owner);
  const invoice = await sentInvoice(owner, job.id, 1000, {taxRatePct: 10});
  await payInvoice(owner, invoice, {amount: 440});
  await payInvoice(owner, invoice, {amount: 660, date: '2027-02-11'});
  for (const [amount, date] of [
    [30, '2027-02-10'],
    [200, '2027-02-25'],
  ]) {
    await owner.post('/expenses', {amount, date, category: 'fuel'});
  }
  expect(await totalsOf('revenue', 'revenueTax', 'expenses')).toEqual([
    '440.00',
    '40.00',
    '30.00',
  ]);
  expect(selectProjection(tablesOf(phone), CONTEXT)).toMatchObject({
    profit: '410.00',
    laterRevenue: '660.00',
    laterExpenses: '200.00',
    projectedProfit: '870.00',
  });
  const month = await owner.get('/reports?from=2027-02-01&to=2027-02-28');
  expect(month.projectedProfit).toBe('870.00');
});
