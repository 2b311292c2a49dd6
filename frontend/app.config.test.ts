import { APP_PATHS } from '@bottle/protocol/wire';
import { execSync } from 'node:child_process';

let config;

beforeAll(() => {
  // Runs every config plugin as prebuild does, but writes no project.
  const json = execSync('npx expo config --type introspect --json', {
    cwd: __dirname,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://bottle.example',
    },
  });
  config = JSON.parse(String(json));
});

test('the iOS project declares its scene, without which iOS 27 refuses to launch it', () => {
  expect(config.ios.infoPlist.UIApplicationSceneManifest).toHaveProperty(
    'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    'EXExpoAppSceneDelegate',
  );
});

test('the iOS project claims the server’s links and passkeys', () => {
  expect(config.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'webcredentials:bottle.example',
    'applinks:bottle.example',
  ]);
});

test('the Android project claims the app’s addresses, and no others', () => {
  const [activity] = config._internal.modResults.android.manifest.manifest.application[0].activity;
  const verified = activity['intent-filter'].filter(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );

  expect(verified.flatMap(({ data }) => data.map(({ $ }) => $))).toEqual(
    APP_PATHS.map((path) => ({
      'android:scheme': 'https',
      'android:host': 'bottle.example',
      'android:path': path,
    })),
  );
});
