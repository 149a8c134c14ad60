// A button inside a DragSurface. Holding it lifts its `item`, and letting go there runs
// `onHold`. With no `onHold`, a slow press is still a press.
import {Pressable, StyleSheet} from 'react-native';
import {holdsToDrag} from '~native/dragTouches';
import {useDrag} from './dragContext';

// Gives the props of a Pressable, for what is drawn by the dozen.
export const useGrip = ({
  item,
  label,
  onPress,
  onHold,
  onPressIn,
  style,
  ...rest
}) => {
  const drag = useDrag();
  const press = ({nativeEvent}) => {
    onPressIn?.(nativeEvent);
    drag.press({
      item,
      onHold: onHold ?? onPress,
      origin: {x: nativeEvent.pageX, y: nativeEvent.pageY},
    });
  };
  // A mouse starts no gesture by resting.
  const restMouse = () => drag.isHeld() || onHold();
  return {
    role: 'button',
    'aria-label': label,
    delayPressIn: 0,
    onPressIn: press,
    onPress: () => onPress(),
    onLongPress: onHold && !holdsToDrag ? restMouse : undefined,
    style: ({pressed}) => [pressed && styles.pressed, style],
    ...rest,
  };
};

export const Grip = props => <Pressable {...useGrip(props)} />;

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
