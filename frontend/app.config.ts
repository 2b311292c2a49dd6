import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Bottle',
  slug: 'bottle',
  version: '0.1.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
