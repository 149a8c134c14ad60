// The schedule's two pans. They run in JavaScript, since each step asks the schedule's rules.
import {Animated} from 'react-native';
import {holdsToDrag} from '~native/dragTouches';

const HOLD_MS = 300;
const SWIPE_DISTANCE = 50;
const ARRIVAL = {from: 32, ms: 140};

export const dragGesture = drag => {
  let down;
  // A pan's own translation leaves out what the finger did before it activated.
  const follow = ({absoluteX, absoluteY}) =>
    drag.moveBy(absoluteX - down.absoluteX, absoluteY - down.absoluteY);
  return {
    disableReanimated: true,
    maxPointers: 1,
    ...(holdsToDrag ? {activateAfterLongPress: HOLD_MS} : {minDistance: 8}),
    onBegin: event => {
      down = event;
    },
    onActivate: drag.lift,
    onUpdate: follow,
    onFinalize: ({canceled}) => (canceled ? drag.cancel() : drag.release()),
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
