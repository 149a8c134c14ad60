// Which reminders a phone should be holding for one person's visits.
import {addMs, MINUTE_MS} from '../calendar/calendar.js';
import {isOnSchedule} from './days.js';
import {whenText} from './wording.js';

// iOS keeps 64 pending notifications and drops the rest without a word.
const MOST_REMINDERS = 60;

const SHORT_NOTICE_MINUTES = [30, 10];

const idOf = (visit, at) => `${visit.id}@${at}`;

// A visit that was booked, changed or first heard of within the lead time gets a shorter one.
const dueAt = (visit, {leadMinutes, now, held}) => {
  const before = minutes => addMs(visit.startAt, -minutes * MINUTE_MS);
  const isInTime = at =>
    at > visit.updatedAt && (at > now || held.includes(idOf(visit, at)));
  return (
    [leadMinutes, ...SHORT_NOTICE_MINUTES].map(before).find(isInTime) ??
    before(leadMinutes)
  );
};

// A reminder stays in the plan until its visit starts, so that one which Android
// delivers late is not withdrawn first. Its id changes whenever its time does.
// `held` has the ids of the last plan, which tell what the phone knew in time.
export const planReminders = ({
  visits,
  jobs,
  leadMinutes,
  now,
  timeZone,
  held = [],
}) =>
  visits
    .filter(visit => visit.startAt > now && isOnSchedule(visit, jobs))
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
    .slice(0, MOST_REMINDERS)
    .map(visit => {
      const job = jobs.get(visit.jobId);
      const at = dueAt(visit, {leadMinutes, now, held});
      return {
        id: idOf(visit, at),
        at,
        jobId: job.id,
        title: job.title,
        body: [whenText(visit, timeZone), job.address]
          .filter(Boolean)
          .join(' · '),
      };
    });
