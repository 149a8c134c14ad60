// The filters that each kind's list takes, and their SQL.
import {sql} from 'kysely';
import {spanOfDays} from '../../domain/calendar/calendar.js';
import {byKind, KINDS, LINKS} from '../../domain/records/kinds.js';
import {mayRead, readableFields} from '../../domain/records/permissions.js';
import {fieldRefusal} from '../../domain/refusals.js';
import {
  dayField,
  idField,
  integerField,
  parseWith,
  recordOf,
  textField,
} from '../../domain/schemas/fields.js';
import {isSearchable, readQuery} from '../../domain/search/search.js';
import {selectRecords} from '../db/records.js';
import {searchColumnFor} from '../db/searchColumns.js';

// A kind that names no customer itself has that of the first link that leads to one.
const linkToCustomer = kind =>
  !KINDS[kind].fields.customerId &&
  LINKS.find(
    link =>
      link.kind === kind &&
      link.to !== kind &&
      (KINDS[link.to].fields.customerId || linkToCustomer(link.to)),
  );

const CUSTOMER_THROUGH = byKind(linkToCustomer);

export const LIST_QUERIES = byKind(kind =>
  recordOf({
    limit: integerField(1, Number.MAX_SAFE_INTEGER),
    cursor: textField(),
    from: dayField(),
    to: dayField(),
    ...(isSearchable(kind) && {q: textField()}),
    ...Object.fromEntries(
      Object.entries(KINDS[kind].fields)
        .filter(([, {filter}]) => filter)
        .map(([name, {schema}]) => [name, schema]),
    ),
    ...(CUSTOMER_THROUGH[kind] && {customerId: idField()}),
  }),
);

const ANY_LISTS_FILTER = new Set(
  Object.values(LIST_QUERIES).flatMap(({fields}) => Object.keys(fields)),
);

// Ignoring a field, or another list's filter, would pass off every record as a match, and
// filtering by a field that the member may not read would give its value away.
export const readListQuery = (member, kind, input) => {
  const given = Object.keys(input).filter(name => input[name] !== '');
  const isField = name => Object.hasOwn(KINDS[kind].fields, name);
  const isClosed = name =>
    isField(name) && !readableFields(member, kind).includes(name);
  const refused = given.find(
    name =>
      (ANY_LISTS_FILTER.has(name) || isField(name)) &&
      (!LIST_QUERIES[kind].fields[name] || isClosed(name)),
  );
  if (refused) {
    throw fieldRefusal(refused, `This list cannot be filtered by ${refused}.`);
  }
  return given.length ? parseWith(LIST_QUERIES[kind], input) : {};
};

export const equalling = (member, kind, field, value) => eb => {
  const link = field === 'customerId' && CUSTOMER_THROUGH[kind];
  return link
    ? eb(
        link.field,
        'in',
        selectRecords(eb, member.businessId, link.to, ['id']).where(
          equalling(member, link.to, field, value),
        ),
      )
    : eb(field, '=', value);
};

// A record with a start and an end counts on every day that it touches.
export const withinDays = (query, kind, {from, to}, timeZone) => {
  const {
    fields,
    dated: {startField, endField},
  } = KINDS[kind];
  if (fields[startField].type === 'day') {
    return query
      .where(endField ?? startField, '>=', from)
      .where(startField, '<=', to);
  }
  const {start, end} = spanOfDays(from, to, timeZone);
  const reachesStart = eb => {
    if (!endField) {
      return eb(startField, '>=', start);
    }
    // A clock may still be running, or have run for no time at all.
    return fields[endField].required
      ? eb(endField, '>', start)
      : eb(endField, '>=', start).or(endField, 'is', null);
  };
  return query.where(startField, '<', end).where(reachesStart);
};

// A record is also found by those that its searched links lead to.
const searchedText = (member, kind) => {
  const linked = LINKS.filter(
    link =>
      link.kind === kind &&
      KINDS[kind].fields[link.field].search &&
      mayRead(member, link.to),
  ).map(
    ({
      field,
      to,
    }) => sql`coalesce((select ${sql.ref(searchColumnFor(member, to))} from ${sql.table(to)} linked
      where linked."businessId" = ${sql.ref(`${kind}.businessId`)} and linked.id = ${sql.ref(`${kind}.${field}`)}), '')`,
  );
  return sql.join(
    [sql.ref(searchColumnFor(member, kind)), ...linked],
    sql` || ' ' || `,
  );
};

const holding = word =>
  sql`searched.words like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

// The limit makes the database join a record's text once, and not once for each word.
export const matching = (member, kind, q) => eb => {
  const anyReading = eb.or(
    readQuery(q).map(words => eb.and([...new Set(words)].map(holding))),
  );
  return sql`exists (select 1 from (select ${searchedText(member, kind)} as words limit 1) searched where ${anyReading})`;
};
