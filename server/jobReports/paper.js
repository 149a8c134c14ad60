// What a stored job's report says, as `{paper, parties}`.
import {HOUR_MS, msBetween} from '../../domain/calendar/calendar.js';
import {workerTask} from '../workers/pool.js';

// A device sends its writes before its files, so an email can get here before its photos.
const UPLOAD_PATIENCE_MS = 2 * HOUR_MS;

const describe = workerTask(new URL('paperTask.js', import.meta.url));

export const storedReport = (server, job, ids) =>
  describe(server, job.businessId, {job, ids, now: server.clock.now()});

// The report that a mail's `details.include` asks for. Throws while its pictures are on their way.
export const reportToMail = async (server, {details, createdAt}, job) => {
  const report = await storedReport(server, job, details.include);
  if (
    report.isUploading &&
    msBetween(createdAt, server.clock.now()) < UPLOAD_PATIENCE_MS
  ) {
    throw Object.assign(new Error('Its photos are still being uploaded.'), {
      isEarly: true,
    });
  }
  return report;
};
