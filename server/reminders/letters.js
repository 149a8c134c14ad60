// Reminders of overdue invoices and of tomorrow's visit. Each says what is true when it leaves.
import {invoiceTitle} from '../../domain/billing/invoiceWording.js';
import {
  isOverdue,
  outstandingOf,
  partiesOf,
} from '../../domain/billing/invoicing.js';
import {dayOf} from '../../domain/calendar/calendar.js';
import {localWordsOf} from '../../domain/paper/localWords.js';
import {whyRulesWait} from '../../domain/reminders/daytime.js';
import {takesReminders, USUAL_MESSAGE} from '../../domain/reminders/overdue.js';
import {businessById, recordById, recordsAmong} from '../db/records.js';
import {storedInvoicePaper} from '../invoices/pdf.js';
import {isReplaced, reportDeliveryOn} from '../paper/delivery.js';
import {customerLetter} from '../paper/letter.js';
import {composeVisitLetter} from '../visits/letter.js';

const MOST_ATTACHED = 10;

// A rule's mail that an outage held up still leaves only when the rules may send.
export const inDaytime = letter => ({
  ...letter,
  compose: async (server, mail) => {
    const business =
      mail.details.byRule && (await businessById(server.db, mail.businessId));
    const reason = business && whyRulesWait(business, server.clock.now());
    if (reason) {
      throw Object.assign(new Error(reason), {isEarly: true});
    }
    return letter.compose(server, mail);
  },
});

const stillTakes = (customer, {recipient}) =>
  takesReminders(customer) && customer.email === recipient;

const lineOf = (invoice, {money, day}) => {
  const {frozen, balance, total, dueDate} = invoice;
  const work = frozen.job?.title ? `, ${frozen.job.title}` : '';
  const part = balance === total ? '' : ` left of ${money(total)}`;
  return `${invoiceTitle(invoice)}${work}: ${money(balance)}${part}, due on ${day(dueDate)}`;
};

const composeOverdue = async (server, mail) => {
  const {db, clock} = server;
  const {businessId, details} = mail;
  const [business, customer, named] = await Promise.all([
    businessById(db, businessId),
    recordById(db, businessId, 'customers', details.customerId),
    recordsAmong(db, businessId, 'invoices', 'id', details.invoiceIds),
  ]);
  const today = dayOf(clock.now(), business.timeZone);
  const invoices = named
    .filter(each => !isReplaced({delivery: each.reminder}, mail))
    .filter(each => isOverdue(each, today))
    .sort((a, b) => (a.dueDate + a.number < b.dueDate + b.number ? -1 : 1));
  const isCalledOff =
    details.byRule &&
    !(business.overdueReminderDays.length && stillTakes(customer, mail));
  if (!invoices.length || isCalledOff) {
    return null;
  }
  const parties = partiesOf({business, customer});
  const words = localWordsOf(parties, invoices[0].currency);
  const {length} = invoices;
  const papers = [];
  for (const invoice of invoices.slice(0, MOST_ATTACHED)) {
    papers.push(await storedInvoicePaper(db, invoice));
  }
  const instructions = business.paymentInstructions;
  return customerLetter(server, mail, {
    parties,
    title: `Reminder: overdue ${length > 1 ? 'invoices' : `invoice ${invoices[0].number}`}`,
    paragraphs: [
      !details.message && USUAL_MESSAGE,
      invoices.map(invoice => lineOf(invoice, words)).join('\n'),
      `Total overdue: ${words.money(outstandingOf(invoices))}`,
      length > MOST_ATTACHED && `The oldest ${MOST_ATTACHED} are attached.`,
      instructions && `How to pay:\n${instructions}`,
    ],
    papers,
  });
};

const composeVisits = composeVisitLetter({
  choose: (coming, {job, customer, business, mail}) =>
    business.remindsOfVisits &&
    stillTakes(customer, mail) &&
    !isReplaced({delivery: job.reminder}, mail)
      ? coming.filter(
          ({startAt}) =>
            dayOf(startAt, business.timeZone) === mail.details.about,
        )
      : [],
  words: ({title}) => ({
    title: 'Reminder: a visit',
    opening: `This is a reminder that we are coming for ${title}:`,
  }),
});

export const REMINDER_LETTERS = {
  remindOverdue: inDaytime({
    compose: composeOverdue,
    report: reportDeliveryOn('invoices', 'invoiceIds', 'reminder'),
  }),
  remindOfVisit: inDaytime({
    compose: composeVisits,
    report: reportDeliveryOn('jobs', 'jobId', 'reminder'),
  }),
};
