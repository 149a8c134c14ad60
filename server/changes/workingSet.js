// A device's first load, a page at a time. `place` is `[part, last id sent]`.
import {OPEN_JOB_STATUSES} from '../../domain/jobs/jobStatus.js';
import {KIND_NAMES, KINDS} from '../../domain/records/kinds.js';
import {isOffice, mayRead} from '../../domain/records/permissions.js';
import {lastDatedField, recentSince} from '../../domain/records/workingSet.js';
import {sizeColumns} from '../db/sizes.js';
import {selectVisible} from '../records/visibility.js';
import {RecordSet} from './recordSet.js';

const JOBS_A_PAGE = 250;

// Each part adds a page to the recordSet, and gives `{lastId, rest}` if there is more.
const rowsPart = (kind, narrow) => async (recordSet, afterId) => {
  const {db, member} = recordSet;
  if (!mayRead(member, kind)) {
    return null;
  }
  const all = selectVisible(db, member, kind, sizeColumns(kind));
  const query = narrow ? narrow(all, recordSet) : all;
  const sizes = await recordSet.sizesAfter(query, afterId, {
    narrowed: !!narrow,
  });
  const lastId = await recordSet.addLeading(kind, sizes, afterId);
  return lastId === null ? null : {lastId};
};

const withNoJob = query => query.where('jobId', 'is', null);

// A technician's own time and receipts are theirs, whatever job they are on.
const looseAndRecent =
  kind =>
  (query, {member, now}) => {
    const dated = lastDatedField(kind);
    const mayBeRunning =
      dated !== 'createdAt' && !KINDS[kind].fields[dated].required;
    const waiting = Object.entries(KINDS[kind].heldWhile ?? {});
    return (isOffice(member) ? withNoJob(query) : query).where(eb =>
      eb.or(
        [
          eb(dated, '>=', recentSince(now)),
          mayBeRunning && eb(dated, 'is', null),
          waiting.length > 0 &&
            eb.and(waiting.map(([field, is]) => eb(field, '=', Number(is)))),
        ].filter(Boolean),
      ),
    );
  };

const heldJobs = async (recordSet, afterId, rest) => {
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
  // A page that was cut takes in no later job, whose first records would be missed.
  const page = left
    .filter(id => !rest || id <= rest.until)
    .sort()
    .slice(0, JOBS_A_PAGE);
  const lastId = page.at(-1) ?? afterId;
  const mark = await recordSet.addInOrder({wholeJobs: page}, rest?.mark);
  if (mark) {
    return {lastId: afterId, rest: {until: lastId, mark}};
  }
  return left.length > page.length ? {lastId} : null;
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

export const workingSetPage = async (server, member, cursor) => {
  const [firstPart, firstId] = cursor.place;
  const recordSet = new RecordSet(server, member);
  let next = {place: null};
  for (let part = firstPart; part < PARTS.length && !next.place; part += 1) {
    const more = await (part === firstPart
      ? PARTS[part](recordSet, firstId, cursor.rest)
      : PARTS[part](recordSet, ''));
    if (more) {
      next = {place: [part, more.lastId], rest: more.rest};
    }
  }
  const {changes} = await recordSet.forMember();
  return {changes, removed: {}, ...next};
};
