import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = 'org.copticchurchbooks.app';

const config: ExpoConfig = {
  name: 'Coptic Church Books',
  slug: 'coptic-church-books',
  version: '1.0.0',
  orientation: 'default',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/images/emblem.png', backgroundColor: '#005bdd' },
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: './assets/images/emblem.png', imageWidth: 220, backgroundColor: '#005bdd' },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
