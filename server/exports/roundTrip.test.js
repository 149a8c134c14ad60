import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {newOwner} from '../../testing/api.js';
import {payInvoice} from '../../testing/billingStory.js';
import {bytesAt, exportedRows} from '../../testing/csv.js';
import {importFile} from '../../testing/imports.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';

const site = await startTestServer();
after(site.stop);

const CUSTOMERS = [
  {
    name: 'Žofia O\'Neil "Pipes", 王',
    phoneE164: '(212) 555-0142 ext. 204',
    email: 'a@example.test, b@example.test',
    address: '12 Alder Ct, Salem, MA 01970',
    notes: '- Dog\n\n- Gate; code 007',
    paymentTermsDays: 0,
    taxExempt: true,
    noReminders: true,
  },
  {name: '=1+1', phoneE164: '+44 20 7946 0958', notes: '00123', archived: true},
  {name: 'Dana Ruiz', phoneE164: '(212) 555-0143', address: '1 Elm St'},
  {name: 'Dana Ruiz', phoneE164: '(212) 555-0144', address: '2 Elm St'},
  {name: 'Lee Ruiz', phoneE164: '(212) 555-0144', paymentTermsDays: 30},
  {name: 'Total'},
];
const SITES = [
  {
    address: '9 Shore Dr',
    contactName: 'Bo',
    contactPhone: '(212) 555-0150',
    crewNotes: '0042',
    latitude: 40.712776,
    longitude: -74.005974,
  },
  {address: '12 Alder Ct, Salem, MA 01970', crewNotes: 'Side door'},
];
const PRICES = [
  {name: 'Wire', unitPrice: '0.2185', description: '+ clips\nper foot'},
  {name: '00420', unitPrice: '1.125', taxable: false},
  {name: '3/4" valve', unitPrice: '1250'},
  {name: 'Call-out', unitPrice: '0'},
];

const OWN_TO_A_RECORD = [
  'id',
  'businessId',
  'customerId',
  'createdAt',
  'updatedAt',
];

const contentsOf = async (owner, path) =>
  (await allOf(owner, path))
    .map(record =>
      JSON.stringify(record, (key, value) =>
        OWN_TO_A_RECORD.includes(key) ? undefined : value,
      ),
    )
    .sort();

test('our own customer and price files import back unchanged', async () => {
  const [from, to] = [await newOwner(site), await newOwner(site)];
  const customers = [];
  for (const customer of CUSTOMERS) {
    customers.push(await from.post('/customers', customer));
  }
  for (const place of SITES) {
    await from.post('/sites', {...place, customerId: customers[0].id});
  }
  for (const item of PRICES) {
    await from.post('/price-items', item);
  }
  for (const kind of ['customers', 'price-items']) {
    const file = await bytesAt(from, `/exports/${kind}.csv`);
    await importFile(to, kind, file);
    assert.equal((await importFile(from, kind, file)).added, 0);
  }
  for (const path of ['/customers', '/sites', '/price-items']) {
    assert.deepEqual(await contentsOf(to, path), await contentsOf(from, path));
  }
});

test('an imported invoice is no sale, and a payment on it is revenue with no tax', async () => {
  const owner = await newOwner(site);
  await importFile(
    owner,
    'invoices',
    'Invoice number,Customer,Date,Due date,Balance\nA-17,Dana Ruiz,2026-03-15,2026-03-29,120.00',
  );
  const [invoice] = await allOf(owner, '/invoices');
  await payInvoice(owner, invoice);
  const {invoiced, received} = await owner.get(
    '/reports/tax?from=2026-03-01&to=2026-03-31',
  );
  assert.deepEqual(
    [invoiced.rates, received.untaxed, received.tax],
    [[], '120.00', '0.00'],
  );
  for (const name of ['invoices', 'invoice-lines', 'quickbooks', 'xero']) {
    assert.deepEqual(await exportedRows(owner, name), []);
  }
  const [{Invoice, Amount}] = await exportedRows(owner, 'payments');
  assert.deepEqual([Invoice, Amount], ['A-17', '120.00']);
});
