// The email that carries a job's report.
import {partiesOf} from '../../domain/billing/invoicing.js';
import {recordById} from '../db/records.js';
import {isReplaced, reportDeliveryOn} from '../paper/delivery.js';
import {customerLetter} from '../paper/letter.js';
import {recordsOfReport, reportToMail} from './paper.js';

const compose = async (server, mail) => {
  const job = await recordById(
    server.db,
    mail.businessId,
    'jobs',
    mail.details.jobId,
  );
  if (!job || isReplaced({delivery: job.reportDelivery}, mail)) {
    return null;
  }
  const records = await recordsOfReport(server.db, job);
  return customerLetter(server, mail, {
    parties: partiesOf(records),
    title: 'Job report',
    paragraphs: [`The report of our work on ${job.title} is attached.`],
    papers: [reportToMail(server, mail, records)],
  });
};

export const reportLetter = {
  compose,
  report: reportDeliveryOn('jobs', 'jobId', 'reportDelivery'),
};
