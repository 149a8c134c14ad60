// Files whose columns or lines mean something other than they first seem to.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {newOwner} from '../../testing/api.js';
import {importFile, workbookOf} from '../../testing/imports.js';
import {allOf} from '../../testing/sampleBusiness.js';
import {startTestServer} from '../../testing/server.js';

const site = await startTestServer({startAt: '2027-01-10T15:00:00Z'});
after(site.stop);

// Gives `(path, describe) => texts` for the records that the file made.
const imported = async (kind, file) => {
  const owner = await newOwner(site);
  await importFile(owner, kind, file);
  return async (path, describe) =>
    (await allOf(owner, path)).map(describe).sort();
};

test('an invoice under a sub-customer’s total is its parent’s', async () => {
  const stored = await imported(
    'invoices',
    `,Date,Num,Open balance
Elm,,,
  Shop,,,
,12/21/2026,1,5
  Total for Shop,,,5
,12/22/2026,2,6
Total for Elm,,,11
Ida,,,
,12/23/2026,3,7
Total for Ida,,,7`,
  );
  assert.deepEqual(await stored('/customers', ({name}) => name), [
    'Elm',
    'Elm:Shop',
    'Ida',
  ]);
});

test('only what is owed comes in, however a ledger marks it', async () => {
  for (const [heading, ...cells] of [
    ['Paid?', 'Yes', 'No', 'x'],
    ['Date paid', '2/1/26', '', 'Feb 2 2026'],
    ['Due', '0', '200.00', '0'],
  ]) {
    const rows = cells.map((cell, at) => `${at},Ida,1/13/26,200,${cell}`);
    const stored = await imported(
      'invoices',
      [`Invoice,Customer,Date,Total,${heading}`, ...rows].join('\n'),
    );
    assert.deepEqual(
      await stored('/invoices', ({number, balance}) => `${number} ${balance}`),
      ['1 200.00'],
      heading,
    );
  }
});

test('addresses are read from an envelope’s lines and from shared cells', async () => {
  const stored = await imported(
    'customers',
    `Customer,Email,Bill to 1,Bill to 2,Ship to 1,Ship to 2,Address 1 - Street,Address 1 - City
"Lee, Ana",,Ana Lee,12 Oak St,Ana Lee,9 Bay Rd,,
Total 2 Go,go@example.test,,,,,1 A St ::: 2 B St,Troy ::: Albany`,
  );
  const address = record => record.address;
  assert.deepEqual(await stored('/customers', address), [
    '1 A St, Troy',
    '12 Oak St',
  ]);
  assert.deepEqual(await stored('/sites', address), [
    '1 A St, Troy',
    '2 B St, Albany',
    '9 Bay Rd',
  ]);
});

test('a price keeps its amount when a unit follows it', async () => {
  const stored = await imported(
    'price-items',
    'Name,Price\nLabor,$75/hr\nClip,4.50 each',
  );
  assert.deepEqual(
    await stored(
      '/price-items',
      item => `${item.unitPrice} ${item.description}`,
    ),
    ['4.50 Price: 4.50 each', '75.00 Price: $75/hr'],
  );
});

test("a workbook's time of day is no date", async () => {
  const List = [
    ['Name', 'Call at'],
    ['Ida', new Date('1899-12-30T12:30Z')],
  ];
  const stored = await imported('customers', workbookOf({List}));
  assert.deepEqual(await stored('/customers', ({notes}) => notes), [
    'Call at: 12:30',
  ]);
});
