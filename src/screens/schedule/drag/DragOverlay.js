// Says where a drag would land and what it would overlap, at the top, where no hand covers it.
import {Animated, StyleSheet, View} from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card, Fact, Text} from '~components/kit';
import {droppedOn} from '~domain/schedule/moves';
import {dayText, whenText} from '~domain/schedule/wording';
import {useLayout} from '~hooks/useLayout';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {useLook} from '~theme';
import {useBarMove} from '../month/useBarMove';
import {useOverlapText} from '../useOverlapText';
import {useDrag, useDragState} from './dragContext';
import {WeekTurner} from './WeekTurner';

// The page reaches the window's right edge, whether or not a rail is on its left.
const Token = ({item}) => {
  const {finger} = useDrag();
  const {width} = useLayout();
  const {colors, shadows} = useLook();
  const job = useRecord(
    'jobs',
    item.job?.id ?? (item.visit ?? item.bar)?.jobId,
  );
  const place = {
    right: width - TOKEN_WIDTH / 2,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
    transform: finger.getTranslateTransform(),
  };
  return (
    <Animated.View style={[styles.token, place]}>
      <Text variant="tag" color="onPrimary" align="center" numberOfLines={1}>
        {item.wholeDay ? dayText(item.wholeDay) : (job?.title ?? 'New visit')}
      </Text>
    </Animated.View>
  );
};

// Gives `describe(item, target)`: `where` it would land, in parts, and any `overlap`.
const useLanding = (visits, personId) => {
  const {timeZone} = useBusiness();
  const people = usePeople();
  const overlapText = useOverlapText(visits);
  const planBar = useBarMove(visits, personId);
  return ({visit, bar, wholeDay}, target) => {
    if (wholeDay) {
      return {where: [`Move this day to ${dayText(target.day)}`]};
    }
    if (bar) {
      const {dates, count, warning} = planBar(bar, target);
      return {where: [dates, count], overlap: warning};
    }
    const landing = droppedOn(visit, target, timeZone);
    return {
      where: [
        landing.startAt ? whenText(landing, timeZone) : dayText(target.day),
        landing.assigneeId && people.get(landing.assigneeId).name,
      ],
      overlap: landing.startAt && overlapText(landing),
    };
  };
};

const Readout = ({item, target, visits, personId, style}) => {
  const {short} = useLayout();
  const describe = useLanding(visits, personId);
  const {where, overlap} = target ? describe(item, target) : {};
  return (
    <Card
      role="status"
      aria-live="polite"
      edge={overlap ? 'warning' : 'accent'}
      gap={0}
      padding={2}
      style={[READOUT, !short && styles.tall, style]}>
      <Text variant="strong" numberOfLines={1}>
        {where?.filter(Boolean).join(' · ') ?? 'Let go here to change nothing'}
      </Text>
      <Fact icon={TriangleAlert} color="warning" lines={2}>
        {overlap}
      </Fact>
    </Card>
  );
};

const Overlay = ({visits, personId, page, onTurn}) => {
  const {item, target} = useDragState();
  const {wide, short} = useLayout();
  const {top, left, right} = useSafeAreaInsets();
  const onGrid = (target?.from ?? target?.to) !== undefined;
  const {colors} = useLook();
  const edge = short ? 3 : 7;
  const inOneLine = wide || short;
  const readout = (
    <Readout
      {...{item, target, visits, personId}}
      style={inOneLine ? styles.between : styles.above}
    />
  );
  return (
    <View
      testID="drag overlay"
      pointerEvents="none"
      style={StyleSheet.absoluteFill}>
      {!onGrid && <Token item={item} />}
      <View
        style={[
          styles.bar,
          {
            backgroundColor: colors.header,
            paddingTop: top + edge,
            paddingBottom: edge,
            paddingLeft: left + 6,
            paddingRight: right + 6,
          },
        ]}>
        {!inOneLine && readout}
        <WeekTurner way={-1} page={page} onTurn={onTurn} />
        {inOneLine && readout}
        <WeekTurner way={1} page={page} onTurn={onTurn} />
      </View>
    </View>
  );
};

export const DragOverlay = props =>
  useDragState(({moved}) => moved) && <Overlay {...props} />;

const TOKEN_WIDTH = 140;
const READOUT = {
  minHeight: 46,
  paddingHorizontal: 10,
  justifyContent: 'center',
};

const styles = StyleSheet.create({
  token: {
    position: 'absolute',
    top: -60,
    width: TOKEN_WIDTH,
    padding: 10,
    borderRadius: 10,
  },
  bar: {
    gap: 6,
    alignItems: 'center',
    borderBottomLeftRadius: 18,
    borderBottomRightRadius: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  // Room for three lines, so that a warning never pushes the bar over the week strip.
  tall: {minHeight: 66},
  above: {width: '100%'},
  between: {flex: 1},
});
