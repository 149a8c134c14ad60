// The signed-in app's destinations, with their bar or rail.
import {startTransition, useEffect, useLayoutEffect, useState} from 'react';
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

// The focus is followed only until then, so that changing tab leaves each scene alone.
const UntilWanted = ({name, onWanted}) => {
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (focused) {
      onWanted(true);
    }
  }, [focused, onWanted]);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => onWanted(true)),
      DRAWN_AHEAD.indexOf(name) * BETWEEN_TABS_MS,
    );
    return () => clearTimeout(timer);
  }, [name, onWanted]);
  return null;
};

const OnceDrawn = ({name, navigation, children}) => {
  const [drawn, setDrawn] = useState(navigation.isFocused);
  return drawn ? children : <UntilWanted name={name} onWanted={setDrawn} />;
};

const TabScene = ({route, navigation, children}) => {
  const {railed} = useLayout();
  return (
    <InsetsWithout edge={railed ? 'left' : 'bottom'}>
      <Guarded entry={findRoute(route.name)} navigation={navigation}>
        <OnceDrawn name={route.name} navigation={navigation}>
          {children}
        </OnceDrawn>
      </Guarded>
    </InsetsWithout>
  );
};

const drawScene = props => <TabScene {...props} />;
const drawBar = ({state, navigation, insets}) => (
  <DestinationBar
    current={state.routes[state.index].name}
    onOpen={navigation.navigate}
    {...insets}
  />
);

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
