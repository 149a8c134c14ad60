// Works out the rows behind one of a report's figures, in a worker.
import {figureRowsOf} from '../../domain/financials/figureRows.js';
import {LIMITS} from '../../domain/limits.js';
import {recordsAmong} from '../db/records.js';
import {loadForReport} from './load.js';

// What a row needs to be put into words.
const SHOWN = {
  payments: ['id', 'invoiceId', 'date', 'method', 'flagged'],
  refunds: ['id', 'invoiceId', 'date', 'method'],
  expenses: ['id', 'jobId', 'date', 'category', 'note'],
  timeEntries: ['id', 'jobId', 'memberId', 'laborRate'],
  invoices: ['id', 'customerId', 'number', 'tax', 'total'],
  jobs: ['id', 'title'],
};

const KIND_OF_TERM = {
  revenue: 'payments',
  expenses: 'expenses',
  labor: 'timeEntries',
  tax: 'invoices',
};

const kindOf = row => (row.isRefund ? 'refunds' : KIND_OF_TERM[row.term]);

export default (query, {businessId, read}) =>
  read(async db => {
    const {rows: all, ...sums} = figureRowsOf(
      await loadForReport(db, businessId, query),
      query,
    );
    const rows = all.slice(0, LIMITS.reportRows);
    const shown = (kind, ids) =>
      recordsAmong(db, businessId, kind, 'id', ids, SHOWN[kind]);

    const records = new Map();
    for (const kind of new Set(rows.map(kindOf))) {
      const own = rows.filter(row => kindOf(row) === kind);
      const ids = own.map(({record}) => record.id);
      for (const record of await shown(kind, ids)) {
        records.set(`${kind}/${record.id}`, record);
      }
    }
    const linked = field => [...records.values()].map(each => each[field]);
    return {
      ...sums,
      rows: rows.map(row => ({
        ...row,
        record: records.get(`${kindOf(row)}/${row.record.id}`),
      })),
      invoices: await shown('invoices', linked('invoiceId')),
      jobs: await shown('jobs', linked('jobId')),
    };
  });
