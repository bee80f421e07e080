import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector, useIsOffline } from '@hooks/useAppStore';

/** The height that covers the bottom of scrolling content: the tab bar, or 0 above a footer. */
export const BottomInsetContext = createContext<number | null>(null);

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomInsetContext) ?? bottom;
}

export function useHasStatusBanner(): boolean {
  const hasStorageFailed = useAppSelector(state => state.deviceStatus.hasStorageFailed);
  return useIsOffline() || hasStorageFailed;
}

/** The status bar's height, or 0 while the banner occupies it. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useHasStatusBanner() ? 0 : top;
}
