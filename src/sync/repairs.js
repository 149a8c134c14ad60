// What can be done about a write that was refused or is stuck.
import {Refusal} from '~domain/refusals';
import {
  recordsAbandoned,
  selectWrites,
  writeChanged,
  writesRemoved,
} from '~redux/outbox';
import {selectUploads, uploadsRemoved} from '~redux/uploads';
import {CANNOT_RUN} from '~utils/setAside';
import {Overlay} from './overlay';
import {idsMadeBy, queueOf} from './queue';

export const createRepairs = ({store, commit, cache, view, outbox}) => {
  const onRefused = (key, decide) =>
    commit(state => {
      const group = queueOf(selectWrites(state)).refused.find(
        ({write}) => write.key === key,
      );
      return (
        group && decide(state, {memberId: state.account.memberId, key}, group)
      );
    });

  // The server may well take a write that this device cannot run.
  const retry = key =>
    onRefused(key, (_state, target, {write}) =>
      writeChanged({
        ...target,
        fields: {
          refusal: null,
          ...(write.refusal.code === CANNOT_RUN.code && {sendAnyway: true}),
        },
      }),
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
      const at = isEdit ? outbox.stampFor(steps) : write.at;
      const fields = {
        refusal: null,
        at,
        ...outbox.checkSteps(state, steps, at),
      };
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
    overlay.applyQueued({at, steps: steps.slice(0, refusal.step)});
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
