import type { PreviewPage } from "../browser/support/previewPage";

/** One screen in one state. Each scene starts on Home, in a new browser profile. */
export interface Scene {
  /** Kebab-case; it becomes the file name. */
  name: string;
  /** Defaults to true. */
  hasSampleData?: boolean;
  /** Brings the app to the state to capture. */
  prepare(preview: PreviewPage): Promise<unknown>;
}
