import type { Repository } from '@/lib/data/repository';
import { NewerDatabaseError } from '@/lib/data/sqlite/prepare-database';
import type { AppServices } from '@/lib/services/app-services';

const rejectWrite = (): Promise<never> => Promise.reject(new Error('injected write failure'));
const waitForever = (): Promise<never> => new Promise(() => undefined);

function overrideRepository(services: AppServices, overrides: Partial<Repository>): Partial<AppServices> {
  return { openRepository: async () => ({ ...(await services.openRepository()), ...overrides }) };
}

/** The values of the preview's `fault` parameter. Each holds the app in a state that is otherwise brief or rare. */
const FAULTS: Record<string, (services: AppServices) => Partial<AppServices>> = {
  write: (services) =>
    overrideRepository(services, {
      saveEntry: rejectWrite,
      saveDraft: rejectWrite,
      saveCourse: rejectWrite,
      deleteRound: rejectWrite,
      deleteAllData: rejectWrite,
    }),
  'slow-read': (services) =>
    overrideRepository(services, { listRounds: waitForever, listRecentRounds: waitForever }),
  'slow-catalog': (services) => overrideRepository(services, { getCatalogVersion: waitForever }),
  catalog: (services) => overrideRepository(services, { addCatalogCourses: rejectWrite }),
  corrupt: () => ({ openRepository: () => Promise.reject(new Error('database disk image is malformed')) }),
  newer: () => ({
    openRepository: () =>
      Promise.reject(new NewerDatabaseError('database format 2 exceeds supported format 1')),
  }),
};

export function injectFault(services: AppServices, fault: string): AppServices {
  if (!(fault in FAULTS))
    throw new Error(`fault "${fault}" is not one of: ${Object.keys(FAULTS).join(', ')}`);
  return { ...services, ...FAULTS[fault](services) };
}
