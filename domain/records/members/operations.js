// Renaming a member, changing their role, and removing them.
import {Refusal} from '../../refusals.js';
import {demand} from '../permissions.js';
import {finishEntry} from '../timeEntries/operations.js';

const refuseOwnerChange = () =>
  new Refusal('forbidden', 'The owner cannot be changed or removed.');

function* update(books, id, body) {
  const member = yield* books.need('members', id);
  const changesRole = body.role && body.role !== member.role;
  if (changesRole || id !== books.member.id) {
    demand(books.member, 'manageTeam');
    if (member.role === 'owner' || body.role === 'owner') {
      throw refuseOwnerChange();
    }
  }
  const {role} = books.edit('members', id, body);
  for (const invite of yield* books.where('invites', {memberId: id})) {
    books.change('invites', invite.id, {role});
  }
}

function* remove(books, id) {
  const member = yield* books.need('members', id);
  if (member.role === 'owner') {
    throw refuseOwnerChange();
  }
  books.change('members', id, {status: 'removed'});
  const running = {memberId: id, endAt: null};
  for (const entry of yield* books.where('timeEntries', running)) {
    // At the tap, unless they clocked in between the tap and its arrival.
    const endAt =
      [books.at, books.now].find(at => at >= entry.startAt) ?? entry.startAt;
    finishEntry(books, books.change('timeEntries', entry.id, {endAt}));
  }
  for (const invite of yield* books.where('invites', {memberId: id})) {
    books.remove('invites', invite.id);
  }
}

export default {
  // Anyone may change their own name.
  update: {ability: 'work', run: update},
  delete: {run: remove, keepsRecord: true},
};
