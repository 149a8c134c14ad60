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
import {useOverlapText} from '../useOverlapText';
import {useDrag, useDragState} from './dragContext';

// The page reaches the window's right edge, whether or not a rail is on its left.
const Token = ({item}) => {
  const {finger} = useDrag();
  const {width} = useLayout();
  const {colors, shadows} = useLook();
  const job = useRecord('jobs', item.job?.id ?? item.visit?.jobId);
  const place = {
    right: width - TOKEN_WIDTH / 2,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
    transform: finger.getTranslateTransform(),
  };
  return (
    <Animated.View style={[styles.token, place]}>
      <Text variant="tag" color="onPrimary" align="center" numberOfLines={1}>
        {job?.title ?? 'New visit'}
      </Text>
    </Animated.View>
  );
};

const Readout = ({item, target, visits}) => {
  const {timeZone} = useBusiness();
  const people = usePeople();
  const overlapText = useOverlapText(visits);
  const {top} = useSafeAreaInsets();
  const landing = target && droppedOn(item.visit, target, timeZone);
  const overlap = landing?.startAt && overlapText(landing);
  const where = landing && [
    landing.startAt ? whenText(landing, timeZone) : dayText(target.day),
    landing.assigneeId && people.get(landing.assigneeId).name,
  ];
  return (
    <Card
      role="status"
      aria-live="polite"
      edge={overlap ? 'warning' : 'accent'}
      gap={0}
      padding={10}
      style={[styles.readout, {marginTop: top + 6}]}>
      <Text variant="strong" numberOfLines={1}>
        {where?.filter(Boolean).join(' · ') ?? 'Let go here to change nothing'}
      </Text>
      <Fact icon={TriangleAlert} color="warning" lines={2}>
        {overlap}
      </Fact>
    </Card>
  );
};

export const DragOverlay = ({visits}) => {
  const {item, target, moved} = useDragState();
  const onGrid = (target?.from ?? target?.to) !== undefined;
  return (
    moved && (
      <View
        testID="drag overlay"
        pointerEvents="none"
        style={StyleSheet.absoluteFill}>
        {!onGrid && <Token item={item} />}
        <Readout {...{item, target, visits}} />
      </View>
    )
  );
};

const TOKEN_WIDTH = 140;

const styles = StyleSheet.create({
  token: {
    position: 'absolute',
    top: -60,
    width: TOKEN_WIDTH,
    padding: 10,
    borderRadius: 10,
  },
  readout: {
    width: '96%',
    maxWidth: 520,
    minHeight: 66,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
