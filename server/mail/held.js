// Mail that a backup shows as unsent may have gone since. After a restore it
// waits for the operator's word, as does mail that keeps failing.

export const NEVER = '9999-12-31T00:00:00.000Z';

// A fault is a try in which the mail could not be made, or its process died.
export const MOST_FAULTS = 3;

export const keptFailing = mail => mail.faults >= MOST_FAULTS;

export const holdMail = async tx =>
  (
    await tx
      .updateTable('mails')
      .set({dueAt: NEVER, waitsFor: null})
      .returning('id')
      .execute()
  ).length;

// All of it, or the mails with these ids.
export const heldMail = async (db, ids = []) => {
  const held = await db
    .selectFrom('mails')
    .selectAll()
    .where('dueAt', '=', NEVER)
    .orderBy('createdAt')
    .execute();
  const unknown = ids.find(id => !held.some(mail => mail.id === id));
  if (unknown) {
    throw new Error(`No held mail has the id ${unknown}. Nothing was changed.`);
  }
  return held
    .filter(mail => !ids.length || ids.includes(mail.id))
    .map(mail => ({...mail, details: JSON.parse(mail.details)}));
};

export const releaseMail = ({db, clock}, {id}) =>
  db
    .updateTable('mails')
    .set({dueAt: clock.now(), faults: 0})
    .where('id', '=', id)
    .execute();

export const dropMail = async (server, mail) => {
  // The letters bring the PDF library, which a restore has no use for.
  const {LETTERS} = await import('./letters.js');
  // The sender of one that kept failing has been told so.
  if (!keptFailing(mail)) {
    await LETTERS[mail.type].report?.(server, mail, {state: 'unknown'});
  }
  await server.db.deleteFrom('mails').where('id', '=', mail.id).execute();
};
