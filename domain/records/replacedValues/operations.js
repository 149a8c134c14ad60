// Telling both people of a replaced value, and taking the notice away.
import isSame from 'fast-deep-equal';
import {v4 as newId} from 'uuid';
import {Refusal} from '../../refusals.js';
import {flag} from '../fieldTypes.js';
import {KINDS} from '../kinds.js';
import {isOffice} from '../permissions.js';

const KIND = 'replacedValues';

function* tellEach(books, recordKind, recordId, clash) {
  const {lost, kept, loserIds, winnerId = null} = clash;
  const lastLoserId =
    loserIds.filter(id => id !== winnerId).at(-1) ?? loserIds[0] ?? null;
  for (const memberId of new Set([...loserIds, winnerId].filter(Boolean))) {
    books.add(KIND, {
      id: newId(),
      createdAt: books.now,
      updatedAt: books.now,
      memberId,
      recordKind,
      recordId,
      lost,
      kept,
      loserId: memberId === winnerId ? lastLoserId : memberId,
      winnerId,
      officeOnly: isOffice(yield* books.find('members', memberId)),
    });
  }
}

// Once a record is hidden from a technician, they keep only their own lost words.
function* hideFromTechnician(books, notice, record) {
  const {id, memberId, loserId, officeOnly, recordKind} = notice;
  const asTechnician = {id: memberId, role: 'technician'};
  if (
    officeOnly ||
    (yield* books.isVisible(recordKind, record, asTechnician))
  ) {
    return;
  }
  if (memberId === loserId) {
    books.change(KIND, id, {kept: null});
  } else {
    books.remove(KIND, id);
  }
}

// Its author has edited on from it, so it is no longer what they want.
const isOutgrown = ({loserId, lost}, member, basedOn = {}) =>
  loserId === member.id &&
  Object.entries(lost).every(([name, value]) => isSame(value, basedOn[name]));

// After an edit of `before`, on the server.
export function* noteClashes(books, kind, before, {basedOn}, clashes) {
  const {ability, technician} = KINDS[kind];
  const record = books.peek(kind, before.id);
  const mayHide =
    ability === 'work' &&
    technician.rows.reads.some(name => record[name] !== before[name]);
  if (!clashes.length && !mayHide) {
    return;
  }
  const about = {recordId: record.id};
  for (const notice of yield* books.where(KIND, about)) {
    if (isOutgrown(notice, books.member, basedOn)) {
      books.remove(KIND, notice.id);
    }
  }
  for (const clash of clashes) {
    yield* tellEach(books, kind, record.id, clash);
  }
  for (const notice of yield* books.where(KIND, about)) {
    yield* hideFromTechnician(books, notice, record);
  }
}

// Once the value has been put back, the other person has nothing left to decide.
function* remove(books, id, {wasPutBack}) {
  const {memberId, recordId, lost} = yield* books.need(KIND, id);
  if (memberId !== books.member.id) {
    throw new Refusal('forbidden', 'That notice is for someone else.');
  }
  books.remove(KIND, id);
  for (const other of wasPutBack ? yield* books.where(KIND, {recordId}) : []) {
    if (isSame(other.lost, lost)) {
      books.remove(KIND, other.id);
    }
  }
}

export default {
  delete: {
    inputs: {wasPutBack: flag({label: false})},
    run: remove,
    title: ({subject}) => ['Closing the', subject],
  },
};
