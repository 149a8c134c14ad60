// Previewing, repeating and undoing an import, and the life of an imported invoice.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  freshEmail,
  newJob,
  newMember,
  newOwner,
  sentInvoice,
} from '../../testing/api.js';
import {
  csvOf,
  customerRows,
  importFile,
  importForm,
} from '../../testing/imports.js';
import {mailsTo} from '../../testing/mailbox.js';
import {pdfText} from '../../testing/pdfText.js';
import {startTestServer} from '../../testing/server.js';
import {waitFor} from '../../testing/waitFor.js';

let site;
before(async () => {
  site = await startTestServer({startAt: '2027-01-10T15:00:00Z'});
});
after(() => site.stop());

const TODAY = '2027-01-10';
const ALL_TIME = `from=2026-01-01&to=${TODAY}`;

const list = async (client, path) => (await client.get(`/${path}`)).items;
const valuesOf = async (client, path, field) =>
  (await list(client, path)).map(record => record[field]).sort();
const countsOf = ({added, matched, skipped}) => [added, matched, skipped];

const CUSTOMERS = `Name,Phone,Email,Address,Service address,Crew notes
Elm Lettings,518-555-0110,,1 Main St,8 Elm St,Key under mat
Elm Lettings,518-555-0110,books@example.test,1 Main St,40 Pine Ave,
Ida Moss,518-555-0101,,,,
Al Moss,518-555-0101,,,,
John Smith,,,2 Ash Rd,,
John Smith,,,9 Bay St,,`;

const INVOICES = `Invoice #,Client,Date,Due Date,Total,Balance
1990,"Ruiz, Dana",11/03/2026,11/17/2026,"$1,250.00","$1,250.00"
INV-0002,Elm Lettings,12/14/2026,,$480.00,$180.00
1995,Ida Moss,12/15/2026,12/29/2026,$99.00,$0.00
1990,Ida Moss,12/15/2026,12/29/2026,$5.00,$5.00
Total,,,,"$1,834.00","$1,435.00"`;

test('a preview saves nothing, the import does what it said, and a repeat adds nothing', async () => {
  const owner = await newOwner(site);
  const preview = await owner.post(
    '/imports/preview',
    importForm('customers', CUSTOMERS),
  );
  assert.deepEqual(countsOf(preview), [5, 1, 0]);
  assert.equal(preview.rows[1].reason, 'Same customer as row 2. Adds a site.');
  assert.deepEqual(await list(owner, 'customers'), []);

  const {id, ...made} = await importFile(owner, 'customers', CUSTOMERS);
  assert.deepEqual(made, preview);
  assert.deepEqual(await valuesOf(owner, 'sites', 'crewNotes'), [
    '',
    'Key under mat',
  ]);
  const [elm] = await list(owner, 'customers?q=elm');
  assert.equal(elm.notes, 'Email: books@example.test');

  const again = await importFile(owner, 'customers', CUSTOMERS);
  assert.deepEqual([...countsOf(again), again.records], [0, 6, 0, 0]);
  assert.deepEqual(await valuesOf(owner, 'imports', 'id'), [id]);

  const other = await importFile(
    owner,
    'customers',
    'Client,Tel,Site\n"E. Lettings",(518) 555 0110,',
  );
  assert.match(other.rows[0].reason, /^Same phone as Elm Lettings/);
});

test('two imports of one file at once add it once, in parts that a device can follow', async () => {
  const owner = await newOwner(site);
  const {cursor} = await owner.get('/changes');
  const file = csvOf(customerRows(450));
  const both = await Promise.all(
    [1, 2].map(() => importFile(owner, 'customers', file)),
  );
  assert.deepEqual(both.map(({added}) => added).sort(), [0, 450]);

  const seen = new Set();
  for (let page = {cursor, more: true}; page.more;) {
    page = await owner.get(`/changes?since=${page.cursor}`);
    page.changes.customers?.forEach(({id}) => seen.add(id));
  }
  assert.equal(seen.size, 450);
  const {id} = both.find(({added}) => added);
  assert.deepEqual(await owner.delete(`/imports/${id}`), {
    removed: 563,
    kept: [],
  });
});

test('an import that another process left is waited for, and then reads as stopped', async () => {
  const owner = await newOwner(site);
  const {id} = await importFile(owner, 'customers', CUSTOMERS);
  await site.server.db
    .updateTable('imports')
    .set({busyAt: site.server.clock.now(), saved: 1})
    .where('id', '=', id)
    .execute();
  await assert.rejects(importFile(owner, 'customers', CUSTOMERS), {
    status: 429,
  });
  site.clock.advance(4 * 60 * 1000);
  assert.deepEqual(await valuesOf(owner, 'imports', 'state'), ['stopped']);
  assert.equal((await owner.delete(`/imports/${id}`)).removed, 7);
});

