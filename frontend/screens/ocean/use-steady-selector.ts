import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';

/**
 * A selector that holds its value while a throw plays. The answers that follow a throw would
 * otherwise spend the scene's frames on redrawing what it has hidden.
 */
export function useSteadySelector<Value>(select: (state: RootState) => Value): Value {
  const throwing = useAppSelector(({ ocean }) => ocean.thrown?.edited === false);
  return useAppSelector(select, (before, after) => throwing || shallowEqual(before, after));
}
