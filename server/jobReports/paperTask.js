// Reads a job's records and says what its report has, in a worker: a job may have any number of them.
import {partiesOf} from '../../domain/billing/invoicing.js';
import {REPORT_KINDS, reportPaper} from '../../domain/paper/reportPaper.js';
import {pictureIdsOf} from '../../domain/paper/sections.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';

const recordsOf = async (db, job) => {
  const {businessId} = job;
  const records = {
    job,
    business: await businessById(db, businessId),
    customer: await recordById(db, businessId, 'customers', job.customerId),
    site: job.siteId && (await recordById(db, businessId, 'sites', job.siteId)),
    members: await recordsWhere(db, businessId, 'members', {}),
  };
  for (const kind of REPORT_KINDS) {
    records[kind] = await recordsWhere(db, businessId, kind, {jobId: job.id});
  }
  return records;
};

export default async ({job, now, ids}, {read}) => {
  const records = await read(db => recordsOf(db, job));
  const paper = reportPaper(records, now, ids);
  const shown = new Set(pictureIdsOf(paper));
  const isUploading = records.documents.some(
    ({id, uploadState}) => uploadState === 'pending' && shown.has(id),
  );
  return {paper, parties: partiesOf(records), isUploading};
};
