// Moving between screens from outside one, such as from a tapped reminder.
import {createNavigationContainerRef} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

export const openScreen = (name, params) =>
  navigationRef.navigate(name, params);

// The first screen of the account's present stage.
export const goHome = () =>
  navigationRef.resetRoot({
    routes: [{name: navigationRef.getRootState().routeNames[0]}],
  });
