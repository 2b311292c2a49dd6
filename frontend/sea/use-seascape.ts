import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACE } from '../theme/measures';
import { DAY_SEA, NIGHT_SEA, type SeaColours } from '../theme/sea-colours';
import { seascapeOf, type Seascape, type SeaVariant } from './seascape';

export function useSeascape(variant: SeaVariant): Seascape {
  const { width, height } = useWindowDimensions();
  const barBottom = useSafeAreaInsets().top + CONTROL_HEIGHT + SPACE.m;
  return useMemo(
    () => seascapeOf(variant, { width, height }, barBottom),
    [variant, width, height, barBottom],
  );
}

export function useSeaColours(): SeaColours {
  return useColorScheme() === 'dark' ? NIGHT_SEA : DAY_SEA;
}
