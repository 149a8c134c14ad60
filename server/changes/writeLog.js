// The log of a business's writes. The feed reads it, and it recognises a repeated key.
import {prepared, preparedInsert} from '../db/prepared.js';

const writesWithKey = prepared(db =>
  db
    .selectFrom('writes')
    .select(['counter', 'request', 'results'])
    .where('businessId', '=', 'businessId')
    .where('memberId', '=', 'memberId')
    .where('key', '=', 'key'),
);

export const earlierWrite = async (db, {businessId, id: memberId}, key) =>
  key && (await writesWithKey(db, {businessId, memberId, key}))[0];

export const isAnyLogged = async (db, {businessId, id: memberId}, keys) =>
  keys.length > 0 &&
  !!(await db
    .selectFrom('writes')
    .select('counter')
    .where('businessId', '=', businessId)
    .where('memberId', '=', memberId)
    .where('key', 'in', keys)
    .limit(1)
    .executeTakeFirst());

export const logWrite = preparedInsert('writes', [
  'businessId',
  'counter',
  'memberId',
  'key',
  'request',
  'results',
  'touched',
  'at',
]);
