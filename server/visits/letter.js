// The email that tells a customer when we are coming, with a file for their calendar.
import {partiesOf} from '../../domain/billing/invoicing.js';
import {dayOf, formatDay} from '../../domain/calendar/calendar.js';
import {localWordsOf} from '../../domain/paper/localWords.js';
import {firstFew} from '../../domain/records/lists.js';
import {comingAppointments} from '../../domain/schedule/appointments.js';
import {timesText} from '../../domain/schedule/wording.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';
import {isReplaced, reportDeliveryOn} from '../paper/delivery.js';
import {customerLetter} from '../paper/letter.js';

const MOST_LISTED = 15;
const MOST_ATTACHED = 400;
const FIRST_SEQUENCE_AT = Date.UTC(2025, 0);

const oneLine = text => text.replace(/\s+/g, ' ');

// A later file's events have the same ids and a higher sequence, so a calendar can move them.
const calendarFileOf = async (appointments, {business, job}, {now, host}) => {
  const {createEvents} = await import('ics');
  const {error, value} = createEvents(
    appointments.slice(0, MOST_ATTACHED).map(({id, startAt, endAt}) => ({
      uid: `${id}@${host}`,
      sequence: Math.max(
        0,
        Math.floor((Date.parse(now) - FIRST_SEQUENCE_AT) / 1000),
      ),
      timestamp: Date.parse(now),
      start: Date.parse(startAt),
      end: Date.parse(endAt),
      title: oneLine(`${business.name}: ${job.title}`),
      location: oneLine(job.address),
      description: oneLine(`To change this visit, call ${business.phone}.`),
      status: 'CONFIRMED',
    })),
    {productId: 'Field Service', method: 'PUBLISH'},
  );
  if (error) {
    throw error;
  }
  return {
    filename: 'visits.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: value,
  };
};

const listOf = (appointments, parties, {currency, timeZone}) => {
  const {day} = localWordsOf(parties, currency);
  return firstFew(appointments, MOST_LISTED, each => {
    const on = dayOf(each.startAt, timeZone);
    return `${formatDay(on, 'ddd')}, ${day(on)}, ${timesText(each, timeZone)}`;
  }).join('\n');
};

// Gives a letter's `compose`, for a mail whose details have a `jobId`. It tells the job's
// appointments as they stand when it leaves, and with none left it is dropped.
// `choose(coming, {job, customer, business, mail})` narrows them, and `words(job)` gives `{title, opening}`.
export const composeVisitLetter =
  ({choose, words}) =>
  async (server, mail) => {
    const {db, clock, publicUrl} = server;
    const {businessId, details} = mail;
    const job = await recordById(db, businessId, 'jobs', details.jobId);
    if (!job) {
      return null;
    }
    const now = clock.now();
    const [business, customer, visits] = await Promise.all([
      businessById(db, businessId),
      recordById(db, businessId, 'customers', job.customerId),
      recordsWhere(db, businessId, 'visits', {jobId: job.id}),
    ]);
    const coming = comingAppointments(job, visits, now);
    const appointments = choose(coming, {job, customer, business, mail});
    if (!appointments.length) {
      return null;
    }
    const parties = partiesOf({business, customer, job});
    const {title, opening} = words(job);
    const letter = await customerLetter(server, mail, {
      parties,
      title,
      paragraphs: [
        opening,
        listOf(appointments, parties, business),
        job.address && `Address: ${job.address}`,
        'Open the attached file to add this to your calendar.',
      ],
      papers: [],
    });
    const host = new URL(publicUrl).hostname;
    return {
      ...letter,
      attachments: [await calendarFileOf(appointments, parties, {now, host})],
    };
  };

export const confirmationLetter = {
  compose: composeVisitLetter({
    // The address was chosen for that customer, and must not get another's visits.
    choose: (coming, {job, mail}) =>
      isReplaced(job, mail) || job.customerId !== mail.details.customerId
        ? []
        : coming,
    words: ({title}) => ({
      title: 'Booking confirmation',
      opening: `We have you booked for ${title}:`,
    }),
  }),
  report: reportDeliveryOn('jobs', 'jobId'),
};
