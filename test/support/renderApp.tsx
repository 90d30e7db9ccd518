import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { useEffect, type PropsWithChildren } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { useServiceContext } from "@/hooks/useServiceContext";
import type { ServiceContext } from "@/services/context";
import { AppProviders } from "@/shell/AppProviders";

import { stubDateTimePicker } from "./adapters/dateTimePicker";
import { createTestEditorAdapters } from "./adapters/editor";
import { createTestLocationAdapters } from "./adapters/location";
import { createTestLockAdapters } from "./adapters/lock";
import { createTestPlaybackAdapters } from "./adapters/playback";
import { registerCleanup } from "./cleanup";
import { createTestDevice, type TestDevice } from "./testDevice";

export function createTestUiAdapters(device: TestDevice) {
  return {
    dateTimePicker: stubDateTimePicker,
    system: {
      getLocaleSettings: jest.fn(() => ({ firstWeekdayIndex: 1, uses24HourClock: true })),
      playHaptic: jest.fn(),
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    ...createTestEditorAdapters(),
    ...createTestLocationAdapters(),
    ...createTestLockAdapters(),
    ...createTestPlaybackAdapters(device.fileSystem),
  };
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

function mockAppState(): void {
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
}

/** Runs the timers due within `durationMs`, and the promises that they start. */
export async function advanceTimers(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTimers();
}

/** Presses the control with this accessible name, once it is on screen. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
}

export function waitForPathname(pathname: string): Promise<void> {
  return waitFor(() => expect(screen).toHavePathname(pathname));
}

function ContextProbe({ onContext }: { onContext(context: ServiceContext): void }) {
  const context = useServiceContext();
  useEffect(() => onContext(context), [context, onContext]);
  return null;
}

interface RenderAppOptions {
  url?: string;
  /** A device or a launched context, whose data the app opens. */
  device?: TestDevice;
  uiAdapters?: ReturnType<typeof createTestUiAdapters>;
}

/**
 * Launches the whole app on `device`, under fake timers. Returns its adapters and its service
 * context; a context from before the launch is closed. `unmount()` then `renderApp({ device })`
 * is a relaunch.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = "/", device = createTestDevice() } = options;
  const adapters = { ...device, ...(options.uiAdapters ?? createTestUiAdapters(device)) };
  const launch: { context?: ServiceContext } = {};
  const captureContext = (context: ServiceContext) => void (launch.context = context);

  mockAppState();
  const { unmount } = renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppProviders adapters={adapters}>
        {children}
        <ContextProbe onContext={captureContext} />
      </AppProviders>
    ),
  });
  // Compose saves when it unmounts, which must happen before the device's files are removed.
  registerCleanup(async () => {
    unmount();
    await advanceTimers();
  });
  await advanceTimers();
  await advanceTimers();

  return { ...adapters, ...(launch.context as ServiceContext), unmount } as typeof adapters &
    ServiceContext & { unmount(): void };
}
