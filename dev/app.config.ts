// Expo's config loader compiles only this file; tsx compiles the root configuration.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.config';

/** Serves JavaScript only: the native app is always compiled from the root configuration. */
const config: ExpoConfig = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  version: rootConfig.version,
  scheme: rootConfig.scheme,
  orientation: rootConfig.orientation,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  ios: { bundleIdentifier: rootConfig.ios?.bundleIdentifier },
  android: { package: rootConfig.android?.package },
  web: { ...rootConfig.web, favicon: '../assets/favicon.png' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
