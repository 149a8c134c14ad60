// Shades the part of a column that is outside working hours, and draws its time off.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '~components/kit';
import {DAY_MINUTES} from '~domain/schedule/wallTime';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';
import {absencesText} from '../timeOff/Absences';
import {frameOf} from './geometry';

const between = (top, bottom, minuteHeight) =>
  frameOf({top, bottom, lane: 0, lanes: 1}, minuteHeight);

const Shade = memo(({top, bottom, minuteHeight}) => (
  <View
    pointerEvents="none"
    style={[
      between(top, bottom, minuteHeight),
      styles.shade,
      {backgroundColor: useLook().colors.tile},
    ]}
  />
));

export const ClosedHours = ({day, assigneeId, minuteHeight}) => {
  const {hours, worksOn, absencesOn} = useBoard();
  const {colors} = useLook();
  const opens = worksOn(day) ? hours.from : hours.to;
  return (
    <>
      <Shade top={0} bottom={opens} minuteHeight={minuteHeight} />
      <Shade top={hours.to} bottom={DAY_MINUTES} minuteHeight={minuteHeight} />
      {absencesOn(day, assigneeId).map(absence => {
        // Its words stand where the day starts, since midnight is scrolled out of sight.
        const early = absence.to > hours.from ? hours.from - absence.from : 0;
        return (
          <View
            key={absence.off.id}
            pointerEvents="none"
            style={[
              between(absence.from, absence.to, minuteHeight),
              styles.off,
              {
                paddingTop: 4 + Math.max(0, early) * minuteHeight,
                backgroundColor: colors.tile,
                borderColor: colors.outline,
              },
            ]}>
            <Text variant="tag" color="muted">
              {absencesText([absence])}
            </Text>
          </View>
        );
      })}
    </>
  );
};

const styles = StyleSheet.create({
  shade: {opacity: 0.45},
  off: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 8,
  },
});
