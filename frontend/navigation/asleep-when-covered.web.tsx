import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactElement } from 'react';
import type { AsleepWhenCoveredProps } from './asleep-when-covered';

/**
 * Stops a covered screen's effects. On the web it has no size, so a list would measure each
 * row as 0 high, then fetch every page, draw every row and lose the member's place.
 */
export function AsleepWhenCovered({ children }: AsleepWhenCoveredProps): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
