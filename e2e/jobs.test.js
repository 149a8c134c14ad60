import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addMs, DAY_MS} from '../domain/calendar/calendar.js';
import {newJob, newMember, newOwner, sentInvoice} from '../testing/api.js';
import {button, input, see, seeNo} from '../testing/browser.js';
import {browserRig} from '../testing/browserRig.js';
import {
  allSent,
  fillIn,
  fromMenu,
  openTab,
  seeJobStatus,
} from '../testing/jobScreens.js';

const rig = browserRig();

const search = (page, text) => page.getByRole('searchbox').fill(text);
const chip = (page, name) => page.getByRole('radio', {name});

const bookTomorrow = (office, job, {member}) =>
  office.post('/visits', {
    jobId: job.id,
    assigneeId: member.id,
    startAt: addMs(rig.site.clock.now(), DAY_MS),
    endAt: addMs(rig.site.clock.now(), 1.125 * DAY_MS),
    notes: 'Bring the long ladder',
  });

test('case 23: search ignores case, accents and phone formats, and names stay text', async () => {
  const owner = await newOwner(rig.site);
  const queries = {
    '=1+1': ['=1+'],
    '<b>x</b>': ['<B>'],
    '50%_off': ['%', '_'],
    'O\'Neil "Pipes"': ['o’neil "p', '“Pipes”'],
    'Žofia Čech': [' CECH  zofia', '+1 (212) 555-0142', '555.0142'],
  };
  for (const name of Object.keys(queries)) {
    const phoneE164 = name === 'Žofia Čech' ? '2125550142' : null;
    const {id} = await owner.post('/customers', {name, phoneE164});
    await newJob(owner, {customerId: id, title: 'Boiler'});
    for (const query of queries[name]) {
      const {items} = await owner.get(`/jobs?q=${encodeURIComponent(query)}`);
      assert.deepEqual(
        items.map(job => job.customerId),
        [id],
        query,
      );
    }
  }
  const page = await rig.openAs(owner);
  for (const [tab, counted] of [
    ['Customers', /^Active\W*1$/],
    ['Jobs', /^All\W*1$/],
  ]) {
    await openTab(page, tab);
    for (const [name, typed] of Object.entries(queries)) {
      for (const query of typed) {
        await search(page, 'nobody');
        await chip(page, counted).waitFor({state: 'detached'});
        await search(page, query);
        await chip(page, counted).waitFor();
        await page.getByRole('button', {name}).waitFor();
      }
    }
  }
});

test('a search draws only the rows in view, and draws ahead once they are scrolled', async () => {
  const owner = await newOwner(rig.site);
  for (let number = 10; number < 40; number += 1) {
    await owner.post('/customers', {name: `Harbor ${number}`});
  }
  await owner.post('/customers', {name: 'Abbot'});
  const page = await rig.openAs(owner);
  await openTab(page, 'Customers');
  const row = number => button(page, new RegExp(`Harbor ${number}`));
  await row(21).waitFor();
  await search(page, 'harbor');
  await row(21).waitFor({state: 'detached'});
  await row(15).waitFor();
  await page
    .getByTestId('list')
    .filter({has: row(10)})
    .evaluate(list => list.scrollBy(0, 10));
  await row(21).waitFor();
});

