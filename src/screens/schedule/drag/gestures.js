// The schedule's pans. They run in JavaScript, since each step asks the schedule's rules.
import {Animated} from 'react-native';
import {holdsToDrag} from '~native/dragTouches';

const HOLD_MS = 300;
const SWIPE_DISTANCE = 50;
const ARRIVAL = {from: 32, ms: 140};
const PULLS = {
  x: {activeOffsetX: [-12, 12], failOffsetY: [-32, 32]},
  y: {activeOffsetY: [-12, 12], failOffsetX: [-32, 32]},
};

// Two ways to pick something up: `hold` it, or `pull` it at once along the axis 'x' or 'y'.
export const dragGestures = (drag, axis) => {
  const begun = new Map();
  const carry = start => ({
    ...start,
    disableReanimated: true,
    maxPointers: 1,
    onBegin: event => begun.set(start, event),
    onActivate: drag.lift,
    // A pan's own translation leaves out what the finger did before it activated.
    onUpdate: ({absoluteX, absoluteY}) => {
      const down = begun.get(start);
      drag.moveBy(absoluteX - down.absoluteX, absoluteY - down.absoluteY);
    },
    onDeactivate: ({canceled}) => (canceled ? drag.cancel() : drag.release()),
    // One way fails before the other starts, so the press lasts until both are over.
    onFinalize: () => {
      begun.delete(start);
      if (!begun.size) {
        drag.unpress();
      }
    },
  });
  return {
    hold: carry(
      holdsToDrag ? {activateAfterLongPress: HOLD_MS} : {minDistance: 8},
    ),
    pull: carry(PULLS[axis]),
  };
};

// `onSwipe` gets 1 for onward and -1 for back. The value `slide` gives way to the
// finger, and then brings the next period in from the other side.
export const swipeGesture = (onSwipe, slide) => ({
  disableReanimated: true,
  activeOffsetX: [-20, 20],
  failOffsetY: [-20, 20],
  onUpdate: ({translationX}) => slide.setValue(translationX / 3),
  onDeactivate: ({canceled, translationX, velocityX}) => {
    const reach = translationX + velocityX / 10;
    if (!canceled && Math.abs(reach) > SWIPE_DISTANCE) {
      onSwipe(-Math.sign(reach));
      slide.setValue(-Math.sign(reach) * ARRIVAL.from);
    }
    Animated.timing(slide, {
      toValue: 0,
      duration: ARRIVAL.ms,
      useNativeDriver: false,
    }).start();
  },
});
