import { useWindowDimensions } from 'react-native';

/** How far buttons, and other text that never scrolls away, may grow into the content's room. */
export const PINNED_TEXT_SCALE = 1.5;

/** The top bar's title also has to fit between two buttons. */
export const BAR_TEXT_SCALE = 1.3;

/** A tab's label has a third of the width, which "Einstellungen" fills on a small phone. */
export const TAB_TEXT_SCALE = 1.15;

/** Whether the phone's text size is so large that words need the whole width. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
