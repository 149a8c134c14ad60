import {
  isUnpaid,
  isWrittenOff,
  leftOfPayment,
  outstandingOf,
} from '~domain/billing/invoicing';
import {addDays, addMs, dayOf, HOUR_MS} from '~domain/calendar/calendar';
import {AGE_BANDS} from '~domain/financials/forward';
import {lastMonthToSameDay, monthAround} from '~domain/financials/periods';
import {reportOfTables} from '~domain/financials/report';
import {formatMoney, sumAmounts, ZERO} from '~domain/money/money';
import {statementOf} from '~domain/payments/statement';
import {recentSince} from '~domain/records/workingSet';
import {Refusal} from '~domain/refusals';
import {actionStep, createStep, deleteStep, updateStep} from '~utils/steps';
import {newOwner} from '../../../../testing/api';
import {
  makeHardware,
  queueOn,
  signedInDevice,
  synced,
  tablesOf,
} from '../../../../testing/device';
import {fetchPdf, pdfText} from '../../../../testing/pdfText';
import {seededRandom} from '../../../../testing/random';
import {startServerProcess} from '../../../../testing/serverProcess';
import {FIGURE_LISTS} from './lists';
import {selectProjection} from './projection';

const ZONE = 'America/New_York';
// Months apart, so that work straddles the working set's edge and then leaves it, and last over a month's end.
const MOMENTS = [
  '2026-05-20T15:30:00.000Z',
  '2026-08-20T15:30:00.000Z',
  '2026-10-31T23:30:00.000Z',
  '2026-11-12T03:30:00.000Z',
];
const SEEDS = Number(process.env.FIGURE_SEEDS ?? 3);

let site;
beforeAll(async () => {
  site = await startServerProcess();
});
afterAll(() => site.stop());

const randomStep = ({between, chance, pick}, tables, now) => {
  const any = kind => pick(tables[kind].all)?.id;
  const money = most => (between(1, most * 100) / 100).toFixed(2);
  const day = () => addDays(dayOf(now, ZONE), -between(0, 45));
  // Never within half an hour of now, so that both sides agree on what is to come.
  const span = (fromHour, toHour) => {
    const startAt = addMs(now, (between(fromHour, toHour) + 0.5) * HOUR_MS);
    return {startAt, endAt: addMs(startAt, between(60, 80000) * 1000)};
  };
  const jobId = any('jobs');
  const perhapsJob = chance(0.7) ? {jobId} : {};
  const invoiceId = any('invoices');
  const bill = {
    jobId,
    lines: [
      {description: 'Work', qty: '1.5', unitPrice: money(900)},
      {description: 'Permit', qty: '1', unitPrice: '75', taxable: false},
    ],
    ...pick([{}, {discountPct: '12.5'}, {discountAmount: money(70)}]),
  };
  const invoice = createStep('invoices', {...bill, issueDate: day()});
  const quote = createStep('quotes', bill);
  const payment = pick(tables.payments.all);
  const refund = createStep('refunds', {
    paymentId: payment?.id,
    amount: payment && chance(0.3) ? leftOfPayment(payment) : money(20),
    date: [day(), payment?.date].sort().pop(),
    stillOwed: chance(0.4),
  });
  const invoiceThat = test => pick(tables.invoices.all.filter(test))?.id;
  const pay = createStep('payments', {
    invoiceId,
    date: day(),
    method: 'cash',
    amount: chance(0.4) ? tables.invoices.get(invoiceId)?.balance : money(90),
  });
  const book = createStep('visits', {
    jobId,
    assigneeId: any('members'),
    ...span(-100, 400),
  });
  const move = status => updateStep('jobs', jobId, {status});
  const job = createStep('jobs', {
    customerId: any('customers'),
    title: 'Job',
    quotedAmount: money(3000),
  });
  return pick([
    job,
    job,
    book,
    book,
    pay,
    pay,
    pay,
    pay,
    refund,
    refund,
    actionStep('invoices.writeOff', invoiceThat(isUnpaid), {date: day()}),
    pick([
      actionStep('invoices.undoWriteOff', invoiceThat(isWrittenOff), {}),
      updateStep('refunds', any('refunds'), {amount: money(20), date: day()}),
    ]),
    [
      quote,
      ...['send', 'accept'].map(verb =>
        actionStep(`quotes.${verb}`, quote.id, {}),
      ),
    ],
    [invoice, actionStep('invoices.send', invoice.id, {})],
    [move('in_progress'), move('completed')],
    move(pick(['scheduled', 'in_progress', 'cancelled'])),
    deleteStep('jobs', jobId),
    invoice,
    [invoice, actionStep('invoices.send', invoice.id, {})],
    actionStep(pick(['invoices.send', 'invoices.void']), invoiceId, {}),
    updateStep(
      'payments',
      any('payments'),
      chance(0.5) ? {date: day()} : {invoiceId},
    ),
    createStep('expenses', {
      ...perhapsJob,
      date: day(),
      category: 'fuel',
      amount: (chance(0.2) ? '-' : '') + money(300),
    }),
    createStep('timeEntries', {...perhapsJob, ...span(-800, -24)}),
    updateStep('business', any('business'), {
      laborCostPerHour: money(90),
      laborRateFrom: day(),
    }),
    pick(
      ['payments', 'refunds', 'expenses', 'timeEntries', 'visits'].map(kind =>
        deleteStep(kind, any(kind)),
      ),
    ),
  ]);
};

