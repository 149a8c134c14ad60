// The signed-in app's destinations, with their bar or rail.
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {InsetsWithout} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {DestinationBar} from './DestinationBar';
import {FirstLoad, Guarded} from './guards';
import {findRoute, tabRoutes} from './routeTable';

const Tabs = createBottomTabNavigator();

const TabScene = ({route, navigation, children}) => {
  const {wide} = useLayout();
  return (
    <InsetsWithout edge={wide ? 'left' : 'bottom'}>
      <Guarded entry={findRoute(route.name)} navigation={navigation}>
        {children}
      </Guarded>
    </InsetsWithout>
  );
};

const drawScene = props => <TabScene {...props} />;
const drawBar = props => <DestinationBar {...props} />;

export const MainTabs = () => {
  const {loaded} = useAccount();
  const {wide} = useLayout();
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
        tabBarPosition: wide ? 'left' : 'bottom',
      }}>
      {tabRoutes.map(({name, component, title, options}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{title, ...options}}
        />
      ))}
    </Tabs.Navigator>
  );
};
