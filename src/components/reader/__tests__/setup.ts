import { jest } from '@jest/globals';

// Both need native modules, which Jest lacks.
jest.mock('@/i18n/device-locale', () => ({ deviceLocale: () => 'en' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
