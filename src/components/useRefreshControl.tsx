import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../theme';

export type RefreshHandler = () => PromiseLike<unknown>;

/** Returns a control that spins for a pull only, not for a refetch in the background. */
export function useRefreshControl(
  onRefresh?: RefreshHandler,
  progressViewOffset?: number,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        progressViewOffset={progressViewOffset}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}