const contextOf = phone => ({
  now: phone.now(),
  today: dayOf(phone.now(), ZONE),
  zone: ZONE,
});

// The longest that Reports works out on the device.
const heldPeriodAt = now => ({
  from: addDays(recentSince(now), 1),
  to: addDays(dayOf(now, ZONE), 20),
});

const figuresOn = phone => {
  const given = [tablesOf(phone), contextOf(phone)];
  const total = name => FIGURE_LISTS[name].select(...given).total;
  const {
    termRows: _rows,
    laterRevenue,
    laterExpenses,
    laterLabor,
    ...terms
  } = selectProjection(...given);
  expect([laterRevenue, laterExpenses, laterLabor]).toEqual([ZERO, ZERO, ZERO]);
  expect(sumAmounts(AGE_BANDS.map(({key}) => total(key)))).toBe(terms.unpaid);
  expect(sumAmounts(['notDue', 'overdue'].map(total))).toBe(terms.unpaid);
  for (const {select, look} of Object.values(FIGURE_LISTS)) {
    for (const row of select(...given).rows) {
      expect(
        look(row, {...given[1], tables: given[0], money: String}).title,
      ).toBeTruthy();
    }
  }
  return [
    {
      ...terms,
      notYetInvoiced: total('notYetInvoiced'),
      revenueTax: total('revenueTax'),
    },
    {revenue: total('lastRevenue'), expenses: total('lastExpenses')},
    reportOfTables(given[0], heldPeriodAt(phone.now()), phone.now()),
  ];
};

// There is one customer, so all that the device holds is theirs.
const statementOn = (phone, period) => {
  const {business, invoices, payments, refunds} = tablesOf(phone);
  return statementOf(
    {
      business: business.all[0],
      invoices: invoices.all,
      payments: payments.all,
      refunds: refunds.all,
    },
    period,
    contextOf(phone).today,
  );
};

const pastBefore = (phone, day) => {
  const period = {from: addDays(day, -30), to: addDays(day, -1)};
  const {revenue, revenueTax, profit} = reportOfTables(
    tablesOf(phone),
    period,
    phone.now(),
  );
  const {opening, entries, balance, overdue} = statementOn(phone, period);
  return [
    revenue,
    revenueTax,
    profit,
    opening,
    entries.length,
    balance,
    overdue,
  ];
};

// A refund or a write-off leaves the days before it alone.
const saveKeepingThePast = async (phone, step) => {
  const isDated =
    ['refunds.create', 'invoices.writeOff'].includes(step.op) && step.body.date;
  const past = () => isDated && pastBefore(phone, step.body.date);
  const before = past();
  await phone.outbox.save(step);
  expect(past()).toEqual(before);
};

