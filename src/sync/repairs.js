// Sends a refused or stuck write on as it is. To change or give up its work, see rescue/.
import {Refusal} from '~domain/refusals';
import {
  queueReplaced,
  recordsAbandoned,
  selectWrites,
  writeChanged,
} from '~redux/outbox';
import {selectUploads, uploadsRemoved} from '~redux/uploads';
import {CANNOT_RUN} from '~utils/setAside';
import {idsMadeBy, queueOf} from './queue';

export const createRepairs = ({store, commit, cache}) => {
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

  // For a membership that has ended, whose work can never be sent.
  const discardAllOf = memberId =>
    commit(state => [
      queueReplaced({memberId, writes: []}),
      uploadsRemoved({
        memberId,
        ids: selectUploads(state, memberId).map(({id}) => id),
      }),
    ]);

  return {retry, resumeSends, setAside, skipStep, discardAllOf};
};
