// The navy header. A phone on its side gets it in one line. `children` are its actions.
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {useLayout} from '~hooks/useLayout';
import {useLook} from '~theme';
import {SyncCloud} from './accountStatus';
import {IconButton} from './Button';
import {Row, Stack} from './layout';
import {Text} from './Text';
import {PaneContext} from './TwoPane';

export const PageHeader = ({
  title,
  subtitle,
  children,
  onBack,
  cloud = true,
}) => {
  const navigation = useNavigation();
  const {key} = useRoute();
  const stacked = useNavigationState(
    state => state.type === 'stack' && state.routes[0].key !== key,
  );
  const pane = useContext(PaneContext);
  const inDetailPane = pane === 'detail';
  const {colors} = useLook();
  const {short} = useLayout();
  const {top, left, right} = useSafeAreaInsets();
  const goBack = onBack ?? (stacked && !inDetailPane && navigation.goBack);
  const Titles = short ? Row : Stack;
  const padding = short ? 4 : 14;

  return (
    <View
      style={[
        styles.bar,
        inDetailPane && styles.squareLeft,
        pane === 'list' && styles.squareRight,
        {
          backgroundColor: colors.header,
          paddingTop: top + padding,
          paddingBottom: padding,
          paddingLeft: left + (goBack ? 4 : 18),
          paddingRight: right + 16,
          minHeight: top + (short ? 52 : 80),
        },
      ]}>
      {goBack && (
        <IconButton
          style={styles.back}
          variant="headerPlain"
          icon={ArrowLeft}
          label="Back"
          onPress={goBack}
        />
      )}
      <Titles grow gap={short ? 10 : 0}>
        <Text
          style={styles.title}
          role={title ? 'heading' : undefined}
          aria-level={title ? 1 : undefined}
          variant={short || title?.length > 12 ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={short ? 1 : 2}
          maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {!!subtitle && (
          <Text
            grow={short}
            variant="small"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Titles>
      {cloud && !inDetailPane && <SyncCloud />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderBottomLeftRadius: 18,
    borderBottomRightRadius: 18,
  },
  squareLeft: {borderBottomLeftRadius: 0},
  squareRight: {borderBottomRightRadius: 0},
  back: {marginRight: -6},
  title: {flexShrink: 1},
});
