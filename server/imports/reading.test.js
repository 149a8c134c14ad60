// Files as people and other programs really save them.
import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {zipSync} from 'fflate';
import {IMPORT_LIMITS} from '../../domain/imports/importKinds.js';
import {newOwner} from '../../testing/api.js';
import {
  csvOf,
  importFile,
  importForm,
  workbookOf,
} from '../../testing/imports.js';
import {ON_SQLITE_ONLY, startTestServer} from '../../testing/server.js';

let site, owner;
before(async () => {
  site = await startTestServer();
  owner = await newOwner(site);
});
after(() => site.stop());

const PATHS = ['customers', 'sites', 'price-items', 'invoices'];

// What a file stores, by path. It is undone again.
const stored = async (...file) => {
  const {id, ...answer} = await importFile(owner, ...file);
  for (const path of PATHS) {
    answer[path] = (await owner.get(`/${path}`)).items;
  }
  await owner.delete(`/imports/${id}`);
  return answer;
};

const picked = (records, fields) =>
  records.map(record => fields.split(' ').map(field => record[field])).sort();

const refusalOf = async (...file) => {
  const {status, body} = await owner.send(
    'POST',
    '/imports',
    importForm(...file),
  );
  assert.equal((await owner.get('/customers')).items.length, 0);
  return {status, ...body};
};

test('a file gives the same customers however it was saved', async () => {
  const rows = [
    ['Name', 'Phone', 'Email', 'Zip'],
    ['José O’Neil', '2025550143', '', '07601'],
    ['Zoë Weiß', '', 'zoe@example.test', ''],
  ];
  const clean = csvOf(rows);
  const tabbed = `\ufeff${clean.replaceAll(',', '\t')}`;
  const files = {
    clean: [clean],
    'with a BOM': [`\ufeff${clean}`],
    'UTF-16 with tabs': [Buffer.from(tabbed, 'utf16le')],
    'UTF-16, big end first': [Buffer.from(tabbed, 'utf16le').swap16()],
    'Windows-1252': [
      Buffer.from(clean.replace('’', '\x92'), 'latin1'),
      {encoding: 'windows-1252'},
    ],
    'with a title, gaps and a total': [
      'sep=;\nCustomers, 2026\n;;;\nNAME ;Tel.;E-mail;ZIP CODE\r"José O’Neil"; 2025550143.0;;="07601"\n;;;\nZoe\u0308\u00a0Weiß;;ZOE@example.test;\nTotal: 2;;;\n',
    ],
    'a workbook': [
      workbookOf({
        'Read me': [['Kept by Olive']],
        List: [[], rows[0], ['José O’Neil', 2025550143, '', 7601], rows[2]],
      }),
    ],
  };
  for (const [name, file] of Object.entries(files)) {
    const {customers} = await stored('customers', ...file);
    assert.deepEqual(
      picked(customers, 'name phoneE164 email address notes'),
      [
        ['José O’Neil', '+12025550143', null, '07601', ''],
        ['Zoë Weiß', null, 'zoe@example.test', null, ''],
      ],
      name,
    );
  }
});

test('bytes that are not UTF-8 are asked about, never stored garbled', async () => {
  const {status, fields} = await refusalOf(
    'customers',
    Buffer.from('Name\nAl\nJosé', 'latin1'),
  );
  assert.equal(status, 422);
  assert.match(fields.encoding, /^Line 3 .* “CSV UTF-8”/);
});

