import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DAY_SEA, NIGHT_SEA, type SeaColours } from '../theme/sea-colours';
import { seascapeOf, type Seascape, type SeaVariant } from './seascape';

export function useSeascape(variant: SeaVariant): Seascape {
  const { width, height } = useWindowDimensions();
  return useMemo(() => seascapeOf(variant, { width, height }), [variant, width, height]);
}

export function useSeaColours(): SeaColours {
  return useColorScheme() === 'dark' ? NIGHT_SEA : DAY_SEA;
}
