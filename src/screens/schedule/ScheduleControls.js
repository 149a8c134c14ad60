// The controls over the calendar. With room, they share one line with the week strip.
import {StyleSheet, View} from 'react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import {Chip, IconButton} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {useLayout} from '~hooks/useLayout';
import {useBoard} from './boardContext';
import {MonthStepper} from './month/MonthStepper';
import {ViewSwitch} from './ViewSwitch';
import {WeekStrip} from './WeekStrip';

const WIDTH_FOR = {toBook: 390, strip: 880, arrows: 980};

export const ScheduleControls = ({shown, tray, cramped, onSheet}) => {
  const {view, month, today} = shown;
  const {editable} = useBoard();
  const {wide, short, width, fontScale} = useLayout();
  const inOneLine = short || width >= WIDTH_FOR.strip * fontScale;
  const period = view === 'list' ? 'week' : view;
  const pickDate = () => onSheet('month');

  // A week or a month in seven columns has its own headings.
  const headed = (view === 'week' || view === 'month') && (wide || short);
  const strip =
    !headed &&
    (view === 'month' ? (
      <MonthStepper month={month} onTurn={shown.turn} onPick={pickDate} />
    ) : (
      <WeekStrip
        week={shown.week}
        month={month}
        marksDay={view !== 'week'}
        onDay={view === 'week' ? shown.showDay : shown.setDay}
        onMonth={pickDate}
        onSwipe={shown.turnPage}
      />
    ));
  const crowded = inOneLine && strip && width < WIDTH_FOR.arrows * fontScale;
  const arrows = wide && !short && !crowded;
  const count = tray.count || undefined;
  const toBook =
    width < WIDTH_FOR.toBook
      ? {
          icon: Inbox,
          label: String(tray.count),
          'aria-label': `To book ${count ?? ''}`.trim(),
        }
      : {label: 'To book', count};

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
          label={formatDay(month, 'MMMM')}
          aria-label={`Choose a date, ${formatDay(month, 'MMMM')}`}
          onPress={pickDate}
        />
      )}
      <View style={styles.spare}>{inOneLine && strip}</View>
      {editable && !cramped && (
        <Chip
          {...toBook}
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
