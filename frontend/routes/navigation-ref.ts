import { createNavigationContainerRef } from '@react-navigation/native';
import type { PremiumReason, Routes } from './routes';

/** For code that isn't a screen, such as the tap on a notification. */
export const navigationRef = createNavigationContainerRef<Routes>();

export function openPremium(reason?: PremiumReason): void {
  navigationRef.navigate('Premium', { reason });
}
