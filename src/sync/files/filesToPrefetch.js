// The files that a device fetches before they are asked for.
import {addMs, DAY_MS} from '~domain/calendar/calendar';
import {isPicture} from '~domain/documents/files';
import {nameOf} from './fileStore';
import {isLarge, selectReadyUploads} from './uploadList';

export const COPIES_CAP_BYTES = 500 * 1024 * 1024;

const DAYS_AHEAD = 8;
const USUAL_THUMBNAIL_BYTES = 30000;
const MOST_TRIES = 3;
// Copies must never be why the next photo does not fit.
const ROOM_FOR_NEW_WORK_BYTES = 250 * 1024 * 1024;

// Those of the jobs with a visit from yesterday to a week ahead, and of the
// member's jobs in progress, as far as they fit: every thumbnail, then the files
// of the soonest job. Keyed by name.
export const filesToPrefetch = (
  documents,
  visits,
  jobs,
  memberId,
  hour,
  capBytes,
) => {
  const now = `${hour}:00:00.000Z`;
  const [from, to] = [addMs(now, -DAY_MS), addMs(now, DAYS_AHEAD * DAY_MS)];
  const booked = visits.all
    .filter(({startAt, endAt}) => endAt > from && startAt < to)
    .sort((left, right) => Date.parse(left.startAt) - Date.parse(right.startAt))
    .map(visit => visit.jobId);
  const begun = jobs
    .by('status', 'in_progress')
    .filter(job => job.assigneeIds.includes(memberId))
    .map(job => job.id);
  const uploaded = [...new Set([...booked, ...begun])]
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

export const createPrefetcher = ({store, files, fileStore, isMetered}) => {
  // Each is fetched once a session at most, so that a full store never churns.
  const fetched = new Set();
  const failures = new Map();
  const triesOf = ({name}) => failures.get(name) ?? 0;

  // Uploads have the link first, unless they are getting nowhere.
  const isLinkFree = state =>
    !state.connection.trouble &&
    selectReadyUploads(state).every(({id}) => state.transfers.lastErrors[id]);

  // Gives whether it fetched one. A file that fails lets the others go first.
  const fetchNext = async wanted => {
    const missing = isLinkFree(store.getState())
      ? [...wanted.values()].filter(
          file =>
            !fileStore.has(file.name) &&
            !fetched.has(file.name) &&
            triesOf(file) < MOST_TRIES,
        )
      : [];
    const metered = missing.length > 0 && (await isMetered());
    const [next] = missing
      .filter(({large}) => !large || !metered)
      .sort((left, right) => triesOf(left) - triesOf(right));
    if (!next || !(await files.hasRoom(next.bytes + ROOM_FOR_NEW_WORK_BYTES))) {
      return false;
    }
    await fileStore.obtain(next.document, next.size).catch(error => {
      if (error.code !== 'not_found') {
        failures.set(next.name, triesOf(next) + 1);
        throw error;
      }
    });
    fetched.add(next.name);
    return true;
  };

  return {fetchNext, forgetFailures: () => failures.clear()};
};
