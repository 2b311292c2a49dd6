import type { ReactElement, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

interface VeilProps extends ViewProps {
  hidden: boolean;
  ref?: Ref<View>;
}

/** Fades its content out of a scene's way, without moving anything around it. */
export function Veil({ hidden, style, ...props }: VeilProps): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <Animated.View
      {...props}
      style={[
        style,
        {
          opacity: hidden ? 0 : 1,
          transitionProperty: 'opacity',
          transitionDuration: reducedMotion ? 0 : 220,
        },
      ]}
    />
  );
}
