// Choosing what a job's report shows, and emailing it.
import {
  LETTER_INPUTS,
  queueLetter,
  recipientOf,
} from '../../paper/mailInputs.js';
import {
  chosenIdsOf,
  contentsOf,
  MOST_REPORT_CHOICES,
  offeredFor,
} from '../../paper/reportContents.js';
import {idField, listField} from '../../schemas/fields.js';
import {json, text} from '../fieldTypes.js';
import {customerAsSeen} from './asSeen.js';

// The ids of some of a job's notes and photos.
export const reportIds = options =>
  json({
    label: false,
    schema: listField(idField().required('Give an id.'), MOST_REPORT_CHOICES),
    since: 16,
    ...options,
  });

// Settles what an email's report shows, so that a photo added while it waits does not slip in.
export function* idsToReport(books, job, asked, field) {
  const onJob = {jobId: job.id};
  const offered = offeredFor({
    documents: yield* books.where('documents', onJob),
    expenses: yield* books.where('expenses', onJob),
    wrapUps: yield* books.where('wrapUps', onJob),
  });
  const ids = asked ?? chosenIdsOf(job, offered);
  contentsOf(offered, ids, field);
  return ids;
}

function* run(books, id, inputs) {
  const job = yield* books.need('jobs', id);
  const customer = yield* customerAsSeen(
    books,
    job,
    inputs,
    'Open its report, and email it from there.',
  );
  const to = recipientOf(inputs.email ?? true, customer);
  const include = yield* idsToReport(books, job, inputs.include, 'include');
  queueLetter(
    books,
    ['jobs', id, 'reportDelivery'],
    {type: 'emailReport', jobId: id, customerId: customer.id, to, include},
    inputs,
  );
}

export const emailReport = {
  path: '/jobs/:id/report/email',
  since: 16,
  inputs: {
    ...LETTER_INPUTS,
    include: reportIds(),
    expectedCustomerId: text({label: false}),
  },
  run,
  title: ({subject}) => ['Email the report of', subject],
};
