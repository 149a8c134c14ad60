// What a member may see, in SQL. Each kind's rule comes from domain/records/rowRules.js.
import {sql} from 'kysely';
import {notFound} from '../../domain/records/books.js';
import {KINDS} from '../../domain/records/kinds.js';
import {
  isOffice,
  jobsDeciding,
  mayRead,
  maySee,
  reachOver,
} from '../../domain/records/permissions.js';
import {Refusal} from '../../domain/refusals.js';
import {
  recordById,
  recordsAmong,
  selectRecords,
  toColumn,
} from '../db/records.js';
import {recordIdFrom} from './recordId.js';

const naming = member => sql`'%' || ${member.id} || '%'`;

// In a prepared statement a plain value is taken for a name.
const comparing =
  operator =>
  ({field, value}, {eb, kind}) =>
    eb(field, operator, sql.lit(toColumn(kind, field, value)));

const CONDITIONS = {
  allOf: ({rules}, scope) =>
    scope.eb.and(rules.map(rule => conditionOf(rule, scope))),
  anyOf: ({rules}, scope) =>
    scope.eb.or(rules.map(rule => conditionOf(rule, scope))),
  isMe: ({field}, {eb, me}) => eb(field, '=', me.id),
  listsMe: ({field}, {eb, me}) => eb(field, 'like', naming(me)),
  equals: comparing('is not distinct from'),
  differs: comparing('is distinct from'),
  // This asks about one row's jobs at a time, so a page costs the same in any year.
  // The `like` stays inside the subquery. Outside, PostgreSQL expects no row to match, and tests them all.
  viaMyJob: ({jobField, field}, {eb, me, kind}) => {
    const listsMe = sql`"assigneeIds" like ${naming(me)}`;
    const jobs = selectRecords(eb, me.businessId, 'jobs', [
      listsMe.as('listsMe'),
    ]).whereRef(`jobs.${jobField}`, '=', `${kind}.${field}`);
    return jobField === 'id' ? jobs : eb.exists(jobs.where(listsMe));
  },
};

const conditionOf = (rule, scope) => CONDITIONS[rule.type](rule, scope);

export const demandReadable = (member, kind) => {
  if (!mayRead(member, kind)) {
    throw new Refusal('forbidden');
  }
};

export const selectVisible = (db, member, kind, fields) => {
  demandReadable(member, kind);
  const query = selectRecords(db, member.businessId, kind, fields);
  return isOffice(member)
    ? query
    : query.where(eb =>
        conditionOf(KINDS[kind].technician.rows, {eb, me: member, kind}),
      );
};

// The member's reach over the jobs that decide whether they see these `[kind, record]` pairs.
export const reachFor = async (db, member, pairs) => {
  const jobs = pairs.filter(([kind]) => kind === 'jobs').map(([, job]) => job);
  const isKnown = reachOver(member, jobs);
  const wanted = {};
  for (const [kind, record] of pairs) {
    for (const [jobField, value] of jobsDeciding(member, kind, record)) {
      if (!isKnown(jobField, value)) {
        (wanted[jobField] ??= []).push(value);
      }
    }
  }
  const found = [jobs];
  for (const [jobField, values] of Object.entries(wanted)) {
    found.push(
      await recordsAmong(db, member.businessId, 'jobs', jobField, values),
    );
  }
  return reachOver(member, found.flat());
};

export const needVisible = async (db, member, kind, pathId) => {
  demandReadable(member, kind);
  const id = recordIdFrom(kind, pathId);
  const record = await recordById(db, member.businessId, kind, id);
  if (
    !record ||
    !maySee(member, kind, record, await reachFor(db, member, [[kind, record]]))
  ) {
    throw notFound(kind, member);
  }
  return record;
};
