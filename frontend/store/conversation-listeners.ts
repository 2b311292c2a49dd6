import type { Listen } from './store';

export function conversationListeners(_listen: Listen): void {}
