// A period's financial report, and the rows behind its figures.
import {parseWith} from '../../domain/schemas/fields.js';
import {periodSchema, reportRowsSchema} from '../../domain/schemas/reports.js';
import {workerTask} from '../workers/pool.js';

const makeReport = workerTask(new URL('task.js', import.meta.url));
const listRows = workerTask(new URL('rowsTask.js', import.meta.url));

export const reportRoutes = (app, server) => {
  app.get(
    '/reports',
    {
      config: {
        summary: "Get a period's revenue, costs, profit and projected profit",
        ability: 'reports',
        query: periodSchema,
      },
    },
    async ({caller: {member}, query}) =>
      makeReport(server, member.businessId, {
        period: parseWith(periodSchema, query),
        asOf: server.clock.now(),
      }),
  );

  app.get(
    '/reports/rows',
    {
      config: {
        summary: "List the rows behind one of a period's figures",
        ability: 'reports',
        query: reportRowsSchema,
      },
    },
    async ({caller: {member}, query}) =>
      listRows(server, member.businessId, parseWith(reportRowsSchema, query)),
  );
};
