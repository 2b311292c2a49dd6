import type { Listen } from './store';

export function oceanListeners(_listen: Listen): void {}
