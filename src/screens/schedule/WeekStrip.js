// The week's seven days. A tap shows one, a swipe turns the week, and a visit can be dropped on one.
import {StyleSheet, View} from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Icon, Text, Touch} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {startDayFor} from '~domain/schedule/moves';
import {steadyButton} from '~hooks/useSteady';
import {useBoard} from './boardContext';
import {DayButton} from './DayButton';
import {partAt, useDropZone} from './drag/dragContext';
import {DragSurface} from './drag/DragSurface';
import {useDay} from './useChosenDay';

const MonthButton = steadyButton(({month, onPress}) => (
  <Touch
    label={`Choose a date, ${formatDay(month, 'MMM')}`}
    onPress={onPress}
    style={styles.month}>
    <Text variant="strong" maxFontSizeMultiplier={1.3}>
      {formatDay(month, 'MMM')}
    </Text>
    <Icon icon={ChevronDown} size={14} color="muted" />
  </Touch>
));

const Days = ({week, marksDay, onDay}) => {
  const {today, awayOn} = useBoard();
  const day = useDay();
  return [...week].map(([each, pieces], index) => (
    <DayButton
      named
      key={index}
      day={each}
      count={pieces.length}
      chosen={marksDay && each === day}
      away={awayOn(each)}
      isToday={each === today}
      onPress={onDay}
    />
  ));
};

export const WeekStrip = ({week, month, marksDay, onDay, onMonth, onSwipe}) => {
  const {zone} = useBoard();
  const area = useDropZone({
    locate: (point, {piece}) => ({
      day: startDayFor(piece, partAt([...week.keys()], point), zone),
    }),
  });
  return (
    <DragSurface name="strip" onSwipe={onSwipe} style={styles.strip}>
      <MonthButton month={month} onPress={onMonth} />
      <View
        ref={area}
        testID="week strip"
        collapsable={false}
        style={styles.days}>
        <Days {...{week, marksDay, onDay}} />
      </View>
    </DragSurface>
  );
};

const styles = StyleSheet.create({
  strip: {flexDirection: 'row'},
  month: {
    width: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  days: {flex: 1, flexDirection: 'row'},
});
