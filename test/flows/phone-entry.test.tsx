import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import '@/index';
import {
  advanceTime,
  chooseOptions,
  fillRequiredFields,
  pressButtons,
  typeText,
} from '@/test/support/render-app';

// Only native modules and the catalog's content are replaced; index.ts passes the phone's real services.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('@/dev/node-database').openNodeDatabase(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/lib/services/bundled-catalog', () => ({
  bundledCatalog: {
    version: '1',
    loadRecords: async () => jest.requireActual('@/catalog/featured-courses.json'),
  },
}));

beforeEach(async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await advanceTime();
  await advanceTime(300);
  await pressButtons('Start round');
  await typeText('Search courses', 'pinehurst 2');
  await pressButtons(/^Pinehurst No\. 2/);
  await chooseOptions('Middle');
  await pressButtons('Start');
});

test('a hole logged through the phone’s services is stored in SQLite', async () => {
  await fillRequiredFields();
  await pressButtons('Close logger');
  expect(screen.getByText('Middle tees · through 1 of 18')).toBeOnTheScreen();
});

test('AsyncStorage holds the pointer and nothing else', async () => {
  expect(await AsyncStorage.getAllKeys()).toEqual(['roundInProgressId']);
});

test('a tap triggers the platform’s selection haptic', () => {
  expect(
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync : Haptics.selectionAsync,
  ).toHaveBeenCalled();
});
