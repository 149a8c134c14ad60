// The present moment: the time in the gutter, and a line under today's visits.
import {StyleSheet, View} from 'react-native';
import {Text} from '~components/kit';
import {minuteOn} from '~domain/schedule/wallTime';
import {clockText} from '~domain/schedule/wording';
import {useNow} from '~hooks/useNow';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {GUTTER} from './geometry';

export const NowLine = ({columns, minuteHeight}) => {
  const {zone, today} = useBoard();
  const minute = minuteOn(today, useNow(), zone);
  const fill = {backgroundColor: useLook().colors.danger};
  return (
    <View testID="now line" style={[styles.row, {top: minute * minuteHeight}]}>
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
  );
};

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 18,
    marginTop: -9,
    flexDirection: 'row',
    alignItems: 'center',
  },
  time: {width: GUTTER - 2, marginLeft: 2, borderRadius: 9},
  line: {flex: 1, height: 2},
  faint: {opacity: 0.15},
});
