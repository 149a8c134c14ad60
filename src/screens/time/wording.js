// How a time entry is written.
import {formatInstant} from '~domain/calendar/calendar';
import {startText, timesText} from '~domain/schedule/wording';
import {exactDurationText} from '~domain/time/timesheet';

export const GENERAL_TIME = 'General time';

// A technician keeps their time on a job that they have left.
export const workName = (jobId, jobs) =>
  jobId ? (jobs.get(jobId)?.title ?? 'An earlier job') : GENERAL_TIME;

// "8:00 – 10:30 AM" or "Since 8:00 AM", with the first weekday if asked.
export const entryTimesText = (entry, zone, {withDay} = {}) => {
  const day = withDay ? formatInstant(entry.startAt, zone, 'ddd ') : '';
  return entry.endAt
    ? day + timesText(entry, zone)
    : `Since ${day}${startText(entry.startAt, zone)}`;
};

// "Boiler (9:00 AM – 4:00 PM) and 2 more"
export const overlappedText = (entry, jobs, zone, more = 0) =>
  `${workName(entry.jobId, jobs)} (${entryTimesText(entry, zone)})${more ? ` and ${more} more` : ''}`;

export const costedAs = (ms, hourly) =>
  `${exactDurationText(ms)} at ${hourly} an hour`;
