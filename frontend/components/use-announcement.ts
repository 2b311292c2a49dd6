import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useScreenFocus } from './use-screen-focus';

/**
 * Has VoiceOver or TalkBack say `text` when it appears or changes, unless its screen is covered.
 * It does nothing in a browser, which needs `aria-live`.
 */
export function useAnnouncement(text: string | null | undefined): void {
  const focused = useScreenFocus();
  useEffect(() => {
    if (text && focused) AccessibilityInfo.announceForAccessibility(text);
  }, [text, focused]);
}
