// The icon in a tile's corner.
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '~components/kit';

export const TileMark = memo(({icon, person}) => (
  <View style={styles.corner}>
    <Icon icon={icon} size={12} color={person.colors.text} />
  </View>
));

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: 3, bottom: 7},
});
