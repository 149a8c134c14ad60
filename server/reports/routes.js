// A period's financial report.
import {parseWith} from '../../domain/schemas/fields.js';
import {periodSchema} from '../../domain/schemas/reports.js';
import {workerTask} from '../workers/pool.js';

const makeReport = workerTask(new URL('task.js', import.meta.url));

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
};
