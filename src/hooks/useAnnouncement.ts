import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `text` when it appears or changes. On the phone, `role="alert"` alone is silent. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
