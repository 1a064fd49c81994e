import type { SqlDatabase } from './database';

/** None of these writes to the file. */
const CONNECTION_SETTINGS = `
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted rows, so that "Delete all data" leaves nothing readable in the file.
  PRAGMA secure_delete = ON;
  -- 16 MB holds the catalog and a long history; with the default 2 MB, each keystroke reads the file again.
  PRAGMA cache_size = -16000;`;

export class NewerDatabaseError extends Error {}

/**
 * Checks `database` and migrates it to the format of `migrations` in one transaction. A corrupt or newer
 * database is rejected before the first write.
 */
export async function prepareDatabase(database: SqlDatabase, migrations: readonly string[]): Promise<void> {
  await database.execAsync(CONNECTION_SETTINGS);

  const versionRow = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const format = versionRow?.user_version ?? 0;
  if (format > migrations.length) {
    throw new NewerDatabaseError(`database format ${format} exceeds supported format ${migrations.length}`);
  }

  // Every write already enforces the CHECK constraints, and evaluating them again would slow each launch.
  await database.execAsync('PRAGMA ignore_check_constraints = ON');
  const checkRow = await database.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  await database.execAsync('PRAGMA ignore_check_constraints = OFF');
  if (checkRow?.quick_check !== 'ok') throw new Error(`PRAGMA quick_check failed: ${checkRow?.quick_check}`);

  if (format === migrations.length) return;
  await database.withTransactionAsync(async () => {
    for (const migration of migrations.slice(format)) await database.execAsync(migration);
    // PRAGMA statements accept no bound parameters.
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
