import type { Listen } from './store';

export function settingsListeners(_listen: Listen): void {}
