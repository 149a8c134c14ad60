// The present moment: the time in the gutter, and a line across today's visits.
import {StyleSheet, View} from 'react-native';
import {Text} from '~components/kit';
import {minuteOn} from '~domain/schedule/wallTime';
import {clockText} from '~domain/schedule/wording';
import {useNow} from '~hooks/useNow';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {GUTTER} from './geometry';

const HEIGHT = 18;

const Line = ({columns, minuteHeight}) => {
  const {zone, today} = useBoard();
  const minute = minuteOn(today, useNow(), zone);
  const {colors} = useLook();
  const fill = {backgroundColor: colors.danger};
  // The hour's own label gives way when the time would touch it.
  const top = minute * minuteHeight;
  const labelTop =
    Math.floor((top + HEIGHT / 2) / minuteHeight / 60) * 60 * minuteHeight;
  return (
    <>
      {top - labelTop < HEIGHT * 1.5 && (
        <View
          style={[
            styles.cover,
            {top: labelTop + 1, backgroundColor: colors.card},
          ]}
        />
      )}
      <View testID="now line" pointerEvents="none" style={[styles.row, {top}]}>
        <View style={[styles.time, fill]}>
          <Text
            variant="tag"
            color="onDanger"
            align="center"
            allowFontScaling={false}>
            {clockText(minute).slice(0, -3)}
          </Text>
        </View>
        {columns.map(({day}, index) => (
          <View
            key={index}
            style={[styles.line, fill, day !== today && styles.faint]}
          />
        ))}
      </View>
    </>
  );
};

export const NowLine = props => {
  const {today} = useBoard();
  return props.columns.some(({day}) => day === today) && <Line {...props} />;
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HEIGHT,
    marginTop: -HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  cover: {position: 'absolute', width: GUTTER, height: HEIGHT},
  time: {width: GUTTER - 2, marginLeft: 2, borderRadius: 9},
  line: {flex: 1, height: 2, opacity: 0.5},
  faint: {opacity: 0.15},
});
