import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppDispatch } from '../store/hooks';
import { revalidateQueries } from '../store/revalidation';
import { useTheme } from '../theme/useTheme';

/** Pull to refresh, which refetches every mounted query. */
export function useRefreshControl() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await dispatch(revalidateQueries());
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.textMuted}
    />
  );
}
