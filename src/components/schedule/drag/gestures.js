// The schedule's two pans. They run in JavaScript, since each step asks the schedule's rules.
import {holdsToDrag} from '~native/dragTouches';

const HOLD_MS = 300;
const SWIPE_DISTANCE = 50;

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

// `onSwipe` gets 1 for onward and -1 for back.
export const swipeGesture = onSwipe => ({
  disableReanimated: true,
  activeOffsetX: [-20, 20],
  failOffsetY: [-20, 20],
  onDeactivate: ({canceled, translationX, velocityX}) => {
    const reach = translationX + velocityX / 10;
    if (!canceled && Math.abs(reach) > SWIPE_DISTANCE) {
      onSwipe(-Math.sign(reach));
    }
  },
});
