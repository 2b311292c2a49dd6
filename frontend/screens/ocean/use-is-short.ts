import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** With less height than this, two whole cards would slide under the Ocean's buttons. */
const ROOM_FOR_TWO_CARDS = 700;

export function useIsShort(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < ROOM_FOR_TWO_CARDS;
}
