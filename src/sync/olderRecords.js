// Records outside the working set: fetched when asked for, evicted once unused.
import {addDays} from '~domain/calendar/calendar';
import {JOB_PARTS, KINDS} from '~domain/records/kinds';
import {isOffice} from '~domain/records/permissions';
import {isHeldAlone, isJobHeld, recentSince} from '~domain/records/workingSet';
import {selectWrites} from '~redux/outbox';
import {editsOf} from './table';

const UNUSED_DAYS = 7;
// The server must already count a job as dormant when a device lets it go.
const MARGIN_DAYS = 2;
const ATTEMPTS = 5;

const staleEdits = ({tables, usedOn, memberId}, since, wanted) => {
  const keeps = id => id in usedOn || wanted.includes(id);
  const jobs = tables.jobs.all.filter(
    job => !isJobHeld(job, since) && !keeps(job.id),
  );
  const office = isOffice(tables.members.get(memberId));
  const removed = {jobs: jobs.map(job => job.id)};
  for (const kind of JOB_PARTS) {
    const ages = KINDS[kind].held === 'withJobOrRecent';
    const loose = ages
      ? tables[kind].all.filter(
          record =>
            !tables.jobs.get(record.jobId) && !isHeldAlone(kind, record, since),
        )
      : [];
    const underJobs = jobs
      .flatMap(job => tables[kind].by('jobId', job.id))
      .filter(record => office || !ages || !isHeldAlone(kind, record, since));
    removed[kind] = [...loose, ...underJobs]
      .map(record => record.id)
      .filter(id => !keeps(id));
  }
  return editsOf({removed});
};

export const createOlderRecords = (
  {store, cache, now},
  {memberId, api, signal},
) => {
  // The feed will bring whatever changes after the page was read, but cannot
  // correct a page that is older than the cursor. That one is fetched again.
  const storePage = async (kind, page) => {
    let stored = false;
    await cache.change(confirmed => {
      stored =
        !signal.aborted &&
        !!confirmed.cursor &&
        page.counter >= confirmed.counter;
      const used = [
        ...(page.changes.jobs ?? []),
        ...(page.changes[kind] ?? []),
      ];
      const today = now().slice(0, 10);
      const usedOn = {
        ...confirmed.usedOn,
        ...Object.fromEntries(used.map(({id}) => [id, today])),
      };
      return stored && {edits: editsOf(page), usedOn};
    });
    return stored;
  };

  // `filters` are those of the kind's list, or `{id}`. Gives the next page's cursor.
  const fetch = async (kind, filters) => {
    for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
      const page = await api.history(kind, filters);
      if (await storePage(kind, page)) {
        return page.nextCursor;
      }
    }
    throw new Error('The records kept changing. Please try again.');
  };

  // Runs once a day, straight after the feed has caught up.
  const evict = () =>
    cache.change(confirmed => {
      const today = now().slice(0, 10);
      if (
        confirmed.evictedOn === today ||
        !confirmed.cursor ||
        signal.aborted
      ) {
        return null;
      }
      const oldestUse = addDays(today, -UNUSED_DAYS);
      const usedOn = Object.fromEntries(
        Object.entries(confirmed.usedOn).filter(([, day]) => day >= oldestUse),
      );
      const since = addDays(recentSince(now()), -MARGIN_DAYS);
      // Unsent work may need any old record, so nothing goes while there is some.
      const writes = selectWrites(store.getState(), memberId);
      const wanted = JSON.stringify(writes);
      return writes.some(write => !write.refusal && !write.sent)
        ? null
        : {
            edits: staleEdits({...confirmed, usedOn}, since, wanted),
            usedOn,
            evictedOn: today,
          };
    });

  return {fetch, evict};
};
