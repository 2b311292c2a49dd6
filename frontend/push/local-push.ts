import { randomUUID } from 'expo-crypto';
import { deviceStorage } from '../storage/storage';
import { askPermission } from './permission';
import type { Push, PushMessage } from './push';

interface LocalPush extends Push {
  /** Delivers a test message, as a push service would. */
  fire(message: PushMessage): void;
}

const SAVED_TOKEN = 'push-token';

const handlers = new Set<(message: PushMessage) => void>();

/** Like a real token, the fake one belongs to the device and outlives a sign-out. */
export const localPush: LocalPush = {
  async register() {
    if (!(await askPermission())) return null;
    const token = (await deviceStorage.get<string>(SAVED_TOKEN)) ?? `local-${randomUUID()}`;
    await deviceStorage.set(SAVED_TOKEN, token);
    return token;
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  fire: (message) => handlers.forEach((handler) => handler(message)),
};
