import type { ExpoConfig } from 'expo/config';
import prompts from './i18n/permission-prompts.json';
import { version } from './package.json';

const BRAND = '#0057ff';

/** The stores' identifier. The server's association files must name the same one. */
const appId = process.env.APP_ID ?? 'ch.bottle.app';

// Passkeys and links belong to the server's domain, and phones accept only one that speaks https.
const server = new URL(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost');
const hosts = server.protocol === 'https:' ? [server.hostname] : [];

/** `APP_PATHS` again, since Expo can't import TypeScript here. A test keeps the two the same. */
const LINKED_PATHS = [
  '/',
  '/conversation',
  '/history',
  '/my-bottles',
  '/settings',
  '/privacy',
  '/terms',
  '/rules',
  '/safety',
];

const config: ExpoConfig = {
  name: 'Bottle',
  slug: 'bottle',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(prompts).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: appId,
    associatedDomains: hosts.flatMap((host) => [`webcredentials:${host}`, `applinks:${host}`]),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    // Exact paths, so that the back office and the mails' own pages stay in the browser.
    intentFilters: hosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATHS.map((path) => ({ scheme: 'https', host, path })),
    })),
    // Drafts and unsent messages stay on the phone that wrote them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-foreground.png',
      backgroundImage: './assets/android-background.png',
    },
    // Added by the template and by libraries. The system's photo picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Without a scene manifest, an app built with Xcode 27 crashes at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: prompts.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: prompts.en.NSPhotoLibraryUsageDescription,
        cameraPermission: prompts.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(prompts) }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND },
    ],
  ],
};

export default config;
