// What changed for a member after a counter, a page of the log at a time.
// The log names the rows; they are sent as they stand now.
import {sql} from 'kysely';
import {isOffice, mayRead, maySee} from '../../domain/records/permissions.js';
import {prepared} from '../db/prepared.js';
import {recordsAmong} from '../db/records.js';
import {isAfter, RecordSet} from './recordSet.js';

const WRITES_A_PAGE = 200;
// A write that touched more than about 150 records gets a page to itself.
const SHORT_LINE_BYTES = 10000;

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
    .select([
      'counter',
      sql`case when octet_length(touched) <= ${sql.lit(SHORT_LINE_BYTES)} then touched end`.as(
        'touched',
      ),
    ])
    .where('businessId', '=', 'businessId')
    .where('counter', '>', 'since')
    .where('counter', '<=', 'until')
    .orderBy('counter')
    .limit(sql.lit(WRITES_A_PAGE)),
);

const writeAt = prepared(db =>
  db
    .selectFrom('writes')
    .select('touched')
    .where('businessId', '=', 'businessId')
    .where('counter', '=', 'counter'),
);

// Gives the next `writes`, and the counter that they reach.
const nextWrites = async (db, {businessId}, since, until) => {
  const lines = await writesBetween(db, {businessId, since, until});
  const long = lines.findIndex(line => !line.touched);
  if (long === 0) {
    const {counter} = lines[0];
    return {writes: await writeAt(db, {businessId, counter}), reached: counter};
  }
  const writes = long > 0 ? lines.slice(0, long) : lines;
  const isCut = long > 0 || lines.length === WRITES_A_PAGE;
  return {writes, reached: isCut ? writes.at(-1).counter : until};
};

// The counter stays where it is until all that those writes touched has been sent.
export const logPage = async (server, member, cursor, headCounter) => {
  const {db} = server;
  const until = Number(cursor.rest?.until ?? headCounter);
  const from = cursor.rest?.mark;
  const {writes, reached} = await server.shareRead(
    `log of ${member.businessId} from ${cursor.counter} to ${until}`,
    () => nextWrites(db, member, cursor.counter, until),
  );
  const touched = writes.map(write => JSON.parse(write.touched));
  const rows = touched
    .flatMap(write => write.rows)
    .filter(([kind]) => mayRead(member, kind));
  const rescoped = touched
    .flatMap(write => write.rescoped)
    .filter(
      ({memberIds}) => !isOffice(member) && memberIds.includes(member.id),
    );

  const linked = rescoped.flatMap(job => job.linked);
  const wholeJobs = [
    ...touched.flatMap(write => write.revived),
    ...rescoped.map(({jobId}) => jobId),
  ];
  // Those of one role need the same rows, unless they gained or lost a job.
  const reader = rescoped.length ? member.id : member.role;
  const {recordSet, mark} = await server.shareRead(
    `rows of ${member.businessId} for ${reader} at ${headCounter} after ${JSON.stringify(cursor)}`,
    async () => {
      const set = new RecordSet(server, member);
      const wanted = {rows: [...rows, ...linked], wholeJobs};
      return {recordSet: set, mark: await set.addInOrder(wanted, from)};
    },
  );
  const {changes, hidden} = await recordSet.forMember(member);

  const sent = new Set(
    Object.entries(changes).flatMap(([kind, records]) =>
      records.map(({id}) => `${kind}/${id}`),
    ),
  );
  const isOnPage = row => isAfter(row, from) && !(mark && isAfter(row, mark));
  const isUnsent = ([kind, id]) =>
    !sent.has(`${kind}/${id}`) && isOnPage({kind, id});
  const gone = isOffice(member)
    ? rows.filter(isUnsent)
    : await technicianRemovals(db, member, {rows, hidden, linked}, isUnsent);
  return {
    changes,
    removed: Object.fromEntries(idsByKind(gone)),
    counter: mark ? cursor.counter : reached,
    rest: mark && {until: reached, mark},
  };
};
