import { create } from "zustand";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";

/** Mirrors the stored settings. Change them with `updateSettings`; this store follows. */
export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);
