// Which reminders a phone should be holding for one person's visits.
import {addMs, MINUTE_MS} from '../calendar/calendar.js';
import {isOnSchedule} from './days.js';
import {whenText} from './wording.js';

// iOS keeps 64 pending notifications and drops the rest without a word.
const MOST_REMINDERS = 60;

const SHORT_NOTICE_MINUTES = [30, 10];

// A visit that was booked or changed within the lead time gets a shorter one.
const dueAt = ({startAt, updatedAt}, leadMinutes) => {
  const before = minutes => addMs(startAt, -minutes * MINUTE_MS);
  return (
    [leadMinutes, ...SHORT_NOTICE_MINUTES]
      .map(before)
      .find(at => at > updatedAt) ?? before(leadMinutes)
  );
};

// A reminder stays in the plan until its visit starts, so that one which Android
// delivers late is not withdrawn first. Its id changes whenever its time does.
export const planReminders = ({visits, jobs, leadMinutes, now, timeZone}) =>
  visits
    .filter(visit => visit.startAt > now && isOnSchedule(visit, jobs))
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))
    .slice(0, MOST_REMINDERS)
    .map(visit => {
      const job = jobs.get(visit.jobId);
      const at = dueAt(visit, leadMinutes);
      return {
        id: `${visit.id}@${at}`,
        at,
        jobId: job.id,
        title: job.title,
        body: [whenText(visit, timeZone), job.address]
          .filter(Boolean)
          .join(' · '),
      };
    });
