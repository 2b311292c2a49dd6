import type { Listen } from './store';

export function verificationListeners(_listen: Listen): void {}
