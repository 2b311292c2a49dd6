import { requireOptionalNativeModule } from 'expo';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';
import { serverUrl } from '../api/server-url';

/** Phones keep passkeys only for an https domain, and Expo Go lacks the native module. */
export function passkeysAvailable(): boolean {
  const native = requireOptionalNativeModule<{ isSupported(): boolean }>('ReactNativePasskeys');
  if (!serverUrl('').startsWith('https:') || !native?.isSupported()) return false;
  // On iOS the library refuses every prompt without Face ID or Touch ID, yet says it is supported.
  return Platform.OS !== 'ios' || canUseBiometricAuthentication();
}
