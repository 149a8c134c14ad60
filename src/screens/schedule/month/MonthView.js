// A month: jobs as bars where there is room for `bars`, and otherwise each day's load.
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from '~components/kit';
import {WEEKDAY_NAMES, weekdaysFrom} from '~domain/calendar/calendar';
import {piecesByDay} from '~domain/schedule/days';
import {
  layOutWeek,
  minutesAvailable,
  minutesBooked,
  monthAround,
} from '~domain/schedule/month';
import {useLayout} from '~hooks/useLayout';
import {useBusiness, useTable} from '~hooks/useRecords';
import {steadyFrame} from '~hooks/useSteady';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {CalendarCard} from '../CalendarCard';
import {partAt, useDropZone} from '../drag/dragContext';
import {DragSurface} from '../drag/DragSurface';
import {useEdgeScroll} from '../drag/useEdgeScroll';
import {JobBar} from './JobBar';
import {MonthDay} from './MonthDay';
import {DATE_HEIGHT, LANE_HEIGHT, MOST_TEXT_SCALE} from './monthStyles';

const LEAST_ROW = 72;
const LANES = {fewest: 3, most: 5};

const Scroller = steadyFrame(ScrollView);

const Weekdays = memo(({first}) => (
  <View aria-hidden style={styles.weekdays}>
    {weekdaysFrom(first).map(weekday => (
      <Text
        key={weekday}
        variant="tag"
        color="muted"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        style={styles.fill}>
        {WEEKDAY_NAMES[weekday].slice(0, 3)}
      </Text>
    ))}
  </View>
));

// As many lanes as a week's row has room for.
const lanesIn = (rowHeight, fontScale) => {
  const scale = Math.max(1, Math.min(fontScale, MOST_TEXT_SCALE));
  const [top, height] = [DATE_HEIGHT * scale, LANE_HEIGHT * scale];
  const fitting = Math.floor((rowHeight - top) / height);
  const count = Math.max(LANES.fewest, Math.min(fitting, LANES.most));
  return {count, top, height, last: top + (count - 1) * height};
};

// Everything is keyed by position, so that another month reuses the views.
const Week = ({cells, lanes, onDay}) => {
  const borderColor = useLook().colors.border;
  const {bars = [], hidden = []} = lanes
    ? layOutWeek(
        cells.map(cell => cell.pieces),
        lanes.count,
      )
    : {};
  const minHeight = lanes ? lanes.last + lanes.height : undefined;
  return (
    <View style={[styles.week, {borderColor}, lanes && {minHeight}]}>
      {cells.map((cell, index) => (
        <MonthDay
          key={index}
          {...{cell, lanes}}
          first={!index}
          hidden={hidden[index]}
          onPress={onDay}
        />
      ))}
      {bars.map((bar, index) => (
        <JobBar key={index} bar={bar} lanes={lanes} />
      ))}
    </View>
  );
};

// The load is measured against those who work visits this month, not an office that never does.
const useWeeks = (month, visits) => {
  const {zone, hours} = useBoard();
  const {weekStartsOn} = useBusiness();
  const timeOff = useTable('timeOff').all;
  return useMemo(() => {
    const {first, weeks} = monthAround(month, weekStartsOn);
    const days = [...piecesByDay(visits, first, weeks * 7, zone, timeOff)];
    const working = new Set(
      days.flatMap(([, pieces]) => pieces.map(({visit}) => visit.assigneeId)),
    );
    const cells = days.map(([day, pieces]) => ({
      day,
      pieces,
      inMonth: day.slice(0, 7) === month.slice(0, 7),
      booked: minutesBooked(pieces),
      available:
        pieces.length && minutesAvailable(day, [...working], hours, timeOff),
    }));
    return Array.from({length: weeks}, (_, week) =>
      cells.slice(week * 7, week * 7 + 7),
    );
  }, [month, visits, weekStartsOn, zone, hours, timeOff]);
};

export const MonthView = memo(({month, visits, bars, onDay, onSwipe}) => {
  const {today, editable} = useBoard();
  const {weekStartsOn} = useBusiness();
  const {short, fontScale} = useLayout();
  const weeks = useWeeks(month, visits);
  const [height, setHeight] = useState(0);
  const lanes = bars ? lanesIn(height / weeks.length, fontScale) : undefined;

  const scroller = useRef(null);
  const {watch, hover} = useEdgeScroll(y =>
    scroller.current?.scrollTo({y, animated: false}),
  );
  // A phone on its side shows three weeks at most, so it opens on this one.
  const thisWeek = weeks.findIndex(cells =>
    cells.some(({day}) => day === today),
  );
  const top = short && height ? Math.max(0, thisWeek) * LEAST_ROW : 0;
  useEffect(() => {
    scroller.current?.scrollTo({y: top, animated: false});
  }, [top]);
  const inView = useDropZone({hover});
  const dayAt = point =>
    partAt(weeks[Math.floor((point.y / point.height) * weeks.length)], point)
      .day;
  const heldOn = useRef(null);
  const grid = useDropZone({
    within: inView,
    begin: point => {
      heldOn.current = dayAt(point);
    },
    locate: (point, {job}) => {
      const day = dayAt(point);
      if (job) {
        return {day};
      }
      return day === heldOn.current ? null : {day, heldOn: heldOn.current};
    },
  });

  return (
    <CalendarCard heading={<Weekdays first={weekStartsOn} />}>
      <View
        ref={inView}
        testID="month"
        collapsable={false}
        onLayout={({nativeEvent}) =>
          setHeight(nativeEvent.layout.height || height)
        }
        style={styles.fill}>
        <Scroller ref={scroller} contentContainerStyle={styles.grow} {...watch}>
          <DragSurface
            name="month"
            drags={editable}
            onSwipe={onSwipe}
            style={styles.grow}>
            <View ref={grid} collapsable={false} style={styles.grow}>
              {weeks.map((cells, index) => (
                <Week key={index} {...{cells, lanes, onDay}} />
              ))}
            </View>
          </DragSurface>
        </Scroller>
      </View>
    </CalendarCard>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  weekdays: {flexDirection: 'row', paddingVertical: 5},
  // Rows are equally tall, which is how a drag finds its day.
  week: {
    flex: 1,
    minHeight: LEAST_ROW,
    flexDirection: 'row',
    borderBottomWidth: 1,
  },
});
