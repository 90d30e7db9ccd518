export interface LocaleSettings {
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
  uses24HourClock: boolean;
}

export type HapticEffect = "selection" | "impact" | "success";

export interface System {
  getLocaleSettings(): LocaleSettings;
  playHaptic(effect: HapticEffect): void;
  /** Opens this app's page in system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
