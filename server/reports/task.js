// Works out a period's report, in a worker.
import {reportOf} from '../../domain/financials/report.js';
import {loadForReport} from './load.js';

export default async ({period, asOf}, {businessId, read}) => {
  // One snapshot, so that a payment made meanwhile is not also counted as owed.
  const records = await read(db => loadForReport(db, businessId, period));
  return {...reportOf(records, period, asOf), asOf};
};
