// One person's day on the time grid: its empty slots, its visits and the now line.
import {memo, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {sideBySide} from '~domain/schedule/days';
import {slotAt} from '~domain/schedule/dragging';
import {dayText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {Grip} from '../drag/Grip';
import {frameOf} from './geometry';
import {VisitBlock} from './VisitBlock';

const EmptySlots = ({column, minuteHeight}) => {
  const {day, assigneeId} = column;
  const {people, book} = useBoard();
  const backgroundColor = useLook().colors.tile;
  const touched = useRef(null);
  const [shown, setShown] = useState(null);

  // A keyboard or a screen reader touches no time, and the form then suggests one.
  const touch = ({locationY}) => {
    touched.current = locationY >= 0 ? slotAt(locationY / minuteHeight) : null;
    setShown(touched.current);
  };

  return (
    <>
      {shown && (
        <View
          style={[
            frameOf(
              {top: shown.from, bottom: shown.to, lane: 0, lanes: 1},
              minuteHeight,
            ),
            {backgroundColor},
          ]}
        />
      )}
      <Grip
        label={`Book ${people.get(assigneeId).name} on ${dayText(day)}`}
        item={{column}}
        onPressIn={touch}
        onPressOut={() => setShown(null)}
        onPress={() => book({day, assigneeId, ...touched.current})}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
};

export const GridColumn = memo(({column, minuteHeight, width}) => {
  const {editable, people} = useBoard();
  const borderColor = useLook().colors.border;
  const pieces = useMemo(() => sideBySide(column.pieces), [column]);
  return (
    <View style={[styles.column, {borderColor}]}>
      {editable && people.get(column.assigneeId).status !== 'removed' && (
        <EmptySlots column={column} minuteHeight={minuteHeight} />
      )}
      {/* Keyed by position, so that another day reuses the views. */}
      {pieces.map((piece, index) => (
        <VisitBlock
          key={index}
          piece={piece}
          minuteHeight={minuteHeight}
          columnWidth={width}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  column: {flex: 1, borderLeftWidth: 1},
});
