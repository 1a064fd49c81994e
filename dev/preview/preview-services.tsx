import { seedScenario } from '@/dev/demo/seed-scenario';
import type { Repository } from '@/lib/data/repository';
import { openSqliteRepository } from '@/lib/data/sqlite/open-repository';
import type { AppServices, DatePickerProps } from '@/lib/services/app-services';
import { bundledCatalog } from '@/lib/services/bundled-catalog';
import { createStoredRoundPointer } from '@/lib/services/stored-round-pointer';
import { version } from '@/package.json';
import { openDatabaseAsync } from 'expo-sqlite';
import type { ReactElement } from 'react';

import { injectFault } from './inject-fault';

const getNow = (): Date => new Date();

function BrowserDatePicker({ date, maximumDate, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Round date"
      defaultValue={date}
      max={maximumDate}
      required
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}

function isPageReload(): boolean {
  const [navigation] = performance.getEntriesByType('navigation');
  return navigation instanceof PerformanceNavigationTiming && navigation.type === 'reload';
}

/** Opening a scenario's address seeds it again, in a database of its own; a reload keeps the changes. */
async function openRepository(scenario: string | null): Promise<Repository> {
  const database = await openDatabaseAsync(scenario === null ? 'preview.db' : 'scenario.db');
  const repository = await openSqliteRepository(database, getNow);
  if (scenario !== null && !isPageReload()) await seedScenario(database, repository, scenario);
  return repository;
}

/** Reads the `scenario`, `fault` and `textScale` parameters. */
export function createPreviewServices(parameters: URLSearchParams): AppServices {
  const scenario = parameters.get('scenario');
  const fault = parameters.get('fault');
  const services: AppServices = {
    openRepository: () => openRepository(scenario),
    roundPointer: createStoredRoundPointer('roundInProgressId'),
    catalog: bundledCatalog,
    triggerHaptic: async (kind) => console.debug(`haptic: ${kind}`),
    KeepAwake: () => null,
    DatePicker: BrowserDatePicker,
    getNow,
    createId: () => crypto.randomUUID(),
    appVersion: version,
    textScale: Number(parameters.get('textScale') ?? 1),
  };
  return fault === null ? services : injectFault(services, fault);
}
