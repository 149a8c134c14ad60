// An area in which a Grip can be held and dragged. It can also be swiped sideways, or have
// its Grips pulled out with no hold, along the axis `pulls` in which it does not scroll.
// The gestures are here and not on each visit, so a drag outlives its visit scrolling away.
import {useEffect, useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import {steadyFrame, useSteady} from '~hooks/useSteady';
import {claimTouches} from '~native/dragTouches';
import {useDrag} from './dragContext';
import {dragGestures, swipeGesture} from './gestures';

const Surface = ({name, drags = false, pulls, onSwipe, style, children}) => {
  const drag = useDrag();
  const view = useRef(null);
  const swipe = useSteady(onSwipe);
  const [slide] = useState(() => new Animated.Value(0));
  const [slow, quick] = useMemo(() => {
    const {hold, pull} = dragGestures(drag, pulls);
    return [
      {...hold, enabled: drags, testID: `${name} drag`},
      pulls
        ? {...pull, testID: `${name} pull`}
        : {...swipeGesture(swipe, slide), testID: `${name} swipe`},
    ];
  }, [drag, drags, pulls, swipe, slide, name]);
  const gesture = useCompetingGestures(
    usePanGesture(slow),
    usePanGesture(quick),
  );

  const axis = pulls ?? 'x';
  useEffect(
    () => claimTouches(view.current, {isDragging: drag.isHeld, axis}),
    [drag, axis],
  );
  useEffect(() => drag.cancel, [drag]);

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={axis === 'x' ? 'pan-y' : 'pan-x'}>
      <Animated.View
        ref={view}
        collapsable={false}
        style={[style, {transform: [{translateX: slide}]}]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

export const DragSurface = steadyFrame(Surface);
