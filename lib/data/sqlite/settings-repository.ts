import type { RecordCounts, SettingsRepository } from '@/lib/data/repository';
import { DEFAULT_SETTINGS, settingsSchema } from '@/lib/golf/settings';

import type { SqlConnection } from './database';

export function createSettingsRepository({ database, runRead, runWrite }: SqlConnection): SettingsRepository {
  return {
    getSettings: () =>
      runRead(async () => {
        const row = await database.getFirstAsync<{ auto_advance: number; haptics: number }>(
          'SELECT auto_advance, haptics FROM settings',
          [],
        );
        return row ? { autoAdvance: row.auto_advance === 1, haptics: row.haptics === 1 } : DEFAULT_SETTINGS;
      }),

    saveSettings: (input) =>
      runWrite(async () => {
        const settings = settingsSchema.parse(input);
        await database.runAsync('REPLACE INTO settings (id, auto_advance, haptics) VALUES (1, ?, ?)', [
          Number(settings.autoAdvance),
          Number(settings.haptics),
        ]);
      }),

    countRecords: () =>
      runRead(async () => {
        const counts = await database.getFirstAsync<RecordCounts>(
          'SELECT (SELECT count(*) FROM rounds) AS roundCount, (SELECT count(*) FROM courses) AS courseCount',
          [],
        );
        return { roundCount: counts?.roundCount ?? 0, courseCount: counts?.courseCount ?? 0 };
      }),

    // Entries, drafts, course holes and tee boxes are removed by ON DELETE CASCADE.
    deleteAllData: () =>
      runWrite(() => database.execAsync('DELETE FROM rounds; DELETE FROM courses; DELETE FROM settings')),
  };
}
