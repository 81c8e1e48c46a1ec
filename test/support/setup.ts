import '@shopify/flash-list/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { notificationStorage } from '../../src/repositories/notificationLog';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
}));

/** Notices from the animation libraries, which expect native views and frames. */
const LIBRARY_NOTICES =
  /callbacks in the gesture are worklets|scrollable node handle|animatedRef is not initialized/;

for (const level of ['warn', 'error'] as const) {
  const log = console[level];
  console[level] = (...args) =>
    LIBRARY_NOTICES.test(String(args[0])) || log(...args);
}

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() =>
  Promise.all([AsyncStorage.clear(), notificationStorage.clear()]),
);
