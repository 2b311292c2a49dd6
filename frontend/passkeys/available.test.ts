import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';
import { passkeysAvailable } from './available';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => ({ isSupported: () => true }) }));
jest.mock('../api/server-url', () => ({ serverUrl: () => 'https://bottle.example' }));

test('a phone with biometrics can use passkeys', () => {
  canUseBiometricAuthentication.mockReturnValue(true);
  expect(passkeysAvailable()).toBe(true);
});

test('without biometrics only Android can, where a screen lock will do', () => {
  canUseBiometricAuthentication.mockReturnValue(false);
  expect(passkeysAvailable()).toBe(Platform.OS === 'android');
});
