// Runs a write's rules, answering their reads from the database.
import {LIMITS} from '../../domain/limits.js';
import {Refusal} from '../../domain/refusals.js';
import {databaseOf} from '../db/prepared.js';
import {fromRow, recordsSized, rowsWhere} from '../db/records.js';
import {bytesOfRow, rowsPast} from '../db/sizes.js';
import {giveWay} from '../workers/giveWay.js';

// More records than this are weighed before they are read, and read once a write.
const FEW = 16;
const LONG_MS = 100;

export const WRITE_BUDGET = {
  bytes: LIMITS.writeReadBytes,
  seconds: LIMITS.writeSeconds,
};
const NO_BUDGET = {bytes: 2 ** 39, seconds: Infinity};

export const ruleRunner = (db, businessId, budget = NO_BUDGET) => {
  const startedAt = performance.now();
  // Nobody else can use SQLite during a transaction, so a rest there would help nobody.
  const mayRest = !db.isTransaction || databaseOf(db) === 'postgres';
  const longAnswers = new Map();
  const counted = new Set();
  let bytesRead = 0;

  const count = (kind, {id, bytes}) => {
    if (!counted.has(kind + id)) {
      counted.add(kind + id);
      bytesRead += bytes;
    }
    if (bytesRead > budget.bytes) {
      throw new Refusal('too_much_work');
    }
  };

  const readMany = async (kind, criteria) => {
    const sizes = await rowsWhere(db, businessId, kind, criteria, {
      limit: rowsPast(budget.bytes),
      sizesOnly: true,
    });
    sizes.forEach(size => count(kind, size));
    return recordsSized(db, businessId, kind, sizes);
  };

  const read = async ({kind, criteria, aFew}) => {
    const key = kind + JSON.stringify(criteria);
    if (!longAnswers.has(key)) {
      const rows = await rowsWhere(db, businessId, kind, criteria, {
        limit: FEW + 1,
      });
      if (aFew || rows.length <= FEW) {
        return rows.map(row => {
          count(kind, {id: row.id, bytes: bytesOfRow(kind, row)});
          return fromRow(kind, row);
        });
      }
      longAnswers.set(key, await readMany(kind, criteria));
    }
    return longAnswers.get(key);
  };

  const pause = () => {
    const ms = performance.now() - startedAt;
    if (ms > budget.seconds * 1000) {
      throw new Refusal('too_much_work');
    }
    return giveWay({isLong: mayRest && ms > LONG_MS});
  };

  return async rule => {
    await pause();
    let step = rule.next();
    while (!step.done) {
      const records = await read(step.value);
      await pause();
      step = rule.next(records);
    }
    return step.value;
  };
};
