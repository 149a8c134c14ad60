// Reads a file and works out what importing it would do, in a worker.
import fs from 'node:fs/promises';
import {deflateSync} from 'node:zlib';
import {dayOf} from '../../domain/calendar/calendar.js';
import {planCustomers} from '../../domain/imports/customers.js';
import {planInvoices} from '../../domain/imports/invoices.js';
import {isImported} from '../../domain/imports/oldInvoices.js';
import {Plan} from '../../domain/imports/plan.js';
import {planPriceItems} from '../../domain/imports/priceItems.js';
import {tableIn} from '../../domain/imports/table.js';
import {businessById, selectRecords} from '../db/records.js';
import {sheetsIn} from './sheets.js';

// A part is one transaction, and on SQLite every business waits for it.
const RECORDS_A_PART = 200;
const LETTERS_A_PART = 256 * 1024;

const customers = select =>
  select(
    'customers',
    'id name phoneE164 phoneExtension email address notes archived paymentTermsDays',
  ).execute();

const invoices = async select => {
  const rows = await select('invoices', 'number customerId frozen')
    .where('number', 'is not', null)
    .execute();
  return rows.map(({number, customerId, ...row}) => {
    const frozen = JSON.parse(row.frozen);
    const imported = isImported({frozen});
    return {number, customerId, imported, billedTo: frozen.customer.name};
  });
};

const sites = select => select('sites', 'customerId address').execute();
const priceItems = select => select('priceItems', 'name unitPrice').execute();

const PLANNERS = {
  customers: [planCustomers, {customers, sites}],
  'price-items': [planPriceItems, {priceItems}],
  invoices: [planInvoices, {customers, invoices}],
};

const load = async (db, businessId, loaders) => {
  const select = (kind, fields) =>
    selectRecords(db, businessId, kind, fields.split(' '));
  const known = {business: await businessById(db, businessId)};
  for (const [name, loader] of Object.entries(loaders)) {
    known[name] = await loader(select);
  }
  return known;
};

// As packed JSON, so that the main thread unpacks only one at a time.
const partsOf = records => {
  const parts = [];
  let texts = [];
  let letters = 0;
  records.forEach((record, index) => {
    texts.push(JSON.stringify(record));
    letters += texts.at(-1).length;
    const isFull = texts.length === RECORDS_A_PART || letters > LETTERS_A_PART;
    if (isFull || index === records.length - 1) {
      // A copy, or the packer's whole buffer would be held.
      parts.push(Uint8Array.from(deflateSync(`[${texts}]`, {level: 1})));
      [texts, letters] = [[], 0];
    }
  });
  return parts;
};

export default async (input, {businessId, read}) => {
  const {
    file,
    importId,
    isPreview,
    now,
    kind,
    columns: chosen,
    ...answers
  } = input;
  const sheets = await sheetsIn(await fs.readFile(file), input);
  const table = tableIn(sheets, kind, chosen);
  const [planRows, loaders] = PLANNERS[kind];
  const known = await read(db => load(db, businessId, loaders));
  const {timeZone, currency} = known.business;
  const plan = new Plan(importId);
  const today = dayOf(now, timeZone);
  const outcomes = planRows(table, {...known, plan, answers, today});
  const {sheet, columns} = table;
  const records = plan.records.length;
  return {
    answer: JSON.stringify({
      ...(!isPreview && {id: importId}),
      records,
      sheet,
      columns,
      ...outcomes,
    }),
    added: outcomes.added,
    records,
    importId,
    currency,
    parts: isPreview ? [] : partsOf(plan.records),
  };
};
