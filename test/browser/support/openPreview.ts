import { launchChromium } from "./chromium";
import { openPreviewPage, type PreviewOptions, type PreviewPage } from "./previewPage";
import { registerCleanup } from "../../support/cleanup";

/** Opens the preview with an empty journal, until the end of the current test. */
export async function openPreview(options?: PreviewOptions): Promise<PreviewPage> {
  const browser = await launchChromium();
  registerCleanup(() => browser.close());
  return openPreviewPage(browser, String(process.env.PREVIEW_URL), options);
}