test('an undo names what has been used since, and leaves it and all that was there before', async () => {
  const owner = await newOwner(site);
  await owner.post('/customers', {name: 'Elm Lettings'});
  const {id} = await importFile(
    owner,
    'customers',
    `${CUSTOMERS}\nBo Day,,,,5 Low Rd,\nCy Day,,,,6 Low Rd,`,
  );
  const find = async (path, words) =>
    (await list(owner, `${path}?q=${words}`))[0];
  await newJob(owner, {customerId: (await find('customers', 'ida')).id});
  await owner.patch(`/customers/${(await find('customers', 'al moss')).id}`, {
    notes: 'Dog',
  });
  await owner.patch(`/sites/${(await find('sites', '5 low')).id}`, {
    crewNotes: 'Dog',
  });
  const pine = await find('sites', 'pine');
  await newJob(owner, {customerId: pine.customerId, siteId: pine.id});

  const {kept} = await owner.delete(`/imports/${id}`);
  assert.deepEqual(kept.map(({name, reason}) => `${name}: ${reason}`).sort(), [
    '40 Pine Ave: It has jobs.',
    'Al Moss: It has been edited.',
    'Bo Day: It has sites.',
    'Ida Moss: It has jobs.',
  ]);
  assert.deepEqual(await valuesOf(owner, 'customers', 'name'), [
    'Al Moss',
    'Bo Day',
    'Elm Lettings',
    'Ida Moss',
  ]);
  assert.deepEqual(await valuesOf(owner, 'sites', 'address'), [
    '40 Pine Ave',
    '5 Low Rd',
  ]);
  assert.deepEqual(await valuesOf(owner, 'imports', 'state'), ['undone']);
});

test("an import fills a customer's empty details, loses no namesake, and its undo empties them again", async () => {
  const owner = await newOwner(site);
  await owner.post('/customers', {name: 'John Smith'});
  const ida = await owner.post('/customers', {
    name: 'Ida Moss',
    phoneE164: '518-555-0101',
    notes: 'Dog',
  });
  const details = async () =>
    (await list(owner, 'customers'))
      .map(each =>
        ['name', 'phoneE164', 'email', 'address', 'notes']
          .map(name => each[name])
          .join('|'),
      )
      .sort();
  const file = `Name,Phone,Email,Address,Notes
Al Moss,518-555-0101,al@example.test,,
Ida Moss,,ida@example.test,3 Oak St,Cat
John Smith,518-555-0102,,2 Ash Rd,Side gate
John Smith,518-555-0103,,9 Bay St,`;
  const made = await importFile(owner, 'customers', file);
  assert.deepEqual(await details(), [
    'Ida Moss|+15185550101|ida@example.test|3 Oak St|Dog',
    'John Smith|+15185550102||2 Ash Rd|Side gate',
    'John Smith|+15185550103||9 Bay St|',
  ]);
  assert.match(made.rows[1].reason, /Fills in their email and address\./);
  assert.equal((await importFile(owner, 'customers', file)).records, 0);

  await owner.patch(`/customers/${ida.id}`, {address: '4 Oak St'});
  const {kept} = await owner.delete(`/imports/${made.id}`);
  assert.deepEqual(
    kept.map(({name}) => name),
    ['Ida Moss'],
  );
  const undone = ['Ida Moss|+15185550101||4 Oak St|Dog', 'John Smith||||'];
  assert.deepEqual(await details(), undone);

  const {id} = await importFile(
    owner,
    'invoices',
    'Invoice,Client,Email,Balance\n7,John Smith,js@example.test,5',
  );
  assert.equal((await details())[1], 'John Smith||js@example.test||');
  await owner.delete(`/imports/${id}`);
  assert.deepEqual(await details(), undone);
});

