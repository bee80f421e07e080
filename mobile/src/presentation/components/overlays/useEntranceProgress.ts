import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

export const ENTRANCE_DURATION_MS = 200;

/** Runs from 0 to 1 after mounting. Reanimated skips to 1 when the phone reduces motion. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: ENTRANCE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return progress;
}
