// A device's first load, a page at a time. `place` is `[part, last id sent]`.
import {sql} from 'kysely';
import {OPEN_JOB_STATUSES} from '../../domain/jobs/jobStatus.js';
import {KIND_NAMES, KINDS} from '../../domain/records/kinds.js';
import {isOffice, mayRead} from '../../domain/records/permissions.js';
import {lastDatedField, recentSince} from '../../domain/records/workingSet.js';
import {fetchRecords} from '../db/records.js';
import {selectVisible} from '../records/visibility.js';
import {RecordSet} from './recordSet.js';

const JOBS_A_PAGE = 250;
const ROWS_A_PAGE = 2500;

// Each part adds a page to the recordSet, and gives the last id if there is more.
const rowsPart = (kind, narrow) => async (recordSet, afterId) => {
  const {db, member} = recordSet;
  if (!mayRead(member, kind)) {
    return null;
  }
  // As an expression, so that the database narrows by an index rather than walk every id.
  const id = narrow ? sql`id || ''` : 'id';
  const query = selectVisible(db, member, kind)
    .$if(!!narrow, all => narrow(all, recordSet))
    .where(id, '>', afterId)
    .orderBy(id)
    .limit(ROWS_A_PAGE);
  const records = recordSet.add(kind, await fetchRecords(kind, query));
  return records.length === ROWS_A_PAGE ? records.at(-1).id : null;
};

const withNoJob = query => query.where('jobId', 'is', null);

// A technician's own time and receipts are theirs, whatever job they are on.
const looseAndRecent =
  kind =>
  (query, {member, now}) => {
    const dated = lastDatedField(kind);
    const mayBeRunning =
      dated !== 'createdAt' && !KINDS[kind].fields[dated].required;
    return (isOffice(member) ? withNoJob(query) : query).where(eb => {
      const recent = eb(dated, '>=', recentSince(now));
      return mayBeRunning ? recent.or(dated, 'is', null) : recent;
    });
  };

const heldJobs = async (recordSet, afterId) => {
  const {db, member, now} = recordSet;
  const jobs = selectVisible(db, member, 'jobs', ['id']);
  const since = recentSince(now);
  const unsettled = jobs.where('settled', '=', 0);
  const rows = await (
    isOffice(member)
      ? unsettled
      : unsettled.where(eb =>
          eb('status', 'in', OPEN_JOB_STATUSES).or('touchedOn', '>=', since),
        )
  )
    .unionAll(jobs.where('settled', '=', 1).where('touchedOn', '>=', since))
    .execute();
  const left = rows.map(row => row.id).filter(id => id > afterId);
  const page = left.sort().slice(0, JOBS_A_PAGE);
  await recordSet.addWholeJobs(page);
  return left.length > page.length ? page.at(-1) : null;
};

// What a technician sees only because their jobs link to it comes with those jobs.
const everyRowPart = kind => {
  const part = rowsPart(kind);
  const {type, field} = KINDS[kind].technician?.rows ?? {};
  const comesWithJobs = type === 'viaMyJob' && field === 'id';
  return (recordSet, afterId) =>
    comesWithJobs && !isOffice(recordSet.member)
      ? null
      : part(recordSet, afterId);
};

const PART_FOR = {
  always: everyRowPart,
  whileActive: () => heldJobs,
  withJob: kind => rowsPart(kind, withNoJob),
  withJobOrRecent: kind => rowsPart(kind, looseAndRecent(kind)),
};

const PARTS = KIND_NAMES.map(kind => PART_FOR[KINDS[kind].held](kind));

export const workingSetPage = async (server, member, [firstPart, firstId]) => {
  const recordSet = new RecordSet(server, member);
  let place = null;
  for (let part = firstPart; part < PARTS.length && !place; part += 1) {
    const lastId = await PARTS[part](
      recordSet,
      part === firstPart ? firstId : '',
    );
    place = lastId && [part, lastId];
  }
  const {changes} = await recordSet.forMember();
  return {changes, removed: {}, place};
};
