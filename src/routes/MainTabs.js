// The signed-in app's destinations, with their bar or rail.
import {startTransition, useEffect, useState} from 'react';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {InsetsWithout} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {DestinationBar} from './DestinationBar';
import {FirstLoad, Guarded} from './guards';
import {loadScreensAhead} from './onDemand';
import {findRoute, tabRoutes} from './routeTable';

const Tabs = createBottomTabNavigator();

// These are drawn unseen, one after another, so that the first tap on one is as quick as any.
const DRAWN_AHEAD = ['Dashboard', 'Schedule', 'Jobs', 'Customers'];
const BETWEEN_TABS_MS = 300;

// Only this follows the focus, so that changing tab leaves the rest of each scene alone.
const OnceDrawn = ({name, children}) => {
  const focused = useIsFocused();
  const [drawn, setDrawn] = useState(focused);
  if (focused && !drawn) {
    setDrawn(true);
  }
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setDrawn(true)),
      DRAWN_AHEAD.indexOf(name) * BETWEEN_TABS_MS,
    );
    return () => clearTimeout(timer);
  }, [name]);
  return drawn && children;
};

const TabScene = ({route, navigation, children}) => {
  const {railed} = useLayout();
  return (
    <InsetsWithout edge={railed ? 'left' : 'bottom'}>
      <Guarded entry={findRoute(route.name)} navigation={navigation}>
        <OnceDrawn name={route.name}>{children}</OnceDrawn>
      </Guarded>
    </InsetsWithout>
  );
};

const drawScene = props => <TabScene {...props} />;
const drawBar = props => <DestinationBar {...props} />;

export const MainTabs = () => {
  const {loaded, can} = useAccount();
  const {railed} = useLayout();
  useEffect(() => {
    const timer = loaded && setTimeout(loadScreensAhead, BETWEEN_TABS_MS / 2);
    return () => clearTimeout(timer);
  }, [loaded]);
  if (!loaded) {
    return <FirstLoad />;
  }
  return (
    <Tabs.Navigator
      initialRouteName="Dashboard"
      backBehavior="history"
      detachInactiveScreens
      tabBar={drawBar}
      screenLayout={drawScene}
      screenOptions={{
        headerShown: false,
        tabBarPosition: railed ? 'left' : 'bottom',
      }}>
      {tabRoutes.map(({name, component, title, needs = 'work', options}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            lazy: !(DRAWN_AHEAD.includes(name) && can(needs)),
            ...options,
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};
