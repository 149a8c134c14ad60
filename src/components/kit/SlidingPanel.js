// A sheet's panel on a phone: it slides up, follows a finger on its `grip`, and closes when pulled down.
import {useEffect, useRef, useState} from 'react';
import {Animated, Easing, PanResponder, View} from 'react-native';
import {useLayout} from '~hooks/useLayout';
import {DRAGGED, prefersNoMotion, useNativeDriver} from '~native/motion';
import {forgetTouch} from './TapShield';

// Over before the tap shield lifts, so that no row moves under a second tap.
const TRAVEL_MS = 220;
const FAR_PULL = 96;
const FLICK = {distance: 24, speed: 0.6};

const closesSheet = ({dy, vy}) =>
  (dy > FAR_PULL && vy > -FLICK.speed) ||
  (dy > FLICK.distance && vy > FLICK.speed);

const slide = (drop, toValue, then) =>
  Animated.timing(drop, {
    toValue,
    duration: prefersNoMotion() ? 0 : TRAVEL_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver,
  }).start(({finished}) => finished && then?.());

// A `fixed` panel stays where it is. `onClose` may ask first, and the panel then comes back.
export const SlidingPanel = ({fixed, onClose, style, children}) => {
  const {height} = useLayout();
  const [drop] = useState(
    () => new Animated.Value(fixed || prefersNoMotion() ? 0 : height),
  );
  const latest = useRef();
  latest.current = {fixed, height, onClose};
  useEffect(() => slide(drop, 0), [drop]);

  const [{panHandlers}] = useState(() => {
    const comeBack = () => slide(drop, 0);
    const close = async () => {
      await latest.current.onClose();
      comeBack();
    };
    return PanResponder.create({
      onStartShouldSetPanResponder: () => !latest.current.fixed,
      onPanResponderGrant: forgetTouch,
      onPanResponderMove: (_, {dy}) => drop.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_, pull) =>
        closesSheet(pull)
          ? slide(drop, latest.current.height, close)
          : comeBack(),
      onPanResponderTerminate: comeBack,
    });
  });

  const grip = content => (
    <View testID="sheet-grip" style={!fixed && DRAGGED} {...panHandlers}>
      {content}
    </View>
  );

  return (
    <Animated.View style={[style, {transform: [{translateY: drop}]}]}>
      {children(grip)}
    </Animated.View>
  );
};
