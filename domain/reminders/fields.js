// What reminders and repeating invoices add to other kinds.
import {flag, instant, json} from '../records/fieldTypes.js';
import {integerField, listField} from '../schemas/fields.js';

export const REMINDERS_SINCE = 24;
const since = REMINDERS_SINCE;

export const RULE_FIELDS = {
  // Days after the due date. With none, the rule is off.
  overdueReminderDays: json({
    label: 'Days overdue to remind at',
    schema: listField(integerField(1, 365).required('Give a number.'), 10),
    default: [],
    since,
  }),
  remindsOfVisits: flag({label: 'Remind customers of visits', since}),
};

export const RULE_STATE = {overdueRuleSince: instant({since})};

export const LEFT_OUT = {
  noReminders: flag({label: 'No automatic reminders', since}),
};

// The latest one, noted as a `delivery` is. A job's also has the day that it was `about`.
export const REMINDED = {reminder: json({since})};

export const TURN_FIELDS = {
  // `{repeatingInvoiceId, day, heldBecause}`, on an invoice that a repeating one made.
  turn: json({since}),
  onTopOfQuote: flag({since}),
};
