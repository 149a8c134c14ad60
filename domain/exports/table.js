// An export is a table: a row of headings, then rows of plain values.
import {mapById} from '../records/lists.js';

// `columns` is `{heading: item => value}`.
export const tableOf = (columns, items) => {
  const readers = Object.values(columns);
  return [
    Object.keys(columns),
    ...items.map(item => readers.map(read => read(item))),
  ];
};

export const yesOrNo = flag => (flag ? 'Yes' : 'No');

// Gives `id => record`, which is empty for one that is not there.
export const finderOf = records => {
  const byId = mapById(records);
  return id => byId.get(id) ?? {};
};

// The columns that name a row's job and that job's customer.
export const jobColumns = ({jobs, customers}) => {
  const job = finderOf(jobs);
  const customer = finderOf(customers);
  return {
    Customer: ({jobId}) => customer(job(jobId).customerId).name,
    Job: ({jobId}) => job(jobId).title,
  };
};

// INV-9999 comes before INV-10000.
const {compare} = new Intl.Collator('en', {numeric: true});

export const sortedBy = (items, ...keys) =>
  [...items].sort((a, b) =>
    keys.reduce(
      (order, key) => order || compare(key(a) ?? '', key(b) ?? ''),
      0,
    ),
  );
