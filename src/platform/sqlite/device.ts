import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection } from "./types";

const DATABASE_FILE_NAME = "journal.db";

export async function connectDeviceSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    execute: (statements) => database.execAsync(statements),
    run: async (statement, parameters = []) =>
      (await database.runAsync(statement, parameters)).changes,
    getAll: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    close: () => database.closeAsync(),
  };
}
