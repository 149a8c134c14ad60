// Gives `showSaved(id)`, which leaves a form for the record that it saved.
import {
  getFocusedRouteNameFromRoute,
  useNavigation,
} from '@react-navigation/native';
import {useLayout} from '~hooks/useLayout';
import {RECORD_SCREENS} from './recordScreens';

export const useShowSaved = kind => {
  const {list, screen} = RECORD_SCREENS[kind];
  const navigation = useNavigation();
  const {wide} = useLayout();
  return id => {
    const below = navigation.getState().routes.at(-2);
    if (below?.name === screen) {
      navigation.popTo(screen, {id});
    } else if (wide && below && getFocusedRouteNameFromRoute(below) === list) {
      navigation.popTo(below.name, {screen: list, params: {id}, merge: true});
    } else {
      navigation.replace(screen, {id});
    }
  };
};
