import { useState } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useIsOffline } from '@hooks/useAppStore';
import { spacing, useTheme } from '@presentation/theme';
import { useBottomInset } from './insets';

type ScrollProps = Pick<ScrollViewProps, 'refreshControl' | 'keyboardShouldPersistTaps'> & {
  contentContainerStyle: ViewStyle;
};

/** The screen margin, the bottom inset and pull to refresh, for scroll views and lists alike. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: bottomInset + spacing.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        // Offline, the reload waits for the connection.
        refreshing={isRefreshing && !isOffline}
        onRefresh={refreshContent}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
