import type { ReactElement } from 'react';
import { Transition, type TransitionProps } from './transition';

interface VeilProps extends Omit<TransitionProps, 'duration'> {
  hidden: boolean;
}

/** Fades its content out of a scene's way, without moving anything around it. */
export function Veil({ hidden, style, ...props }: VeilProps): ReactElement {
  return <Transition {...props} duration={220} style={[style, { opacity: hidden ? 0 : 1 }]} />;
}