test("other programs' exports are matched by their column names", async () => {
  const exports = {
    Jobber: `J-ID,Is Company?,Display Name,Title,First Name,Last Name,Main Phone #s,E-mails,Service Street 1,Service City,Service State,Service Country,Service Zip code
      7_1,false,Ms. Ida Moss,Ms.,Ida,Moss,(518) 555-0101,ida@example.test,2 Ash Rd,Troy,NY,United States,12180`,
    'Housecall Pro': `First Name,Last Name,Display Name,Mobile Number,Email,ID,Do Not Service,Address_1 Street Line 1,Address_1 City,Address_1 State,Address_1 Postal Code,Address_1 Billing?
      Ida,Moss,Ida Moss,5185550101,ida@example.test,"=""12""",false,2 Ash Rd,Troy,NY,"=""12180""",true`,
    QuickBooks: `Sample Plumbing\nCustomer Contact List\n\n,Customer,Phone Numbers,Email,Full Name,Billing Address
      ,Ida Moss,Phone: (518) 555-0101,ida@example.test,Ida Moss,"2 Ash Rd, Troy, NY 12180"
      "Monday, Jan 04, 2027 09:12:00 AM GMT-5"`,
    'Google Contacts': `First Name,Middle Name,Last Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Address 1 - Label,Address 1 - Formatted,Address 1 - Street,Address 1 - City,Address 1 - Region,Address 1 - Postal Code
      Ida,,Moss,* myContacts,Home,ida@example.test,Mobile,+1 518-555-0101 ::: 5185550101,Home,"2 Ash Rd\nTroy, NY 12180",2 Ash Rd,Troy,NY,12180`,
    Outlook: `Title,First Name,Last Name,Business Street,Home Street,Home City,Home State,Home Postal Code,Home Country/Region,Business Fax,Mobile Phone,Birthday,E-mail Address,E-mail Type,E-mail Display Name,Gender,Priority
      ,Ida,Moss,,2 Ash Rd,Troy,NY,12180,United States of America,,518-555-0101,0/0/00,ida@example.test,SMTP,Ida (ida@example.test),Unspecified,Normal`,
  };
  for (const [name, file] of Object.entries(exports)) {
    const {customers} = await stored('customers', file);
    assert.deepEqual(
      picked(customers, 'name phoneE164 email address notes'),
      [
        [
          'Ida Moss',
          '+15185550101',
          'ida@example.test',
          `2 Ash Rd${name === 'Google Contacts' ? '\n' : ', '}Troy, NY 12180`,
          '',
        ],
      ],
      name,
    );
  }
});

test('a value that does not fit goes into the notes, and the preview says so', async () => {
  const long = 'N'.repeat(201);
  const {customers, rows} = await stored(
    'customers',
    `Name,Phone,Email,Terms,Gate code
    Al,555-0199,not given,soon,0412
    Bo,"518-555-0110 x204; 518-555-0111","a@example.test, b@example.test",Net 30,
    Cy,5.18555E+09,,,
    ,518-555-0112,,,
    ${long},,,,`,
  );
  assert.deepEqual(
    picked(customers, 'name phoneExtension email paymentTermsDays notes'),
    [
      ['+15185550112', null, null, null, ''],
      [
        'Al',
        null,
        null,
        null,
        'Gate code: 0412\nPhone: 555-0199\nEmail: not given\nTerms: soon',
      ],
      [
        'Bo',
        '204',
        'a@example.test, b@example.test',
        30,
        'Phone: 518-555-0111',
      ],
      ['Cy', null, null, null, 'Phone: 5.18555E+09'],
      [long.slice(1), null, null, null, `Name: ${long}`],
    ],
  );
  assert.equal(
    rows[0].warnings[0],
    '“555-0199” is not a whole phone number, so it goes into the notes.',
  );
});

test('columns that are not recognised can be matched by hand', async () => {
  const file = 'Wer,Ruf,Geheim\nIda Moss,518 555 0101,x';
  const {fields, columns} = await refusalOf('customers', file);
  assert.match(fields.columns, /No column is matched to “Name”/);
  assert.deepEqual(columns[0], {
    name: 'Wer',
    field: 'notes',
    sample: 'Ida Moss',
  });

  const {customers} = await stored('customers', file, {
    columns: {Wer: 'name', Ruf: 'phone', Geheim: null},
  });
  assert.deepEqual(picked(customers, 'name phoneE164 notes'), [
    ['Ida Moss', '+15185550101', ''],
  ]);
  for (const wrong of ['[1', {Wer: 'constructor'}, {Who: 'name'}]) {
    assert.ok(
      (await refusalOf('customers', file, {columns: wrong})).fields.columns,
    );
  }
  const headless = await stored('customers', 'Ida,5185550101\nAl,5185550102', {
    columns: {'Column A': 'name'},
  });
  assert.equal(headless.added, 2);
});

