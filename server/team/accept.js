// Accepting an invite. Its link proves the address.
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {isPendingInvite, seatLimitOf} from '../../domain/subscription/seats.js';
import {isReadOnly} from '../../domain/subscription/subscription.js';
import {userWithPassword} from '../accounts/passwords.js';
import {hashPassword, hashToken, passwordMatches} from '../accounts/secrets.js';
import {openSession} from '../accounts/sessions.js';
import {voidTickets} from '../accounts/tickets.js';
import {claimAddress, joinBusiness, userWith} from '../accounts/users.js';
import {businessById, recordById, recordsWhere} from '../db/records.js';
import {commit} from '../records/commit.js';

const invitesWith = (db, field, value) =>
  db.selectFrom('invites').selectAll().where(field, '=', value).execute();

const needInvite = async (db, now, token, {evenAccepted} = {}) => {
  const [invite] = await invitesWith(db, 'tokenHash', hashToken(token));
  const serves =
    invite &&
    (isPendingInvite(invite, now) || (evenAccepted && invite.acceptedAt));
  if (!serves) {
    throw fieldRefusal(
      'token',
      'This invite has expired or has been used. Sign in, or ask for a new one.',
    );
  }
  return invite;
};

const hasAccount = async (db, email) =>
  !!(await userWith(db, 'email', email))?.confirmedAt;

const describeInvite = async (db, invite) => {
  const {businessId, memberId, invitedBy, email, role} = invite;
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

// The plan may have shrunk or lapsed since the invite was sent.
const demandRoom = async (db, business, now) => {
  if (isReadOnly(business, now)) {
    throw new Refusal(
      'read_only',
      `${business.name} has no subscription just now, so nobody can join. Ask its owner, then open this link again.`,
    );
  }
  const active = await recordsWhere(db, business.id, 'members', {
    status: 'active',
  });
  if (active.length >= seatLimitOf(business)) {
    throw new Refusal(
      'seat_limit',
      `Every seat on the plan of ${business.name} is taken. Ask its owner, then open this link again.`,
    );
  }
};

export const previewInvite = async ({db, clock}, {token}) => {
  const invite = await needInvite(db, clock.now(), token);
  await demandRoom(db, await businessById(db, invite.businessId), clock.now());
  return describeInvite(db, invite);
};

// What an address has been invited to, or null.
export const inviteAwaiting = async ({db, clock}, email) => {
  const invite = (await invitesWith(db, 'email', email)).find(each =>
    isPendingInvite(each, clock.now()),
  );
  return invite ? describeInvite(db, invite) : null;
};

const wrongPassword = () =>
  fieldRefusal(
    'password',
    'This address already has an account. Enter its password.',
    'bad_credentials',
  );

// A repeat of `key`, with the account's password, only signs in again.
export const acceptInvite = async (server, {token, name, password}, key) => {
  const {db, clock} = server;
  const {businessId, memberId, email} = await needInvite(
    db,
    clock.now(),
    token,
    {evenAccepted: !!key},
  );
  const isKnown = await hasAccount(db, email);
  const known = isKnown && (await userWithPassword(server, {email, password}));
  if (isKnown && !known) {
    throw wrongPassword();
  }
  const passwordHash = known ? null : await hashPassword(password);
  // The same password shows that whoever signed up at this address is the one who joins.
  const signedUp = !known && (await userWith(db, 'email', email));
  const isOwnSignUp = signedUp && (await passwordMatches(signedUp, password));
  const member = {id: memberId, businessId};
  const answer = async ({books, tx}) => {
    const {id} = await userWith(tx, 'email', email);
    return openSession(tx, books.now, {userId: id});
  };
  const {records: tokens} = await commit(
    server,
    {member, key, request: 'POST /invites/accept', answer},
    async ({books, tx, run}) => {
      const {now} = books;
      const invite = await needInvite(tx, now, token);
      await demandRoom(tx, books.business, now);
      const before = await userWith(tx, 'email', email);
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
          'This address belongs to another business, and can be in one at a time. Ask for an invite to a different address.',
        );
      }
      await voidTickets(tx, user.id, {
        evenPending:
          !isOwnSignUp || before.passwordHash !== signedUp.passwordHash,
      });
      await run(books.find('invites', invite.id));
      await run(books.find('members', memberId));
      books.change('invites', invite.id, {acceptedAt: now});
      books.change('members', memberId, {
        status: 'active',
        userId: user.id,
        name,
      });
    },
  );
  return tokens;
};
