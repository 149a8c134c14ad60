// What the screens show: the confirmed records with the queued writes applied.
import {selectWrites} from '~redux/outbox';
import {startsWith} from '~utils/lists';
import {Overlay} from './overlay';
import {isInCache, placesChanging, queueOf} from './queue';
import {EMPTY_TABLES} from './table';

const NOT_LOADED = {
  loaded: false,
  tables: EMPTY_TABLES,
  isUnsent: () => false,
  failedSteps: new Map(),
};

const hasSameSteps = (writes, first) =>
  startsWith(writes, first) ||
  first.every((write, index) => writes[index]?.steps === write.steps);

export const createView = ({store, cache}) => {
  let last = {};

  const build = (confirmed, writes) => {
    const {sent, waiting} = queueOf(writes);
    const unconfirmed = sent.filter(write => !isInCache(write, confirmed));
    const applied = unconfirmed.length ? unconfirmed.concat(waiting) : waiting;
    // A save only adds to the end of the queue, so only that write is applied.
    const continues =
      last.base === confirmed.tables && hasSameSteps(applied, last.applied);
    const fresh = continues ? applied.slice(last.applied.length) : applied;
    let tables = continues ? last.view.tables : confirmed.tables;
    // By a write's key, the step whose rule failed on this device.
    const failedSteps = new Map(continues ? last.view.failedSteps : []);
    if (fresh.length) {
      const overlay = new Overlay(tables, confirmed.memberId);
      for (const write of fresh) {
        const step = overlay.applyQueued(write);
        if (step >= 0) {
          failedSteps.set(write.key, step);
        }
      }
      tables = overlay.tables;
    }
    const isUnsent = id => placesChanging(waiting, id).length > 0;
    const view = {loaded: true, tables, isUnsent, failedSteps};
    return {confirmed, writes, base: confirmed.tables, applied, view};
  };

  const get = () => {
    const state = store.getState();
    const confirmed = cache.get();
    if (!confirmed.cursor || confirmed.memberId !== state.account.memberId) {
      last = {};
      return NOT_LOADED;
    }
    const writes = selectWrites(state);
    if (last.confirmed !== confirmed || last.writes !== writes) {
      last = build(confirmed, writes);
    }
    return last.view;
  };

  const subscribe = listener => {
    const stops = [store.subscribe(listener), cache.subscribe(listener)];
    return () => stops.forEach(stop => stop());
  };

  return {get, subscribe};
};
