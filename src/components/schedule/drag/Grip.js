// A button inside a DragSurface. Holding it lifts its `item`; with none, a slow press is still a press.
import {Touch} from '~components/kit';
import {useDrag} from './dragContext';

export const Grip = ({item, onPress, onHold = onPress, onPressIn, ...rest}) => {
  const drag = useDrag();
  const press = ({nativeEvent}) => {
    onPressIn?.(nativeEvent);
    drag.press({
      item,
      onHold,
      origin: {x: nativeEvent.pageX, y: nativeEvent.pageY},
    });
  };
  return (
    <Touch
      delayPressIn={0}
      onPressIn={press}
      onPress={() => onPress()}
      {...rest}
    />
  );
};
