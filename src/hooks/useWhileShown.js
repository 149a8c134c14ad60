// Follows a store. Under QuietWhileHidden it stops while the screen is covered, and
// catches up when the screen is back, so that a save elsewhere costs it nothing.
import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {Provider} from 'react-redux';
import {useDevice} from './useDevice';

const ScreenContext = createContext(null);

const whileShown = (navigation, subscribe, listener) => {
  const stops = [
    subscribe(() => navigation.isFocused() && listener()),
    navigation.addListener('focus', listener),
  ];
  return () => stops.forEach(stop => stop());
};

// Holds what `read` gave at the last `catchUp`.
const copyOf = read => {
  const listeners = new Set();
  let held = read();
  return {
    get: () => held,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    catchUp: () => {
      if (held !== read()) {
        held = read();
        listeners.forEach(listener => listener());
      }
    },
  };
};

// The screen reads copies of the records and the redux state. A part that renders
// while it is covered then agrees with the rest, and never finds its record gone.
export const QuietWhileHidden = ({navigation, children}) => {
  const {view, store} = useDevice();
  const screen = useMemo(() => {
    const [records, state] = [view.get, store.getState].map(copyOf);
    return {
      navigation,
      view: records,
      store: {...store, getState: state.get, subscribe: state.subscribe},
      catchUp: () => [records, state].forEach(copy => copy.catchUp()),
    };
  }, [navigation, view, store]);

  useLayoutEffect(() => {
    screen.catchUp();
    return whileShown(navigation, view.subscribe, screen.catchUp);
  }, [navigation, view, screen]);

  return (
    <ScreenContext value={screen}>
      <Provider store={screen.store}>{children}</Provider>
    </ScreenContext>
  );
};

// The view of the records that this screen shows.
export const useShownView = () => {
  const device = useDevice();
  return (use(ScreenContext) ?? device).view;
};

// Its children hear of a changed record once the frame that shows it elsewhere is drawn,
// so that a tap's answer does not wait for figures to be worked out again.
export const AFrameBehind = ({children}) => {
  const screen = use(ScreenContext);
  const view = useShownView();
  const behind = useMemo(
    () => ({...screen, view: copyOf(view.get)}),
    [screen, view],
  );

  useLayoutEffect(() => {
    const {catchUp} = behind.view;
    catchUp();
    return view.subscribe(() =>
      requestAnimationFrame(() => setTimeout(catchUp)),
    );
  }, [view, behind]);

  return <ScreenContext value={behind}>{children}</ScreenContext>;
};

export const useWhileShown = (subscribe, read) => {
  const navigation = use(ScreenContext)?.navigation;
  const watch = useCallback(
    listener =>
      navigation
        ? whileShown(navigation, subscribe, listener)
        : subscribe(listener),
    [subscribe, navigation],
  );
  return useSyncExternalStore(watch, read);
};
