import { requireOptionalNativeModule } from 'expo';
import { serverUrl } from '../api/server-url';

/** Phones keep passkeys only for an https domain, and Expo Go lacks the native module. */
export function passkeysAvailable(): boolean {
  const native = requireOptionalNativeModule<{ isSupported(): boolean }>('ReactNativePasskeys');
  return serverUrl('').startsWith('https:') && native?.isSupported() === true;
}
