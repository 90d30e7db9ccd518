import type { BackupAdapters } from "./backup/types";
import type { BillingAdapters } from "./billing/types";
import type { Clock } from "./clock";
import type { CloudAdapters } from "./cloud/types";
import type { DateTimePicker } from "./dateTimePicker/types";
import type { Documents } from "./documents/types";
import type { EditorAdapters } from "./editor/types";
import type { FileSystem } from "./fileSystem/types";
import type { LocationAdapters } from "./location/types";
import type { LockAdapters } from "./lock/types";
import type { MediaAdapters } from "./media/types";
import type { Notifications } from "./notifications/types";
import type { PlaybackAdapters } from "./playback/types";
import type { SqliteConnection } from "./sqlite/types";
import type { System } from "./system/types";

/** The device capabilities that services use. None of them involves React. */
export interface ServiceAdapters
  extends BackupAdapters, BillingAdapters, CloudAdapters, MediaAdapters {
  clock: Clock;
  /** Returns a random version 4 UUID. */
  generateId(): string;
  connectSqlite(): Promise<SqliteConnection>;
  fileSystem: FileSystem;
  documents: Documents;
  notifications: Notifications;
}

/** The device capabilities that only screens use. */
export interface UiAdapters
  extends EditorAdapters, LocationAdapters, LockAdapters, PlaybackAdapters {
  dateTimePicker: DateTimePicker;
  system: System;
}

export type Adapters = ServiceAdapters & UiAdapters;
