import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../theme/reduced-motion';
import type { TransitionProps } from './transition';

export function Transition({ duration, style, ...props }: TransitionProps): ReactElement {
  const easing = {
    transitionProperty: 'opacity, transform',
    transitionDuration: `${useReducedMotion() ? 0 : duration}ms`,
  };
  return <View {...props} style={[style, easing as ViewStyle]} />;
}
