// Saving a write, and what a user can do about one that was refused.
import {v4 as newId} from 'uuid';
import {LIMITS} from '~domain/limits';
import {OPERATIONS, readStep} from '~domain/records/operations';
import {Refusal} from '~domain/refusals';
import {isReadOnly} from '~domain/subscription/subscription';
import {
  recordsAbandoned,
  selectWrites,
  writeChanged,
  writeQueued,
  writesRemoved,
} from '~redux/outbox';
import {selectUploads, uploadsRemoved} from '~redux/uploads';
import {mentionsOf} from './mentions';
import {Overlay} from './overlay';
import {idsMadeBy, queueOf} from './queue';

export const createOutbox = ({store, commit, cache, view, now}) => {
  // Gives the clean steps and what they mention, or throws what the server would answer.
  const rehearse = (state, given, at) => {
    const {loaded, tables} = view.get();
    const {memberId} = state.account;
    if (!loaded) {
      throw new Refusal('unauthenticated');
    }
    if (isReadOnly(tables.business.all[0], now())) {
      throw new Refusal('read_only');
    }
    if (given.length > LIMITS.batchWrites) {
      throw new Refusal(
        'too_large',
        `Save at most ${LIMITS.batchWrites} changes at once.`,
      );
    }
    const steps = given.map(step =>
      readStep(tables.members.get(memberId), step),
    );
    const overlay = new Overlay(tables, memberId);
    overlay.apply({at, steps});
    return {steps, mentions: mentionsOf(steps, overlay)};
  };

  // An edit comes after every edit that the user could see, whatever the clock says.
  const stampFor = steps => {
    const {tables} = view.get();
    const seen = steps.map(
      ({op, id}) => tables[OPERATIONS[op].kind].get(id)?.updatedAt ?? '',
    );
    return [now(), ...seen].sort().pop();
  };

  // Resolves once the write is on disk. Its steps are saved whole or not at all,
  // together with any other redux actions in `alongside`. Null steps are skipped.
  const save = (given, {alongside = []} = {}) =>
    commit(state => {
      const wanted = [given].flat().filter(Boolean);
      if (!wanted.length) {
        return alongside;
      }
      const at = stampFor(wanted);
      const {memberId, user} = state.account;
      const write = {
        key: newId(),
        at,
        ...rehearse(state, wanted, at),
        userId: user.id,
      };
      return [writeQueued({memberId, write}), ...alongside];
    });

  const onRefused = (key, decide) =>
    commit(state => {
      const group = queueOf(selectWrites(state)).refused.find(
        ({write}) => write.key === key,
      );
      return (
        group && decide(state, {memberId: state.account.memberId, key}, group)
      );
    });

  const retry = key =>
    onRefused(key, (_state, target) =>
      writeChanged({...target, fields: {refusal: null}}),
    );

  // Sends that a restored server set aside go on once the owner has confirmed the numbering.
  const resumeSends = async () => {
    if (!cache.get().tables.business.all[0]?.numberingUnconfirmed) {
      for (const {write} of queueOf(selectWrites(store.getState())).refused) {
        if (write.refusal.code === 'numbering_unconfirmed') {
          await retry(write.key);
        }
      }
    }
  };

  // Lets the queue pass a write that the server keeps failing on.
  const setAside = key => {
    const {code, message} = new Refusal('server_error');
    return commit(({account: {memberId}}) =>
      writeChanged({
        memberId,
        key,
        fields: {refusal: {code, message, step: 0}},
      }),
    );
  };

  // Sends a refused write again with other steps. What waited for it follows,
  // except the writes in `replacing`, which the new steps take in.
  const revise = (key, steps, {replacing = []} = {}) =>
    onRefused(key, (state, target, {write}) => {
      // A corrected edit is the user's latest word. Anything else keeps the time at which it happened.
      const isEdit = steps.every(({op}) => op.endsWith('.update'));
      const at = isEdit ? stampFor(steps) : write.at;
      const fields = {refusal: null, at, ...rehearse(state, steps, at)};
      const made = idsMadeBy(fields);
      const {memberId} = target;
      return [
        writeChanged({...target, fields}),
        writesRemoved({memberId, keys: replacing}),
        recordsAbandoned({
          memberId,
          ids: idsMadeBy(write).filter(id => !made.includes(id)),
        }),
      ];
    });

  // Sends the rest of a write of several steps, without the one that was refused.
  const skipStep = key =>
    onRefused(key, (_state, target, {write}) => {
      const steps = [...write.steps];
      const skipped = steps.splice(write.refusal.step, 1);
      return [
        writeChanged({...target, fields: {refusal: null, steps}}),
        recordsAbandoned({
          memberId: target.memberId,
          ids: idsMadeBy({steps: skipped}),
        }),
      ];
    });

  // The tables that a write's refused step would meet now, after its earlier steps.
  const tablesMetBy = ({at, steps, refusal}) => {
    const overlay = new Overlay(
      view.get().tables,
      store.getState().account.memberId,
    );
    overlay.apply({at, steps: steps.slice(0, refusal.step)}, {lenient: true});
    return overlay.tables;
  };

  const dropping = (memberId, writes) => [
    writesRemoved({memberId, keys: writes.map(write => write.key)}),
    recordsAbandoned({memberId, ids: writes.flatMap(idsMadeBy)}),
  ];

  const discard = key =>
    onRefused(key, (_state, {memberId}, {write, dependents}) =>
      dropping(memberId, [write, ...dependents]),
    );

  // For a membership that has ended, whose work can never be sent.
  const discardAllOf = memberId =>
    commit(state => [
      ...dropping(memberId, selectWrites(state, memberId)),
      uploadsRemoved({
        memberId,
        ids: selectUploads(state, memberId).map(({id}) => id),
      }),
    ]);

  return {
    save,
    retry,
    resumeSends,
    setAside,
    revise,
    skipStep,
    tablesMetBy,
    discard,
    discardAllOf,
  };
};
