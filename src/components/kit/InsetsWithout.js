// Tells its children that a bar or a pane already covers one edge of the screen.
import {useMemo} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

export const InsetsWithout = ({edge, children}) => {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(
    () => (edge ? {...insets, [edge]: 0} : insets),
    [insets, edge],
  );
  return (
    <SafeAreaInsetsContext.Provider value={remaining}>
      {children}
    </SafeAreaInsetsContext.Provider>
  );
};
