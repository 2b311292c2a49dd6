import { execSync } from 'node:child_process';

test('the iOS project declares its scene, without which iOS 27 refuses to launch it', () => {
  // Runs every config plugin as prebuild does, but writes no project.
  const config = execSync('npx expo config --type introspect --json', {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  expect(JSON.parse(String(config)).ios.infoPlist.UIApplicationSceneManifest).toHaveProperty(
    'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
    'EXExpoAppSceneDelegate',
  );
});
