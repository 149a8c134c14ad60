// Sends the queued files, two at a time, each after the write that made its document.
import {isRefusedForGood, Refusal} from '~domain/refusals';
import {subscriptionStateAsHeard} from '~domain/subscription/subscription';
import {transferEnded, transferMoved, transfersNoted} from '~redux/transfers';
import {uploadsChanged} from '~redux/uploads';
import {backoffMs, startLoop} from '../loop';
import {troubleOf} from '../replay';
import {asLastStood} from '../rescue/followUploads';
import {nameOf} from './fileStore';
import {
  holdingAtCap,
  isAtCap,
  releasingFromCap,
  tryingCapAgain,
} from './storageCap';
import {selectReadyUploads, selectUnsentUploads} from './uploadList';

const LANES = [1, 2];
const STALL_MS = 45000;
const MOST_STALL_FACTOR = 6;
// After this many tries an upload lets the others go first.
const TRIES_A_TURN = 3;
// Each try sends the whole file, so a lasting fault of the server is tried rarely.
const LASTING_FAULT = {failures: 6, delayFactor: 20};

export const startUploader = (device, {memberId, filesApi, signal}) => {
  const {store, commit, cache, tabs, files, fileStore, deviceTime, pacing} =
    device;
  const {stallMs = STALL_MS, delayFor = backoffMs} = pacing ?? {};
  // The way to stop each upload that is under way.
  const running = new Map();
  const tries = new Map();
  const stalls = new Map();
  // For each upload on the wire, `{dueAt, giveUp}`: when it counts as stalled.
  const watches = new Map();

  const ready = () =>
    store.getState().account.memberId === memberId && !signal.aborted
      ? selectReadyUploads(store.getState())
      : [];
  const isReady = id => ready().some(upload => upload.id === id);

  const rank = ({id, document}) =>
    2 * Math.floor((tries.get(id) ?? 0) / TRIES_A_TURN) +
    (document.kind === 'receipt' ? 0 : 1);

  // Any progress at all buys more time. The last bytes can sit unseen in the
  // system's buffers on a weak signal, so each stall makes the next wait longer.
  const send = async (upload, stopper) => {
    const {id} = upload;
    if (!(await files.find(nameOf(upload.document)))) {
      throw new Refusal('not_found', 'The file is no longer on this phone.');
    }
    // The server would refuse it only after the bytes were spent.
    const {tables, syncedAt} = cache.get();
    if (
      subscriptionStateAsHeard(tables.business.all[0], syncedAt) === 'expired'
    ) {
      throw new Refusal('read_only');
    }
    const factor = stalls.get(id) ?? 1;
    const giveUp = () => {
      stalls.set(id, Math.min(factor + 1, MOST_STALL_FACTOR));
      stopper.abort();
    };
    let watchdog;
    let over = false;
    const onProgress = progress => {
      clearTimeout(watchdog);
      if (!over) {
        watchdog = setTimeout(giveUp, stallMs * factor);
        watches.set(id, {dueAt: deviceTime() + stallMs * factor, giveUp});
        store.dispatch(transferMoved({id, progress}));
      }
    };
    onProgress(0);
    try {
      return await filesApi.upload(upload, {
        signal: stopper.signal,
        onProgress,
      });
    } finally {
      over = true;
      watches.delete(id);
      clearTimeout(watchdog);
    }
  };

  const attempt = async (upload, stopper) => {
    const {id} = upload;
    const note = (fields, forOthers) =>
      commit(state => [
        uploadsChanged({memberId, ids: [id], fields}),
        state.account.memberId === memberId && forOthers(state),
      ]);
    const {generation} = cache.get();
    const outcome = {id};
    try {
      const counter = await send(upload, stopper);
      await fileStore.touch(nameOf(upload.document));
      await note({sent: {counter, generation}}, releasingFromCap);
      outcome.finished = true;
    } catch (error) {
      if (!isRefusedForGood(error)) {
        tries.set(id, (tries.get(id) ?? 0) + 1);
        outcome.lastError = error.code !== 'offline' && error.message;
        // With no signal at all, or stopped on purpose, nothing is wrong with the upload.
        const {connection, transfers} = store.getState();
        outcome.cutOff =
          error.code === 'offline' &&
          isReady(id) &&
          (transfers.progress[id] > 0 || !connection.trouble);
        throw error;
      }
      const failure = {
        ...troubleOf(error),
        ...(isAtCap(error) && {at: device.now()}),
      };
      await note(
        {
          failure,
          ...(error.lastState &&
            asLastStood(upload, error.lastState, generation)),
        },
        state => isAtCap(error) && holdingAtCap(state, failure),
      );
      // Only so that the office can see it. This device's list is what counts.
      filesApi.reportFailure(id, signal).catch(() => {});
    } finally {
      store.dispatch(transferEnded(outcome));
    }
  };

  const noteNetwork = async () =>
    store.dispatch(transfersNoted({metered: await device.isMetered()}));

  const sendNext = async () => {
    const [upload] = ready()
      .filter(({id}) => !running.has(id))
      .sort((left, right) => rank(left) - rank(right));
    if (!upload) {
      return false;
    }
    const stopper = new AbortController();
    running.set(upload.id, stopper);
    try {
      await tabs.lock(`upload/${upload.id}`, async () => {
        await noteNetwork();
        // Another tab may have sent it while this one waited.
        await commit(() => null);
        if (isReady(upload.id)) {
          await attempt(upload, stopper);
        }
      });
    } finally {
      running.delete(upload.id);
    }
    return true;
  };

  const laneDelay = failures => {
    const {lastErrors} = store.getState().transfers;
    const lasts =
      failures >= LASTING_FAULT.failures &&
      ready().every(({id}) => lastErrors[id]);
    return delayFor(failures) * (lasts ? LASTING_FAULT.delayFactor : 1);
  };

  const lanes = LANES.map(lane =>
    startLoop(
      async () =>
        ready().length > 0 &&
        !!cache.get().generation &&
        tabs.lock(`upload lane ${lane}`, sendNext),
      signal,
      {delayFor: laneDelay},
    ),
  );
  signal.addEventListener('abort', () => running.forEach(each => each.abort()));

  let known = [];
  const nudge = () => {
    const state = store.getState();
    const now = ready();
    if (now !== known) {
      const before = new Set(known.map(({id}) => id));
      known = now;
      // One that was discarded, or must now wait for Wi-Fi, stops at once.
      running.forEach((stopper, id) => isReady(id) || stopper.abort());
      // A new file never waits out another's backoff.
      if (now.some(({id}) => !before.has(id))) {
        lanes.forEach(lane => lane.wake());
      }
    }
    lanes.forEach(lane => lane.nudge());
    const isIdle = selectUnsentUploads(state).every(upload => upload.failure);
    if (isIdle && state.transfers.finished) {
      store.dispatch(transfersNoted({finished: 0}));
    }
  };

  const wake = () => {
    tries.clear();
    // Android stops the watchdogs' timers in the background.
    watches.forEach(({dueAt, giveUp}) => dueAt < deviceTime() && giveUp());
    if (tryingCapAgain(store.getState(), device.now())) {
      // With a full disk, the next wake tries again.
      commit(state => tryingCapAgain(state, device.now())).catch(() => {});
    }
    // Each upload asks again, and reports a failure to answer.
    noteNetwork().catch(() => {});
    lanes.forEach(lane => lane.wake());
  };

  const busy = () => lanes.map(lane => lane.busy()).find(Boolean);

  return {wake, nudge, busy, done: Promise.all(lanes.map(lane => lane.done))};
};
