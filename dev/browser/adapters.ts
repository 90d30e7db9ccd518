import { randomUUID } from "expo-crypto";

import { connectDeviceSqlite } from "@/platform/sqlite/device";
import { deviceSystem } from "@/platform/system/device";

import { createBrowserBackupAdapters } from "./backup";
import { createBrowserCloudAdapters } from "./cloud";
import { browserDateTimePicker } from "./dateTimePicker";
import { browserDocuments } from "./documents";
import { createBrowserEditorAdapters } from "./editor";
import { browserFileSystem, startFileServer } from "./fileSystem";
import { createBrowserLocationAdapters } from "./location";
import { createBrowserLockAdapters } from "./lock";
import { createBrowserMediaAdapters } from "./media";
import { createFakeNotifications } from "../notifications.fake";
import { createBrowserPlaybackAdapters } from "./playback";

export function createBrowserAdapters() {
  const fileServerReady = startFileServer();
  return {
    generateId: randomUUID,
    // The launch waits for the database, so no screen requests a file before it can be served.
    connectSqlite: () => fileServerReady.then(connectDeviceSqlite),
    fileSystem: browserFileSystem,
    documents: browserDocuments,
    notifications: createFakeNotifications(),
    dateTimePicker: browserDateTimePicker,
    system: {
      ...deviceSystem,
      playHaptic: () => {},
      openSettings: async () => window.alert("On a phone, this opens the system settings."),
    },
    ...createBrowserBackupAdapters(),
    ...createBrowserCloudAdapters(),
    ...createBrowserEditorAdapters(),
    ...createBrowserLocationAdapters(),
    ...createBrowserLockAdapters(),
    ...createBrowserMediaAdapters(),
    ...createBrowserPlaybackAdapters(),
  };
}
