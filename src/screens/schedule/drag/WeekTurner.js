// Turns the `page`, a week or a month, while a drag rests on it, so that Friday's visit reaches Monday in one drag.
import {StyleSheet, View} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Icon, Text} from '~components/kit';
import {useLook} from '~theme';
import {useDropZone} from './dragContext';
import {useRest} from './useRest';

export const WeekTurner = ({way, page, onTurn}) => {
  const {colors, shadows} = useLook();
  const rest = useRest(onTurn);
  const area = useDropZone({
    covers: true,
    hover: (_point, tick) => rest(tick, way),
  });
  return (
    <View
      ref={area}
      collapsable={false}
      style={[
        styles.turner,
        {backgroundColor: colors.accent, boxShadow: shadows.floating},
      ]}>
      {way < 0 && <Icon icon={ChevronLeft} size={16} color="onAccent" />}
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1.3}>
        {`${page} ${way < 0 ? 'before' : 'after'}`}
      </Text>
      {way > 0 && <Icon icon={ChevronRight} size={16} color="onAccent" />}
    </View>
  );
};

const styles = StyleSheet.create({
  turner: {
    height: 44,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 10,
  },
});
