// A period's financial report.
import {reportOf} from '../../domain/financials/report.js';
import {parseWith} from '../../domain/schemas/fields.js';
import {periodSchema} from '../../domain/schemas/reports.js';
import {loadForReport} from './load.js';

export const reportRoutes = (app, {db, clock}) => {
  app.get(
    '/reports',
    {
      config: {
        summary: "Get a period's revenue, costs, profit and projected profit",
        ability: 'reports',
        query: periodSchema,
      },
    },
    async ({caller: {member}, query}) => {
      const period = parseWith(periodSchema, query);
      // One snapshot, so that a payment made meanwhile is not also counted as owed.
      const records = await db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(tx => loadForReport(tx, member.businessId, period));
      const asOf = clock.now();
      return {...reportOf(records, period, asOf), asOf};
    },
  );
};
