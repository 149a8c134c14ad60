// One page of a kind's records, newest first.
import {sql} from 'kysely';
import {LIMITS} from '../../domain/limits.js';
import {readableFields} from '../../domain/records/permissions.js';
import {fieldRefusal} from '../../domain/refusals.js';
import {stoppingAfter} from '../db/deadline.js';
import {preparedByShape} from '../db/prepared.js';
import {recordJson} from '../db/recordJson.js';
import {businessById, toColumn} from '../db/records.js';
import {bytesInSql} from '../db/sizes.js';
import {giveWay} from '../workers/giveWay.js';
import {equalling, matching, readListQuery, withinDays} from './listFilters.js';
import {demandReadable, selectVisible} from './visibility.js';

const USUAL_SIZE = 50;
// A page of such records fits an answer. A larger record is fetched by itself.
const SMALL_BYTES = Math.floor(LIMITS.answerBytes / LIMITS.pageSize);

// `value(name)` gives what the statement compares with.
const pageQuery = (db, {kind, role, filtered, resumed, anySize}, value) => {
  const member = {role, id: value('callerId'), businessId: value('businessId')};
  const json = recordJson(db, kind, readableFields(member, kind));
  const ifSmall = sql`case when ${bytesInSql(kind)} <= ${sql.lit(SMALL_BYTES)} then ${json} end`;
  const columns = [
    (anySize ? json : ifSmall).as('json'),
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
const narrowedPage = async (db, member, shape, values, {q, from, to, ms}) => {
  let query = pageQuery(db, shape, name => values[name]);
  if (from || to) {
    const {timeZone} = await businessById(db, member.businessId);
    const days = {
      from: from ?? `${LIMITS.firstYear}-01-01`,
      to: to ?? `${LIMITS.lastYear}-12-31`,
    };
    query = withinDays(query, shape.kind, days, timeZone);
  }
  if (ms) {
    query = stoppingAfter(db, query, ms);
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

// The JSON of as many rows as fit. That of one which has gone meanwhile is null.
const textsThatFit = async (db, {kind, role}, values, rows) => {
  const alone = {kind, role, filtered: ['id'], resumed: false, anySize: true};
  const texts = [];
  let room = LIMITS.answerBytes;
  const fetchAlone = async ({cursor}) => {
    await giveWay();
    const id = readCursor(cursor).lastId;
    return (await plainPage(db, alone, {...values, id}))[0]?.json ?? null;
  };
  for (const row of rows) {
    const json = row.json ?? (await fetchAlone(row));
    texts.push(json);
    room -= json?.length ?? 0;
    if (room <= 0) {
      break;
    }
  }
  return texts;
};

// `json` is a list of records, with only the fields that the member may read.
// A search on SQLite that outlasts `ms` throws TookTooLong.
export const listRecords = async (db, member, kind, input, ms) => {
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
    ? narrowedPage(db, member, shape, values, {q, from, to, ms})
    : plainPage(db, shape, values));
  const texts = await textsThatFit(db, shape, values, rows.slice(0, size));
  return {
    json: `[${texts.filter(Boolean).join()}]`,
    nextCursor:
      rows.length > texts.length ? rows[texts.length - 1].cursor : null,
  };
};
