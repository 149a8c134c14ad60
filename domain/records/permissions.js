// What each role may do and see. The app hides by this; the server refuses by it.
// A technician gets only what a kind's declaration opens by name.
import {Refusal} from '../refusals.js';
import {KINDS} from './kinds.js';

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
  downloadEverything: ['owner'],
};

export const can = (member, ability) =>
  ABILITIES[ability].includes(member.role);

export const demand = (member, ability) => {
  if (!can(member, ability)) {
    throw new Refusal('forbidden');
  }
};

export const isOffice = member => OFFICE.includes(member.role);

export const mayRead = (member, kind) =>
  isOffice(member) || !!KINDS[kind].technician;

export const readableFields = (member, kind) =>
  isOffice(member)
    ? KINDS[kind].publicFields
    : (KINDS[kind].technician?.fields ?? ['id']);

// Nobody writes a kind or a field that they may not read.
export const demandWritable = (member, {kind, verb, ability}, body) => {
  demand(member, ability);
  const isClosed = field =>
    body?.[field] !== undefined &&
    !readableFields(member, kind).includes(field);
  if (
    !mayRead(member, kind) ||
    Object.keys(KINDS[kind].written[verb] ?? {}).some(isClosed)
  ) {
    throw new Refusal('forbidden');
  }
};

// The jobs that decide whether a member sees a record, each as `[jobField, value]`.
export const jobsDeciding = (member, kind, record) =>
  isOffice(member)
    ? []
    : (KINDS[kind].technician?.rows.jobLinks ?? [])
        .map(({jobField, field}) => [jobField, record[field]])
        .filter(([, value]) => value);

// Gives `reach(jobField, value)`: whether the member is on one of `jobs` with that value.
export const reachOver = (member, jobs) => {
  const own = jobs.filter(job => job.assigneeIds.includes(member.id));
  const values = {};
  return (jobField, value) =>
    (values[jobField] ??= new Set(own.map(job => job[jobField]))).has(value);
};

export const maySee = (member, kind, record, reach) =>
  isOffice(member) ||
  !!KINDS[kind].technician?.rows.holds(record, member.id, reach);

// The record as this member may have it.
export const present = (member, kind, record, now) => {
  const current = KINDS[kind].asOf(record, now);
  const shown = {};
  for (const field of readableFields(member, kind)) {
    shown[field] = current[field];
  }
  return shown;
};
