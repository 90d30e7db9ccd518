import { randomUUID } from "node:crypto";

import { createTestBackupAdapters } from "./backup";
import { createTestBillingAdapters } from "./billing";
import { createTestClock } from "./clock";
import { createTestCloudAdapters } from "./cloud";
import { createTestDocuments } from "./documents";
import { createNodeFileSystem } from "./fileSystem";
import { createTestMediaAdapters } from "./media";
import { createFakeNotifications } from "../../../dev/notifications.fake";

/** Every service adapter except SQLite: real files under `rootDirectory`, and fakes. */
export function createTestServiceAdapters(rootDirectory: string, time = "2027-01-11T12:00:00") {
  const fileSystem = createNodeFileSystem(rootDirectory);
  const clock = createTestClock(time);
  return {
    clock,
    fileSystem,
    generateId: (): string => randomUUID(),
    documents: createTestDocuments(fileSystem),
    notifications: createFakeNotifications(),
    ...createTestBackupAdapters(fileSystem),
    ...createTestBillingAdapters(clock),
    ...createTestCloudAdapters(fileSystem),
    ...createTestMediaAdapters(fileSystem),
  };
}
