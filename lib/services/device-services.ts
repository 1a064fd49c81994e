import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { openSqliteRepository } from '@/lib/data/sqlite/open-repository';

import type { AppServices, HapticKind } from './app-services';
import { bundledCatalog } from './bundled-catalog';
import { DeviceDatePicker } from './device-date-picker';
import { createStoredRoundPointer } from './stored-round-pointer';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  // On Android, selectionAsync runs the motor for 50 ms, which is too heavy for every tap.
  selection: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
      : Haptics.selectionAsync(),
  pulse: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

const getNow = (): Date => new Date();

export const deviceServices: AppServices = {
  openRepository: async () => openSqliteRepository(await openDatabaseAsync('fairmind.db'), getNow),
  roundPointer: createStoredRoundPointer('roundInProgressId'),
  catalog: bundledCatalog,
  triggerHaptic: (kind) => HAPTICS[kind](),
  KeepAwake,
  DatePicker: DeviceDatePicker,
  getNow,
  createId: randomUUID,
  appVersion: Constants.expoConfig?.version ?? '',
  textScale: 1,
};
