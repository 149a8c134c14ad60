import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import Big from 'big.js';
import {addDays, addMs} from '../../domain/calendar/calendar.js';
import {markAsText, unmarkText} from '../../domain/exports/plainText.js';
import {totalOfParts} from '../../domain/exports/salesTax.js';
import {sumAmounts, sumField, toAmount} from '../../domain/money/money.js';
import {minutesIn, weekSheetOf} from '../../domain/time/timesheet.js';
import {newJob, newMember, newOwner, sentInvoice} from '../../testing/api.js';
import {payInvoice} from '../../testing/billingStory.js';
import {bytesAt, exportedRows} from '../../testing/csv.js';
import {seededRandom} from '../../testing/random.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';

const MARCH = '?from=2027-03-01&to=2027-03-31';
const APRIL = '?from=2027-04-01&to=2027-04-30';

let site;
before(async () => {
  site = await startTestServer({startAt: '2027-05-10T14:00:00Z'});
});
after(() => site.stop());

const line = (unitPrice, fields) => ({
  description: 'Work',
  qty: 1,
  unitPrice,
  ...fields,
});

const pick = (rows, ...headings) =>
  rows.map(row => headings.map(heading => row[heading]));

const fillAtRandom = async (owner, {between, chance, pick: oneOf}) => {
  const day = () => addDays('2027-02-20', between(0, 60));
  const price = (least, most) => between(least * 100, most * 100) / 100;
  const crew = [owner, await newMember(site, owner, 'technician')];
  for (let count = 0; count < 16; count += 1) {
    const {id: jobId} = await newJob(owner);
    const taxRatePct = oneOf(['0', '8.25', '15']);
    const deposit =
      chance(0.4) &&
      (await sentInvoice(owner, jobId, price(5, 20), {
        taxRatePct,
        issueDate: day(),
      }));
    const invoice = await sentInvoice(owner, jobId, null, {
      taxRatePct,
      issueDate: day(),
      lines: Array.from({length: between(1, 4)}, (_, at) =>
        line(between(400000, 4000000) / oneOf([10000, 100]), {
          qty: oneOf([1, 1.5, 3]),
          taxable: !at || chance(0.6),
        }),
      ),
      ...(chance(0.4) && {discountPct: between(1, 30)}),
      ...(deposit && {deductedIds: [deposit.id]}),
    });
    for (let left = between(0, 3); left > 0; left -= 1) {
      const amount = toAmount(invoice.total / between(4, 9));
      const {id, date} = await payInvoice(owner, invoice, {
        amount,
        date: day(),
      });
      if (chance(0.3)) {
        await owner.post('/refunds', {
          paymentId: id,
          amount: toAmount(amount / 3),
          date: addDays(date, between(0, 15)),
          stillOwed: chance(0.5),
        });
      }
    }
    if (chance(0.15)) {
      await owner.post(`/invoices/${invoice.id}/void`);
    }
    const onJob = chance(0.7) ? {jobId} : {};
    await owner.post('/expenses', {
      ...onJob,
      amount: price(-20, 90),
      category: 'fuel',
      date: day(),
    });
    for (const {member} of crew) {
      // The second runs over the end of March.
      const startAt = `${count === 1 ? '2027-04-01' : day()}T02:${between(10, 59)}:00Z`;
      const endAt = addMs(startAt, between(7200, 30000) * 1000);
      await owner.post('/time-entries', {
        ...onJob,
        memberId: member.id,
        startAt,
        endAt,
      });
    }
  }
};

