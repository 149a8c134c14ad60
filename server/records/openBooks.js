// Reads what a write starts from in one statement, since each costs a trip to the database.
import {sql} from 'kysely';
import {Books} from '../../domain/records/books.js';
import {KINDS} from '../../domain/records/kinds.js';
import {Refusal} from '../../domain/refusals.js';
import {writesWithKey} from '../changes/writeLog.js';
import {preparedByShape} from '../db/prepared.js';
import {recordJson} from '../db/recordJson.js';
import {selectRecords} from '../db/records.js';

const wholeJson = (db, kind) =>
  recordJson(db, kind, Object.keys(KINDS[kind].fields));

const readOpening = preparedByShape((db, {kind, isKeyed}) =>
  db
    .selectFrom('business')
    .select(eb => [
      'counter',
      wholeJson(db, 'business').as('business'),
      // The member is read again, since a request's body may take minutes to arrive.
      selectRecords(eb, 'businessId', 'members', ['role'])
        .where('id', '=', 'memberId')
        .where('status', '=', sql.lit('active'))
        .as('activeRole'),
    ])
    .$if(isKeyed, query =>
      query.select(eb => writesWithKey(eb).select('request').as('logged')),
    )
    .$if(!!kind, query =>
      query.select(eb =>
        selectRecords(eb, 'businessId', kind, [wholeJson(db, kind).as('json')])
          .where('id', '=', 'recordId')
          .as('record'),
      ),
    )
    .where('id', '=', 'businessId'),
);

// Outside a transaction the counter has not been raised yet, and is given as it would be.
export const openBooks = async ({clock}, db, {member, key, likelyRead}) => {
  const {kind, id: recordId} = likelyRead ?? {};
  const [opening] = await readOpening(
    db,
    {kind, isKeyed: !!key},
    {businessId: member.businessId, memberId: member.id, key, recordId},
  );
  if (!opening) {
    throw new Refusal('removed');
  }
  const {business, activeRole, logged, record} = opening;
  const counter = opening.counter + (db.isTransaction ? 0 : 1);
  const books = new Books({
    business: Object.assign(JSON.parse(business), {counter}),
    member: {...member, role: activeRole ?? member.role},
    now: clock.now(),
    onServer: true,
  });
  if (kind) {
    books.know(kind, recordId, JSON.parse(record));
  }
  return {books, counter, isActive: !!activeRole, isLogged: !!logged};
};
