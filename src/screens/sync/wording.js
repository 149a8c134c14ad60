// A queued write in a contractor's words.
import {formatInvoiceNumber} from '~domain/billing/invoicing';
import {formatDay, formatInstant} from '~domain/calendar/calendar';
import {JOB_STATUS_NAMES} from '~domain/jobs/jobStatus';
import {formatMoney} from '~domain/money/money';
import {KINDS} from '~domain/records/kinds';
import {OPERATIONS} from '~domain/records/operations';
import {countOf} from '~utils/countOf';
import {WRITE_FIELDS} from './writeFields';

const {locale} = new Intl.NumberFormat().resolvedOptions();

const capitalized = text => text.charAt(0).toUpperCase() + text.slice(1);
const joined = (...parts) => parts.filter(Boolean).join(' ');

// Records are named as they stand now, or else as they were when the write was made.
const vocabularyOf = ({mentions}, tables) => {
  const {records = {}, currency = 'USD', timeZone = 'UTC'} = mentions ?? {};
  const find = (kind, id) => ({...records[id], ...tables?.[kind].get(id)});
  const money = (amount, places) =>
    formatMoney(amount, currency, {locale, places});
  const when = instant =>
    formatInstant(instant, timeZone, 'MMM D, YYYY, h:mm A');
  const forJob = jobId =>
    find('jobs', jobId).title && `for ${find('jobs', jobId).title}`;
  const fromCustomer = id =>
    find('customers', id).name && `from ${find('customers', id).name}`;
  const ofAmount = amount => amount && `of ${money(amount)}`;
  const invoice = ({number, jobId}) =>
    number ?? joined('invoice', forJob(jobId));
  const subjects = {
    business: () => 'the business details',
    members: ({name}) => joined('team member', name),
    customers: ({name}) => joined('customer', name),
    jobs: ({title}) => joined('job', title),
    visits: ({jobId}) => joined('visit', forJob(jobId)),
    timeEntries: ({jobId}) => joined('time', forJob(jobId)),
    documents: ({kind = 'document', title, expense, jobId}) =>
      joined(
        kind,
        title && `“${title}”`,
        ofAmount(expense?.amount),
        forJob(jobId),
      ),
    expenses: ({amount, jobId}) =>
      joined('expense', ofAmount(amount), forJob(jobId)),
    invoices: invoice,
    payments: ({amount, invoiceId}) =>
      joined(
        'payment',
        ofAmount(amount),
        'on',
        invoice(find('invoices', invoiceId)),
        fromCustomer(find('invoices', invoiceId).customerId),
      ),
  };
  return {find, money, when, forJob, subjects};
};

const titleOf = ({op, id, body}, {find, forJob, subjects}) => {
  const {kind, verb} = OPERATIONS[op];
  const record = {...find(kind, id), ...body};
  const subject = subjects[kind]?.(record) ?? KINDS[kind].noun;
  if (op === 'timeEntries.create' && !body.endAt) {
    return joined('Clock-in', forJob(record.jobId));
  }
  if (op === 'timeEntries.update' && String(Object.keys(body)) === 'endAt') {
    return joined(
      body.endAt ? 'Clock-out' : 'Undo of the clock-out',
      forJob(record.jobId),
    );
  }
  if (op === 'jobs.update' && String(Object.keys(body)) === 'status') {
    return `Mark ${subject} as ${JOB_STATUS_NAMES[body.status].toLowerCase()}`;
  }
  if (op === 'business.resume') {
    return `Next invoice number ${formatInvoiceNumber(body.nextInvoiceNumber)}`;
  }
  if (verb === 'create') {
    const isNew = ['customers', 'jobs', 'invoices'].includes(kind);
    return isNew ? `New ${subject}` : capitalized(subject);
  }
  return `${verb === 'update' ? 'Change to' : capitalized(verb)} ${subject}`;
};

const valueText = (
  {type, kind, names},
  value,
  {find, money, when, subjects},
) => {
  const nameOf = id => {
    const record = find(kind, id);
    return record.name ?? record.title ?? subjects[kind](record);
  };
  const forms = {
    money: () => money(value),
    day: () => formatDay(value),
    instant: () => when(value),
    choice: () => names[value],
    link: () => [value].flat().map(nameOf).join(', ') || 'nobody',
    lines: () =>
      value
        .map(
          line =>
            `${line.qty} × ${money(line.unitPrice, 4)} ${line.description}`,
        )
        .join('; '),
  };
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return forms[type]?.() ?? String(value);
};

// What was typed, as `[label, text]`. A change also lists what it emptied.
const detailsOf = ({op, body: {expense, ...body}}, vocabulary) =>
  Object.entries(WRITE_FIELDS)
    .map(([field, spec]) => [spec, expense?.[field] ?? body[field]])
    .filter(([, value]) => value !== undefined)
    .map(([spec, value]) => [spec, value === '' ? null : value])
    .filter(
      ([, value]) =>
        op.endsWith('.update') || (value !== null && value !== false),
    )
    .map(([spec, value]) => [
      spec.label,
      value === null ? 'none' : valueText(spec, value, vocabulary),
    ]);

// `tables` may be missing: a removed member's device has none.
export const wordsFor = (write, tables) => {
  const vocabulary = vocabularyOf(write, tables);
  const {steps, refusal} = write;
  const step = steps[refusal?.step ?? 0];
  const others = steps.length - 1;
  return {
    title: joined(
      titleOf(step, vocabulary),
      others > 0 && `and ${countOf(others, 'more change')}`,
    ),
    savedAt: vocabulary.when(write.at),
    details: detailsOf(step, vocabulary),
  };
};

export const writesAsText = (writes, heading) =>
  [
    heading,
    ...writes.flatMap(write =>
      write.steps.map(step => {
        const {title, savedAt, details} = wordsFor({
          ...write,
          steps: [step],
          refusal: null,
        });
        return [
          title,
          ...[['Saved', savedAt], ...details].map(
            ([label, text]) => `  ${label}: ${text}`,
          ),
        ].join('\n');
      }),
    ),
  ].join('\n\n') + '\n';

const LISTED = 5;

// The first few titles, and how many more there are.
export const titlesOf = (writes, tables) => [
  ...writes.slice(0, LISTED).map(write => wordsFor(write, tables).title),
  ...(writes.length > LISTED ? [`and ${writes.length - LISTED} more`] : []),
];
