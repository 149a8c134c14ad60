// A job's report as a file.
import {reportPaper} from '../../domain/paper/reportPaper.js';
import {replyWithPaper} from '../paper/print.js';
import {needVisible} from '../records/visibility.js';
import {recordsOfReport} from './paper.js';

export const jobReportRoutes = (app, server) => {
  const {db, clock} = server;
  app.get(
    '/jobs/:id/report',
    {config: {summary: "Get a job's report as a PDF"}},
    async ({caller: {member}, params}, reply) => {
      const job = await needVisible(db, member, 'jobs', params.id);
      const paper = reportPaper(await recordsOfReport(db, job), clock.now());
      return replyWithPaper(server, reply, member.businessId, paper);
    },
  );
};
