// Day, Week, Month or List, as one control narrow enough to share a phone's line.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, Touch} from '~components/kit';
import {useLayout} from '~hooks/useLayout';
import {useLook} from '~theme';

const VIEWS = {day: 'Day', week: 'Week', month: 'Month', list: 'List'};

export const ViewSwitch = memo(({view, onChange}) => {
  const {colors, tones} = useLook();
  const {wide} = useLayout();
  return (
    <View role="radiogroup" aria-label="View" style={styles.group}>
      <View style={[styles.track, {backgroundColor: tones.neutral.tint}]} />
      {Object.entries(VIEWS).map(([value, label]) => (
        <Touch
          key={value}
          role="radio"
          label={label}
          aria-checked={value === view}
          onPress={() => onChange(value)}
          style={styles.target}>
          <View
            style={[
              styles.face,
              wide && styles.roomy,
              value === view && {backgroundColor: colors.primary},
            ]}>
            <Text
              variant="label"
              color={value === view ? 'onPrimary' : tones.neutral.text}>
              {label}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  group: {flexDirection: 'row'},
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: 10,
  },
  roomy: {paddingHorizontal: 11},
  target: {paddingVertical: 4},
  face: {
    minWidth: 44,
    minHeight: 36,
    paddingHorizontal: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});
