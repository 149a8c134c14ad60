// Pulls the server's changes into the cache, waiting on the server between them.
// In the background it pulls only when asked, and never waits.
import {FIRST_SCHEMA} from '~domain/records/versions';
import {connectionNoted} from '~redux/connection';
import {selectWrites} from '~redux/outbox';
import {hasUncheckedWrites, noteServerTime} from './clock';
import {startLoop} from './loop';
import {queueOf} from './queue';
import {troubleOf} from './replay';
import {editsOf} from './table';

const WAIT_SECONDS = 25;
// Each page has the whole queue applied again. With a long queue, wait a moment
// between pages, so that more changes come in one.
const REST_MS_A_WRITE = 2;

export const startFeed = (device, {memberId, api, signal}, onCaughtUp) => {
  const {store, cache, deviceTime, pacing} = device;
  let request = null;
  let mayWait = false;
  let askers = [];
  // A first load gathers here, so that the old records show until it is whole.
  let load = null;

  const needsTime = () => hasUncheckedWrites(store.getState(), memberId);

  const storePage = async page => {
    const {cursor, counter, generation, now, schema = FIRST_SCHEMA} = page;
    let edits = editsOf(page);
    load = page.reset ? {edits: {}} : load;
    if (load) {
      for (const [kind, entries] of Object.entries(edits)) {
        load.edits[kind] = (load.edits[kind] ?? []).concat(entries);
      }
      load.cursor = cursor;
      edits = load.edits;
    }
    if (!page.loading) {
      const afresh = !!load;
      load = null;
      const head = {
        memberId,
        cursor,
        counter,
        generation,
        serverSchema: schema,
        // The renewal that keeps the business writable may be on a later page.
        syncedAt: (!afresh && page.more && cache.get().syncedAt) || now,
      };
      await cache.change(() => !signal.aborted && {edits, afresh, ...head});
    }
  };

  const pull = async () => {
    request = new AbortController();
    const askedAt = deviceTime();
    const since = load?.cursor ?? cache.get().cursor ?? undefined;
    const wait = mayWait ? WAIT_SECONDS : undefined;
    const page = await api.changes({since, wait}, request.signal);
    await noteServerTime(device, page.now, askedAt);
    await storePage(page);
    return page;
  };

  const step = async () => {
    if (device.isInBackground() && !askers.length) {
      mayWait = false;
      return false;
    }
    const answered = askers;
    askers = [];
    mayWait &&= !answered.length && !needsTime();
    try {
      const page = await pull();
      const recovered = !!store.getState().connection.trouble;
      store.dispatch(connectionNoted({trouble: null}));
      mayWait = !page.more;
      if (page.more) {
        askers.push(...answered.splice(0));
      } else {
        await onCaughtUp({recovered, page});
      }
    } catch (error) {
      mayWait = false;
      if (!request.signal.aborted) {
        store.dispatch(connectionNoted({trouble: troubleOf(error)}));
        throw error;
      }
    } finally {
      answered.forEach(resolve => resolve());
    }
    const {waiting} = queueOf(selectWrites(store.getState(), memberId));
    return mayWait && waiting.length ? waiting.length * REST_MS_A_WRITE : true;
  };

  const stopWatching = store.subscribe(
    () => mayWait && needsTime() && request.abort(),
  );
  signal.addEventListener('abort', () => {
    stopWatching();
    request?.abort();
    askers.forEach(resolve => resolve());
  });
  const loop = startLoop(step, signal, pacing);

  // Asks the server now. Resolves when it has answered or failed.
  const wake = () =>
    new Promise(resolve => {
      if (signal.aborted) {
        resolve();
        return;
      }
      askers.push(resolve);
      // A request that is only waiting may be on a connection that has died.
      if (mayWait) {
        request.abort();
      }
      loop.wake();
    });

  return {wake, done: loop.done};
};
