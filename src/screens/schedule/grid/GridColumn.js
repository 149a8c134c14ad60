// One person's day on the time grid: its empty slots and its visits.
import {memo, useMemo, useRef, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {placeInRun, sideBySide} from '~domain/schedule/days';
import {slotAt} from '~domain/schedule/dragging';
import {dayText} from '~domain/schedule/wording';
import {useTable} from '~hooks/useRecords';
import {useSteady} from '~hooks/useSteady';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {useGrip} from '../drag/Grip';
import {ClosedHours} from './ClosedHours';
import {frameOf} from './geometry';
import {VisitBlock} from './VisitBlock';

// `place()` gives the column's `{day, assigneeId}`.
const EmptySlots = memo(({label, place, minuteHeight}) => {
  const {book} = useBoard();
  const backgroundColor = useLook().colors.tile;
  const touched = useRef(null);
  const [shown, setShown] = useState(null);

  // A keyboard or a screen reader touches no time, and the form then suggests one.
  const touch = ({locationY}) => {
    touched.current = locationY >= 0 ? slotAt(locationY / minuteHeight) : null;
    setShown(touched.current);
  };
  const button = useGrip({
    label,
    item: {place},
    onPressIn: touch,
    onPressOut: () => setShown(null),
    onPress: () => book({...place(), ...touched.current}),
    style: StyleSheet.absoluteFill,
  });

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
      <Pressable {...button} />
    </>
  );
});

export const GridColumn = memo(({column, minuteHeight, width}) => {
  const {day, assigneeId, person} = column;
  const {zone, editable, people} = useBoard();
  const borderColor = useLook().colors.border;
  const visits = useTable('visits');
  const place = useSteady(() => ({day, assigneeId}));
  const pieces = useMemo(() => sideBySide(column.pieces), [column]);
  return (
    <View style={[styles.column, {borderColor}]}>
      <ClosedHours {...{day, assigneeId, minuteHeight}} />
      {editable && people.get(assigneeId).status !== 'removed' && (
        <EmptySlots
          label={`Book ${person?.name ?? `a visit on ${dayText(day)}`}`}
          place={place}
          minuteHeight={minuteHeight}
        />
      )}
      {/* Keyed by position, so that another day reuses the views. */}
      {pieces.map((piece, index) => (
        <VisitBlock
          key={index}
          piece={piece}
          run={placeInRun(
            piece.visit,
            visits.by('jobId', piece.visit.jobId),
            zone,
          )}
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
