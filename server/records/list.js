// One page of a kind's records, newest first, with the filters that it takes.
import {sql} from 'kysely';
import {spanOfDays} from '../../domain/calendar.js';
import {INVOICE_STATUS_NAMES} from '../../domain/invoicing.js';
import {JOB_STATUS_NAMES} from '../../domain/jobStatus.js';
import {KIND_NAMES, KINDS} from '../../domain/kinds.js';
import {LIMITS} from '../../domain/limits.js';
import {readableFields} from '../../domain/permissions.js';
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
import {isSearchable, readQuery} from '../../domain/search.js';
import {keepPrepared} from '../db/prepared.js';
import {businessById, fromRow, toColumn} from '../db/records.js';
import {demandReadable, selectVisible} from './sight.js';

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
    ...OWN_FILTERS[kind],
  });

export const LIST_QUERIES = Object.fromEntries(
  KIND_NAMES.map(kind => [kind, querySchemaOf(kind)]),
);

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
  kind === 'customers' && !readableFields(member, kind).includes('email')
    ? sql`lower(name) || ' ' || coalesce("phoneE164", '')`
    : sql.ref('searchText');

// A job is also found by its customer.
const searchedText = (member, kind) =>
  kind === 'jobs'
    ? sql`"searchText" || ' ' || (select ${ownText(member, 'customers')} from customers
        where customers."businessId" = jobs."businessId" and customers.id = jobs."customerId")`
    : ownText(member, kind);

const matching = (text, q) => eb =>
  eb.or(
    readQuery(q).map(words =>
      eb.and(
        words.map(
          word =>
            sql`${text} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
        ),
      ),
    ),
  );

const afterCursor = cursor => {
  const [createdAt, id] = cursor.split('_');
  if (!id) {
    throw fieldRefusal('cursor', 'Use the nextCursor of the page before.');
  }
  return sql`("createdAt", id) < (${createdAt}, ${id})`;
};

export const listRecords = async (db, member, kind, input) => {
  demandReadable(member, kind);
  const {limit, cursor, from, to, q, ...filters} = parseWith(
    LIST_QUERIES[kind],
    input,
  );
  const size = Math.min(limit ?? 50, LIMITS.pageSize);
  let query = selectVisible(db, member, kind);
  for (const [field, value] of Object.entries(filters).sort()) {
    if (value !== null) {
      query = query.where(field, '=', toColumn(kind, field, value));
    }
  }
  if (from || to) {
    const {timeZone} = await businessById(db, member.businessId);
    const days = {
      from: from ?? `${LIMITS.firstYear}-01-01`,
      to: to ?? `${LIMITS.lastYear}-12-31`,
    };
    query = withinDays(query, kind, days, timeZone);
  }
  if (q) {
    query = query.where(matching(searchedText(member, kind), q));
  }
  if (cursor) {
    query = query.where(afterCursor(cursor));
  }
  query = query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(size + 1);
  // A search has many shapes, and a span of days needs a plan of its own.
  const {rows} = await db.executeQuery(
    q || from || to ? query : keepPrepared(query),
  );
  const records = rows.slice(0, size).map(row => fromRow(kind, row));
  const last = rows.length > size && records.at(-1);
  return {records, nextCursor: last ? `${last.createdAt}_${last.id}` : null};
};
