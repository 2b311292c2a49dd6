import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is the current one, in an app that is in the foreground. */
export function useInView(): boolean {
  const hidden = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  return useIsFocused() && !hidden;
}
