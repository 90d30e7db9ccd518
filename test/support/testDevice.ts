import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import type { SqliteConnection } from "@/platform/sqlite/types";
import type { ServiceContext } from "@/services/context";
import { launchJournal } from "@/services/launch";

import { createTestServiceAdapters } from "./adapters/serviceAdapters";
import { connectNodeSqlite } from "./adapters/sqlite";
import { registerCleanup } from "./cleanup";

/**
 * The service adapters of one phone: real SQLite and real files in a temporary directory, and
 * fakes for the rest. Its data lasts across launches, until the test ends.
 */
export function createTestDevice(time?: string) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "dear-later-"));
  const databasePath = path.join(rootDirectory, "journal.db");
  let connection: SqliteConnection | undefined;

  registerCleanup(async () => {
    await connection?.close();
    fs.rmSync(rootDirectory, { recursive: true, force: true });
  });

  return {
    rootDirectory,
    databasePath,
    ...createTestServiceAdapters(rootDirectory, time),
    /** Closes the previous launch's connection, as the end of its process would. */
    async connectSqlite(): Promise<SqliteConnection> {
      await connection?.close();
      connection = connectNodeSqlite(databasePath);
      return connection;
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
export type TestContext = TestDevice & ServiceContext;

/** Launches the services, without screens. Pass an earlier result to relaunch on the same data. */
export async function launchServices(device = createTestDevice()): Promise<TestContext> {
  const { context } = await launchJournal(device);
  return { ...device, ...context } as TestContext;
}
