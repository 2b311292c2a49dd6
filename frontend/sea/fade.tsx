import type { ReactElement } from 'react';
import { Transition, type TransitionProps } from './transition';

interface FadeProps extends Omit<TransitionProps, 'duration'> {
  hidden: boolean;
}

/** Fades its content out of a scene's way, without moving anything around it. */
export function Fade({ hidden, style, ...props }: FadeProps): ReactElement {
  return <Transition {...props} duration={220} style={[style, { opacity: hidden ? 0 : 1 }]} />;
}
