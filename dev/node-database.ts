import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '@/lib/data/sqlite/database';

export type NodeDatabase = SqlDatabase & { close: () => void };

/** better-sqlite3 binds numbered parameters (?1) from an object, and anonymous ones from an array. */
function getBindings(source: string, params: SqlValue[]): SqlValue[] | Record<number, SqlValue> {
  return /\?\d/.test(source) ? Object.fromEntries(params.map((value, index) => [index + 1, value])) : params;
}

/** Rethrows as an Error of the calling realm; under Jest, the native module's errors belong to another. */
async function runOperation<T>(operation: () => T): Promise<T> {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error));
  }
}

/** Opens real SQLite under Node with the behavior of expo-sqlite, for tests, the report and benchmarks. */
export function openNodeDatabase(filePath = ':memory:'): NodeDatabase {
  const database = new Database(filePath);
  // expo-sqlite starts with foreign keys off.
  database.pragma('foreign_keys = OFF');
  const execAsync = (source: string): Promise<void> => runOperation(() => void database.exec(source));
  return {
    execAsync,
    runAsync: (source, params) =>
      runOperation(() => database.prepare(source).run(getBindings(source, params))),
    getFirstAsync: <T>(source: string, params: SqlValue[]) =>
      runOperation(() => database.prepare<unknown[], T>(source).get(getBindings(source, params)) ?? null),
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
    close: () => database.close(),
  };
}
