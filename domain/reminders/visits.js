// When a customer is reminded of a visit.
import {addDays, dayOf} from '../calendar/calendar.js';
import {comingAppointments} from '../schedule/appointments.js';
import {firstSendingDay, restoreDayOf} from './daytime.js';
import {standsFor, takesReminders} from './overdue.js';

// The rule's next mail about a job, as `{day, about, startAt}`, or null. `about` is the
// visit's day. Work that runs on for days in a row is announced once.
export const nextVisitReminder = ({business, customer, job, visits}, now) => {
  if (!business.remindsOfVisits || !takesReminders(customer)) {
    return null;
  }
  const dayOfVisit = ({startAt}) => dayOf(startAt, business.timeZone);
  const worked = new Set(visits.map(dayOfVisit));
  const told = standsFor(job.reminder, customer) && job.reminder.about;
  const earliest = firstSendingDay(business, now);
  for (const {startAt} of comingAppointments(job, visits, now)) {
    const about = dayOfVisit({startAt});
    const day = addDays(about, -1);
    if (
      day >= earliest &&
      day > restoreDayOf(business) &&
      about !== told &&
      !worked.has(day)
    ) {
      return {day, about, startAt};
    }
  }
  return null;
};
