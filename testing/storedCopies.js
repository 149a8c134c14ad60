// Puts records straight into the database: many at once, or larger than today's limits allow.
import {randomUUID} from 'node:crypto';
import {recordById, toRow} from '../server/db/records.js';

const ROWS_AN_INSERT = 500;
const BYTES_AN_INSERT = 4e6;

// Stores `count` copies of a record, with `fields` changed. Gives their ids.
export const storeCopies = async (
  {server},
  kind,
  {businessId, id},
  count,
  fields,
) => {
  const record = await recordById(server.db, businessId, kind, id);
  const row = toRow(kind, {...record, ...fields});
  const atOnce = Math.min(
    ROWS_AN_INSERT,
    Math.ceil(BYTES_AN_INSERT / JSON.stringify(row).length),
  );
  const ids = Array.from({length: count}, () => randomUUID());
  for (let start = 0; start < count; start += atOnce) {
    const rows = ids
      .slice(start, start + atOnce)
      .map(each => ({...row, id: each}));
    await server.db.insertInto(kind).values(rows).execute();
  }
  return ids;
};

// Drafts of 200 lines that each hold `description`, as 0.1.0 took them. Gives their ids.
export const storeLongDrafts = async (
  site,
  office,
  jobId,
  count,
  description,
) => {
  const model = await office.post('/invoices', {
    jobId,
    lines: Array(200).fill({description: 'Work', qty: 1, unitPrice: 1}),
  });
  const lines = model.lines.map(line => ({...line, description}));
  const ids = await storeCopies(site, 'invoices', model, count, {lines});
  await office.delete(`/invoices/${model.id}`);
  return ids;
};
