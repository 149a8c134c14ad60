// Visits as the customer knows them, and the words that tell them.
import {dayOf} from '../calendar/calendar.js';
import {firstFew} from '../records/lists.js';
import {byStart} from './wallTime.js';
import {whenText} from './wording.js';

// A crew that is on a job together is one appointment. Each has the `id` of its first visit.
export const appointmentsOf = visits => {
  const appointments = [];
  const latest = new Map();
  for (const {id, jobId, startAt, endAt} of [...visits].sort(byStart)) {
    const last = latest.get(jobId);
    if (last && startAt < last.endAt) {
      last.endAt = endAt > last.endAt ? endAt : last.endAt;
    } else {
      latest.set(jobId, {id, jobId, startAt, endAt});
      appointments.push(latest.get(jobId));
    }
  }
  return appointments;
};

// Those of a job that have not ended. A cancelled job has none.
export const comingAppointments = (job, jobVisits, now) =>
  job.status === 'cancelled'
    ? []
    : appointmentsOf(jobVisits).filter(({endAt}) => endAt > now);

const MOST_IN_A_TEXT = 3;

// A plain hyphen keeps a text in the basic alphabet, where it costs half as much.
const timesIn = (appointments, zone, now) =>
  firstFew(appointments, MOST_IN_A_TEXT, each =>
    whenText(each, zone, dayOf(now, zone)).replace('–', '-'),
  ).join('; ');

const NEWS = {
  booked: (work, times) => `We have you booked for ${work}: ${times}.`,
  moved: (work, times) =>
    `We have had to move your visit for ${work}. It is now ${times}. Let us know if that does not suit.`,
  onMyWay: work => `I am on my way to you now for ${work}.`,
};

// `occasion` is 'booked', 'moved' or 'onMyWay'. `jobs` is anything with `get(id)`.
export const textAbout = (occasion, visits, {jobs, business, sender, now}) => {
  const titles = new Set(visits.map(({jobId}) => jobs.get(jobId).title));
  const news = NEWS[occasion](
    [...titles].join(' and '),
    timesIn(appointmentsOf(visits), business.timeZone, now),
  );
  return `Hello, this is ${sender} from ${business.name.replace(/\.$/, '')}. ${news}`;
};
