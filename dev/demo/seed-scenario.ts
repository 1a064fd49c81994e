import { insertHistory } from '@/dev/history';
import type { Repository } from '@/lib/data/repository';
import type { SqlDatabase } from '@/lib/data/sqlite/database';
import { getCalendarDate } from '@/lib/format/dates';

import { generateSeason } from './generate-season';
import { SCENARIOS } from './scenarios';

/** Replaces the golfer's data in `database` with a scenario. `repository` must be idle. */
export async function seedScenario(
  database: SqlDatabase,
  repository: Repository,
  scenario: string,
): Promise<void> {
  if (!(scenario in SCENARIOS)) {
    throw new Error(`scenario "${scenario}" is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  await repository.deleteAllData();
  await insertHistory(
    database,
    generateSeason({ ...SCENARIOS[scenario], today: getCalendarDate(new Date()) }),
  );
}
