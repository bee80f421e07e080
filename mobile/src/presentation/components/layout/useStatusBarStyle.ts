import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useAppNavigation } from '@hooks/useAppNavigation';

/** On iOS the native stack's screen decides the style, so `<StatusBar>` has no effect inside it. */
export function useStatusBarStyle(statusBarStyle: 'light' | 'dark'): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    // The tabs share one stack screen, which is their parent.
    const stackNavigation = navigation.getParent<typeof navigation | undefined>() ?? navigation;
    if (isFocused) stackNavigation.setOptions({ statusBarStyle });
  }, [isFocused, navigation, statusBarStyle]);
}
