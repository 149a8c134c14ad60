// A job's report as a file.
import {replyWithPaper} from '../paper/print.js';
import {needVisible} from '../records/visibility.js';
import {storedReport} from './paper.js';

export const jobReportRoutes = (app, server) => {
  app.get(
    '/jobs/:id/report',
    {config: {summary: "Get a job's report as a PDF"}},
    async ({caller: {member}, params}, reply) => {
      const job = await needVisible(server.db, member, 'jobs', params.id);
      const {paper} = await storedReport(server, job);
      return replyWithPaper(server, reply, member.businessId, paper);
    },
  );
};
