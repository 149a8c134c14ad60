// A picture that is pinched or double-tapped to zoom, and swiped to reach its neighbours.
import {useMemo, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

const within = (value, least, most) => Math.min(Math.max(value, least), most);

// `onSwipe` gets 1 for the next picture and -1 for the one before.
export const ZoomStage = ({onSwipe, children}) => {
  const [shown] = useState(() => ({
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    scale: new Animated.Value(1),
  }));
  const size = useRef({width: 0, height: 0});
  const swipe = useRef(onSwipe);
  swipe.current = onSwipe;

  const gesture = useMemo(() => {
    let at = {x: 0, y: 0, scale: 1};
    let start = at;
    const place = ({x, y, scale}) => {
      const reachX = (size.current.width * (scale - 1)) / 2;
      const reachY = (size.current.height * (scale - 1)) / 2;
      at = {
        scale,
        x: within(x, -reachX, reachX),
        y: within(y, -reachY, reachY),
      };
      Object.keys(at).forEach(key => shown[key].setValue(at[key]));
    };
    // The point under the fingers stays under them.
    const zoomAt = (pointX, pointY, wanted) => {
      const scale = within(wanted, 1, MOST_ZOOM);
      const around = (point, offset) =>
        point - ((point - offset) * scale) / at.scale;
      place({
        scale,
        x: around(pointX - size.current.width / 2, at.x),
        y: around(pointY - size.current.height / 2, at.y),
      });
    };
    const begin = () => {
      start = at;
    };
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onStart(begin)
      .onUpdate(({focalX, focalY, scale}) =>
        zoomAt(focalX, focalY, start.scale * scale),
      );
    const drag = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onStart(begin)
      .onUpdate(({translationX, translationY}) =>
        at.scale > 1
          ? place({...at, x: start.x + translationX, y: start.y + translationY})
          : shown.x.setValue(translationX),
      )
      .onEnd(({translationX}, completed) => {
        place(at);
        if (
          completed &&
          at.scale === 1 &&
          Math.abs(translationX) > SWIPE_DISTANCE
        ) {
          swipe.current?.(-Math.sign(translationX));
        }
      });
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(30)
      .onEnd(
        ({x, y}, completed) =>
          completed && zoomAt(x, y, at.scale > 1 ? 1 : TAP_ZOOM),
      );
    return Gesture.Simultaneous(pinch, drag, doubleTap);
  }, [shown]);

  const transform = [
    {translateX: shown.x},
    {translateY: shown.y},
    {scale: shown.scale},
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={STAGE}
        onLayout={({nativeEvent}) => {
          size.current = nativeEvent.layout;
        }}>
        <Animated.View
          testID="zoomed"
          style={[StyleSheet.absoluteFill, {transform}, UNTOUCHED]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const STAGE = {flex: 1, overflow: 'hidden'};
const UNTOUCHED = {pointerEvents: 'none'};
