// The navy header. A phone on its side gets it in one line. `children` are its actions.
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import styled from 'styled-components/native';
import {useLayout} from '~hooks/useLayout';
import {steadyFrame} from '~hooks/useSteady';
import {paint} from '~theme';
import {SyncCloud} from './accountStatus';
import {IconButton} from './Button';
import {Row, Stack} from './layout';
import {Text} from './Text';
import {PaneContext} from './TwoPane';

export const PageHeader = steadyFrame(
  ({title, subtitle, children, onBack, cloud = true}) => {
    const navigation = useNavigation();
    const {key} = useRoute();
    const stacked = useNavigationState(
      state => state.type === 'stack' && state.routes[0].key !== key,
    );
    const pane = useContext(PaneContext);
    const inDetailPane = pane === 'detail';
    const {short} = useLayout();
    const {top, left, right} = useSafeAreaInsets();
    const goBack = onBack ?? (stacked && !inDetailPane && navigation.goBack);
    const Titles = short ? Row : Stack;
    const padding = short ? 4 : 14;

    return (
      <Bar
        $pane={pane}
        style={{
          paddingTop: top + padding,
          paddingBottom: padding,
          paddingLeft: left + (goBack ? 4 : 18),
          paddingRight: right + 16,
          minHeight: top + (short ? 52 : 80),
        }}>
        {goBack && (
          <BackButton
            variant="headerPlain"
            icon={ArrowLeft}
            label="Back"
            onPress={goBack}
          />
        )}
        <Titles grow gap={short ? 10 : 0}>
          <Title
            role="heading"
            aria-level={1}
            variant={short || title?.length > 12 ? 'heading' : 'title'}
            color="onHeader"
            numberOfLines={short ? 1 : 2}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Title>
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
      </Bar>
    );
  },
);

const Bar = styled(Row)`
  border-bottom-left-radius: ${({$pane}) => ($pane === 'detail' ? 0 : 18)}px;
  border-bottom-right-radius: ${({$pane}) => ($pane === 'list' ? 0 : 18)}px;
  background-color: ${paint('header')};
`;

const BackButton = styled(IconButton)`
  margin-right: -6px;
`;

const Title = styled(Text)`
  flex-shrink: 1;
`;
