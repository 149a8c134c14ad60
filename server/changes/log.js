// What changed for a member after a counter, a page of the log at a time.
// The log names the rows; they are sent as they stand now.
import {sql} from 'kysely';
import {isOffice, mayRead, maySee} from '../../domain/records/permissions.js';
import {prepared} from '../db/prepared.js';
import {jobsBehind} from '../records/visibility.js';
import {RecordSet} from './recordSet.js';

const WRITES_A_PAGE = 200;

// Of the records that a technician does not see now, those that they may hold.
const onceSeen = async (db, member, pairs) => {
  const jobs = new Map(
    (await jobsBehind(db, member, pairs)).map(job => [job.id, job]),
  );
  const wasOn = job =>
    !job ||
    job.assigneeIds.includes(member.id) ||
    !!job.formerAssignees?.[member.id];
  const reach = {onJob: id => !!id && wasOn(jobs.get(id))};
  return pairs.filter(([kind, record]) => maySee(member, kind, record, reach));
};

const technicianRemovals = async (db, member, {rows, rescoped, hidden}) => {
  const underJobs = [
    ...rows
      .filter(([, , was]) => was)
      .map(([kind, id, was]) => [kind, {...was, id}]),
    ...hidden.filter(([kind]) => kind !== 'jobs' && kind !== 'customers'),
  ];
  const seen = await onceSeen(db, member, underJobs);
  return [
    ...seen.map(([kind, {id}]) => [kind, id]),
    ...rescoped.flatMap(({jobId, customerIds}) => [
      ['jobs', jobId],
      ...customerIds.filter(Boolean).map(id => ['customers', id]),
    ]),
  ];
};

const idsByKind = pairs => {
  const ids = {};
  for (const [kind, id] of pairs) {
    (ids[kind] ??= new Set()).add(id);
  }
  return Object.entries(ids).map(([kind, set]) => [kind, [...set]]);
};

const writesBetween = prepared(db =>
  db
    .selectFrom('writes')
    .select(['counter', 'touched'])
    .where('businessId', '=', 'businessId')
    .where('counter', '>', 'since')
    .where('counter', '<=', 'until')
    .orderBy('counter')
    .limit(sql.lit(WRITES_A_PAGE)),
);

export const logPage = async (server, member, since, until) => {
  const {db} = server;
  const writes = await writesBetween(db, {
    businessId: member.businessId,
    since,
    until,
  });
  const touched = writes.map(write => JSON.parse(write.touched));
  const rows = touched
    .flatMap(write => write.rows)
    .filter(([kind]) => mayRead(member, kind));
  const rescoped = touched
    .flatMap(write => write.rescoped)
    .filter(
      ({memberIds}) => !isOffice(member) && memberIds.includes(member.id),
    );

  const recordSet = new RecordSet(server, member);
  const customers = rescoped.flatMap(({customerIds}) =>
    customerIds.map(id => ['customers', id]),
  );
  for (const [kind, ids] of idsByKind([...rows, ...customers])) {
    await recordSet.addAmong(kind, 'id', ids);
  }
  await recordSet.addWholeJobs([
    ...touched.flatMap(write => write.revived),
    ...rescoped.map(({jobId}) => jobId),
  ]);
  const {changes, hidden} = await recordSet.wrap();

  const sent = new Set(
    Object.entries(changes).flatMap(([kind, records]) =>
      records.map(({id}) => `${kind}/${id}`),
    ),
  );
  const mayBeHeld = isOffice(member)
    ? rows
    : await technicianRemovals(db, member, {rows, rescoped, hidden});
  const gone = mayBeHeld.filter(([kind, id]) => !sent.has(`${kind}/${id}`));
  return {
    changes,
    removed: Object.fromEntries(idsByKind(gone)),
    counter: writes.length === WRITES_A_PAGE ? writes.at(-1).counter : until,
  };
};
