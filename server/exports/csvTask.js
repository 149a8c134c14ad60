// Writes one CSV export, in a worker.
import {EXPORTS} from '../../domain/exports/catalogue.js';
import {csvOf} from './csv.js';
import {loadForExport} from './load.js';

// Wider than any record's dates, and still days that a time zone can place.
const ALWAYS = {from: '1000-01-01', to: '9000-01-01'};

export default async ({name, period = ALWAYS}, {businessId, read}) => {
  const {from, table, forProgram} = EXPORTS[name];
  const records = await read(db => loadForExport(db, businessId, from, period));
  return Buffer.from(csvOf(table(records, period), {forProgram}));
};
