import { z } from "zod";

import { localTimeSchema } from "./dates";

export const settingsSchema = z.object({
  notificationsOn: z.boolean().default(true),
  lettersView: z.enum(["list", "wall"]).default("wall"),
  appearance: z.enum(["system", "light", "dark"]).default("system"),
  reminderOn: z.boolean().default(false),
  reminderTime: localTimeSchema.default("20:00"),
  appLockOn: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
