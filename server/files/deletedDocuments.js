// A device may hold the only copy of a deleted document's file, and add it again. With no
// signal, it saw nothing that the office did first, so its upload is told how the document stood.
import {addMs, DAY_MS} from '../../domain/calendar/calendar.js';
import {maySee, present} from '../../domain/records/permissions.js';

const KEPT_MS = 93 * DAY_MS;

// Runs inside the write.
export const noteDeletedDocuments = async (tx, books) => {
  const {changes, businessId, business, now} = books;
  const before = kind =>
    changes.filter(each => each.kind === kind && each.before);
  const documents = before('documents').filter(
    change => !change.after && change.before.checksum,
  );
  for (const {id, before: document} of documents) {
    const wentWithJob = before('jobs').some(
      job => job.id === document.jobId && !job.after,
    );
    // One that was deleted on its own must not come back.
    const expense = before('expenses').find(
      each => each.before.documentId === id && (each.after || wentWithJob),
    )?.before;
    const row = {
      lastState: JSON.stringify({
        document,
        expense,
        wentWithJob,
        counter: business.counter,
      }),
      expiresAt: addMs(now, KEPT_MS),
    };
    await tx
      .insertInto('deletedDocuments')
      .values({businessId, id, ...row})
      .onConflict(conflict =>
        conflict.columns(['businessId', 'id']).doUpdateSet(row),
      )
      .execute();
  }
};

// Only for its creator, and only what they could have read.
export const lastStateFor = async ({db, clock}, member, id) => {
  const row = await db
    .selectFrom('deletedDocuments')
    .select('lastState')
    .where('businessId', '=', member.businessId)
    .where('id', '=', id)
    .executeTakeFirst();
  const {document, expense, ...facts} = row ? JSON.parse(row.lastState) : {};
  if (document?.createdBy !== member.id) {
    return undefined;
  }
  const shown = (kind, record) =>
    record && maySee(member, kind, record, () => false)
      ? present(member, kind, record, clock.now())
      : null;
  const told = {
    document: shown('documents', document),
    expense: shown('expenses', expense),
  };
  // So that an edit which never arrived replaces no later one.
  const editedAt = Object.fromEntries(
    [told.document && document, told.expense && expense]
      .filter(Boolean)
      .map(record => {
        const {editors, ...times} = record.stamps ?? {};
        return [record.id, times];
      }),
  );
  return {...facts, ...told, editedAt};
};
