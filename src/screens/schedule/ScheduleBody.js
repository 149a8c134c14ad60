// The chosen view, with the tray beside or under it.
import {useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '~hooks/useLayout';
import {DayView} from './DayView';
import {ListView} from './ListView';
import {MonthView} from './month/MonthView';
import {Tray} from './Tray';
import {useDay} from './useChosenDay';
import {WeekView} from './week/WeekView';

const Calendar = ({
  shown: {view, month, week, crew, chosenPerson, visits, setDay, turn},
  width,
  onMonthDay,
}) => {
  const day = useDay();
  const {wide, short} = useLayout();
  if (view === 'list') {
    return <ListView day={day} visits={visits} onDay={setDay} onSwipe={turn} />;
  }
  if (view === 'month') {
    return (
      <MonthView
        month={month}
        visits={visits}
        bars={wide && !short}
        onDay={onMonthDay}
        onSwipe={turn}
      />
    );
  }
  return view === 'week' ? (
    <WeekView {...{week, crew, width}} across={wide || short} onSwipe={turn} />
  ) : (
    <DayView
      {...{day, crew, width}}
      filtered={Boolean(chosenPerson)}
      pieces={week.get(day)}
      onSwipe={turn}
    />
  );
};

export const ScheduleBody = ({shown, tray, onChoose, onMonthDay}) => {
  const [width, setWidth] = useState(0);
  const calendar = useRef(null);
  // Sooner than onLayout, which a browser holds back until the tab shows.
  useLayoutEffect(() => {
    calendar.current.measure((_x, _y, across) =>
      setWidth(known => known || across),
    );
  }, []);
  return (
    <View style={[styles.body, tray.beside && styles.across]}>
      <View
        ref={calendar}
        testID="calendar"
        style={styles.calendar}
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        {width > 0 && <Calendar {...{shown, width, onMonthDay}} />}
      </View>
      {tray.open && (
        <Tray
          entries={tray.entries}
          beside={tray.beside}
          placeable={shown.view !== 'list'}
          chosenId={tray.chosen?.id}
          onChoose={onChoose}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  body: {flex: 1, gap: 8},
  across: {flexDirection: 'row'},
  calendar: {flex: 1},
});