test('old invoices keep their numbers, dates and balances, and add only what is owed', async () => {
  const owner = await newOwner(site);
  const technician = await newMember(site, owner, 'technician');
  const job = await newJob(owner);
  const made = await importFile(owner, 'invoices', INVOICES);
  assert.deepEqual(
    made.rows.slice(2).map(({reason}) => reason),
    ['It is paid in full.', 'Row 2 has the same number.', 'This is a total.'],
  );
  const invoices = await list(owner, 'invoices');
  assert.deepEqual(
    invoices
      .map(each => [
        each.number,
        each.issueDate,
        each.dueDate,
        each.balance,
        each.status,
        each.jobId,
      ])
      .sort(),
    [
      ['1990', '2026-11-03', '2026-11-17', '1250.00', 'sent', null],
      ['INV-0002', '2026-12-14', '2026-12-28', '180.00', 'sent', null],
    ],
  );
  assert.deepEqual(await valuesOf(owner, 'customers', 'name'), [
    'Dana Ruiz',
    'Elm Lettings',
  ]);
  assert.equal((await list(owner, 'jobs')).length, 1);
  const {revenue, revenueTax, unpaid, notYetInvoiced} = await owner.get(
    `/reports?${ALL_TIME}`,
  );
  assert.deepEqual(
    [revenue, revenueTax, unpaid, notYetInvoiced],
    ['0.00', '0.00', '1430.00', '0.00'],
  );
  assert.equal((await owner.get('/business')).nextInvoiceNumber, 1);
  assert.equal((await importFile(owner, 'invoices', INVOICES)).records, 0);
  assert.doesNotMatch(JSON.stringify(await technician.get('/changes')), /1250/);

  const numbers = [];
  for (const price of [1, 2]) {
    numbers.push((await sentInvoice(owner, job.id, price)).number);
  }
  assert.deepEqual(numbers, ['INV-0001', 'INV-0003']);
  const clash = await importFile(
    owner,
    'invoices',
    'No,Client,Balance\ninv-0001,Dana Ruiz,5',
  );
  assert.match(
    clash.rows[0].reason,
    /^Your invoice to Dana Ruiz has this number/,
  );
});

test('an old invoice can be printed, emailed, paid, written off and voided', async () => {
  const owner = await newOwner(site);
  const made = await importFile(
    owner,
    'invoices',
    `${INVOICES}\n7,Al,12/15/2026,,5,5\n8,Bo,12/15/2026,,5,5`,
  );
  const byNumber = Object.fromEntries(
    (await list(owner, 'invoices')).map(each => [each.number, each]),
  );
  const {id, customerId, frozen} = byNumber['INV-0002'];
  // The first release's screens read these of every sent invoice.
  assert.deepEqual(
    [frozen.job.title, frozen.customer.name],
    ['Earlier work', 'Elm Lettings'],
  );

  const textAt = async path =>
    pdfText(
      await owner.get(path, undefined, {}, {responseType: 'arraybuffer'}),
    );
  assert.match(
    await textAt(`/invoices/${id}/pdf`),
    /\$480\.00, less \$300\.00/,
  );
  assert.match(
    await textAt(`/customers/${customerId}/statement?${ALL_TIME}`),
    /INV-0002/,
  );

  const email = freshEmail();
  await owner.post(`/invoices/${id}/send`, {email});
  await waitFor(async () => (await mailsTo(site, email)).length);
  assert.match(
    (await mailsTo(site, email))[0].text,
    /Balance due: \$180\.00, which was due on Dec 28/,
  );

  await owner.post('/payments', {
    invoiceId: id,
    amount: 100,
    date: TODAY,
    method: 'check',
  });
  const report = await owner.get(`/reports?${ALL_TIME}`);
  assert.deepEqual(
    [
      report.revenue,
      report.revenueTax,
      report.jobs[0].title,
      report.jobs[0].revenue,
    ],
    ['100.00', '0.00', 'No job', '100.00'],
  );
  assert.equal(
    (
      await owner.post(`/invoices/${byNumber[1990].id}/write-off`, {
        date: TODAY,
      })
    ).writtenOff,
    '1250.00',
  );
  assert.equal(
    (await owner.post(`/invoices/${byNumber[7].id}/void`)).status,
    'void',
  );

  const {removed, kept} = await owner.delete(`/imports/${made.id}`);
  assert.deepEqual([removed, kept.length], [2, 6]);
  assert.deepEqual(await valuesOf(owner, 'invoices', 'number'), [
    '1990',
    '7',
    'INV-0002',
  ]);
});

test('undoing the only money on record frees the currency', async () => {
  const owner = await newOwner(site);
  const {id} = await importFile(owner, 'invoices', INVOICES);
  await assert.rejects(owner.patch('/business', {currency: 'EUR'}), {
    status: 422,
  });
  await owner.delete(`/imports/${id}`);
  assert.equal(
    (await owner.patch('/business', {currency: 'EUR'})).currency,
    'EUR',
  );
});