// The server reads the whole history, and the device only what it holds.
const expectStatementsToAgree = async (phone, owner, customerId) => {
  const {from, to} = heldPeriodAt(phone.now());
  const {opening, entries, balance} = statementOn(phone, {from, to});
  expect(balance).toBe(outstandingOf(tablesOf(phone).invoices.all));
  expect(entries.at(-1).balance).toBe(balance);
  const pdf = await fetchPdf(
    owner,
    `/customers/${customerId}/statement?from=${from}&to=${to}`,
  );
  const said = pdfText(pdf).replace(/\s+/g, ' ');
  expect(said).toContain(`Opening balance ${formatMoney(opening, 'USD')}`);
  expect(said).toContain(`Balance due ${formatMoney(balance, 'USD')}`);
};

const reportsFor = (owner, now) => {
  const today = dayOf(now, ZONE);
  return Promise.all(
    [monthAround(today), lastMonthToSameDay(today), heldPeriodAt(now)].map(
      ({from, to}) => owner.get(`/reports?from=${from}&to=${to}`),
    ),
  );
};

const onOfflinePhone = async (owner, work) => {
  const hardware = makeHardware(site);
  const phone = await signedInDevice(site, owner, hardware);
  hardware.setOnline(false);
  await work(phone, hardware).finally(phone.close);
};

// Many random steps break a rule, and the device refuses those.
const passOverRefusal = error => {
  if (!(error instanceof Refusal)) {
    throw error;
  }
};

test("the device's figures, with unsent work, are those that the server comes to", async () => {
  const exercised = new Set();
  const made = new Set();
  for (let seed = 1; seed <= SEEDS; seed += 1) {
    const random = seededRandom(seed);
    // Signed up at the last moment, so that the trial covers them all.
    await site.clock.set(MOMENTS.at(-1));
    const owner = await newOwner(site);
    const customer = await owner.post('/customers', {name: 'Dana Ruiz'});
    for (const now of MOMENTS) {
      await site.clock.set(now);
      await onOfflinePhone(owner, async (phone, hardware) => {
        expect(await reportsFor(owner, now)).toMatchObject(figuresOn(phone));
        for (let count = 0; count < 80; count += 1) {
          const step = randomStep(random, tablesOf(phone), now);
          await saveKeepingThePast(phone, step)
            .then(() => [step].flat().forEach(({op}) => made.add(op)))
            .catch(passOverRefusal);
        }
        const unsent = figuresOn(phone);
        hardware.setOnline(true);
        await synced(phone);
        expect(queueOn(phone).refused).toEqual([]);
        expect(await reportsFor(owner, now)).toMatchObject(unsent);
        expect(figuresOn(phone)).toEqual(unsent);
        await expectStatementsToAgree(phone, owner, customer.id);
        Object.keys(unsent[0])
          .filter(name => unsent[0][name] !== ZERO)
          .forEach(name => exercised.add(name));
      });
    }
  }
  // The six terms, their two sums and the two figures beside them.
  expect(exercised.size).toBe(10);
  expect([...made]).toEqual(
    expect.arrayContaining([
      'refunds.create',
      'invoices.writeOff',
      'invoices.undoWriteOff',
      'quotes.accept',
    ]),
  );
});

test('a figure is worked out again only when its own tables change', async () => {
  await onOfflinePhone(await newOwner(site), async phone => {
    const context = contextOf(phone);
    const names = Object.keys(FIGURE_LISTS);
    const figure = name =>
      FIGURE_LISTS[name].select(tablesOf(phone), {...context});
    const redoneBy = async step => {
      const before = names.map(figure);
      await phone.outbox.save(step);
      return names.filter((name, at) => figure(name) !== before[at]);
    };
    expect(await redoneBy(createStep('customers', {name: 'Dana'}))).toEqual([]);
    expect(
      await redoneBy(
        createStep('expenses', {
          amount: 5,
          category: 'fuel',
          date: context.today,
        }),
      ),
    ).toEqual(
      // The first money also locks the business's currency.
      ['expenses', 'laterExpenses', 'lastExpenses', 'quoted', 'futureLabor'],
    );
  });
});
