// Sends the queued writes, one at a time and in order.
import {connectionNoted} from '~redux/connection';
import {selectWrites, writeChanged, writesRemoved} from '~redux/outbox';
import {CANNOT_RUN} from '~utils/setAside';
import {startLoop} from './loop';
import {isInCache, keysAwaitingServer, queueOf} from './queue';

// These are about the account or the moment, not the write, so it keeps its place.
const HOLDS = ['read_only', 'unauthenticated', 'removed', 'rate_limited'];

export const isRefusedForGood = error =>
  error.status < 500 && !HOLDS.includes(error.code);

export const troubleOf = ({code, message}) => ({
  code: code ?? 'device',
  message,
});

export const startReplay = (
  {store, commit, cache, view, tabs, pacing},
  session,
) => {
  const {memberId, api, signal, sentLog} = session;
  const queue = () => queueOf(selectWrites(store.getState(), memberId));

  const afterRefusal = ({key, steps}, {code, message, fields, step = 0}) => {
    // What was to be deleted has already gone.
    if (code === 'not_found' && steps[step].op.endsWith('.delete')) {
      const rest = steps.filter((_, index) => index !== step);
      return rest.length
        ? writeChanged({memberId, key, fields: {steps: rest}})
        : writesRemoved({memberId, keys: [key]});
    }
    return writeChanged({
      memberId,
      key,
      fields: {refusal: {code, message, fields, step}},
    });
  };

  // Otherwise its work would be missing from the screens with no word.
  const setAsideFailed = async () => {
    const {failedSteps} = view.get();
    const failed = queue().waiting.filter(
      ({key, sendAnyway}) => failedSteps.has(key) && !sendAnyway,
    );
    if (failed.length) {
      await commit(() =>
        failed.map(({key}) =>
          writeChanged({
            memberId,
            key,
            fields: {refusal: {...CANNOT_RUN, step: failedSteps.get(key)}},
          }),
        ),
      );
    }
  };

  const sendNext = async () => {
    const {generation, serverSchema} = cache.get();
    const {waiting} = queue();
    const held = keysAwaitingServer(waiting, serverSchema);
    const write = waiting.find(({key}) => !held.has(key));
    if (!write || !generation || signal.aborted) {
      return false;
    }
    const action = await api.send(write, signal).then(
      counter =>
        writeChanged({
          memberId,
          key: write.key,
          fields: {sent: {counter, generation}},
        }),
      error =>
        isRefusedForGood(error)
          ? afterRefusal(write, error)
          : Promise.reject(error),
    );
    await commit(() => action);
    return true;
  };

  // A sent write stays applied until the feed has brought its effect.
  const retireConfirmed = async () => {
    const confirmed = cache.get();
    const done = confirmed.cursor
      ? queue().sent.filter(write => isInCache(write, confirmed))
      : [];
    if (done.length) {
      await sentLog.keep(done);
      await commit(() =>
        writesRemoved({memberId, keys: done.map(write => write.key)}),
      );
    }
  };

  const noteHold = hold => {
    if (!signal.aborted && (hold || store.getState().connection.hold)) {
      store.dispatch(connectionNoted({hold}));
    }
  };

  const step = () =>
    tabs.lock('replay', async () => {
      try {
        await retireConfirmed();
        await setAsideFailed();
        const more = await sendNext();
        noteHold(null);
        return more;
      } catch (error) {
        noteHold(troubleOf(error));
        throw error;
      }
    });

  return startLoop(step, signal, pacing);
};
