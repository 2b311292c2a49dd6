import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The heights at which a second, a third and a fourth card fit. */
const HEIGHT_FOR_ANOTHER = [660, 760, 840];

/** How many cards fit whole between the Ocean's counters and its buttons. */
export function useCardRoom(): number {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  return 1 + HEIGHT_FOR_ANOTHER.filter((needed) => height >= needed).length;
}
