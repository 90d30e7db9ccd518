import { Database } from "node-sqlite3-wasm";

import type { SqliteConnection } from "@/platform/sqlite/types";

/** Opens real SQLite on the file at `path`. */
export function connectNodeSqlite(path: string): SqliteConnection {
  const database = new Database(path);
  // This build has no shared memory, so it supports WAL only with exclusive locking.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");

  return {
    execute: async (statements) => database.exec(statements),
    run: async (statement, parameters) => database.run(statement, parameters).changes,
    getAll: async <Row>(...[statement, parameters]: Parameters<SqliteConnection["getAll"]>) =>
      database.all(statement, parameters) as Row[],
    async close() {
      if (database.isOpen) database.close();
    },
  };
}
