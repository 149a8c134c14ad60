// Which files a device fetches before they are asked for.
import {addMs, DAY_MS} from '~domain/calendar';
import {isPicture} from '~domain/files';
import {nameOf} from './shelf';
import {isLarge} from './uploadList';

export const COPIES_CAP_BYTES = 500 * 1024 * 1024;

const DAYS_AHEAD = 8;
const USUAL_THUMBNAIL_BYTES = 30000;

// Those of the jobs with a visit from yesterday to a week ahead, as far as they
// fit: every thumbnail, then the files of the soonest job. Keyed by name.
export const filesAhead = (documents, visits, jobs, hour, capBytes) => {
  const now = `${hour}:00:00.000Z`;
  const [from, to] = [addMs(now, -DAY_MS), addMs(now, DAYS_AHEAD * DAY_MS)];
  const jobIds = visits.all
    .filter(({startAt, endAt}) => endAt > from && startAt < to)
    .sort((left, right) => Date.parse(left.startAt) - Date.parse(right.startAt))
    .map(visit => visit.jobId);
  const uploaded = [...new Set(jobIds)]
    .filter(id => jobs.get(id)?.status !== 'cancelled')
    .flatMap(id => documents.by('jobId', id))
    .filter(document => document.storageKey);
  let room = capBytes;
  return new Map(
    [
      ...uploaded.filter(isPicture).map(document => ({
        document,
        size: 'thumb',
        bytes: USUAL_THUMBNAIL_BYTES,
      })),
      ...uploaded.map(document => ({
        document,
        bytes: document.sizeBytes,
        large: isLarge(document),
      })),
    ]
      .filter(({bytes}) => (room -= bytes) >= 0)
      .map(file => ({...file, name: nameOf(file.document, file.size)}))
      .map(file => [file.name, file]),
  );
};
