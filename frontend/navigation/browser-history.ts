import { SCREEN_PATHS } from '@bottle/protocol/wire';
import type { Stage } from '../store/session/stage';

// A phone has no address bar, and its Back button needs no history.

export const currentAddress = (): string => SCREEN_PATHS.ocean;

export function forgetAddress(): void {}

export function useBrowserHistory(_stage: Stage): void {}
