// The email that carries a job's report.
import {recordById} from '../db/records.js';
import {isReplaced, reportDeliveryOn} from '../paper/delivery.js';
import {customerLetter} from '../paper/letter.js';
import {reportToMail} from './paper.js';

const compose = async (server, mail) => {
  const job = await recordById(
    server.db,
    mail.businessId,
    'jobs',
    mail.details.jobId,
  );
  // The job may have gone to another customer since.
  if (
    job?.customerId !== mail.details.customerId ||
    isReplaced({delivery: job.reportDelivery}, mail)
  ) {
    return null;
  }
  const {paper, parties} = await reportToMail(server, mail, job);
  return customerLetter(server, mail, {
    parties,
    title: 'Job report',
    paragraphs: [`The report of our work on ${job.title} is attached.`],
    papers: [paper],
  });
};

export const reportLetter = {
  compose,
  report: reportDeliveryOn('jobs', 'jobId', 'reportDelivery'),
};
