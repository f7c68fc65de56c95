import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useIsOnline} from '~/hooks/useIsOnline';
import {colors} from '~/theme';

/** Returns a scroll view's `refreshControl`. It spins only for a pull, and does nothing offline. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      enabled={isOnline}
      refreshing={isRefreshing}
      onRefresh={() => {
        if (isOnline) {
          setIsRefreshing(true);
          onRefresh().finally(() => setIsRefreshing(false));
        }
      }}
      tintColor={colors.gold}
      colors={[colors.gold]}
      progressBackgroundColor={colors.panel}
    />
  );
}
