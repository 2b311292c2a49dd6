import type { Listen } from './store';

export function moderationListeners(_listen: Listen): void {}
