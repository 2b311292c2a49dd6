import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { ServerClock } from '../api/server-clock';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ClockContext = createContext<ServerClock | null>(null);

export function useServerClock(): ServerClock {
  const clock = use(ClockContext);
  if (!clock) throw new Error('useServerClock needs the app’s providers');
  return clock;
}