test('each export sums to the figure on screen', async () => {
  const owner = await newOwner(site);
  await fillAtRandom(owner, seededRandom(18));
  for (const period of [MARCH, APRIL]) {
    const rowsOf = name => exportedRows(owner, name, period);
    const sums = async (name, ...headings) => {
      const rows = await rowsOf(name);
      assert.ok(rows.length > 1, name);
      return headings.map(heading => sumField(rows, heading));
    };
    const report = await owner.get(`/reports${period}`);
    const {invoiced, received} = await owner.get(`/reports/tax${period}`);
    const money = [report.revenue, report.revenueTax];
    assert.deepEqual(await sums('payments', 'Amount', 'Of which tax'), money);
    assert.deepEqual([totalOfParts(received), received.tax], money);
    assert.deepEqual(await sums('expenses', 'Amount'), [report.expenses]);
    assert.deepEqual(await sums('hours', 'Labor cost'), [report.labor]);

    const sent = (await allOf(owner, '/invoices')).filter(
      ({status, issueDate}) =>
        status !== 'void' && period.includes(issueDate.slice(0, 7)),
    );
    const billed = [sumField(sent, 'total'), sumField(sent, 'tax')];
    assert.deepEqual([totalOfParts(invoiced), invoiced.tax], billed);
    assert.deepEqual(await sums('invoice-lines', 'Total', 'Tax'), billed);
    assert.deepEqual(
      await sums('invoices', 'Total', 'Tax', 'Taxable', 'Balance'),
      [...billed, invoiced.taxable, sumField(sent, 'balance')],
    );
    assert.deepEqual(await sums('sales-tax', 'Tax'), [
      sumAmounts([invoiced.tax, received.tax]),
    ]);

    for (const [name, number, qty, price, tax] of [
      ['xero', '*InvoiceNumber', '*Quantity', '*UnitAmount', 'TaxAmount'],
      ['quickbooks', '*InvoiceNo', 'ItemQuantity', 'ItemRate', 'ItemTaxAmount'],
    ]) {
      const rows = await rowsOf(name);
      for (const invoice of sent) {
        const own = rows.filter(row => row[number] === invoice.number);
        const amounts = own.map(row => Big(row[qty]).times(row[price]));
        assert.ok(amounts.every(each => each.gte(0) && each.eq(each.round(2))));
        assert.equal(sumField(own, tax), invoice.tax);
        assert.equal(sumAmounts([...amounts, invoice.tax]), invoice.total);
      }
    }
  }

  const payroll = await exportedRows(owner, 'payroll');
  const entries = await allOf(owner, '/time-entries');
  const weeks = payroll.filter(row => row['Week total']);
  assert.ok(weeks.length > 8);
  for (const {Person, 'Week of': week, 'Week total': total} of weeks) {
    const own = entries.filter(
      ({memberId}) =>
        (memberId === owner.member.id) === (Person === owner.member.name),
    );
    const sheet = weekSheetOf(own, week, owner.business.timeZone);
    assert.equal(total, toAmount(Big(minutesIn(sheet)).div(60)));
    const rows = payroll.filter(
      row => row.Person === Person && row['Week of'] === week,
    );
    assert.equal(sumField(rows, 'Hours'), total);
  }
});

test('the tax summary shares a discount, follows payments, and takes a refund on its own date', async () => {
  const owner = await newOwner(site, {
    phone: '+44 20 7946 0958',
    currency: 'GBP',
  });
  const invoice = await sentInvoice(owner, (await newJob(owner)).id, null, {
    lines: [line(300, {taxable: false}), line(600, {qty: 2})],
    taxRatePct: 15,
    discountPct: 10,
    issueDate: '2027-03-02',
  });
  const {id: paymentId} = await payInvoice(owner, invoice, {amount: 756});
  await owner.post('/refunds', {paymentId, amount: 378, date: '2027-04-01'});
  const at15 = (taxable, untaxed, tax) => ({
    taxable,
    untaxed,
    tax,
    rates: [{taxRatePct: '15', taxable, untaxed, tax}],
  });
  const march = await owner.get(`/reports/tax${MARCH}`);
  assert.deepEqual(march.invoiced, at15('1080.00', '270.00', '162.00'));
  assert.deepEqual(march.received, at15('540.00', '135.00', '81.00'));
  const april = await owner.get(`/reports/tax${APRIL}`);
  assert.deepEqual(april.invoiced.rates, []);
  assert.deepEqual(april.received, at15('-270.00', '-67.50', '-40.50'));

  assert.deepEqual(
    pick(
      await exportedRows(owner, 'xero', MARCH),
      '*InvoiceDate',
      '*Description',
      '*UnitAmount',
      '*TaxType',
      'TaxAmount',
    ),
    [
      ['02/03/2027', 'Work', '270.00', 'No VAT', '0.00'],
      [
        '02/03/2027',
        'Work (2 x 600.00)',
        '1080.00',
        '15% (VAT on Income)',
        '162.00',
      ],
    ],
  );
});

