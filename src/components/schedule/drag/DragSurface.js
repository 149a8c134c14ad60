// An area in which a Grip can be held and dragged, and which can be swiped sideways.
// The gestures are here and not on each visit, so a drag outlives its visit scrolling away.
import {useEffect, useMemo, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import {claimTouches} from '~native/dragTouches';
import {useSteady} from '../useSteady';
import {useDrag} from './dragContext';
import {dragGesture, swipeGesture} from './gestures';

export const DragSurface = ({
  name,
  drags = false,
  onSwipe,
  style,
  children,
}) => {
  const drag = useDrag();
  const view = useRef(null);
  const swipes = Boolean(onSwipe);
  const swipe = useSteady(onSwipe);
  const [slide] = useState(() => new Animated.Value(0));
  const configs = useMemo(
    () => ({
      drag: {...dragGesture(drag), enabled: drags, testID: `${name} drag`},
      swipe: {
        ...swipeGesture(swipe, slide),
        enabled: swipes,
        testID: `${name} swipe`,
      },
    }),
    [drag, drags, swipe, swipes, slide, name],
  );
  const gesture = useCompetingGestures(
    usePanGesture(configs.drag),
    usePanGesture(configs.swipe),
  );

  useEffect(
    () => claimTouches(view.current, {isDragging: drag.isHeld, swipes}),
    [drag, swipes],
  );
  useEffect(() => drag.cancel, [drag]);

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={swipes ? 'pan-y' : 'manipulation'}>
      <Animated.View
        ref={view}
        collapsable={false}
        style={[style, {transform: [{translateX: slide}]}]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};
