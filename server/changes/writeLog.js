// The log of a business's writes. The feed reads it, and it recognises a repeated key.
import {prepared, preparedInsert} from '../db/prepared.js';

// For a prepared statement that is given `businessId`, `memberId` and `key`.
export const writesWithKey = db =>
  db
    .selectFrom('writes')
    .where('businessId', '=', 'businessId')
    .where('memberId', '=', 'memberId')
    .where('key', '=', 'key');

const readWrite = prepared(db =>
  writesWithKey(db).select(['counter', 'request', 'results']),
);

export const earlierWrite = async (db, {businessId, id: memberId}, key) =>
  key && (await readWrite(db, {businessId, memberId, key}))[0];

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
