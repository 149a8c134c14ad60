// One page of a kind's records, newest first.
import {sql} from 'kysely';
import {LIMITS} from '../../domain/limits.js';
import {readableFields} from '../../domain/records/permissions.js';
import {fieldRefusal} from '../../domain/refusals.js';
import {preparedByShape} from '../db/prepared.js';
import {recordJson} from '../db/recordJson.js';
import {businessById, toColumn} from '../db/records.js';
import {equalling, matching, readListQuery, withinDays} from './listFilters.js';
import {demandReadable, selectVisible} from './visibility.js';

const USUAL_SIZE = 50;

// `value(name)` gives what the statement compares with.
const pageQuery = (db, {kind, role, filtered, resumed}, value) => {
  const member = {role, id: value('callerId'), businessId: value('businessId')};
  const columns = [
    recordJson(db, kind, readableFields(member, kind)).as('json'),
    sql`"createdAt" || '_' || id`.as('cursor'),
  ];
  return filtered
    .reduce(
      (query, field) =>
        query.where(equalling(member, kind, field, value(field))),
      selectVisible(db, member, kind, columns),
    )
    .$if(resumed, query =>
      query.where(
        sql`("createdAt", id) < (${value('lastAt')}, ${value('lastId')})`,
      ),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(value('limit'));
};

const plainPage = preparedByShape((db, shape) =>
  pageQuery(db, shape, name => name),
);

// A search has many shapes, and a span of days needs a plan of its own.
const narrowedPage = async (db, member, shape, values, {q, from, to}) => {
  let query = pageQuery(db, shape, name => values[name]);
  if (from || to) {
    const {timeZone} = await businessById(db, member.businessId);
    const days = {
      from: from ?? `${LIMITS.firstYear}-01-01`,
      to: to ?? `${LIMITS.lastYear}-12-31`,
    };
    query = withinDays(query, shape.kind, days, timeZone);
  }
  return (q ? query.where(matching(member, shape.kind, q)) : query).execute();
};

const readCursor = cursor => {
  const [lastAt, lastId] = cursor.split('_');
  if (!lastId) {
    throw fieldRefusal('cursor', 'Use the nextCursor of the page before.');
  }
  return {lastAt, lastId};
};

// `json` is a list of records, with only the fields that the member may read.
export const listRecords = async (db, member, kind, input) => {
  demandReadable(member, kind);
  const {limit, cursor, from, to, q, ...filters} = readListQuery(
    member,
    kind,
    input,
  );
  const size = Math.min(limit ?? USUAL_SIZE, LIMITS.pageSize);
  const filtered = Object.keys(filters)
    .filter(field => filters[field] !== null)
    .sort();
  const shape = {kind, role: member.role, filtered, resumed: !!cursor};
  const values = {
    callerId: member.id,
    businessId: member.businessId,
    limit: size + 1,
    ...(cursor && readCursor(cursor)),
  };
  for (const field of filtered) {
    values[field] = toColumn(kind, field, filters[field]);
  }
  const rows = await (q || from || to
    ? narrowedPage(db, member, shape, values, {q, from, to})
    : plainPage(db, shape, values));
  return {
    json: `[${rows
      .slice(0, size)
      .map(row => row.json)
      .join()}]`,
    nextCursor: rows.length > size ? rows[size - 1].cursor : null,
  };
};
