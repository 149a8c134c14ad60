// What a member may see, applied to rows. The rule itself is domain/permissions.js;
// the SQL here only narrows a list to it, so that pages come out full.
import {notFound} from '../../domain/books.js';
import {
  isOffice,
  mayRead,
  maySee,
  reachOver,
} from '../../domain/permissions.js';
import {Refusal} from '../../domain/refusals.js';
import {recordById, recordsAmong, selectRecords} from '../db/records.js';
import {recordIdFrom} from './recordId.js';

const assigned = member => ['assigneeIds', 'like', `%${member.id}%`];

const TECHNICIAN_FILTERS = {
  customers: (eb, me, ownJobs) => eb('id', 'in', ownJobs('customerId')),
  jobs: (eb, me) => eb(...assigned(me)),
  visits: (eb, me, ownJobs) =>
    eb('assigneeId', '=', me.id).and('jobId', 'in', ownJobs('id')),
  timeEntries: (eb, me) => eb('memberId', '=', me.id),
  expenses: (eb, me) => eb('createdBy', '=', me.id),
  documents: (eb, me, ownJobs) =>
    eb.or([
      eb('kind', '=', 'receipt').and('createdBy', '=', me.id),
      eb.and([
        eb('kind', '!=', 'receipt'),
        eb('officeOnly', '=', 0),
        eb('createdBy', '=', me.id).or('jobId', 'in', ownJobs('id')),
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
  const ownJobs = field =>
    selectRecords(db, member.businessId, 'jobs', [field]).where(
      ...assigned(member),
    );
  return filter ? query.where(eb => filter(eb, member, ownJobs)) : query;
};

// The jobs that decide whether a technician sees these `[kind, record]` pairs.
export const jobsBehind = async (db, member, pairs) => {
  if (isOffice(member)) {
    return [];
  }
  const jobIds = pairs.map(([, record]) => record.jobId);
  const customerIds = pairs
    .filter(([kind]) => kind === 'customers')
    .map(([, customer]) => customer.id);
  const among = (field, ids) =>
    recordsAmong(db, member.businessId, 'jobs', field, ids);
  return [
    ...(await among('id', jobIds)),
    ...(await among('customerId', customerIds)),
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
