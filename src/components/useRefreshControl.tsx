import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/theme';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns a list's pull-to-refresh control, which spins until onRefresh settles. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const { runAction, isRunning } = useExclusiveAction(async () => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
