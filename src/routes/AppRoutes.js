// The root: the screens of the account's stage, their links, and the features' workers.
import {useEffect, useMemo} from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SectionBoundary} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {readLaunchLink} from '~native/launchLink';
import {linkBase} from '~native/linkBase';
import {useLook} from '~theme';
import {hideToast} from '~utils/notices';
import {Guarded, UnknownLink} from './guards';
import {MainTabs} from './MainTabs';
import {goHome, navigationRef} from './navigation';
import {
  findRoute,
  stackRoutes,
  stackRoutesAt,
  tabRoutes,
  workerRoutes,
} from './routeTable';

const Root = createNativeStackNavigator();

const pathsOf = routes =>
  Object.fromEntries(
    routes
      .filter(({path}) => path !== undefined)
      .map(({name, path}) => [name, path]),
  );

const linking = {
  prefixes: linkBase.prefixes,
  getInitialURL: readLaunchLink,
  config: {
    path: linkBase.path,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: pathsOf(tabRoutes)},
      ...pathsOf(stackRoutes),
      UnknownLink: '*',
    },
  },
};

const documentTitle = {
  formatter: options =>
    [options?.title, 'Field Service'].filter(Boolean).join(' · '),
};

// Lets any screen open a tab by its name, and go back from a screen that a link opened.
const finishAction = ({type, payload}) => {
  if (type === 'GO_BACK') {
    goHome();
  } else if (findRoute(payload?.name)?.kind === 'tab') {
    navigationRef.dispatch(
      StackActions.popTo('Tabs', {
        screen: payload.name,
        params: payload.params,
      }),
    );
  } else {
    console.error(`No screen handles ${type} ${payload?.name ?? ''}`);
  }
};

const drawScreen = ({route, navigation, children}) => {
  const entry = findRoute(route.name);
  return entry ? (
    <Guarded {...{entry, navigation}}>{children}</Guarded>
  ) : (
    children
  );
};

// On iOS 26 a pan anywhere would go back, even on a map or a picture. The edge still does.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const showNothing = () => null;

const Workers = () => {
  const {loaded, can} = useAccount();
  return workerRoutes
    .filter(({needs = 'work'}) => loaded && can(needs))
    .map(({name, component: Worker}) => (
      <SectionBoundary key={name} fallback={showNothing}>
        <Worker />
      </SectionBoundary>
    ));
};

export const AppRoutes = () => {
  const {stage} = useAccount();
  const {dark, colors} = useLook();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [dark, colors],
  );
  // A toast's Undo must not outlive the member who could use it.
  useEffect(() => (stage === 'ready' ? hideToast : undefined), [stage]);

  return (
    <NavigationContainer
      ref={navigationRef}
      {...{theme, linking, documentTitle}}
      onUnhandledAction={finishAction}>
      <Root.Navigator
        // A link that was opened while signed out opens after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={SCREEN_OPTIONS}
        screenLayout={drawScreen}>
        {stage === 'ready' && <Root.Screen name="Tabs" component={MainTabs} />}
        {stackRoutesAt(stage).map(({name, component, title, options}) => (
          <Root.Screen
            key={name}
            name={name}
            component={component}
            options={{title, ...options}}
          />
        ))}
        <Root.Screen
          name="UnknownLink"
          component={UnknownLink}
          navigationKey={stage}
        />
      </Root.Navigator>
      {stage === 'ready' && <Workers />}
    </NavigationContainer>
  );
};
