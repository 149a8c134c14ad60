// A business's imports. A row is written before any of its records, so one that was cut
// short can be undone. While it is `busy`, no other import or undo starts, in any process.
import {addMs, MINUTE_MS} from '../../domain/calendar/calendar.js';
import {Refusal} from '../../domain/refusals.js';
import {commitAsCaller} from '../http/write.js';

// Longer than a file may take to read. After that, its process has gone.
const SILENCE_MS = 3 * MINUTE_MS;
const LISTED = 20;

const importsOf = (db, businessId) =>
  db.selectFrom('imports').where('businessId', '=', businessId);

const isBusy = ({busyAt}, now) => !!busyAt && busyAt > addMs(now, -SILENCE_MS);

const stateOf = (row, now) => {
  if (isBusy(row, now)) {
    return 'running';
  }
  if (row.undoneAt) {
    return 'undone';
  }
  return row.saved < row.records ? 'stopped' : 'done';
};

export const listImports = async ({db, clock}, businessId) => {
  const rows = await importsOf(db, businessId)
    .selectAll()
    .where('records', '>', 0)
    .orderBy('createdAt', 'desc')
    .limit(LISTED)
    .execute();
  return rows.map(row => {
    const {id, kind, fileName, createdAt, added, records, saved} = row;
    const state = stateOf(row, clock.now());
    return {id, kind, fileName, createdAt, added, records, saved, state};
  });
};

export const importById = (db, businessId, id) =>
  importsOf(db, businessId).selectAll().where('id', '=', id).executeTakeFirst();

// Runs `work({note, commitPart})` with the import marked as busy, making its row if it is new.
// `note(fields)` updates the row, and `commitPart(work, options)` is a write by the caller.
export const whileBusy = async (server, caller, row, work) => {
  const {db, clock} = server;
  const {businessId} = caller.member;
  const commitPart = (part, options) =>
    commitAsCaller(
      server,
      caller,
      {ability: 'billing', request: `import ${row.id}`, ...options},
      part,
    );
  const note = fields =>
    db
      .updateTable('imports')
      .set({busyAt: clock.now(), ...fields})
      .where('businessId', '=', businessId)
      .where('id', '=', row.id)
      .execute();

  await commitPart(async ({tx, books: {now}}) => {
    const marked = await importsOf(tx, businessId)
      .select('busyAt')
      .where('busyAt', 'is not', null)
      .execute();
    if (marked.some(other => isBusy(other, now))) {
      throw new Refusal(
        'rate_limited',
        'Another import is under way. Try again when it has finished.',
        {retryAfter: 5},
      );
    }
    await tx
      .insertInto('imports')
      .values({createdAt: now, ...row, businessId, busyAt: now})
      .onConflict(clash =>
        clash.columns(['businessId', 'id']).doUpdateSet({busyAt: now}),
      )
      .execute();
  });
  try {
    return await work({note, commitPart});
  } finally {
    await note({busyAt: null});
  }
};
