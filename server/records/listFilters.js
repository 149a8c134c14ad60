// The filters that each kind's list takes, and their SQL.
import {sql} from 'kysely';
import {INVOICE_STATUS_NAMES} from '../../domain/billing/invoicing.js';
import {spanOfDays} from '../../domain/calendar/calendar.js';
import {JOB_STATUS_NAMES} from '../../domain/jobs/jobStatus.js';
import {KIND_NAMES, KINDS} from '../../domain/records/kinds.js';
import {isOffice} from '../../domain/records/permissions.js';
import {fieldRefusal} from '../../domain/refusals.js';
import {DOCUMENT_KINDS} from '../../domain/schemas/documents.js';
import {
  choiceField,
  dayField,
  flagField,
  idField,
  integerField,
  parseWith,
  recordOf,
  textField,
} from '../../domain/schemas/fields.js';
import {isSearchable, readQuery} from '../../domain/search/search.js';
import {selectRecords} from '../db/records.js';

const ID_FILTERS = [
  'jobId',
  'customerId',
  'invoiceId',
  'documentId',
  'memberId',
  'assigneeId',
];

const OWN_FILTERS = {
  members: {status: choiceField(['invited', 'active', 'removed'])},
  customers: {archived: flagField()},
  jobs: {status: choiceField(Object.keys(JOB_STATUS_NAMES))},
  documents: {kind: choiceField(DOCUMENT_KINDS)},
  invoices: {status: choiceField(Object.keys(INVOICE_STATUS_NAMES))},
};

// These name no customer themselves.
const CUSTOMER_THROUGH = {
  visits: ['jobId', 'jobs'],
  timeEntries: ['jobId', 'jobs'],
  expenses: ['jobId', 'jobs'],
  payments: ['invoiceId', 'invoices'],
};

const querySchemaOf = kind =>
  recordOf({
    limit: integerField(1, Number.MAX_SAFE_INTEGER),
    cursor: textField(),
    from: dayField(),
    to: dayField(),
    ...(isSearchable(kind) && {q: textField()}),
    ...Object.fromEntries(
      ID_FILTERS.filter(name => name in KINDS[kind].fields).map(name => [
        name,
        idField(),
      ]),
    ),
    ...(CUSTOMER_THROUGH[kind] && {customerId: idField()}),
    ...OWN_FILTERS[kind],
  });

export const LIST_QUERIES = Object.fromEntries(
  KIND_NAMES.map(kind => [kind, querySchemaOf(kind)]),
);

const ANY_LISTS_FILTER = new Set(
  Object.values(LIST_QUERIES).flatMap(({fields}) => Object.keys(fields)),
);

// Ignoring another list's filter would pass off every record as a match.
export const readListQuery = (kind, input) => {
  const given = Object.keys(input).filter(name => input[name] !== '');
  const foreign = given.find(
    name => ANY_LISTS_FILTER.has(name) && !LIST_QUERIES[kind].fields[name],
  );
  if (foreign) {
    throw fieldRefusal(foreign, `This list cannot be filtered by ${foreign}.`);
  }
  return given.length ? parseWith(LIST_QUERIES[kind], input) : {};
};

export const equalling =
  ({businessId}, kind, field, value) =>
  eb => {
    const [link, parent] =
      (field === 'customerId' && CUSTOMER_THROUGH[kind]) || [];
    return link
      ? eb(
          link,
          'in',
          selectRecords(eb, businessId, parent, ['id']).where(
            field,
            '=',
            value,
          ),
        )
      : eb(field, '=', value);
  };

const DAY_FIELDS = {expenses: 'date', payments: 'date', invoices: 'issueDate'};

// Visits and time entries count on every day that they touch.
export const withinDays = (query, kind, {from, to}, timeZone) => {
  const dayColumn = DAY_FIELDS[kind];
  if (dayColumn) {
    return query.where(dayColumn, '>=', from).where(dayColumn, '<=', to);
  }
  const {start, end} = spanOfDays(from, to, timeZone);
  if (!('startAt' in KINDS[kind].fields)) {
    return query.where('createdAt', '>=', start).where('createdAt', '<', end);
  }
  const reachesStart = eb =>
    kind === 'visits'
      ? eb('endAt', '>', start)
      : eb('endAt', '>=', start).or('endAt', 'is', null);
  return query.where('startAt', '<', end).where(reachesStart);
};

// A technician searches only the fields that they may read.
const ownText = (member, kind) =>
  sql.ref(
    kind === 'customers' && !isOffice(member) ? 'technicianText' : 'searchText',
  );

// A job is also found by its customer.
const searchedText = (member, kind) =>
  kind === 'jobs'
    ? sql`"searchText" || ' ' || (select ${ownText(member, 'customers')} from customers
        where customers."businessId" = jobs."businessId" and customers.id = jobs."customerId")`
    : ownText(member, kind);

export const matching = (member, kind, q) => eb =>
  eb.or(
    readQuery(q).map(words =>
      eb.and(
        words.map(
          word =>
            sql`${searchedText(member, kind)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
        ),
      ),
    ),
  );
