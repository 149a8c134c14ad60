// What a member may see, applied to rows. The rule itself is domain/permissions.js;
// the SQL here only narrows a list to it, so that pages come out full.
import {sql} from 'kysely';
import {notFound} from '../../domain/records/books.js';
import {
  isOffice,
  mayRead,
  maySee,
  reachOver,
} from '../../domain/records/permissions.js';
import {Refusal} from '../../domain/refusals.js';
import {recordById, recordsAmong, selectRecords} from '../db/records.js';
import {recordIdFrom} from './recordId.js';

// In a prepared statement a plain value is taken for a name.
const RECEIPT = sql.lit('receipt');

const naming = member => sql`'%' || ${member.id} || '%'`;

// These ask about one row's jobs at a time, so a page costs the same in any year.
const assigneesWhere = (eb, {businessId}, jobColumn, column) =>
  eb
    .selectFrom('jobs')
    .select('assigneeIds')
    .where('jobs.businessId', '=', businessId)
    .whereRef(`jobs.${jobColumn}`, '=', column);

const onOwnJob = (eb, me, kind) =>
  eb(assigneesWhere(eb, me, 'id', `${kind}.jobId`), 'like', naming(me));

const TECHNICIAN_FILTERS = {
  customers: (eb, me) =>
    eb.exists(
      assigneesWhere(eb, me, 'customerId', 'customers.id').where(
        'assigneeIds',
        'like',
        naming(me),
      ),
    ),
  jobs: (eb, me) => eb('assigneeIds', 'like', naming(me)),
  visits: (eb, me) =>
    eb('assigneeId', '=', me.id).and(onOwnJob(eb, me, 'visits')),
  timeEntries: (eb, me) => eb('memberId', '=', me.id),
  expenses: (eb, me) => eb('createdBy', '=', me.id),
  documents: (eb, me) =>
    eb.or([
      eb('kind', '=', RECEIPT).and('createdBy', '=', me.id),
      eb.and([
        eb('kind', '!=', RECEIPT),
        eb('officeOnly', '=', sql.lit(0)),
        eb('createdBy', '=', me.id).or(onOwnJob(eb, me, 'documents')),
      ]),
    ]),
};

export const demandReadable = (member, kind) => {
  if (!mayRead(member, kind)) {
    throw new Refusal('forbidden');
  }
};

export const selectVisible = (db, member, kind, fields) => {
  demandReadable(member, kind);
  const query = selectRecords(db, member.businessId, kind, fields);
  const filter = !isOffice(member) && TECHNICIAN_FILTERS[kind];
  return filter ? query.where(eb => filter(eb, member)) : query;
};

// The jobs that decide whether a technician sees these `[kind, record]` pairs.
export const jobsBehind = async (db, member, pairs) => {
  if (isOffice(member)) {
    return [];
  }
  const ofKind = wanted =>
    pairs.filter(([kind]) => kind === wanted).map(([, record]) => record);
  const among = (field, ids) =>
    recordsAmong(db, member.businessId, 'jobs', field, ids);
  const atHand = ofKind('jobs');
  const {onJob, serves} = reachOver(member, atHand);
  const jobIds = pairs.map(([, record]) => record.jobId);
  const customerIds = ofKind('customers').map(({id}) => id);
  return [
    ...atHand,
    ...(await among(
      'id',
      jobIds.filter(id => !onJob(id)),
    )),
    ...(await among(
      'customerId',
      customerIds.filter(id => !serves(id)),
    )),
  ];
};

export const needVisible = async (db, member, kind, pathId) => {
  demandReadable(member, kind);
  const id = recordIdFrom(kind, pathId);
  const record = await recordById(db, member.businessId, kind, id);
  const jobs = record ? await jobsBehind(db, member, [[kind, record]]) : [];
  if (!record || !maySee(member, kind, record, reachOver(member, jobs))) {
    throw notFound(kind);
  }
  return record;
};
