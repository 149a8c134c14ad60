// Which records a device holds, so that it works with no signal.
import {addDays} from '../calendar/calendar.js';
import {isOpenJob} from '../jobs/jobStatus.js';
import {KINDS} from './kinds.js';

// A quarter, and a day's slack for time zones.
const RECENT_DAYS = 93;

export const recentSince = now => addDays(now.slice(0, 10), -RECENT_DAYS);

// The field that says how recent a record is. Where it is null, the record is still running.
export const lastDatedField = kind => {
  const {startField, endField} = KINDS[kind].dated;
  return endField ?? startField;
};

const isWaiting = ({heldWhile}, record) =>
  !!heldWhile &&
  Object.entries(heldWhile).every(([field, value]) => record[field] === value);

// Whether a device keeps it even without its job.
export const isHeldAlone = (kind, record, since) =>
  (record[lastDatedField(kind)] ?? since) >= since ||
  isWaiting(KINDS[kind], record);

// Some device may lack this job, so its next change must bring all of it.
export const isDormant = (job, since) =>
  !isOpenJob(job) && job.touchedOn < since;

// A technician's copy has no `settled`: billing keeps nothing on their device.
export const isJobHeld = (job, since) =>
  !isDormant(job, since) || job.settled === false;
