// When a customer is reminded of what is overdue.
import {isOverdue, isUnpaid} from '../billing/invoicing.js';
import {addDays, dayOf} from '../calendar/calendar.js';
import {firstSendingDay, latestOf, restoreDayOf} from './daytime.js';

// The rule never writes to one customer more often than this.
export const QUIET_DAYS = 7;

export const USUAL_MESSAGE =
  'Our records show this as overdue. If you have just paid, thank you.';

export const takesReminders = customer =>
  !!customer?.email && !customer.noReminders;

// One that bounced counts until the address is changed, so that it is not tried over and over.
export const standsFor = (reminder, customer) =>
  !!reminder &&
  reminder.state !== 'dropped' &&
  !(reminder.state === 'failed' && reminder.to !== customer.email);

// Two people who chase on the same day send one mail between them.
export const isRemindedOn = ({reminder}, day, to, {timeZone}) =>
  reminder?.to === to &&
  !['dropped', 'failed', 'unknown'].includes(reminder.state) &&
  dayOf(reminder.at, timeZone) >= day;

// The rule's next mail to a customer, as `{day, invoices}`, or null. One mail
// lists all that is overdue, and stands for every day of the rule that has passed.
export const nextOverdueReminder = ({business, customer, invoices}, now) => {
  const {overdueReminderDays, overdueRuleSince, restoredAt, timeZone} =
    business;
  // Until the owner is back after a restore, payments may be missing.
  if (!takesReminders(customer) || business.numberingUnconfirmed) {
    return null;
  }
  const unpaid = invoices.filter(isUnpaid);
  const lost = overdueRuleSince < restoredAt ? restoreDayOf(business) : '';
  const remindedOn = ({reminder}) =>
    standsFor(reminder, customer) ? dayOf(reminder.at, timeZone) : '';
  const dueDaysOf = invoice => {
    const covered = latestOf(remindedOn(invoice), lost);
    // One that is overdue when it is sent or imported gets a day's grace.
    const added = dayOf(latestOf(invoice.sentAt, invoice.createdAt), timeZone);
    return overdueReminderDays
      .map(days => addDays(invoice.dueDate, days))
      .filter(day => day > covered)
      .map(day => latestOf(day, addDays(added, 1)));
  };
  const [first] = unpaid.flatMap(dueDaysOf).sort();
  if (!first) {
    return null;
  }
  const last = latestOf(...unpaid.map(remindedOn));
  const day = latestOf(
    first,
    last && addDays(last, QUIET_DAYS),
    firstSendingDay(business, now),
  );
  return {day, invoices: unpaid.filter(invoice => isOverdue(invoice, day))};
};
