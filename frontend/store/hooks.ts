import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { ServerClock } from '../api/server-clock';
import type { ConversationOwner } from './conversation/owner';
import type { Services } from './services';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('This component needs the app’s providers.');
  return services;
}

export const useServerClock = (): ServerClock => useServices().clock;

export const useConversationOwner = (): ConversationOwner => useServices().conversations();
