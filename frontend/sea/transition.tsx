import type { ReactElement, Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useReducedMotion } from '../theme/reduced-motion';

export interface TransitionProps extends ViewProps {
  /** Milliseconds. */
  duration: number;
  ref?: Ref<View>;
}

/** A view that eases into each new opacity and transform, unless motion is reduced. */
export function Transition({ duration, style, ...props }: TransitionProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : duration;
  return (
    <Animated.View
      {...props}
      style={[style, { transitionProperty: ['opacity', 'transform'], transitionDuration }]}
    />
  );
}
