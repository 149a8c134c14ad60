// A whole screen: header, banners, a pinned toolbar, the body, and a footer that stays above the keyboard.
import {memo, useContext} from 'react';
import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {steadyFrame} from '~hooks/useSteady';
import {FieldScroll} from '~native/typing';
import {paint, sharedStyle, useLook} from '~theme';
import {StatusBanners} from './accountStatus';
import {Stack} from './layout';
import {NewBuildBanner} from './NewBuildBanner';
import {PageHeader} from './PageHeader';
import {PaneContext} from './TwoPane';
import {usePullToRefresh} from './usePullToRefresh';

const Banners = memo(({column, status}) => (
  <>
    <NewBuildBanner style={[column, ABOVE_BODY]} />
    {status && <StatusBanners style={column} />}
  </>
));

const PageFrame = ({
  banners = true,
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  maxWidth = 840,
  actions,
  children,
  ...header
}) => {
  const {left, right, bottom} = useSafeAreaInsets();
  const inDetailPane = useContext(PaneContext) === 'detail';
  const refreshControl = usePullToRefresh(onRefresh);
  const column = columnOf(maxWidth);
  const sides = {paddingLeft: left, paddingRight: right};

  return (
    <Ground behavior="padding">
      <PageHeader {...header}>{actions}</PageHeader>
      <Stack grow gap={0} style={[sides, !footer && {paddingBottom: bottom}]}>
        {!inDetailPane && <Banners column={column} status={banners} />}
        {toolbar && (
          <Stack gap={8} style={[column, TOOLBAR]}>
            {toolbar}
          </Stack>
        )}
        {scroll ? (
          <FieldScroll
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[column, BODY]}>
            {children}
          </FieldScroll>
        ) : (
          <Stack grow gap={0} style={column}>
            {children}
          </Stack>
        )}
      </Stack>
      {footer && (
        <Footer style={[sides, {paddingBottom: bottom}]}>
          <Stack gap={8} style={[column, FOOTER]}>
            {footer}
          </Stack>
        </Footer>
      )}
    </Ground>
  );
};

export const Page = steadyFrame(PageFrame, ['actions', 'toolbar', 'footer']);

// A screen with no header, for signing in and for starting up.
export const PlainPage = ({maxWidth = 440, children}) => {
  const {top, bottom} = useSafeAreaInsets();
  const {dark} = useLook();
  return (
    <Ground behavior="padding">
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <FieldScroll
        keyboardShouldPersistTaps="handled"
        style={{marginTop: top}}
        contentContainerStyle={[
          BODY,
          CENTRED,
          {maxWidth, paddingBottom: bottom + 16},
        ]}>
        <NewBuildBanner />
        {children}
      </FieldScroll>
    </Ground>
  );
};

const columnOf = sharedStyle(maxWidth => ({
  width: '100%',
  maxWidth: maxWidth ?? undefined,
  alignSelf: 'center',
}));

const BODY = {flexGrow: 1, padding: 16, paddingTop: 12, gap: 12};
const CENTRED = {width: '100%', alignSelf: 'center', justifyContent: 'center'};
const ABOVE_BODY = {paddingHorizontal: 16, paddingTop: 12};
const TOOLBAR = {paddingHorizontal: 16, paddingTop: 10};
const FOOTER = {paddingHorizontal: 16, paddingVertical: 10};

const Ground = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${paint('page')};
`;

const Footer = styled.View`
  border-top-width: 1px;
  border-top-color: ${paint('border')};
  background-color: ${paint('card')};
`;
