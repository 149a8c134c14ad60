// Inviting, inviting again and withdrawing. These need the server's secrets, so
// they are not among the domain's offline operations.
import {randomUUID} from 'node:crypto';
import {addMs, DAY_MS} from '../../domain/calendar/calendar.js';
import {fieldRefusal, Refusal} from '../../domain/refusals.js';
import {
  INVITE_DAYS,
  seatLimitOf,
  seatsTaken,
} from '../../domain/subscription/seats.js';
import {hashToken, newToken} from '../accounts/secrets.js';

function* sendInvite(books, {id, email}) {
  const token = newToken();
  books.change('invites', id, {
    invitedBy: books.member.id,
    tokenHash: hashToken(token),
    expiresAt: addMs(books.now, INVITE_DAYS * DAY_MS),
    acceptedAt: null,
    delivery: {to: email, at: books.now, state: 'queued'},
  });
  const members = yield* books.where('members', {});
  const invites = yield* books.where('invites', {});
  const limit = seatLimitOf(books.business);
  if (seatsTaken(members, invites, books.now) > limit) {
    throw new Refusal(
      'seat_limit',
      `Your plan has ${limit === 1 ? 'one seat' : `${limit} seats`}, and none is free. Change plan to invite more people.`,
    );
  }
  books.effects.push({
    type: 'invite',
    to: email,
    token,
    inviteId: id,
    at: books.now,
    businessName: books.business.name,
    inviterName: books.member.name,
  });
  return [{kind: 'invites', id}];
}

// Someone who comes back gets their old member record, and so their history.
export function* invite(books, {email, role, name}) {
  const [known] = yield* books.where('members', {email});
  if (known?.status === 'active') {
    throw fieldRefusal('email', `${known.name} is already on the team.`);
  }
  const standing = {
    role,
    name: name ?? known?.name ?? email,
    status: 'invited',
    invitedAt: books.now,
  };
  const member = known
    ? books.change('members', known.id, standing)
    : books.add('members', {id: randomUUID(), email, ...standing});
  const [earlier] = yield* books.where('invites', {memberId: member.id});
  return yield* sendInvite(
    books,
    earlier
      ? books.change('invites', earlier.id, {role})
      : books.add('invites', {
          id: randomUUID(),
          memberId: member.id,
          email,
          role,
        }),
  );
}

function* needOpenInvite(books, id) {
  const found = yield* books.need('invites', id);
  if (found.acceptedAt) {
    throw new Refusal('invalid', 'This invite has already been accepted.');
  }
  return found;
}

export function* inviteAgain(books, id) {
  return yield* sendInvite(books, yield* needOpenInvite(books, id));
}

export function* withdrawInvite(books, id) {
  const {memberId} = yield* needOpenInvite(books, id);
  yield* books.need('members', memberId);
  books.change('members', memberId, {status: 'removed'});
  books.remove('invites', id);
}
