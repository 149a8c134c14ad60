// Sends the queued writes in order, a group at a time.
import {v4 as newId} from 'uuid';
import {OPERATIONS} from '~domain/records/operations';
import {isRefusedForGood} from '~domain/refusals';
import {connectionNoted} from '~redux/connection';
import {
  selectWrites,
  writeChanged,
  writeQueued,
  writesChanged,
  writesRemoved,
} from '~redux/outbox';
import {CANNOT_RUN} from '~utils/setAside';
import {hasUncheckedWrites} from './clock';
import {isSeparable, nextGroup} from './groups';
import {startLoop} from './loop';
import {isInCache, keysAwaitingServer, queueOf} from './queue';

// The first server that takes a group.
const GROUPS_SINCE = 4;

export const troubleOf = ({code, message}) => ({
  code: code ?? 'device',
  message,
});

// Such as several visits. An expense and its receipt go together or not at all.
// A visit's edit that gives way, such as the mark that ends a series, depends on no delete.
// Bringing an earlier clock back does.
const deletesAlike = ({steps}, kind) =>
  steps.every(
    ({op, ifUnchanged}) =>
      (ifUnchanged && op === 'visits.update') ||
      (OPERATIONS[op].kind === kind) === (OPERATIONS[op].verb === 'delete'),
  );

export const startReplay = (
  {store, commit, cache, view, tabs, pacing},
  session,
) => {
  const {memberId, api, signal, sentLog} = session;
  const queue = () => queueOf(selectWrites(store.getState(), memberId));

  const afterRefusal = (write, {code, message, fields, missing, step = 0}) => {
    const {key, steps} = write;
    const {kind, verb} = OPERATIONS[steps[step].op];
    const rest = steps.filter((_, index) => index !== step);
    const sendRest = rest.length
      ? writeChanged({memberId, key, fields: {steps: rest}})
      : writesRemoved({memberId, keys: [key]});
    // What was to be deleted has already gone.
    if (code === 'not_found' && verb === 'delete') {
      return [sendRest];
    }
    const refusal = {code, message, fields, step};
    const isOwnFault =
      missing === kind ||
      (code === 'delete_blocked' && deletesAlike(write, kind));
    if (isOwnFault && isSeparable(write)) {
      const alone = {
        key: newId(),
        steps: [steps[step]],
        refusal: {...refusal, step: 0},
      };
      return [sendRest, writeQueued({memberId, write: {...write, ...alone}})];
    }
    return [writeChanged({memberId, key, fields: {refusal}})];
  };

  // Otherwise its work would be missing from the screens with no word.
  const setAsideFailed = async () => {
    const {failedSteps} = view.get();
    const failed = (failedSteps.size ? queue().waiting : []).filter(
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

  const sendAlone = write =>
    api.send(write, signal).then(
      counter => [{key: write.key, counter}],
      refusal =>
        isRefusedForGood(refusal)
          ? [{key: write.key, refusal}]
          : Promise.reject(refusal),
    );

  // A group that is refused as a whole says nothing of which write is at fault.
  const sendGroup = ready => {
    const group = nextGroup(ready);
    return api
      .sendGroup(group, ready.length > group.length, signal)
      .catch(error =>
        isRefusedForGood(error) ? sendAlone(ready[0]) : Promise.reject(error),
      );
  };

  const sendNext = async () => {
    const {generation, serverSchema} = cache.get();
    const awaitsClock = hasUncheckedWrites(store.getState(), memberId);
    if (!generation || awaitsClock || signal.aborted) {
      return false;
    }
    const {waiting} = queue();
    const held = keysAwaitingServer(waiting, serverSchema);
    const ready = waiting.filter(({key}) => !held.has(key));
    if (!ready.length) {
      return false;
    }
    const results = await (serverSchema < GROUPS_SINCE
      ? sendAlone(ready[0])
      : sendGroup(ready));
    const changes = Object.fromEntries(
      results
        .filter(({refusal}) => !refusal)
        .map(({key, counter}) => [key, {sent: {counter, generation}}]),
    );
    await commit(() => [
      writesChanged({memberId, changes}),
      ...results
        .filter(({refusal}) => refusal)
        .flatMap(({key, refusal}) =>
          afterRefusal(
            ready.find(write => write.key === key),
            refusal,
          ),
        ),
    ]);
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
