// The dragged visit, drawn in the step that it would land on.
import {StyleSheet, View} from 'react-native';
import {Text} from '~components/kit';
import {droppedOn} from '~domain/schedule/moves';
import {DAY_MINUTES, minuteOn} from '~domain/schedule/wallTime';
import {timesText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {useDragState} from '../drag/dragContext';
import {frameOf, linesIn} from './geometry';

export const Landing = ({columns, minuteHeight}) => {
  const {item, target} = useDragState();
  const {zone, jobs, people} = useBoard();
  const {shadows} = useLook();
  const lane = columns.findIndex(
    ({day, assigneeId}) =>
      day === target?.day && assigneeId === target.assigneeId,
  );
  if (lane < 0) {
    return null;
  }
  const visit = droppedOn(item.visit, target, zone);
  const top = Math.max(0, minuteOn(target.day, visit.startAt, zone));
  const bottom = Math.min(DAY_MINUTES, minuteOn(target.day, visit.endAt, zone));
  const frame = frameOf(
    {top, bottom, lane, lanes: columns.length},
    minuteHeight,
  );
  const lines = linesIn(frame.height);
  return (
    <View
      testID="landing"
      pointerEvents="none"
      style={[
        frame,
        styles.block,
        {
          backgroundColor: people.get(visit.assigneeId).colors.solid,
          boxShadow: shadows.floating,
        },
      ]}>
      <Text variant="tag" color="onPerson" numberOfLines={1}>
        {(item.job ?? jobs.get(visit.jobId))?.title ?? 'New visit'}
      </Text>
      {lines > 1 && (
        <Text variant="caption" color="onPerson" numberOfLines={lines - 1}>
          {timesText(visit, zone)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {
    minHeight: 25,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
  },
});
