// A day, with a column a person. A crew that does not fit is paged, so only what shows is drawn.
import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon, Pill, Text, Touch} from '~components/kit';
import {piecesOf} from '~domain/schedule/days';
import {hoursOf} from '~domain/schedule/wallTime';
import {useLayout} from '~hooks/useLayout';
import {useLook} from '~theme';
import {countOf} from '~utils/countOf';
import {useBoard} from './boardContext';
import {CalendarCard} from './CalendarCard';
import {DragSurface} from './drag/DragSurface';
import {GUTTER} from './grid/geometry';
import {TimeGrid} from './grid/TimeGrid';
import {PersonHeading} from './PersonHeading';
import {steadyButton} from './useSteady';

const MorePeople = steadyButton(({count, visits, onPress}) => {
  const {colors} = useLook();
  const ink = visits ? 'onPrimary' : 'text';
  return (
    <Touch
      label={`${countOf(count, 'more person', 'more people')}, ${countOf(visits, 'visit')}`}
      onPress={onPress}
      style={styles.corner}>
      <View
        style={[
          styles.more,
          {backgroundColor: visits ? colors.primary : colors.tile},
        ]}>
        <Text variant="tag" color={ink} allowFontScaling={false}>
          +{count}
        </Text>
        <Icon icon={ChevronRight} size={12} color={ink} />
      </View>
    </Touch>
  );
});

const NothingBooked = () => (
  <View pointerEvents="none" style={styles.hint}>
    <Pill
      label={
        useBoard().editable ? 'Tap a time to book a visit' : 'Nothing booked'
      }
    />
  </View>
);

// Who had work when the day was opened. Later changes leave it, so a drop never shuffles the columns.
const useWorkingAtFirst = (day, pieces) => {
  const read = () => ({
    day,
    ids: new Set(pieces.map(({visit}) => visit.assigneeId)),
  });
  const [working, setWorking] = useState(read);
  if (working.day !== day) {
    setWorking(read());
  }
  return working.ids;
};

export const DayView = memo(({day, pieces, crew, width, onSwipe}) => {
  const {wide, fontScale} = useLayout();
  const narrowest = (wide ? 124 : 96) * fontScale;
  const fit = Math.max(1, Math.floor((width - GUTTER) / narrowest));
  const working = useWorkingAtFirst(day, pieces);
  const [wanted, setFirst] = useState(0);
  const last = Math.max(0, crew.length - fit);
  const first = Math.max(0, Math.min(wanted, last));

  const columns = useMemo(
    () =>
      [...crew]
        .sort((a, b) => last && working.has(b.id) - working.has(a.id))
        .map(person => ({
          day,
          person,
          assigneeId: person.id,
          pieces: piecesOf(pieces, person.id),
        })),
    [crew, day, pieces, last, working],
  );
  const shown = columns.slice(first, first + fit);

  const heading = (
    <DragSurface
      name="people"
      onSwipe={last ? way => setFirst(first + way * fit) : onSwipe}
      style={styles.heading}>
      {last ? (
        <MorePeople
          count={last}
          visits={pieces.length - shown.flatMap(column => column.pieces).length}
          onPress={() => setFirst(first < last ? first + fit : 0)}
        />
      ) : (
        <View style={styles.corner} />
      )}
      {shown.map(column => (
        <PersonHeading
          key={column.assigneeId}
          person={column.person}
          booked={hoursOf(column.pieces)}
          narrow={(width - GUTTER) / shown.length < 150}
          style={styles.person}
        />
      ))}
    </DragSurface>
  );

  return (
    <CalendarCard heading={heading}>
      <TimeGrid
        columns={shown}
        width={width}
        onSwipe={onSwipe}
        onSide={way => setFirst(first + way)}
      />
      {!pieces.length && <NothingBooked />}
    </CalendarCard>
  );
});

const styles = StyleSheet.create({
  heading: {flexDirection: 'row'},
  corner: {width: GUTTER, padding: 3, justifyContent: 'center'},
  more: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  person: {flex: 1},
  hint: {position: 'absolute', bottom: 16, alignSelf: 'center'},
});
