// Carrying out a request to delete an account. Each step is safe to repeat, and
// the user's row goes last, so that a run that was cut short can be run again.
import fs from 'node:fs/promises';
import {runStep} from '../../domain/records/operations.js';
import {recordsWhere} from '../db/records.js';
import {pathOf} from '../files/store.js';
import {
  eraseBusinessMailFiles,
  erasePersonalMailFiles,
  MAIL_TO_MEMBERS,
} from '../mail/folder.js';
import {commit} from '../records/commit.js';

const ERASED_NAME = 'Former team member';

// Oldest first. `role` and `businessName` are null for someone in no business.
export const deletionRequests = db =>
  db
    .selectFrom('users')
    .leftJoin('members', join =>
      join
        .onRef('members.businessId', '=', 'users.businessId')
        .onRef('members.id', '=', 'users.memberId')
        .on('members.status', '=', 'active'),
    )
    .leftJoin('business', 'business.id', 'members.businessId')
    .select([
      'users.id',
      'users.email',
      'users.deletionRequestedAt',
      'members.businessId',
      'members.role',
      'business.name as businessName',
    ])
    .where('deletionRequestedAt', 'is not', null)
    .orderBy('deletionRequestedAt')
    .execute();

// Their hours, receipts and payments stay in the books, under no name.
const eraseMember = (server, member) =>
  commit(
    server,
    {member, request: 'account deletion'},
    async ({books, tx, run}) => {
      const {id, businessId} = member;
      await run(runStep(books, {op: 'members.delete', id, body: {}}));
      books.change('members', id, {
        name: ERASED_NAME,
        email: `${id}@deleted.invalid`,
        userId: null,
      });
      // Why they were away is about them, and not the business's books.
      const absences = await run(books.where('timeOff', {memberId: id}));
      absences.forEach(each => books.change('timeOff', each.id, {note: ''}));
      // A name or reason that lost to another edit is still theirs.
      for (const recordId of [id, ...absences.map(each => each.id)]) {
        const notices = await run(books.where('replacedValues', {recordId}));
        notices.forEach(notice => books.remove('replacedValues', notice.id));
      }
      const isTheirs = entry => entry.memberId === id;
      for (const invoice of await recordsWhere(tx, businessId, 'invoices')) {
        for (const field of ['log', 'adjustmentLog']) {
          if (invoice[field].some(isTheirs)) {
            await run(books.find('invoices', invoice.id));
            books.change('invoices', invoice.id, {
              [field]: invoice[field].map(entry =>
                isTheirs(entry) ? {...entry, memberName: ERASED_NAME} : entry,
              ),
            });
          }
        }
      }
    },
  );

// The rest of the team keep their accounts. They are signed out, which clears their devices.
const eraseBusiness = async ({db, settings}, businessId) => {
  const owned = (await db.introspection.getTables()).filter(
    ({name, columns}) =>
      name !== 'users' && columns.some(column => column.name === 'businessId'),
  );
  await db.transaction().execute(async tx => {
    // First, so that no write to the business can follow.
    await tx.deleteFrom('business').where('id', '=', businessId).execute();
    const team = tx
      .selectFrom('members')
      .select('userId')
      .where('businessId', '=', businessId)
      .where('status', '=', 'active');
    await tx.deleteFrom('sessions').where('userId', 'in', team).execute();
    await tx
      .updateTable('users')
      .set({businessId: null, memberId: null})
      .where('businessId', '=', businessId)
      .execute();
    for (const {name} of owned) {
      await tx.deleteFrom(name).where('businessId', '=', businessId).execute();
    }
    await tx
      .deleteFrom('throttles')
      .where('key', 'like', `% ${businessId}`)
      .execute();
    await fs.rm(pathOf({settings}, businessId), {
      recursive: true,
      force: true,
    });
    await eraseBusinessMailFiles(settings, businessId);
  });
};

const eraseUser = ({db, settings}, {id, email}) =>
  db.transaction().execute(async tx => {
    await tx.deleteFrom('sessions').where('userId', '=', id).execute();
    await tx.deleteFrom('tickets').where('userId', '=', id).execute();
    await tx
      .deleteFrom('mails')
      .where('recipient', '=', email)
      .where(eb =>
        eb('businessId', 'is', null).or('type', 'in', MAIL_TO_MEMBERS),
      )
      .execute();
    await tx
      .deleteFrom('throttles')
      .where(
        'key',
        'in',
        ['mail', 'resend', 'guess'].map(use => `${use} ${email}`),
      )
      .execute();
    await erasePersonalMailFiles(settings, email);
    await tx.deleteFrom('users').where('id', '=', id).execute();
  });

// `request` is one of `deletionRequests`.
export const carryOutDeletion = async (server, request) => {
  const {db} = server;
  if (request.role === 'owner') {
    await eraseBusiness(server, request.businessId);
  }
  // Teams that they left, or were only invited to, know their name too.
  const memberships = await db
    .selectFrom('members')
    .select(['id', 'businessId', 'name', 'role'])
    .where('email', '=', request.email)
    .execute();
  for (const member of memberships) {
    await eraseMember(server, member);
  }
  await eraseUser(server, request);
};
