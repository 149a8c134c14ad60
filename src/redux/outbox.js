// Each member's queue of writes, in the order that they were made.
//
// A write is `{key, at, steps, schema, mentions, userId}`, where `schema` is the version
// that it needs of an app and a server. Once the server has answered, it also has
// `sent: {counter, generation}` or `refusal: {code, message, fields, step, noticed}`.
import {createAction, createSlice, original} from '@reduxjs/toolkit';
import {appended} from '~utils/lists';

const NO_WRITES = [];

// Reading through the draft would wrap every queued write in a proxy, and Immer
// would walk a list that is not yet frozen.
const onQueue =
  change =>
  (draft, {payload: {memberId, ...details}}) => {
    const queues = original(draft);
    return {
      ...queues,
      [memberId]: Object.freeze(change(queues[memberId] ?? NO_WRITES, details)),
    };
  };

const CHANGES = {
  writeQueued: (writes, {write}) => appended(writes, [write]),
  writeChanged: (writes, {key, fields}) =>
    writes.map(write => (write.key === key ? {...write, ...fields} : write)),
  // `changes` has the fields for each of many keys.
  writesChanged: (writes, {changes}) =>
    writes.map(write =>
      changes[write.key] ? {...write, ...changes[write.key]} : write,
    ),
  writesRemoved: (writes, {keys}) => {
    const gone = new Set(keys);
    return writes.filter(write => !gone.has(write.key));
  },
  queueReplaced: (_writes, {writes}) => writes,
  // What was refused may have needed the very records that these bring back.
  writesBroughtBack: (writes, {earlier}) => {
    const queued = new Set(writes.map(({key}) => key));
    return [
      ...earlier.filter(({key}) => !queued.has(key)),
      ...writes.map(write => ({...write, refusal: null})),
    ];
  },
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: {},
  reducers: Object.fromEntries(
    Object.entries(CHANGES).map(([name, change]) => [name, onQueue(change)]),
  ),
});

export const {
  writeQueued,
  writeChanged,
  writesChanged,
  writesRemoved,
  queueReplaced,
  writesBroughtBack,
} = outboxSlice.actions;

// The user gave up the writes that would have made `{memberId, ids}`.
export const recordsAbandoned = createAction('outbox/recordsAbandoned');

export const selectWrites = (state, memberId = state.account.memberId) =>
  state.outbox[memberId] ?? NO_WRITES;
