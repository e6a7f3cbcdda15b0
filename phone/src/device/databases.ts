import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Databases, SqlValue } from './device';

export const databases: Databases = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (script) => database.execAsync(script),
      query: (sql, parameters) => query(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  remove: (fileName) => deleteDatabaseAsync(fileName),
};

/**
 * iOS binds every number as a REAL. An INTEGER column stores a whole one exactly, even in a STRICT
 * table, but SQL that computes with a parameter, such as `n / ?`, has to cast it first.
 */
async function query(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } finally {
    // SQLite always frees the statement, and fails here only to repeat an error thrown above.
    await statement.finalizeAsync().catch(() => undefined);
  }
}
