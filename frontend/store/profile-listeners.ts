import type { Listen } from './store';

export function profileListeners(_listen: Listen): void {}