test('a job is made with its customer in one form, and a known caller is not added twice', async () => {
  const owner = await newOwner(rig.site);
  const page = await rig.openAs(owner);
  await openTab(page, 'Jobs');
  await button(page, 'Add your first job').tap();
  await fillIn(page, {Customer: '212 555 0142', 'Job title': 'Sump pump'});
  assert.equal(await input(page, 'Phone').inputValue(), '212 555 0142');
  await fillIn(page, {
    Customer: 'Dana Ruiz',
    Phone: '555',
    'Job title': 'Sump pump',
    'Job address': '12 Alder Ct',
  });
  await button(page, 'Save').tap();
  await see(page, 'with its area code');
  await fillIn(page, {Phone: '212 555 0142'});
  await button(page, 'Save').tap();
  await seeJobStatus(page, 'Lead');

  await button(page, 'Set a pin').tap();
  await fillIn(page, {Coordinates: '12 Alder Ct'});
  await button(page, 'Save pin').tap();
  await see(page, 'Enter the latitude');
  await fillIn(page, {Coordinates: '40,7128 N; 74,006 W'});
  await button(page, 'Save pin').tap();
  await see(page.getByRole('group', {name: 'Location'}), '40.7128, -74.006');
  await button(page, 'Move pin').tap();
  await button(page, 'Clear pin').tap();
  await button(page, 'Save pin').tap();
  await button(page, 'Set a pin').waitFor();

  await allSent(page);
  const [dana] = (await owner.get('/customers')).items;
  await owner.patch(`/customers/${dana.id}`, {archived: true});
  await button(page, 'Back').tap();
  await button(page, 'New job').tap();
  await fillIn(page, {Phone: '(212) 555-0142', 'Job title': 'Boiler'});
  await button(page, /^Dana Ruiz/).tap();
  assert.equal(await input(page, 'Job address').inputValue(), '12 Alder Ct');
  await button(page, 'Save').tap();
  await allSent(page);
  const {items: customers} = await owner.get('/customers');
  const {items: jobs} = await owner.get('/jobs');
  assert.deepEqual(
    customers.map(({archived}) => archived),
    [false],
  );
  assert.deepEqual(
    jobs.map(job => [job.customerId, job.latitude]),
    Array(2).fill([dana.id, null]),
  );
});

test("case 22: an offline edit of the title and the office's of the address both stand", async () => {
  const owner = await newOwner(rig.site);
  const {id, customerId} = await newJob(owner);
  const page = await rig.openAs(await newMember(rig.site, owner, 'manager'));
  await page.goto(`jobs/${id}`);
  await button(page, 'Edit').tap();
  await page.context().setOffline(true);
  await fillIn(page, {'Job title': 'Tankless heater'});
  await button(page, 'Save').tap();
  await see(page, 'Unsent');

  await owner.patch(`/jobs/${id}`, {address: '9 Elm St'});
  await page.context().setOffline(false);
  await see(page, '9 Elm St');
  await allSent(page);
  const {title, address} = await owner.get(`/jobs/${id}`);
  assert.deepEqual([title, address], ['Tankless heater', '9 Elm St']);

  // The customer's corrected address reaches their jobs, but not one at another site.
  for (const site of ['12 Alder Ct', '']) {
    await newJob(owner, {customerId, address: site});
  }
  await page.goto(`customer-form/${customerId}`);
  await fillIn(page, {Address: '21 Alder Ct '});
  await see(page, 'Use it on 2 open jobs too');
  await button(page, 'Save').tap();
  await allSent(page);
  const {items} = await owner.get('/jobs');
  assert.deepEqual(items.map(job => job.address).sort(), [
    '21 Alder Ct',
    '21 Alder Ct',
    '9 Elm St',
  ]);
});

test('fields can be emptied, people assigned, and a customer with no history deleted', async () => {
  const owner = await newOwner(rig.site);
  const {id: customerId} = await owner.post('/customers', {
    name: 'Dana Ruiz',
    phoneE164: '2125550142',
    email: 'dana@example.test',
  });
  const {id} = await newJob(owner, {
    customerId,
    quotedAmount: '80',
    address: '9 Elm St',
  });
  const page = await rig.openAs(owner);
  await page.goto(`customers/${customerId}`);
  await button(page, 'Edit').tap();
  await fillIn(page, {Phone: '', Email: ' '});
  await button(page, 'Save').tap();
  await see(page, 'No phone, email or address yet.');

  await button(page, /^Water heater swap/).tap();
  await fromMenu(page, 'Job actions', 'Edit job');
  await fillIn(page, {'Quoted amount': '', 'Job address': ''});
  await button(page, /^Assigned to/).tap();
  await page.getByRole('checkbox', {name: /Olive Owner/}).tap();
  await button(page, 'Done').tap();
  await button(page, 'Save').tap();
  await see(page, 'No quote');
  await allSent(page);
  const {quotedAmount, address, assigneeIds} = await owner.get(`/jobs/${id}`);
  assert.deepEqual(
    [quotedAmount, address, assigneeIds],
    ['0.00', '', [owner.member.id]],
  );

  await fromMenu(page, 'Job actions', 'Delete job');
  await see(page, 'Delete this job?');
  await button(page, 'Delete job').tap();
  await fromMenu(page, 'Customer actions', 'Delete customer');
  await button(page, 'Delete').tap();
  await see(page, 'Customer deleted');
  await allSent(page);
  assert.deepEqual((await owner.get('/customers')).items, []);
});