test('an untaxed deposit that is taken off wholly taxed work still adds up', async () => {
  const owner = await newOwner(site);
  const {id} = await newJob(owner);
  const deposit = await sentInvoice(owner, id, null, {
    lines: [line(100, {taxable: false})],
    issueDate: '2027-03-02',
  });
  const final = await sentInvoice(owner, id, 500, {
    taxRatePct: 10,
    deductedIds: [deposit.id],
    issueDate: '2027-04-02',
  });
  const rows = await exportedRows(owner, 'invoice-lines', APRIL);
  assert.deepEqual(pick(rows, 'Net', 'Tax'), [
    ['500.00', '50.00'],
    ['-100.00', '0.00'],
  ]);
  assert.equal(final.total, '450.00');
  assert.deepEqual(
    pick(await exportedRows(owner, 'quickbooks', APRIL), 'Taxable', 'TaxRate'),
    [
      ['Y', '10%'],
      ['N', '10%'],
    ],
  );
});

test('payroll cuts a shift at midnight, counts a changed clock, and starts the week on the chosen day', async () => {
  const owner = await newOwner(site, {weekStartsOn: 'sunday'});
  await owner.post('/time-entries', {
    startAt: '2026-10-31T22:00:00-04:00',
    endAt: '2026-11-01T06:00:00-05:00',
  });
  const rowsIn = async query =>
    pick(
      await exportedRows(owner, 'payroll', query),
      'Week of',
      'Date',
      'Hours',
      'Week total',
    );
  const sunday = ['2026-11-01', '2026-11-01', '7.00', '7.00'];
  assert.deepEqual(await rowsIn(), [
    ['2026-10-25', '2026-10-31', '2.00', '2.00'],
    sunday,
  ]);
  assert.deepEqual(await rowsIn('?from=2026-11-01&to=2026-11-14'), [sunday]);
  for (const query of ['?from=2026-11-01', '?from=2026-11-02&to=2026-11-01']) {
    await assert.rejects(owner.get(`/exports/payroll.csv${query}`), {
      status: 422,
    });
  }
});

test('a spreadsheet gets accents and leading zeros, and no formula', async () => {
  const owner = await newOwner(site);
  const marked = [
    '=1+1',
    '+1',
    '-2+3',
    '@SUM(A1)',
    '007',
    '3/4',
    '4000123412341234',
    "'=1",
  ];
  const plain = [
    'Žofia 王',
    'O\'Neil "Pipes", Ltd',
    "'t Hoen",
    '-12.50',
    'a;=1',
  ];
  for (const name of [...marked, ...plain]) {
    await owner.post('/customers', {name, notes: 'One\nTwo'});
    assert.equal(unmarkText(markAsText(name)), name);
  }
  const rows = await exportedRows(owner, 'customers');
  assert.deepEqual(
    rows.map(row => row.Name).sort(),
    [...marked.map(name => `'${name}`), ...plain].sort(),
  );
  assert.equal(rows[0].Notes, 'One\nTwo');
  const text = String(await bytesAt(owner, '/exports/customers.csv'));
  assert.ok(text.startsWith('\uFEFFName,'));
  assert.match(text, /"a;=1"/);
});
