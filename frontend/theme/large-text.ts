import { useWindowDimensions } from 'react-native';

/** How far text may grow where it never scrolls away, and so takes its room from the content. */
export const PINNED_TEXT_SCALE = 1.5;

/** The top bar's title also has to fit between two buttons. */
export const BAR_TEXT_SCALE = 1.3;

/** Whether the phone's text size is so large that words need the whole width. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
