// The drag in progress. It lives outside React, so that only what subscribes to it is drawn again.
//
// An item is `{visit, piece}`, `{job}` from the tray, `{place}` for an empty slot, or in
// the month a job's `{bar}` or a `{wholeDay}`.
// A zone is a view that turns a point into a target (see domain/schedule/moves.js).
import {Animated} from 'react-native';

const TICK_MS = 32;
const STILL_WITHIN = 8;
const IDLE = {item: null, target: null, moved: false};

const holds = (frame, {x, y}) =>
  !!frame &&
  x >= frame.x &&
  x < frame.x + frame.width &&
  y >= frame.y &&
  y < frame.y + frame.height;

const inside = (frame, {x, y}) => ({...frame, x: x - frame.x, y: y - frame.y});

export const createDrag = onDrop => {
  const zones = new Set();
  const frames = new WeakMap();
  const listeners = new Set();
  const finger = new Animated.ValueXY();
  let state = IDLE;
  let pressed = null;
  let held = null;
  let ticks = 0;

  const publish = next => {
    state = next;
    listeners.forEach(listener => listener());
  };

  const measure = () =>
    zones.forEach(({ref}) =>
      ref.current?.measure((_left, _top, width, height, x, y) =>
        frames.set(ref, {x, y, width, height}),
      ),
    );

  const zonesAt = point => {
    const under = [...zones].filter(({ref, within = ref}) =>
      [ref, within].every(each => holds(frames.get(each), point)),
    );
    const cover = under.find(zone => zone.covers);
    return (cover ? [cover] : under).map(zone => [
      zone,
      inside(frames.get(zone.ref), point),
    ]);
  };

  const aim = () => {
    const target =
      zonesAt(held.point)
        .map(([zone, point]) => zone.locate(point, held.item))
        .find(Boolean) ?? null;
    if (
      !state.moved ||
      JSON.stringify(target) !== JSON.stringify(state.target)
    ) {
      publish({item: held.item, target, moved: true});
    }
  };

  const tick = () => {
    ticks += 1;
    measure();
    if (state.moved) {
      zonesAt(held.point).forEach(([zone, point]) =>
        zone.hover(point, {ms: TICK_MS, count: ticks}),
      );
      aim();
    }
  };

  const cancel = () => {
    clearInterval(held?.timer);
    pressed = null;
    held = null;
    publish(IDLE);
  };

  return {
    finger,
    cancel,
    get: () => state,
    isHeld: () => Boolean(held),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    addZone: zone => {
      zones.add(zone);
      return () => {
        zones.delete(zone);
      };
    },
    // A finger is down on `item`, at `origin`. `onHold` runs if it is held there and let go.
    press: grip => {
      pressed = grip;
      measure();
    },
    unpress: () => {
      pressed = null;
    },
    lift: () => {
      if (pressed) {
        held = {...pressed, timer: setInterval(tick, TICK_MS)};
        publish({...IDLE, item: held.item ?? null});
      }
    },
    moveBy: (dx, dy) => {
      if (!held || (!held.point && Math.hypot(dx, dy) < STILL_WITHIN)) {
        return;
      }
      const {item, origin} = held;
      held.point = {x: origin.x + dx, y: origin.y + dy};
      if (item) {
        if (!state.moved) {
          zonesAt(origin).forEach(([zone, point]) => zone.begin(point));
        }
        finger.setValue(held.point);
        aim();
      }
    },
    release: () => {
      const {item, target} = state;
      const point = held?.point;
      const onHold = held && !held.point && held.onHold;
      cancel();
      if (onHold) {
        onHold();
      } else if (target) {
        // The item stays where it was dropped until the save shows it there.
        const landing = {item, target, moved: true};
        publish(landing);
        onDrop(item, target, point).then(
          () => state === landing && publish(IDLE),
        );
      }
    },
  };
};
