// What a stored job's report says.
import {HOUR_MS, msBetween} from '../../domain/calendar/calendar.js';
import {REPORT_KINDS, reportPaper} from '../../domain/paper/reportPaper.js';
import {pictureIdsOf} from '../../domain/paper/sections.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';

// A device sends its writes before its files, so an email can get here before its photos.
const UPLOAD_PATIENCE_MS = 2 * HOUR_MS;

export const recordsOfReport = async (db, job) => {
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

// The report that a mail's `details.include` asks for. Throws while its pictures are on their way.
export const reportToMail = ({clock}, {details, createdAt}, records) => {
  const paper = reportPaper(records, clock.now(), details.include);
  const shown = pictureIdsOf(paper);
  const isComing = ({id, uploadState}) =>
    uploadState === 'pending' && shown.includes(id);
  if (
    records.documents.some(isComing) &&
    msBetween(createdAt, clock.now()) < UPLOAD_PATIENCE_MS
  ) {
    throw Object.assign(new Error('Its photos are still being uploaded.'), {
      isEarly: true,
    });
  }
  return paper;
};
