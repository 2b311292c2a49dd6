import AsyncStorage from '@react-native-async-storage/async-storage';
import { onWrittenElsewhere } from './other-windows';

/** JSON values by key. Nothing secret goes here. */
export interface KeyValueStorage {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface MemberStorage extends KeyValueStorage {
  /** Removes every value, and drops the writes of work that is still under way. */
  erase(): Promise<void>;
  /** Calls back with what other windows of this session set. */
  follow<Value>(key: string, until: AbortSignal, listener: (value: Value) => void): void;
}

function createStorage(prefix: string): MemberStorage {
  let erased = false;

  return {
    async get<Value>(key: string) {
      const json = await AsyncStorage.getItem(prefix + key);
      return json === null ? null : (JSON.parse(json) as Value);
    },
    async set(key, value) {
      if (!erased) await AsyncStorage.setItem(prefix + key, JSON.stringify(value));
    },
    remove: (key) => AsyncStorage.removeItem(prefix + key),
    follow: (key, until, listener) =>
      onWrittenElsewhere(prefix + key, (json) => listener(JSON.parse(json)), until),
    async erase() {
      erased = true;
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

/** What outlives a sign-out, such as the chosen language. */
export const deviceStorage: KeyValueStorage = createStorage('bottle.device.');

/** One session's values. Browser windows share their storage, so each session has its own keys. */
export function createMemberStorage(token: string | null): MemberStorage {
  return createStorage(`bottle.member.${fingerprint(token ?? '')}.`);
}

/** 32 bits of FNV-1a: enough to tell tokens apart, far too few to rebuild one. */
export function fingerprint(token: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < token.length; index++) {
    hash = Math.imul(hash ^ token.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}
