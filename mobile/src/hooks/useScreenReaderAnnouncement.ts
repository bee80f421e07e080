import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message`. Neither platform speaks a view only because its role is `alert`. */
export function useScreenReaderAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
