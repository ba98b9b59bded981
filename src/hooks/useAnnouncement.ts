import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function announceText(text: string) {
  // VoiceOver interrupts the previous announcement unless the new one is queued.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else AccessibilityInfo.announceForAccessibility(text);
}

/** Has the screen reader speak `text` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
