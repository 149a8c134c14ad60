import {unpaidOldestFirst} from '~domain/payments/spread';
import {createStep} from '~utils/steps';
import {newJob, newOwner, sentInvoice} from '../../../testing/api';
import {payInvoice} from '../../../testing/billingStory';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../testing/device';
import {startServerProcess} from '../../../testing/serverProcess';
import {
  partsFor,
  receivingSchema,
  receivingSteps,
  withAmount,
  withPart,
} from './receivingRules';

const OWED = [{balance: '100.00'}, {balance: '200.00'}, {balance: '300.00'}];

const faultIn = (amount, parts) => {
  try {
    receivingSchema(OWED, String).validateSync(
      {amount, parts, date: '2027-01-12', method: 'check'},
      {abortEarly: false},
    );
    return null;
  } catch ({inner}) {
    return inner.map(({path, message}) => `${path}: ${message}`).join();
  }
};

test('a payment fills the oldest invoices first, and its parts must come to it', () => {
  expect(partsFor(OWED, '250.5')).toEqual(['100.00', '150.50', '']);
  expect(partsFor(OWED, 'a lot')).toEqual(['', '', '']);
  expect(faultIn('250', ['', '0', '250'])).toBe(null);
  expect(faultIn('250', ['100', '100', ''])).toMatch(
    /^amount: .*50.00 not placed/,
  );
  expect(faultIn('250', ['250', '', ''])).toMatch(/^parts\[0\]: Only 100.00/);
  expect(faultIn('601', partsFor(OWED, '601'))).toMatch(/more than the 600.00/);
  expect(faultIn('100', ['100', '-5', 'x'])).toMatch(/parts\[1\].*parts\[2\]/);
  expect(faultIn('', ['', '', ''])).toMatch(/^amount: Enter/);
});

test('the amount follows the parts, and the parts the amount, until each is typed', () => {
  const opened = {amount: '600.00', parts: partsFor(OWED, '600')};
  const skipped = withPart(opened, 1, '');
  expect(skipped.amount).toBe('400.00');
  expect(withAmount(skipped, '390', OWED).parts).toEqual(skipped.parts);
  expect(withPart(withAmount(opened, '150', OWED), 0, '')).toMatchObject({
    amount: '150',
    parts: ['', '50.00', ''],
  });
});

test('offline money that meets a colleague is refused whole, and kept', async () => {
  const site = await startServerProcess();
  const owner = await newOwner(site);
  const job = await newJob(owner);
  const bill = () => sentInvoice(owner, job.id, 100, {taxRatePct: 0});
  const [paid, , last] = [await bill(), await bill(), await bill()];
  const {id: paymentId, date} = await payInvoice(owner, paid);
  const hardware = makeHardware(site);
  const phone = await signedInDevice(site, owner, hardware);
  try {
    hardware.setOnline(false);
    const invoices = unpaidOldestFirst(tablesOf(phone).invoices.all);
    const refund = {paymentId, amount: '60.00', date};
    await phone.outbox.save(
      receivingSteps(
        {parts: partsFor(invoices, '200'), date, method: 'check'},
        invoices,
      ),
    );
    await phone.outbox.save(createStep('refunds', refund));
    await payInvoice(owner, last, {amount: 1});
    await owner.post('/refunds', refund);
    hardware.setOnline(true);
    await synced(phone);

    expect(
      queueOn(phone).refused.map(({write}) => write.refusal.message),
    ).toEqual([
      'That is more than the balance of $99.00.',
      'Only $40.00 is left of that payment.',
    ]);
    expect((await owner.get('/payments')).items).toHaveLength(2);
    expect((await owner.get('/refunds')).items).toHaveLength(1);
  } finally {
    await phone.close();
    await site.stop();
  }
});
