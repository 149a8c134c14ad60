// Emailing a customer about what is overdue. The letter reads the invoices when it leaves.
import {isOverdue, UNPAID_STATUSES} from '../../billing/invoicing.js';
import {dayOf} from '../../calendar/calendar.js';
import {LIMITS} from '../../limits.js';
import {MAIL_INPUTS, recipientOf} from '../../paper/mailInputs.js';
import {REMINDERS_SINCE} from '../../reminders/fields.js';
import {isRemindedOn} from '../../reminders/overdue.js';
import {idField, listField} from '../../schemas/fields.js';
import {json} from '../fieldTypes.js';
import {predatesRestore} from '../restores.js';

// By status, so that a regular customer's years of paid invoices are not read.
export function* unpaidInvoicesOf(books, customerId) {
  const unpaid = [];
  for (const status of UNPAID_STATUSES) {
    unpaid.push(...(yield* books.where('invoices', {customerId, status})));
  }
  return unpaid;
}

// What was paid or chased meanwhile is passed over.
export function* remind(books, id, {invoiceIds, email, message}) {
  const {at, business} = books;
  const customer = yield* books.need('customers', id);
  const to = recipientOf(email || true, customer);
  const today = dayOf(at, business.timeZone);
  const chosen = (yield* unpaidInvoicesOf(books, id)).filter(
    invoice =>
      isOverdue(invoice, today) && (invoiceIds?.includes(invoice.id) ?? true),
  );
  if (chosen.every(invoice => isRemindedOn(invoice, today, to, business))) {
    return;
  }
  // Before a restore, the server most likely sent this very email.
  const state = predatesRestore(business, at) ? 'unknown' : 'queued';
  for (const invoice of chosen) {
    books.change('invoices', invoice.id, {reminder: {to, at, state}});
  }
  if (state === 'queued') {
    books.effects.push({
      type: 'remindOverdue',
      customerId: id,
      invoiceIds: chosen.map(invoice => invoice.id),
      to,
      at,
      message,
    });
  }
}

export const REMIND = {
  since: REMINDERS_SINCE,
  ability: 'billing',
  inputs: {
    ...MAIL_INPUTS,
    // Left out, all that are overdue.
    invoiceIds: json({
      label: false,
      schema: listField(idField().required('Give an id.'), LIMITS.batchWrites),
    }),
  },
  run: remind,
  title: ({subject}) => ['Payment reminder to', subject],
};
