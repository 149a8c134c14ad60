// What changed for a member after a counter, a page of the log at a time.
// The log names the rows; they are sent as they stand now.
import {sql} from 'kysely';
import {isOffice, mayRead, maySee} from '../../domain/records/permissions.js';
import {prepared} from '../db/prepared.js';
import {recordsAmong} from '../db/records.js';
import {RecordSet} from './recordSet.js';

const WRITES_A_PAGE = 200;

// Of the records that a technician is not sent, those that they may hold.
const technicianRemovals = async (
  db,
  member,
  {rows, hidden, linked},
  isUnsent,
) => {
  const pairs = [
    ...rows
      .filter(([, , was]) => was)
      .map(([kind, id, was]) => [kind, {...was, id}]),
    ...hidden,
  ].filter(([kind, {id}]) => isUnsent([kind, id]));
  const jobIds = pairs.map(([, record]) => record.jobId);
  const jobs = await recordsAmong(db, member.businessId, 'jobs', 'id', jobIds);
  const neverOn = new Set(
    jobs
      .filter(
        job =>
          !job.assigneeIds.includes(member.id) &&
          !job.formerAssignees?.[member.id],
      )
      .map(job => job.id),
  );
  const wasOnJob = (jobField, id) =>
    jobField === 'id' && !!id && !neverOn.has(id);
  return [
    ...pairs
      .filter(([kind, record]) => maySee(member, kind, record, wasOnJob))
      .map(([kind, {id}]) => [kind, id]),
    ...linked.filter(isUnsent),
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
  const linked = rescoped.flatMap(job => job.linked);
  for (const [kind, ids] of idsByKind([...rows, ...linked])) {
    await recordSet.addAmong(kind, 'id', ids);
  }
  await recordSet.addWholeJobs([
    ...touched.flatMap(write => write.revived),
    ...rescoped.map(({jobId}) => jobId),
  ]);
  const {changes, hidden} = await recordSet.forMember();

  const sent = new Set(
    Object.entries(changes).flatMap(([kind, records]) =>
      records.map(({id}) => `${kind}/${id}`),
    ),
  );
  const isUnsent = ([kind, id]) => !sent.has(`${kind}/${id}`);
  const gone = isOffice(member)
    ? rows.filter(isUnsent)
    : await technicianRemovals(db, member, {rows, hidden, linked}, isUnsent);
  return {
    changes,
    removed: Object.fromEntries(idsByKind(gone)),
    counter: writes.length === WRITES_A_PAGE ? writes.at(-1).counter : until,
  };
};