test('completing warns of clocks and visits, and leaves the job to be invoiced', async () => {
  const owner = await newOwner(rig.site);
  const technician = await newMember(rig.site, owner, 'technician', 'Sam Lee');
  const job = await newJob(owner, {quotedAmount: '1850'});
  await bookTomorrow(owner, job, technician);
  await technician.post('/time-entries', {
    jobId: job.id,
    startAt: rig.site.clock.now(),
  });

  const phone = await rig.openAs(technician);
  await phone.goto(`jobs/${job.id}`);
  await seeJobStatus(phone, 'In progress');
  assert.equal(
    await button(phone, /^(Edit|Job actions|Complete job|Set a pin)$/).count(),
    0,
  );
  await seeNo(phone, 'Quoted');
  await see(phone, 'Bring the long ladder');

  const page = await rig.openAs(owner, {screen: 'tabletOnSide'});
  await openTab(page, 'Jobs');
  await button(page, /^Water heater swap/).tap();
  await button(page, 'Complete job').tap();
  await see(page, /Sam Lee is still clocked in.*1 visit still to come/);
  await button(page, 'Complete and delete 1 visit').tap();
  await chip(page, /^To be invoiced\W*1$/).tap();
  await button(page, 'No invoice needed').tap();
  await see(page, 'No jobs under To be invoiced.');
  await allSent(page);
  assert.deepEqual((await owner.get('/visits')).items, []);
  assert.equal((await owner.get(`/jobs/${job.id}`)).noInvoiceNeeded, true);
});

test('deleting a job waits for its invoices to be voided, and names what goes', async () => {
  const owner = await newOwner(rig.site);
  const job = await newJob(owner);
  const jobId = job.id;
  await bookTomorrow(owner, job, owner);
  await owner.post('/documents', {
    jobId,
    kind: 'note',
    title: 'Gate',
    body: '4411',
  });
  const invoice = await sentInvoice(owner, jobId, '100');
  for (const amount of ['42.10', '7.95']) {
    await owner.post('/expenses', {
      jobId,
      amount,
      category: 'fuel',
      date: invoice.issueDate,
    });
  }
  const page = await rig.openAs(owner);
  await page.goto(`customers/${job.customerId}`);
  await page
    .getByRole('group', {name: 'Outstanding balance, $100.00'})
    .waitFor();
  await button(page, /^Water heater swap/).tap();
  await fromMenu(page, 'Job actions', 'Delete job');
  await see(page, "Void this job's invoices first.");
  await button(page, 'Cancel job').tap();
  await see(page, '1 coming visit will leave the schedule');
  await button(page, 'Cancel job').tap();
  await seeJobStatus(page, 'Cancelled');

  await owner.post(`/invoices/${invoice.id}/void`);
  await openTab(page, 'Billing');
  await button(page, /INV-0001.*Void/).waitFor();
  await fromMenu(page, 'Job actions', 'Delete job');
  await see(page, '1 visit, 1 document and 2 expenses totalling $50.05');
  await button(page, 'Delete job').tap();
  await see(page, 'No jobs yet.');
  await allSent(page);
  assert.deepEqual((await owner.get('/jobs')).items, []);
  await fromMenu(page, 'Customer actions', 'Delete customer');
  await see(page, 'Dana Ruiz has invoices');
});

test('a job closed long ago is still found, and read-only leaves no way to change it', async () => {
  const owner = await newOwner(rig.site);
  await newJob(owner, {status: 'cancelled'});
  rig.site.clock.advance(120 * DAY_MS);
  const page = await rig.openAs(owner);
  const controls = button(page, /^(New job|Edit|Set a pin|Photo|\w+ actions)$/);
  await openTab(page, 'Jobs');
  await search(page, 'ruiz');
  assert.equal(await controls.count(), 0);
  await button(page, /^Water heater swap/).tap();
  await seeJobStatus(page, 'Cancelled');
  assert.equal(await controls.count(), 0);
  await button(page, /^Dana Ruiz/).tap();
  await see(page, 'Outstanding balance');
  assert.equal(await controls.count(), 0);
});
