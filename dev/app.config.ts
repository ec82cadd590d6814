import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Gyeol Dev',
  slug: 'gyeol-dev',
  version,
  scheme: 'gyeol',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icons/icon.png',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'kr.gyeol.app.dev' },
  android: { package: 'kr.gyeol.app.dev' },
  web: { output: 'single', favicon: '../assets/icons/icon.png' },
};

export default config;
