// The pull-to-refresh control for a scrolling body, spinning until onRefresh settles.
import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {pullsToRefresh} from '~native/pulling';
import {useLook} from '~theme';
import {showingFailure} from '~utils/notices';

export const usePullToRefresh = onRefresh => {
  const {colors} = useLook();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await showingFailure(onRefresh);
    setRefreshing(false);
  };
  return pullsToRefresh && onRefresh ? (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.muted}
    />
  ) : undefined;
};
