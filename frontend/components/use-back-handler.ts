import { useEffect, useEffectEvent } from 'react';
import { takeBackButton } from '../routes/back-button';
import { useScreenFocus } from './use-screen-focus';

/**
 * While `active`, Android's and the browser's Back call `onBack` instead of leaving the screen.
 * The last handler to become active wins, and a covered screen's handlers rest.
 */
export function useBackHandler(active: boolean, onBack: () => void): void {
  const listening = useScreenFocus() && active;
  const handle = useEffectEvent(onBack);
  useEffect(() => (listening ? takeBackButton(() => handle()) : undefined), [listening]);
}
