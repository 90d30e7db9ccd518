import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

import { findFreePort } from "../../support/findFreePort";

const STARTUP_TIMEOUT_MS = 120_000;

export interface PreviewServer {
  url: string;
  stop(): void;
}

async function fetchWhenListening(url: string): Promise<Response> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    try {
      return await fetch(url);
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(500);
    }
  }
}

/** Builds the bundle now, so that the first page load does not time out on a cold cache. */
async function buildBundle(url: string): Promise<void> {
  const html = await (await fetchWhenListening(url)).text();
  const response = await fetch(new URL(/<script src="([^"]+)"/.exec(html)?.[1] ?? "/", url));
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}

/** Starts `npm run dev` on a free port, or uses the running server named by `PREVIEW_URL`. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => {} };

  const port = await findFreePort();
  const child = spawn("npm", ["run", "dev", "--", "--localhost", "--port", String(port)], {
    detached: true,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      NODE_ENV: "development",
      BROWSER: "none",
      CI: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });
  const server = {
    url: `http://localhost:${port}`,
    // The negative id names the process group, which includes Metro's workers.
    stop: () => void (child.pid && process.kill(-child.pid)),
  };

  try {
    await buildBundle(server.url);
    return server;
  } catch (error) {
    server.stop();
    throw error;
  }
}
