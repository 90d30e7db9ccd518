// Usage: npm run screenshots -- [area or scene name ...] [--quick]
// Writes screenshots/<area>/<scene>.<scheme>.<width>.png. `--quick` captures 390 light only.

import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import type { Browser } from "playwright-core";

import { launchChromium } from "../../browser/support/chromium";
import { openPreviewPage } from "../../browser/support/previewPage";
import { startPreviewServer } from "../../browser/support/previewServer";
import type { Scene } from "../scene";

const SCENE_DIRECTORY = "test/screenshots";
const OUTPUT_DIRECTORY = "screenshots";
const TRANSITION_DURATION_MS = 600;

const VARIANTS = [
  { colorScheme: "light", width: 390, height: 844 },
  { colorScheme: "dark", width: 390, height: 844 },
  { colorScheme: "dark", width: 320, height: 640 },
  { colorScheme: "light", width: 320, height: 640 },
] as const;

const { values: options, positionals: filters } = parseArgs({
  options: { quick: { type: "boolean" } },
  allowPositionals: true,
});

/** Loads the `…Scenes` export of each area's file. */
async function loadScenes(): Promise<(Scene & { area: string })[]> {
  const scenes = [];
  for (const fileName of fs.readdirSync(SCENE_DIRECTORY).filter((name) => name.endsWith(".ts"))) {
    const area = path.basename(fileName, ".ts");
    const exports = await import(pathToFileURL(path.resolve(SCENE_DIRECTORY, fileName)).href);
    for (const exportName of Object.keys(exports).filter((name) => name.endsWith("Scenes"))) {
      scenes.push(...(exports[exportName] as Scene[]).map((scene) => ({ ...scene, area })));
    }
  }
  return scenes.filter(
    ({ area, name }) => filters.length === 0 || filters.includes(area) || filters.includes(name),
  );
}

async function captureScene(browser: Browser, url: string, scene: Scene & { area: string }) {
  const preview = await openPreviewPage(browser, url);
  const { page } = preview;
  try {
    if (scene.hasSampleData ?? true) await preview.loadSampleData();
    await scene.prepare(preview);
    for (const { colorScheme, width, height } of VARIANTS.slice(0, options.quick ? 1 : undefined)) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      const fileName = `${scene.name}.${colorScheme}.${width}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, scene.area, fileName) });
    }
    if (preview.errors.length > 0) throw new Error(preview.errors.join("\n"));
  } finally {
    await page.context().close();
  }
}

async function main(): Promise<void> {
  const scenes = await loadScenes();
  const server = await startPreviewServer();
  const browser = await launchChromium();
  try {
    for (const scene of scenes) {
      console.log(`${scene.area}/${scene.name}`);
      await captureScene(browser, server.url, scene).catch((error: unknown) => {
        console.error(error);
        process.exitCode = 1;
      });
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

void main();
