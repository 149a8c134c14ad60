// Hours down the side and `columns` across. A column is `{day, assigneeId, pieces}`.
import {memo, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Text} from '~components/kit';
import {draggedTo, drawnBetween, slotUnder} from '~domain/schedule/dragging';
import {minuteOn} from '~domain/schedule/wallTime';
import {shortClockText} from '~domain/schedule/wording';
import {useReadNow} from '~hooks/useNow';
import {steadyFrame, useSteady} from '~hooks/useSteady';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {partAt, useDropZone} from '../drag/dragContext';
import {DragSurface} from '../drag/DragSurface';
import {useEdgeScroll} from '../drag/useEdgeScroll';
import {useRest} from '../drag/useRest';
import {GUTTER, openingMinute, useMinuteHeight} from './geometry';
import {GridColumn} from './GridColumn';
import {Landing} from './Landing';
import {NowLine} from './NowLine';
import {OffHours} from './OffHours';

const HOURS = Array.from({length: 24}, (_, hour) => shortClockText(hour * 60));
const SIDE_EDGE = 24;

const Hours = memo(({height}) => {
  const borderColor = useLook().colors.border;
  return HOURS.map(hour => (
    <View key={hour} aria-hidden style={[styles.hour, {height, borderColor}]}>
      <Text variant="caption" color="muted" allowFontScaling={false}>
        {hour}
      </Text>
    </View>
  ));
});

// All that another day leaves as it was.
const Frame = steadyFrame(
  ({
    area,
    onLayout,
    drags,
    onSwipe,
    hourHeight,
    nowLine,
    pointers,
    children,
    ...scroll
  }) => (
    <View
      ref={area}
      testID="time grid"
      collapsable={false}
      onLayout={onLayout}
      style={styles.fill}>
      <ScrollView tabIndex={0} {...scroll}>
        <DragSurface name="grid" drags={drags} onSwipe={onSwipe}>
          <Hours height={hourHeight} />
          <View style={styles.columns}>{children}</View>
          {nowLine}
        </DragSurface>
      </ScrollView>
      {pointers}
    </View>
  ),
  ['nowLine', 'pointers'],
);

// `onSide(direction)` runs when a drag rests at the left or right edge.
export const TimeGrid = ({columns, width, onSwipe, onSide}) => {
  const {zone, today, hours, editable} = useBoard();
  const now = useReadNow();
  const minuteHeight = useMinuteHeight();
  const scroller = useRef(null);
  const scrollTo = useSteady(y =>
    scroller.current?.scrollTo({y, animated: false}),
  );
  const {offset, watch, hover} = useEdgeScroll(scrollTo);
  const minuteAt = ({y}) => (y + offset.current) / minuteHeight;
  const grabbed = useRef(0);
  const restAtSide = useRest(onSide);
  const height = useRef(0);

  const area = useDropZone({
    begin: point => {
      grabbed.current = minuteAt(point);
    },
    hover: (point, tick) => {
      hover(point, tick);
      const side = (point.x > point.width - SIDE_EDGE) - (point.x < GUTTER);
      if (side) {
        restAtSide(tick, side);
      }
    },
    locate: (point, {piece, place}) => {
      const {day, assigneeId} = place?.() ?? partAt(columns, point, GUTTER);
      const minute = minuteAt(point);
      if (piece) {
        return draggedTo(
          piece,
          grabbed.current,
          {day, assigneeId, minute},
          zone,
        );
      }
      return {
        day,
        assigneeId,
        ...(place ? drawnBetween(grabbed.current, minute) : slotUnder(minute)),
      };
    },
  });

  const pieces = columns.flatMap(column => column.pieces);
  const offHours = useRef(null);
  const minutesInView = () => [0, height.current].map(y => minuteAt({y}));
  const scrolled = useSteady(event => {
    watch.onScroll(event);
    offHours.current?.(...minutesInView());
  });

  const showWork = useSteady(({unlessInView}) => {
    const [top, bottom] = minutesInView();
    const inView = piece => piece.to > top && piece.from < bottom;
    if (!unlessInView || (pieces.length && !pieces.some(inView))) {
      const isToday = columns.every(column => column.day === today);
      const present = isToday ? minuteOn(today, now(), zone) : 0;
      scrollTo(
        openingMinute(pieces, present, bottom - top, hours) * minuteHeight,
      );
    }
  });
  // Turning or resizing the screen keeps the same hour at the top.
  const drawnAt = useRef(minuteHeight);
  useEffect(() => {
    if (offset.current) {
      offset.current *= minuteHeight / drawnAt.current;
      scrollTo(offset.current);
    } else {
      showWork({unlessInView: false});
    }
    drawnAt.current = minuteHeight;
  }, [width, minuteHeight, offset, scrollTo, showWork]);
  const firstDay = columns[0].day;
  useEffect(() => showWork({unlessInView: true}), [firstDay, showWork]);

  const measure = useSteady(({nativeEvent}) => {
    const opening = !height.current;
    // A browser gives a covered screen no height.
    height.current = nativeEvent.layout.height || height.current;
    if (opening) {
      showWork({unlessInView: false});
    }
    offHours.current?.(...minutesInView());
  });

  return (
    <Frame
      ref={scroller}
      {...watch}
      {...{area, onSwipe}}
      onScroll={scrolled}
      onLayout={measure}
      drags={editable}
      hourHeight={minuteHeight * 60}
      nowLine={<NowLine columns={columns} minuteHeight={minuteHeight} />}
      pointers={
        <OffHours
          ref={offHours}
          pieces={pieces}
          hours={hours}
          onShow={minute => scrollTo(Math.max(0, minute - 60) * minuteHeight)}
        />
      }>
      {columns.map((column, index) => (
        <GridColumn
          key={index}
          column={column}
          minuteHeight={minuteHeight}
          width={(width - GUTTER) / columns.length}
        />
      ))}
      <Landing columns={columns} minuteHeight={minuteHeight} />
    </Frame>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  hour: {paddingLeft: 4, paddingTop: 2, borderTopWidth: 1},
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER,
    right: 0,
    flexDirection: 'row',
  },
});
