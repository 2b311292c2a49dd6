import type { Listen } from './store';

export function premiumListeners(_listen: Listen): void {}
