import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How many cards fit whole between the Ocean's counters and its buttons. */
export function useCardRoom(): 1 | 2 | 3 {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  return height < 660 ? 1 : height < 800 ? 2 : 3;
}
