// What each role may do and see. The app hides by this table; the server refuses by it.
import {Refusal} from '../refusals.js';
import {subscriptionStateAt} from '../subscription/subscription.js';
import {KIND_NAMES, KINDS, PRIVATE_FIELDS} from './kinds.js';

const OFFICE = ['owner', 'manager'];
export const ROLES = [...OFFICE, 'technician'];

const ABILITIES = {
  work: ROLES,
  runJobs: OFFICE,
  billing: OFFICE,
  reports: OFFICE,
  manageTeam: OFFICE,
  manageBusiness: OFFICE,
  manageSubscription: ['owner'],
  resumeNumbering: ['owner'],
};

export const can = (member, ability) =>
  ABILITIES[ability].includes(member.role);

export const demand = (member, ability) => {
  if (!can(member, ability)) {
    throw new Refusal('forbidden');
  }
};

export const isOffice = member => OFFICE.includes(member.role);

const everyRow = () => true;

// A kind that is missing here is closed to technicians. `reach` tells whether
// they are on a job (`onJob`), or on one of a customer's jobs (`serves`).
const TECHNICIAN = {
  business: {
    sees: everyRow,
    only: [
      'id',
      'name',
      'phone',
      'address',
      'country',
      'timeZone',
      'currency',
      'trialEndsAt',
      'plan',
      'planPeriod',
      'subscriptionState',
      'graceStartedAt',
      'restoredAt',
      'createdAt',
    ],
  },
  members: {
    sees: everyRow,
    only: ['id', 'businessId', 'name', 'role', 'status', 'createdAt'],
  },
  customers: {
    sees: (customer, me, reach) => reach.serves(customer.id),
    only: ['id', 'businessId', 'name', 'phoneE164', 'address'],
  },
  jobs: {
    sees: (job, me) => job.assigneeIds.includes(me),
    never: ['quotedAmount', 'noInvoiceNeeded', 'settled'],
  },
  visits: {
    sees: (visit, me, reach) =>
      visit.assigneeId === me && reach.onJob(visit.jobId),
  },
  timeEntries: {
    sees: (entry, me) => entry.memberId === me,
    never: ['laborRate'],
  },
  documents: {
    sees: (document, me, reach) =>
      document.kind === 'receipt'
        ? document.createdBy === me
        : !document.officeOnly &&
          (document.createdBy === me || reach.onJob(document.jobId)),
  },
  expenses: {sees: (expense, me) => expense.createdBy === me},
};

export const mayRead = (member, kind) => isOffice(member) || kind in TECHNICIAN;

export const maySee = (member, kind, record, reach) =>
  isOffice(member) || !!TECHNICIAN[kind]?.sees(record, member.id, reach);

// What a technician's `reach` is, given the jobs that might be in it.
export const reachOver = (member, jobs) => {
  const own = jobs.filter(job => job.assigneeIds.includes(member.id));
  const jobIds = new Set(own.map(job => job.id));
  const customerIds = new Set(own.map(job => job.customerId));
  return {onJob: id => jobIds.has(id), serves: id => customerIds.has(id)};
};

const fieldsByKind = cutOf =>
  Object.fromEntries(
    KIND_NAMES.map(kind => {
      const {only = Object.keys(KINDS[kind].fields), never = []} = cutOf(kind);
      const hidden = [...never, ...PRIVATE_FIELDS];
      return [kind, only.filter(field => !hidden.includes(field))];
    }),
  );

const OFFICE_FIELDS = fieldsByKind(() => ({}));
const TECHNICIAN_FIELDS = fieldsByKind(
  kind => TECHNICIAN[kind] ?? {only: ['id']},
);

export const readableFields = (member, kind) =>
  (isOffice(member) ? OFFICE_FIELDS : TECHNICIAN_FIELDS)[kind];

// The record as this member may have it.
export const present = (member, kind, record, now) => {
  const shown = {};
  for (const field of readableFields(member, kind)) {
    shown[field] = record[field];
  }
  if (kind === 'business') {
    shown.subscriptionState = subscriptionStateAt(record, now);
  }
  return shown;
};
