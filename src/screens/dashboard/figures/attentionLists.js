// The lists behind Needs attention. lists.js describes a list.
import {
  jobsLeftOpen,
  jobsToInvoice,
  jobsWithNoVisit,
  leadsToBook,
  missedVisits,
  paymentsOnVoids,
  servicesDue,
  shiftsToReview,
} from '~domain/jobs/attention';
import {jobsWrappedUpAs} from '~domain/jobs/wrapUps';
import {
  anotherVisitLook,
  leftOpenLook,
  missedVisitLook,
  serviceLook,
  shiftLook,
  strayPaymentLook,
  unbilledJobLook,
  unbookedJobLook,
  workDoneLook,
} from './rowLooks';
import {counting, summing} from './selectors';

export const ATTENTION_LISTS = {
  workDone: {
    title: 'Work done',
    about: 'Finished, says the crew',
    noun: 'job',
    look: workDoneLook,
    select: counting(['jobs', 'visits', 'wrapUps'], jobsWrappedUpAs('done')),
  },
  anotherVisit: {
    title: 'Needs another visit',
    about: 'Not finished, and not booked again',
    noun: 'job',
    look: anotherVisitLook,
    select: counting(
      ['jobs', 'visits', 'wrapUps'],
      jobsWrappedUpAs('another_visit'),
    ),
  },
  toInvoice: {
    title: 'To be invoiced',
    about: 'What is left of each quote',
    noun: 'job',
    look: unbilledJobLook,
    select: summing(['jobs', 'invoices'], jobsToInvoice),
  },
  onVoids: {
    title: 'Left on void invoices',
    about: 'Payments to move or refund',
    noun: 'payment',
    look: strayPaymentLook,
    select: summing(['payments'], paymentsOnVoids),
  },
  leads: {
    title: 'Leads not booked',
    noun: 'lead',
    look: unbookedJobLook,
    select: counting(['jobs', 'visits', 'quotes', 'now', 'today'], leadsToBook),
  },
  missed: {
    title: 'Visits not started',
    about: 'Past, on jobs that never started',
    noun: 'visit',
    look: missedVisitLook,
    select: counting(
      ['jobs', 'visits', 'timeEntries', 'wrapUps', 'now'],
      missedVisits,
    ),
  },
  leftOpen: {
    title: 'Started, no next visit',
    about: 'Complete each job, or book a visit',
    noun: 'job',
    look: leftOpenLook,
    select: counting(
      ['jobs', 'visits', 'timeEntries', 'wrapUps', 'now'],
      jobsLeftOpen,
    ),
  },
  noVisit: {
    title: 'Scheduled, with no visit',
    about: 'Nobody is booked to go',
    noun: 'job',
    look: unbookedJobLook,
    select: counting(
      ['jobs', 'visits', 'timeEntries', 'wrapUps', 'now'],
      jobsWithNoVisit,
    ),
  },
  servicesDue: {
    title: 'Services due',
    about: 'Now, or within a month',
    noun: 'service',
    look: serviceLook,
    select: counting(['jobs', 'visits', 'now'], servicesDue),
  },
  longShifts: {
    title: 'Shifts to review',
    about: 'Very long, overlapping or mistimed',
    noun: 'shift',
    needs: 'work',
    look: shiftLook,
    select: counting(['members', 'timeEntries', 'now'], shiftsToReview),
  },
};
