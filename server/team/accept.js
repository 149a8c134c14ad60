// Accepting an invite. Its link proves the address.
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {isPendingInvite} from '../../domain/seats.js';
import {isReadOnly} from '../../domain/subscription.js';
import {userWithPassword} from '../accounts/passwords.js';
import {hashPassword, hashToken} from '../accounts/secrets.js';
import {openSession} from '../accounts/sessions.js';
import {voidTickets} from '../accounts/tickets.js';
import {claimAddress, joinBusiness, userWith} from '../accounts/users.js';
import {businessById, recordById} from '../db/records.js';
import {commit} from '../http/write.js';

const needInvite = async (db, now, token) => {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!invite || !isPendingInvite(invite, now)) {
    throw fieldRefusal(
      'token',
      'This invite has expired or has been used. Sign in, or ask for a new one.',
    );
  }
  return invite;
};

const hasAccount = async (db, email) =>
  !!(await userWith(db, 'email', email))?.confirmedAt;

export const previewInvite = async ({db, clock}, {token}) => {
  const {businessId, memberId, invitedBy, email, role} = await needInvite(
    db,
    clock.now(),
    token,
  );
  const nameOf = async id =>
    (await recordById(db, businessId, 'members', id))?.name;
  const name = await nameOf(memberId);
  return {
    businessName: (await businessById(db, businessId)).name,
    inviterName: await nameOf(invitedBy),
    // An invite that gave no name holds the address in its place.
    name: name === email ? '' : name,
    email,
    role,
    hasAccount: await hasAccount(db, email),
  };
};

const wrongPassword = () =>
  fieldRefusal(
    'password',
    'This address already has an account. Enter its password.',
    'bad_credentials',
  );

export const acceptInvite = async (server, {token, name, password}) => {
  const {db, clock} = server;
  const {businessId, memberId, email} = await needInvite(
    db,
    clock.now(),
    token,
  );
  const isKnown = await hasAccount(db, email);
  const known = isKnown && (await userWithPassword(server, {email, password}));
  if (isKnown && !known) {
    throw wrongPassword();
  }
  const passwordHash = known ? null : await hashPassword(password);
  const member = {id: memberId, businessId};
  let tokens;
  await commit(
    server,
    {member, request: 'POST /invites/accept'},
    async ({books, tx, run}) => {
      const {now} = books;
      const invite = await needInvite(tx, now, token);
      if (isReadOnly(books.business, now)) {
        throw new Refusal('read_only');
      }
      const user =
        known ||
        (await claimAddress(tx, now, {
          email,
          name,
          passwordHash,
          confirmedAt: now,
        }));
      if (!user) {
        throw wrongPassword();
      }
      if (!(await joinBusiness(tx, user, member))) {
        throw new Refusal(
          'invalid',
          'You are a member of another business. You can be in one at a time.',
        );
      }
      await voidTickets(tx, user.id);
      await run(books.find('invites', invite.id));
      await run(books.find('members', memberId));
      books.change('invites', invite.id, {acceptedAt: now});
      books.change('members', memberId, {
        status: 'active',
        userId: user.id,
        name,
      });
      tokens = await openSession(tx, now, {userId: user.id});
    },
  );
  return tokens;
};
