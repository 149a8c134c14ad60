// The email that carries an invoice.
import {
  howToPay,
  invoiceTitle,
  replacementNoteOf,
} from '../../domain/billing/invoiceWording.js';
import {
  isOverdue,
  isUnpaid,
  isWrittenOff,
} from '../../domain/billing/invoicing.js';
import {dayOf} from '../../domain/calendar/calendar.js';
import {localWordsOf} from '../../domain/paper/localWords.js';
import {businessById, recordById} from '../db/records.js';
import {reportToMail} from '../jobReports/paper.js';
import {isReplaced, reportDeliveryOn} from '../paper/delivery.js';
import {customerLetter} from '../paper/letter.js';
import {storedInvoicePaper} from './pdf.js';

const paragraphsOf = (invoice, today, hasReport) => {
  const {money, day} = localWordsOf(invoice.frozen, invoice.currency);
  const due = day(invoice.dueDate);
  const when = isOverdue(invoice, today)
    ? `, which was due on ${due}`
    : ` by ${due}`;
  const settled = isWrittenOff(invoice)
    ? 'Nothing more is due.'
    : 'Paid in full. Thank you.';
  const standing = isUnpaid(invoice)
    ? `Balance due: ${money(invoice.balance)}${when}`
    : settled;
  const instructions = howToPay(invoice, invoice.frozen);
  return [
    `${invoiceTitle(invoice)} for ${invoice.frozen.job.title} is attached${hasReport ? ', with a report of the work' : ''}.`,
    replacementNoteOf(invoice),
    `Total: ${money(invoice.total)}\n${standing}`,
    instructions && `How to pay:\n${instructions}`,
  ];
};

const compose = async (server, mail) => {
  const {db, clock} = server;
  const {businessId, details} = mail;
  const invoice = await recordById(
    db,
    businessId,
    'invoices',
    details.invoiceId,
  );
  if (!invoice || invoice.status === 'void' || isReplaced(invoice, mail)) {
    return null;
  }
  const job =
    details.include &&
    (await recordById(db, businessId, 'jobs', invoice.jobId));
  // The job may have gone to another customer since.
  const report =
    job?.customerId === invoice.customerId &&
    (await reportToMail(server, mail, job)).paper;
  const {timeZone} = await businessById(db, businessId);
  return customerLetter(server, mail, {
    parties: invoice.frozen,
    title: invoiceTitle(invoice),
    paragraphs: paragraphsOf(invoice, dayOf(clock.now(), timeZone), !!report),
    papers: [await storedInvoicePaper(db, invoice), report].filter(Boolean),
  });
};

export const invoiceLetter = {
  compose,
  report: reportDeliveryOn('invoices', 'invoiceId'),
};
