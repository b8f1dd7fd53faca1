import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends each new `message` to the screen reader. On a device, `role="alert"` alone is silent. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
