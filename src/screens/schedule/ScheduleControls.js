// The controls over the calendar. With room, they share one line with the week strip.
import {StyleSheet, View} from 'react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Chip, IconButton} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {useLayout} from '~hooks/useLayout';
import {useBoard} from './boardContext';
import {ViewSwitch} from './ViewSwitch';
import {WeekStrip} from './WeekStrip';

const WIDTH_FOR = {strip: 820, arrows: 920};

export const ScheduleControls = ({shown, tray, cramped, onSheet}) => {
  const {view, day, today} = shown;
  const {editable} = useBoard();
  const {wide, short, width, fontScale} = useLayout();
  const inOneLine = short || width >= WIDTH_FOR.strip * fontScale;
  const period = view === 'day' ? 'day' : 'week';
  const pickDate = () => onSheet('month');

  // A week in seven columns has its own headings.
  const strip = !(view === 'week' && (wide || short)) && (
    <WeekStrip
      week={shown.week}
      day={day}
      marksDay={view !== 'week'}
      onDay={view === 'week' ? shown.showDay : shown.setDay}
      onMonth={pickDate}
      onSwipe={shown.turnWeek}
    />
  );
  const crowded = inOneLine && strip && width < WIDTH_FOR.arrows * fontScale;
  const arrows = wide && !short && !crowded;

  return (
    <View style={styles.line}>
      <ViewSwitch view={view} onChange={shown.setView} />
      {arrows && (
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${period}`}
          onPress={() => shown.turn(-1)}
        />
      )}
      {!cramped && <Chip label="Today" onPress={() => shown.setDay(today)} />}
      {arrows && (
        <IconButton
          icon={ChevronRight}
          label={`Next ${period}`}
          onPress={() => shown.turn(1)}
        />
      )}
      {!strip && (
        <Chip
          icon={Calendar}
          label={formatDay(day, 'MMMM')}
          aria-label={`Choose a date, ${formatDay(day, 'MMMM')}`}
          onPress={pickDate}
        />
      )}
      <View style={styles.spare}>{inOneLine && strip}</View>
      {editable && !cramped && (
        <Chip
          label="To book"
          count={tray.count || undefined}
          tone={tray.count ? 'warning' : 'neutral'}
          selected={tray.open}
          aria-expanded={tray.open}
          onPress={tray.toggle}
        />
      )}
      {!inOneLine && strip && (
        <View style={styles.below}>
          <View style={styles.widened}>{strip}</View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  // It takes no gaps of its own, so a phone's line has room for a count in the hundreds.
  spare: {flex: 1, marginHorizontal: -3},
  below: {width: '100%'},
  // Eight targets of 44 need a little of a small phone's margins.
  widened: {marginHorizontal: -4},
});
