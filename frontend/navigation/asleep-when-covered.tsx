import type { ReactElement } from 'react';

export interface AsleepWhenCoveredProps {
  children: ReactElement;
}

/** On a phone a covered screen keeps its size, and shows during the transition. */
export function AsleepWhenCovered({ children }: AsleepWhenCoveredProps): ReactElement {
  return children;
}
