import type { AuthenticationResult } from "@/platform/lock/types";
import { updateSettings } from "@/services/settings/settings";

import {
  advanceTimers,
  createTestUiAdapters,
  pressControl,
  renderApp,
  setAppState,
} from "./renderApp";
import { createTestDevice, launchServices, type TestContext } from "./testDevice";

type App = Awaited<ReturnType<typeof renderApp>>;

export const LOCKED_TEXT = "Your journal is locked";

export async function createLockedDevice(): Promise<TestContext> {
  const device = await launchServices(createTestDevice("2027-01-11T12:00:00"));
  await updateSettings(device, { appLockOn: true });
  return device;
}

/** The launch's prompt answers `firstResult`, and every later prompt is cancelled. */
export function launchApp(
  device: TestContext,
  firstResult: AuthenticationResult | Error,
  url = "/",
  uiAdapters = createTestUiAdapters(device),
): Promise<App> {
  uiAdapters.authenticator.authenticate
    .mockResolvedValue("cancelled")
    .mockImplementationOnce(async () => {
      if (firstResult instanceof Error) throw firstResult;
      return firstResult;
    });
  return renderApp({ device, uiAdapters, url });
}

export async function launchUnlockedApp(url = "/"): Promise<App> {
  const app = await launchApp(await createLockedDevice(), "authenticated", url);
  await advanceTimers();
  return app;
}

export async function backgroundAppUntil(app: App, foregroundTime: string): Promise<void> {
  await setAppState("background");
  app.clock.setTime(foregroundTime);
  await setAppState("active");
}

export async function unlockApp(app: App): Promise<void> {
  app.authenticator.authenticate.mockResolvedValueOnce("authenticated");
  await pressControl("Unlock");
}
