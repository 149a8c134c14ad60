// Follows a store. Under QuietWhileHidden it stops while the screen is covered, and
// catches up when the screen is back, so that a save elsewhere costs it nothing.
import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';

const ScreenContext = createContext(null);

export const QuietWhileHidden = ({navigation, children}) => (
  <ScreenContext.Provider value={navigation}>{children}</ScreenContext.Provider>
);

export const useWatched = (subscribe, read) => {
  const screen = useContext(ScreenContext);
  const whileShown = useCallback(
    listener => {
      const stops = [
        subscribe(() => screen.isFocused() && listener()),
        screen.addListener('focus', listener),
      ];
      return () => stops.forEach(stop => stop());
    },
    [subscribe, screen],
  );
  return useSyncExternalStore(screen ? whileShown : subscribe, read);
};
