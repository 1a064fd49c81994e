import type { SqlDatabase } from './database';

export class NewerDatabaseError extends Error {}

/**
 * Checks `database` and migrates it to the format of `migrations` in one transaction. A corrupt or newer
 * database is rejected before the first write.
 */
export async function prepareDatabase(database: SqlDatabase, migrations: readonly string[]): Promise<void> {
  const versionRow = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const format = versionRow?.user_version ?? 0;
  if (format > migrations.length) {
    throw new NewerDatabaseError(`database format ${format} exceeds supported format ${migrations.length}`);
  }

  const checkRow = await database.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  if (checkRow?.quick_check !== 'ok') throw new Error(`PRAGMA quick_check failed: ${checkRow?.quick_check}`);

  // secure_delete overwrites deleted rows, so "Delete all data" leaves nothing readable in the file.
  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');

  if (format === migrations.length) return;
  await database.withTransactionAsync(async () => {
    for (const migration of migrations.slice(format)) await database.execAsync(migration);
    // PRAGMA statements accept no bound parameters.
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