test('prices follow the file’s own decimal mark, and are asked about where it has none', async () => {
  const prices = async (...file) =>
    picked(
      (await stored('price-items', ...file))['price-items'],
      'name unitPrice taxable description',
    );
  assert.deepEqual(
    await prices(
      'Item;Price;Taxable;Cost\nA;1.250;no;7\nB;4,2185;Yes;\nC;1 250,5 €;;\nD;ask;;',
    ),
    [
      ['A', '1250.00', false, ''],
      ['B', '4.2185', true, ''],
      ['C', '1250.50', true, ''],
      ['D', '0.00', true, 'Price: ask'],
    ],
  );
  const twoWays = 'Item;Price\nA;1,250';
  assert.match(
    (await refusalOf('price-items', twoWays)).fields.decimalMark,
    /“1,250” in row 2/,
  );
  assert.equal((await prices(twoWays, {decimalMark: 'comma'}))[0][1], '1.25');
  assert.equal(
    (
      await prices(
        workbookOf({
          A: [
            ['Item', 'Rate'],
            ['A', 4.125],
          ],
        }),
      )
    )[0][1],
    '4.125',
  );
  assert.deepEqual(await prices('Item,Price\nA,1,250.00'), []);
});

test('dates are read in any usual spelling, and asked about when they can be read two ways', async () => {
  const fileOf = dates =>
    `No.;Client;Date;Balance\n${dates.map((date, at) => `${at};Ida;${date};5`).join('\n')}`;
  const days = async (...file) => [
    ...new Set(
      (await stored('invoices', ...file)).invoices.map(
        ({issueDate}) => issueDate,
      ),
    ),
  ];
  const spellings =
    '2026-03-04|2026/3/4|20260304|2026-03-04T23:30:00-05:00|Mar 4, 2026|04-MAR-26|Wednesday, 4th March 2026|46085';
  assert.deepEqual(await days(fileOf(spellings.split('|'))), ['2026-03-04']);
  assert.deepEqual(
    (await days(fileOf(['04.03.26', '13/03/2026 9:00']))).sort(),
    ['2026-03-04', '2026-03-13'],
  );
  const workbook = workbookOf({
    A: [
      ['No', 'Client', 'Date', 'Balance'],
      [1, 'Ida', new Date('2026-03-04'), 0.1 + 0.2],
    ],
  });
  assert.deepEqual(await days(workbook), ['2026-03-04']);

  const twoWays = fileOf(['04/03/2026']);
  assert.match(
    (await refusalOf('invoices', twoWays)).fields.dateOrder,
    /Apr 3, 2026 .* Mar 4, 2026/,
  );
  assert.deepEqual(await days(twoWays, {dateOrder: 'dmy'}), ['2026-03-04']);
  assert.deepEqual(await days(twoWays, {dateOrder: 'mdy'}), ['2026-04-03']);
});

test("QuickBooks' report of open invoices is read under its customers' headings", async () => {
  const {invoices, skipped} = await stored(
    'invoices',
    `Open Invoices\n,Date,Transaction Type,Num,Due Date,Open Balance
    Ida Moss,,,,,
    ,11/20/2026,Invoice,1001,12/04/2026,"1,250"
    ,11/21/2026,Credit Memo,1002,,(20.00)
    Total for Ida Moss,,,,,"$1,230.00"`,
  );
  assert.deepEqual(picked(invoices, 'number dueDate balance'), [
    ['1001', '2026-12-04', '1250.00'],
  ]);
  assert.equal(invoices[0].frozen.customer.name, 'Ida Moss');
  assert.equal(skipped, 2);
});

test(
  'a file that cannot be read, or is past a limit, is refused with the reason',
  ON_SQLITE_ONLY,
  async () => {
    const {rows, fileBytes, unpackedBytes} = IMPORT_LIMITS;
    const bomb = Buffer.from(
      zipSync({'xl/a.xml': new Uint8Array(9)}, {level: 0}),
    );
    bomb.writeUInt32LE(unpackedBytes + 1, bomb.indexOf('PK\x01\x02') + 24);
    for (const [content, status, words] of [
      ['', 422, /empty/],
      [',,\n \n', 422, /empty/],
      ['Name\nAl\n"Bo\nCy', 422, /row 3 is never closed/],
      [
        Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex'),
        422,
        /not a CSV or \.xlsx/,
      ],
      [workbookOf({A: [['Name']]}).subarray(0, 300), 422, /damaged/],
      [`Name\n${'A\n'.repeat(rows + 1)}`, 413, /50,000 rows/],
      [`Name${',A'.repeat(600)}`, 413, /500 columns/],
      [Buffer.alloc(fileBytes + 1, 'A'), 413, /20 MB/],
      [bomb, 413, /unpack to 100 MB/],
    ]) {
      const refusal = await refusalOf('customers', content);
      assert.match(refusal.fields.file, words);
      assert.equal(refusal.status, status);
    }
    assert.ok((await refusalOf('jobs', 'Name\nAl')).fields.kind);
  },
);
