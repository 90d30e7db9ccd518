import { getRandomValues } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import { deviceArchives } from "./deviceArchives";
import type { BackupAdapters } from "./types";

const KEEP_AWAKE_TAG = "backup";

/** An upload may still need its password after the screen locks. */
const SECURE_STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export function createBackupAdapters(): BackupAdapters {
  return {
    archives: deviceArchives,
    keepAwake: {
      activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
    },
    secureStore: {
      get: (key) => getItemAsync(key, SECURE_STORE_OPTIONS),
      set: (key, value) => setItemAsync(key, value, SECURE_STORE_OPTIONS),
      remove: (key) => deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    // expo-crypto's own getRandomBytes uses Math.random under a remote debugger.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
