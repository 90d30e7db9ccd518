import { randomUUID } from "expo-crypto";

import type { Adapters } from "./adapters";
import { createBackupAdapters } from "./backup/device";
import { createBillingAdapters } from "./billing/device";
import { systemClock } from "./clock";
import { createCloudAdapters } from "./cloud/device";
import { deviceDateTimePicker } from "./dateTimePicker/device";
import { deviceDocuments } from "./documents/device";
import { createEditorAdapters } from "./editor/device";
import { deviceFileSystem } from "./fileSystem/device";
import { createLocationAdapters } from "./location/device";
import { createLockAdapters } from "./lock/device";
import { createMediaAdapters } from "./media/device";
import { createDeviceNotifications } from "./notifications/device";
import { createPlaybackAdapters } from "./playback/device";
import { connectDeviceSqlite } from "./sqlite/device";
import { deviceSystem } from "./system/device";

export function createDeviceAdapters(): Adapters {
  return {
    clock: systemClock,
    generateId: randomUUID,
    connectSqlite: connectDeviceSqlite,
    fileSystem: deviceFileSystem,
    documents: deviceDocuments,
    notifications: createDeviceNotifications(),
    dateTimePicker: deviceDateTimePicker,
    system: deviceSystem,
    ...createBackupAdapters(),
    ...createBillingAdapters(),
    ...createCloudAdapters(),
    ...createEditorAdapters(),
    ...createLocationAdapters(),
    ...createLockAdapters(),
    ...createMediaAdapters(),
    ...createPlaybackAdapters(),
  };
}
