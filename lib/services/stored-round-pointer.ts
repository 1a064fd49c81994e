import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RoundPointer } from '@/lib/data/round-pointer';

export function createStoredRoundPointer(storageKey: string): RoundPointer {
  return {
    read: () => AsyncStorage.getItem(storageKey),
    write: (roundId) =>
      roundId === null ? AsyncStorage.removeItem(storageKey) : AsyncStorage.setItem(storageKey, roundId),
  };
}
