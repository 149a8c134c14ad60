// Whether no other screen covers this one. What is drawn outside any screen is always in front.
import {use, useCallback, useSyncExternalStore} from 'react';
import {NavigationContext} from '@react-navigation/native';

export const useIsInFront = () => {
  const navigation = use(NavigationContext);
  const watch = useCallback(
    listener => {
      const stops = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, listener),
      );
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(watch, () => navigation?.isFocused() ?? true);
};
