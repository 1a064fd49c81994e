import pLimit from 'p-limit';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the repository uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getFirstAsync<T>(source: string, params: SqlValue[]): Promise<T | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** What each part of the SQLite repository is built from. */
export type SqlConnection = {
  database: SqlDatabase;
  getTimestamp: () => string;
  runRead: <T>(task: () => Promise<T>) => Promise<T>;
  runWrite: (task: () => Promise<unknown>) => Promise<void>;
};

/**
 * expo-sqlite's transactions capture every statement issued on the connection while they are open,
 * so all tasks pass through one queue. A task must not call `runRead` or `runWrite`: it would deadlock.
 */
export function createConnection(database: SqlDatabase, getNow: () => Date): SqlConnection {
  const enqueue = pLimit(1);
  return {
    database,
    getTimestamp: () => getNow().toISOString(),
    runRead: (task) => enqueue(task),
    runWrite: (task) =>
      enqueue(() =>
        database.withTransactionAsync(async () => {
          await task();
        }),
      ),
  };
}

/**
 * Parses the `json` column of the first row, or returns null without a row. Queries aggregate their
 * rows into one JSON value, because each row that crosses the native bridge is slow.
 */
export async function selectJson<T>(
  database: SqlDatabase,
  source: string,
  params: SqlValue[],
): Promise<T | null> {
  const row = await database.getFirstAsync<{ json: string }>(source, params);
  return row && JSON.parse(row.json);
}

/** Runs a query whose `json` column is a json_group_array. */
export async function selectJsonArray<T>(
  database: SqlDatabase,
  source: string,
  params: SqlValue[],
): Promise<T[]> {
  return (await selectJson<T[]>(database, source, params)) ?? [];
}
