import type { Browser, Page } from "playwright-core";

export interface PreviewOptions {
  width?: number;
  height?: number;
  colorScheme?: "light" | "dark";
  reducedMotion?: "reduce" | "no-preference";
}

export interface PreviewPage {
  page: Page;
  /** Console errors and uncaught exceptions. */
  errors: string[];
  /** The URL of every request to a host other than localhost. */
  remoteRequestUrls: string[];
  /** Loads `route`, and resolves once the journal is open. */
  openRoute(route: string): Promise<void>;
  /** Fills the empty journal with the dev panel's sample data. */
  loadSampleData(): Promise<void>;
  /** Moves the dev clock. It stays moved after a reload. */
  advanceDays(dayCount: number): Promise<void>;
}

/** Opens the preview at `previewUrl` in a new phone-sized profile, with the dev panel hidden. */
export async function openPreviewPage(
  browser: Browser,
  previewUrl: string,
  options: PreviewOptions = {},
): Promise<PreviewPage> {
  const { width = 390, height = 844, colorScheme = "light" } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme,
    reducedMotion: options.reducedMotion ?? "no-preference",
    locale: "en-GB",
  });
  await context.addInitScript("window.isDevPanelHidden = true");
  const page = await context.newPage();

  const errors: string[] = [];
  const remoteRequestUrls: string[] = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  context.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== "localhost") {
      remoteRequestUrls.push(request.url());
    }
  });

  async function openRoute(route: string): Promise<void> {
    await page.goto(`${previewUrl}${route}`, { timeout: 180_000 });
    await page.waitForFunction("window.devTools", null, { timeout: 120_000 });
  }

  await openRoute("/");
  return {
    page,
    errors,
    remoteRequestUrls,
    openRoute,
    loadSampleData: () => page.evaluate("devTools.loadSampleData()"),
    advanceDays: (dayCount) => page.evaluate(`devTools.advanceDays(${dayCount})`),
  };
}
