// A day, with a column a person. A crew that does not fit is paged, so only what shows is drawn.
import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon, Text, Touch} from '~components/kit';
import {piecesOf} from '~domain/schedule/days';
import {useLayout} from '~hooks/useLayout';
import {useLook} from '~theme';
import {countOf} from '~utils/countOf';
import {CalendarCard} from './CalendarCard';
import {DragSurface} from './drag/DragSurface';
import {GUTTER} from './grid/geometry';
import {TimeGrid} from './grid/TimeGrid';
import {PersonHeading} from './PersonHeading';

const MorePeople = ({hidden, onPress}) => {
  const {colors} = useLook();
  const visits = hidden.flatMap(column => column.pieces).length;
  const ink = visits ? 'onPrimary' : 'text';
  return (
    <Touch
      label={`${countOf(hidden.length, 'more person', 'more people')}, ${countOf(visits, 'visit')}`}
      onPress={onPress}
      style={styles.corner}>
      <View
        style={[
          styles.more,
          {backgroundColor: visits ? colors.primary : colors.tile},
        ]}>
        <Text variant="tag" color={ink} allowFontScaling={false}>
          +{hidden.length}
        </Text>
        <Icon icon={ChevronRight} size={12} color={ink} />
      </View>
    </Touch>
  );
};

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
          hidden={columns.filter(column => !shown.includes(column))}
          onPress={() => setFirst(first < last ? first + fit : 0)}
        />
      ) : (
        <View style={styles.corner} />
      )}
      {shown.map(column => (
        <PersonHeading
          key={column.assigneeId}
          person={column.person}
          pieces={column.pieces}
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
});
