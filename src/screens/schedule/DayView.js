// A day, with a column a person. A crew that does not fit is paged, so only what shows is drawn.
import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Button, Icon, Text, Touch} from '~components/kit';
import {piecesOf} from '~domain/schedule/days';
import {awayWord} from '~domain/schedule/timeOff';
import {hoursOf} from '~domain/schedule/wallTime';
import {useLayout} from '~hooks/useLayout';
import {steadyButton, useSteady} from '~hooks/useSteady';
import {useLook} from '~theme';
import {countOf} from '~utils/countOf';
import {GridHint} from './banners/GridHint';
import {useBoard} from './boardContext';
import {CalendarCard} from './CalendarCard';
import {DragSurface} from './drag/DragSurface';
import {GUTTER} from './grid/geometry';
import {TimeGrid} from './grid/TimeGrid';
import {PersonHeading} from './PersonHeading';

const COLUMN = {narrowest: 96, usual: 124};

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
          {`+${count}`}
        </Text>
        <Icon icon={ChevronRight} size={12} color={ink} />
      </View>
    </Touch>
  );
});

// Who had work when the day was opened, and the first column in view. Later changes
// leave `working` alone, so a drop never shuffles the columns.
const usePaging = (opened, pieces) => {
  const read = first => {
    const working = new Set(pieces.map(({visit}) => visit.assigneeId));
    // Another day never opens on a page of people with nothing booked.
    return {opened, working, first: first < working.size ? first : 0};
  };
  const [paging, setPaging] = useState(() => read(0));
  if (paging.opened !== opened) {
    setPaging(read(paging.first));
  }
  return [paging, first => setPaging({...paging, first})];
};

export const DayView = memo(({day, pieces, crew, filtered, width, onSwipe}) => {
  const {showPerson, absencesOn} = useBoard();
  const {wide, short, fontScale} = useLayout();
  const fitting = each =>
    Math.max(1, Math.floor((width - GUTTER) / (each * fontScale)));
  // A tablet's columns are as narrow as a phone's only to get the whole crew in.
  const most = fitting(COLUMN.narrowest);
  const fit =
    wide && !short && crew.length > most ? fitting(COLUMN.usual) : most;
  const [{working, first: wanted}, setFirst] = usePaging(
    `${day} ${crew.length}`,
    pieces,
  );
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

  const swipePeople = useSteady(way =>
    last ? setFirst(first + way * fit) : onSwipe(way),
  );

  const heading = (
    <DragSurface name="people" onSwipe={swipePeople} style={styles.heading}>
      {last ? (
        <MorePeople
          count={last}
          visits={pieces.length - shown.flatMap(column => column.pieces).length}
          onPress={() => setFirst(first < last ? first + fit : 0)}
        />
      ) : (
        <View style={styles.corner} />
      )}
      {shown.map((column, index) => (
        <PersonHeading
          key={index}
          person={column.person}
          booked={hoursOf(column.pieces)}
          away={awayWord(absencesOn(day, column.assigneeId))}
          narrow={(width - GUTTER) / shown.length < 150}
          style={styles.person}
        />
      ))}
      {filtered && (
        <Button
          variant="link"
          label="Show everyone"
          onPress={() => showPerson(null)}
        />
      )}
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
      <GridHint empty={!pieces.length} />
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
