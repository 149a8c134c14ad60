// A dialog around iOS's date picker, which has none and is wider than a field that shares a row.
import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import {useLook} from '~theme';
import {ModalLayer} from './ModalLayer';

export const PickerDialog = ({onClose, children}) => {
  const {colors, type} = useLook();
  const {width, height} = useWindowDimensions();
  return (
    <ModalLayer onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.card,
            width > height && styles.sideways,
            {backgroundColor: colors.card},
          ]}>
          {children}
          <Pressable
            role="button"
            onPress={onClose}
            style={({pressed}) => [styles.done, pressed && styles.pressed]}>
            <Text style={[type.subheading, {color: colors.primary}]}>Done</Text>
          </Pressable>
        </View>
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  card: {borderRadius: 20},
  sideways: {flexDirection: 'row'},
  done: {padding: 14, alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.65},
});
