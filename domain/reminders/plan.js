// What the rules will do next. The server acts on this list, and the owner reads it.
import {groupedBy} from '../financials/rows.js';
import {mapById} from '../records/lists.js';
import {firstSendingDay, latestOf} from './daytime.js';
import {nextOverdueReminder} from './overdue.js';
import {isRunning, whyHeld} from './turns.js';
import {nextVisitReminder} from './visits.js';

export const nextTurn = ({business, customer, job, repeat}, now) => {
  if (!isRunning(repeat, job)) {
    return null;
  }
  const day = latestOf(repeat.nextOn, firstSendingDay(business, now));
  const heldBecause = whyHeld({business, customer, repeat}, day);
  return {day, heldBecause, isDraft: !repeat.sends || !!heldBecause};
};

// Takes the business and a list of each kind. Each item has a `type`, the `id` of its
// job, repeating invoice or customer, a `day` and a `customer`. Within a day, what
// cannot wait comes first.
export const planOf = ({business, ...lists}, now) => {
  const customers = mapById(lists.customers);
  const jobs = mapById(lists.jobs);
  const visitsOf = groupedBy(lists.visits, 'jobId');
  const invoicesOf = groupedBy(lists.invoices, 'customerId');
  const item = (type, {id}, nextOf, records) => {
    const next = nextOf({business, ...records}, now);
    return next ? {type, id, ...records, ...next} : [];
  };
  const about = job => ({job, customer: customers.get(job?.customerId)});
  return [
    ...lists.jobs.flatMap(job =>
      item('visit', job, nextVisitReminder, {
        ...about(job),
        visits: visitsOf(job.id),
      }),
    ),
    ...lists.repeatingInvoices.flatMap(repeat =>
      item('turn', repeat, nextTurn, {
        ...about(jobs.get(repeat.jobId)),
        repeat,
      }),
    ),
    ...(business.overdueReminderDays.length ? lists.customers : []).flatMap(
      customer =>
        item('overdue', customer, nextOverdueReminder, {
          customer,
          invoices: invoicesOf(customer.id),
        }),
    ),
  ].sort((a, b) => a.day.localeCompare(b.day));
};
